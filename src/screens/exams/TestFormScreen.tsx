import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { useNewId } from '../../queries/core/useNewId';
import { useEditableTestQuery } from '../../queries/exams/editing';
import { useIsEditor } from '../../queries/learning/courses';
import { TestForm } from './form/TestForm';

type TestFormParams = RouteProps<'TestForm'>['route']['params'];

function NewTestForm({ courseId, chapterId }: TestFormParams): ReactElement {
  return <TestForm courseId={courseId} chapterId={chapterId} lessonId={useNewId()} />;
}

function StoredTestForm(params: Required<TestFormParams>): ReactElement {
  const { t } = useTranslation();
  const query = useEditableTestQuery(params.lessonId);
  if (query.data) return <TestForm {...params} storedTest={query.data} />;
  return (
    <Screen title={t('exams.form.editTitle')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

export function TestFormScreen({ route: { params } }: RouteProps<'TestForm'>): ReactElement {
  const { lessonId } = params;
  if (!useIsEditor()) {
    return (
      <Screen>
        <ErrorState code="forbidden" />
      </Screen>
    );
  }
  return lessonId ? (
    <StoredTestForm {...params} lessonId={lessonId} />
  ) : (
    <NewTestForm {...params} />
  );
}
