export { onAccountDeletionCreated } from './eraseAccount';
export { onUserUpdated } from './onUserUpdated';
