import { MAX_CV_TITLE_LENGTH, type CvEntry, type CvSection } from '@garaa/domain/profile/cv';
import { createCvEntryFormSchema } from '@garaa/domain/profile/forms';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { showToast } from '../../../components/toast';
import { useSaveCvEntryMutation } from '../../../queries/profile/cv';
import { DatedEntryFields } from './DatedEntryFields';
import { DeleteEntryButton } from './DeleteEntryButton';
import { SkillLevelField } from './SkillLevelField';

const DEFAULT_SKILL_LEVEL = 3;

interface CvEntryFormProps {
  section: CvSection;
  /** Absent for a new entry. */
  entry?: CvEntry;
  sectionEntries: CvEntry[];
}

export function CvEntryForm({ section, entry, sectionEntries }: CvEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveEntry = useSaveCvEntryMutation(entry?.id);
  const [isDeleted, setIsDeleted] = useState(false);

  // Leaves after the render that turns the discard question off.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  const form = useZodForm({
    schema: createCvEntryFormSchema(sectionEntries.filter(({ id }) => id !== entry?.id)),
    initialValues: {
      section,
      title: entry?.title ?? '',
      organisation: entry?.organisation ?? '',
      startDate: entry?.startDate ?? null,
      endDate: entry?.endDate ?? null,
      isOngoing: entry ? entry.endDate === null : section === 'education',
      description: entry?.description ?? '',
      level: entry?.level ?? DEFAULT_SKILL_LEVEL,
    },
    async onSubmit(fields) {
      await saveEntry.mutateAsync(fields);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(`profile.cv.sections.${section}.${entry ? 'title' : 'add'}`)}
      actions={entry && <DeleteEntryButton entry={entry} onDeleted={() => setIsDeleted(true)} />}
      submitLabel={t('common.save')}
      hasUnsavedInput={form.dirty && !isDeleted}
    >
      <FormTextField
        name="title"
        label={t(`profile.cv.sections.${section}.titleLabel`)}
        placeholder={t(`profile.cv.sections.${section}.titlePlaceholder`)}
        maxLength={MAX_CV_TITLE_LENGTH}
      />
      {section === 'skill' ? (
        <SkillLevelField />
      ) : (
        <DatedEntryFields section={section} isOngoing={form.values.isOngoing} />
      )}
    </FormScreen>
  );
}
