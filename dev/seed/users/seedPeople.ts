import { PEOPLE } from './people';
import { seedUser } from './seedUser';

export async function seedPeople(): Promise<void> {
  await Promise.all(Object.entries(PEOPLE).map(([id, person]) => seedUser({ id, ...person })));
}
