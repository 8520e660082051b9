import { EVEN_DAYS, ODD_DAYS, WORKWEEK, type Role } from './role';

export const OFFICE_ROLES = {
  'marketing-intern': {
    title: 'Маркетингийн дадлагажигч',
    type: 'internship',
    salary: [900_000, 1_100_000, 'month'],
    weekdays: ODD_DAYS,
    shifts: ['afternoon'],
    description:
      'Сошиал хуудасны нийтлэл төлөвлөж, урамшууллын аяны үр дүнг хэмжинэ. Гурван сарын дадлагын дараа үндсэн ажилтан болох боломжтой.',
    requirements: [
      'Маркетингийн 2–4-р курсийн оюутан',
      'Монгол хэлээр алдаагүй бичдэг',
      'Canva дээр ажилладаг',
    ],
  },
  'assistant-accountant': {
    title: 'Туслах нягтлан бодогч',
    type: 'full_time',
    salary: [2_100_000, 2_500_000, 'month'],
    weekdays: WORKWEEK,
    shifts: ['afternoon'],
    description:
      'Анхан шатны баримт шивж, авлага өглөгийн тооцоо нийлэн, татварын тайлан бэлтгэхэд оролцоно. Шинэ төгсөгч авна.',
    requirements: ['Нягтлан бодох бүртгэлийн мэргэжилтэй', 'Excel дээр сайн ажилладаг'],
  },
  'finance-intern': {
    title: 'Санхүүгийн дадлагажигч',
    type: 'internship',
    salary: [1_100_000, 1_300_000, 'month'],
    weekdays: WORKWEEK,
    shifts: ['morning'],
    description: 'Санхүүгийн шинжээчийн хамт тайлан нэгтгэж, төсвийн гүйцэтгэлд шинжилгээ хийнэ.',
    requirements: ['Санхүү, эдийн засгийн 3–4-р курсийн оюутан', 'Голч дүн 3.0-аас дээш'],
  },
  'hr-intern': {
    title: 'Хүний нөөцийн дадлагажигч',
    type: 'internship',
    salary: null,
    weekdays: ODD_DAYS,
    shifts: ['morning'],
    description:
      'Ирсэн анкетыг ангилж, ярилцлагын цаг товлон, шинэ ажилтны хувийн хэргийг бүрдүүлнэ.',
    requirements: [
      'Хүний нөөц эсвэл сэтгэл судлалаар суралцдаг',
      'Хувийн мэдээллийн нууцыг хадгалдаг',
    ],
  },
  operator: {
    title: 'Лавлахын оператор',
    type: 'part_time',
    salary: [8_500, 10_000, 'hour'],
    weekdays: WORKWEEK,
    shifts: ['evening'],
    description:
      'Утас болон чатаар ирсэн асуултад хариулж, хүсэлтийг системд бүртгэнэ. Өдөрт 4 цаг ажиллана.',
    requirements: ['Тод, ойлгомжтой ярьдаг', 'Кириллээр хурдан шивдэг'],
  },
  'data-entry': {
    title: 'Мэдээлэл оруулагч',
    type: 'part_time',
    salary: [7_000, 8_000, 'hour'],
    weekdays: ODD_DAYS,
    shifts: ['morning', 'afternoon'],
    description: 'Цаасан баримтыг сканнердаж, мэдээллийг санд оруулан, алдааг тулгаж шалгана.',
    requirements: ['Минутад 40-өөс дээш үг шивдэг', 'Анхаарал төвлөрөл сайтай'],
  },
  'lawyer-intern': {
    title: 'Хуульчийн туслах',
    type: 'internship',
    salary: [1_000_000, 1_200_000, 'month'],
    weekdays: ODD_DAYS,
    shifts: ['afternoon'],
    description: 'Гэрээний төсөл хянаж, хууль тогтоомжийн өөрчлөлтийн тойм бэлтгэнэ.',
    requirements: ['Эрх зүйн 3–4-р курсийн оюутан', 'Албан бичиг боловсруулах чадвартай'],
  },
  'frontend-intern': {
    title: 'Frontend хөгжүүлэгч',
    type: 'internship',
    salary: [1_200_000, null, 'month'],
    weekdays: WORKWEEK,
    shifts: ['afternoon'],
    description:
      'Ахлах хөгжүүлэгчийн хамт React дээр бодит бүтээгдэхүүний дэлгэц хийнэ. Долоо хоног бүр кодоо хянуулж, зөвлөгөө авна.',
    requirements: [
      'JavaScript, HTML, CSS-ийн суурь мэдлэгтэй',
      'Git ашигладаг',
      'Өөрийн хийсэн нэг төсөлтэй',
    ],
  },
  backend: {
    title: 'Backend хөгжүүлэгч',
    type: 'full_time',
    salary: [4_000_000, 5_500_000, 'month'],
    weekdays: WORKWEEK,
    shifts: ['morning', 'afternoon'],
    description:
      'Төлбөрийн болон захиалгын системийн API хөгжүүлж, өгөгдлийн сангийн ажиллагааг сайжруулна. Долоо хоногт 2 өдөр гэрээсээ ажиллана.',
    requirements: ['Node.js эсвэл Java дээр 2 жил ажилласан', 'SQL сайн мэддэг'],
  },
  tester: {
    title: 'Программын тестер',
    type: 'part_time',
    salary: [12_000, 15_000, 'hour'],
    weekdays: EVEN_DAYS,
    shifts: ['afternoon'],
    description: 'Шинэ хувилбарыг утас, компьютер дээр шалгаж, алдааг давтах алхмын хамт бүртгэнэ.',
    requirements: ['Мэдээллийн технологиор суралцдаг', 'Жижиг зүйлийг анзаардаг'],
  },
  'analyst-intern': {
    title: 'Өгөгдлийн шинжээч дадлагажигч',
    type: 'internship',
    salary: [1_300_000, 1_500_000, 'month'],
    weekdays: WORKWEEK,
    shifts: ['morning'],
    description: 'Өгөгдөл цэвэрлэж, удирдлагад зориулсан долоо хоногийн хянах самбар бэлтгэнэ.',
    requirements: ['SQL, Python-ы анхан шатны мэдлэгтэй', 'Статистикийн хичээл үзсэн'],
  },
  designer: {
    title: 'График дизайнер',
    type: 'part_time',
    salary: [13_000, 18_000, 'hour'],
    weekdays: ODD_DAYS,
    shifts: ['afternoon', 'evening'],
    description:
      'Сошиал постер, хэвлэмэл материалын эх бэлтгэнэ. Ажлынхаа хагасыг зайнаас хийж болно.',
    requirements: ['Figma эсвэл Illustrator дээр ажилладаг', 'Бүтээлийн сантай'],
  },
  'video-editor': {
    title: 'Видео эвлүүлэгч',
    type: 'part_time',
    salary: null,
    weekdays: EVEN_DAYS,
    shifts: ['afternoon', 'evening'],
    description:
      'Богино видеоны зураг авч, эвлүүлж, хадмал оруулна. Хөлсийг бүтээл тус бүрээр тохирно.',
    requirements: ['Premiere эсвэл CapCut дээр ажилладаг', 'Өмнөх ажлаасаа жишээ үзүүлэх'],
  },
} satisfies Record<string, Role>;
