import type { Stage } from '@garaa/domain/applications/stages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/colors';
import { Tag } from '../Tag';
import { STAGE_STYLES } from './stageStyles';

interface StageTagProps {
  stage: Stage;
  /** To an employer, `submitted` is new and needs attention, while `viewed` does not. */
  isForEmployer?: boolean;
  count?: number;
}

const EMPLOYER_TONES: Partial<Record<Stage, Tone>> = { submitted: 'amber', viewed: 'neutral' };

export function StageTag({ stage, isForEmployer, count }: StageTagProps): ReactElement {
  const { t } = useTranslation();
  const isNew = isForEmployer && stage === 'submitted';
  const label = isNew ? t('applications.new') : t(`applications.stages.${stage}`);
  return (
    <Tag
      label={count === undefined ? label : t('applications.countLabel', { label, count })}
      tone={(isForEmployer && EMPLOYER_TONES[stage]) || STAGE_STYLES[stage].tone}
    />
  );
}
