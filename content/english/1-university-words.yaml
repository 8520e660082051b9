kind: vocabulary
title: Их сургуулийн үгс
durationMinutes: 8
content:
  words:
    - word: lecture
      reading: /ˈlektʃə/
      meaning: лекц
      example: The history lecture starts at 9:20.
      exampleTranslation: Түүхийн лекц 9:20-д эхэлдэг.
    - word: timetable
      reading: /ˈtaɪmteɪbl/
      meaning: хичээлийн хуваарь
      example: My new timetable has no classes on Friday.
      exampleTranslation: Миний шинэ хуваарьт баасан гарагт хичээл алга.
    - word: major
      reading: /ˈmeɪdʒə/
      meaning: үндсэн мэргэжил
      example: Her major is mining engineering.
      exampleTranslation: Тэр уул уурхайн инженерийн мэргэжлээр сурдаг.
    - word: semester
      reading: /sɪˈmestə/
      meaning: хичээлийн улирал
      example: I am taking six courses this semester.
      exampleTranslation: Би энэ улиралд зургаан хичээл үзэж байгаа.
    - word: assignment
      reading: /əˈsaɪnmənt/
      meaning: даалгавар, бие даалт
      example: We are doing this assignment in pairs.
      exampleTranslation: Бид энэ бие даалтыг хоёр хоёроороо хийж байна.
    - word: deadline
      reading: /ˈdedlaɪn/
      meaning: эцсийн хугацаа
      example: The deadline is Monday at noon.
      exampleTranslation: Эцсийн хугацаа нь даваа гарагийн 12 цаг.
    - word: hand in
      reading: /hænd ˈɪn/
      meaning: хураалгах
      example: Please hand in your essays after class.
      exampleTranslation: Хичээлийн дараа эсээгээ хураалгаарай.
    - word: attend
      reading: /əˈtend/
      meaning: (хичээлд) суух, оролцох
      example: He attends every seminar.
      exampleTranslation: Тэр семинар бүрд суудаг.
    - word: grade
      reading: /ɡreɪd/
      meaning: дүн
      example: I need a good grade in statistics.
      exampleTranslation: Би статистикийн хичээлд сайн дүн авах хэрэгтэй.
    - word: scholarship
      reading: /ˈskɒləʃɪp/
      meaning: сургалтын тэтгэлэг
      example: The scholarship covers books and housing.
      exampleTranslation: Тэтгэлэгт ном, байрны зардал багтдаг.
    - word: tuition
      reading: /tjuˈɪʃn/
      meaning: сургалтын төлбөр
      example: My parents pay half of my tuition.
      exampleTranslation: Аав ээж маань сургалтын төлбөрийн минь хагасыг төлдөг.
    - word: dormitory
      reading: /ˈdɔːmətri/
      meaning: дотуур байр
      example: Our dormitory closes at eleven.
      exampleTranslation: Манай дотуур байр арван нэгэн цагт хаадаг.
    - word: borrow
      reading: /ˈbɒrəʊ/
      meaning: (бусдаас) зээлэх, түр авах
      example: Can I borrow your calculator?
      exampleTranslation: Тооны машиныг чинь түр авч болох уу?
    - word: graduate
      reading: /ˈɡrædʒueɪt/
      meaning: сургууль төгсөх
      example: Most students graduate in June.
      exampleTranslation: Ихэнх оюутан зургадугаар сард төгсдөг.
