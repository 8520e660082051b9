kind: vocabulary
title: Ажлын зар, CV-гийн үгс
durationMinutes: 8
content:
  words:
    - word: vacancy
      reading: /ˈveɪkənsi/
      meaning: сул ажлын байр
      example: The hotel has a vacancy for a receptionist.
      exampleTranslation: Тэр зочид буудалд угтах ажилтны сул орон тоо бий.
    - word: apply for
      reading: /əˈplaɪ fə/
      meaning: анкет илгээх, хүсэлт гаргах
      example: I have applied for three jobs this week.
      exampleTranslation: Би энэ долоо хоногт гурван ажилд анкет илгээлээ.
    - word: internship
      reading: /ˈɪntɜːnʃɪp/
      meaning: дадлага
      example: She did a summer internship at a bank.
      exampleTranslation: Тэр зуны амралтаараа банканд дадлага хийсэн.
    - word: part-time
      reading: /ˌpɑːt ˈtaɪm/
      meaning: цагийн, хагас цагийн
      example: A part-time job helps me pay the rent.
      exampleTranslation: Цагийн ажил түрээсээ төлөхөд минь нэмэр болдог.
    - word: employer
      reading: /ɪmˈplɔɪə/
      meaning: ажил олгогч
      example: My employer pays for English lessons.
      exampleTranslation: Ажил олгогч маань англи хэлний сургалтын төлбөрийг төлдөг.
    - word: experience
      reading: /ɪkˈspɪəriəns/
      meaning: туршлага
      example: Do you have any experience in sales?
      exampleTranslation: Та борлуулалтын туршлагатай юу?
    - word: skill
      reading: /skɪl/
      meaning: ур чадвар
      example: Clear writing is a useful skill.
      exampleTranslation: Ойлгомжтой бичих нь хэрэгтэй ур чадвар.
    - word: requirement
      reading: /rɪˈkwaɪəmənt/
      meaning: шаардлага
      example: A driving licence is the only requirement.
      exampleTranslation: Ганц шаардлага нь жолооны үнэмлэх.
    - word: salary
      reading: /ˈsæləri/
      meaning: цалин
      example: The salary is two million tugriks a month.
      exampleTranslation: Цалин нь сарын хоёр сая төгрөг.
    - word: cover letter
      reading: /ˈkʌvə ˌletə/
      meaning: CV-д хавсаргах захидал
      example: Keep your cover letter under one page.
      exampleTranslation: Хавсаргах захидлаа нэг нүүрт багтаагаарай.
    - word: reference
      reading: /ˈrefrəns/
      meaning: тодорхойлолт; тодорхойлох хүн
      example: My teacher has written me a reference.
      exampleTranslation: Багш маань надад тодорхойлолт бичиж өгсөн.
    - word: strength
      reading: /streŋθ/
      meaning: давуу тал
      example: My main strength is that I learn quickly.
      exampleTranslation: Хурдан сурдаг нь миний гол давуу тал.
    - word: reliable
      reading: /rɪˈlaɪəbl/
      meaning: найдвартай
      example: We need a reliable person to open the shop.
      exampleTranslation: Дэлгүүрээ онгойлгож байх найдвартай хүн бидэнд хэрэгтэй.
    - word: hire
      reading: /ˈhaɪə/
      meaning: ажилд авах
      example: They hired two students last month.
      exampleTranslation: Тэд өнгөрсөн сард хоёр оюутан ажилд авсан.
