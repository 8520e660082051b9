kind: reading
title: Батын завгүй өдөр
durationMinutes: 10
content:
  pages:
    - text: わたしは まいあさ 六時に おきます。パンを 食べます。お茶を 飲みます。七時に バスで 大学へ 行きます。
      translation: >-
        Би өглөө бүр зургаан цагт босдог. Талх иддэг. Цай уудаг. Долоон цагт автобусаар их сургууль руугаа
        явдаг.
      glossary:
        - word: まいあさ
          reading: майаса
          meaning: өглөө бүр
        - word: 六時に
          reading: ろくじに · рокүжи ни
          meaning: зургаан цагт
        - word: おきます
          reading: окимас
          meaning: босдог
        - word: 食べます
          reading: たべます · табэмас
          meaning: иддэг
        - word: お茶
          reading: おちゃ · оча
          meaning: цай
        - word: 飲みます
          reading: のみます · номимас
          meaning: уудаг
        - word: 七時に
          reading: しちじに · шичижи ни
          meaning: долоон цагт
        - word: バスで
          reading: басү дэ
          meaning: автобусаар
        - word: 大学へ
          reading: だいがくへ · дайгакү э
          meaning: их сургууль руу
        - word: 行きます
          reading: いきます · икимас
          meaning: явдаг
    - text: ウランバートルの あさは くるまが おおいです。うちから 大学まで 一時間 かかります。バスの なかで 日本語を 聞きます。バスは わたしの きょうしつです。
      translation: >-
        Улаанбаатарт өглөө машин их байдаг. Гэрээс сургууль хүртэл нэг цаг явна. Автобусанд япон хэл сонсдог.
        Автобус бол миний хичээлийн танхим.
      glossary:
        - word: あさ
          reading: аса
          meaning: өглөө
        - word: くるま
          reading: күрүма
          meaning: машин
        - word: おおい
          reading: оой
          meaning: олон, их
        - word: うちから
          reading: үчи кара
          meaning: гэрээс
        - word: 大学まで
          reading: だいがくまで · дайгакү мадэ
          meaning: их сургууль хүртэл
        - word: 一時間
          reading: いちじかん · ичижикан
          meaning: нэг цагийн хугацаа
        - word: かかります
          reading: какаримас
          meaning: (хугацаа) зарцуулагдана
        - word: 日本語
          reading: にほんご · нихонго
          meaning: япон хэл
        - word: 聞きます
          reading: ききます · кикимас
          meaning: сонсдог
        - word: きょうしつ
          reading: кёошицү
          meaning: анги, танхим
    - text: じゅぎょうは 二時に おわります。それから、カフェで アルバイトを します。まいにち コーヒーを つくります。でも、わたしは コーヒーを 飲みません。
      translation: >-
        Хичээл хоёр цагт тардаг. Дараа нь кафед цагийн ажил хийдэг. Өдөр бүр кофе чанадаг. Гэхдээ би өөрөө
        кофе уудаггүй.
      glossary:
        - word: じゅぎょう
          reading: жүгёо
          meaning: хичээл
        - word: 二時に
          reading: にじに · нижи ни
          meaning: хоёр цагт
        - word: おわります
          reading: оваримас
          meaning: дуусдаг
        - word: それから
          reading: сорэкара
          meaning: дараа нь
        - word: アルバイト
          reading: арүбайто
          meaning: цагийн ажил
        - word: まいにち
          reading: майничи
          meaning: өдөр бүр
        - word: つくります
          reading: цүкүримас
          meaning: хийдэг, бэлтгэдэг
        - word: 飲みません
          reading: のみません · номимасэн
          meaning: уудаггүй
    - text: >-
        きのう、カフェに 日本人の おきゃくさんが 来ました。わたしは はじめて しごとで 日本語を 話しました。おきゃくさんは「じょうずですね」と いいました。よる、十二時まで べんきょうしました。
      translation: >-
        Өчигдөр кафед япон үйлчлүүлэгч ирсэн. Би анх удаа ажил дээрээ японоор ярьсан. Үйлчлүүлэгч «Сайн
        ярьж байна шүү» гэсэн. Орой нь арван хоёр цаг хүртэл хичээлээ хийсэн.
      glossary:
        - word: きのう
          reading: киноо
          meaning: өчигдөр
        - word: 日本人
          reading: にほんじん · нихонжин
          meaning: япон хүн
        - word: おきゃくさん
          reading: окякүсан
          meaning: үйлчлүүлэгч
        - word: 来ました
          reading: きました · кимашта
          meaning: ирсэн
        - word: はじめて
          reading: хажимэтэ
          meaning: анх удаа
        - word: しごと
          reading: шигото
          meaning: ажил
        - word: 日本語
          reading: にほんご · нихонго
          meaning: япон хэл
        - word: 話しました
          reading: はなしました · ханашимашта
          meaning: ярьсан
        - word: じょうず
          reading: жоозү
          meaning: сайн, чадварлаг
        - word: いいました
          reading: иймашта
          meaning: хэлсэн
        - word: よる
          reading: ёрү
          meaning: орой, шөнө
        - word: 十二時
          reading: じゅうにじ · жүүнижи
          meaning: арван хоёр цаг
        - word: べんきょうしました
          reading: бэнкёо шимашта
          meaning: хичээл хийсэн
