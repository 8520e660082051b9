export const network = {} as const;

export const networkErrors = {} as const;
