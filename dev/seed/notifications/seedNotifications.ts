import { HOUR_MS } from '@garaa/domain/common/dates';
import type { NotificationKind } from '@garaa/domain/notifications/notification';
import { Timestamp } from 'firebase-admin/firestore';
import { storeNotification } from '../../../functions/notifications/pushService';
import { getUserReference } from '../../../functions/users/users';
import { PEOPLE, type PersonId } from '../users/people';

const UNREAD_AGE_HOURS = 24;

type SeedNotification = [
  recipientId: PersonId,
  ageHours: number,
  kind: NotificationKind,
  actorName: string,
  subject: string,
  link: string,
];

const NOTIFICATIONS: SeedNotification[] = [
  ['anu', 2, 'job_alert', 'Өглөө Кофе', 'Маркетингийн дадлагажигч', 'jobs/marketing-intern'],
  ['anu', 5, 'application_viewed', 'Тал Софт', 'Frontend хөгжүүлэгч', 'applications'],
  ['anu', 20, 'application_interview', 'Өглөө Кофе', 'Бариста', 'applications'],
  ['anu', 30, 'connection_requested', 'Н.Хулан', '', 'connections?tab=requests'],
  ['anu', 75, 'application_shortlisted', 'Өглөө Кофе', 'Бариста', 'applications'],
  ['anu', 100, 'cv_viewed', 'Хангай Ложистик', '', 'cv/views'],
  [
    'saraa',
    3,
    'application_submitted',
    'Н.Хулан',
    'Бариста',
    'console/vacancies/barista/applicants',
  ],
  ['saraa', 200, 'company_verified', '', 'Өглөө Кофе', 'companies/ugluu-coffee'],
];

function findPersonId(displayName: string): string | null {
  const entry = Object.entries(PEOPLE).find(([, person]) => person.displayName === displayName);
  return entry?.[0] ?? null;
}

export async function seedNotifications(): Promise<void> {
  for (const [recipientId, ageHours, kind, actorName, subject, link] of NOTIFICATIONS) {
    const id = `seed_${kind}`;
    const actorId = findPersonId(actorName);
    await storeNotification({ id, recipientId, kind, actorId, actorName, subject, link });
    await getUserReference(recipientId)
      .collection('notifications')
      .doc(id)
      .update({
        createdAt: Timestamp.fromMillis(Date.now() - ageHours * HOUR_MS),
        isRead: ageHours > UNREAD_AGE_HOURS,
      });
  }
}
