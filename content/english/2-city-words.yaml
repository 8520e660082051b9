kind: vocabulary
title: Хотоор явахад
durationMinutes: 8
content:
  words:
    - word: traffic jam
      reading: /ˈtræfɪk dʒæm/
      meaning: замын түгжрэл
      example: There was a traffic jam on Peace Avenue.
      exampleTranslation: Энхтайваны өргөн чөлөөнд түгжрэлтэй байсан.
    - word: rush hour
      reading: /ˈrʌʃ aʊə/
      meaning: оргил цаг
      example: The buses are full during rush hour.
      exampleTranslation: Оргил цагаар автобус дүүрэн байдаг.
    - word: fare
      reading: /feə/
      meaning: замын хөлс
      example: I paid the fare with my card.
      exampleTranslation: Би замын хөлсөө картаараа төлсөн.
    - word: get off
      reading: /ɡet ˈɒf/
      meaning: (автобуснаас) буух
      example: Get off at the next stop.
      exampleTranslation: Дараагийн буудал дээр буугаарай.
    - word: miss
      reading: /mɪs/
      meaning: (унаанаас) хоцрох; санах
      example: Hurry, or we will miss the last bus.
      exampleTranslation: Хурдлаарай, эс тэгвэл сүүлийн автобуснаас хоцорно.
    - word: crossroads
      reading: /ˈkrɒsrəʊdz/
      meaning: дөрвөн замын уулзвар
      example: Turn left at the crossroads.
      exampleTranslation: Уулзвар дээр зүүн тийш эргээрэй.
    - word: opposite
      reading: /ˈɒpəzɪt/
      meaning: эсрэг талд
      example: The pharmacy is opposite the bank.
      exampleTranslation: Эмийн сан банкны эсрэг талд бий.
    - word: go straight
      reading: /ɡəʊ ˈstreɪt/
      meaning: чигээрээ явах
      example: Go straight until you see the square.
      exampleTranslation: Талбай харагдтал чигээрээ яваарай.
    - word: crowded
      reading: /ˈkraʊdɪd/
      meaning: хүн ихтэй, шахцалдсан
      example: The market was crowded before Tsagaan Sar.
      exampleTranslation: Цагаан сарын өмнө зах хүн ихтэй байсан.
    - word: slippery
      reading: /ˈslɪpəri/
      meaning: халтиргаатай
      example: Be careful, the steps are slippery.
      exampleTranslation: Болгоомжтой, шат халтиргаатай байна.
    - word: get lost
      reading: /ɡet ˈlɒst/
      meaning: төөрөх
      example: I got lost on my first day in the city.
      exampleTranslation: Би хотод ирсэн эхний өдрөө төөрсөн.
    - word: wallet
      reading: /ˈwɒlɪt/
      meaning: түрийвч
      example: Keep your wallet in an inside pocket.
      exampleTranslation: Түрийвчээ дотор халаасандаа хийж яваарай.
    - word: receipt
      reading: /rɪˈsiːt/
      meaning: төлбөрийн баримт
      example: Could I have a receipt, please?
      exampleTranslation: Баримтаа авч болох уу?
    - word: on time
      reading: /ɒn ˈtaɪm/
      meaning: цагтаа
      example: We left early and arrived on time.
      exampleTranslation: Бид эрт гараад цагтаа очсон.
