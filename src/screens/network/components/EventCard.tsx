import { formatDateTime, getDay } from '@garaa/domain/common/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { selectTone } from '../../../theme/seededColors';
import { EventTag, type EventStatusProps } from './EventTag';

export function EventCard({ event, status }: EventStatusProps): ReactElement {
  const navigation = useNavigation();
  const isOver = status === 'past' || status === 'cancelled';
  const dayOfMonth = getDay(event.startsAt).slice(-2);
  return (
    <Card
      accessibilityLabel={`${event.title}, ${formatDateTime(event.startsAt)}`}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <Row gap="md">
        <IconTile text={dayOfMonth} tone={isOver ? 'neutral' : selectTone(event.id)} size={52} />
        <Column flex gap="xs">
          <AppText variant="subheading" numberOfLines={2}>
            {event.title}
          </AppText>
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="footnote" color="secondary">
              {formatDateTime(event.startsAt)}
            </AppText>
            <EventTag event={event} status={status} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
