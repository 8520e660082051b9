import type { Area } from '../core/area';
import { acceptInvitation } from './acceptInvitation';
import { createInvitation } from './createInvitation';
import { deleteMembership } from './deleteMembership';
import { getTeam } from './getTeam';
import { leaveCompany } from './leaveCompany';
import { deleteAbandonedLogos } from './logos';
import { removeMember } from './removeMember';
import { reopenVacancy } from './reopenVacancy';
import { revokeInvitations } from './revokeInvitations';
import { saveCompany } from './saveCompany';
import { saveVacancy } from './saveVacancy';
import { setCompanyVerified } from './setCompanyVerified';
import { transferOwnership } from './transferOwnership';

export const companiesArea: Area = {
  callables: [
    saveCompany,
    setCompanyVerified,
    saveVacancy,
    reopenVacancy,
    getTeam,
    createInvitation,
    revokeInvitations,
    acceptInvitation,
    removeMember,
    transferOwnership,
    leaveCompany,
  ],

  async deleteUserData(account) {
    await deleteMembership(account);
    await deleteAbandonedLogos(account.userId);
  },
};
