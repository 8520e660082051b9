import { getDay } from '@garaa/domain/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../../components/form/FormDateField';
import { useNowMs } from '../../../components/useNowMs';

export function DeadlineField(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  return (
    <FormDateField
      isOptional
      name="deadline"
      label={t('companies.vacancyForm.deadline')}
      placeholder={t('companies.vacancyForm.noDeadline')}
      minimumDay={getDay(nowMs)}
    />
  );
}
