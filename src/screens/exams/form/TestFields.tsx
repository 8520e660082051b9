import { countItems } from '@garaa/domain/exams/items';
import { EXAMS, MAX_SECTION_COUNT, TEST_FORMATS } from '@garaa/domain/exams/practiceTest';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChipsField } from '../../../components/form/FormChipsField';
import { FormTextField } from '../../../components/form/FormTextField';
import { getExamTitle } from '../../../i18n/examText';
import { joinFacts } from '../../../i18n/joinFacts';
import { ChildListField } from './ChildListField';
import { createSectionDraft, type TestDraft } from './testDraft';

export function TestFields({ onOpen }: { onOpen: (sectionIndex: number) => void }): ReactElement {
  const { t } = useTranslation();
  const { exam } = useFormikContext<TestDraft>().values.test;
  return (
    <>
      <FormTextField name="title" label={t('exams.form.title')} maxLength={80} />
      <FormChipsField
        name="test.exam"
        label={t('exams.form.exam')}
        options={EXAMS.map((value) => ({ value, label: getExamTitle(value) }))}
      />
      <FormChipsField
        name="test.format"
        label={t('exams.form.format')}
        options={TEST_FORMATS.map((value) => ({ value, label: t(`exams.formats.${value}`) }))}
      />
      <ChildListField
        name="test.sections"
        level="section"
        maxCount={MAX_SECTION_COUNT}
        createChild={() => createSectionDraft(exam)}
        describeChild={(section) => ({
          title: section.title,
          subtitle: joinFacts(
            t('exams.questions', { count: countItems([section]) }),
            t('exams.minutes', { count: Number(section.minutes) || 0 }),
          ),
        })}
        onOpen={onOpen}
      />
    </>
  );
}
