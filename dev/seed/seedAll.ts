import { seedPeople } from './users/seedPeople';

export interface SeedOptions {
  /** A CSV file of further vacancy titles and salaries. */
  listingsPath?: string;
}

/** Writes the sample data. Triggers are off meanwhile, so each step writes its own counts. */
export async function seedAll(_options: SeedOptions): Promise<void> {
  await seedPeople();
}
