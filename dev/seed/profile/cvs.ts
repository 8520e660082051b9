import type { PersonId } from '../users/people';
import { buildDatedEntry, buildDegree, buildSkills, type SeedCvEntry } from './cvEntries';

const BUSINESS_SCHOOL = 'Оргил бизнесийн их сургууль';
const TECHNOLOGY_SCHOOL = 'Сэлбэ технологийн их сургууль';
const HUMANITIES_SCHOOL = 'Богд Уул хүмүүнлэгийн их сургууль';

export const CVS: Partial<Record<PersonId, SeedCvEntry[]>> = {
  anu: [
    buildDegree(
      'Маркетинг',
      BUSINESS_SCHOOL,
      2,
      'Голч дүн 3.6. Сурлагын 500,000₮-ийн тэтгэлэг хүртсэн.',
    ),
    buildDatedEntry(
      'experience',
      'Сошиал медиа туслах',
      'Зөөлөн Утас кашемир',
      [3],
      'Долоо хоногт 4 нийтлэл, 2 богино видео бэлтгэдэг. Гурван сард дагагчийн тоог 1,200-аар өсгөсөн.',
    ),
    buildDatedEntry(
      'experience',
      'Кассчин',
      'Хөрш Маркет',
      [7, 5],
      'Үйлчлүүлэгчдэд үйлчилж, ээлжийн тооцоог өдөр бүр зөрүүгүй хаадаг байсан.',
    ),
    ...buildSkills({ 'Англи хэл': 4, Excel: 3, Canva: 3 }),
  ],
  temuulen: [
    buildDegree(
      'Программ хангамж',
      TECHNOLOGY_SCHOOL,
      3,
      'Голч дүн 3.8. Программчлалын олимпиадын хүрэл медальт.',
    ),
    buildDatedEntry(
      'experience',
      'Frontend дадлагажигч',
      'Тал Софт',
      [7, 4],
      'Захиалгын системийн 6 дэлгэцийг React дээр шинэчилж, тест бичсэн.',
    ),
    ...buildSkills({ TypeScript: 4, React: 4, Python: 3, 'Англи хэл': 3 }),
    buildDatedEntry(
      'project',
      'Автобус хаана явна?',
      'Хакатоны баг',
      [2],
      'Буудал дээр хүлээх хугацааг тооцдог апп. Газрын зургийн хэсгийг хариуцдаг.',
    ),
  ],
  nomin: [
    buildDegree('График дизайн', HUMANITIES_SCHOOL, 3),
    buildDatedEntry(
      'experience',
      'Чөлөөт дизайнер',
      null,
      [14],
      'Жижиг бизнесүүдэд лого, меню, сав баглааны загвар гаргадаг.',
    ),
    ...buildSkills({ Figma: 5, Illustrator: 4, 'Гэрэл зураг': 3 }),
    buildDatedEntry(
      'project',
      'Монгол бичгийн хуанли',
      'Курсийн ажил',
      [9, 8],
      'Арван хоёр жилийн амьтдыг уран бичлэгээр дүрсэлсэн.',
    ),
  ],
  khulan: [
    buildDegree('Аялал жуулчлал', BUSINESS_SCHOOL, 3),
    buildDatedEntry(
      'experience',
      'Зөөгч',
      'Алтан Таваг ресторан',
      [12, 4],
      'Оройн ээлжид 8 ширээ хариуцаж, гадаад зочдод англиар үйлчилсэн.',
    ),
    ...buildSkills({ 'Үйлчилгээний соёл': 5, 'Англи хэл': 4, 'Кофе бэлтгэх': 2 }),
  ],
  munkherdene: [
    buildDegree('Эдийн засаг', BUSINESS_SCHOOL, 1),
    ...buildSkills({ Математик: 4, Excel: 2 }),
  ],
  zolboo: [
    buildDegree('Эрх зүй', HUMANITIES_SCHOOL, 4, 'Мэтгэлцээний клубийн ахлагч.'),
    buildDatedEntry(
      'experience',
      'Хуулийн туслах',
      'Түнш Итгэл Финанс',
      [8, 5],
      'Зээлийн гэрээний төсөл хянаж, архивыг цахим болгосон.',
    ),
    ...buildSkills({ 'Илтгэх урлаг': 5, 'Орос хэл': 3 }),
  ],
  enkhjin: [
    buildDegree('Солонгос хэлний орчуулга', HUMANITIES_SCHOOL, 2, 'TOPIK 4-р түвшин.'),
    buildDatedEntry(
      'experience',
      'Туслах багш',
      'Гэрэлт Алхам академи',
      [4],
      'Анхан шатны ангид ярианы дасгал удирддаг.',
    ),
    ...buildSkills({ 'Солонгос хэл': 4, 'Англи хэл': 2 }),
  ],
  tsetsegmaa: [
    buildDegree('Сувилахуй', 'Хараа анагаахын дээд сургууль', 2),
    ...buildSkills({ 'Анхны тусламж': 4 }),
  ],
  ulzii: [
    buildDegree('Барилгын инженер', TECHNOLOGY_SCHOOL, 4),
    buildDatedEntry(
      'experience',
      'Талбайн дадлагажигч',
      'Бат Тулгуур Констракшн',
      [7, 4],
      'Хэмжилт хийж, материалын бүртгэл хөтөлсөн.',
    ),
    ...buildSkills({ AutoCAD: 4, Revit: 3 }),
  ],
  dulguun: [
    buildDegree('Нягтлан бодох бүртгэл', BUSINESS_SCHOOL, 3),
    ...buildSkills({ Excel: 5, 'Татварын тайлан': 3 }),
  ],
  batbayar: [buildDegree('Уул уурхай', 'Баян-Өндөр технологийн сургууль', 2)],
};
