import { useEffect, useState, type ReactElement } from 'react';
import { fetchLatestMail, type ReceivedMail } from '../../mail/fetchLatestMail';

const POLL_INTERVAL_MS = 1000;

export function SignInCode(): ReactElement {
  const [mail, setMail] = useState<ReceivedMail | null>(null);

  useEffect(() => {
    const timer = setInterval(
      () => fetchLatestMail().then(setMail, () => setMail(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>E-mailed code</h2>
      <output title={mail?.to}>{mail?.code ? <strong>{mail.code}</strong> : 'None yet'}</output>
    </section>
  );
}
