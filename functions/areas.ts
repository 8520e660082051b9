import { applicationsArea } from './applications/area';
import { authArea } from './auth/area';
import { chatsArea } from './chats/area';
import { companiesArea } from './companies/area';
import type { Area } from './core/area';
import { examsArea } from './exams/area';
import { feedArea } from './feed/area';
import { learningArea } from './learning/area';
import { moderationArea } from './moderation/area';
import { networkArea } from './network/area';
import { profileArea } from './profile/area';

export const AREAS: readonly Area[] = [
  authArea,
  applicationsArea,
  chatsArea,
  companiesArea,
  examsArea,
  feedArea,
  learningArea,
  moderationArea,
  networkArea,
  profileArea,
];
