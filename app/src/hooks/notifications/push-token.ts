import { routes } from '@sle/core';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { notifier } from '../../services/notifications';
import { useConnected, useSession } from '../account';

/** Tells the server where to push, or not to. It is said again on each connection, which makes up for a failure. */
export function usePushToken(wanted: boolean | undefined): void {
  const { api } = useSession();
  const connected = useConnected();
  useEffect(() => {
    if (!connected || wanted === undefined || Platform.OS === 'web') return;
    const { register, unregister } = routes.notifications;
    if (wanted) return notifier.watchPushToken((body) => void api(register, { body }).catch(() => undefined));
    api(unregister).catch(() => undefined);
  }, [api, connected, wanted]);
}
