kind: test
title: 'Унших дасгал: гурван төрлийн даалгавар'
durationMinutes: 11
content:
  exam: toefl
  format: drill
  sections:
    - skill: reading
      title: Унших
      minutes: 11
      instructions: >-
        Дутуу үсгийг нөхөж, эхүүдийг уншаад асуултад хариулаарай. Үг нөхөхдөө зөвхөн дутуу үсгүүдийг
        бичнэ.
      groups:
        - title: 'Complete the Words: Volcanic soil'
          instructions: Fill in the missing letters in the paragraph.
          passage: >-
            Living near a volcano is dangerous, yet millions of people choose to do so. One rea___
            is th__ volcanic a__ contains mine____ which pla___ need. Ov__ time, i_ breaks do__ and
            fo___ extremely ri__ soil. Farmers on the Indonesian island of Java, for example, can
            often harvest rice more than once a year from the same fields.
          questions:
            - type: wordCompletion
              prompt: … One rea___ is …
              prefix: rea
              missingLetterCount: 3
              answer: son
              explanation: “One reason is” нь өмнөх өгүүлбэрийн сонголтын шалтгааныг эхлүүлнэ.
            - type: wordCompletion
              prompt: … is th__ volcanic …
              prefix: th
              missingLetterCount: 2
              answer: at
              explanation: Is-ийн дараах бүтэн өгүүлбэрийг that холбоно.
            - type: wordCompletion
              prompt: … volcanic a__ contains …
              prefix: a
              missingLetterCount: 2
              answer: sh
              explanation: Volcanic ash нь галт уулын үнс.
            - type: wordCompletion
              prompt: … contains mine____ which …
              prefix: mine
              missingLetterCount: 4
              answer: rals
              explanation: Үнсэнд агуулагддаг, ургамалд хэрэгтэй бодис бол minerals.
            - type: wordCompletion
              prompt: … which pla___ need. …
              prefix: pla
              missingLetterCount: 3
              answer: nts
              explanation: Need үйл үг -s аваагүй тул өгүүлэгдэхүүн нь олон тооны plants.
            - type: wordCompletion
              prompt: … need. Ov__ time, …
              prefix: Ov
              missingLetterCount: 2
              answer: er
              explanation: Over time нь цаг хугацааны явцад гэсэн хэллэг.
            - type: wordCompletion
              prompt: … time, i_ breaks …
              prefix: i
              missingLetterCount: 1
              answer: t
              explanation: It нь тоологддоггүй ash-ийг орлож, breaks-тэй тохирно.
            - type: wordCompletion
              prompt: … breaks do__ and …
              prefix: do
              missingLetterCount: 2
              answer: wn
              explanation: Break down нь задрах гэсэн хэллэг үйл үг.
            - type: wordCompletion
              prompt: … and fo___ extremely …
              prefix: fo
              missingLetterCount: 3
              answer: rms
              explanation: Breaks-тэй зэрэгцсэн тул forms мөн -s авна.
            - type: wordCompletion
              prompt: … extremely ri__ soil. …
              prefix: ri
              missingLetterCount: 2
              answer: ch
              explanation: Rich soil нь үржил шимтэй хөрс. Дараах ургацын жишээ үүнийг батална.
        - title: 'Read in Daily Life: A sign'
          instructions: Read the text and answer the questions.
          passage: >-
            LAUNDRY ROOM


            Machines no longer accept coins. Pay with the CampusWash app, which will also alert you
            when your load is done. Clothes left for more than 15 minutes after a cycle ends may be
            moved to the baskets by other residents. If a machine stops early, report its number in
            the app for an automatic credit. Please do not call the front desk.
          questions:
            - type: choice
              prompt: What may happen if a resident returns 30 minutes after a cycle ends?
              options:
                - The clothes may be in a basket.
                - The app may charge an extra fee.
                - The machine may start again.
                - The clothes may be at the front desk.
              answer: The clothes may be in a basket.
              explanation: “Left for more than 15 minutes ... may be moved to the baskets” гэсэн.
            - type: choice
              prompt: The app can be used for all of the following EXCEPT
              options:
                - paying for a wash
                - reserving a machine
                - receiving a notification
                - reporting a problem
              answer: reserving a machine
              explanation: Pay, alert, report гурвыг дурдсан. Машин урьдчилан захиалах тухай байхгүй.
        - title: 'Read an Academic Passage: Keystone species'
          instructions: Read the passage and answer the questions.
          passage: >-
            In the 1960s, the ecologist Robert Paine began removing sea stars from a stretch of
            rocky shore in Washington State. Sea stars were not especially numerous there, and he
            left a neighboring stretch untouched for comparison. The results were dramatic. Freed
            from their main predator, mussels spread across the rocks and crowded out other
            organisms. Within a few years, the number of species on the cleared site had fallen by
            about half.


            Paine called the sea star a keystone species, after the single stone at the top of an
            arch that keeps the others in place. The term refers to an organism whose influence is
            out of proportion to its abundance. His work challenged the prevailing assumption that
            communities are controlled mainly from below, by the supply of plants and nutrients, and
            that predators merely live on the surplus.


            The concept has proved attractive to conservationists, since protecting one species may
            preserve many. Yet it must be applied with care. The same sea star has little effect at
            sites where shifting sand regularly buries the mussels. Being a keystone, it seems, is a
            role that a species plays in a particular setting, not a permanent characteristic.
          questions:
            - type: choice
              prompt: Why did Paine leave one stretch of shore untouched?
              options:
                - To protect a rare population of mussels
                - To provide a home for the removed animals
                - To measure the movement of the sand
                - To see what happened when sea stars remained
              answer: To see what happened when sea stars remained
              explanation: >-
                “Untouched for comparison” буюу далайн одтой талбайг одгүй талбайтай харьцуулахын
                тулд.
            - type: choice
              prompt: Why did the number of species fall?
              options:
                - Sea stars ate most of the other animals.
                - The supply of nutrients was reduced.
                - Mussels took over the available space.
                - New predators moved onto the rocks.
              answer: Mussels took over the available space.
              explanation: “Mussels spread across the rocks and crowded out other organisms” гэсэн.
            - type: choice
              prompt: The word “prevailing” in the passage is closest in meaning to
              options:
                - recently formed
                - widely accepted
                - poorly expressed
                - carefully tested
              answer: widely accepted
              explanation: >-
                Prevailing assumption нь тухайн үед нийтээр хүлээн зөвшөөрсөн, Paine-ий эсэргүүцсэн
                үзэл.
            - type: choice
              prompt: Which of the following would best fit the definition of a keystone species?
              options:
                - A scarce animal on which many others depend
                - A common grass that covers an entire plain
                - A rare bird whose loss changes very little
                - A large fish that is found in every ocean
              answer: A scarce animal on which many others depend
              explanation: >-
                “Influence is out of proportion to its abundance” буюу цөөн атлаа нөлөө ихтэй байх
                ёстой.
            - type: choice
              prompt: Why does the author mention shifting sand?
              options:
                - To identify a growing threat to sea stars
                - To explain why Paine’s experiment was ended
                - To describe how mussels escape from predators
                - To show that a species’ importance varies by place
              answer: To show that a species’ importance varies by place
              explanation: >-
                Элстэй газар мөнөөх од “has little effect” тул энэ үүрэг орчноос хамаардаг гэж
                дүгнэсэн.
