import { listNextStages, type Stage } from '@garaa/domain/applications/stages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STAGE_STYLES } from '../../../components/applications/stageStyles';
import { Column } from '../../../components/Column';
import { RadioCard } from '../../../components/RadioCard';

const OPTION_STAGES = ['shortlisted', 'interview', 'offered', 'rejected'] as const;

interface StageOptionsProps {
  currentStage: Stage;
  value: Stage | undefined;
  onChange: (stage: Stage) => void;
}

export function StageOptions({ currentStage, value, onChange }: StageOptionsProps): ReactElement {
  const { t } = useTranslation();
  const nextStages = listNextStages(currentStage, 'employer');
  return (
    <Column role="radiogroup">
      {OPTION_STAGES.filter((stage) => nextStages.includes(stage)).map((stage) => {
        const option = stage === currentStage ? 'reschedule' : stage;
        return (
          <RadioCard
            key={stage}
            icon={STAGE_STYLES[stage].icon}
            title={t(`applications.stageChange.options.${option}.title`)}
            description={t(`applications.stageChange.options.${option}.description`)}
            isSelected={stage === value}
            onPress={() => onChange(stage)}
          />
        );
      })}
    </Column>
  );
}
