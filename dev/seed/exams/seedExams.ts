export async function seedExams(): Promise<void> {}
