export const feed = {} as const;

export const feedErrors = {} as const;
