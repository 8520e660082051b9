kind: vocabulary
title: Хоол, үнэ, захиалга
durationMinutes: 10
content:
  words:
    - word: いくら
      reading: икүра
      meaning: ямар үнэтэй
      example: この パンは いくらですか。
      exampleTranslation: Энэ талх ямар үнэтэй вэ?
    - word: ください
      reading: күдасай
      meaning: өгнө үү
      example: メニューを ください。
      exampleTranslation: Цэс өгнө үү.
    - word: 水
      reading: みず · мизү
      meaning: ус
      example: 水（みず）を ください。
      exampleTranslation: Ус өгнө үү.
    - word: お茶
      reading: おちゃ · оча
      meaning: цай
      example: これは 日本（にほん）の お茶です。
      exampleTranslation: Энэ бол япон цай.
    - word: コーヒー
      reading: коохий
      meaning: кофе
      example: コーヒーと ケーキを ください。
      exampleTranslation: Кофе, бялуу хоёр өгнө үү.
    - word: 肉
      reading: にく · никү
      meaning: мах
      example: それは ひつじの 肉ですか。
      exampleTranslation: Наадах чинь хонины мах уу?
    - word: 店
      reading: みせ · мисэ
      meaning: дэлгүүр, цайны газар
      example: あの 店は パンやです。
      exampleTranslation: Тэр дэлгүүр бол талхны дэлгүүр.
    - word: 百
      reading: ひゃく · хякү
      meaning: зуу
      example: この あめは 百えんです。
      exampleTranslation: Энэ чихэр зуун иен.
    - word: 千
      reading: せん · сэн
      meaning: мянга
      example: 水は 二千（にせん）トゥグルグです。
      exampleTranslation: Ус хоёр мянган төгрөг.
    - word: ひとつ
      reading: хитоцү
      meaning: нэг ширхэг
      example: おにぎりを ひとつ ください。
      exampleTranslation: Нэг онигири өгнө үү.
    - word: ふたつ
      reading: фүтацү
      meaning: хоёр ширхэг
      example: りんごを ふたつ ください。
      exampleTranslation: Хоёр алим өгнө үү.
    - word: おいしい
      reading: ойший
      meaning: амттай
      example: この ボーズは おいしいです。
      exampleTranslation: Энэ бууз амттай.
    - word: 高い
      reading: たかい · такай
      meaning: үнэтэй; өндөр
      example: あの かばんは 高いです。
      exampleTranslation: Тэр цүнх үнэтэй.
    - word: 安い
      reading: やすい · ясүй
      meaning: хямд
      example: だいがくの しょくどうは 安いです。
      exampleTranslation: Их сургуулийн гуанз хямд.
