import { z } from 'zod';
import { idSchema } from '../common/fields';

/** The app reads all of a user's saved ids at once, to mark the hearts of every list. */
export const MAX_SAVED_VACANCY_COUNT = 200;

/** `users/{userId}/savedVacancies/{vacancyId}`, which also stores `savedAt` for the order. */
export const savedVacancySchema = z.object({ id: idSchema });
