import type { Club } from '@garaa/domain/network/club';
import type { PersonId } from '../users/people';

export const CLUBS = {
  debate: {
    name: 'Мэтгэлцээний клуб',
    category: 'speaking',
    description:
      'Монгол, англи хэлээр мэтгэлцэж, олны өмнө итгэлтэй ярьж сурна. Бямба гараг бүрийн 18:00 цагт Төв номын санд уулздаг. Туршлага шаардахгүй.',
    memberCount: 12,
    memberIds: ['anu', 'temuulen', 'anar', 'zolboo'],
  },
  coders: {
    name: 'Залуу хөгжүүлэгчид',
    category: 'technology',
    description:
      'Хамтдаа төсөл хийж, бие биеийнхээ кодыг хянаж, техникийн ярилцлагад бэлддэг. Сар бүр нэг хакатон зохион байгуулна.',
    memberCount: 14,
    memberIds: ['temuulen', 'bilguun', 'ulzii'],
  },
  hiking: {
    name: 'Богд уулын алхагчид',
    category: 'outdoors',
    description:
      'Ням гараг бүр хотын ойролцоох уулсаар алхана. Шинэхэн алхагчдад зориулсан хөнгөн маршрут үргэлж бий.',
    memberCount: 6,
    memberIds: ['anu', 'khulan', 'ulzii'],
  },
  design: {
    name: 'Дизайны урлан',
    category: 'art',
    description:
      'График дизайн, гэрэл зураг, чимэглэл сонирхдог оюутнууд бүтээлээ үзүүлж, портфолиодоо зөвлөгөө авдаг.',
    memberCount: 5,
    memberIds: ['anu', 'nomin'],
  },
  korean: {
    name: 'Солонгос хэлний клуб',
    category: 'language',
    description:
      'Лхагва гараг бүр зөвхөн солонгосоор ярилцана. TOPIK-т бэлдэж буй хүмүүс хамт давтлага хийдэг.',
    memberCount: 8,
    memberIds: ['enkhjin', 'khulan'],
  },
  startups: {
    name: 'Гарааны бизнесийн клуб',
    category: 'business',
    description:
      'Санаагаа танилцуулж, багаа бүрдүүлж, бизнес эрхлэгчдээс зөвлөгөө аваарай. Хоёр долоо хоног тутам уулзана.',
    memberCount: 4,
    memberIds: ['munkherdene', 'dulguun', 'saraa'],
  },
  volunteers: {
    name: 'Ногоон алхам',
    category: 'volunteering',
    description:
      'Мод тарих, Туулын эрэг цэвэрлэх, хүүхдүүдэд хичээл давтуулах сайн дурын ажлыг хамтдаа хийдэг.',
    memberCount: 8,
    memberIds: ['tsetsegmaa', 'anar'],
  },
  basketball: {
    name: 'Сагсчид 3x3',
    category: 'sport',
    description:
      'Мягмар, баасан гарагийн орой заал авч тоглодог. Бүх түвшний тоглогчдыг урьж байна.',
    memberCount: 3,
    memberIds: ['ulzii', 'munkherdene'],
  },
} satisfies Record<string, Omit<Club, 'id'> & { memberIds: PersonId[] }>;

export type ClubId = keyof typeof CLUBS;
