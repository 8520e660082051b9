kind: reading
title: Сараагийн гурван зураг
durationMinutes: 8
content:
  pages:
    - text: はじめまして。わたしは サラです。モンゴルじんです。だいがくの いちねんせいです。せんもんは けいざいです。
      translation: >-
        Танилцъя. Намайг Сараа гэдэг. Би монгол хүн. Их сургуулийн нэгдүгээр курсийн оюутан. Мэргэжил маань
        эдийн засаг.
      glossary:
        - word: はじめまして
          reading: хажимэмаштэ
          meaning: танилцъя
        - word: モンゴルじん
          reading: монгорүжин
          meaning: монгол хүн
        - word: だいがく
          reading: дайгакү
          meaning: их сургууль
        - word: いちねんせい
          reading: ичинэнсээ
          meaning: нэгдүгээр курсийн оюутан
        - word: せんもん
          reading: сэммон
          meaning: мэргэжил
        - word: けいざい
          reading: кээзай
          meaning: эдийн засаг
    - text: これは かぞくの しゃしんです。ちちは うんてんしゅです。ははは いしゃです。あには がくせいじゃありません。かいしゃいんです。
      translation: Энэ бол гэр бүлийн маань зураг. Аав жолооч. Ээж эмч. Ах оюутан биш. Компанид ажилладаг.
      glossary:
        - word: これ
          reading: корэ
          meaning: энэ
        - word: かぞく
          reading: казокү
          meaning: гэр бүл
        - word: しゃしん
          reading: шашин
          meaning: гэрэл зураг
        - word: ちち
          reading: чичи
          meaning: аав (өөрийн)
        - word: うんてんしゅ
          reading: үнтэншү
          meaning: жолооч
        - word: はは
          reading: хаха
          meaning: ээж (өөрийн)
        - word: いしゃ
          reading: иша
          meaning: эмч
        - word: あに
          reading: ани
          meaning: ах (өөрийн)
        - word: かいしゃいん
          reading: кайшаин
          meaning: компанийн ажилтан
    - text: この ひとは ユキさんです。わたしの ともだちです。ユキさんは おおさかの ひとです。モンゴルの だいがくの りゅうがくせいです。わたしは ユキさんの モンゴルごの「せんせい」です。
      translation: >-
        Энэ хүн бол Юки. Миний найз. Юки Осакагийн хүн. Монголын их сургуульд сурдаг гадаад оюутан. Би Юкигийн монгол
        хэлний «багш».
      glossary:
        - word: この
          reading: коно
          meaning: энэ (нэр үгийн өмнө)
        - word: ひと
          reading: хито
          meaning: хүн
        - word: ともだち
          reading: томодачи
          meaning: найз
        - word: おおさか
          reading: оосака
          meaning: Осака хот
        - word: モンゴルご
          reading: монгорүго
          meaning: монгол хэл
        - word: りゅうがくせい
          reading: рюүгакүсээ
          meaning: гадаад оюутан
        - word: せんせい
          reading: сэнсээ
          meaning: багш
    - text: これも かぞくの しゃしんです。でも、ひとじゃありません。いぬです。なまえは バンハルです。バンハルも わたしの ともだちです。
      translation: >-
        Энэ ч бас гэр бүлийн гишүүний маань зураг. Гэхдээ хүн биш. Нохой. Нэр нь Банхар. Банхар ч бас миний
        найз.
      glossary:
        - word: これも
          reading: корэ мо
          meaning: энэ ч бас
        - word: でも
          reading: дэмо
          meaning: гэхдээ
        - word: じゃありません
          reading: жа аримасэн
          meaning: биш
        - word: いぬ
          reading: инү
          meaning: нохой
        - word: なまえ
          reading: намаэ
          meaning: нэр
