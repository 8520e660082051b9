import { HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { reportSchema, resolveReportContract } from '@garaa/domain/moderation/report';
import { defineCallable } from '../core/callable';
import { findDocument } from '../core/documents';
import { deleteReports } from './deleteReports';
import { reports } from './references';
import { removeContent } from './removeContent';
import { suspendUser } from './suspendUser';

/** Resolves every report of the target. They are deleted last, so a failed call can be repeated. */
export const resolveReport = defineCallable(
  resolveReportContract,
  { roles: ['editor'], rateLimit: { maxCount: 600, windowMs: HOUR_MS } },
  async ({ reportId, resolution }) => {
    const report = await findDocument(reports.doc(reportId), reportSchema);
    if (!report) throw new AppError('report_already_resolved', `No report with id=${reportId}`);
    if (resolution === 'suspend') await suspendUser(report.content.authorId, report.reason);
    if (resolution !== 'dismiss') await removeContent(report);
    await deleteReports(reports.where('targetKey', '==', report.targetKey));
    return null;
  },
);
