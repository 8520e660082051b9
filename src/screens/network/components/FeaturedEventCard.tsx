import { formatDateTime } from '@garaa/domain/common/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { GradientCard } from '../../../components/GradientCard';
import { IconLabel } from '../../../components/IconLabel';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { selectGradient } from '../../../theme/seededColors';
import { EventTag, type EventStatusProps } from './EventTag';
import { formatSeats } from './eventText';
import { RegistrationButton } from './RegistrationButton';
import { SeatBar } from './SeatBar';

const COVER_STYLE = { minHeight: 132, borderRadius: 0, justifyContent: 'space-between' } as const;

export function FeaturedEventCard({ event, status }: EventStatusProps): ReactElement {
  const navigation = useNavigation();
  const canRegister = status === 'open' && !event.isRegistered;
  return (
    <Card
      gap="md"
      accessibilityLabel={event.title}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      cover={
        <GradientCard gradient={selectGradient(event.id)} style={COVER_STYLE}>
          <Tag
            tone="onGradient"
            icon="calendar-blank-outline"
            label={formatDateTime(event.startsAt)}
          />
          <AppText variant="title" color="onPrimary" numberOfLines={3}>
            {event.title}
          </AppText>
        </GradientCard>
      }
      footer={
        <Row>
          <AppText flex variant="footnote" color="secondary">
            {formatSeats(event)}
          </AppText>
          {canRegister ? (
            <RegistrationButton isCompact event={event} status={status} />
          ) : (
            <EventTag event={event} status={status} />
          )}
        </Row>
      }
    >
      <IconLabel icon="map-marker-outline" variant="small" label={event.place} numberOfLines={2} />
      <SeatBar event={event} />
    </Card>
  );
}
