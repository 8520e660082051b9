import { isAnswered } from '@garaa/domain/exams/answers';
import { countItems, selectSections } from '@garaa/domain/exams/items';
import { getSection, type TestSession } from '@garaa/domain/exams/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconLabel } from '../../../components/IconLabel';
import { IconTile } from '../../../components/IconTile';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { formatCountdown, getModuleLabel } from '../../../i18n/examText';
import { joinFacts } from '../../../i18n/joinFacts';
import { useSubmissionQuery } from '../../../queries/exams/submissions';
import { SubmissionStatus } from './SubmissionStatus';

function PendingSubmission({ session }: { session: TestSession }): ReactElement {
  return <SubmissionStatus query={useSubmissionQuery(session)} />;
}

/** A stored test that is unfinished, or finished and not yet submitted. */
export function SessionCard({ session }: { session: TestSession }): ReactElement {
  const { t } = useTranslation();
  const { setup, progress, clock } = session;
  if (progress.phase === 'finished') return <PendingSubmission session={session} />;

  const total = countItems(selectSections(setup.paper.sections, setup.skill));
  const count = Object.values(progress.answers).filter(isAnswered).length;
  const answeredLabel = t('exams.intro.answered', { count, total });
  const position = joinFacts(
    t(`exams.skills.${getSection(setup.paper, progress.sectionIndex).skill}`),
    getModuleLabel(setup.paper.sections, progress.sectionIndex),
    t('exams.runner.questionPosition', { number: progress.questionIndex + 1 }),
  );
  return (
    <Card isSelected gap="md">
      <Row gap="md">
        <IconTile icon="pause" tone="filled" isRound />
        <Column flex gap="xxs">
          <AppText variant="subheading">{t('exams.intro.unfinished')}</AppText>
          <AppText variant="footnote" color="secondary">
            {progress.phase === 'break' ? t('exams.runner.breakTitle') : position}
          </AppText>
        </Column>
      </Row>
      <ProgressBar progress={count / total} accessibilityLabel={answeredLabel} />
      <Row justify="space-between" wrap>
        <AppText variant="footnote" color="secondary">
          {answeredLabel}
        </AppText>
        <IconLabel
          icon="timer-outline"
          color="primary"
          label={t('exams.intro.remaining', { time: formatCountdown(clock.remainingMs) })}
        />
      </Row>
    </Card>
  );
}
