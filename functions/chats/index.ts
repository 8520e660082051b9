export { onChatWritten } from './onChatWritten';
