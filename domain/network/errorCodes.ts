export const NETWORK_ERROR_CODES = [] as const;
