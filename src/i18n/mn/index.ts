import type { ErrorCode } from '@garaa/domain/common/errors';
import { applications, applicationsErrors } from './applications';
import { auth, authErrors } from './auth';
import { chats, chatsErrors } from './chats';
import { common } from './common';
import { companies, companiesErrors } from './companies';
import { commonErrors } from './errors';
import { exams, examsErrors } from './exams';
import { feed, feedErrors } from './feed';
import { jobs, jobsErrors } from './jobs';
import { learning, learningErrors } from './learning';
import { legal } from './legal';
import { media, mediaErrors } from './media';
import { moderation, moderationErrors } from './moderation';
import { native } from './native';
import { navigation } from './navigation';
import { network, networkErrors } from './network';
import { notifications } from './notifications';
import { profile, profileErrors } from './profile';
import { settings } from './settings';

const errors = {
  ...commonErrors,
  ...jobsErrors,
  ...companiesErrors,
  ...applicationsErrors,
  ...profileErrors,
  ...chatsErrors,
  ...feedErrors,
  ...networkErrors,
  ...moderationErrors,
  ...learningErrors,
  ...examsErrors,
  ...authErrors,
  ...mediaErrors,
} satisfies Record<ErrorCode, string>;

export const mn = {
  jobs,
  companies,
  applications,
  profile,
  chats,
  feed,
  network,
  moderation,
  learning,
  exams,
  auth,
  media,
  common,
  settings,
  notifications,
  legal,
  native,
  navigation,
  errors,
};
