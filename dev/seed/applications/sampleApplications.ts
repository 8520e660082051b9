import type { Stage } from '@garaa/domain/applications/stages';
import type { PersonId } from '../users/people';

export interface SampleApplication {
  userId: PersonId;
  ageHours: number;
  changes?: [stage: Stage, ageHours: number, note?: string][];
  interview?: { daysAhead: number; time: string; address: string };
  fitsSchedule?: boolean;
  coverNote?: string;
}

const CAFE_ADDRESS = 'Сөүлийн гудамж 12, 2 давхар';
const CLOSING_NOTE = 'Анкет ирүүлсэнд баярлалаа. Энэ удаад өөр хүн сонгосон тул танд амжилт хүсье.';

/** By vacancy id. `shift-lead` has none, for the empty list. */
export const SAMPLE_APPLICATIONS: Record<string, SampleApplication[]> = {
  barista: [
    {
      userId: 'anu',
      ageHours: 140,
      changes: [
        ['viewed', 120],
        ['shortlisted', 75],
        ['interview', 20],
      ],
      interview: { daysAhead: 2, time: '15:00', address: CAFE_ADDRESS },
      fitsSchedule: true,
      coverNote:
        'Сайн байна уу. Би танай кофе шопын байнгын үйлчлүүлэгч. Зун кассчинаар ажиллаж байсан тул хүнтэй харилцах туршлагатай. Даваа, лхагва, баасан гарагийн оройд чөлөөтэй.',
    },
    {
      userId: 'khulan',
      ageHours: 3,
      fitsSchedule: true,
      coverNote: 'Зочид буудлын ресторанд дадлага хийсэн. Гадаад зочидтой англиар чөлөөтэй ярина.',
    },
    {
      userId: 'zolboo',
      ageHours: 22,
      fitsSchedule: true,
      coverNote: 'Ирэх долоо хоногоос ажиллаж чадна.',
    },
    { userId: 'enkhjin', ageHours: 47, changes: [['viewed', 41]], fitsSchedule: false },
    {
      userId: 'munkherdene',
      ageHours: 96,
      changes: [
        ['viewed', 92],
        ['interview', 44, 'Иргэний үнэмлэхээ авч ирээрэй.'],
      ],
      interview: { daysAhead: 1, time: '11:00', address: CAFE_ADDRESS },
      fitsSchedule: true,
      coverNote: 'Гэртээ кофе чанах дуртай. Сургууль маань танайхаас таван минутын зайтай.',
    },
    {
      userId: 'nomin',
      ageHours: 70,
      changes: [
        ['viewed', 66],
        ['shortlisted', 48],
      ],
      fitsSchedule: true,
    },
    { userId: 'anar', ageHours: 30 },
    {
      userId: 'dulguun',
      ageHours: 130,
      changes: [
        ['viewed', 125],
        ['interview', 118],
        ['offered', 50, 'Даваа гарагаас эхлээрэй.'],
      ],
      fitsSchedule: true,
    },
    {
      userId: 'tsetsegmaa',
      ageHours: 110,
      changes: [
        ['viewed', 100],
        ['rejected', 98, 'Улаанбаатарт амьдардаг хүн хайж байна.'],
      ],
      fitsSchedule: false,
    },
    {
      userId: 'ulzii',
      ageHours: 135,
      changes: [
        ['viewed', 121],
        ['withdrawn', 60],
      ],
    },
  ],
  'marketing-intern': [
    {
      userId: 'nomin',
      ageHours: 9,
      coverNote: 'Сошиал постын дизайн хийдэг. Ажлуудаа CV-дээ оруулсан.',
    },
    {
      userId: 'anar',
      ageHours: 150,
      changes: [
        ['viewed', 146],
        ['shortlisted', 96],
      ],
      fitsSchedule: true,
    },
    { userId: 'enkhjin', ageHours: 190, changes: [['viewed', 170]], fitsSchedule: true },
  ],
  'cashier-closed': [
    {
      userId: 'anu',
      ageHours: 520,
      changes: [
        ['viewed', 500],
        ['rejected', 380, CLOSING_NOTE],
      ],
    },
    {
      userId: 'khulan',
      ageHours: 560,
      changes: [
        ['viewed', 552],
        ['offered', 400],
      ],
    },
    { userId: 'dulguun', ageHours: 470, changes: [['rejected', 380, CLOSING_NOTE]] },
  ],
  'frontend-intern': [
    { userId: 'anu', ageHours: 52, changes: [['viewed', 5]] },
    {
      userId: 'temuulen',
      ageHours: 115,
      changes: [
        ['viewed', 110],
        ['interview', 90],
        ['offered', 18, 'Даалгавраа маш сайн хийсэн байна. Гэрээгээ чатаар тохиръё.'],
      ],
      fitsSchedule: true,
      coverNote: 'React-аар хоёр жижиг төсөл хийсэн.',
    },
    {
      userId: 'nomin',
      ageHours: 100,
      changes: [
        ['viewed', 76],
        ['shortlisted', 70],
      ],
    },
    { userId: 'ulzii', ageHours: 80, changes: [['viewed', 54]] },
    { userId: 'munkherdene', ageHours: 12 },
  ],
  'assistant-accountant': [
    {
      userId: 'anu',
      ageHours: 200,
      changes: [
        ['viewed', 100],
        ['withdrawn', 80],
      ],
    },
    { userId: 'dulguun', ageHours: 160, changes: [['viewed', 101]] },
  ],
};
