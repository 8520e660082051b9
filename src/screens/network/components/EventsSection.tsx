import {
  getEventStatus,
  isEventScheduled,
  listUpcomingEvents,
  type ViewedEvent,
} from '@garaa/domain/network/event';
import { matchesInflectedText } from '@garaa/domain/search/matchesText';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingActionButton } from '../../../components/FloatingActionButton';
import { PaginatedList } from '../../../components/PaginatedList';
import { Section } from '../../../components/Section';
import { useNowMs } from '../../../components/useNowMs';
import { useIsEditor } from '../../../context/CurrentUserContext';
import { useOpenTab } from '../../../navigation/useOpenTab';
import { useEventsQuery } from '../../../queries/network/events';
import { EventCard } from './EventCard';
import { FeaturedEventCard } from './FeaturedEventCard';
import { NoMatches } from './NoMatches';

export function EventsSection({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isEditor = useIsEditor();
  const query = useEventsQuery();
  const nowMs = useNowMs();
  const isSearching = searchText.trim() !== '';
  const matches = (query.data ?? []).filter(({ title, place }) =>
    matchesInflectedText(searchText, `${title} ${place}`),
  );
  const pastEvents = matches.filter(({ startsAt }) => startsAt <= nowMs);
  const upcomingEvents = listUpcomingEvents(matches, nowMs);
  const createAction = {
    label: t('network.events.create'),
    onPress: () => navigation.navigate('EventForm'),
  };
  const browseAction = {
    label: t('network.events.emptyAction'),
    onPress: () => openTab('Network', { section: 'clubs' }),
  };

  function renderEvent(event: ViewedEvent, index: number): ReactElement {
    const isFeatured = index === 0 && isEventScheduled(event, nowMs);
    const EventComponent = isFeatured ? FeaturedEventCard : EventCard;
    return <EventComponent key={event.id} event={event} status={getEventStatus(event, nowMs)} />;
  }

  const empty = isSearching ? (
    pastEvents.length === 0 && <NoMatches title={t('network.events.noMatchesTitle')} />
  ) : (
    <EmptyState
      icon="calendar-star-outline"
      title={t('network.events.emptyTitle')}
      message={t('network.events.emptyMessage')}
      action={isEditor ? createAction : browseAction}
    />
  );

  return (
    <>
      <PaginatedList
        query={query}
        items={upcomingEvents}
        keyExtractor={({ id }) => id}
        renderItem={renderEvent}
        hasFloatingButton={isEditor}
        empty={empty}
        footer={
          pastEvents.length > 0 && (
            <Section title={t('network.events.pastTitle')}>{pastEvents.map(renderEvent)}</Section>
          )
        }
      />
      {isEditor && (
        <FloatingActionButton
          accessibilityLabel={createAction.label}
          onPress={createAction.onPress}
        />
      )}
    </>
  );
}
