import { firestore } from '../core/admin';

export const reports = firestore.collection('reports');
export const suspensions = firestore.collection('suspensions');
