import type { Stage } from '@garaa/domain/applications/stages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../Tag';
import { STAGE_STYLES } from './stageStyles';

interface StageTagProps {
  stage: Stage;
  /** To an employer, `submitted` is new and needs attention, while `viewed` does not. */
  isForEmployer?: boolean;
}

export function StageTag({ stage, isForEmployer }: StageTagProps): ReactElement {
  const { t } = useTranslation();
  if (isForEmployer && stage === 'submitted') {
    return <Tag label={t('applications.new')} tone="amber" />;
  }
  const tone = isForEmployer && stage === 'viewed' ? 'neutral' : STAGE_STYLES[stage].tone;
  return <Tag label={t(`applications.stages.${stage}`)} tone={tone} />;
}
