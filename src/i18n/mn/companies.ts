export const companies = {
  employeeCount: '{{range}} ажилтан',
  metrics: {
    opened: 'Ирсэн анкетын {{percent}}%-ийг нээж үзсэн',
    hours: 'Ихэвчлэн {{count}} цагийн дотор үздэг',
    days: 'Ихэвчлэн {{count}} хоногийн дотор үздэг',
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

export const companiesErrors = {} as const;
