import type { User } from '@garaa/domain/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/core/errors';
import { Card } from '../../../components/Card';
import { CardSkeleton } from '../../../components/CardSkeleton';
import { EmptyState } from '../../../components/EmptyState';
import { CvSections } from '../../../components/profile/CvSections';
import { QueryContent } from '../../../components/QueryContent';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useCvEntriesQuery } from '../../../queries/profile/cv';
import { useRecordCvView } from '../../../queries/profile/cvViews';
import { Footnote } from './Footnote';

/** Another user's CV. A company member's reading of it is recorded as a view. */
export function SharedCv({ owner }: { owner: User }): ReactElement | null {
  const { t } = useTranslation();
  const { companyId } = useCurrentUser();
  const query = useCvEntriesQuery(owner.id);
  const isViewRecorded = companyId !== null && !!query.data?.length;
  useRecordCvView(owner.id, isViewRecorded);

  if (getErrorCode(query.error) === 'forbidden') {
    return (
      <Card>
        <EmptyState isCompact icon="lock-outline" title={t('profile.user.cvUnavailable')} />
      </Card>
    );
  }
  if (owner.role !== 'student' && query.data?.length === 0) return null;
  return (
    <>
      {isViewRecorded && <Footnote text={t('profile.user.viewRecorded')} />}
      <QueryContent isInline query={query} skeleton={<CardSkeleton count={2} />}>
        {(entries) => <CvSections entries={entries} />}
      </QueryContent>
    </>
  );
}
