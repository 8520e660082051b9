import { reportReasonSchema, type ReportReason } from '@garaa/domain/moderation/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import type { IconName } from '../../../components/Icon';
import { RadioCard } from '../../../components/RadioCard';

const REASON_ICONS: Record<ReportReason, IconName> = {
  scam: 'cash-remove',
  harassment: 'account-alert-outline',
  inappropriate: 'eye-off-outline',
  spam: 'bullhorn-outline',
  other: 'dots-horizontal',
};

export function ReasonField(): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<ReportReason | null>('reason');
  return (
    <FieldFrame label={t('moderation.form.reason')} error={error}>
      <Column role="radiogroup">
        {reportReasonSchema.options.map((reason) => (
          <RadioCard
            key={reason}
            icon={REASON_ICONS[reason]}
            title={t(`moderation.reasons.${reason}.title`)}
            description={t(`moderation.reasons.${reason}.description`)}
            isSelected={reason === value}
            onPress={() => setValue(reason)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}
