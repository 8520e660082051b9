kind: reading
title: Сөүлийн гудамжны гуанз
durationMinutes: 7
content:
  pages:
    - text: |-
        울란바토르에는 서울 거리가 있어요. 그 거리에 작은 한국 식당이 있어요.

        오늘은 제 생일이에요. 그래서 지민 씨하고 저는 지금 이 식당에 있어요.
      translation: |-
        Улаанбаатарт Сөүлийн гудамж бий. Тэр гудамжинд нэг жижигхэн солонгос гуанз байдаг.

        Өнөөдөр миний төрсөн өдөр. Тиймээс Жимин бид хоёр одоо энэ гуанзанд байна.
      glossary:
        - word: 거리
          reading: гори
          meaning: гудамж
        - word: 작은
          reading: жагын
          meaning: жижиг
        - word: 식당
          reading: шикдданг
          meaning: гуанз, зоогийн газар
        - word: 오늘
          reading: уныл
          meaning: өнөөдөр
        - word: 생일
          reading: сэнгил
          meaning: төрсөн өдөр
        - word: 그래서
          reading: гырэсо
          meaning: тиймээс
        - word: 지금
          reading: жигым
          meaning: одоо
    - text: |-
        "여기요! 김치찌개는 매워요?"
        "네, 조금 매워요."
        "그럼 불고기 주세요. 그리고 만두 네 개하고 물 한 병 주세요."
      translation: |-
        «Зөөгч өө! Кимчитэй шөл халуун ногоотой юу?»
        «Тийм ээ, жаахан халуун ногоотой.»
        «Тэгвэл пулгоги өгөөч. Бас дөрвөн бууз, нэг лонх ус өгөөч.»
      glossary:
        - word: 여기요
          reading: ёгию
          meaning: зөөгч дуудах үг («энд байна»)
        - word: 김치찌개
          reading: гимчижжигэ
          meaning: кимчитэй шөл
        - word: 매워요
          reading: мэвою
          meaning: халуун ногоотой
        - word: 조금
          reading: жугым
          meaning: жаахан
        - word: 그럼
          reading: гыром
          meaning: тэгвэл
        - word: 불고기
          reading: бүлгуги
          meaning: пулгоги, амталж шарсан мах
        - word: 네 개
          reading: нэ гэ
          meaning: дөрвөн ширхэг
        - word: 한 병
          reading: хан бёнг
          meaning: нэг лонх
    - text: |-
        그런데 식탁에 국도 있어요.
        "이거는 우리 음식이 아니에요."
        "미역국이에요. 생일 선물이에요!"

        미역국은 한국의 생일 음식이에요. 아주 맛있어요.
      translation: |-
        Гэтэл ширээн дээр бас шөл байна.
        «Энэ бидний хоол биш ээ.»
        «Далайн замагтай шөл. Төрсөн өдрийн бэлэг!»

        Замагтай шөл бол Солонгост төрсөн өдрөөр иддэг хоол. Их амттай.
      glossary:
        - word: 그런데
          reading: гырондэ
          meaning: гэтэл
        - word: 식탁
          reading: шиктак
          meaning: хоолны ширээ
        - word: 국도
          reading: гүкдду
          meaning: шөл ч бас (국 + 도)
        - word: 음식
          reading: ымшик
          meaning: хоол
        - word: 미역국
          reading: миёкггүк
          meaning: далайн замагтай шөл
        - word: 선물
          reading: сонмүл
          meaning: бэлэг
        - word: 한국의
          reading: хангүгэ
          meaning: Солонгосын
        - word: 맛있어요
          reading: машиссою
          meaning: амттай
    - text: |-
        "모두 얼마예요?"
        "사만 투그릭이에요."

        아, 제 가방에 지갑이 없어요! 지갑은 기숙사에 있어요.
        "괜찮아요. 저는 카드가 있어요. 사라 씨, 생일 축하해요!"
      translation: |-
        «Нийт хэд болох вэ?»
        «Дөчин мянган төгрөг.»

        Өө, цүнхэнд маань түрийвч алга! Түрийвч дотуур байранд байгаа.
        «Зүгээр ээ. Надад карт бий. Сараа, төрсөн өдрийн мэнд хүргэе!»
      glossary:
        - word: 모두
          reading: мудү
          meaning: нийт, бүгд
        - word: 사만
          reading: саман
          meaning: дөчин мянга (дөрвөн түм)
        - word: 투그릭
          reading: түгырик
          meaning: төгрөг
        - word: 가방
          reading: габанг
          meaning: цүнх
        - word: 지갑
          reading: жигап
          meaning: түрийвч
        - word: 괜찮아요
          reading: гвэнчанаю
          meaning: зүгээр
        - word: 축하해요
          reading: чүкахэю
          meaning: баяр хүргэе
