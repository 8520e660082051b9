import { useEffect, useRef, useState, type ReactElement } from 'react';
import { TEST_ACCOUNTS } from '../../testAccounts';
import { setSwitches, useSwitch, type SwitchName } from '../switches';
import { SignInCode } from './SignInCode';

function SwitchRow({ name, label }: { name: SwitchName; label: string }): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        role="switch"
        checked={useSwitch(name)}
        onChange={(event) => setSwitches({ [name]: event.target.checked })}
      />
      {label}
    </label>
  );
}

/** The app in a phone-sized iframe, which confines its modals and dimensions, and the panel. */
export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(location.href);

  useEffect(() => {
    // The iframe consumes `?account=`; a reload must not sign that user in again.
    history.replaceState(null, '', '/');
  }, []);

  function signIn(accountName: string): void {
    frameRef.current?.contentWindow?.location.replace(`/?account=${accountName}`);
  }

  return (
    <div className="preview">
      <iframe ref={frameRef} title="Гараа" src={initialUrl} />
      <aside className="panel" lang="en" aria-label="Development panel">
        <SignInCode />
        <section>
          <h2>Sign in as</h2>
          {Object.entries(TEST_ACCOUNTS).map(([name, { label, email }]) => (
            <button key={name} title={email} onClick={() => signIn(name)}>
              {label}
            </button>
          ))}
        </section>
        <section>
          <h2>Device</h2>
          <SwitchRow name="online" label="Online" />
          <SwitchRow name="location" label="Location allowed" />
          <SwitchRow name="photos" label="Photos allowed" />
          <SwitchRow name="map" label="Map available" />
        </section>
      </aside>
    </div>
  );
}
