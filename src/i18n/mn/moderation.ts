export const moderation = {
  report: 'Мэдээлэх',
  targets: {
    post: 'Нийтлэл',
    comment: 'Сэтгэгдэл',
    vacancy: 'Ажлын байр',
    user: 'Хэрэглэгч',
    message: 'Зурвас',
  },
  reasons: {
    scam: { title: 'Залилан', description: 'Мөнгө нэхсэн, худал зар' },
    harassment: { title: 'Доромжлол', description: 'Заналхийлсэн, дарамталсан' },
    inappropriate: { title: 'Зохисгүй агуулга', description: 'Садар самуун, хүчирхийлэл' },
    spam: { title: 'Спам', description: 'Хамааралгүй сурталчилгаа' },
    other: { title: 'Бусад', description: 'Шалтгаанаа доор бичээрэй' },
  },
  form: {
    reason: 'Ямар зөрчил байна вэ?',
    note: 'Тайлбар',
    notice: 'Редактор шалгана. Таны нэрийг хэнд ч харуулахгүй.',
    messageNotice: 'Редактор зөвхөн энэ зурвасыг харна. Бусад зурвас тань нууц хэвээр үлдэнэ.',
    sent: 'Мэдээлсэнд баярлалаа. Редактор шалгах болно.',
  },
  queue: {
    title: 'Мэдээлсэн агуулга',
    sections: { reports: 'Шалгах', suspensions: 'Түдгэлзүүлсэн' },
    photo: 'Мэдээлсэн зураг',
    note: 'Тайлбар: {{note}}',
    emptyTitle: 'Бүгдийг шалгасан',
    emptyMessage: 'Хэрэглэгчдийн мэдээлсэн агуулга энд ирнэ.',
    takeAction: 'Зөрчилтэй',
    resolved: 'Шийдвэрлэлээ',
  },
  actions: {
    dismiss: {
      label: 'Зөрчилгүй',
      title: 'Зөрчилгүй гэж үзэх үү?',
      message: 'Агуулга хэвээр үлдэж, энэ жагсаалтаас хасагдана.',
    },
    remove: {
      label: 'Агуулгыг устгах',
      title: 'Агуулгыг устгах уу?',
      message: 'Бичсэн хүнд нь мэдэгдэнэ. Буцаах боломжгүй.',
    },
    closeVacancy: {
      label: 'Зарыг хаах',
      title: 'Зарыг хаах уу?',
      message: 'Ажил олгогч энэ зарыг дахин нээх боломжгүй болно.',
    },
    clearProfile: {
      label: 'Зураг, танилцуулгыг устгах',
      title: 'Профайлыг цэвэрлэх үү?',
      message: 'Профайлын зураг, товч танилцуулга устана. Буцаах боломжгүй.',
    },
    suspend: {
      label: 'Бүртгэлийг түдгэлзүүлэх',
      title: 'Бүртгэлийг түдгэлзүүлэх үү?',
      message: 'Мэдээлсэн агуулгыг хасна. {{name}} эрхээ сэргээлгэх хүртэл апп ашиглаж чадахгүй.',
    },
  },
  suspensions: {
    lift: 'Сэргээх',
    liftNamed: '{{name}}: эрхийг сэргээх',
    liftTitle: 'Эрхийг нь сэргээх үү?',
    liftMessage: '{{name}} апп ашиглах боломжтой болно.',
    lifted: 'Эрхийг сэргээлээ',
    emptyTitle: 'Түдгэлзүүлсэн бүртгэл алга',
    emptyMessage: 'Түдгэлзүүлсэн хүний эрхийг эндээс сэргээнэ.',
  },
} as const;

export const moderationErrors = {
  own_content_reported: 'Өөрийн агуулгыг мэдээлэх боломжгүй.',
  report_already_resolved: 'Үүнийг аль хэдийн шийдвэрлэсэн байна.',
  editor_not_suspendable: 'Редакторын бүртгэлийг түдгэлзүүлэх боломжгүй.',
} as const;
