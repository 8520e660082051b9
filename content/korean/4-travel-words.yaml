kind: vocabulary
title: Амралт, аяллын үгс
durationMinutes: 8
content:
  words:
    - word: 어제
      reading: ожэ
      meaning: өчигдөр
      example: 어제 눈이 많이 왔어요.
      exampleTranslation: Өчигдөр их цас орсон.
    - word: 내일
      reading: нэил
      meaning: маргааш
      example: 내일 시험이 있어요.
      exampleTranslation: Маргааш шалгалттай.
    - word: 주말
      reading: жүмал
      meaning: амралтын өдөр (бямба, ням)
      example: 주말에 복드산에 갈 거예요.
      exampleTranslation: Амралтын өдрөөр Богд ууланд гарна.
    - word: 방학
      reading: бангхак
      meaning: сургуулийн амралт
      example: 여름 방학은 유월에 시작해요.
      exampleTranslation: Зуны амралт зургаадугаар сард эхэлдэг.
    - word: 여행
      reading: ёхэнг
      meaning: аялал
      example: 홉스골 여행은 어땠어요?
      exampleTranslation: Хөвсгөлийн аялал ямар байв?
    - word: 가족
      reading: гажук
      meaning: гэр бүл
      example: 우리 가족은 다섯 명이에요.
      exampleTranslation: Манайх ам бүл тавуулаа.
    - word: 날씨
      reading: налши
      meaning: цаг агаар
      example: 오늘은 날씨가 좋아요.
      exampleTranslation: Өнөөдөр цаг агаар сайхан байна.
    - word: 기차
      reading: гича
      meaning: галт тэрэг
      example: 기차로 다르항에 갔어요.
      exampleTranslation: Галт тэргээр Дархан явсан.
    - word: 비행기
      reading: бихэнгги
      meaning: онгоц
      example: 비행기 표가 너무 비싸요.
      exampleTranslation: Онгоцны тийз хэтэрхий үнэтэй байна.
    - word: 사진
      reading: сажин
      meaning: гэрэл зураг
      example: 광장에서 사진을 찍었어요.
      exampleTranslation: Талбай дээр зураг авсан.
    - word: 만나다
      reading: маннада
      meaning: уулзах (만나요)
      example: 토요일에 친구를 만날 거예요.
      exampleTranslation: Бямба гарагт найзтайгаа уулзана.
    - word: 사다
      reading: сада
      meaning: худалдаж авах (사요)
      example: 캐시미어 장갑을 샀어요.
      exampleTranslation: Ноолууран бээлий авсан.
    - word: 타다
      reading: тада
      meaning: (унаанд) суух, унах (타요)
      example: 낙타를 타고 싶어요.
      exampleTranslation: Тэмээ унамаар байна.
    - word: 재미있다
      reading: жэмиитдда
      meaning: хөгжилтэй, сонирхолтой (재미있어요)
      example: 나담 축제가 재미있었어요.
      exampleTranslation: Наадам сонирхолтой байсан.
