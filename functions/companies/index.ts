export { onMemberUpdated } from './onMemberUpdated';
