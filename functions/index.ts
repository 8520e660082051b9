export { api } from './api';
export { media } from './media/mediaEndpoint';
export * from './applications';
export * from './chats';
export * from './companies';
export * from './feed';
export * from './jobs';
export * from './network';
export * from './users';
