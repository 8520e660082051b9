kind: vocabulary
title: Хоол, ундаа
durationMinutes: 8
content:
  words:
    - word: 물
      reading: мүл
      meaning: ус
      example: 물 좀 주세요.
      exampleTranslation: Ус өгөөч.
    - word: 차
      reading: ча
      meaning: цай
      example: 따뜻한 차 있어요?
      exampleTranslation: Халуун цай байгаа юу?
    - word: 커피
      reading: копи
      meaning: кофе
      example: 커피 두 잔 주세요.
      exampleTranslation: Хоёр аяга кофе өгөөч.
    - word: 우유
      reading: үю
      meaning: сүү
      example: 오늘은 우유가 없어요.
      exampleTranslation: Өнөөдөр сүү байхгүй.
    - word: 빵
      reading: ббанг
      meaning: талх, нарийн боов
      example: 이 빵은 삼천 원이에요.
      exampleTranslation: Энэ талх гурван мянган вон.
    - word: 밥
      reading: бап
      meaning: агшаасан будаа; хоол
      example: 밥 한 그릇 더 주세요.
      exampleTranslation: Дахиад нэг аяга будаа өгөөч.
    - word: 고기
      reading: гуги
      meaning: мах
      example: 이거 무슨 고기예요?
      exampleTranslation: Энэ юуны мах вэ?
    - word: 김밥
      reading: гимбап
      meaning: кимбаб (замагт ороосон будаа)
      example: 점심은 김밥이에요.
      exampleTranslation: Өдрийн хоол маань кимбаб.
    - word: 만두
      reading: мандү
      meaning: банш, бууз
      example: 보즈는 몽골 만두예요.
      exampleTranslation: Бууз бол монгол мандү.
    - word: 맛있어요
      reading: машиссою
      meaning: амттай байна
      example: 불고기가 정말 맛있어요.
      exampleTranslation: Пулгоги үнэхээр амттай байна.
    - word: 매워요
      reading: мэвою
      meaning: халуун ногоотой байна
      example: 김치가 조금 매워요.
      exampleTranslation: Кимчи жаахан халуун ногоотой байна.
    - word: 얼마예요
      reading: олмаею
      meaning: ямар үнэтэй вэ
      example: 모두 얼마예요?
      exampleTranslation: Нийт хэд болох вэ?
    - word: 주세요
      reading: жүсэю
      meaning: өгөөч, өгнө үү
      example: 영수증 주세요.
      exampleTranslation: Баримт өгөөч.
    - word: 식당
      reading: шикдданг
      meaning: зоогийн газар, гуанз
      example: 여기는 학생 식당이에요.
      exampleTranslation: Энэ бол оюутны гуанз.
