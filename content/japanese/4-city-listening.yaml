kind: listening
title: Музей хаана байна вэ?
durationMinutes: 8
content:
  introduction: >-
    Япон жуулчин Сүхбаатарын талбай дээр Сараагаас зам асууж байна. Яриаг нэг хоолой уншина; жуулчин эхэлнэ.
    Түлхүүр үг: はくぶつかん (хакүбүцүкан) музей, どこ (доко) хаана, みぎ (миги) баруун, ひだり (хидари) зүүн, となり
    (тонари) хажууд, ぎんこう (гинкоо) банк, なか (нака) дотор, ごふん (гофүн) таван минут.
  audio:
    file: 4-city-listening.mp3
    rate: 0.85
    lines:
      - voice: ja
        speaker: Жуулчин
        text: すみません。はくぶつかんは どこに ありますか。
        translation: Уучлаарай, музей хаана байдаг вэ?
        pauseSeconds: 1
        pronunciation: すみません。博物館はどこにありますか？
      - voice: ja
        speaker: Сараа
        text: あそこに しろい ホテルが ありますね。はくぶつかんは あの ホテルの ひだりです。
        translation: Тэнд цагаан зочид буудал байна даа. Музей тэр буудлын зүүн талд бий.
        pauseSeconds: 1
        pronunciation: あそこに白いホテルがありますね。博物館は、あのホテルの左です。
      - voice: ja
        speaker: Жуулчин
        text: とおいですか。
        translation: Хол уу?
        pauseSeconds: 1
        pronunciation: 遠いですか？
      - voice: ja
        speaker: Сараа
        text: いいえ、とおくないです。あるいて 五分です。
        translation: Үгүй, хол биш. Алхаад таван минут.
        pauseSeconds: 1
        pronunciation: いいえ、遠くないです。歩いて五分です。
      - voice: ja
        speaker: Жуулчин
        text: ちかくに カフェが ありますか。
        translation: Ойрхон кафе бий юу?
        pauseSeconds: 1
        pronunciation: 近くにカフェがありますか？
      - voice: ja
        speaker: Сараа
        text: はい。はくぶつかんの なかには ありませんが、ぎんこうの となりに あります。しずかな カフェですよ。
        translation: Бий. Музей дотор байхгүй ч банкны хажууд бий. Нам гүм кафе шүү.
        pauseSeconds: 1
        pronunciation: はい。博物館の中にはありませんが、銀行の隣にあります。静かなカフェですよ。
      - voice: ja
        speaker: Жуулчин
        text: どうも ありがとうございます。
        translation: Маш их баярлалаа.
        pauseSeconds: 1
        pronunciation: どうもありがとうございます。
  questions:
    - prompt: Музей хаана байна вэ?
      choices:
        - Зочид буудлын ард
        - Зочид буудлын баруун талд
        - Зочид буудлын зүүн талд
        - Зочид буудлын дотор
      answer: Зочид буудлын зүүн талд
      explanation: Сараа «ホテルの ひだり» гэсэн. ひだり нь зүүн, みぎ нь баруун.
    - prompt: Музей хүртэл хэр удаан алхах вэ?
      choices:
        - 10 минут
        - 5 минут
        - 50 минут
        - 15 минут
      answer: 5 минут
      explanation: «あるいて ごふん» нь алхаад таван минут гэсэн үг.
    - prompt: Кафе хаана байна вэ?
      choices:
        - Банкны дотор
        - Банкны хажууд
        - Буудлын өмнө
        - Музейн дотор
      answer: Банкны хажууд
      explanation: Музей дотор байхгүй (ありません), «ぎんこうの となり» буюу банкны хажууд бий.
