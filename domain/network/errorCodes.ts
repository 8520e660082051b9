export const NETWORK_ERROR_CODES = [
  'club_limit_reached',
  'event_limit_reached',
  'event_full',
  'event_started',
  'event_cancelled',
  'event_start_in_past',
  'capacity_below_registrations',
] as const;
