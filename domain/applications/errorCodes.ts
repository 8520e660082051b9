export const APPLICATIONS_ERROR_CODES = [] as const;
