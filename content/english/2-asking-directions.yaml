kind: listening
title: Жуулчинд зам заах
durationMinutes: 7
content:
  introduction: Сүхбаатарын талбай дээр нэг жуулчин Сараагаас зам асууж байна. Тэр хаашаа явах гэж
    байгаа, яаж очих ёстойг сонсоорой.
  audio:
    file: 2-asking-directions.mp3
    rate: 0.85
    lines:
      - voice: en-male
        speaker: Tourist
        text: Excuse me, do you speak English? I think I'm lost.
        translation: Уучлаарай, та англиар ярьдаг уу? Би төөрчих шиг боллоо.
      - voice: en-female
        speaker: Saraa
        text: Yes, I do. Where do you want to go?
        translation: Ярьдаг аа. Та хаашаа явах гэсэн юм бэ?
      - voice: en-male
        speaker: Tourist
        text: To the State Department Store. I was following the map when my phone died.
        translation: Улсын их дэлгүүр рүү. Газрын зураг дагаад явж байтал утасны цэнэг дуусчихлаа.
      - voice: en-female
        speaker: Saraa
        text: It's not far. Can you see the post office on the corner? Turn right there, onto Peace Avenue.
        translation:
          Хол биш ээ. Булан дахь шууданг харж байна уу? Тэнд баруун гар тийшээ эргээд Энхтайваны
          өргөн чөлөөнд ороорой.
      - voice: en-male
        speaker: Tourist
        text: Right at the post office. And then?
        translation: Шуудан дээр баруун тийш. Тэгээд?
      - voice: en-female
        speaker: Saraa
        text: Go straight for about fifteen minutes. It's a big building on your right.
        translation: Арван таван минут орчим чигээрээ яваарай. Баруун гар талд чинь том барилга байгаа.
      - voice: en-male
        speaker: Tourist
        text: Should I take a bus or a taxi?
        translation: Автобус юм уу таксинд суух уу?
      - voice: en-female
        speaker: Saraa
        text: No, it's rush hour. Yesterday my bus took forty minutes to get there. Walking is faster.
        translation:
          Хэрэггүй, оргил цаг болж байна. Өчигдөр миний суусан автобус тэнд хүрэх гэж дөчин минут
          явсан. Алхсан нь хурдан.
      - voice: en-male
        speaker: Tourist
        text: Good. I bought a hat this morning, but I still need gloves. I left mine on the train.
        translation:
          За. Би өглөө малгай авсан ч бээлий хэрэгтэй байна. Өөрийнхөө бээлийг галт тэргэнд
          мартчихсан.
      - voice: en-female
        speaker: Saraa
        text: You'll find some there. And be careful, the street is very slippery today.
        translation: Тэндээс олдоно оо. Болгоомжтой яваарай, өнөөдөр гудамж их халтиргаатай байна.
  questions:
    - prompt: Жуулчин яагаад төөрсөн бэ?
      choices:
        - Буруу буудал дээр буусан
        - Утасны цэнэг нь дууссан
        - Газрын зургаа гээсэн
        - Хаягаа мартсан
      answer: Утасны цэнэг нь дууссан
      explanation: «My phone died» гэдэг нь утасны цэнэг дууссан гэсэн ярианы хэллэг.
    - prompt: Шуудан дээр очоод яах ёстой вэ?
      choices:
        - Зүүн гар тийш эргэнэ
        - Автобусанд сууна
        - Буцаж алхана
        - Баруун гар тийш эргэнэ
      answer: Баруун гар тийш эргэнэ
      explanation: Сараа «Turn right there» гэсэн. Right нь баруун, left нь зүүн.
    - prompt: Алхвал хэр удах вэ?
      choices:
        - 15 минут орчим
        - 5 минут орчим
        - 40 минут орчим
        - 50 минут орчим
      answer: 15 минут орчим
      explanation: Fifteen (15) гэж хэлсэн. Fifty (50)-тай андуурахгүйн тулд төгсгөлийн «-teen»-ийг
        сонсоорой. 40 минут нь автобусных.
    - prompt: Сараа яагаад унаанд суухыг зөвлөөгүй вэ?
      choices:
        - Хөлс нь үнэтэй учраас
        - Зам түгжрэлтэй цаг учраас
        - Тийшээ автобус явдаггүй учраас
        - Зам хаалттай учраас
      answer: Зам түгжрэлтэй цаг учраас
      explanation: «It's rush hour… Walking is faster» буюу оргил цагаар алхсан нь хурдан гэсэн.
    - prompt: Жуулчин юу худалдаж авах гэж байна вэ?
      choices:
        - Малгай
        - Цэнэглэгч
        - Бээлий
        - Галт тэрэгний тасалбар
      answer: Бээлий
      explanation: Малгайгаа өглөө авчихсан (bought). Одоо «I still need gloves» гэж байна.
