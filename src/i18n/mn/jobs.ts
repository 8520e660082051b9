export const jobs = {} as const;

export const jobsErrors = {} as const;
