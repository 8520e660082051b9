kind: grammar
title: 'Унших: үг нөхөх ба нотолгоо олох'
durationMinutes: 6
content:
  sections:
    - heading: Гурван төрлийн даалгавар
      body: >-
        2026 оны хэлбэрээр 30 орчим минутад 50 асуултад хариулна. Complete the Words нь үг нөхөх,
        Read in Daily Life нь зар, и-мэйл унших, Academic Passage нь 200 орчим үгтэй эх унших
        даалгавар. Үг нөхөх нэг эхэд 2–3 минут зарцуулбал бусдад нь цаг хүрнэ.
    - heading: Үгийг утга, дүрэм хоёроор нь нөх
      body: >-
        Эхний өгүүлбэр бүтэн байдаг тул сэдвийг тэндээс ойлго. Дараа нь хоёр үг тутмын нэгийн
        сүүлийн хагас дутуу байна. Ямар үгсийн аймаг орохыг тогтоогоод -s, -ed, -ing төгсгөл, үсгийн
        тоогоо шалга.
      examples:
        - text: Bees col____ nectar from flo____.
          translation: >-
            Bees collect nectar from flowers. Эхнийх нь үйл үг, дараагийнх нь олон тооны нэр үг.
      tip: Гацсан үгээ алгасаад өгүүлбэрээ дуусга. Дараах үгс нь ихэвчлэн сэжүүр өгдөг.
    - heading: Зар, и-мэйлд нөхцөлийг анзаар
      body: >-
        Хэн, хэнд, ямар зорилгоор бичсэнийг эхэлж тогтоо. Unless, only, by, except зэрэг жижиг үг
        хариултыг шийддэг.
      examples:
        - text: No refunds unless the class is canceled.
          translation: Хичээл цуцлагдсанаас бусад тохиолдолд төлбөр буцаахгүй.
    - heading: Эрдэм шинжилгээний эх
      body: >-
        Сонгосон хариултаа батлах өгүүлбэрийг эхээс заавал ол. “Why does the author mention” гэвэл
        жишээний өмнөх санааг хар. Үгийн утга асуувал сонголтоо өгүүлбэрт нь орлуулж унш.
  questions:
    - prompt: “Water free___ at zero degrees.” Дутуу гурван үсэг аль нь вэ?
      choices:
        - zed
        - zer
        - zes
      answer: zes
      explanation: Ерөнхий үнэнийг одоо цагаар хэлнэ. Water ганц тоотой тул freezes.
    - prompt: >-
        “Guests may use the pool only when accompanied by a member.” Зочин юу хийж болох вэ?
      choices:
        - Гишүүнтэй хамт сэлэх
        - Төлбөр төлөөд ганцаараа сэлэх
        - Гишүүний картаар ганцаараа орох
      answer: Гишүүнтэй хамт сэлэх
      explanation: Only when accompanied нь заавал хамт байх нөхцөлийг заана.
    - prompt: “Water is scarce in deserts, so plants store it.” Scarce ямар утгатай вэ?
      choices:
        - dirty
        - limited
        - warm
      answer: limited
      explanation: Ургамал ус нөөцөлдөг гэсэн үр дагавар нь ус ховор гэдгийг харуулна.
