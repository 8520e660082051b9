export async function seedProfile(): Promise<void> {}
