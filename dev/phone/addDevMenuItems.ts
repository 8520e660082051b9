import { signInWithCustomToken, type Auth } from 'firebase/auth';
import { Alert, DevSettings } from 'react-native';
import { createEmulatorToken } from '../emulators/createEmulatorToken';
import { fetchLatestMail } from '../mail/fetchLatestMail';
import { TEST_ACCOUNTS } from '../testAccounts';

function addMenuItem(title: string, runAction: () => Promise<unknown>): void {
  DevSettings.addMenuItem(title, () => {
    runAction().catch((error: unknown) =>
      Alert.alert('Cannot reach the emulators; see docs/phone.md', String(error)),
    );
  });
}

async function showLatestMail(): Promise<void> {
  const mail = await fetchLatestMail();
  Alert.alert(mail?.subject ?? 'No e-mail yet', mail?.text);
}

/** Adds the test logins and the received sign-in code to React Native's Dev Menu. */
export function addDevMenuItems(auth: Auth): void {
  for (const { id, label } of Object.values(TEST_ACCOUNTS)) {
    addMenuItem(label, () => signInWithCustomToken(auth, createEmulatorToken(id)));
  }
  addMenuItem('Show the sign-in code', showLatestMail);
}
