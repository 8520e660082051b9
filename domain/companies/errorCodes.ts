export const COMPANIES_ERROR_CODES = [] as const;
