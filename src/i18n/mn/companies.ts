export const companies = {} as const;

export const companiesErrors = {} as const;
