kind: reading
title: Юкигийн захидал
durationMinutes: 10
content:
  pages:
    - text: おかあさん、おげんきですか。ウランバートルは 大きい 町です。まんなかに ひろい 広場が あります。いつも 人が たくさん います。とても にぎやかです。
      translation: >-
        Ээж ээ, сайн уу? Улаанбаатар бол том хот. Голд нь уужим талбай бий. Үргэлж олон хүн байдаг. Их хөл
        хөдөлгөөнтэй.
      glossary:
        - word: おかあさん
          reading: окаасан
          meaning: ээж (дуудахад)
        - word: おげんきですか
          reading: огэнки дэс ка
          meaning: сайн сууж байна уу
        - word: 大きい
          reading: おおきい · оокий
          meaning: том
        - word: 町
          reading: まち · мачи
          meaning: хот
        - word: まんなか
          reading: маннака
          meaning: гол, төв
        - word: ひろい
          reading: хирой
          meaning: уужим
        - word: 広場
          reading: ひろば · хироба
          meaning: талбай
        - word: 人
          reading: ひと · хито
          meaning: хүн
        - word: たくさん
          reading: такүсан
          meaning: олон
    - text: >-
        わたしの りょうは 大学の となりに あります。ふゆは とても 寒いです。けさは マイナス 三十どでした。でも、へやの なかは 寒くないです。おおさかの うちより あたたかいですよ。
      translation: >-
        Миний дотуур байр сургуулийн хажууд байдаг. Өвөл их хүйтэн. Өнөө өглөө хасах гучин хэм байлаа. Гэхдээ
        өрөөн дотор хүйтэн биш. Осака дахь гэрээс маань дулаахан шүү.
      glossary:
        - word: りょう
          reading: рёо
          meaning: дотуур байр
        - word: 大学
          reading: だいがく · дайгакү
          meaning: их сургууль
        - word: ふゆ
          reading: фүю
          meaning: өвөл
        - word: 寒い
          reading: さむい · самүй
          meaning: хүйтэн
        - word: けさ
          reading: кэса
          meaning: өнөө өглөө
        - word: 三十ど
          reading: さんじゅうど · санжүүдо
          meaning: гучин хэм
        - word: でした
          reading: дэшта
          meaning: байсан
        - word: へや
          reading: хэя
          meaning: өрөө
        - word: 寒くない
          reading: さむくない · самүкүнай
          meaning: хүйтэн биш
        - word: より
          reading: ёри
          meaning: -аас (харьцуулахад)
        - word: あたたかい
          reading: ататакай
          meaning: дулаан
    - text: >-
        せんしゅう、サラさんと ザイサンの おかに のぼりました。かいだんは ながかったです。でも、けしきは きれいでした。おかの きたに トーラ川が あります。みなみに ボグド山が あります。
      translation: >-
        Өнгөрсөн долоо хоногт Сараатай Зайсан толгойд гарсан. Шат нь урт байлаа. Гэхдээ үзэмж нь сайхан
        байсан. Толгойн хойд талд Туул гол бий. Урд талд нь Богд уул бий.
      glossary:
        - word: せんしゅう
          reading: сэншүү
          meaning: өнгөрсөн долоо хоног
        - word: おか
          reading: ока
          meaning: толгой, дов
        - word: のぼりました
          reading: ноборимашта
          meaning: өгссөн, гарсан
        - word: かいだん
          reading: кайдан
          meaning: шат
        - word: ながかった
          reading: нагакатта
          meaning: урт байсан
        - word: けしき
          reading: кэшики
          meaning: үзэмж
        - word: きた
          reading: кита
          meaning: хойд зүг
        - word: トーラ川
          reading: トーラがわ · Тоора-гава
          meaning: Туул гол
        - word: みなみ
          reading: минами
          meaning: өмнө зүг
        - word: ボグド山
          reading: ボグドさん · Богүдо-сан
          meaning: Богд уул
    - text: |-
        なつに サラさんの おばあさんの ゲルへ 行きます。そこに 店は ありません。でも、うまと ひつじが います。よるは 静かです。おかあさんも いっしょに 行きませんか。
        ユキより
      translation: |-
        Зун Сараагийн эмээгийнд очно. Тэнд дэлгүүр байхгүй. Гэхдээ морь, хонь бий. Шөнөдөө нам гүм. Ээж ээ, та хамт явах уу?
        Юкигээс
      glossary:
        - word: なつ
          reading: нацү
          meaning: зун
        - word: おばあさん
          reading: обаасан
          meaning: эмээ
        - word: ゲル
          reading: гэрү
          meaning: монгол гэр
        - word: 行きます
          reading: いきます · икимас
          meaning: очно
        - word: そこ
          reading: соко
          meaning: тэнд
        - word: 店
          reading: みせ · мисэ
          meaning: дэлгүүр
        - word: うま
          reading: үма
          meaning: морь
        - word: 静か
          reading: しずか · шизүка
          meaning: нам гүм
        - word: いっしょに
          reading: ишшо ни
          meaning: хамт
        - word: 行きませんか
          reading: いきませんか · икимасэн ка
          meaning: явах уу? (урих хэлбэр)
