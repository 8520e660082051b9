kind: grammar
title: Байнга хийдэг үү, одоо хийж байна уу?
durationMinutes: 10
content:
  sections:
    - heading: Үйл үг хоёрдугаарт орно
      body:
        'Монгол хэлэнд үйл үг өгүүлбэрийн төгсгөлд ордог: «Би эдийн засаг судалдаг». Англи хэлэнд эзэн биеийн (өгүүлэгдэхүүний) яг араас орно: хэн → яадаг → юуг → хаана → хэзээ. Тийн ялгалын нөхцөл бараг байхгүй
        тул үгийн дараалал солигдвол утга нь өөрчлөгддөг.'
      examples:
        - text: I study economics.
          translation: Би эдийн засаг судалдаг.
        - text: We play basketball in the gym on Fridays.
          translation: Бид баасан гараг бүр заалд сагс тоглодог.
      tip:
        Монголоор «Маргааш очно» гээд эзэн биеэ орхиж болдог. Англи хүүрнэх өгүүлбэрт I, she, it гэх
        мэт эзэн бие заавал хэрэгтэй.
    - heading: 'Present Simple: «-даг, -дэг»'
      body:
        'Зуршил, хуваарь, үргэлж үнэн байдаг зүйлийг энэ цагаар хэлнэ. Монгол хэлний «-даг» бүх биед
        адилхан байдаг бол англи хэлэнд he, she, it-ийн дараах үйл үг -s эсвэл -es авна: work →
        works, go → goes, study → studies. Have нь has болно.'
      examples:
        - text: I usually walk to university.
          translation: Би ихэвчлэн сургууль руугаа алхдаг.
        - text: My sister studies at night.
          translation: Эгч маань шөнө хичээлээ хийдэг.
        - text: The library opens at eight.
          translation: Номын сан найман цагт онгойдог.
      tip:
        'Always (үргэлж), usually (ихэвчлэн), never (хэзээ ч үгүй) нь үндсэн үйл үгийн өмнө, харин am,
        is, are-ын ард орно: I never run. I am never late.'
    - heading: 'Үгүйсгэх, асуух: do ба does'
      body:
        Бид «-гүй», «уу, үү»-г үгийн ард нэмдэг. Англи хэлэнд туслах үйл үг do (he, she, it-тэй бол
        does) хэрэглэнэ. Үгүйсгэхдээ don't, doesn't-ийг үйл үгийн өмнө, асуухдаа do, does-ыг эзэн
        биеийн өмнө тавина. Does орсон бол үндсэн үйл үг -s авахгүй.
      examples:
        - text: He doesn't live in the dormitory.
          translation: Тэр дотуур байранд амьдардаггүй.
        - text: Do you have classes on Saturday?
          translation: Чи бямба гарагт хичээлтэй байдаг уу?
        - text: Where does she work?
          translation: Тэр хаана ажилладаг вэ?
    - heading: 'Present Continuous: «-ж байна»'
      body:
        Яг одоо, эсвэл ойрын өдрүүдэд түр үргэлжилж буй үйлийг am / is / are + үйл үг-ing хэлбэрээр
        хэлнэ. Монгол хэлний «-ж» нь -ing, «байна» нь am, is, are-тай дүйнэ. I-тай am; he, she, it-тэй
        is; you, we, they-тэй are хэрэглэнэ.
      examples:
        - text: I am waiting for the bus.
          translation: Би автобус хүлээж байна.
        - text: She is staying with her aunt this month.
          translation: Тэр энэ сард нагац эгчийндээ байж байгаа.
        - text: Are you doing your homework?
          translation: Чи гэрийн даалгавраа хийж байна уу?
      tip:
        '«Ойлгож байна», «хүсэж байна» гэдгийг -ing-ээр орчуулахгүй. Know, understand, want, need зэрэг
        төлөв заасан үйл үгийг Present Simple-ээр хэлнэ: I understand.'
  questions:
    - prompt: My brother ___ at a bank.
      choices:
        - work
        - working
        - works
        - are working
      answer: works
      explanation: My brother гэдэг нь he тул байнгын үйлд -s залгана.
    - prompt: Please be quiet. We ___ a test right now.
      choices:
        - take
        - are taking
        - is taking
        - takes
      answer: are taking
      explanation: Right now нь «яг одоо» гэсэн үг. We-тэй are + -ing хэрэглэнэ.
    - prompt: ___ Saraa speak Korean?
      choices:
        - Do
        - Is
        - Are
        - Does
      answer: Does
      explanation: Сараа бол she. Speak гэсэн үйл үгтэй асуултыг does-оор эхэлнэ.
    - prompt: «Би ойлгохгүй байна» гэдгийг англиар яаж хэлэх вэ?
      choices:
        - I don't understand.
        - I not understand.
        - I doesn't understand.
        - I am not understand.
      answer: I don't understand.
      explanation: Understand төлөв заадаг тул Present Simple-ээр хэлнэ. I-тай don't хэрэглэнэ.
    - prompt: Үгийн дараалал нь зөв өгүүлбэрийг сонгоорой.
      choices:
        - She tea always drinks.
        - She always drinks tea.
        - She drinks always tea.
        - Always she tea drinks.
      answer: She always drinks tea.
      explanation: Эзэн бие → always → үйл үг → тусагдахуун гэсэн дараалалтай.
