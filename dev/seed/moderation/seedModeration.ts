import { HOUR_MS } from '@garaa/domain/common/dates';
import { getTargetKey, type Report } from '@garaa/domain/moderation/report';
import { getPairId } from '@garaa/domain/users/user';
import { Timestamp } from 'firebase-admin/firestore';
import { copyContent } from '../../../functions/moderation/copyContent';
import { reports } from '../../../functions/moderation/references';
import { suspendUser } from '../../../functions/moderation/suspendUser';
import { seedUser } from '../users/seedUser';

const REPORTER_ID = 'anu';

const REPORTS: (Pick<Report, 'target' | 'reason' | 'note'> & { ageHours: number })[] = [
  {
    target: {
      targetType: 'message',
      targetId: 'message-1',
      parentId: getPairId(REPORTER_ID, 'batbayar'),
    },
    reason: 'scam',
    note: 'Урьдчилгаа мөнгө нэхсэн.',
    ageHours: 20,
  },
  {
    target: { targetType: 'post', targetId: 'quick-money' },
    reason: 'spam',
    note: '',
    ageHours: 6,
  },
  {
    target: { targetType: 'vacancy', targetId: 'salhi-express-courier' },
    reason: 'other',
    note: 'Утсаар ярихад зар дээрхээс өөр цалин хэлсэн.',
    ageHours: 2,
  },
];

export async function seedModeration(): Promise<void> {
  for (const { ageHours, ...report } of REPORTS) {
    await reports.doc(`${report.target.targetType}-report`).set({
      ...report,
      targetKey: getTargetKey(report.target),
      content: await copyContent(report.target, REPORTER_ID),
      createdAt: Timestamp.fromMillis(Date.now() - ageHours * HOUR_MS),
    });
  }
  await seedUser({ id: 'sukhbat', role: 'student', displayName: 'Р.Сүхбат' });
  await suspendUser('sukhbat', 'harassment');
}
