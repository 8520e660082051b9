export const exams = {} as const;

export const examsErrors = {
  test_too_large: 'Шалгалт хэт том байна. Зарим хэсгийг нь тусдаа шалгалт болгоно уу.',
  test_edit_conflict: 'Энэ шалгалтыг өөр редактор сая засчээ. Хаагаад дахин нээнэ үү.',
} as const;
