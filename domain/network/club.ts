import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { createLineSchema, createTextSchema, idSchema } from '../common/fields';

/** The phone loads and searches all clubs at once. */
export const MAX_CLUB_COUNT = 200;
export const MAX_CLUB_NAME_LENGTH = 60;
export const MAX_CLUB_DESCRIPTION_LENGTH = 1000;

export const clubCategorySchema = z.enum([
  'speaking',
  'technology',
  'language',
  'art',
  'business',
  'volunteering',
  'sport',
  'outdoors',
]);
export type ClubCategory = z.infer<typeof clubCategorySchema>;

/** `clubs/{id}`. A membership is the document `users/{userId}/clubMemberships/{clubId}`. */
export const clubSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  category: clubCategorySchema,
  memberCount: z.number(),
});
export type Club = z.infer<typeof clubSchema>;

/** A club with the signed-in user's membership. */
export interface ViewedClub extends Club {
  isJoined: boolean;
}

export function applyMembership(club: ViewedClub, isJoined: boolean): ViewedClub {
  if (club.isJoined === isJoined) return club;
  return { ...club, isJoined, memberCount: club.memberCount + (isJoined ? 1 : -1) };
}

export const clubFormSchema = z.object({
  name: createLineSchema(1, MAX_CLUB_NAME_LENGTH),
  description: createTextSchema(1, MAX_CLUB_DESCRIPTION_LENGTH),
  category: clubCategorySchema,
});

export const saveClubContract = {
  name: 'saveClub',
  input: clubFormSchema.extend({ clubId: idSchema }),
  output: z.null(),
} satisfies CallableContract;

export const deleteClubContract = {
  name: 'deleteClub',
  input: z.object({ clubId: idSchema }),
  output: z.null(),
} satisfies CallableContract;
