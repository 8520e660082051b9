export const JOBS_ERROR_CODES = [] as const;
