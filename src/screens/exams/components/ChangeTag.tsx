import type { SkillResult } from '@garaa/domain/exams/attempt';
import { getScoreChange } from '@garaa/domain/exams/scoring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/Tag';

/** The change since the previous attempt at the same skill, if there was one. */
export function ChangeTag({ result }: { result: SkillResult }): ReactElement | null {
  const { t } = useTranslation();
  const scoreChange = getScoreChange(result);
  if (!scoreChange) return null;
  const { unit, amount } = scoreChange;
  if (amount === 0) return <Tag icon="trending-neutral" label={t('exams.result.noChange')} />;
  const isGain = amount > 0;
  const change = (isGain ? '+' : '−') + Math.abs(amount).toFixed(unit === 'band' ? 1 : 0);
  return (
    <Tag
      tone={isGain ? 'green' : 'amber'}
      icon={isGain ? 'trending-up' : 'trending-down'}
      label={t(`exams.result.${unit}Change`, { change })}
    />
  );
}
