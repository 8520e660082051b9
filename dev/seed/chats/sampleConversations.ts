import type { PersonId } from '../users/people';

const HOUR = 60;
const DAY = 24 * HOUR;

/** The sender, the age in minutes, and the text; null is the drawn photo. */
export type SampleMessage = [senderId: PersonId, ageMinutes: number, text: string | null];

export interface SampleConversation {
  memberIds: [PersonId, PersonId];
  vacancyId?: string;
  /** How many of the newest messages their recipient has not read. */
  unreadCount?: number;
  messages: SampleMessage[];
}

export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    memberIds: ['anu', 'saraa'],
    vacancyId: 'barista',
    unreadCount: 2,
    messages: [
      ['saraa', DAY + 30, 'Ану, анкетыг тань үзлээ. Ярилцлагад урьж байна.'],
      ['anu', DAY + 21, 'Баярлалаа! Заавал очно.'],
      ['anu', 18, 'Сайн байна уу? Оройн ээлж хэдэн цагаас эхлэх вэ?'],
      ['saraa', 7, 'Сайн байна уу, Ану. 18:00 цагаас эхэлж, 22:00 цагт тарна.'],
      ['saraa', 6, 'Товлосон ёсоор 15:00-д уулзъя.'],
    ],
  },
  {
    memberIds: ['anu', 'temuulen'],
    unreadCount: 1,
    messages: [
      ['anu', 3 * HOUR, 'Амралтын өдөр хаашаа явсан бэ?'],
      ['temuulen', 3 * HOUR - 20, 'Клубийнхэнтэйгээ Тэрэлж явлаа. Дараагийн удаа хамт явъя!'],
      ['anu', 3 * HOUR - 24, 'Тэгье! Зургаа явуулаач 😍'],
      ['temuulen', 153, null],
    ],
  },
  {
    memberIds: ['anu', 'nomin'],
    messages: [
      ['anu', DAY + 50, 'Номин оо, CV-гээ янзалчихлаа. Нэг хараад өгөөч?'],
      ['nomin', DAY + 12, 'Гоё болжээ! Canva дээр хийсэн ажлуудаа төсөл хэсэгт нэмээрэй.'],
      ['nomin', DAY + 11, 'Жишээ нь ингэж: https://example.mn/portfolio'],
      ['anu', DAY, 'Баярлалаа, найз аа!'],
    ],
  },
  {
    memberIds: ['anu', 'bilguun'],
    vacancyId: 'frontend-intern',
    messages: [
      ['bilguun', 4 * DAY, 'Сайн байна уу, Ану. Анкетынхаа хамт жижиг даалгавар хийж илгээгээрэй.'],
      ['anu', 4 * DAY - 35, 'За, ойлголоо. Маргааш илгээе.'],
      ['anu', 3 * DAY, 'Даалгавраа илгээлээ.'],
    ],
  },
  {
    memberIds: ['batbayar', 'anu'],
    messages: [
      ['batbayar', 9 * DAY, 'Өдөрт 500,000₮ олох ажил байна. Бүртгэлийн 50,000₮-өө шилжүүлчих.'],
      ['anu', 9 * DAY - 40, 'Сонирхохгүй байна. Дахиж битгий бичээрэй.'],
    ],
  },
  {
    memberIds: ['khulan', 'saraa'],
    vacancyId: 'barista',
    unreadCount: 1,
    messages: [['khulan', 48, 'Сайн байна уу? Зөвхөн амралтын өдрүүдэд ажиллаж болох уу?']],
  },
  {
    memberIds: ['saraa', 'munkherdene'],
    vacancyId: 'barista',
    messages: [
      ['saraa', DAY + 90, 'Ярилцлагын цаг тань болж байна уу?'],
      ['munkherdene', DAY + 64, 'Болно оо. Хичээлээ тараад шууд очъё.'],
      ['saraa', DAY + 60, 'За, хүлээж байя.'],
    ],
  },
];

export const SAMPLE_PHOTO_ASPECT_RATIO = 4 / 3;

export const SAMPLE_PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#4F9BE8"/><stop offset=".7" stop-color="#FDE7C4"/>
  </linearGradient>
  <rect width="1200" height="900" fill="url(#sky)"/>
  <circle cx="900" cy="250" r="120" fill="#FFF7DB" opacity=".35"/>
  <circle cx="900" cy="250" r="70" fill="#FFF7DB"/>
  <path d="M0 520 190 290l130 130 170-210 230 280 160-120 320 190v340H0z" fill="#8FA6CC"/>
  <path d="m490 210 84 102-52-16-34 44-30-48-52 22zM190 290l62 62-44-8-24 32-18-34-34 18z" fill="#F5F8FF"/>
  <path d="M0 600q220-150 480-40t720-70v410H0z" fill="#4E8570"/>
  <path d="M0 690q380-110 700-30t500-20v260H0z" fill="#86B86B"/>
  <path d="M0 830q400-90 1200-10v80H0z" fill="#6FA65A"/>
  <g fill="#2F6350">
    <path d="m110 520 55 170H55zM200 560l45 125h-90zM1080 500l58 175h-116zM990 560l42 120h-84z"/>
  </g>
  <ellipse cx="620" cy="782" rx="190" ry="16" fill="#5E9450"/>
  <path d="M470 690h300v90H470z" fill="#FAFAF5"/>
  <path d="m460 692 130-78h60l130 78z" fill="#E9E6DA"/>
  <path d="M470 712h300M470 748h300" stroke="#3B6FC4" stroke-width="5"/>
  <path d="M594 704h52v76h-52z" fill="#D9532B"/>
  <path d="M632 580h9v36h-9z" fill="#555C66"/>
</svg>`;
