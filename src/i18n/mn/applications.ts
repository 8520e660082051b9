export const applications = {} as const;

export const applicationsErrors = {} as const;
