import { getOtherPerson, type Connection } from '@garaa/domain/profile/connection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { ListGroup } from '../../../components/ListGroup';
import { PersonRow } from '../../../components/profile/PersonRow';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { formatRelativeTime } from '../../../i18n/relativeTime';
import { spacing } from '../../../theme/metrics';
import { ConnectionButtons } from './ConnectionButtons';

interface ConnectionRequestsProps {
  direction: 'incoming' | 'outgoing';
  requests: Connection[];
}

export function ConnectionRequests({
  direction,
  requests,
}: ConnectionRequestsProps): ReactElement | null {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (requests.length === 0) return null;
  return (
    <Section title={t(`profile.connections.${direction}`)}>
      <ListGroup>
        {requests.map((request) => {
          const person = getOtherPerson(request, user.id);
          return (
            <Column key={request.id} gap="none" style={{ paddingBottom: spacing.md }}>
              <PersonRow person={person} subtitle={formatRelativeTime(request.updatedAt)} />
              <Row wrap>
                <ConnectionButtons
                  userId={person.id}
                  state={direction}
                  personName={person.displayName}
                />
              </Row>
            </Column>
          );
        })}
      </ListGroup>
    </Section>
  );
}
