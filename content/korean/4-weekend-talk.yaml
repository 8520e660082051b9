kind: listening
title: Амралтын өдрөөр юу хийв?
durationMinutes: 7
content:
  introduction:
    'Даваа гарагт Минсү, Сараа хоёр ярилцаж байна. Минсү эхэлнэ. -았어요/-었어요 нь «-сан»,
    -(으)ㄹ 거예요 нь «-на» гэсэн утгатай. Шинэ үгс: 주말 (амралтын өдөр), 가족 (гэр бүл), 말 (морь), 날씨 (цаг
    агаар), 방학 (сургуулийн амралт).'
  audio:
    file: 4-weekend-talk.mp3
    rate: 0.85
    lines:
      - voice: ko
        speaker: 민수
        text: 사라 씨, 주말에 뭐 했어요?
        pronunciation: 사라 씨, 주마레 뭐 해써요?
        translation: Сараа, амралтын өдрөөр юу хийсэн бэ?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 사라
        text: 가족하고 테렐지에 갔어요. 거기에서 말을 탔어요.
        pronunciation: 가조카고 테렐지에 가써요. 거기에서 마를 타써요.
        translation: Гэрийнхэнтэйгээ Тэрэлж явсан. Тэнд морь унасан.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 민수
        text: 날씨가 좋았어요?
        pronunciation: 날씨가 조아써요?
        translation: Цаг агаар сайхан байсан уу?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 사라
        text: 아니요, 아주 추웠어요. 그래도 재미있었어요. 민수 씨는 뭐 했어요?
        pronunciation: 아니요, 아주 추워써요. 그래도 재미이써써요. 민수 씨는 뭐 해써요?
        translation: Үгүй, их хүйтэн байсан. Гэсэн ч хөгжилтэй байлаа. Минсү, та юу хийсэн бэ?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 민수
        text: 저는 시장에서 모자를 샀어요. 어머니 선물이에요.
        pronunciation: 저는 시장에서 모자를 사써요. 어머니 선무리에요.
        translation: Би захаас малгай авсан. Ээждээ өгөх бэлэг.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 사라
        text: 방학에 한국에 갈 거예요?
        pronunciation: 방하게 한구게 갈 꺼예요?
        translation: Амралтаараа Солонгос явах уу?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 민수
        text: 아니요, 어머니가 몽골에 올 거예요. 같이 고비에 가고 싶어요.
        pronunciation: 아니요, 어머니가 몽고레 올 꺼예요. 가치 고비에 가고 시퍼요.
        translation: Үгүй, ээж маань Монголд ирнэ. Хамт говь явмаар байна.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 사라
        text: 좋아요! 사진을 많이 찍으세요.
        pronunciation: 조아요! 사지늘 마니 찌그세요.
        translation: Сайхан юм! Зураг их аваарай.
        pauseSeconds: 1.2
  questions:
    - prompt: Сараа Тэрэлжид хэнтэй явсан бэ?
      choices:
        - Найзтайгаа
        - Багштайгаа
        - Гэрийнхэнтэйгээ
        - Ганцаараа
      answer: Гэрийнхэнтэйгээ
      explanation: 가족하고 нь «гэр бүлтэйгээ». «Гажукагу» гэж дуудагдана.
    - prompt: Цаг агаар ямар байсан бэ?
      choices:
        - Их хүйтэн
        - Дулаахан
        - Бороотой
        - Их халуун
      answer: Их хүйтэн
      explanation: 아주 추웠어요 нь «их хүйтэн байсан».
    - prompt: Минсү амралтын өдрөөр юу хийсэн бэ?
      choices:
        - Морь унасан
        - Зураг авсан
        - Ээждээ бэлэг авсан
        - Ээжийгээ тоссон
      answer: Ээждээ бэлэг авсан
      explanation: 모자를 샀어요 (малгай авсан), 어머니 선물이에요 (ээжийн бэлэг) гэсэн.
    - prompt: Минсү амралтаараа юу хийхийг хүсэж байна вэ?
      choices:
        - Солонгос руу буцах
        - Ээжтэйгээ говь явах
        - Сараатай Тэрэлж явах
        - Зах дээр ажиллах
      answer: Ээжтэйгээ говь явах
      explanation: Ээж нь Монголд ирнэ. «같이 고비에 가고 싶어요» нь «хамт говь явмаар байна».
