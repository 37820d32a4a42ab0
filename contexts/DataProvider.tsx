import {
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import type { Device } from '../services/device/Device';
import { Session } from '../services/session/Session';
import { AccountProvider } from './AccountProvider';
import { DeviceContext } from './DeviceContext';
import { SessionContext } from './SessionContext';

/**
 * Gives the app its device, session and account. It shows nothing for the
 * moment that the store takes to open, and throws if the store can't be opened.
 */
export function DataProvider({
  device,
  children,
}: PropsWithChildren<{ device: Device }>) {
  const session = useStartedSession(device);
  return (
    <DeviceContext value={device}>
      {session && (
        <SessionProvider session={session}>{children}</SessionProvider>
      )}
    </DeviceContext>
  );
}

function useStartedSession(device: Device) {
  const [started, setStarted] = useState<Session | null>(null);
  const [failure, setFailure] = useState<Error | null>(null);

  useEffect(() => {
    const session = new Session(device);
    const starting = session
      .start()
      .then(() => setStarted(session), setFailure);
    return () => void starting.then(() => session.close());
  }, [device]);

  if (failure) throw failure;
  return started;
}

function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session }>) {
  const { subscribe, get } = session.state;
  const { account } = useSyncExternalStore(subscribe, get);
  return (
    <SessionContext value={session}>
      {/* The key drops every screen and cached query of one cook before the next is shown. */}
      <AccountProvider key={account?.id} account={account}>
        {children}
      </AccountProvider>
    </SessionContext>
  );
}
