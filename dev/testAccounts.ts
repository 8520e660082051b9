export interface TestAccount {
  id: string;
  email: string;
  label: string;
}

/** The one-tap logins. The seed creates them, and the two `new` accounts have no data. */
export const TEST_ACCOUNTS = {
  student: { id: 'anu', email: 'anu@example.mn', label: 'Оюутан · Г.Ану' },
  student2: { id: 'temuulen', email: 'temuulen@example.mn', label: 'Оюутан · Б.Тэмүүлэн' },
  employer: { id: 'saraa', email: 'saraa@example.mn', label: 'Ажил олгогч · Д.Сараа' },
  editor: { id: 'oyun', email: 'oyun@example.mn', label: 'Редактор · С.Оюун' },
  newStudent: { id: 'maral', email: 'maral@example.mn', label: 'Шинэ оюутан' },
  newEmployer: { id: 'ganbat', email: 'ganbat@example.mn', label: 'Шинэ ажил олгогч' },
} satisfies Record<string, TestAccount>;

export type TestAccountName = keyof typeof TEST_ACCOUNTS;
