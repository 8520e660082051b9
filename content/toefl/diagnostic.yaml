kind: test
title: Түвшин тогтоох сорил
durationMinutes: 11
content:
  exam: toefl
  format: diagnostic
  sections:
    - skill: reading
      title: Унших
      minutes: 7
      instructions: >-
        Дутуу үсгийг нөхөж, эхүүдийг уншаад асуултад хариулаарай. Үг нөхөхдөө зөвхөн дутуу үсгүүдийг
        бичнэ.
      groups:
        - title: 'Complete the Words: Bird song'
          instructions: Fill in the missing letters in the paragraph.
          passage: >-
            Many young birds are not born knowing the songs of their species. They mu__ learn th__
            by list_____ to adu___, much a_ human chil____ learn t_ speak. T__ first atte____ are
            of___ weak and disorganized, but they improve with practice. As a result, populations
            living in different areas may gradually develop their own dialects.
          questions:
            - type: wordCompletion
              prompt: … They mu__ learn …
              prefix: mu
              missingLetterCount: 2
              answer: st
              explanation: 'Төрөлхийн мэддэггүй тул сурах ёстой: must learn.'
            - type: wordCompletion
              prompt: … learn th__ by …
              prefix: th
              missingLetterCount: 2
              answer: em
              explanation: Them нь өмнөх өгүүлбэрийн songs-ыг орлоно.
            - type: wordCompletion
              prompt: … by list_____ to …
              prefix: list
              missingLetterCount: 5
              answer: ening
              explanation: 'By-ийн дараа -ing хэлбэр орно: by listening to.'
            - type: wordCompletion
              prompt: … to adu___, much …
              prefix: adu
              missingLetterCount: 3
              answer: lts
              explanation: Залуу шувууд adults буюу нас бие гүйцсэн шувуудаа сонсдог.
            - type: wordCompletion
              prompt: … much a_ human …
              prefix: a
              missingLetterCount: 1
              answer: s
              explanation: Much as нь бараг адилаар гэсэн харьцуулалт.
            - type: wordCompletion
              prompt: … human chil____ learn …
              prefix: chil
              missingLetterCount: 4
              answer: dren
              explanation: Хэлд орж сурдаг нь human children.
            - type: wordCompletion
              prompt: … learn t_ speak. …
              prefix: t
              missingLetterCount: 1
              answer: o
              explanation: 'Learn-ий дараах үйл үг to-той орно: learn to speak.'
            - type: wordCompletion
              prompt: … speak. T__ first …
              prefix: T
              missingLetterCount: 2
              answer: he
              explanation: 'First зэрэг дэс тооны нэрийн өмнө the орно: the first attempts.'
            - type: wordCompletion
              prompt: … first atte____ are …
              prefix: atte
              missingLetterCount: 4
              answer: mpts
              explanation: First attempts буюу анхны оролдлогууд. Are-тай тохирч олон тоотой.
            - type: wordCompletion
              prompt: … are of___ weak …
              prefix: of
              missingLetterCount: 3
              answer: ten
              explanation: Are ба weak-ийн хооронд давтамж заасан often орно.
        - title: 'Read in Daily Life: A library email'
          instructions: Read the text and answer the questions.
          passage: >-
            Subject: Item recalled


            Dear Mr. Bold,


            Another reader has requested Introduction to Hydrology, which you have on loan. The due
            date has therefore been moved from April 28 to April 14, and the loan cannot be renewed.
            Recalled items returned late are charged at $2 a day. If you still need the book, an
            electronic edition can be read through the library website.
          questions:
            - type: choice
              prompt: Why was the email sent?
              options:
                - To collect an unpaid late fee
                - To confirm that a loan was renewed
                - To say that a requested book is ready
                - To announce an earlier due date
              answer: To announce an earlier due date
              explanation: “The due date has therefore been moved from April 28 to April 14” гэсэн.
            - type: choice
              prompt: What is Mr. Bold advised to do if he needs the book for longer?
              options:
                - Contact the other reader
                - Pay $2 to extend the loan
                - Use an online version
                - Ask for a different edition by mail
              answer: Use an online version
              explanation: >-
                “An electronic edition can be read through the library website” гэсэн. 2 доллар бол
                хоцролтын торгууль.
    - skill: listening
      title: Сонсох
      minutes: 4
      instructions: >-
        Бичлэг бүрийг сонсоод хамгийн тохирох хариултыг сонгоорой. Жинхэнэ шалгалтад бичлэг нэг л
        удаа явдаг.
      groups:
        - title: Listen and Choose a Response
          audio:
            file: diagnostic-response-1.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Is this seat taken?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - No, help yourself.
                - It takes about an hour.
                - Yes, I took it last year.
                - I have already seen it.
              answer: No, help yourself.
              explanation: >-
                “Is this seat taken?” нь суудал хүнтэй эсэхийг асууна. Help yourself нь сууж болно
                гэсэн утгатай.
        - title: Listen and Choose a Response
          audio:
            file: diagnostic-response-2.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: I'm not sure I'll finish this in time.
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - It's a quarter past four.
                - Is there anything I can do?
                - I'm glad it's finally done.
                - Are you sure it was mine?
              answer: Is there anything I can do?
              explanation: >-
                Амжихгүй нь гэж санаа зовсон хүнд туслах санал тавих нь тохирно. Ажил нь хараахан
                дуусаагүй.
        - title: Listen to an Academic Talk
          instructions: Listen, then answer the questions.
          audio:
            file: diagnostic-talk.mp3
            lines:
              - voice: en-female
                speaker: Professor
                text: >-
                  Here's a question. If you have one hour left before an exam, should you read your
                  notes again, or close them and try to write down what you remember? In one
                  experiment, students studied a short text. Some then read it again, while others
                  took a practice test, with no feedback. Five minutes later, the group that had
                  read it again remembered slightly more. But a week later, the result was reversed.
                  The tested group was well ahead.
              - voice: en-female
                speaker: Professor
                text: >-
                  Psychologists call this the testing effect. The effort of pulling something out of
                  memory seems to strengthen the path to it, much as walking across a field makes a
                  trail easier to follow next time. So why don't more students study this way?
                  Because reading again feels better. The words look familiar, and we mistake that
                  familiarity for knowledge. Testing yourself, on the other hand, shows you exactly
                  what you don't know, and that's uncomfortable.
          questions:
            - type: choice
              prompt: What is the talk mainly about?
              options:
                - The causes of anxiety before exams
                - The benefit of practicing recall
                - The best way to organize class notes
                - The value of feedback from teachers
              answer: The benefit of practicing recall
              explanation: >-
                “The testing effect” буюу өөрийгөө шалгаж санах нь ой тогтоолтыг бэхжүүлдэг тухай
                ярьсан.
            - type: choice
              prompt: Why does the professor mention walking across a field?
              options:
                - To illustrate how a memory gets stronger
                - To recommend exercise before an exam
                - To describe where the study took place
                - To show how easily people lose their way
              answer: To illustrate how a memory gets stronger
              explanation: >-
                “Strengthen the path to it, much as walking across a field” гэж санах үйлийг жим
                гаргахтай зүйрлэсэн.
            - type: choice
              prompt: According to the professor, why do many students prefer rereading?
              options:
                - It leads to better results after a week.
                - It takes less time than a practice test.
                - It shows them which facts they have missed.
                - It makes them feel they know the material.
              answer: It makes them feel they know the material.
              explanation: >-
                “We mistake that familiarity for knowledge” буюу танил харагдахыг мэддэг болсонтой
                андуурдаг.
