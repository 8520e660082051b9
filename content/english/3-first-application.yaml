kind: reading
title: Туршлагагүй гэж үү?
durationMinutes: 9
content:
  pages:
    - text: >-
        Khulan has studied marketing for three years, but she has never had a job. One evening she
        sees this advertisement:


        "A travel company in Ulaanbaatar is hiring a part-time assistant. You will answer customers'
        emails and manage our social media. Good English is required. Experience is an advantage.
        Apply by 15 March."
      translation: >-
        Хулан гурван жил маркетингаар сурч байгаа ч хэзээ ч ажил хийж үзээгүй. Нэг орой тэр ийм зар
        харав:


        «Улаанбаатар дахь аяллын компани цагийн туслах ажилтан авна. Та үйлчлүүлэгчдийн и-мэйлд
        хариулж, манай сошиал хуудсыг хөтөлнө. Англи хэлний сайн мэдлэг шаардлагатай. Туршлагатай
        бол давуу тал болно. Анкетаа 3-р сарын 15-ны дотор илгээнэ үү.»
      glossary:
        - word: has never had
          meaning: хэзээ ч байгаагүй, хийж үзээгүй
        - word: advertisement
          meaning: зар
        - word: hiring
          meaning: ажилд авч байгаа (hire)
        - word: part-time
          meaning: цагийн (ажил)
        - word: manage
          meaning: хөтлөх, удирдах
        - word: required
          meaning: шаардлагатай
        - word: advantage
          meaning: давуу тал
        - word: Apply by
          meaning: …-ны дотор анкет илгээх
    - text: >-
        "I can't apply," she tells her cousin Bilguun. "My CV is empty."


        Bilguun has worked in human resources since 2022. "It says 'an advantage', not 'required',"
        he points out. "Have you ever organised anything?"


        "Only a book fair for our student club. About three hundred people came. And I have run the
        club's page for a year."
      translation: >-
        «Би анкет өгч чадахгүй ээ. CV маань хоосон» гэж тэр үеэл Билгүүндээ хэлэв.


        Билгүүн 2022 оноос хойш хүний нөөцийн чиглэлээр ажиллаж байгаа. «Энд „шаардлагатай“ биш,
        „давуу тал“ гэсэн байна шүү дээ. Чи ямар нэг юм зохион байгуулж үзсэн үү?» гэв.


        «Оюутны клубийнхээ номын яармагийг л зохион байгуулсан. Гурван зуу орчим хүн ирсэн. Бас
        клубийнхээ хуудсыг нэг жил хөтөлж байна.»
      glossary:
        - word: empty
          meaning: хоосон
        - word: cousin
          meaning: үеэл
        - word: human resources
          meaning: хүний нөөц
        - word: since
          meaning: …-аас хойш
        - word: points out
          meaning: анхааруулж хэлэх (point out)
        - word: organised
          meaning: зохион байгуулсан (organise)
        - word: book fair
          meaning: номын яармаг
        - word: have run
          meaning: хөтөлж ирсэн (run)
    - text: >-
        "That is experience," says Bilguun. "Employers want evidence. Don't write 'I am
        responsible'. Write what you did, and add numbers."


        Khulan deletes her first draft and starts again:


        "Organised a book fair for 300 visitors. Increased the club's followers from 400 to 1,500 in
        one year."
      translation: >-
        «Тэр чинь туршлага шүү дээ. Ажил олгогчид нотолгоо хүсдэг. „Би хариуцлагатай“ гэж битгий
        бич. Юу хийснээ тоотой нь бич» гэж Билгүүн хэлэв.


        Хулан анхны нооргоо устгаад дахин эхлэв:


        «300 зочинтой номын яармаг зохион байгуулсан. Клубийн дагагчдыг нэг жилд 400-гаас 1,500
        болгож өсгөсөн.»
      glossary:
        - word: experience
          meaning: туршлага
        - word: Employers
          meaning: ажил олгогчид (employer)
        - word: evidence
          meaning: нотолгоо
        - word: responsible
          meaning: хариуцлагатай
        - word: draft
          meaning: ноорог
        - word: Increased
          meaning: өсгөсөн (increase)
        - word: followers
          meaning: дагагчид (follower)
    - text: >-
        Then she writes a short email:


        "Dear Ms Oyun,

        I would like to apply for the position of part-time assistant. I am a third-year marketing
        student, and I am available every afternoon. I have attached my CV. I look forward to
        hearing from you.

        Kind regards,

        Khulan"


        Three days later, her phone rings. They want to meet her.
      translation: >-
        Дараа нь тэр богино и-мэйл бичив:


        «Эрхэм Оюун танаа,

        Би цагийн туслах ажилтны ажлын байранд анкет илгээж байна. Би маркетингийн гуравдугаар
        курсийн оюутан бөгөөд өдөр бүр үдээс хойш ажиллах боломжтой. CV-гээ хавсаргав. Таны хариуг
        хүлээж байя.

        Хүндэтгэсэн,

        Хулан»


        Гурав хоногийн дараа утас нь дуугарав. Түүнтэй уулзахыг хүсжээ.
      glossary:
        - word: would like to
          meaning: …-хыг хүсэж байна (эелдэг)
        - word: position
          meaning: ажлын байр, албан тушаал
        - word: available
          meaning: боломжтой, завтай
        - word: attached
          meaning: хавсаргасан (attach)
        - word: look forward to
          meaning: тэсэн ядан хүлээх; араас нь -ing орно
        - word: Kind regards
          meaning: хүндэтгэсэн (захидлын төгсгөл)
        - word: rings
          meaning: дуугарах (ring)
