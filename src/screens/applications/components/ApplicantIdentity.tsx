import type { Application } from '@garaa/domain/applications/application';
import type { ReactElement } from 'react';
import { StageTag } from '../../../components/applications/StageTag';
import { Avatar } from '../../../components/Avatar';
import { getDisplayName } from '../../../i18n/displayName';
import { IdentityRow } from './IdentityRow';

interface ApplicantIdentityProps {
  application: Application;
  subtitle: string | null;
}

export function ApplicantIdentity({ application, subtitle }: ApplicantIdentityProps): ReactElement {
  const name = getDisplayName(application.applicant);
  return (
    <IdentityRow
      leading={<Avatar name={name} mediaKey={application.applicant.avatarKey} size={44} />}
      title={name}
      subtitle={subtitle}
      tag={<StageTag stage={application.stage} isForEmployer />}
    />
  );
}
