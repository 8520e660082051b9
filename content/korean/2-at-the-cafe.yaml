kind: listening
title: Сөүлийн кафед
durationMinutes: 6
content:
  introduction:
    Бат Сөүлд найзтайгаа кафед оржээ. Худалдагч эхэлж ярина. Бат юу, хэдийг захиалж, хэдэн
    вон төлөхийг сонсоорой.
  audio:
    file: 2-at-the-cafe.mp3
    rate: 0.8
    lines:
      - voice: ko
        speaker: 직원
        text: 어서 오세요.
        translation: Тавтай морилно уу.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 바트
        text: 안녕하세요? 우유 있어요?
        pronunciation: 안녕하세요? 우유 이써요?
        translation: Сайн байна уу? Сүү байгаа юу?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 직원
        text: 죄송합니다. 우유는 없어요. 커피하고 차가 있어요.
        pronunciation: 죄송함니다. 우유는 업써요. 커피하고 차가 이써요.
        translation: Уучлаарай, сүү байхгүй. Кофе, цай хоёр байгаа.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 바트
        text: 그럼 차 두 잔 주세요. 이 빵은 맛있어요?
        pronunciation: 그럼 차 두 잔 주세요. 이 빵은 마시써요?
        translation: Тэгвэл хоёр аяга цай өгөөч. Энэ талх амттай юу?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 직원
        text: 네, 아주 맛있어요.
        pronunciation: 네, 아주 마시써요.
        translation: Тийм ээ, их амттай.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 바트
        text: 빵도 세 개 주세요. 모두 얼마예요?
        translation: Талхнаас бас гурвыг өгөөч. Нийт хэд болох вэ?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 직원
        text: 만 오천 원이에요.
        pronunciation: 만 오처 눠니에요.
        translation: Арван таван мянган вон.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 바트
        text: 여기 카드 있어요. 감사합니다.
        pronunciation: 여기 카드 이써요. 감사함니다.
        translation: Карт энэ байна. Баярлалаа.
        pauseSeconds: 1.2
  questions:
    - prompt: Кафед юу байхгүй байсан бэ?
      choices:
        - Кофе
        - Цай
        - Талх
        - Сүү
      answer: Сүү
      explanation: «우유는 없어요» буюу сүү байхгүй гэсэн.
    - prompt: Бат ямар ундаа захиалсан бэ?
      choices:
        - Хоёр аяга цай
        - Нэг аяга цай
        - Хоёр аяга кофе
        - Гурван аяга кофе
      answer: Хоёр аяга цай
      explanation: '차 두 잔: 차 нь цай, 두 잔 нь хоёр аяга.'
    - prompt: Тэр хэдэн талх авсан бэ?
      choices:
        - Нэг
        - Гурав
        - Хоёр
        - Дөрөв
      answer: Гурав
      explanation: 세 개 нь гурван ширхэг. 네 개 (дөрөв)-тэй андуурч болохгүй.
    - prompt: Нийт хэдэн вон болсон бэ?
      choices:
        - 1,500
        - 5,000
        - 15,000
        - 50,000
      answer: 15,000
      explanation: 만 (10,000) + 오천 (5,000). 50,000 бол 오만.
