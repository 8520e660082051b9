import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { idSchema } from '../common/fields';
import { userSchema } from '../users/user';

export const MAX_MEMBER_COUNT = 30;

/** What colleagues see of each other, whatever a profile's visibility. */
export const memberSchema = userSchema.pick({
  id: true,
  displayName: true,
  avatarKey: true,
  isSuspended: true,
});
export type Member = z.infer<typeof memberSchema>;

const teamSchema = z.object({
  ownerId: idSchema,
  /** The owner first. */
  members: z.array(memberSchema),
  pendingInvitationCount: z.number(),
});
export type Team = z.infer<typeof teamSchema>;

export const getTeamContract = {
  name: 'getTeam',
  input: z.object({ companyId: idSchema }),
  output: teamSchema,
} satisfies CallableContract;

export const removeMemberContract = {
  name: 'removeMember',
  input: z.object({ userId: idSchema }),
  output: z.null(),
} satisfies CallableContract;

export const transferOwnershipContract = {
  name: 'transferOwnership',
  input: z.object({ userId: idSchema }),
  output: z.null(),
} satisfies CallableContract;

export const leaveCompanyContract = {
  name: 'leaveCompany',
  input: z.null(),
  output: z.null(),
} satisfies CallableContract;
