import { applicationSchema } from '@garaa/domain/applications/application';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { TRIGGER_OPTIONS } from '../core/admin';
import { parseDocument } from '../core/documents';
import { publishStageChange } from './stageChanges';

/** A trigger is retried, while nobody repeats a callable that stopped after its commit. */
export const onStageChanged = onDocumentUpdated(
  { ...TRIGGER_OPTIONS, document: 'applications/{applicationId}' },
  async ({ data }) => {
    if (!data) return;
    const application = parseDocument(data.after, applicationSchema);
    if (application.history.length === data.before.get('history').length) return;
    // `closeVacancy` publishes its own rejections, so that a thousand of them start one recount.
    if (data.after.get('isNotificationPending')) return;
    // A late event must not name an applicant who has since deleted their account.
    if ((await data.after.ref.get()).exists) await publishStageChange(application);
  },
);
