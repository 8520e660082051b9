export { onCommentWritten } from './onCommentWritten';
export { onLikeWritten } from './onLikeWritten';
export { onPostDeleted } from './onPostDeleted';
