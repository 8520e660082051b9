import type { ClubId } from '../network/clubs';
import type { PersonId } from '../users/people';
import { CITY, COFFEE, DEBATE, LAPTOP, MOUNTAINS, SAPLINGS } from './drawings';

export interface SeedPost {
  id: string;
  authorId: PersonId;
  ageHours: number;
  text: string;
  likeCount: number;
  likerIds?: PersonId[];
  clubId?: ClubId;
  drawing?: string;
  /** Oldest first. */
  comments?: [authorId: PersonId, text: string][];
}

export const POSTS: SeedPost[] = [
  {
    id: 'debate-night',
    authorId: 'temuulen',
    ageHours: 0.1,
    clubId: 'debate',
    drawing: DEBATE,
    likeCount: 12,
    likerIds: ['anu'],
    text: 'Бямба гарагт англи хэлний мэтгэлцээн болно. Шинэ гишүүдээ урьж байна!',
    comments: [
      ['anar', 'Сэдэв нь зарлагдсан уу?'],
      [
        'temuulen',
        '«Хиймэл оюун оюутанд хэрэгтэй юу» гэсэн сэдэвтэй. Талаа газар дээр нь сугална.',
      ],
      ['khulan', 'Анх удаа очих гэж байна. Зүгээр үзэж болох уу?'],
      ['anu', 'Бололгүй яах вэ, хамт явъя!'],
    ],
  },
  {
    id: 'latte-art',
    authorId: 'saraa',
    ageHours: 2.5,
    drawing: COFFEE,
    likeCount: 6,
    text: 'Манай шинэ бариста хоёрхон долоо хоногийн дараа ийм латте хийж сурлаа. Туршлагагүй гэж бүү санаа зов, бид заагаад өгнө.',
    comments: [
      ['khulan', 'Оройн ээлжид хүн авч байгаа юу?'],
      ['saraa', 'Авч байгаа. Баристагийн зараар анкетаа илгээгээрэй.'],
    ],
  },
  {
    id: 'first-offer',
    authorId: 'dulguun',
    ageHours: 3,
    likeCount: 8,
    likerIds: ['anu'],
    text: 'Анхны ажлын саналаа авлаа! Долоон газар анкет илгээж, гурван ярилцлагад орсны эцэст туслах нягтлан боллоо. Татгалзсан хариу ирэхэд битгий шантраарай.',
    comments: [
      ['nomin', 'Баяр хүргэе!'],
      ['munkherdene', 'Ярилцлага дээр юу асуусан бэ?'],
      ['dulguun', 'Excel дээр жижиг даалгавар өгсөн. Pivot хүснэгтээ давтаарай.'],
    ],
  },
  {
    id: 'bogd-hike',
    authorId: 'khulan',
    ageHours: 7,
    clubId: 'hiking',
    drawing: MOUNTAINS,
    likeCount: 5,
    text: 'Цэцээ гүний оргилд 18-уулаа гарлаа. Дараагийн ням гарагт Зайсангаас 08:00 цагт хөдөлнө.',
    comments: [['ulzii', 'Халуун цайгаа мартуузай.']],
  },
  {
    id: 'interview-question',
    authorId: 'anu',
    ageHours: 9,
    likeCount: 2,
    text: 'Удахгүй анхны ярилцлагадаа орно. «Өөрийгөө танилцуулна уу» гэхэд та нар юунаас эхэлдэг вэ?',
    comments: [
      [
        'bilguun',
        'Юу сурдаг, юу хийж үзсэн, яагаад энэ ажлыг сонирхсоноо нэг минутад багтаагаарай.',
      ],
      ['nomin', 'Толины өмнө хоёр удаа ярьчихвал сандрахгүй. Амжилт!'],
    ],
  },
  {
    id: 'quick-money',
    authorId: 'batbayar',
    ageHours: 11,
    likeCount: 0,
    text: 'Гэрээсээ өдөрт 500,000₮ олох боломж! Бүртгэлийн хураамж ердөө 50,000₮. Чатаар бичээрэй.',
  },
  {
    id: 'intern-demo',
    authorId: 'bilguun',
    ageHours: 14,
    drawing: LAPTOP,
    likeCount: 5,
    text: 'Тал Софтын дадлагажигчид гурван сарын төслөө амжилттай хамгааллаа. Тавын дөрөв нь манайд үргэлжлүүлэн ажиллана. Дараагийн элсэлт нээлттэй байна.',
    comments: [
      ['temuulen', 'Гуравдугаар курсийн оюутан болох уу?'],
      ['bilguun', 'Болно. Хичээлийн хуваарьт тань тааруулна.'],
    ],
  },
  {
    id: 'safety-tip',
    authorId: 'oyun',
    ageHours: 19,
    likeCount: 9,
    text: 'Санамж: жинхэнэ ажил олгогч танаас хураамж, барьцаа, иргэний үнэмлэхийн эх хувийг нэхдэггүй. Ийм зар, зурвас таарвал «Мэдээлэх» товчийг дараарай.',
  },
  {
    id: 'city-poster',
    authorId: 'nomin',
    ageHours: 23,
    clubId: 'design',
    drawing: CITY,
    likeCount: 7,
    likerIds: ['anu'],
    text: '«Үдшийн Улаанбаатар» цувралын эхний ажил. Өнгөний талаар санал байвал бичээрэй.',
    comments: [['anu', 'Тэнгэрийн өнгө нь үнэхээр гоё болжээ.']],
  },
  {
    id: 'code-review',
    authorId: 'temuulen',
    ageHours: 28,
    clubId: 'coders',
    likeCount: 2,
    text: 'Пүрэв гарагт портфолио төслүүдээ хамт хянана. Кодоо урьдчилаад илгээгээрэй.',
  },
  {
    id: 'topik-result',
    authorId: 'enkhjin',
    ageHours: 33,
    likeCount: 4,
    text: 'TOPIK-ийн 4-р түвшинд тэнцлээ! Өдөр бүр автобусанд 20 үг давтсан нь хамгийн их нэмэр болсон.',
    comments: [['khulan', 'Мундаг! Сонсголоо яаж сайжруулсан бэ?']],
  },
  {
    id: 'tree-planting',
    authorId: 'tsetsegmaa',
    ageHours: 41,
    drawing: SAPLINGS,
    likeCount: 7,
    text: 'Өнгөрсөн хавар бидний тарьсан 120 суулгац бүгд ургажээ. Дараагийн тарилтад нэгдэх хүмүүс «Ногоон алхам» клубт элсээрэй.',
  },
  {
    id: 'debate-final',
    authorId: 'anar',
    ageHours: 50,
    clubId: 'debate',
    likeCount: 3,
    text: 'Их, дээд сургуулиудын аваргад манай баг хоёрдугаар байр эзэллээ. Дэмжсэн бүх хүнд баярлалаа!',
  },
  {
    id: 'contract-tip',
    authorId: 'zolboo',
    ageHours: 58,
    likeCount: 6,
    text: 'Цагийн ажилд орохдоо ч гэрээгээ бичгээр байгуулаарай. Цагийн хөлс, цалин олгох өдөр, ээлжийн хуваарь гурвыг заавал тусгуулах хэрэгтэй.',
  },
  {
    id: 'cofounder',
    authorId: 'munkherdene',
    ageHours: 70,
    clubId: 'startups',
    likeCount: 1,
    text: 'Хуучин сурах бичиг солилцох үйлчилгээ эхлүүлэх гэсэн юм. Дизайнер, хөгжүүлэгч хайж байна.',
  },
  {
    id: 'korean-film',
    authorId: 'enkhjin',
    ageHours: 85,
    clubId: 'korean',
    likeCount: 2,
    text: 'Энэ лхагва гарагт хадмалгүй кино үзээд, дараа нь ярилцана.',
  },
  {
    id: 'study-schedule',
    authorId: 'ulzii',
    ageHours: 100,
    likeCount: 3,
    text: 'Хичээлийнхээ хажуугаар ажилладаг хүмүүс ээ, долоо хоногт хэдэн цаг ажиллавал дүндээ нөлөөлөхгүй байна вэ?',
    comments: [
      ['dulguun', 'Надад 15–20 цаг яг таардаг.'],
      ['tsetsegmaa', 'Шалгалтын үеэр ээлжээ цөөлөхөөр эртнээс тохироорой.'],
    ],
  },
  {
    id: 'basketball-team',
    authorId: 'ulzii',
    ageHours: 120,
    clubId: 'basketball',
    likeCount: 1,
    text: 'Баасан гарагийн тоглолтод хоёр хүн дутаж байна. 19:00 цагт зааландаа уулзъя.',
  },
  {
    id: 'hiking-gear',
    authorId: 'ulzii',
    ageHours: 150,
    clubId: 'hiking',
    likeCount: 2,
    text: 'Анх алхах гэж байгаа хүмүүст: гулгадаггүй гутал, нэг литр ус, нэмэлт оймс байхад л хангалттай.',
  },
  {
    id: 'welcome',
    authorId: 'oyun',
    ageHours: 200,
    likeCount: 10,
    text: 'Гараад тавтай морил! CV-гээ бөглөж, чөлөөт цагаа тэмдэглэвэл хичээлийн хуваарьт тань таарах ажлыг олоход амар болно.',
  },
];
