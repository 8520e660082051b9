import type { ApplicantDetails } from '@garaa/domain/applications/contracts';
import { formatPhone } from '@garaa/domain/users/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { composeEmail, dialPhone } from './contactActions';

export function ApplicantContact({
  phone,
  email,
}: Pick<ApplicantDetails, 'phone' | 'email'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {phone !== null && (
        <ListRow
          icon="phone-outline"
          tone="green"
          title={formatPhone(phone)}
          accessibilityLabel={t('applications.detail.call', { phone: formatPhone(phone) })}
          onPress={() => dialPhone(phone)}
        />
      )}
      <ListRow
        icon="email-outline"
        tone="violet"
        title={email}
        accessibilityLabel={t('applications.detail.email', { email })}
        onPress={() => composeEmail(email)}
      />
    </ListGroup>
  );
}
