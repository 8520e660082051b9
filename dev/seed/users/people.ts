import type { UserSummary } from '@garaa/domain/users/user';
import type { SeedUser } from './seedUser';

/** The seed's fictional people by user id. */
export const PEOPLE = {
  anu: {
    role: 'student',
    displayName: 'Г.Ану',
    headline: 'Маркетингийн 2-р курс',
    phone: '+97699110001',
  },
  temuulen: {
    role: 'student',
    displayName: 'Б.Тэмүүлэн',
    headline: 'Программ хангамжийн 3-р курс',
    visibility: 'public',
    phone: '+97688110002',
  },
  nomin: {
    role: 'student',
    displayName: 'О.Номин',
    headline: 'График дизайны 3-р курс',
    phone: '+97695110003',
  },
  khulan: {
    role: 'student',
    displayName: 'Н.Хулан',
    headline: 'Аялал жуулчлалын 3-р курс',
    phone: '+97680110004',
  },
  munkherdene: {
    role: 'student',
    displayName: 'Ц.Мөнх-Эрдэнэ',
    headline: 'Эдийн засгийн 1-р курс',
    visibility: 'public',
    phone: '+97699110005',
  },
  zolboo: {
    role: 'student',
    displayName: 'А.Золбоо',
    headline: 'Эрх зүйн 4-р курс',
    visibility: 'private',
    phone: '+97691110006',
  },
  enkhjin: {
    role: 'student',
    displayName: 'Д.Энхжин',
    headline: 'Солонгос хэлний орчуулгын 2-р курс',
    visibility: 'public',
  },
  tsetsegmaa: {
    role: 'student',
    displayName: 'Л.Цэцэгмаа',
    headline: 'Сувилахуйн 2-р курс',
    city: 'MN45',
  },
  ulzii: {
    role: 'student',
    displayName: 'Ж.Өлзий',
    headline: 'Барилгын инженерийн 4-р курс',
    visibility: 'public',
    phone: '+97686110007',
  },
  dulguun: {
    role: 'student',
    displayName: 'М.Дөлгөөн',
    headline: 'Нягтлан бодох бүртгэлийн 3-р курс',
  },
  anar: {
    role: 'student',
    displayName: 'Т.Анар',
    headline: 'Сэтгүүл зүйн 1-р курс',
    visibility: 'public',
  },
  batbayar: {
    role: 'student',
    displayName: 'Ч.Батбаяр',
    headline: 'Уул уурхайн 2-р курс',
    city: 'MN61',
    visibility: 'public',
  },
  maral: { role: 'student', displayName: 'Э.Марал' },
  saraa: {
    role: 'employer',
    displayName: 'Д.Сараа',
    headline: 'Өглөө Кофе · Менежер',
    companyId: 'ugluu-coffee',
    phone: '+97699110010',
  },
  bilguun: {
    role: 'employer',
    displayName: 'Э.Билгүүн',
    headline: 'Тал Софт · Хүний нөөцийн менежер',
    companyId: 'tal-soft',
  },
  ganbat: { role: 'employer', displayName: 'П.Ганбат' },
  oyun: { role: 'editor', displayName: 'С.Оюун', headline: 'Гараагийн редактор' },
} satisfies Record<string, Omit<SeedUser, 'id'>>;

export type PersonId = keyof typeof PEOPLE;

export function getPersonSummary(personId: PersonId): UserSummary {
  return { displayName: PEOPLE[personId].displayName, avatarKey: null };
}
