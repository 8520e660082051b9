kind: listening
title: Анхны уулзалт
durationMinutes: 6
content:
  introduction: Улаанбаатар дахь солонгос хэлний клубт Минсү, Сараа хоёр танилцаж байна. Минсү эхэлж
    ярина. Хэн нь ямар ажил, мэргэжилтэйг сонсоорой.
  audio:
    file: 1-first-meeting.mp3
    rate: 0.8
    lines:
      - voice: ko
        speaker: 민수
        text: 안녕하세요? 저는 민수예요. 이름이 뭐예요?
        pronunciation: 안녕하세요? 저는 민수예요. 이르미 뭐예요?
        translation: Сайн байна уу? Би Минсү байна. Таны нэр хэн бэ?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 사라
        text: 안녕하세요? 제 이름은 사라예요.
        pronunciation: 안녕하세요? 제 이르믄 사라예요.
        translation: Сайн байна уу? Миний нэр Сараа.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 민수
        text: 사라 씨는 한국 사람이에요?
        pronunciation: 사라 씨는 한국 싸라미에요?
        translation: Сараа, та солонгос хүн үү?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 사라
        text: 아니요, 저는 몽골 사람이에요. 민수 씨는 학생이에요?
        pronunciation: 아니요, 저는 몽골 사라미에요. 민수 씨는 학쌩이에요?
        translation: Үгүй, би монгол хүн. Минсү, та оюутан уу?
        pauseSeconds: 1.2
      - voice: ko
        speaker: 민수
        text: 아니요, 저는 학생이 아니에요. 선생님이에요.
        pronunciation: 아니요, 저는 학쌩이 아니에요. 선생니미에요.
        translation: Үгүй, би оюутан биш. Багш.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 사라
        text: 저는 학생이에요. 전공은 한국어예요.
        pronunciation: 저는 학쌩이에요. 전공은 한구거예요.
        translation: Би оюутан. Мэргэжил маань солонгос хэл.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 민수
        text: 제 고향은 서울이에요. 사라 씨, 반갑습니다.
        pronunciation: 제 고향은 서우리에요. 사라 씨, 반갑씀니다.
        translation: Миний төрсөн нутаг Сөүл. Сараа, танилцсандаа таатай байна.
        pauseSeconds: 1.2
      - voice: ko
        speaker: 사라
        text: 네, 저도 반갑습니다.
        pronunciation: 네, 저도 반갑씀니다.
        translation: Надад ч бас таатай байна.
        pauseSeconds: 1.2
  questions:
    - prompt: Сараа аль улсын хүн бэ?
      choices:
        - Солонгос
        - Япон
        - Монгол
        - Хятад
      answer: Монгол
      explanation: «아니요, 저는 몽골 사람이에요» буюу «Үгүй, би монгол хүн» гэсэн.
    - prompt: Минсү юу хийдэг вэ?
      choices:
        - Оюутан
        - Багш
        - Эмч
        - Тогооч
      answer: Багш
      explanation: 학생이 아니에요 (оюутан биш) гээд 선생님이에요 (багш) гэсэн.
    - prompt: Сараа ямар мэргэжлээр сурдаг вэ?
      choices:
        - Монгол хэл
        - Англи хэл
        - Математик
        - Солонгос хэл
      answer: Солонгос хэл
      explanation: 전공은 한국어예요. 한국어 нь «хангүго» гэж сонсогдоно.
    - prompt: Минсүгийн төрсөн нутаг хаана вэ?
      choices:
        - Пусан
        - Инчон
        - Сөүл
        - Чэжү
      answer: Сөүл
      explanation: 서울이에요 гэдэг нь холбогдоод «соүриэю» гэж дуудагдана.
