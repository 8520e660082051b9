import type { RouteDefinition } from '../../navigation/defineRoute';

export type NetworkParamList = {
  ClubDetail: { clubId: string };
  EventDetail: { eventId: string };
};

export const NETWORK_ROUTES: RouteDefinition[] = [];
