import type { Application } from '@garaa/domain/applications/application';
import { pushService } from '../notifications/pushService';
import { findVacancy } from './applications';

/** Tells the applicant or the vacancy's contact about the current stage, once for each change. */
export async function notifyOtherParty(application: Application): Promise<void> {
  const { id, stage, history, userId, applicant, vacancy, vacancyId } = application;
  const notification = {
    id: `application_${id}_${history.length}`,
    kind: `application_${stage}`,
    subject: vacancy.title,
  } as const;

  if (stage === 'submitted' || stage === 'withdrawn') {
    // The application's copy may still name a member who has just been removed.
    const currentVacancy = await findVacancy(vacancyId);
    if (!currentVacancy) return;
    await pushService.send({
      ...notification,
      recipientId: currentVacancy.contactUserId,
      actorId: userId,
      actorName: applicant.displayName,
      link: `console/applications/${id}`,
    });
  } else {
    await pushService.send({
      ...notification,
      recipientId: userId,
      actorId: null,
      actorName: vacancy.company.name,
      link: 'applications',
    });
  }
}
