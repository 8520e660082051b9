export const native = {
  notificationChannel: 'Мэдэгдэл',
  datePicker: {
    dateTitle: 'Огноо сонгох',
    timeTitle: 'Цаг сонгох',
    confirm: 'Сонгох',
    cancel: 'Болих',
  },
} as const;
