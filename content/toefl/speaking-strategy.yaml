kind: grammar
title: 'Ярих: бэлтгэлгүйгээр хариулах'
durationMinutes: 6
content:
  sections:
    - heading: Найман минут, 11 даалгавар
      body: >-
        Эхлээд долоон өгүүлбэр сонсож давтана. Дараа нь ярилцлагын дөрвөн асуултад тус бүр 45 секунд
        хариулна. Аль алинд нь бэлтгэх хугацаа өгдөггүй.
    - heading: Утгын хэсгээр нь тогтоо
      body: >-
        Давтах өгүүлбэрүүд аажмаар уртасна. Үг бүрээр бус, хоёр гурван утгын хэсгээр тогтоо. Өөрийн
        үгээр солилгүй, өргөлт, аялгыг нь дуурайж хэл. Нэг үг мартсан ч өгүүлбэрээ дуусга.
      examples:
        - text: Before you leave, / return your key / to the front desk.
          translation: Явахаасаа өмнө / түлхүүрээ / хүлээн авах хэсэгт өгнө үү.
    - heading: 45 секундийн бүтэц
      body: >-
        Эхний 5 секундэд шууд хариул. Дараагийн 15 секундэд шалтгаанаа, 20 секундэд нэг жишээгээ
        хэлээд товч дүгнэ. Хурдлахаас илүү жигд ярихыг хичээ.
      examples:
        - text: >-
            I’d rather study in the morning, because that’s when I focus best. Last week, for
            example, …
          translation: >-
            Би өглөө хичээллэх дуртай, тэр үед хамгийн сайн төвлөрдөг. Жишээ нь өнгөрсөн долоо
            хоногт …
      tip: >-
        F ба P, V ба W авиаг ялгаж давт: fan, pan; vest, west. Үгийн төгсгөлийн -s, -ed-ийг бүү гээ.
  questions:
    - prompt: Давтах өгүүлбэрийн нэг үгийг мартвал яах вэ?
      choices:
        - Санаж буйгаараа дуусгана
        - Тэр дороо яриагаа зогсооно
        - Өөр сэдвээр өгүүлбэр зохионо
      answer: Санаж буйгаараа дуусгана
      explanation: Жижиг алдаатай бүтэн өгүүлбэр дутуу орхисноос илүү үнэлгээ авна.
    - prompt: “Do you prefer cities or small towns?” Аль эхлэл илүү вэ?
      choices:
        - There are many cities and towns in the world.
        - This question has been debated by people for many years.
        - I prefer cities, mainly for the job opportunities.
      answer: I prefer cities, mainly for the job opportunities.
      explanation: Сонголт, шалтгаанаа шууд хэлбэл жишээндээ цаг үлдэнэ.
    - prompt: Хариулт тань 20 секундэд дуусчихвал юу нэмэх вэ?
      choices:
        - Асуултын үгчилсэн давталт
        - Өөрт тохиолдсон жишээ
        - Цээжилсэн өөр сэдвийн эх
      answer: Өөрт тохиолдсон жишээ
      explanation: Сэдэвтэйгээ холбоотой жишээ санааг дэлгэрүүлж, цагийг утга төгөлдөр ашиглана.
