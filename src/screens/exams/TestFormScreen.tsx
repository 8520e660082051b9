import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorOnly } from '../../components/EditorOnly';
import { PendingScreen } from '../../components/PendingScreen';
import type { RouteProps } from '../../navigation/types';
import { useNewId } from '../../queries/core/useNewId';
import { useEditableTestQuery } from '../../queries/exams/editing';
import { TestForm } from './form/TestForm';

type TestFormParams = RouteProps<'TestForm'>['route']['params'];

function NewTestForm({ courseId, chapterId }: TestFormParams): ReactElement {
  return <TestForm courseId={courseId} chapterId={chapterId} lessonId={useNewId()} />;
}

function StoredTestForm(params: Required<TestFormParams>): ReactElement {
  const { t } = useTranslation();
  const query = useEditableTestQuery(params.lessonId);
  if (!query.data) return <PendingScreen title={t('exams.form.editTitle')} query={query} />;
  return <TestForm {...params} storedTest={query.data} />;
}

export function TestFormScreen({ route: { params } }: RouteProps<'TestForm'>): ReactElement {
  const { t } = useTranslation();
  const { lessonId } = params;
  return (
    <EditorOnly title={t('exams.form.editTitle')}>
      {lessonId ? <StoredTestForm {...params} lessonId={lessonId} /> : <NewTestForm {...params} />}
    </EditorOnly>
  );
}
