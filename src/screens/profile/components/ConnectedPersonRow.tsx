import type { Person } from '@garaa/domain/profile/connection';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { PersonRow } from '../../../components/profile/PersonRow';
import { Row } from '../../../components/Row';
import { useConnectionActions } from '../useConnectionActions';

export function ConnectedPersonRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, pendingAction } = useConnectionActions(person.id);
  return (
    <PersonRow
      person={person}
      action={
        <Row gap="none">
          <IconButton
            icon="chat-outline"
            variant="muted"
            color="primary"
            accessibilityLabel={`${person.displayName}: ${t('profile.user.message')}`}
            onPress={() => navigation.navigate('Conversation', { userId: person.id })}
          />
          <IconButton
            icon="account-minus-outline"
            accessibilityLabel={`${person.displayName}: ${t('profile.connections.actions.remove')}`}
            isDisabled={pendingAction !== undefined}
            onPress={() => void runAction('remove')}
          />
        </Row>
      }
    />
  );
}
