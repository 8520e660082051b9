import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { ClubDetailScreen } from './ClubDetailScreen';
import { ClubFormScreen } from './ClubFormScreen';
import { EventDetailScreen } from './EventDetailScreen';
import { EventFormScreen } from './EventFormScreen';

export type NetworkParamList = {
  ClubDetail: { clubId: string };
  EventDetail: { eventId: string };
  /** Without its id, each form creates an item. */
  ClubForm: { clubId?: string } | undefined;
  EventForm: { eventId?: string } | undefined;
};

export const NETWORK_ROUTES: RouteDefinition[] = [
  defineRoute('ClubDetail', 'clubs/:clubId', ClubDetailScreen),
  defineRoute('EventDetail', 'events/:eventId', EventDetailScreen),
  defineRoute('ClubForm', 'clubs/edit', ClubFormScreen),
  defineRoute('EventForm', 'events/edit', EventFormScreen),
];
