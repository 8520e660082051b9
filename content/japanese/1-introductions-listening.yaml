kind: listening
title: Япон хэлний клубт
durationMinutes: 8
content:
  introduction: >-
    Бат япон хэлний клубт анх ирээд Юкитэй танилцаж байна. Хоёр хүний яриаг нэг хоолой уншина; Бат эхэлнэ.
    Хэн нь хаанаас ирсэн, юу сурдгийг сонсоорой. Шинэ үг: せんもん (сэммон) мэргэжил, コンピューター (компюүтаа)
    компьютер.
  audio:
    file: 1-introductions-listening.mp3
    rate: 0.85
    lines:
      - voice: ja
        speaker: Бат
        text: こんにちは。はじめまして。バトです。
        translation: Сайн байна уу. Танилцъя. Намайг Бат гэдэг.
        pauseSeconds: 1
      - voice: ja
        speaker: Юки
        text: はじめまして。ユキです。
        translation: Танилцъя. Намайг Юки гэдэг.
        pauseSeconds: 1
      - voice: ja
        speaker: Бат
        text: ユキさんは にほんごの せんせいですか。
        translation: Юки, та япон хэлний багш уу?
        pauseSeconds: 1
        pronunciation: ユキさんは日本語の先生ですか？
      - voice: ja
        speaker: Юки
        text: いいえ、せんせいじゃありません。がくせいです。
        translation: Үгүй, багш биш. Оюутан.
        pauseSeconds: 1
        pronunciation: いいえ、先生じゃありません。学生です。
      - voice: ja
        speaker: Бат
        text: そうですか。とうきょうの ひとですか。
        translation: Тийм үү. Та Токиогийн хүн үү?
        pauseSeconds: 1
        pronunciation: そうですか。東京の人ですか？
      - voice: ja
        speaker: Юки
        text: いいえ、おおさかです。バトさんも がくせいですか。
        translation: Үгүй, Осакагийнх. Бат, та бас оюутан уу?
        pauseSeconds: 1
        pronunciation: いいえ、大阪です。バトさんも学生ですか？
      - voice: ja
        speaker: Бат
        text: はい、がくせいです。せんもんは コンピューターです。
        translation: Тийм, оюутан. Мэргэжил маань компьютер.
        pauseSeconds: 1
        pronunciation: はい、学生です。専門はコンピューターです。
      - voice: ja
        speaker: Юки
        text: わたしの せんもんは モンゴルごです。よろしくおねがいします。
        translation: Миний мэргэжил монгол хэл. Танилцсандаа баяртай байна.
        pauseSeconds: 1
        pronunciation: わたしの専門はモンゴル語です。よろしくお願いします。
  questions:
    - prompt: Юки юу хийдэг вэ?
      choices:
        - Багш
        - Компанийн ажилтан
        - Оюутан
        - Эмч
      answer: Оюутан
      explanation: Юки «せんせいじゃありません。がくせいです» буюу багш биш, оюутан гэсэн.
    - prompt: Юки аль хотынх вэ?
      choices:
        - Токио
        - Киото
        - Нагоя
        - Осака
      answer: Осака
      explanation: Токиогийнх уу гэхэд «いいえ、おおさかです» гэж хариулсан.
    - prompt: Батын мэргэжил юу вэ?
      choices:
        - Компьютер
        - Монгол хэл
        - Япон хэл
        - Эдийн засаг
      answer: Компьютер
      explanation: Бат «せんもんは コンピューターです» гэсэн. Монгол хэл бол Юкигийн мэргэжил.
