import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorOnly } from '../../components/EditorOnly';
import { PendingScreen } from '../../components/PendingScreen';
import type { RouteProps } from '../../navigation/types';
import { combineQueries } from '../../queries/learning/combineQueries';
import { useLessonContentQuery, useLessonQuery } from '../../queries/learning/courses';
import { LessonForm } from './editor/LessonForm';

export function EditLessonScreen({ route }: RouteProps<'EditLesson'>): ReactElement {
  const { t } = useTranslation();
  const title = t('learning.editor.lesson.edit');
  return (
    <EditorOnly title={title}>
      <StoredLessonForm title={title} lessonId={route.params.lessonId} />
    </EditorOnly>
  );
}

function StoredLessonForm({ title, lessonId }: { title: string; lessonId: string }): ReactElement {
  const lessonQuery = useLessonQuery(lessonId);
  const contentQuery = useLessonContentQuery(lessonId);
  // Saving a form that started from the cache would undo another editor's newer change.
  const lesson = lessonQuery.isFetchedAfterMount ? lessonQuery.data : undefined;
  const body = contentQuery.isFetchedAfterMount ? contentQuery.data : undefined;
  if (!lesson || !body) {
    const queries = [
      { ...lessonQuery, data: lesson },
      { ...contentQuery, data: body },
    ];
    return <PendingScreen title={title} query={combineQueries(queries, undefined)} />;
  }
  const { courseId, chapterId } = lesson;
  return (
    <LessonForm
      title={title}
      courseId={courseId}
      chapterId={chapterId}
      lesson={lesson}
      body={body}
    />
  );
}
