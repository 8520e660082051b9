import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createOutbox } from '../api/chats/createOutbox';
import { useAccountStorage } from './AccountContext';
import { useCurrentUser } from './CurrentUserContext';
import { OutboxContext } from './OutboxContext';
import { useServices } from './ServicesContext';

/** Runs the account's outbox above the navigator, so that it drains whichever screen is open. */
export function ChatProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const storage = useAccountStorage();
  const user = useCurrentUser();
  const [outbox] = useState(() => createOutbox(user.id, storage, services));
  const { connectivityMonitor } = services;

  useEffect(() => {
    const unsubscribe = connectivityMonitor.subscribe((isOnline) => outbox.setOnline(isOnline));
    outbox.start();
    return () => {
      unsubscribe();
      outbox.stop();
    };
  }, [connectivityMonitor, outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
