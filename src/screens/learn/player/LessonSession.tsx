import type { Lesson } from '@garaa/domain/learning/course';
import type { LessonContent } from '@garaa/domain/learning/lessonContent';
import type { StudiedCourse } from '@garaa/domain/learning/studiedCourse';
import { useEffect, useState, type ReactElement } from 'react';
import { PendingScreen } from '../../../components/PendingScreen';
import { showErrorToast } from '../../../components/toast';
import { waitForNextTask } from '../../../queries/core/waitForNextTask';
import { useLessonContentQuery } from '../../../queries/learning/courses';
import {
  useCompleteLessonMutation,
  useLastOpenedLesson,
  useStoredPageIndex,
} from '../../../queries/learning/progress';
import { GrammarPlayer } from './GrammarPlayer';
import { LessonCompleted } from './LessonCompleted';
import type { PlayerSession } from './LessonFrame';
import { ListeningPlayer } from './ListeningPlayer';
import { ReadingPlayer } from './ReadingPlayer';
import { VocabularyPlayer } from './VocabularyPlayer';

interface LessonSessionProps {
  course: StudiedCourse;
  lesson: Lesson;
}

export function LessonSession({ course, lesson }: LessonSessionProps): ReactElement {
  const contentQuery = useLessonContentQuery(lesson.id);
  const { setValue: setLastOpened } = useLastOpenedLesson();

  useEffect(() => {
    // The course and the catalogue under this screen render again, so the lesson is drawn first.
    waitForNextTask()
      .then(() => setLastOpened({ lessonId: lesson.id, visitedAt: Date.now() }))
      .catch(showErrorToast);
  }, [lesson.id, setLastOpened]);

  if (!contentQuery.data) return <PendingScreen title={lesson.title} query={contentQuery} />;
  return <LessonPlayer course={course} lesson={lesson} body={contentQuery.data} />;
}

function LessonPlayer({
  course,
  lesson,
  body,
}: LessonSessionProps & { body: LessonContent }): ReactElement {
  const completion = useCompleteLessonMutation(lesson, body);
  const { setValue: storePageIndex } = useStoredPageIndex(lesson.id);
  const [result, setResult] = useState<{ score: number | null } | null>(null);
  if (result) return <LessonCompleted course={course} lesson={lesson} score={result.score} />;

  const session: PlayerSession = {
    course,
    lesson,
    isCompleting: completion.isPending,
    onComplete: (score) =>
      completion.mutate(score, () => {
        setResult({ score });
        storePageIndex(null).catch(showErrorToast);
      }),
  };
  switch (body.kind) {
    case 'grammar':
      return <GrammarPlayer session={session} content={body.content} />;
    case 'vocabulary':
      return <VocabularyPlayer session={session} content={body.content} />;
    case 'reading':
      return <ReadingPlayer session={session} content={body.content} />;
    case 'listening':
      return <ListeningPlayer session={session} content={body.content} audioKey={body.audioKey} />;
  }
}
