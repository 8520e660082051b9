import {
  courseCategorySchema,
  courseDetailsSchema,
  type Course,
} from '@garaa/domain/learning/course';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorOnly } from '../../components/EditorOnly';
import { FormChipsField } from '../../components/form/FormChipsField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useZodForm } from '../../components/form/useZodForm';
import { PendingScreen } from '../../components/PendingScreen';
import { showToast } from '../../components/toast';
import type { RouteProps } from '../../navigation/types';
import { useItemId } from '../../queries/core/useNewId';
import { useSaveCourseMutation } from '../../queries/learning/editing';
import { useStudiedCourseQuery } from '../../queries/learning/studiedCourses';

const BLANK_COURSE = { category: 'language', subject: '', title: '', level: '', description: '' };

export function CourseFormScreen({ route }: RouteProps<'CourseForm'>): ReactElement {
  const { t } = useTranslation();
  const courseId = route.params?.courseId;
  const query = useStudiedCourseQuery(courseId ?? '');
  const title = t(`learning.editor.course.${courseId ? 'edit' : 'add'}`);
  return (
    <EditorOnly title={title}>
      {courseId && !query.data ? (
        <PendingScreen title={title} query={query} />
      ) : (
        <CourseForm title={title} course={query.data} />
      )}
    </EditorOnly>
  );
}

function CourseForm({ title, course }: { title: string; course?: Course }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = useItemId(course?.id);
  const saveCourse = useSaveCourseMutation();
  const form = useZodForm({
    schema: courseDetailsSchema,
    initialValues: course ? courseDetailsSchema.parse(course) : BLANK_COURSE,
    async onSubmit(details) {
      await saveCourse.mutateAsync({ ...details, id });
      showToast(t('common.saved'));
      navigation.dispatch(StackActions.popTo('Course', { courseId: id }));
    },
  });
  return (
    <FormScreen form={form} title={title} submitLabel={t('common.save')}>
      <FormTextField name="title" label={t('learning.editor.title')} />
      <FormChipsField
        name="category"
        label={t('learning.editor.course.category')}
        options={courseCategorySchema.options.map((value) => ({
          value,
          label: t(`learning.categories.${value}`),
        }))}
      />
      <FormTextField
        name="subject"
        label={t('learning.editor.course.subject')}
        hint={t('learning.editor.course.subjectHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        name="level"
        label={t('learning.editor.course.level')}
        hint={t('learning.editor.course.levelHint')}
      />
      <FormTextField name="description" label={t('learning.editor.course.description')} multiline />
    </FormScreen>
  );
}
