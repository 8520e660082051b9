import type { EditableTest } from '@garaa/domain/exams/editing';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/form/FormScreen';
import { useZodForm } from '../../../components/form/useZodForm';
import { validateValues } from '../../../components/form/validation';
import { showToast } from '../../../components/toast';
import { useAndroidBack } from '../../../components/useAndroidBack';
import { useSaveTestMutation } from '../../../queries/exams/editing';
import { findErrorPage } from './findErrorPage';
import { GroupFields } from './GroupFields';
import { QuestionFields } from './QuestionFields';
import { SectionFields } from './SectionFields';
import { createTestDraft, testDraftSchema } from './testDraft';
import { TestFields } from './TestFields';

const LEVELS = ['section', 'group', 'question'] as const;

interface TestFormProps {
  courseId: string;
  chapterId: string;
  lessonId: string;
  storedTest?: EditableTest;
}

/** One form over the whole test, shown one page at a time: the test, a section, a group or a question. */
export function TestForm({ storedTest, ...lessonIds }: TestFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveTest = useSaveTestMutation();
  const [initialValues] = useState(() => createTestDraft(storedTest));
  // The indexes of the open section, group and question.
  const [path, setPath] = useState<number[]>([]);
  const form = useZodForm({
    schema: testDraftSchema,
    initialValues,
    async onSubmit(details) {
      await saveTest.mutateAsync({
        ...lessonIds,
        ...details,
        baseVersion: storedTest?.version ?? null,
      });
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const isNested = path.length > 0;
  const closePage = (): void => setPath(path.slice(0, -1));
  const openChild = (index: number): void => setPath([...path, index]);
  useAndroidBack(isNested, closePage);

  async function submitForm(): Promise<void> {
    setPath(findErrorPage(Object.keys(validateValues(testDraftSchema, form.values)), path));
    await form.submitForm();
  }

  function renderFields(): ReactElement {
    const [sectionIndex, groupIndex, questionIndex] = path;
    if (sectionIndex === undefined) return <TestFields onOpen={openChild} />;
    const sectionName = `test.sections.${sectionIndex}`;
    if (groupIndex === undefined) return <SectionFields name={sectionName} onOpen={openChild} />;
    const groupName = `${sectionName}.groups.${groupIndex}`;
    if (questionIndex === undefined) return <GroupFields name={groupName} onOpen={openChild} />;
    return <QuestionFields groupName={groupName} index={questionIndex} />;
  }

  const pageTitles = [
    t(storedTest ? 'exams.form.editTitle' : 'exams.form.createTitle'),
    ...path.map(
      (index, depth) => `${t(`exams.form.${LEVELS[depth] ?? 'question'}.item`)} ${index + 1}`,
    ),
  ];
  return (
    <FormScreen
      // Each page starts scrolled to its top.
      key={path.join()}
      form={{ ...form, submitForm }}
      title={pageTitles.at(-1)}
      subtitle={pageTitles.slice(0, -1).join(' › ') || undefined}
      onBack={isNested ? closePage : undefined}
      submitLabel={t('common.save')}
      secondaryAction={
        isNested && <Button flex variant="secondary" label={t('common.back')} onPress={closePage} />
      }
    >
      {renderFields()}
      {storedTest && !isNested && <Banner message={t('exams.form.versionNote')} />}
    </FormScreen>
  );
}
