kind: grammar
title: 'Унших: False ба Not Given-ийг ялгах'
durationMinutes: 6
content:
  sections:
    - heading: Цагаа хуваарил
      body: >-
        60 минутад гурван эх уншиж, 40 асуултад хариулна. Асуулт бүр нэг оноотой тул нэг дээр нь
        хоёр минутаас илүү бүү саат. Эхлээд гарчиг, догол мөр бүрийн эхлэлийг гүйлгэж хараад юу
        хаана байгааг баримжаал.
      tip: Буруу хариултад оноо хасдаггүй. Нэг ч асуулт хоосон бүү үлдээ.
    - heading: Ижил үг биш, ижил утга хай
      body: >-
        Асуулт эхийн санааг өөр үгээр хэлдэг. Нэр, он, тоогоор хэрэгтэй хэсгээ олоод, тэр хавийн
        хоёр гурван өгүүлбэрийг анхааралтай унш.
      examples:
        - text: The cost fell sharply. = It became much cheaper.
          translation: Үг нь өөр боловч хоёулаа үнэ их буурсныг хэлж байна.
    - heading: True, False, Not Given
      body: >-
        Эх тухайн санааг баталж байвал True, эсрэгээр нь хэлж байвал False. Аль нь ч биш бол Not
        Given. Өөрийн мэдлэгээр бүү нөх. “The museum opened in 1990 and is free to enter” гэсэн
        эхээр жишээ авъя.
      examples:
        - text: Visitors do not have to pay.
          translation: 'True: free to enter гэж баталсан.'
        - text: The museum opened in 1985.
          translation: 'False: эхэд 1990 гэсэн.'
        - text: The museum is popular.
          translation: 'Not Given: хэр олон хүн үздэгийг хэлээгүй.'
    - heading: Гарчиг тааруулах, үг нөхөх
      body: >-
        Гарчиг нь нэг жишээг бус, догол мөрийг бүхэлд нь хамрах ёстой. Сонголтоо харахаас өмнө гол
        санааг нь өөрөө хэлж үз. Нөхөх үгийг эхээс хэлбэрийг нь өөрчлөлгүй хуулаад, өгүүлбэр дүрмийн
        хувьд зөв болсон эсэхийг шалга.
  questions:
    - prompt: >-
        Эх: “Most of the workers were local.” Өгүүлбэр: “All of the workers came from abroad.”
      choices:
        - 'False'
        - 'True'
        - Not Given
      answer: 'False'
      explanation: Ихэнх нь нутгийнх гэдэг нь бүгд гадаадаас ирсэн гэдэгтэй зөрчилдөнө.
    - prompt: >-
        Эх: “The bridge took six years to build.” Өгүүлбэр: “The work took longer than planned.”
      choices:
        - 'True'
        - Not Given
        - 'False'
      answer: Not Given
      explanation: Хэдэн жилд барихаар төлөвлөснийг хэлээгүй тул харьцуулах боломжгүй.
    - prompt: “Few residents objected” гэдэгтэй аль нь ижил утгатай вэ?
      choices:
        - A lot of local people complained.
        - Nobody was consulted.
        - There was little opposition.
      answer: There was little opposition.
      explanation: Few нь бараг үгүй, object нь эсэргүүцэх гэсэн утгатай.
