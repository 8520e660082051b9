kind: reading
title: Юки гуанзанд
durationMinutes: 8
content:
  pages:
    - text: ここは だいがくの しょくどうです。ちいさい 店です。でも、安いです。ユキさんと サラさんの ひるごはんは いつも ここです。
      translation: >-
        Энэ бол их сургуулийн гуанз. Жижигхэн газар. Гэхдээ хямд. Юки, Сараа хоёр өдрийн хоолоо үргэлж энд
        иддэг.
      glossary:
        - word: ここ
          reading: коко
          meaning: энд, энэ газар
        - word: しょくどう
          reading: шокүдоо
          meaning: гуанз
        - word: ちいさい
          reading: чийсай
          meaning: жижиг
        - word: 店
          reading: みせ · мисэ
          meaning: дэлгүүр, цайны газар
        - word: 安い
          reading: やすい · ясүй
          meaning: хямд
        - word: ひるごはん
          reading: хирүгохан
          meaning: өдрийн хоол
        - word: いつも
          reading: ицүмо
          meaning: үргэлж
    - text: |-
        「サラさん、あれは なんですか。おおきい ギョーザですか。」
        「いいえ、あれは ホーショールです。なかは ひつじの 肉です。とても おいしいですよ。」
      translation: |-
        «Сараа, тэр юу вэ? Том гёоза юу?»
        «Үгүй, тэр бол хуушуур. Дотор нь хонины мах бий. Их амттай шүү.»
      glossary:
        - word: あれ
          reading: арэ
          meaning: тэр
        - word: なん
          reading: нан
          meaning: юу
        - word: おおきい
          reading: оокий
          meaning: том
        - word: ギョーザ
          reading: гёоза
          meaning: шарсан банш
        - word: ホーショール
          reading: хоошоорү
          meaning: хуушуур
        - word: なか
          reading: нака
          meaning: дотор
        - word: ひつじ
          reading: хицүжи
          meaning: хонь
        - word: 肉
          reading: にく · никү
          meaning: мах
        - word: とても
          reading: тотэмо
          meaning: маш
        - word: ですよ
          reading: дэс ё
          meaning: … шүү
    - text: |-
        ホーショールは ひとつ 三千トゥグルグです。お茶は 千トゥグルグです。
        「ホーショールを みっつと お茶を ひとつ ください。」
        ぜんぶで 一万トゥグルグです。
      translation: |-
        Хуушуур нэг нь гурван мянган төгрөг. Цай мянган төгрөг.
        «Гурван хуушуур, нэг цай өгнө үү.»
        Нийт арван мянган төгрөг боллоо.
      glossary:
        - word: 三千
          reading: さんぜん · санзэн
          meaning: гурван мянга
        - word: トゥグルグ
          reading: түгүрүгү
          meaning: төгрөг
        - word: お茶
          reading: おちゃ · оча
          meaning: цай
        - word: 千
          reading: せん · сэн
          meaning: мянга
        - word: みっつ
          reading: миццү
          meaning: гурван ширхэг
        - word: ぜんぶで
          reading: зэмбү дэ
          meaning: нийт
        - word: 一万
          reading: いちまん · ичиман
          meaning: арван мянга
    - text: |-
        「あれ？ この お茶は しろいです。そして、しょっぱいです！」
        「それは モンゴルの お茶です。ミルクと しおの お茶ですよ。」
        「おいしいです。もう ひとつ ください！」
      translation: |-
        «Хүүе? Энэ цай цагаан юм. Бас давслаг байна!»
        «Наадах чинь монгол цай. Сүү, давстай цай шүү.»
        «Амттай юм. Дахиад нэгийг өгнө үү!»
      glossary:
        - word: あれ？
          reading: арэ
          meaning: хүүе? (гайхахад)
        - word: しろい
          reading: широй
          meaning: цагаан
        - word: そして
          reading: соштэ
          meaning: бас, тэгээд
        - word: しょっぱい
          reading: шоппай
          meaning: давслаг, шорвог
        - word: ミルク
          reading: мирүкү
          meaning: сүү
        - word: しお
          reading: шио
          meaning: давс
        - word: もう ひとつ
          reading: моо хитоцү
          meaning: дахиад нэг
