export const navigation = {
  tabs: {
    Feed: 'Нүүр',
    Jobs: 'Ажил',
    Learn: 'Сургалт',
    Console: 'Удирдлага',
    Network: 'Хүрээлэл',
    Chats: 'Чат',
  },
  openProfile: 'Миний профайл',
} as const;
