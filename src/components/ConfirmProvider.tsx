import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const latestRequest = requests.at(-1);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequests((pending) => [...pending, { options, resolve }]));
  }, []);

  // A double tap asks twice; only the visible request can be confirmed.
  function handleAnswer(isConfirmed: boolean): void {
    setRequests([]);
    requests.forEach((request) => request.resolve(isConfirmed && request === latestRequest));
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {latestRequest && <ConfirmDialog {...latestRequest.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/** Returns a function that shows the dialog and resolves with whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}
