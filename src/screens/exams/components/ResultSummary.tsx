import { MINUTE_MS } from '@garaa/domain/common/dates';
import type { TestAttempt } from '@garaa/domain/exams/attempt';
import { formatEstimate } from '@garaa/domain/exams/estimates';
import { getOverallEstimate } from '@garaa/domain/exams/scoring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { ProgressRing } from '../../../components/ProgressRing';
import { Tag } from '../../../components/Tag';
import { getExamTitle } from '../../../i18n/examText';
import { joinFacts } from '../../../i18n/joinFacts';
import { ChangeTag } from './ChangeTag';

function ScoreRing({ attempt, percent }: { attempt: TestAttempt; percent: number }): ReactElement {
  const { t } = useTranslation();
  const estimate = getOverallEstimate(attempt);
  const score = estimate ? formatEstimate(attempt.exam, estimate) : `${percent}%`;
  const caption = t(estimate ? 'exams.result.estimate' : 'exams.result.correctShare');
  const isRange = estimate && estimate.min !== estimate.max;
  return (
    <ProgressRing
      size={isRange ? 176 : 152}
      progress={estimate ? (estimate.min + estimate.max) / 2 / estimate.scaleMax : percent / 100}
      accessibilityLabel={`${caption}: ${score}`}
    >
      <AppText variant={isRange ? 'title' : 'score'} weight="bold" maxFontSizeMultiplier={1.1}>
        {score}
      </AppText>
      <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.1}>
        {caption}
      </AppText>
    </ProgressRing>
  );
}

export function ResultSummary({ attempt }: { attempt: TestAttempt }): ReactElement {
  const { t } = useTranslation();
  const { exam, score, result, durationMs } = attempt;
  const onlySkill = result.skills.length === 1 ? result.skills[0] : undefined;
  const taskCount = result.skills.reduce((total, skill) => total + skill.selfAssessedCount, 0);
  return (
    <Card>
      <Column align="center" paddingY="xs">
        {score === null ? (
          <IconTile icon="clipboard-check-outline" tone="violet" size={100} isRound />
        ) : (
          <ScoreRing attempt={attempt} percent={score} />
        )}
        <AppText role="heading" variant="heading" align="center">
          {getExamTitle(exam, onlySkill?.skill)}
        </AppText>
        <AppText variant="small" color="secondary" align="center">
          {joinFacts(
            score !== null &&
              t('exams.result.tally', { count: result.correctCount, total: result.questionCount }),
            t('exams.minutes', { count: Math.ceil(durationMs / MINUTE_MS) }),
          )}
        </AppText>
        {onlySkill && <ChangeTag result={onlySkill} />}
        {onlySkill && taskCount > 0 && (
          <Tag tone="violet" label={t('exams.result.selfAssessed', { count: taskCount })} />
        )}
      </Column>
    </Card>
  );
}
