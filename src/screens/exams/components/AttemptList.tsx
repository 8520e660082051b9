import { formatDate } from '@garaa/domain/common/dates';
import type { TestAttempt } from '@garaa/domain/exams/attempt';
import { getOverallEstimate } from '@garaa/domain/exams/scoring';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { RowSkeleton } from '../../../components/RowSkeleton';
import { Section } from '../../../components/Section';
import { joinFacts } from '../../../i18n/joinFacts';
import { useAttemptsQuery } from '../../../queries/exams/tests';
import { EstimateLabel } from './EstimateLabel';
import { SKILL_STYLES } from './skillStyles';

function AttemptRow({ attempt }: { attempt: TestAttempt }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, lessonId, exam, skill, score, result } = attempt;
  const estimate = getOverallEstimate(attempt);
  const percentLabel =
    score === null ? undefined : (
      <AppText variant="subheading" color="primary">{`${score}%`}</AppText>
    );
  const title = skill ? t(`exams.skills.${skill}`) : t('exams.intro.allSkills');
  return (
    <ListRow
      {...(skill ? SKILL_STYLES[skill] : { icon: 'clipboard-text-outline' })}
      title={title}
      subtitle={joinFacts(
        formatDate(attempt.finishedAt),
        score !== null &&
          t('exams.result.correct', { count: result.correctCount, total: result.questionCount }),
      )}
      trailing={estimate ? <EstimateLabel exam={exam} estimate={estimate} /> : percentLabel}
      accessibilityLabel={joinFacts(title, formatDate(attempt.finishedAt))}
      onPress={() => navigation.navigate('TestResult', { lessonId, attemptId: id })}
    />
  );
}

export function AttemptList({ lessonId }: { lessonId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useAttemptsQuery(lessonId);
  return (
    <Section title={t('exams.intro.attempts')}>
      <QueryContent query={query} isInline skeleton={<RowSkeleton count={2} />}>
        {(attempts) =>
          attempts.length === 0 ? (
            <EmptyState
              isCompact
              icon="chart-line"
              title={t('exams.intro.noAttemptsTitle')}
              message={t('exams.intro.noAttemptsMessage')}
            />
          ) : (
            <ListGroup>
              {attempts.map((attempt) => (
                <AttemptRow key={attempt.id} attempt={attempt} />
              ))}
            </ListGroup>
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="tonal"
          label={t('exams.intro.moreAttempts')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
