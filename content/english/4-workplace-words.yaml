kind: vocabulary
title: Ажил дээр хэрэглэх үгс
durationMinutes: 8
content:
  words:
    - word: colleague
      reading: /ˈkɒliːɡ/
      meaning: хамт ажилладаг хүн
      example: A colleague showed me around the office.
      exampleTranslation: Хамт ажилладаг хүн маань надад оффисоо танилцуулсан.
    - word: supervisor
      reading: /ˈsuːpəvaɪzə/
      meaning: ахлагч, шууд удирдлага
      example: Call your supervisor if you are ill.
      exampleTranslation: Өвдвөл ахлагч руугаа залгаарай.
    - word: client
      reading: /ˈklaɪənt/
      meaning: харилцагч, захиалагч
      example: The client wants a different colour.
      exampleTranslation: Захиалагч өөр өнгө хүсэж байна.
    - word: contract
      reading: /ˈkɒntrækt/
      meaning: гэрээ
      example: You should read the contract before you sign it.
      exampleTranslation: Гарын үсэг зурахаасаа өмнө гэрээгээ уншсан нь дээр.
    - word: probation period
      reading: /prəˈbeɪʃn ˌpɪəriəd/
      meaning: туршилтын хугацаа
      example: My probation period ends in May.
      exampleTranslation: Миний туршилтын хугацаа тавдугаар сард дуусна.
    - word: shift
      reading: /ʃɪft/
      meaning: ээлж
      example: Could we swap shifts on Friday?
      exampleTranslation: Баасан гарагт ээлжээ сольж болох уу?
    - word: overtime
      reading: /ˈəʊvətaɪm/
      meaning: илүү цаг
      example: We had to work overtime before Naadam.
      exampleTranslation: Бид наадмын өмнө илүү цагаар ажиллах хэрэгтэй болсон.
    - word: day off
      reading: /ˌdeɪ ˈɒf/
      meaning: амралтын өдөр, чөлөө
      example: May I take a day off for my exam?
      exampleTranslation: Шалгалтаа өгөхөөр нэг өдрийн чөлөө авч болох уу?
    - word: payslip
      reading: /ˈpeɪslɪp/
      meaning: цалингийн хуудас
      example: Your payslip shows how much tax you paid.
      exampleTranslation: Хэдий хэр татвар төлсөн чинь цалингийн хуудсанд харагдана.
    - word: attachment
      reading: /əˈtætʃmənt/
      meaning: хавсралт
      example: I can't open the attachment.
      exampleTranslation: Би хавсралтыг нээж чадахгүй байна.
    - word: postpone
      reading: /pəˈspəʊn/
      meaning: хойшлуулах
      example: Can we postpone the meeting until three?
      exampleTranslation: Хурлаа гурван цаг хүртэл хойшлуулж болох уу?
    - word: feedback
      reading: /ˈfiːdbæk/
      meaning: санал сэтгэгдэл, үнэлгээ
      example: Could you give me some feedback on my design?
      exampleTranslation: Миний загварт саналаа хэлж өгөхгүй юу?
    - word: in charge of
      reading: /ɪn ˈtʃɑːdʒ əv/
      meaning: хариуцсан
      example: Who is in charge of this project?
      exampleTranslation: Энэ төслийг хэн хариуцаж байгаа вэ?
    - word: promotion
      reading: /prəˈməʊʃn/
      meaning: албан тушаал ахих
      example: She got a promotion after one year.
      exampleTranslation: Тэр нэг жилийн дараа албан тушаал ахисан.
