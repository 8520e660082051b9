export async function seedModeration(): Promise<void> {}
