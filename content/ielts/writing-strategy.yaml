kind: grammar
title: 'Бичих: тойм ба тодорхой байр суурь'
durationMinutes: 6
content:
  sections:
    - heading: Юуг үнэлдэг вэ
      body: >-
        Даалгаврын биелэлт, уялдаа холбоо, үгийн сан, дүрэм гэсэн дөрвөн шалгуур тэнцүү жинтэй. Task
        2 нь Task 1-ээс хоёр дахин их жинтэй тул 40 минутаа заавал үлдээ.
    - heading: 'Task 1: эхлээд ерөнхий хандлагыг ол'
      body: >-
        График юу харуулж буйг нэг өгүүлбэрээр танилцуул. Дараа нь хамгийн тод хоёр хандлагыг
        тоймлон бич. Үлдсэн хоёр догол мөрөнд төстэй үзүүлэлтүүдийг бүлэглэж, тоогоор батал.
        Шалтгааныг нь бүү таа.
      examples:
        - text: Overall, sales rose in every region except the north.
          translation: Ерөнхийдөө хойд бүсээс бусад газар борлуулалт өссөн.
        - text: The figure rose by 10 to 50.
          translation: Үзүүлэлт 10-аар өсөж 50 болсон. By нь зөрүүг, to нь хүрсэн утгыг заана.
    - heading: 'Task 2: асуултын бүх хэсэгт хариул'
      body: >-
        Таван минут төлөвлө. Оршилд байр сууриа хэлж, үндсэн догол мөр бүрд нэг санааг шалтгаан,
        жишээгээр дэлгэрүүл. Сайн тайлбарласан хоёр санаа жагсаасан таван санаанаас дээр.
      examples:
        - text: >-
            Although online courses are convenient, I believe they cannot replace classrooms.
          translation: Цахимаар сурахад амар ч танхимыг орлож чадахгүй гэж би үздэг.
    - heading: Сүүлийн гурван минут
      body: >-
        Монгол хэлэнд ялгац гишүүн байдаггүй тул a, the-г орхих нь амархан. Тооны дараах олон тооны
        -s, гуравдугаар биеийн -s, цагийн тохирлоо тусад нь шалга.
      tip: Цээжилсэн гоё хэллэгээс илүү утгыг нь сайн мэддэг үгээ оновчтой хэрэглэ.
  questions:
    - prompt: Аль нь Task 1-ийн тоймд тохирох вэ?
      choices:
        - Overall, car use fell while cycling grew.
        - In 2010, exactly 41% of people drove.
        - I think people should cycle more often.
      answer: Overall, car use fell while cycling grew.
      explanation: Тойм нь ганц тоо эсвэл хувийн санал бус, гол хандлагыг хэлдэг.
    - prompt: Үнэ 20-оос 25 болжээ. “The price rose ______ 5.”
      choices:
        - to
        - at
        - by
      answer: by
      explanation: Өөрчлөлтийн хэмжээг by заана. To 5 гэвэл 5 болсон гэсэн утгатай.
    - prompt: “Discuss both views and give your opinion” гэвэл юу бичих вэ?
      choices:
        - Зөвхөн дэмжиж буй талынхаа үзэл
        - Хоёр талын үзэл ба өөрийн санал
        - Хоёр талын үзэл, өөрийн саналгүйгээр
      answer: Хоёр талын үзэл ба өөрийн санал
      explanation: Гурван хэсгийн аль нэгийг орхивол даалгавар дутуу биелсэнд тооцогдоно.
