import type { DocumentReference } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { getUserReference } from '../users/users';

export function getCourseReference(courseId: string): DocumentReference {
  return firestore.doc(`courses/${courseId}`);
}

export function getLessonReference(lessonId: string): DocumentReference {
  return firestore.doc(`lessons/${lessonId}`);
}

export function getLessonContentReference(lessonId: string): DocumentReference {
  return firestore.doc(`lessonContents/${lessonId}`);
}

export function getAccessRequestReference(requestId: string): DocumentReference {
  return firestore.doc(`accessRequests/${requestId}`);
}

export function getEntitlementReference(userId: string, courseId: string): DocumentReference {
  return getUserReference(userId).collection('entitlements').doc(courseId);
}

export function getLessonProgressReference(userId: string, lessonId: string): DocumentReference {
  return getUserReference(userId).collection('lessonProgress').doc(lessonId);
}
