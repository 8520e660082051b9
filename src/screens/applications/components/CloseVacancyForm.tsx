import { sumCounts, type ApplicantCounts } from '@garaa/domain/applications/applicantCounts';
import { MAX_STAGE_NOTE_LENGTH } from '@garaa/domain/applications/contracts';
import { closeVacancyFormSchema } from '@garaa/domain/applications/forms';
import { ACTIVE_STAGES } from '@garaa/domain/applications/stages';
import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Column } from '../../../components/Column';
import { useConfirm } from '../../../components/ConfirmProvider';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { RadioCard } from '../../../components/RadioCard';
import { showToast } from '../../../components/toast';
import { useCloseVacancyMutation } from '../../../queries/applications/mutations';
import { UnansweredSummary } from './UnansweredSummary';

interface CloseVacancyFormProps {
  vacancy: Vacancy;
  counts: ApplicantCounts;
}

/** Closes a vacancy and offers to answer everyone. For a closed vacancy, only the answer remains. */
export function CloseVacancyForm({ vacancy, counts }: CloseVacancyFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const closeVacancy = useCloseVacancyMutation();
  const isOpen = vacancy.status === 'open';
  const count = sumCounts(counts, ACTIVE_STAGES);

  function confirmRejection(): Promise<boolean> {
    return confirm({
      title: t('applications.close.confirmTitle', { count }),
      message: t('applications.close.confirmMessage'),
      confirmLabel: t('common.send'),
      isDestructive: true,
    });
  }

  const form = useZodForm({
    schema: closeVacancyFormSchema,
    initialValues: { shouldReject: true, note: t('applications.close.defaultNote') },
    async onSubmit(values) {
      // An application that arrives unseen at the last moment is not rejected without asking.
      const rejectionNote = count > 0 ? values.rejectionNote : null;
      if (rejectionNote !== null && !(await confirmRejection())) return;
      const result = await closeVacancy.mutateAsync({ vacancyId: vacancy.id, rejectionNote });
      showToast(
        result.rejectedCount > 0
          ? t('applications.close.answered', { count: result.rejectedCount })
          : t('applications.close.closed'),
      );
      navigation.goBack();
    },
  });
  const willReject = form.values.shouldReject && count > 0;
  const title = t(isOpen ? 'applications.close.title' : 'applications.close.answerTitle');

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={vacancy.title}
      submitLabel={isOpen && willReject ? t('applications.close.submitWithAnswer') : title}
      isDestructive
      isSubmitDisabled={!isOpen && !willReject}
      hasUnsavedInput={form.values.note !== t('applications.close.defaultNote')}
    >
      <UnansweredSummary counts={counts} />
      {isOpen && count > 0 && (
        <Column role="radiogroup">
          <RadioCard
            title={t('applications.close.rejectAll')}
            description={t('applications.close.rejectAllDescription')}
            isSelected={willReject}
            onPress={() => void form.setFieldValue('shouldReject', true)}
          />
          <RadioCard
            title={t('applications.close.closeOnly')}
            description={t('applications.close.closeOnlyDescription')}
            isSelected={!willReject}
            onPress={() => void form.setFieldValue('shouldReject', false)}
          />
        </Column>
      )}
      {willReject && counts.interview > 0 && (
        <Banner
          tone="amber"
          icon="calendar-alert-outline"
          message={t('applications.close.interviewWarning', { count: counts.interview })}
        />
      )}
      {willReject && (
        <FormTextField
          name="note"
          label={t('applications.close.note')}
          maxLength={MAX_STAGE_NOTE_LENGTH}
          multiline
        />
      )}
    </FormScreen>
  );
}
