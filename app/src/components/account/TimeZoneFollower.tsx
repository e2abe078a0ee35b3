import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnected, useOwnProfile, useSavePreferences } from '../../hooks/account';
import { deviceTimeZone } from '../../services/time-zone';
import { useAccountStore } from '../../stores/account';

/** Gives the profile this device's time zone on connecting and on returning to the app. */
export function TimeZoneFollower(): null {
  const { userId } = useOwnProfile();
  const connected = useConnected();
  const { mutate } = useSavePreferences();
  useEffect(() => {
    if (!connected) return;
    // Read here, not as a dependency: two devices in different zones would otherwise take turns for ever.
    const follow = (): void => {
      const timezone = deviceTimeZone();
      if (timezone !== useAccountStore.getState().me?.profile?.timezone) mutate({ timezone });
    };
    follow();
    const returns = AppState.addEventListener('change', (state) => state === 'active' && follow());
    return () => returns.remove();
  }, [userId, connected, mutate]);
  return null;
}
