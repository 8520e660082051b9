import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/toast';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { useCvEntriesQuery } from '../../queries/profile/cv';
import { useAccountQuery } from '../../queries/users/account';
import { buildCvHtml } from './buildCvHtml';

interface CvExport {
  /** Null while there is nothing to print. Works offline, from the cached CV. */
  exportCv: (() => Promise<void>) | null;
  isExporting: boolean;
}

export function useCvExport(): CvExport {
  const { t } = useTranslation();
  const { pdfExporter, crashReporter } = useServices();
  const user = useCurrentUser();
  const account = useAccountQuery().data;
  const entries = useCvEntriesQuery(user.id).data;
  const [isExporting, setIsExporting] = useState(false);
  if (!account || !entries?.length) return { exportCv: null, isExporting };

  const exportCv = async (): Promise<void> => {
    setIsExporting(true);
    try {
      const fileName = t('profile.cv.preview.fileName', { name: user.displayName });
      await pdfExporter.exportPdf(buildCvHtml(user, account, entries), fileName);
    } catch (error) {
      crashReporter.reportError(error);
      showErrorToast(error);
    }
    setIsExporting(false);
  };
  return { exportCv, isExporting };
}
