import { SKILL_LEVELS, type SkillLevel } from '@garaa/domain/profile/cv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import { RadioCard } from '../../../components/RadioCard';

export function SkillLevelField(): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<SkillLevel | null>('level');
  const label = t('profile.cv.form.level');
  return (
    <FieldFrame label={label} error={error}>
      <Column role="radiogroup" aria-label={label}>
        {SKILL_LEVELS.map((level) => (
          <RadioCard
            key={level}
            icon={`numeric-${level}-circle-outline`}
            title={t(`profile.cv.levels.level${level}`)}
            description={t(`profile.cv.levelHints.level${level}`)}
            isSelected={level === value}
            onPress={() => setValue(level)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}
