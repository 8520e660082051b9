export { onClubMembershipWritten } from './onClubMembershipWritten';
