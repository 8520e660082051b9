import type { Skill } from '@garaa/domain/exams/practiceTest';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/core/errors';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { getVisibleData } from '../../components/queryState';
import { RowSkeleton } from '../../components/RowSkeleton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showErrorToast } from '../../components/toast';
import type { RouteProps } from '../../navigation/types';
import { useSessionCommands, useSessionQuery } from '../../queries/exams/sessions';
import { usePaperQuery } from '../../queries/exams/tests';
import { useLessonQuery } from '../../queries/learning/courses';
import { AttemptList } from './components/AttemptList';
import { SessionCard } from './components/SessionCard';
import { TestIntroHeader } from './components/TestIntroHeader';
import { TestOutline } from './components/TestOutline';

export function TestIntroScreen({ navigation, route }: RouteProps<'TestIntro'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { lessonId } = route.params;
  const lesson = useLessonQuery(lessonId).data;
  const paperQuery = usePaperQuery(lessonId);
  const session = useSessionQuery(lessonId).data;
  const { startSession, discardSession } = useSessionCommands(lessonId);
  const [chosenSkill, setChosenSkill] = useState<Skill | null>(null);
  // A started test keeps its own paper, whatever has happened to the lesson since.
  const paper = session?.setup.paper ?? getVisibleData(paperQuery);
  const skill = session ? session.setup.skill : chosenSkill;
  const isLocked = !paper && !!paperQuery.error && getErrorCode(paperQuery.error) === 'forbidden';

  function openRunner(): void {
    navigation.navigate('TestRunner', { lessonId });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('exams.intro.discardTitle'),
      message: t('exams.intro.discardMessage'),
      confirmLabel: t('exams.intro.restart'),
      isDestructive: true,
    });
    if (isConfirmed) await discardSession();
  }

  function renderFooter(): ReactNode {
    if (!paper || session === undefined) return null;
    if (session === null) {
      return (
        <Button
          flex
          icon="play"
          label={
            skill
              ? t('exams.intro.startSkill', { skill: t(`exams.skills.${skill}`) })
              : t('exams.intro.start')
          }
          onPress={() => startSession({ paper, skill }).then(openRunner, showErrorToast)}
        />
      );
    }
    const isFinished = session.progress.phase === 'finished';
    return (
      <>
        <Button
          flex
          variant="secondary"
          label={t('exams.intro.restart')}
          onPress={confirmDiscard}
        />
        {!isFinished && <Button flex label={t('common.continue')} onPress={openRunner} />}
      </>
    );
  }

  return (
    <Screen header={<TestIntroHeader lesson={lesson} paper={paper} />} footer={renderFooter()}>
      {isLocked && lesson ? (
        <EmptyState
          icon="lock-outline"
          tone="amber"
          title={t('exams.intro.lockedTitle')}
          message={t('exams.intro.lockedMessage')}
          action={{
            label: t('exams.intro.unlock'),
            onPress: () => navigation.navigate('UnlockCourse', { courseId: lesson.courseId }),
          }}
        />
      ) : (
        <QueryContent
          query={paper ? { ...paperQuery, data: paper, error: null } : paperQuery}
          skeleton={<RowSkeleton count={4} />}
        >
          {(shownPaper) => (
            <ScrollContent>
              {session && <SessionCard session={session} />}
              <TestOutline
                paper={shownPaper}
                skill={skill}
                onSkillChange={session ? undefined : setChosenSkill}
              />
              <AttemptList lessonId={lessonId} />
            </ScrollContent>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
