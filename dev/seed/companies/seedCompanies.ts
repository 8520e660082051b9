export async function seedCompanies(): Promise<void> {}
