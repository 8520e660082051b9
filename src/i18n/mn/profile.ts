export const profile = {} as const;

export const profileErrors = {} as const;
