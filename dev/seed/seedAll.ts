import { seedApplications } from './applications/seedApplications';
import { seedChats } from './chats/seedChats';
import { seedCompanies } from './companies/seedCompanies';
import { seedExams } from './exams/seedExams';
import { seedFeed } from './feed/seedFeed';
import { seedJobs } from './jobs/seedJobs';
import { seedLearning } from './learning/seedLearning';
import { seedModeration } from './moderation/seedModeration';
import { seedNetwork } from './network/seedNetwork';
import { seedNotifications } from './notifications/seedNotifications';
import { seedProfile } from './profile/seedProfile';
import { seedPeople } from './users/seedPeople';

export interface SeedOptions {
  /** A CSV file of further vacancy titles and salaries. */
  listingsPath?: string;
}

/** Writes the sample data. Triggers are off meanwhile, so each step writes its own counts. */
export async function seedAll(options: SeedOptions): Promise<void> {
  await seedPeople();
  await seedJobs(options);
  await seedCompanies();
  await seedProfile();
  await seedApplications();
  await seedChats();
  await seedNetwork();
  await seedFeed();
  await seedModeration();
  await seedLearning();
  await seedExams();
  await seedNotifications();
}
