import { applicationSchema } from '@garaa/domain/applications/application';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { TRIGGER_OPTIONS } from '../core/admin';
import { findDocument } from '../core/documents';
import { getApplicationReference } from './applications';
import { publishStageChange } from './stageChanges';

export const onApplicationCreated = onDocumentCreated(
  { ...TRIGGER_OPTIONS, document: 'applications/{applicationId}' },
  async ({ params }) => {
    const reference = getApplicationReference(params.applicationId);
    const application = await findDocument(reference, applicationSchema);
    if (application?.stage === 'submitted') await publishStageChange(application);
  },
);
