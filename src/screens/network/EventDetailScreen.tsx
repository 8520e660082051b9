import { formatDateTime } from '@garaa/domain/common/dates';
import { getEventStatus, isEventScheduled, type ViewedEvent } from '@garaa/domain/network/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryScreen';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useNowMs } from '../../components/useNowMs';
import type { RouteProps } from '../../navigation/types';
import { useEventQuery } from '../../queries/network/events';
import { EventHeader } from './components/EventHeader';
import type { EventStatusProps } from './components/EventTag';
import { formatSeats, formatWeekday } from './components/eventText';
import { RegistrationButton } from './components/RegistrationButton';
import { SeatBar } from './components/SeatBar';

const NOTICE_TONES = { full: 'amber', past: 'neutral', cancelled: 'red' } as const;

function EventNotice({ event, status }: EventStatusProps): ReactElement | null {
  const { t } = useTranslation();
  if (event.isRegistered && (status === 'open' || status === 'full')) {
    const message = t('network.events.notices.registered');
    return <Banner tone="green" icon="check-circle-outline" message={message} />;
  }
  if (status === 'open') return null;
  return <Banner tone={NOTICE_TONES[status]} message={t(`network.events.notices.${status}`)} />;
}

function EventPage({
  event,
  onRefresh,
}: {
  event: ViewedEvent;
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const status = getEventStatus(event, nowMs);
  const isScheduled = isEventScheduled(event, nowMs);
  return (
    <Screen
      header={<EventHeader event={event} nowMs={nowMs} />}
      footer={isScheduled && <RegistrationButton event={event} status={status} />}
    >
      <ScrollContent onRefresh={onRefresh}>
        <EventNotice event={event} status={status} />
        <ListGroup>
          <ListRow
            icon="calendar-blank-outline"
            title={formatDateTime(event.startsAt)}
            subtitle={formatWeekday(event)}
          />
          <ListRow
            icon="map-marker-outline"
            tone="green"
            title={event.place}
            subtitle={t('network.events.place')}
          />
        </ListGroup>
        {isScheduled && (
          <Card gap="md">
            <Row wrap justify="space-between">
              <AppText variant="subheading">
                {t(event.capacity === null ? 'network.events.unlimited' : 'network.events.seats')}
              </AppText>
              <AppText variant="footnote" color="secondary">
                {formatSeats(event)}
              </AppText>
            </Row>
            <SeatBar event={event} />
          </Card>
        )}
        <Card title={t('network.events.about')}>
          <AppText selectable>{event.description}</AppText>
        </Card>
      </ScrollContent>
    </Screen>
  );
}

export function EventDetailScreen({ route }: RouteProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useEventQuery(route.params.eventId);
  return (
    <QueryScreen title={t('network.events.title')} query={query}>
      {(event) => <EventPage event={event} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
