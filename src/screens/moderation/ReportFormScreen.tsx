import {
  MAX_REPORT_NOTE_LENGTH,
  reportFormSchema,
  reportTargetSchema,
  type ReportTarget,
} from '@garaa/domain/moderation/report';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import type { RouteProps } from '../../navigation/types';
import { useCreateReportMutation } from '../../queries/moderation/reports';
import { ReasonField } from './components/ReasonField';

function ReportForm({ target }: { target: ReportTarget }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutateAsync: createReport } = useCreateReportMutation();
  const form = useZodForm({
    schema: reportFormSchema,
    initialValues: { reason: null, note: '' },
    async onSubmit(fields) {
      await createReport({ target, ...fields });
      showToast(t('moderation.form.sent'));
      navigation.goBack();
    },
  });
  const isMessage = target.targetType === 'message';

  return (
    <FormScreen
      form={form}
      title={t('moderation.report')}
      subtitle={t(`moderation.targets.${target.targetType}`)}
      backIcon="close"
      submitLabel={t('common.send')}
      isSubmitDisabled={form.values.reason === null}
      hasUnsavedInput={form.dirty && form.values.note.trim() !== ''}
    >
      <Banner
        icon="shield-check-outline"
        message={t(isMessage ? 'moderation.form.messageNotice' : 'moderation.form.notice')}
      />
      <ReasonField />
      <FormTextField
        multiline
        isOptional
        name="note"
        label={t('moderation.form.note')}
        maxLength={MAX_REPORT_NOTE_LENGTH}
      />
    </FormScreen>
  );
}

export function ReportFormScreen({ route }: RouteProps<'ReportForm'>): ReactElement {
  const { t } = useTranslation();
  const target = reportTargetSchema.safeParse(route.params).data;
  if (target) return <ReportForm target={target} />;
  return (
    <Screen title={t('moderation.report')}>
      <ErrorState code="not_found" />
    </Screen>
  );
}
