kind: listening
title: Кафед захиалга өгөх нь
durationMinutes: 8
content:
  introduction: >-
    Бат Сөүлийн гудамжны япон кафед оржээ. Хоёр хүний яриаг нэг хоолой уншина; худалдагч эхэлнэ. Бат юу
    авч, хэдийг төлөхийг сонсоорой. Шинэ үг: いらっしゃいませ (ирашшаймасэ) тавтай морил, おにぎり (онигири) будааны
    бөмбөлөг.
  audio:
    file: 2-shopping-listening.mp3
    rate: 0.85
    lines:
      - voice: ja
        speaker: Худалдагч
        text: いらっしゃいませ。
        translation: Тавтай морилно уу.
        pauseSeconds: 1
      - voice: ja
        speaker: Бат
        text: すみません、その ケーキは いくらですか。
        translation: Уучлаарай, наад бялуу чинь ямар үнэтэй вэ?
        pauseSeconds: 1
        pronunciation: すみません、そのケーキはいくらですか？
      - voice: ja
        speaker: Худалдагч
        text: これは 九千トゥグルグです。
        translation: Энэ есөн мянган төгрөг.
        pauseSeconds: 1
        pronunciation: これは九千トゥグルグです。
      - voice: ja
        speaker: Бат
        text: ちょっと 高いですね。おにぎりは いくらですか。
        translation: Жаахан үнэтэй юм. Онигири ямар үнэтэй вэ?
        pauseSeconds: 1
        pronunciation: ちょっと高いですね。おにぎりはいくらですか？
      - voice: ja
        speaker: Худалдагч
        text: ひとつ 四千トゥグルグです。
        translation: Нэг нь дөрвөн мянган төгрөг.
        pauseSeconds: 1
        pronunciation: 一つ、四千トゥグルグです。
      - voice: ja
        speaker: Бат
        text: じゃあ、おにぎりを ふたつと、お茶を ください。
        translation: Тэгвэл хоёр онигири, цай өгнө үү.
        pauseSeconds: 1
        pronunciation: じゃあ、おにぎりを二つと、お茶をください。
      - voice: ja
        speaker: Худалдагч
        text: はい。お茶は 二千トゥグルグです。ぜんぶで 一万トゥグルグです。
        translation: За. Цай хоёр мянган төгрөг. Нийт арван мянган төгрөг.
        pauseSeconds: 1
        pronunciation: はい。お茶は二千トゥグルグです。全部で一万トゥグルグです。
  questions:
    - prompt: Бялуу ямар үнэтэй вэ?
      choices:
        - 2,000 төгрөг
        - 9,000 төгрөг
        - 900 төгрөг
        - 4,000 төгрөг
      answer: 9,000 төгрөг
      explanation: きゅうせん нь 9 × 1,000. Бат үүнийг «ちょっと たかい» буюу жаахан үнэтэй гэсэн.
    - prompt: Бат юу захиалсан бэ?
      choices:
        - Нэг бялуу, кофе
        - Нэг онигири, цай
        - Хоёр онигири, цай
        - Хоёр онигири, ус
      answer: Хоёр онигири, цай
      explanation: «おにぎりを ふたつと、おちゃを ください» гэсэн. ふたつ нь хоёр ширхэг.
    - prompt: Бат нийт хэдийг төлөх вэ?
      choices:
        - 11,000 төгрөг
        - 1,000 төгрөг
        - 8,000 төгрөг
        - 10,000 төгрөг
      answer: 10,000 төгрөг
      explanation: 'いちまん нь нэг түм: 4,000 × 2 + 2,000 = 10,000.'
