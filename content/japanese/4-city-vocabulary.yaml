kind: vocabulary
title: Хот, байрлал, шинж чанар
durationMinutes: 10
content:
  words:
    - word: 町
      reading: まち · мачи
      meaning: хот, суурин
      example: エルデネトは きれいな 町です。
      exampleTranslation: Эрдэнэт бол үзэсгэлэнтэй хот.
    - word: 駅
      reading: えき · эки
      meaning: галт тэрэгний буудал
      example: 駅は どこですか。
      exampleTranslation: Галт тэрэгний буудал хаана вэ?
    - word: 銀行
      reading: ぎんこう · гинкоо
      meaning: банк
      example: 銀行は 九時（くじ）からです。
      exampleTranslation: Банк есөн цагаас ажиллана.
    - word: 広場
      reading: ひろば · хироба
      meaning: талбай
      example: 広場に こどもが います。
      exampleTranslation: Талбай дээр хүүхэд байна.
    - word: 山
      reading: やま · яма
      meaning: уул
      example: まちの みなみに 山が あります。
      exampleTranslation: Хотын урд талд уул бий.
    - word: 右
      reading: みぎ · миги
      meaning: баруун тал
      example: トイレは 右に あります。
      exampleTranslation: Ариун цэврийн өрөө баруун талд бий.
    - word: 左
      reading: ひだり · хидари
      meaning: зүүн тал
      example: 左の たてものは ホテルです。
      exampleTranslation: Зүүн талын барилга бол зочид буудал.
    - word: 前
      reading: まえ · маэ
      meaning: өмнө
      example: えきの 前に タクシーが あります。
      exampleTranslation: Буудлын өмнө такси бий.
    - word: となり
      reading: тонари
      meaning: хажууд, зэргэлдээ
      example: うちの となりは パンやです。
      exampleTranslation: Манай хажууд талхны дэлгүүр бий.
    - word: 近い
      reading: ちかい · чикай
      meaning: ойр
      example: りょうは だいがくから 近いです。
      exampleTranslation: Дотуур байр сургуулиас ойрхон.
    - word: 遠い
      reading: とおい · тоой
      meaning: хол
      example: くうこうは 遠いです。
      exampleTranslation: Нисэх буудал хол.
    - word: 寒い
      reading: さむい · самүй
      meaning: хүйтэн (цаг агаар)
      example: 一月（いちがつ）は とても 寒いです。
      exampleTranslation: Нэгдүгээр сард их хүйтэн.
    - word: 静か
      reading: しずか · шизүка
      meaning: нам гүм (な тэмдэг нэр)
      example: ここは 静かな こうえんです。
      exampleTranslation: Энэ бол нам гүм цэцэрлэгт хүрээлэн.
    - word: にぎやか
      reading: нигияка
      meaning: хөл хөдөлгөөнтэй (な тэмдэг нэр)
      example: ナラントールは にぎやかです。
      exampleTranslation: Нарантуул зах хөл ихтэй.
