import { PLAYER_KINDS } from '@garaa/domain/learning/lessonContent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorOnly } from '../../components/EditorOnly';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { BLANK_BODIES } from './editor/blankItems';
import { LessonForm } from './editor/LessonForm';

export function NewLessonScreen({ route }: RouteProps<'NewLesson'>): ReactElement {
  const { t } = useTranslation();
  const { courseId, chapterId } = route.params;
  const kind = PLAYER_KINDS.find((candidate) => candidate === route.params.kind);
  const title = t('learning.editor.lesson.add');
  return (
    <EditorOnly title={title}>
      {kind ? (
        <LessonForm
          title={title}
          courseId={courseId}
          chapterId={chapterId}
          body={BLANK_BODIES[kind]}
        />
      ) : (
        <Screen title={title}>
          <ErrorState code="not_found" />
        </Screen>
      )}
    </EditorOnly>
  );
}
