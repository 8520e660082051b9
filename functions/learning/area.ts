import type { Query } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import type { Area } from '../core/area';
import { deleteDocuments } from '../core/documents';
import { decideCourseAccess } from './decideCourseAccess';
import { moveOutlineItem } from './moveOutlineItem';
import { publishOutlineItem } from './publishOutlineItem';
import { requestCourseAccess } from './requestCourseAccess';
import { saveChapter } from './saveChapter';
import { saveCourse } from './saveCourse';
import { saveLesson } from './saveLesson';

function buildRequestsQuery(userId: string): Query {
  return firestore.collection('accessRequests').where('userId', '==', userId);
}

export const learningArea: Area = {
  callables: [
    requestCourseAccess,
    decideCourseAccess,
    saveCourse,
    saveChapter,
    saveLesson,
    moveOutlineItem,
    publishOutlineItem,
  ],
  listSummaryCopies: (userId) => [{ query: buildRequestsQuery(userId), field: 'user' }],
  deleteUserData: ({ userId }) => deleteDocuments(buildRequestsQuery(userId)),
};
