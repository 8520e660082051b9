kind: vocabulary
title: Өдөр тутмын үйл үгс
durationMinutes: 8
content:
  words:
    - word: 가다
      reading: гада
      meaning: явах, очих (가요)
      example: 아침에 학교에 가요.
      exampleTranslation: Өглөө сургуульдаа явдаг.
    - word: 오다
      reading: уда
      meaning: ирэх (와요)
      example: 버스가 안 와요.
      exampleTranslation: Автобус ирэхгүй байна.
    - word: 먹다
      reading: мокдда
      meaning: идэх (먹어요)
      example: 열두 시에 점심을 먹어요.
      exampleTranslation: Арван хоёр цагт өдрийн хоолоо иддэг.
    - word: 마시다
      reading: машида
      meaning: уух (마셔요)
      example: 아버지는 우유차를 마셔요.
      exampleTranslation: Аав сүүтэй цай уудаг.
    - word: 일어나다
      reading: иронада
      meaning: босох (일어나요)
      example: 몇 시에 일어나요?
      exampleTranslation: Хэдэн цагт босдог вэ?
    - word: 자다
      reading: жада
      meaning: унтах (자요)
      example: 동생은 지금 자요.
      exampleTranslation: Дүү одоо унтаж байна.
    - word: 공부하다
      reading: гунгбүхада
      meaning: хичээл хийх, сурах (공부해요)
      example: 매일 한국어를 공부해요.
      exampleTranslation: Өдөр бүр солонгос хэл сурдаг.
    - word: 일하다
      reading: ирхада
      meaning: ажиллах (일해요)
      example: 형은 은행에서 일해요.
      exampleTranslation: Ах банканд ажилладаг.
    - word: 읽다
      reading: икдда
      meaning: унших (읽어요)
      example: 버스에서 책을 읽어요.
      exampleTranslation: Автобусанд ном уншдаг.
    - word: 보다
      reading: буда
      meaning: харах, үзэх (봐요)
      example: 저녁에 드라마를 봐요.
      exampleTranslation: Орой олон ангит кино үздэг.
    - word: 학교
      reading: хакггю
      meaning: сургууль
      example: 우리 학교는 광장 옆에 있어요.
      exampleTranslation: Манай сургууль талбайн хажууд байдаг.
    - word: 도서관
      reading: дусогван
      meaning: номын сан
      example: 도서관은 조용해요.
      exampleTranslation: Номын сан нам гүм байдаг.
    - word: 집
      reading: жип
      meaning: гэр, байшин
      example: 일요일에는 집에서 쉬어요.
      exampleTranslation: Ням гарагт гэртээ амардаг.
    - word: 아르바이트
      reading: арыбаиты
      meaning: цагийн ажил
      example: 카페에서 아르바이트를 해요.
      exampleTranslation: Кафед цагийн ажил хийдэг.
