export async function seedNetwork(): Promise<void> {}
