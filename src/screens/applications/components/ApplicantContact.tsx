import type { Application } from '@garaa/domain/applications/application';
import type { ApplicantDetails } from '@garaa/domain/applications/contracts';
import { formatPhone } from '@garaa/domain/users/phone';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { composeEmail, dialPhone } from './contactActions';

interface ApplicantContactProps {
  application: Application;
  details: ApplicantDetails;
}

export function ApplicantContact({
  application: { userId, vacancyId },
  details: { phone, email },
}: ApplicantContactProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="chat-outline"
        title={t('applications.message')}
        onPress={() => navigation.navigate('Conversation', { userId, vacancyId })}
      />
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
