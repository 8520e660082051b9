import type { Chapter } from '@garaa/domain/learning/course';
import { saveChapterContract } from '@garaa/domain/learning/editing';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EditorOnly } from '../../components/EditorOnly';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useZodForm } from '../../components/form/useZodForm';
import { PendingScreen } from '../../components/PendingScreen';
import { showToast } from '../../components/toast';
import type { RouteProps } from '../../navigation/types';
import { useItemId } from '../../queries/core/useNewId';
import { useChaptersQuery } from '../../queries/learning/courses';
import { useSaveChapterMutation } from '../../queries/learning/editing';

const chapterFormSchema = saveChapterContract.input.pick({ title: true });

export function ChapterFormScreen({ route }: RouteProps<'ChapterForm'>): ReactElement {
  const { t } = useTranslation();
  const { courseId, chapterId } = route.params;
  const query = useChaptersQuery(courseId);
  const chapter = query.data?.find(({ id }) => id === chapterId);
  const title = t(`learning.editor.chapter.${chapter ? 'edit' : 'add'}`);
  return (
    <EditorOnly title={title}>
      {query.data ? (
        <ChapterForm title={title} courseId={courseId} chapter={chapter} />
      ) : (
        <PendingScreen title={title} query={query} />
      )}
    </EditorOnly>
  );
}

interface ChapterFormProps {
  title: string;
  courseId: string;
  chapter?: Chapter;
}

function ChapterForm({ title, courseId, chapter }: ChapterFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = useItemId(chapter?.id);
  const saveChapter = useSaveChapterMutation();
  const form = useZodForm({
    schema: chapterFormSchema,
    initialValues: { title: chapter?.title ?? '' },
    async onSubmit(values) {
      await saveChapter.mutateAsync({ ...values, id, courseId });
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={title} submitLabel={t('common.save')}>
      <FormTextField
        name="title"
        label={t('learning.editor.title')}
        hint={t('learning.editor.chapter.titleHint')}
        autoFocus
      />
      <Banner message={t('learning.editor.chapter.notice')} />
    </FormScreen>
  );
}
