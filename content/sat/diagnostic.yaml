kind: test
title: Түвшин тогтоох богино сорил
durationMinutes: 14
content:
  exam: sat
  format: diagnostic
  sections:
    - skill: readingWriting
      title: Унших, бичих
      minutes: 6
      instructions: >-
        Асуулт бүр өөрийн богино эхтэй. Эхийг уншаад хамгийн тохирох нэг хариултыг сонгоно уу. Буруу хариултад
        оноо хасахгүй.
      groups:
        - passage: >-
            Early maps of the river were drawn from travelers' memories and often contradicted one another.
            Satellite images have since allowed cartographers to ______ these disagreements and produce a
            single accurate chart.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical and precise word or phrase?
              options:
                - preserve
                - resolve
                - anticipate
                - conceal
              answer: resolve
              explanation: >-
                Нэг үнэн зөв зураг гаргасан гэдэг нь зөрүүг шийдсэн (resolve) гэсэн үг. Зөрүүг нуух (conceal)
                нь зургийг үнэн зөв болгохгүй.
        - passage: >-
            Beavers are often blamed for flooding fields, but their dams can benefit farmers. By slowing streams,
            the dams let spring meltwater soak into the ground. That water seeps back out during the summer,
            keeping streams flowing and pastures green when rain is rare.
          questions:
            - type: choice
              prompt: Which choice best states the main idea of the text?
              options:
                - Beavers prefer to live in streams that flow beside pastures.
                - Beaver dams can help farms by storing water for dry periods.
                - Beaver dams cause more damage in spring than in summer.
                - Farmers have learned to build dams by observing beavers.
              answer: Beaver dams can help farms by storing water for dry periods.
              explanation: >-
                But-ийн дараах «can benefit farmers» нь гол санаа. Үлдсэн хэсэг хаврын ус хөрсөнд шингэж, зун
                эргэн гардгийг тайлбарлана.
        - passage: >-
            A certain ink was first manufactured in 1860. A letter bearing the date 1835 has been found to
            be written entirely in that ink, on paper that was made in the 1830s. It follows that ______
          questions:
            - type: choice
              prompt: Which choice most logically completes the text?
              options:
                - the letter was written later than its date indicates.
                - the ink was in common use earlier than was believed.
                - the paper was made after the ink was first produced.
                - the letter's author was involved in making the ink.
              answer: the letter was written later than its date indicates.
              explanation: >-
                Бэх 1860 оноос өмнө байгаагүй тул захиаг 1835 онд бичсэн байх боломжгүй. Хуучин цаасан дээр
                хожим бичиж болно.
        - passage: >-
            The first section of the trail follows the ______ second climbs steeply through a larch forest
            to the summit.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - river the
                - river, while, the
                - river; the
                - river, the
              answer: river; the
              explanation: >-
                Хоёр тал нь тус бүр эзэн, өгүүлэхүүнтэй бие даасан өгүүлбэр тул цэгтэй таслалаар холбоно. Дан
                таслал хангалтгүй.
        - passage: >-
            The museum's directors worried that few people would attend an exhibition devoted to buttons.
            ______ the show drew the largest crowds in the museum's history.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical transition?
              options:
                - Therefore,
                - In addition,
                - Specifically,
                - However,
              answer: However,
              explanation: Цөөн хүн ирнэ гэж санаа зовсон ч эсрэгээрээ болсон тул зөрчил заасан However тохирно.
    - skill: math
      title: Математик
      minutes: 8
      instructions: >-
        Тооны машин ашиглаж болно. Хариугаа бичих бодлогод бутархай (7/2) эсвэл аравтын бутархай (3.5) хэлбэрээр
        5 хүртэл, сөрөг бол 6 хүртэл тэмдэгт оруулна. Нэгж бичихгүй.
      groups:
        - questions:
            - type: choice
              prompt: >-
                A gym charges a $20 registration fee plus $6 per visit. Tuya has paid $104 in all. How many
                visits has she paid for?
              options:
                - '14'
                - '16'
                - '17'
                - '21'
              answer: '14'
              explanation: 20 + 6n = 104 тул 6n = 84, n = 14.
            - type: choice
              prompt: >-
                In a class, 18 students study Japanese. These students make up 40% of the class. How many students
                in the class do not study Japanese?
              options:
                - '22'
                - '27'
                - '30'
                - '45'
              answer: '27'
              explanation: Нийт 18 ÷ 0.4 = 45 оюутан. Япон хэл үздэггүй нь 45 − 18 = 27.
            - type: number
              prompt: |-
                y = 2x − 1
                3x + 2y = 26

                The solution to the given system of equations is (x, y). What is the value of y?
              acceptedAnswers:
                - '7'
              explanation: Орлуулбал 3x + 2(2x − 1) = 26, 7x = 28, x = 4. Тэгвэл y = 7.
            - type: choice
              prompt: A square has a diagonal of length 10. What is the area of the square?
              options:
                - '20'
                - '25'
                - '40'
                - '50'
              answer: '50'
              explanation: Талыг s гэвэл Пифагорын теоремоор 2s² = 100. Талбай s² = 50.
            - type: choice
              prompt: >-
                The function f is defined by f(x) = (x − 2)(x + 8). For what value of x does f(x) reach its
                minimum?
              options:
                - −25
                - −8
                - −3
                - '3'
              answer: −3
              explanation: >-
                Параболын орой хоёр тэгийнхээ дунд байна: (2 + (−8))/2 = −3. −25 нь функцийн хамгийн бага утга
                өөрөө.
