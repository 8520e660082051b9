import {
  ACCESS_DAYS_AFTER_ANSWER,
  applicationFormSchema,
  MAX_ATTEMPT_COUNT,
  MAX_COVER_NOTE_LENGTH,
} from '@garaa/domain/applications/application';
import { isVacancyOpen, type Vacancy } from '@garaa/domain/jobs/vacancy';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { Icon } from '../../../components/Icon';
import { VacancyTags } from '../../../components/jobs/VacancyTags';
import { Row } from '../../../components/Row';
import { useApplyMutation } from '../../../queries/applications/mutations';
import { useAccountQuery } from '../../../queries/users/account';
import { CvChoice } from './CvChoice';
import { VacancyIdentity } from './VacancyIdentity';

interface ApplyFormProps {
  vacancy: Vacancy;
  attemptNumber: number;
}

export function ApplyForm({ vacancy, attemptNumber }: ApplyFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const apply = useApplyMutation();
  const { data: account } = useAccountQuery();
  const [openedAtMs] = useState(Date.now);
  const isOpen = isVacancyOpen(vacancy, openedAtMs);
  const form = useZodForm({
    schema: applicationFormSchema,
    initialValues: { coverNote: '' },
    onSubmit: ({ coverNote }) =>
      apply.mutateAsync({ vacancyId: vacancy.id, attemptNumber, coverNote }),
  });

  return (
    <FormScreen
      form={form}
      title={t('applications.apply.title')}
      submitLabel={t('common.send')}
      submitIcon="send-outline"
      isSubmitDisabled={!isOpen}
    >
      <Card gap="md">
        <VacancyIdentity vacancy={vacancy} />
        <VacancyTags vacancy={vacancy} />
      </Card>
      {!isOpen && <Banner tone="amber" message={t('errors.application_vacancy_closed')} />}
      {attemptNumber > 1 && (
        <Banner
          message={t('applications.apply.attempt', { attemptNumber, maxCount: MAX_ATTEMPT_COUNT })}
        />
      )}
      <CvChoice />
      <FormTextField
        name="coverNote"
        label={t('applications.apply.coverNote')}
        placeholder={t('applications.apply.coverNotePlaceholder')}
        maxLength={MAX_COVER_NOTE_LENGTH}
        isOptional
        multiline
      />
      {account?.phone === null && (
        <Banner
          icon="phone-outline"
          message={t('applications.apply.noPhone')}
          action={{ label: t('common.add'), onPress: () => navigation.navigate('ProfileForm') }}
        />
      )}
      <Row align="flex-start">
        <Icon name="shield-lock-outline" size={18} />
        <AppText variant="caption" color="secondary" flex>
          {t('applications.apply.privacy', { dayCount: ACCESS_DAYS_AFTER_ANSWER })}
        </AppText>
      </Row>
    </FormScreen>
  );
}
