kind: listening
title: Хаашаа явж байна?
durationMinutes: 6
content:
  introduction:
    Жимин автобусны буудал дээр Баттай таарчээ. Жимин эхэлж ярина. Газар, цаг заасан 에, 에서
    нөхцөлтэй үгсийг анхаараарай.
  audio:
    file: 3-where-are-you-going.mp3
    rate: 0.8
    lines:
      - voice: ko
        speaker: 지민
        text: 바트 씨, 지금 학교에 가요?
        pronunciation: 바트 씨, 지금 학꾜에 가요?
        translation: Бат, одоо сургууль руугаа явж байна уу?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 바트
        text: 아니요, 오늘은 수업이 없어요. 도서관에 가요.
        pronunciation: 아니요, 오느른 수어비 업써요. 도서과네 가요.
        translation: Үгүй, өнөөдөр хичээлгүй. Номын сан руу явж байна.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 지민
        text: 도서관에서 숙제를 해요?
        pronunciation: 도서과네서 숙쩨를 해요?
        translation: Номын санд даалгавраа хийх үү?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 바트
        text: 아니요, 한국어 책을 읽어요. 지민 씨는 어디에 가요?
        pronunciation: 아니요, 한구거 채글 일거요. 지민 씨는 어디에 가요?
        translation: Үгүй, солонгос хэлний ном уншина. Жимин, та хаашаа явж байна?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 지민
        text: 저는 식당에 가요. 식당에서 친구를 만나요.
        pronunciation: 저는 식땅에 가요. 식땅에서 친구를 만나요.
        translation: Би гуанз руу явж байна. Тэнд найзтайгаа уулзана.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 바트
        text: 저녁에는 뭐 해요?
        pronunciation: 저녀게는 뭐 해요?
        translation: Орой юу хийх вэ?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 지민
        text: 집에서 영화를 봐요. 바트 씨는요?
        pronunciation: 지베서 영화를 봐요. 바트 씨는뇨?
        translation: Гэртээ кино үзнэ. Бат, харин та?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 바트
        text: 저는 다섯 시에 아르바이트를 해요.
        pronunciation: 저는 다섣 씨에 아르바이트를 해요.
        translation: Би таван цагт цагийн ажилтай.
        pauseSeconds: 1.2
  questions:
    - prompt: Бат хаашаа явж байна вэ?
      choices:
        - Сургууль руу
        - Гуанз руу
        - Номын сан руу
        - Гэр рүүгээ
      answer: Номын сан руу
      explanation: Өнөөдөр хичээлгүй тул «도서관에 가요» гэсэн.
    - prompt: Тэр тэнд юу хийх вэ?
      choices:
        - Даалгавраа хийнэ
        - Ном уншина
        - Кино үзнэ
        - Найзтайгаа уулзана
      answer: Ном уншина
      explanation: Даалгавар хийх үү гэхэд 아니요 гээд «책을 읽어요» гэсэн.
    - prompt: Жимин орой юу хийх вэ?
      choices:
        - Кино театр явна
        - Гэртээ кино үзнэ
        - Цагийн ажил хийнэ
        - Гэртээ хичээл хийнэ
      answer: Гэртээ кино үзнэ
      explanation: 집에서 (гэртээ) 영화를 봐요 (кино үзнэ).
    - prompt: Батын ажил хэдэн цагт вэ?
      choices:
        - Гурван цагт
        - Зургаан цагт
        - Долоон цагт
        - Таван цагт
      answer: Таван цагт
      explanation: 다섯 시 нь таван цаг. 여섯 시 (зургаан цаг)-тай төстэй сонсогддог.
