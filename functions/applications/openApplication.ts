import {
  coverNoteSchema,
  getViewedAt,
  hasApplicantAccess,
  type Application,
} from '@garaa/domain/applications/application';
import { openApplicationContract } from '@garaa/domain/applications/contracts';
import { canChangeStage } from '@garaa/domain/applications/stages';
import { getDay, HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { accountSchema } from '@garaa/domain/users/account';
import { userSchema } from '@garaa/domain/users/user';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { findDocument, requireDocument } from '../core/documents';
import { readCvEntries } from '../profile/cvs';
import { recordCvView } from '../profile/recordCvView';
import {
  getAccountReference,
  getBlockReference,
  getUserReference,
  requireCompanyMember,
} from '../users/users';
import { getCoverNoteReference, requireApplication } from './applications';
import { writeStageChange } from './stageChanges';

function assertApplicantAccess(application: Application, isViewerBlocked: boolean): void {
  if (isViewerBlocked || !hasApplicantAccess(application, Date.now())) {
    throw new AppError('forbidden', `No access to the applicant of id=${application.id}`);
  }
}

/** Of several concurrent opens, only the first finds the application still `submitted`. */
async function markViewed(application: Application): Promise<Application> {
  if (!canChangeStage(application.stage, 'viewed', 'opening')) return application;
  return firestore.runTransaction(async (transaction) => {
    const stored = await requireApplication(application.id, transaction);
    if (stored.stage !== application.stage) return stored;
    return writeStageChange(transaction, stored, { stage: 'viewed', cause: 'opening' });
  });
}

/** The only way for a company to read an applicant's CV, cover note and contact details. */
export const openApplication = defineCallable(
  openApplicationContract,
  { roles: ['employer'], rateLimit: { maxCount: 600, windowMs: HOUR_MS } },
  async ({ applicationId }, viewer) => {
    const stored = await requireApplication(applicationId);
    const { userId, cvId, companyId } = stored;
    requireCompanyMember(viewer, companyId);
    const block = await getBlockReference(userId, viewer.id).get();
    assertApplicantAccess(stored, block.exists);

    const application = await markViewed(stored);
    // The applicant may have withdrawn between the two reads.
    assertApplicantAccess(application, block.exists);
    // On the day of the first open, the `viewed` notification has already told the applicant.
    const viewedAt = getViewedAt(application);
    const shouldNotify = viewedAt === null || getDay(viewedAt) !== getDay(Date.now());

    const [{ role, headline, city }, { email, phone }, coverNote, cvEntries] = await Promise.all([
      requireDocument(getUserReference(userId), userSchema),
      requireDocument(getAccountReference(userId), accountSchema),
      findDocument(getCoverNoteReference(applicationId), coverNoteSchema),
      readCvEntries(userId),
      recordCvView({ cvId, companyId, viewerId: viewer.id, shouldNotify }),
    ]);
    return { role, headline, city, email, phone, coverNote: coverNote?.text ?? null, cvEntries };
  },
);
