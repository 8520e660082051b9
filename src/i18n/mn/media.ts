export const media = {} as const;

export const mediaErrors = {
  photo_permission_denied: 'Тохиргоо хэсгээс зурагт хандах эрхийг зөвшөөрнө үү.',
  photo_too_large: 'Зураг 10 МБ-аас том байна. Арай жижиг зураг сонгоно уу.',
  photo_unreadable: 'Энэ файлыг уншиж чадсангүй. JPEG, PNG эсвэл HEIC зураг сонгоно уу.',
  photo_heic_unconverted: 'HEIC зургийг хөрвүүлж чадсангүй. JPEG эсвэл PNG зураг сонгоно уу.',
  audio_too_large: 'Бичлэг 9 МБ-аас том байна.',
  audio_unsupported: 'MP3 эсвэл M4A бичлэг сонгоно уу.',
  upload_failed: 'Файлыг илгээж чадсангүй. Дахин оролдоно уу.',
} as const;
