import type { User } from '@garaa/domain/users/user';
import { signInWithCustomToken } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { createEmulatorToken } from '../../dev/emulators/createEmulatorToken';
import { createAccount } from '../../functions/users/createAccount';
import { findUser, getUserReference } from '../../functions/users/users';
import type { FirebaseHandles } from '../../src/api/core/firebase';
import { createTestClient } from './createTestClient';

export interface TestUser {
  id: string;
  email: string;
  user: User;
  /** A client signed in as this user, independent of any rendered app. */
  firebase: FirebaseHandles;
}

/** Creates an onboarded account, by default a student's, with a unique id and address. */
export async function createTestUser({
  role = 'student',
  displayName = 'Бат Болд',
  city = 'MN11',
  id = randomUUID(),
  email = `${id}@garaa.test`,
  ...otherFields
}: Partial<Omit<User, 'createdAt'>> & { email?: string } = {}): Promise<TestUser> {
  await createAccount({ id, email, role, displayName, city });
  if (Object.keys(otherFields).length > 0) await getUserReference(id).update(otherFields);
  const user = await findUser(id);
  if (!user) throw new Error(`createAccount wrote no user document: id=${id}`);

  const firebase = createTestClient();
  await signInWithCustomToken(firebase.auth, createEmulatorToken(id));
  return { id, email, user, firebase };
}
