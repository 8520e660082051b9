kind: test
title: 'Бичих дасгал: өгүүлбэр, и-мэйл, хэлэлцүүлэг'
durationMinutes: 23
content:
  exam: toefl
  format: drill
  sections:
    - skill: writing
      title: Бичих
      minutes: 23
      instructions: >-
        Эхлээд 6 орчим минутад 10 өгүүлбэр бүтээнэ. Дараа нь 7 минутад и-мэйл, 10 минутад
        хэлэлцүүлгийн хариу бичнэ. И-мэйл, хэлэлцүүлгээ жишиг хариулттай харьцуулж өөрөө үнэлээрэй.
      groups:
        - title: Build a Sentence
          instructions: >-
            Put the words in order to make an appropriate reply. One word or phrase may not be
            needed.
          questions:
            - type: sentenceBuilding
              prompt: I am moving to a new apartment next week.
              tiles:
                - you
                - help
                - do
                - need
                - any
                - are
              suffix: with the boxes?
              acceptedAnswers:
                - do you need any help
              explanation: Do you need any help with the boxes? Need үйл үгтэй асуултыг do-гоор эхэлнэ.
            - type: sentenceBuilding
              prompt: The bookstore was closed when I got there.
              prefix: Did you find
              tiles:
                - time
                - out
                - it
                - opens
                - what
                - does
              suffix: tomorrow?
              acceptedAnswers:
                - out what time it opens
              explanation: >-
                Did you find out what time it opens tomorrow? Шууд бус асуултад does орохгүй, opens
                нь -s-тэй үлдэнэ.
            - type: sentenceBuilding
              prompt: What did the interviewer want to know?
              prefix: He
              tiles:
                - I
                - working
                - could
                - if
                - work
                - me
                - asked
              suffix: on weekends.
              acceptedAnswers:
                - asked me if I could work
              explanation: >-
                He asked me if I could work on weekends. Тийм, үгүйгээр хариулах дам асуултыг if-ээр
                холбоно.
            - type: sentenceBuilding
              prompt: You speak Korean very well.
              prefix: I
              tiles:
                - for
                - studying
                - since
                - have
                - it
                - been
              suffix: three years.
              acceptedAnswers:
                - have been studying it for
              explanation: >-
                I have been studying it for three years. Үргэлжилсэн хугацааг for, эхэлсэн үеийг
                since заана.
            - type: sentenceBuilding
              prompt: Why did you not buy the desk?
              prefix: It was
              tiles:
                - big
                - too
                - in
                - so
                - fit
                - to
              suffix: my room.
              acceptedAnswers:
                - too big to fit in
              explanation: >-
                It was too big to fit in my room. Too + тэмдэг нэр + to нь «хэт … тул болохгүй» гэсэн утгатай.
            - type: sentenceBuilding
              prompt: Where did you get these notes?
              prefix: The student
              tiles:
                - lent
                - whose
                - me
                - who
                - sits
                - next to
              suffix: them to me.
              acceptedAnswers:
                - who sits next to me lent
              explanation: >-
                The student who sits next to me lent them to me. Who-той тодотгол дууссаны дараа гол
                үйл үг lent орно.
            - type: sentenceBuilding
              prompt: The tickets have sold out.
              prefix: I wish
              tiles:
                - had
                - have
                - them
                - booked
                - we
              suffix: earlier.
              acceptedAnswers:
                - we had booked them
              explanation: >-
                I wish we had booked them earlier. Өнгөрсөнд харамсахдаа wish + had + гурав дахь
                хэлбэр хэрэглэнэ.
            - type: sentenceBuilding
              prompt: Is the report ready?
              prefix: No, it
              tiles:
                - to
                - needs
                - checked
                - by
                - be
                - checking
              suffix: the editor.
              acceptedAnswers:
                - needs to be checked by
              explanation: >-
                No, it needs to be checked by the editor. Needs to-гийн дараах үйлдэгдэх хэв нь be
                checked.
            - type: sentenceBuilding
              prompt: Why did Sam leave so early?
              prefix: I have
              tiles:
                - idea
                - to
                - him
                - what
                - made
                - no
              suffix: leave.
              acceptedAnswers:
                - no idea what made him
              explanation: I have no idea what made him leave. Make + хүн + үйл үг бүтцэд to ордоггүй.
            - type: sentenceBuilding
              prompt: Your exchange semester starts soon.
              prefix: I am
              tiles:
                - meeting
                - to
                - my
                - forward
                - looking
                - meet
              suffix: host family.
              acceptedAnswers:
                - looking forward to meeting my
              explanation: >-
                I am looking forward to meeting my host family. Энэ to нь угтвар үг тул араас нь
                -ing орно.
        - title: Write an Email
          instructions: You have 7 minutes. Write as much as you can, in complete sentences.
          questions:
            - type: writing
              prompt: |-
                You are working on a group presentation that is due next week. One member, Jake, has missed two meetings and has not sent his slides.

                Write an email to Jake. In your email:
                • Tell him what the group has done so far.
                • Explain why his part is needed soon.
                • Suggest a way to help him finish.
              minutes: 7
              modelAnswer: |-
                Hi Jake,

                We missed you at the last two meetings, and I hope everything is all right. Here is where we are: Mina has finished the introduction, and I have put the survey results into charts.

                The only part left is your section on costs. We can't write the conclusion without your figures, and we would like to rehearse the whole presentation on Monday, so we really need your slides by Saturday evening.

                If you are short of time, why don't we meet in the library tomorrow after class? You could bring your notes, and I could design the slides while you check the numbers. Let me know if that works for you.

                Thanks,
                Temuulen
              checklist:
                - Багийн хийсэн ажлыг тодорхой дурдсан
                - Хугацаа, шалтгааныг хэлсэн
                - Хэрэгжүүлж болох тусламж санал болгосон
                - Мэндчилгээ, төгсгөл, өнгө аяс нь хүлээн авагчид тохирсон
              explanation: >-
                Ангийн найздаа бичиж буй тул албархах шаардлагагүй. Зэмлэхээс илүү “by Saturday
                evening” гэсэн тодорхой хугацаа, шийдэл өг.
        - title: Write for an Academic Discussion
          instructions: You have 10 minutes. An effective response contains at least 100 words.
          passage: >-
            Professor Novak: This week's topic is urban land use. Imagine that a city owns one large
            empty site in a crowded central district. Should it use the land for a public park or
            for affordable housing? Why?


            Victor: Housing, without question. Nurses and teachers can no longer afford to live near
            their jobs, and a park is not much use to people who spend three hours a day commuting.


            Hana: I would build the park. Crowded districts have the dirtiest air, and residents
            need somewhere to exercise and relax without having to pay.
          questions:
            - type: writing
              prompt: >-
                Write a post responding to the professor’s question. Express and support your
                opinion, and add to the discussion in your own words.
              minutes: 10
              minWordCount: 100
              modelAnswer: >-
                In my opinion, the city should choose the park. Victor is right that rents are high,
                but a single block of apartments would help only the few families who get to live
                there, while a park would serve the whole district for generations. I would add that
                the decision cannot be reversed. Housing can be built later on the edge of the city
                or by adding floors to existing buildings, but once central land is covered, it
                never becomes open space again. In my neighborhood, the last playground was replaced
                by a tower ten years ago, and children now play between parked cars. Everyone
                regrets it, yet nothing can be done. For that reason, I would protect the land while
                it is still possible.
              checklist:
                - Багшийн асуултад тодорхой байр суурь илэрхийлсэн
                - Бусдын саналыг давталгүй шинэ үндэслэл нэмсэн
                - Бодит жишээгээр дэмжсэн
                - 100-аас доошгүй үгтэй, дүрмийн алдаагаа шалгасан
              explanation: >-
                Жишиг хариулт Victor-ын саналд хариулаад, барилгажсан газрыг буцааж чөлөөлөх
                боломжгүй гэсэн хэн ч дурдаагүй үндэслэл нэмсэн.
