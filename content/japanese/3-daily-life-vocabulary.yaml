kind: vocabulary
title: Өдөр тутмын үйл үг
durationMinutes: 10
content:
  words:
    - word: 起きます
      reading: おきます · окимас
      meaning: босох
      example: まいあさ 七時（しちじ）に 起きます。
      exampleTranslation: Өглөө бүр долоон цагт босдог.
    - word: 寝ます
      reading: ねます · нэмас
      meaning: унтах
      example: なんじに 寝ますか。
      exampleTranslation: Хэдэн цагт унтдаг вэ?
    - word: 食べます
      reading: たべます · табэмас
      meaning: идэх
      example: しょくどうで ツォイワンを 食べます。
      exampleTranslation: Гуанзанд цуйван иддэг.
    - word: 飲みます
      reading: のみます · номимас
      meaning: уух
      example: ははは お茶を 飲みます。
      exampleTranslation: Ээж цай уудаг.
    - word: 行きます
      reading: いきます · икимас
      meaning: явах, очих
      example: あした ダルハンへ 行きます。
      exampleTranslation: Маргааш Дархан руу явна.
    - word: 帰ります
      reading: かえります · каэримас
      meaning: буцах, харих
      example: バスで うちへ 帰ります。
      exampleTranslation: Автобусаар гэртээ харьдаг.
    - word: 見ます
      reading: みます · мимас
      meaning: үзэх, харах
      example: ともだちと えいがを 見ます。
      exampleTranslation: Найзтайгаа кино үзнэ.
    - word: 読みます
      reading: よみます · ёмимас
      meaning: унших
      example: としょかんで ほんを 読みます。
      exampleTranslation: Номын санд ном уншдаг.
    - word: 勉強します
      reading: べんきょうします · бэнкёо шимас
      meaning: хичээл хийх, сурах
      example: まいにち かんじを 勉強します。
      exampleTranslation: Өдөр бүр ханз сурдаг.
    - word: 働きます
      reading: はたらきます · хатаракимас
      meaning: ажиллах
      example: あねは あしたも ぎんこうで 働きます。
      exampleTranslation: Эгч маргааш ч бас банканд ажиллана.
    - word: 今日
      reading: きょう · кёо
      meaning: өнөөдөр
      example: 今日は やすみです。
      exampleTranslation: Өнөөдөр амралтын өдөр.
    - word: 明日
      reading: あした · ашта
      meaning: маргааш
      example: 明日は 働きません。
      exampleTranslation: Маргааш ажиллахгүй.
    - word: 昨日
      reading: きのう · киноо
      meaning: өчигдөр
      example: 昨日 アニメを 見ました。
      exampleTranslation: Өчигдөр анимэ үзсэн.
    - word: アルバイト
      reading: арүбайто
      meaning: цагийн ажил
      example: アルバイトは 五時（ごじ）からです。
      exampleTranslation: Цагийн ажил таван цагаас эхэлнэ.
