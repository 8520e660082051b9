export { api } from './api';
export * from './applications';
export * from './chats';
export * from './companies';
export * from './feed';
export * from './jobs';
export * from './media';
export * from './network';
export * from './users';
