import type { Application } from '@garaa/domain/applications/application';
import { MAX_STAGE_NOTE_LENGTH } from '@garaa/domain/applications/contracts';
import { stageChangeFormSchema } from '@garaa/domain/applications/forms';
import { listNextStages } from '@garaa/domain/applications/stages';
import { formatTime, getDay } from '@garaa/domain/common/dates';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useConfirm } from '../../../components/ConfirmProvider';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { showToast } from '../../../components/toast';
import { getDisplayName } from '../../../i18n/displayName';
import { useChangeStageMutation } from '../../../queries/applications/mutations';
import { InterviewFields } from './InterviewFields';
import { StageOptions } from './StageOptions';

interface StageChangeFormProps {
  application: Application;
  preferredStage: string | undefined;
}

export function StageChangeForm({
  application,
  preferredStage,
}: StageChangeFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const changeStage = useChangeStageMutation();
  // The application is live; the options stay as they were until this form's own change is over.
  const [{ id, stage: initialStage, interview, vacancy, vacancyId }] = useState(application);
  const options = listNextStages(initialStage, 'employer');
  const name = getDisplayName(application.applicant);

  function confirmFinalStage(stage: 'offered' | 'rejected'): Promise<boolean> {
    return confirm({
      title: t(`applications.stageChange.confirm.${stage}.title`),
      message: t('applications.stageChange.confirmMessage', { name }),
      confirmLabel: t(`applications.stageChange.confirm.${stage}.label`),
      isDestructive: stage === 'rejected',
    });
  }

  const form = useZodForm({
    schema: stageChangeFormSchema,
    initialValues: {
      stage: options.find((option) => option === preferredStage) ?? options[0],
      note: '',
      interview: {
        day: interview ? getDay(interview.startsAt) : '',
        time: interview ? formatTime(interview.startsAt) : '',
        address: interview?.address ?? '',
      },
    },
    async onSubmit(change) {
      const { stage } = change;
      if ((stage === 'offered' || stage === 'rejected') && !(await confirmFinalStage(stage)))
        return;
      await changeStage.mutateAsync({ applicationId: id, ...change });
      showToast(t('applications.stageChange.done'));
      navigation.goBack();
    },
  });
  const { stage, note } = form.values;
  const isAvailable = form.isSubmitting || listNextStages(application.stage, 'employer').length > 0;

  return (
    <FormScreen
      form={form}
      title={t('applications.stageChange.title')}
      subtitle={`${name} · ${vacancy.title}`}
      submitLabel={t('applications.stageChange.submit')}
      isDestructive={stage === 'rejected'}
      isSubmitDisabled={!isAvailable}
      hasUnsavedInput={isAvailable && (note !== '' || (stage === 'interview' && form.dirty))}
    >
      {!isAvailable && (
        <Banner
          tone="amber"
          message={t('applications.stageChange.unavailable', {
            stage: t(`applications.stages.${application.stage}`),
          })}
        />
      )}
      <StageOptions
        currentStage={initialStage}
        value={stage}
        onChange={(option) => void form.setFieldValue('stage', option)}
      />
      {stage === 'interview' && <InterviewFields vacancyId={vacancyId} />}
      <FormTextField
        name="note"
        label={t('applications.stageChange.note')}
        placeholder={t('applications.stageChange.notePlaceholder')}
        hint={t('applications.stageChange.noteHint')}
        maxLength={MAX_STAGE_NOTE_LENGTH}
        isOptional
        multiline
      />
    </FormScreen>
  );
}
