import type { CommunityEvent } from '@garaa/domain/network/event';
import type { PersonId } from '../users/people';

interface SeedEvent extends Omit<CommunityEvent, 'startsAt' | 'isCancelled'> {
  /** Days from today. */
  dayOffset: number;
  time: string;
  attendeeIds?: PersonId[];
  isCancelled?: boolean;
}

export const EVENTS: SeedEvent[] = [
  {
    id: 'career-fair',
    title: 'Оюутны хөдөлмөрийн яармаг',
    description:
      '30 гаруй компани цагийн ажил, дадлагын байраа танилцуулж, газар дээр нь богино ярилцлага хийнэ.\n\nCV-гээ хэвлээд эсвэл утсандаа бэлдээд ирээрэй. Оролцоход үнэгүй.',
    place: 'Төв номын сан, Сүхбаатар дүүрэг',
    dayOffset: 4,
    time: '10:00',
    capacity: 200,
    registrationCount: 156,
  },
  {
    id: 'cv-workshop',
    title: 'CV бичих сургалт',
    description:
      'Ажлын туршлагагүй үедээ CV-дээ юу бичих вэ? Хүний нөөцийн мэргэжилтэнтэй хамт хоёр цагийн дотор CV-гээ бэлэн болгоно. Зөөврийн компьютероо авчраарай.',
    place: 'Залуусын хөгжлийн төв, 204 тоот',
    dayOffset: 8,
    time: '18:30',
    capacity: 30,
    registrationCount: 21,
    attendeeIds: ['anu', 'khulan'],
  },
  {
    id: 'ielts-speaking',
    title: 'IELTS ярианы дадлага',
    description:
      'Шалгалтын гурван хэсгийг хосоороо дадлагажуулж, багшаас ганцаарчилсан зөвлөгөө авна.',
    place: 'Номт Гэр, Их сургуулийн гудамж 3',
    dayOffset: 11,
    time: '17:00',
    capacity: 16,
    registrationCount: 16,
  },
  {
    id: 'hackathon',
    title: '«Ухаалаг хот» хакатон',
    description:
      '24 цагийн дотор хотын нэг асуудлыг шийдэх бүтээгдэхүүн хийнэ. Багаа газар дээр нь бүрдүүлж болно. Шилдэг баг Тал Софтод дадлага хийх эрх авна.',
    place: 'Тал Софтын оффис, Хан-Уул дүүрэг',
    dayOffset: 16,
    time: '09:00',
    capacity: 60,
    registrationCount: 57,
    attendeeIds: ['temuulen'],
  },
  {
    id: 'scholarship-talk',
    title: 'Японд тэтгэлгээр суралцах нь',
    description: 'Тэтгэлэгт тэнцсэн гурван оюутан эсээ, ярилцлагадаа хэрхэн бэлдсэнээ хуваалцана.',
    place: 'Их сургуулийн төв байр, дугуй танхим',
    dayOffset: 21,
    time: '19:00',
    capacity: null,
    registrationCount: 84,
  },
  {
    id: 'photo-walk',
    title: 'Гэрэл зургийн алхалт',
    description: 'Хотын төвөөр алхаж, гудамжны гэрэл зураг авах дадлага хийнэ.',
    place: 'Сүхбаатарын талбай',
    dayOffset: 25,
    time: '12:00',
    capacity: 20,
    registrationCount: 6,
    isCancelled: true,
  },
  {
    id: 'interview-day',
    title: 'Туршилтын ярилцлагын өдөр',
    description: 'Ажил олгогчидтой 15 минутын туршилтын ярилцлага хийж, зөвлөгөө авна.',
    place: 'Залуусын хөгжлийн төв, их танхим',
    dayOffset: -6,
    time: '14:00',
    capacity: 40,
    registrationCount: 38,
    attendeeIds: ['anu'],
  },
];
