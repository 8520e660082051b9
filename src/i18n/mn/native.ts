export const native = {
  notificationChannel: 'Мэдэгдэл',
  pickerTitle: { date: 'Огноо сонгох', time: 'Цаг сонгох' },
} as const;
