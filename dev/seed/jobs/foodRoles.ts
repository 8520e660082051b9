import { EVEN_DAYS, ODD_DAYS, WEEKEND, WORKWEEK, type Role } from './role';

export const FOOD_ROLES = {
  barista: {
    title: 'Бариста',
    type: 'part_time',
    salary: [9_000, 11_000, 'hour'],
    weekdays: ODD_DAYS,
    shifts: ['evening'],
    description:
      'Кофе бэлтгэж, үйлчлүүлэгчдэд үйлчилнэ. Туршлага шаардахгүй, эхний долоо хоногт цалинтай сургана.',
    requirements: ['Харилцааны соёлтой', 'Долоо хоногт 3 орой ажиллах боломжтой'],
  },
  'shift-lead': {
    title: 'Ээлжийн ахлах',
    type: 'full_time',
    salary: [2_200_000, 2_600_000, 'month'],
    weekdays: WORKWEEK,
    shifts: ['morning', 'afternoon'],
    description:
      'Ээлжийн багийг удирдаж, салбарын нээлт хаалт, өдрийн орлогын тооцоог хариуцна. Шинэ ажилтнуудыг дадлагажуулна.',
    requirements: [
      'Үйлчилгээний салбарт 1-ээс дээш жил ажилласан',
      'Ачаалалтай үед тайван шийдвэр гаргадаг',
    ],
  },
  waiter: {
    title: 'Зөөгч',
    type: 'part_time',
    salary: [8_000, 10_000, 'hour'],
    weekdays: EVEN_DAYS,
    shifts: ['evening'],
    description:
      'Зочдыг угтаж, захиалга авч, ширээ засна. Оройн хоол үнэгүй, хаалтын дараа гэрт нь хүргэж өгнө.',
    requirements: ['18 нас хүрсэн', 'Эрүүл мэндийн дэвтэртэй', 'Түргэн шаламгай'],
  },
  'kitchen-helper': {
    title: 'Туслах тогооч',
    type: 'part_time',
    salary: [70_000, 85_000, 'day'],
    weekdays: WEEKEND,
    shifts: ['morning', 'afternoon'],
    description:
      'Ногоо, мах бэлтгэж, ахлах тогоочид тусална. Хоолны чиглэлээр суралцдаг оюутанд тохиромжтой.',
    requirements: ['Эрүүл ахуйн дүрэм баримталдаг', 'Эрүүл мэндийн дэвтэртэй'],
  },
  cook: {
    title: 'Тогооч',
    type: 'full_time',
    salary: [2_500_000, 3_000_000, 'month'],
    weekdays: WORKWEEK,
    shifts: ['morning', 'afternoon'],
    description:
      'Өдрийн цэсийн хоолыг технологийн картын дагуу бэлтгэж, түүхий эдийн захиалга гаргана.',
    requirements: ['Тогоочийн мэргэжлийн үнэмлэхтэй', '2-оос дээш жилийн туршлагатай'],
  },
  dishwasher: {
    title: 'Аяга угаагч',
    type: 'part_time',
    salary: [7_000, null, 'hour'],
    weekdays: ODD_DAYS,
    shifts: ['evening'],
    description:
      'Аяга таваг угааж, гал тогооны цэвэр байдлыг хангана. Цалинг долоо хоног бүр олгоно.',
    requirements: ['Цэвэрч нямбай', 'Цаг баримталдаг'],
  },
  baker: {
    title: 'Талх, нарийн боовчны туслах',
    type: 'part_time',
    salary: [9_500, 11_000, 'hour'],
    weekdays: EVEN_DAYS,
    shifts: ['night'],
    description:
      'Шөнийн ээлжид зуурмаг хэмжиж, хэвлэж, өглөөний хүргэлтийн бүтээгдэхүүнийг бэлтгэнэ. Ажилд автобусаар хүргэнэ.',
    requirements: ['18 нас хүрсэн', 'Шөнө ажиллах боломжтой'],
  },
  packer: {
    title: 'Савлагч',
    type: 'part_time',
    salary: [60_000, 70_000, 'day'],
    weekdays: WEEKEND,
    shifts: ['morning', 'afternoon'],
    description:
      'Бэлэн бүтээгдэхүүнийг жигнэж, савлаж, шошго наана. Ажлын хувцас, өдрийн хоолоор хангана.',
    requirements: ['Гарын ур дүйтэй', 'Зогсоо ажил хийх боломжтой'],
  },
  'food-technologist': {
    title: 'Хүнсний технологич дадлагажигч',
    type: 'internship',
    salary: [1_000_000, 1_200_000, 'month'],
    weekdays: ODD_DAYS,
    shifts: ['morning'],
    description:
      'Түүхий эдийн шинжилгээ хийж, үйлдвэрлэлийн шат бүрийн чанарын бүртгэлийг технологичийн хамт хөтөлнө.',
    requirements: [
      'Хүнсний технологийн 3–4-р курсийн оюутан',
      'Лабораторийн анхан шатны мэдлэгтэй',
    ],
  },
  receptionist: {
    title: 'Хүлээн авах ажилтан',
    type: 'part_time',
    salary: [9_000, 12_000, 'hour'],
    weekdays: WEEKEND,
    shifts: ['afternoon', 'evening'],
    description: 'Ирсэн хүмүүсийг угтаж бүртгэн, утсаар болон чатаар цаг захиална.',
    requirements: ['Найрсаг, цэгцтэй ярьдаг', 'Компьютерын хэрэглээний мэдлэгтэй'],
  },
  'night-receptionist': {
    title: 'Шөнийн ресепшн',
    type: 'part_time',
    salary: [95_000, 110_000, 'day'],
    weekdays: EVEN_DAYS,
    shifts: ['night'],
    description: 'Шөнө ирэх зочдыг бүртгэж, өрөөний захиалга, өдрийн тооцооны хаалтыг хийнэ.',
    requirements: ['Англи хэлний ярианы чадвартай', 'Бие даан ажилладаг'],
  },
  housekeeper: {
    title: 'Өрөө үйлчлэгч',
    type: 'full_time',
    salary: [1_600_000, 1_900_000, 'month'],
    weekdays: WORKWEEK,
    shifts: ['morning'],
    description: 'Зочдын өрөөг стандартын дагуу цэвэрлэж, цагаан хэрэглэлийг солино.',
    requirements: ['Үнэнч шударга', 'Цэвэрч нямбай'],
  },
  cleaner: {
    title: 'Цэвэрлэгч',
    type: 'part_time',
    salary: [7_500, 8_500, 'hour'],
    weekdays: WORKWEEK,
    shifts: ['evening'],
    description:
      'Ажлын цаг дууссаны дараа өдөрт 3 цаг заал, өрөөнүүдийг цэвэрлэнэ. Хэрэгсэл, бодисоор хангана.',
    requirements: ['Хариуцлагатай', 'Ойр амьдардаг бол давуу тал болно'],
  },
} satisfies Record<string, Role>;
