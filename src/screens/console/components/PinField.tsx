import type { Coordinates } from '@garaa/domain/common/geo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PinMap } from '../../../components/companies/PinMap';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { PinPicker } from './PinPicker';

interface PinFieldProps {
  name: string;
  /** Where the picker opens while there is no pin. */
  defaultCenter: Coordinates;
}

export function PinField({ name, defaultCenter }: PinFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: pin, error, setValue } = useFormField<Coordinates | null>(name);
  const [isPicking, setIsPicking] = useState(false);
  const label = t('companies.location.pin');

  return (
    <FieldFrame isOptional label={label} hint={t('companies.location.pinHint')} error={error}>
      <PinMap pin={pin} accessibilityLabel={label} />
      <Row wrap gap="xs">
        <Button
          flex
          size="small"
          variant="tonal"
          icon="map-marker-radius-outline"
          label={t(pin ? 'companies.location.movePin' : 'companies.location.addPin')}
          onPress={() => setIsPicking(true)}
        />
        {pin && (
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel={t('companies.location.removePin')}
            onPress={() => setValue(null)}
          />
        )}
      </Row>
      {isPicking && (
        <PinPicker
          initialPin={pin}
          defaultCenter={defaultCenter}
          onPick={setValue}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
