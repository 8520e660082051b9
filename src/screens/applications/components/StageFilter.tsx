import { sumCounts, type ApplicantCounts } from '@garaa/domain/applications/applicantCounts';
import { STAGES, type Stage } from '@garaa/domain/applications/stages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';

interface StageFilterProps {
  counts: ApplicantCounts;
  value: Stage | null;
  onChange: (stage: Stage | null) => void;
}

export function StageFilter({ counts, value, onChange }: StageFilterProps): ReactElement {
  const { t } = useTranslation();
  const stageOptions = STAGES.filter((stage) => counts[stage] > 0 || stage === value).map(
    (stage) => ({
      stage,
      label: stage === 'submitted' ? t('applications.new') : t(`applications.stages.${stage}`),
      count: counts[stage],
    }),
  );
  const allOption = { stage: null, label: t('common.all'), count: sumCounts(counts) };
  return (
    <ChipRow>
      {[allOption, ...stageOptions].map(({ stage, label, count }) => (
        <Chip
          key={label}
          label={t('applications.countLabel', { label, count })}
          isSelected={stage === value}
          onPress={() => onChange(stage)}
        />
      ))}
    </ChipRow>
  );
}
