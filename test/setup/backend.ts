import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from '../../dev/emulators/environment';
import { initializeEmulatorAdmin } from '../../dev/emulators/initializeEmulatorAdmin';
import { clearFirestore } from '../helpers/clearFirestore';
import { deleteTestClients } from '../helpers/createTestClient';
import { NodeXMLHttpRequest } from './NodeXMLHttpRequest';

Object.assign(globalThis, { XMLHttpRequest: NodeXMLHttpRequest });
Object.assign(process.env, FUNCTION_SECRETS, FUNCTION_PARAMETERS);
const adminApp = initializeEmulatorAdmin();

beforeAll(clearFirestore);

afterAll(async () => {
  await deleteTestClients();
  await getFirestore().terminate();
  await deleteApp(adminApp);
});
