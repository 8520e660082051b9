kind: grammar
title: 'Бичих: 23 минутад гурван даалгавар'
durationMinutes: 6
content:
  sections:
    - heading: Build a Sentence
      body: >-
        Өгсөн үгсээр арван өгүүлбэр бүтээнэ. Монголоор үйл үг төгсгөлд ордог бол англиар
        өгүүлэгдэхүүний дараа орно. Эхлээд энэ хоёрыг ол. Шууд бус асуулт хүүрнэх өгүүлбэрийн
        дараалалтай байдгийг сана.
      examples:
        - text: Where does she live? → Do you know where she lives?
          translation: Тэр хаана амьдардаг вэ? → Түүнийг хаана амьдардгийг мэдэх үү?
      tip: Нэг үг илүү байж болно. Бүгдийг нь хүчээр бүү оруул.
    - heading: Write an Email
      body: >-
        Долоон минутад даалгаврын гурван санааг бүгдийг бич. Зорилгоо эхний өгүүлбэрт хэлээд санаа
        бүрд нэг бодит баримт нэм. Багш, менежерт албан, найздаа энгийн өнгөөр бичнэ.
      examples:
        - text: I am writing to ask about the deadline.
          translation: Эцсийн хугацааны талаар лавлахаар бичиж байна.
        - text: Would it be possible to meet on Friday?
          translation: Баасан гарагт уулзах боломжтой юу?
    - heading: Academic Discussion
      body: >-
        Арван минутад 100-аас доошгүй үг бичнэ. Байр сууриа хэлж, нэг оюутны саналд товч хариулаад,
        хэн ч дурдаагүй үндэслэл, жишээ нэм. Урт оршил хэрэггүй. Сүүлийн минутад цаг, ялгац гишүүн,
        олон тоогоо шалга.
      examples:
        - text: While Ben has a point about cost, he overlooks safety.
          translation: Бен зардлын талаар зөв хэлсэн ч аюулгүй байдлыг орхигдуулжээ.
  questions:
    - prompt: Аль өгүүлбэр зөв бэ?
      choices:
        - Can you tell me when does the class start?
        - Can you tell me when starts the class?
        - Can you tell me when the class starts?
      answer: Can you tell me when the class starts?
      explanation: Шууд бус асуултад өгүүлэгдэхүүн үйл үгийнхээ өмнө орж, does хэрэглэхгүй.
    - prompt: Багшаас хугацаа сунгахыг хүсэхэд аль нь тохирох вэ?
      choices:
        - Could I possibly have two more days?
        - You must give me two more days for this.
        - Hey, I need a couple more days.
      answer: Could I possibly have two more days?
      explanation: Could I possibly нь эелдэг хүсэлт. Бусад нь тушаасан эсвэл хэт дотно өнгөтэй.
    - prompt: Хэлэлцүүлгийн хариунд юу хамгийн чухал вэ?
      choices:
        - Хоёр оюутны саналын хураангуй
        - Жишээтэй шинэ үндэслэл
        - Багшийн асуултыг давтсан оршил
      answer: Жишээтэй шинэ үндэслэл
      explanation: Хэлэлцүүлэгт өөрийн хувь нэмрийг оруулж, дэлгэрүүлсэн эсэхийг үнэлдэг.
