import { MAX_GROUP_COUNT, SKILLS_BY_EXAM } from '@garaa/domain/exams/practiceTest';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChipsField } from '../../../components/form/FormChipsField';
import { FormTextField } from '../../../components/form/FormTextField';
import { joinFacts } from '../../../i18n/joinFacts';
import { ChildListField } from './ChildListField';
import { NumberField } from './NumberField';
import { createGroupDraft, type TestDraft } from './testDraft';

export function SectionFields({
  name,
  onOpen,
}: {
  name: string;
  onOpen: (groupIndex: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { exam } = useFormikContext<TestDraft>().values.test;
  const suffix = t('exams.form.minutesUnit');
  return (
    <>
      <FormTextField name={`${name}.title`} label={t('exams.form.title')} maxLength={80} />
      <FormChipsField
        name={`${name}.skill`}
        label={t('exams.form.section.skill')}
        options={SKILLS_BY_EXAM[exam].map((value) => ({
          value,
          label: t(`exams.skills.${value}`),
        }))}
      />
      <NumberField
        name={`${name}.minutes`}
        label={t('exams.form.section.minutes')}
        suffix={suffix}
      />
      <NumberField
        name={`${name}.breakMinutesAfter`}
        label={t('exams.form.section.breakMinutes')}
        suffix={suffix}
        isOptional
      />
      <FormTextField
        name={`${name}.instructions`}
        label={t('exams.form.section.instructions')}
        multiline
      />
      <ChildListField
        name={`${name}.groups`}
        level="group"
        hint={t('exams.form.group.hint')}
        maxCount={MAX_GROUP_COUNT}
        createChild={createGroupDraft}
        describeChild={(group) => ({
          title: group.title,
          subtitle: joinFacts(
            t('exams.questions', { count: group.questions.length }),
            group.passage ?? group.questions[0]?.prompt,
          ),
        })}
        onOpen={onOpen}
      />
    </>
  );
}
