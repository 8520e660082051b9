export const chats = {} as const;

export const chatsErrors = {} as const;
