kind: vocabulary
title: Мэндчилгээ ба хүмүүс
durationMinutes: 10
content:
  words:
    - word: おはようございます
      reading: охаёо гозаймас
      meaning: өглөөний мэнд
      example: せんせい、おはようございます。
      exampleTranslation: Багш аа, өглөөний мэнд.
    - word: こんにちは
      reading: конничива
      meaning: сайн байна уу (өдөр)
      example: みなさん、こんにちは。
      exampleTranslation: Сайн байцгаана уу.
    - word: はじめまして
      reading: хажимэмаштэ
      meaning: танилцъя (анх уулзахад)
      example: はじめまして。サラです。
      exampleTranslation: Танилцъя. Намайг Сараа гэдэг.
    - word: よろしくおねがいします
      reading: ёрошикү онэгай шимас
      meaning: танилцсандаа баяртай байна; цаашид тусалж дэмжээрэй
      example: バトです。よろしくおねがいします。
      exampleTranslation: Намайг Бат гэдэг. Танилцсандаа баяртай байна.
    - word: ありがとうございます
      reading: аригатоо гозаймас
      meaning: баярлалаа
      example: たなかさん、ありがとうございます。
      exampleTranslation: Танака гуай, баярлалаа.
    - word: すみません
      reading: сүмимасэн
      meaning: уучлаарай
      example: すみません、やまださんですか。
      exampleTranslation: Уучлаарай, та Ямада гуай мөн үү?
    - word: わたし
      reading: ваташи
      meaning: би
      example: わたしは モンゴルじんです。
      exampleTranslation: Би монгол хүн.
    - word: なまえ
      reading: намаэ
      meaning: нэр
      example: いぬの なまえは バンハルです。
      exampleTranslation: Нохойн нэр Банхар.
    - word: がくせい
      reading: гакүсээ
      meaning: оюутан
      example: ユキさんも がくせいです。
      exampleTranslation: Юки ч бас оюутан.
    - word: せんせい
      reading: сэнсээ
      meaning: багш
      example: せんせいは にほんじんです。
      exampleTranslation: Багш япон хүн.
    - word: ともだち
      reading: томодачи
      meaning: найз
      example: ケンさんは バトさんの ともだちです。
      exampleTranslation: Кэн бол Батын найз.
    - word: だいがく
      reading: дайгакү
      meaning: их сургууль
      example: ここは わたしの だいがくです。
      exampleTranslation: Энэ бол миний их сургууль.
    - word: かいしゃいん
      reading: кайшаин
      meaning: компанийн ажилтан
      example: あには かいしゃいんです。
      exampleTranslation: Ах маань компанид ажилладаг.
    - word: にほんご
      reading: нихонго
      meaning: япон хэл
      example: これは にほんごの ほんです。
      exampleTranslation: Энэ бол япон хэлний ном.
