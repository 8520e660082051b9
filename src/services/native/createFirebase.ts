import { FUNCTIONS_REGION } from '@garaa/domain/common/callable';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseHandles } from '../../api/core/firebase';

export function createFirebase(options: FirebaseOptions): FirebaseHandles {
  const app = initializeApp(options);
  return {
    // `getAuth` would keep the session in memory and lose it on restart.
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
