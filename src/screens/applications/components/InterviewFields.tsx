import { getDay } from '@garaa/domain/common/dates';
import { MAX_ADDRESS_LENGTH } from '@garaa/domain/jobs/vacancy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Column } from '../../../components/Column';
import { FormDateField } from '../../../components/form/FormDateField';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormField } from '../../../components/form/useFormField';
import { Row } from '../../../components/Row';
import { useVacancyQuery } from '../../../queries/jobs/vacancies';

export function InterviewFields({ vacancyId }: { vacancyId: string }): ReactElement {
  const { t } = useTranslation();
  const workAddress = useVacancyQuery(vacancyId).data?.address;
  const [nowMs] = useState(Date.now);
  const address = useFormField<string>('interview.address');
  return (
    <>
      <Row wrap gap="md" align="flex-start">
        <Column style={{ flexGrow: 3, flexBasis: 160 }}>
          <FormDateField
            name="interview.day"
            label={t('applications.stageChange.day')}
            minimumDay={getDay(nowMs)}
          />
        </Column>
        <Column style={{ flexGrow: 2, flexBasis: 130 }}>
          <FormDateField
            name="interview.time"
            mode="time"
            label={t('applications.stageChange.time')}
          />
        </Column>
      </Row>
      <Column gap="xxs">
        <FormTextField
          name="interview.address"
          icon="map-marker-outline"
          label={t('applications.stageChange.address')}
          placeholder={t('applications.stageChange.addressPlaceholder')}
          maxLength={MAX_ADDRESS_LENGTH}
        />
        {!!workAddress && address.value === '' && (
          <ChipRow wrap>
            <Chip icon="plus" label={workAddress} onPress={() => address.setValue(workAddress)} />
          </ChipRow>
        )}
      </Column>
    </>
  );
}
