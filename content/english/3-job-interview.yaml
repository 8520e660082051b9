kind: listening
title: Ажлын ярилцлага
durationMinutes: 8
content:
  introduction: Төгөлдөр зочид буудлын угтах ажилтны цагийн ажилд ярилцлага өгч байна. Тэр туршлага,
    давуу талаа ямар жишээгээр баталж байгааг анзаараарай.
  audio:
    file: 3-job-interview.mp3
    rate: 0.9
    lines:
      - voice: en-female
        speaker: Manager
        text: Thank you for coming. Please tell me a little about yourself.
        translation: Ирсэнд баярлалаа. Өөрийгөө товч танилцуулна уу.
      - voice: en-male
        speaker: Tuguldur
        text:
          I'm a third-year tourism student. I have studied English for eight years, and I started Korean
          last year.
        translation:
          Би аялал жуулчлалын гуравдугаар курсийн оюутан. Англи хэлийг найман жил сурч байна.
          Өнгөрсөн жилээс солонгос хэл сурч эхэлсэн.
      - voice: en-female
        speaker: Manager
        text: Have you ever worked in a hotel?
        translation: Та зочид буудалд ажиллаж үзсэн үү?
      - voice: en-male
        speaker: Tuguldur
        text:
          No, I haven't. But last summer I worked as a waiter at a tourist camp, so I have talked to
          guests from many countries.
        translation:
          Үгүй. Гэхдээ өнгөрсөн зун жуулчны баазад зөөгч хийсэн болохоор олон орны зочидтой
          харилцаж үзсэн.
      - voice: en-female
        speaker: Manager
        text: What is your main strength?
        translation: Таны гол давуу тал юу вэ?
      - voice: en-male
        speaker: Tuguldur
        text:
          I stay calm. One night, the power went off during dinner. I moved the tables outside and made
          a fire. The guests said it was their best evening.
        translation:
          Би сандардаггүй. Нэг орой хоолны үеэр тог тасарсан. Би ширээнүүдийг гадаа гаргаад
          түүдэг асаасан. Зочид хамгийн сайхан үдэш нь болсон гэж хэлсэн.
      - voice: en-female
        speaker: Manager
        text: That's a good example. We need someone for three evenings a week. When are you available?
        translation:
          Сайн жишээ байна. Бидэнд долоо хоногт гурван орой ажиллах хүн хэрэгтэй. Та хэзээ
          боломжтой вэ?
      - voice: en-male
        speaker: Tuguldur
        text: Any evening except Wednesday, when I have a late class. May I ask if there is any training?
        translation:
          Лхагвагаас бусад аль ч орой болно. Тэр өдөр оройн хичээлтэй. Сургалт байдаг эсэхийг
          асууж болох уу?
      - voice: en-female
        speaker: Manager
        text:
          Yes, one week of paid training. I haven't met all the candidates yet, so I will call you on
          Friday.
        translation:
          Байгаа, нэг долоо хоногийн цалинтай сургалт бий. Би бүх горилогчтой хараахан уулзаж
          амжаагүй тул баасан гарагт тан руу залгана.
  questions:
    - prompt: Төгөлдөр англи хэлийг хэдэн жил сурч байна вэ?
      choices:
        - Нэг жил
        - Гурван жил
        - Найман жил
        - Арван найман жил
      answer: Найман жил
      explanation: «I have studied English for eight years» гэсэн. Гурав нь түүний курс.
    - prompt: Тэр өмнө нь ямар ажил хийсэн бэ?
      choices:
        - Зочид буудалд угтагч
        - Аяллын компанид хөтөч
        - Ресторанд тогооч
        - Жуулчны баазад зөөгч
      answer: Жуулчны баазад зөөгч
      explanation: Зочид буудалд ажиллаж үзээгүй. «I worked as a waiter at a tourist camp» гэсэн.
    - prompt: Тог тасарсан түүхээр тэр юугаа харуулсан бэ?
      choices:
        - Сандардаггүйгээ
        - Цахилгаан засаж чаддагаа
        - Сайн хоол хийдгээ
        - Олон хэл мэддэгээ
      answer: Сандардаггүйгээ
      explanation: «I stay calm» гэж хэлээд үүнийгээ жишээгээр баталсан.
    - prompt: Тэр аль орой ажиллах боломжгүй вэ?
      choices:
        - Даваа
        - Пүрэв
        - Лхагва
        - Баасан
      answer: Лхагва
      explanation: «Any evening except Wednesday». Except нь «…-аас бусад» гэсэн утгатай.
    - prompt: Менежер яагаад шууд хариу өгөөгүй вэ?
      choices:
        - Бусад горилогчтой уулзаж дуусаагүй
        - Тодорхойлолтыг нь хүлээж байгаа
        - Цалингаа тохироогүй
        - Сургалт нь эхлээгүй
      answer: Бусад горилогчтой уулзаж дуусаагүй
      explanation: «I haven't met all the candidates yet» гэсэн. Candidate нь ажил горилогч.
