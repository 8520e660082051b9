export const learning = {} as const;

export const learningErrors = {} as const;
