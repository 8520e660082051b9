import { createLineSchema } from '@garaa/domain/common/fields';
import { lessonDetailsSchema, type Lesson } from '@garaa/domain/learning/course';
import { saveLessonContract } from '@garaa/domain/learning/editing';
import type { LessonContent } from '@garaa/domain/learning/lessonContent';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormSwitchField } from '../../../components/form/FormSwitchField';
import { FormTextField } from '../../../components/form/FormTextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { showToast } from '../../../components/toast';
import { useItemId } from '../../../queries/core/useNewId';
import { useSaveLessonMutation } from '../../../queries/learning/editing';
import { FIELDS_BY_KIND } from './contentFields';

const lessonFormSchema = saveLessonContract.input
  .pick({ title: true, isPublished: true, body: true })
  .extend({
    durationMinutes: createLineSchema(1, 10)
      .transform(Number)
      .pipe(lessonDetailsSchema.shape.durationMinutes),
  });

interface LessonFormProps {
  title: string;
  courseId: string;
  chapterId: string;
  /** Absent for a new lesson. */
  lesson?: Lesson;
  body: LessonContent;
}

export function LessonForm({
  title,
  courseId,
  chapterId,
  lesson,
  body,
}: LessonFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = useItemId(lesson?.id);
  const saveLesson = useSaveLessonMutation();
  const form = useZodForm({
    schema: lessonFormSchema,
    initialValues: {
      title: lesson?.title ?? '',
      durationMinutes: String(lesson?.durationMinutes ?? ''),
      isPublished: lesson?.isPublished ?? false,
      body,
    },
    async onSubmit(values) {
      await saveLesson.mutateAsync({ ...values, id, courseId, chapterId });
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const ContentFields = FIELDS_BY_KIND[body.kind];
  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={t(`learning.kinds.${body.kind}`)}
      submitLabel={t('common.save')}
    >
      <FormTextField name="title" label={t('learning.editor.title')} />
      <FormTextField
        name="durationMinutes"
        label={t('learning.editor.lesson.duration')}
        suffix={t('learning.editor.lesson.minutes')}
        keyboardType="number-pad"
      />
      <FormSwitchField
        name="isPublished"
        label={t('learning.editor.lesson.isPublished')}
        hint={t('learning.editor.lesson.isPublishedHint')}
      />
      <ContentFields />
    </FormScreen>
  );
}
