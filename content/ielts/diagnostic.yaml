kind: test
title: Түвшин тогтоох сорил
durationMinutes: 15
content:
  exam: ielts
  format: diagnostic
  sections:
    - skill: listening
      title: Сонсох
      minutes: 5
      instructions: >-
        Бичлэг бүрийг эхлүүлэхээсээ өмнө асуултуудыг нь уншаарай. Жинхэнэ шалгалтад бичлэг нэг л
        удаа явдаг. Үгийн хязгаар хэтэрсэн, үсгийн алдаатай хариулт оноо авахгүй.
      groups:
        - title: Reporting a lost bag
          instructions: >-
            Complete the notes with ONE WORD AND/OR A NUMBER for each answer. Then choose the
            correct answer for the last two questions.
          audio:
            file: diagnostic.mp3
            lines:
              - voice: en-male
                speaker: Narrator
                text: >-
                  You will hear a woman telephoning a bus company. First, look at questions one to
                  six.
                pauseSeconds: 10
              - voice: en-male
                speaker: Man
                text: City Buses, lost property.
              - voice: en-female
                speaker: Woman
                text: Hello. I think I left my bag on one of your buses, at about half past eight.
              - voice: en-male
                speaker: Man
                text: Which route was that?
              - voice: en-female
                speaker: Woman
                text: I normally catch the 19, but it was late, so this morning I took the 27.
                pronunciation: >-
                  I normally catch the nineteen, but it was late, so this morning I took the twenty
                  seven.
              - voice: en-male
                speaker: Man
                text: And can you describe the bag?
              - voice: en-female
                speaker: Woman
                text: >-
                  It's a small backpack. It looks black from a distance, but it's actually grey,
                  with red straps.
              - voice: en-male
                speaker: Man
                text: Anything valuable inside? A wallet, or a phone?
              - voice: en-female
                speaker: Woman
                text: >-
                  Luckily, those were in my coat. But there's a notebook, and my sister's camera.
                  She'll be furious if I've lost it.
              - voice: en-male
                speaker: Man
                text: Let me take your name, and I'll check.
              - voice: en-female
                speaker: Woman
                text: It's Clare Hewlett. H-E-W-L-E-T-T.
                pronunciation: It's Clare Hewlett. H; E; W; L; E; T; T.
              - voice: en-male
                speaker: Man
                text: >-
                  Thank you. Well, you're in luck. The driver found it under a seat. His bus has
                  gone out again, but he's left it at the main depot. We keep things for a week, and
                  after that they go to the police station.
              - voice: en-female
                speaker: Woman
                text: >-
                  What a relief! I'll come this afternoon. Is there a charge? And I'm afraid I've
                  thrown my ticket away.
              - voice: en-male
                speaker: Man
                text: >-
                  That doesn't matter, and we stopped charging last year. We just need to see
                  something with your name and photograph on it.
          questions:
            - type: text
              prompt: 'Bus number: ______'
              wordLimit: 1
              acceptedAnswers:
                - '27'
                - twenty-seven
              explanation: “This morning I took the 27” гэсэн. 19 бол түүний ердийн суудаг автобус.
            - type: text
              prompt: 'Colour of the bag: ______'
              wordLimit: 1
              acceptedAnswers:
                - grey
                - gray
              explanation: “It’s actually grey” гэсэн. Холоос хар харагддаг, оосор нь улаан.
            - type: text
              prompt: 'Contents: a notebook and a ______'
              wordLimit: 1
              acceptedAnswers:
                - camera
              explanation: >-
                “There’s a notebook, and my sister’s camera” гэсэн. Түрийвч нь халаасанд нь байсан.
            - type: text
              prompt: 'Passenger’s surname: ______'
              wordLimit: 1
              acceptedAnswers:
                - Hewlett
              explanation: Овгоо “H-E-W-L-E-T-T” гэж үсэглэсэн. Төгсгөлд нь хоёр T бий.
            - type: choice
              prompt: Where is the bag now?
              options:
                - at the police station
                - at the main depot
                - on the same bus
              answer: at the main depot
              explanation: >-
                “He’s left it at the main depot” гэсэн. Долоо хоногт эзэн нь ирэхгүй бол л цагдаад
                шилжүүлнэ.
            - type: choice
              prompt: What must the woman bring to collect the bag?
              options:
                - proof of identity
                - her bus ticket
                - a small cash payment
              answer: proof of identity
              explanation: >-
                “Something with your name and photograph on it” гэдэг нь биеийн байцаалт. Тасалбар,
                төлбөр шаардахгүй.
    - skill: reading
      title: Унших
      minutes: 10
      instructions: >-
        Эхийг уншаад асуултад хариулаарай. Нөхөх үгийг эхээс яг хэвээр нь авна. Буруу хариултад оноо
        хасахгүй.
      groups:
        - title: Harvesting fog
          instructions: >-
            Choose TRUE if the statement agrees with the passage, FALSE if it contradicts the
            passage, or NOT GIVEN if there is no information on it. Then complete the sentences with
            ONE WORD ONLY from the passage, and choose the correct answer for the last three
            questions.
          passage: >-
            Along the coast of northern Chile, years can pass without rain, yet on many mornings the
            hills are wrapped in thick fog. The droplets are too light to fall, but they can be
            caught. A sheet of plastic mesh is stretched between two posts; droplets strike the
            threads, merge, and trickle down into a gutter. The system needs no pump and no power,
            since gravity carries the water to the houses below. The design of the mesh is critical,
            however. If it is too open, most droplets pass straight through. If it is too fine, it
            behaves like a wall and the wind goes round it, taking the fog along.


            The best-known trial began supplying the fishing village of Chungungo in 1992. Its
            inhabitants had depended on water delivered by truck, and the nets more than doubled the
            amount available to each person. Gardens appeared, families who had left began to
            return, and the population grew. Ten years later, though, almost all the nets lay torn
            and abandoned.


            The fog was as plentiful as ever, and the water was of good quality. The real weakness
            was that the scheme had been designed as a scientific experiment, and little had been
            done to train residents to repair it or to collect money for its upkeep. Many came to
            see it as a temporary measure, and campaigned instead for a pipeline. Later projects in
            Guatemala and Morocco have taken note, and begin by forming a local committee before a
            single post is put up.
          questions:
            - type: trueFalseNotGiven
              prompt: Fog nets need a supply of electricity in order to work.
              answer: 'false'
              explanation: “The system needs no pump and no power” гэж шууд үгүйсгэсэн.
            - type: trueFalseNotGiven
              prompt: The nets at Chungungo were made in Chile.
              answer: notGiven
              explanation: Торыг хаана суурилуулсныг хэлсэн ч хаана үйлдвэрлэснийг дурдаагүй.
            - type: trueFalseNotGiven
              prompt: The number of people living in Chungungo rose after the nets were installed.
              answer: 'true'
              explanation: “Families who had left began to return, and the population grew” гэсэн.
            - type: text
              prompt: If the holes in a net are too small, the ______ passes around it.
              wordLimit: 1
              acceptedAnswers:
                - wind
              explanation: Хэт нягт тор хана мэт болж “the wind goes round it” гэсэн.
            - type: text
              prompt: Before the project, water was brought to the village by ______.
              wordLimit: 1
              acceptedAnswers:
                - truck
              explanation: Тосгон “had depended on water delivered by truck” гэсэн.
            - type: choice
              prompt: How did many residents come to regard the nets?
              options:
                - as a source of pride for the whole village
                - as a threat to the local fishing industry
                - as a short-term substitute for something better
                - as an attraction for visiting scientists
              answer: as a short-term substitute for something better
              explanation: >-
                “Many came to see it as a temporary measure” гээд оронд нь ус дамжуулах хоолой
                шаардсан.
            - type: choice
              prompt: Why does the writer mention Guatemala and Morocco?
              options:
                - to show that a lesson has been learned
                - to compare the climates of two regions
                - to explain where the technique was invented
                - to suggest that the same failure is likely
              answer: to show that a lesson has been learned
              explanation: >-
                Дараагийн төслүүд “have taken note” буюу сургамж авч, эхлээд нутгийн хороо
                байгуулдаг болсон.
            - type: choice
              prompt: According to the writer, the project at Chungungo failed mainly because
              options:
                - the fog became less frequent over time.
                - local people were not prepared for running it.
                - the water was found to be unsafe to drink.
                - a pipeline made the nets unnecessary.
              answer: local people were not prepared for running it.
              explanation: >-
                “The real weakness” нь оршин суугчдыг засвар, санхүүд бэлтгээгүй явдал. Хоолой татахыг шаардсан ч татсан гэж эхэд хэлээгүй.
