export async function seedLearning(): Promise<void> {}
