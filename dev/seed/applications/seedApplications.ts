export async function seedApplications(): Promise<void> {}
