export const exams = {} as const;

export const examsErrors = {} as const;
