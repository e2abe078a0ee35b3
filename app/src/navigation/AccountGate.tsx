import type { Me } from '@sle/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement } from 'react';
import { SignedIn } from '../hooks/account';
import { useDeviceSignals } from '../hooks/device-signals';
import type { Session } from '../lib/session';
import { restoreSession } from '../lib/session/lifecycle';
import { useAccountStore } from '../stores/account';
import { clearOverlays } from '../stores/overlays';
import { MemberStack } from './MemberStack';

function SignedInApp({ session, me }: { session: Session; me: Me }): ReactElement {
  useDeviceSignals(session);
  useEffect(() => clearOverlays, []);
  const signedIn = useMemo(() => ({ session, me }), [session, me]);
  return (
    <SignedIn value={signedIn}>
      <QueryClientProvider client={session.queries}>{me.profile && <MemberStack />}</QueryClientProvider>
    </SignedIn>
  );
}

/** Chooses what to show from the state of the account. */
export function AccountGate(): ReactElement | null {
  const { session, me } = useAccountStore();
  useEffect(() => void restoreSession(), []);
  return session ? <SignedInApp key={session.token} session={session} me={me} /> : null;
}
