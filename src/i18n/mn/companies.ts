import { INVITATION_CODE_LENGTH } from '@garaa/domain/companies/invitation';
import { MAX_MEMBER_COUNT } from '@garaa/domain/companies/team';
import { companiesConsole, companiesTeam } from './companiesConsole';
import { companyForm, locationFields, vacancyForm } from './companiesForms';

export const companies = {
  console: companiesConsole,
  team: companiesTeam,
  form: companyForm,
  location: locationFields,
  vacancyForm,
  employeeCount: '{{range}} ажилтан',
  metrics: {
    opened: 'Ирсэн анкетын {{percent}} хувийг нээж үзсэн',
    hours: 'Ихэвчлэн {{count}} цагийн дотор үздэг',
    days: 'Ихэвчлэн {{count}} хоногийн дотор үздэг',
  },
  profile: {
    about: 'Компанийн тухай',
    location: 'Байршил',
    map: 'Компанийн байршил',
    vacancies: 'Нээлттэй ажлын байр',
    joined: 'Бүртгүүлсэн: {{date}}',
    unverified: 'Баталгаажаагүй',
    inactive: 'Энэ компани одоогоор идэвхгүй байна.',
    noVacanciesTitle: 'Одоогоор нээлттэй зар алга',
    noVacancies: 'Шинэ зар нийтэлмэгц энд харагдана.',
    findJobs: 'Бусад ажил харах',
    shareText: '{{name}}\n{{link}}',
  },
  verification: {
    label: 'Баталгаажсан компани',
    hint: 'Нэрээ өөрчилбөл тэмдэг нь хасагдана.',
    grant: {
      title: '«{{name}}» компанийг баталгаажуулах уу?',
      message:
        'Улсын бүртгэл, хаягийг нь шалгасан бол баталгаажуулна уу. Тэмдэг бүх зарт нь харагдана.',
      confirm: 'Баталгаажуулах',
      done: 'Компанийг баталгаажууллаа',
    },
    revoke: {
      title: 'Баталгаажсан тэмдгийг хасах уу?',
      message: '«{{name}}» компанийн хуудас болон бүх зараас тэмдэг хасагдана.',
      confirm: 'Тэмдгийг хасах',
      done: 'Тэмдгийг хаслаа',
    },
  },
  list: {
    loadMore: 'Цааш хайх',
    empty: {
      title: 'Компани хараахан алга',
      message: 'Ажил олгогчид бүртгүүлмэгц энд харагдана.',
    },
    noMatches: {
      title: 'Ийм компани олдсонгүй',
      message: 'Нэрийг нь кирилл эсвэл латин үсгээр, арай товчоор бичиж үзээрэй.',
    },
  },
} as const;

export const companiesErrors = {
  company_already_joined: 'Та өөр компанид бүртгэлтэй байна. Эхлээд тэр багаасаа гарна уу.',
  company_name_changed: 'Компанийн нэр дөнгөж сая өөрчлөгдлөө. Шинэ нэрийг нь шалгана уу.',
  company_has_open_vacancies: 'Эхлээд нээлттэй заруудаа хаана уу.',
  district_required: 'Дүүргээ сонгоно уу.',
  pin_outside_country: 'Тэмдэглэсэн цэг Монголоос гадна байна. Дахин тэмдэглэнэ үү.',
  salary_range_reversed: 'Дээд дүн доод дүнгээс бага байна.',
  salary_period_mismatch: 'Дүн энэ хугацаанд тохирохгүй байна. Цаг, өдөр, сарын аль нь вэ?',
  deadline_in_past: 'Энэ өдөр өнгөрсөн байна. Шинэ эцсийн хугацаа сонгоно уу.',
  vacancy_closed_by_moderator: 'Энэ зарыг редактор хаасан тул засах, дахин нээх боломжгүй.',
  member_unavailable: 'Сонгосон хүн танай багийн идэвхтэй гишүүн биш болсон байна.',
  owner_cannot_leave: 'Гарахаасаа өмнө эзэмших эрхээ өөр гишүүнд шилжүүлнэ үү.',
  team_full: `Нэг баг хамгийн ихдээ ${MAX_MEMBER_COUNT} гишүүнтэй байна.`,
  invitation_malformed: `Урилгын код ${INVITATION_CODE_LENGTH} оронтой тоо байна.`,
  invitation_invalid: 'Код буруу, ашиглагдсан эсвэл хугацаа нь дууссан байна. Шинэ код авна уу.',
} as const;
