import { DAY_MS, HOUR_MS } from '@garaa/domain/common/dates';
import { getAccessRequestId, type AccessStatus } from '@garaa/domain/learning/access';
import { requireItem } from '@garaa/domain/learning/outline';
import { createReviewCard, scheduleReview } from '@garaa/domain/learning/review';
import { Timestamp } from 'firebase-admin/firestore';
import { firestore } from '../../../functions/core/admin';
import { recordLessonProgress } from '../../../functions/learning/recordLessonProgress';
import {
  getAccessRequestReference,
  getEntitlementReference,
} from '../../../functions/learning/references';
import { listLessons, loadContent, type LoadedCourse } from '../../../scripts/content/loadContent';
import { getLessonId } from '../../../scripts/content/mergeOutline';
import { publishCourse } from '../../../scripts/content/publishCourse';
import { getPersonSummary, type PersonId } from '../users/people';

// New courses join the catalogue in the order in which they are published.
const SUBJECTS = ['english', 'korean', 'japanese', 'ielts', 'toefl', 'sat', 'ai'];
const COMPLETED_ENGLISH_COUNT = 10;
const OTHER_COMPLETED_IDS = [
  'korean_1-hangul',
  'ielts_listening-strategy',
  'ielts_reading-strategy',
];
const DUE_WORD_COUNT = 12;

type SeedRequest = [
  userId: PersonId,
  courseId: string,
  status: AccessStatus,
  ageHours: number,
  note?: string,
];

const REQUESTS: SeedRequest[] = [
  ['anu', 'english', 'granted', 500],
  ['anu', 'ielts', 'granted', 400],
  ['anu', 'toefl', 'granted', 300],
  ['anu', 'sat', 'granted', 200],
  ['temuulen', 'ai', 'pending', 2, 'Дипломын ажилдаа зөв ашиглаж сурмаар байна.'],
  ['nomin', 'korean', 'pending', 7, 'Намар Сөүлд солилцоогоор суралцахаар бэлдэж байгаа.'],
  ['zolboo', 'ielts', 'pending', 30],
];

async function seedRequests(courses: LoadedCourse[]): Promise<void> {
  const titles = courses.map(({ subject, title }) => ({ id: subject, title }));
  const batch = firestore.batch();
  for (const [userId, courseId, status, ageHours, note = ''] of REQUESTS) {
    const updatedAt = Timestamp.fromMillis(Date.now() - ageHours * HOUR_MS);
    batch.set(getAccessRequestReference(getAccessRequestId(userId, courseId)), {
      userId,
      user: getPersonSummary(userId),
      courseId,
      courseTitle: requireItem(titles, courseId).title,
      note,
      status,
      updatedAt,
    });
    const entitlement = getEntitlementReference(userId, courseId);
    if (status === 'granted') batch.set(entitlement, { courseId, grantedAt: updatedAt });
    else batch.delete(entitlement);
  }
  await batch.commit();
}

/** Anu studied one lesson a day, English last, and has words due today. */
async function seedStudy(courses: LoadedCourse[]): Promise<void> {
  const lessons = courses.flatMap((course) =>
    listLessons(course).map((lesson) => ({
      ...lesson,
      id: getLessonId(course.subject, lesson),
      courseId: course.subject,
    })),
  );
  const completedLessons = [
    ...OTHER_COMPLETED_IDS.map((id) => requireItem(lessons, id)),
    ...lessons.filter(({ courseId }) => courseId === 'english').slice(0, COMPLETED_ENGLISH_COUNT),
  ];
  await Promise.all(
    completedLessons.map((lesson, index) => {
      const completedAtMs = Date.now() - (completedLessons.length - index) * DAY_MS;
      return recordLessonProgress('anu', lesson, null, completedAtMs);
    }),
  );

  const cards = completedLessons.flatMap((lesson) =>
    lesson.kind === 'vocabulary'
      ? lesson.content.words.map((word) => createReviewCard(lesson.id, word, Date.now()))
      : [],
  );
  const batch = firestore.batch();
  cards.forEach(({ id, ...card }, index) => {
    const isDue = index >= cards.length - DUE_WORD_COUNT;
    const schedule = isDue ? card.schedule : scheduleReview(card.schedule, 'good', Date.now());
    batch.set(firestore.doc(`users/anu/reviewCards/${id}`), { ...card, schedule });
  });
  await batch.commit();
}

export async function seedLearning(): Promise<void> {
  const courses = loadContent(SUBJECTS);
  for (const course of courses) await publishCourse(course, { overwritesEdits: true });
  await seedRequests(courses);
  await seedStudy(courses);
}
