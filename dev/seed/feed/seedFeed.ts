export async function seedFeed(): Promise<void> {}
