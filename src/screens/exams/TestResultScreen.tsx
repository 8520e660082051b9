import { formatDateTime } from '@garaa/domain/common/dates';
import type { TestAttempt } from '@garaa/domain/exams/attempt';
import { getOverallEstimate } from '@garaa/domain/exams/scoring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { RouteProps } from '../../navigation/types';
import { useAttemptQuery } from '../../queries/exams/tests';
import { ResultSummary } from './components/ResultSummary';
import { SkillResultRow } from './components/SkillResultRow';
import { TallyBar } from './components/TallyBar';

function ResultDetails({ attempt }: { attempt: TestAttempt }): ReactElement {
  const { t } = useTranslation();
  const { exam, result } = attempt;
  const hasSeveralSections = result.skills.flatMap(({ sections }) => sections).length > 1;
  const hasEstimate = result.skills.some(({ estimate }) => estimate);
  return (
    <ScrollContent>
      <ResultSummary attempt={attempt} />
      {hasSeveralSections && (
        <Card title={t('exams.result.bySection')} gap="none">
          {result.skills.map((skillResult, index) => (
            <View key={skillResult.skill}>
              {index > 0 && <Divider />}
              <SkillResultRow exam={exam} result={skillResult} />
            </View>
          ))}
        </Card>
      )}
      {result.types.length > 0 && (
        <Card title={t('exams.result.byType')} gap="md">
          {result.types.map((tally) => (
            <TallyBar key={tally.type} label={t(`exams.types.${tally.type}`)} tally={tally} />
          ))}
        </Card>
      )}
      {hasEstimate && (
        <AppText variant="footnote" color="secondary" align="center">
          {t('exams.result.estimateNote')}{' '}
          {exam !== 'sat' && !getOverallEstimate(attempt) && t('exams.result.noOverallNote')}
        </AppText>
      )}
    </ScrollContent>
  );
}

export function TestResultScreen({ navigation, route }: RouteProps<'TestResult'>): ReactElement {
  const { t } = useTranslation();
  const { lessonId, attemptId } = route.params;
  const query = useAttemptQuery(attemptId);
  const attempt = query.data;
  const hasMistakes = attempt && attempt.result.correctCount < attempt.result.questionCount;
  const footer = attempt && (
    <>
      <Button
        flex
        variant="secondary"
        label={t('exams.result.retake')}
        onPress={() => navigation.popTo('TestIntro', { lessonId })}
      />
      <Button
        flex
        label={t(hasMistakes ? 'exams.result.reviewMistakes' : 'exams.result.reviewAnswers')}
        onPress={() => navigation.navigate('TestReview', { lessonId, attemptId })}
      />
    </>
  );
  return (
    <Screen
      title={t('exams.result.title')}
      subtitle={attempt && formatDateTime(attempt.finishedAt)}
      footer={footer}
    >
      <QueryContent query={query}>{(data) => <ResultDetails attempt={data} />}</QueryContent>
    </Screen>
  );
}
