kind: test
title: TOEFL iBT бүтэн сорил
durationMinutes: 90
content:
  exam: toefl
  format: full
  sections:
    - skill: reading
      title: Унших
      minutes: 30
      instructions: >-
        Дутуу үсгийг нөхөж, эхүүдийг уншаад асуултад хариулаарай. Үг нөхөхдөө зөвхөн дутуу үсгүүдийг
        бичнэ. Жинхэнэ шалгалтын хоёр дахь шат таны хариултаас хамаарч өөрчлөгддөг бол энэ сорилын
        асуултууд тогтмол.
      groups:
        - title: 'Complete the Words: Tree rings'
          instructions: Fill in the missing letters in the paragraph.
          passage: >-
            Trees in regions with distinct seasons add a new layer of wood every year. These lay___
            appear a_ rings wh__ the tr___ is c__. A wi__ ring sh___ that gro____ conditions we__
            good, wh___ a narrow one may indicate drought. By comparing the patterns in many
            samples, scientists can reconstruct the climate of past centuries and even determine the
            age of wooden buildings.
          questions:
            - type: wordCompletion
              prompt: … These lay___ appear …
              prefix: lay
              missingLetterCount: 3
              answer: ers
              explanation: >-
                These layers: өмнөх өгүүлбэрийн “layer of wood”-ыг заасан, these-ийн дараа олон тоо
                орно.
            - type: wordCompletion
              prompt: … appear a_ rings …
              prefix: a
              missingLetterCount: 1
              answer: s
              explanation: Appear as rings нь цагираг хэлбэрээр харагдах гэсэн утгатай.
            - type: wordCompletion
              prompt: … rings wh__ the …
              prefix: wh
              missingLetterCount: 2
              answer: en
              explanation: When нь “the trunk is cut” гэсэн цаг заасан гишүүн өгүүлбэрийг холбоно.
            - type: wordCompletion
              prompt: … the tr___ is …
              prefix: tr
              missingLetterCount: 3
              answer: unk
              explanation: Trunk бол модны гол иш. Цагираг нь ишийг хөрөөдөхөд харагдана.
            - type: wordCompletion
              prompt: … is c__. A …
              prefix: c
              missingLetterCount: 2
              answer: ut
              explanation: Is cut нь үйлдэгдэх хэв. Cut-ын гурав дахь хэлбэр өөрчлөгддөггүй.
            - type: wordCompletion
              prompt: … A wi__ ring …
              prefix: wi
              missingLetterCount: 2
              answer: de
              explanation: Wide нь дараах “a narrow one”-ы эсрэг утга.
            - type: wordCompletion
              prompt: … ring sh___ that …
              prefix: sh
              missingLetterCount: 3
              answer: ows
              explanation: “A wide ring” ганц тоотой тул shows гэж -s авна.
            - type: wordCompletion
              prompt: … that gro____ conditions …
              prefix: gro
              missingLetterCount: 4
              answer: wing
              explanation: Growing conditions нь ургах нөхцөл гэсэн холбоо үг.
            - type: wordCompletion
              prompt: … conditions we__ good, …
              prefix: we
              missingLetterCount: 2
              answer: re
              explanation: Conditions олон тоотой, өнгөрсөн үеийн тухай тул were.
            - type: wordCompletion
              prompt: … good, wh___ a …
              prefix: wh
              missingLetterCount: 3
              answer: ile
              explanation: While нь өргөн ба нарийн цагиргийг эсрэгцүүлж байна.
        - title: 'Complete the Words: Early money'
          instructions: Fill in the missing letters in the paragraph.
          passage: >-
            Before coins were invented, many societies used everyday goods as a form of payment.
            Salt, cat___, and gr___ all ser___ this pur____, but th__ were diff_____ to ca___ over
            lo__ distances. Me___ offered sev____ advantages, since it did not spoil and could be
            divided into equal pieces. Eventually, rulers began stamping these pieces with official
            marks to guarantee their weight.
          questions:
            - type: wordCompletion
              prompt: … Salt, cat___, and …
              prefix: cat
              missingLetterCount: 3
              answer: tle
              explanation: >-
                Cattle буюу үхэр нь давстай хамт төлбөрт хэрэглэж байсан “everyday goods”-ын жишээ.
            - type: wordCompletion
              prompt: … and gr___ all …
              prefix: gr
              missingLetterCount: 3
              answer: ain
              explanation: Grain буюу үр тариа нь барааны жагсаалтыг үргэлжлүүлнэ.
            - type: wordCompletion
              prompt: … all ser___ this …
              prefix: ser
              missingLetterCount: 3
              answer: ved
              explanation: Serve a purpose гэсэн хэллэг өнгөрсөн цагт served болно.
            - type: wordCompletion
              prompt: … this pur____, but …
              prefix: pur
              missingLetterCount: 4
              answer: pose
              explanation: This purpose нь өмнөх “a form of payment”-ыг зааж байна.
            - type: wordCompletion
              prompt: … but th__ were …
              prefix: th
              missingLetterCount: 2
              answer: ey
              explanation: They нь давс, үхэр, тариаг орлож, were-тэй тохирно.
            - type: wordCompletion
              prompt: … were diff_____ to …
              prefix: diff
              missingLetterCount: 5
              answer: icult
              explanation: 'But-ын дараа сул тал ирнэ: difficult to carry буюу зөөхөд хэцүү.'
            - type: wordCompletion
              prompt: … to ca___ over …
              prefix: ca
              missingLetterCount: 3
              answer: rry
              explanation: To-гийн дараа үйл үгийн үндсэн хэлбэр carry орно.
            - type: wordCompletion
              prompt: … over lo__ distances. …
              prefix: lo
              missingLetterCount: 2
              answer: ng
              explanation: Over long distances нь хол зайд гэсэн тогтсон холбоо.
            - type: wordCompletion
              prompt: … distances. Me___ offered …
              prefix: Me
              missingLetterCount: 3
              answer: tal
              explanation: Мууддаггүй, тэнцүү хувааж болдог материал бол metal.
            - type: wordCompletion
              prompt: … offered sev____ advantages, …
              prefix: sev
              missingLetterCount: 4
              answer: eral
              explanation: Several нь олон тооны advantages-ийг тодотгоно.
        - title: 'Read in Daily Life: A notice'
          instructions: Read the text and answer the questions.
          passage: >-
            BICYCLE PARKING


            The racks outside the Science Building will be removed on May 6 so that a covered
            shelter can be built. Please use the racks behind the gym until work ends in June.
            Bicycles left here after May 5 will be taken to Campus Security, where owners can claim
            them by showing a student ID and the key to the lock.
          questions:
            - type: choice
              prompt: Why are the racks being removed?
              options:
                - To allow repairs to the gym
                - To discourage cycling on campus
                - To make way for improved parking
                - To widen a building entrance
              answer: To make way for improved parking
              explanation: “So that a covered shelter can be built” буюу саравчтай зогсоол барихын тулд.
            - type: choice
              prompt: What should a student do if a bicycle has been taken away?
              options:
                - Look for it in the racks behind the gym
                - Bring identification and a key to Security
                - Pay a fine at the Science Building
                - Wait until the work is finished in June
              answer: Bring identification and a key to Security
              explanation: >-
                “Claim them by showing a student ID and the key to the lock” гэсэн. Торгуулийн тухай
                дурдаагүй.
        - title: 'Read in Daily Life: An email'
          instructions: Read the text and answer the questions.
          passage: |-
            Subject: Your pottery class

            Dear Ms. Okafor,

            Thank you for registering for Beginning Pottery on Monday evenings. Unfortunately, only three people have signed up, and we need six to run a class. We can offer you a place in the Thursday group, which has the same instructor and covers the same material, or in the Saturday workshop, which normally costs $30 more but would be available to you at no extra charge.

            Please let us know your preference by September 4. If we do not hear from you, we will return your payment to the card you used. The apron you ordered can be picked up at the front desk in either case.

            Best regards,
            Leo Martin, Westside Arts Center
          questions:
            - type: choice
              prompt: Why was the Monday class canceled?
              options:
                - Too few students enrolled.
                - The instructor is unavailable.
                - The room is needed for a workshop.
                - Materials did not arrive in time.
              answer: Too few students enrolled.
              explanation: “Only three people have signed up, and we need six” гэсэн.
            - type: choice
              prompt: What is indicated about the Saturday workshop?
              options:
                - It has a different instructor.
                - It is meant for advanced students.
                - It has only three places left.
                - Its usual price is higher.
              answer: Its usual price is higher.
              explanation: “Normally costs $30 more” гэсэн. Багш, түвшний тухай мэдээлэл алга.
            - type: choice
              prompt: What will happen if Ms. Okafor does not reply?
              options:
                - She will receive a refund.
                - She will join the Thursday group.
                - Her apron will be mailed to her.
                - She will be charged an extra fee.
              answer: She will receive a refund.
              explanation: “If we do not hear from you, we will return your payment” гэсэн.
        - title: 'Read an Academic Passage: Urban heat'
          instructions: Read the passage and answer the questions.
          passage: >-
            Cities are often several degrees warmer than the countryside around them, a phenomenon
            known as the urban heat island. Dark roofs and roads absorb sunlight during the day and
            release the stored heat slowly after sunset. In rural areas, by contrast, much of the
            sun's energy is used up in evaporating water from soil and leaves. The difference is
            usually greatest at night, which is significant for health: people can tolerate very hot
            days far better if their bodies are able to cool down while they sleep.


            Planners have tried various ways to mitigate the effect. Painting roofs white is
            inexpensive and lowers indoor temperatures immediately. Applying reflective coatings to
            streets, however, has produced mixed results. Although the pavement itself stays cooler,
            the sunlight it reflects strikes pedestrians, who may actually feel hotter at midday.
            Trees avoid this problem because they block sunlight before it reaches the ground, but
            they take decades to mature and require water, which is scarce in many of the hottest
            cities.


            Air conditioning presents a particular dilemma. It saves lives during heat waves, yet it
            works by transferring heat from inside buildings to the streets. Residents who cannot
            afford it thus bear part of the cost of their neighbors' comfort.
          questions:
            - type: choice
              prompt: According to the passage, why do rural areas stay cooler than cities?
              options:
                - They receive fewer hours of sunlight.
                - Their soil releases heat slowly at night.
                - Stronger winds carry the heat away.
                - Solar energy there goes into evaporation.
              answer: Solar energy there goes into evaporation.
              explanation: “Much of the sun’s energy is used up in evaporating water” гэсэн.
            - type: choice
              prompt: The word “mitigate” in the passage is closest in meaning to
              options:
                - measure
                - reduce
                - explain
                - predict
              answer: reduce
              explanation: >-
                Дараа нь дээврийг цагаанаар будах зэрэг халалтыг бууруулах аргыг жагсаасан. Mitigate
                нь сааруулах.
            - type: choice
              prompt: What is a disadvantage of reflective streets?
              options:
                - They raise the temperature of the pavement.
                - They need large quantities of water.
                - They can make people outdoors less comfortable.
                - They take many years to have an effect.
              answer: They can make people outdoors less comfortable.
              explanation: >-
                Ойсон гэрэл явган хүнд тусаж “may actually feel hotter at midday” гэсэн. Ус, хугацаа
                нь модны сул тал.
            - type: choice
              prompt: Why does the author mention sleep?
              options:
                - To show when cities use the most energy
                - To explain why nighttime heat matters
                - To compare urban and rural daily routines
                - To argue that hot days are harmless
              answer: To explain why nighttime heat matters
              explanation: >-
                Шөнийн ялгаа “significant for health” гээд унтахдаа сэрүүцэх хэрэгтэйг тайлбарласан.
            - type: choice
              prompt: What can be inferred about air conditioning?
              options:
                - It can worsen conditions for those without it.
                - It becomes ineffective during heat waves.
                - It costs less than painting a roof white.
                - It is being banned in the hottest cities.
              answer: It can worsen conditions for those without it.
              explanation: >-
                Дулааныг гудамж руу гаргадаг тул төхөөрөмжгүй хүмүүс “bear part of the cost” гэсэн.
        - title: 'Complete the Words: Sleep and memory'
          instructions: Fill in the missing letters in the paragraph.
          passage: >-
            Sleep may look like a period of inactivity, but the brain remains remarkably busy.
            During t__ night, i_ replays rec___ experiences a__ strengthens impo_____ connections
            bet____ nerve ce___. People w__ sleep af___ studying usu____ remember more than those
            who stay awake. For this reason, researchers advise students against working through the
            night before an examination.
          questions:
            - type: wordCompletion
              prompt: … During t__ night, …
              prefix: t
              missingLetterCount: 2
              answer: he
              explanation: During the night хэллэгт the ялгац гишүүн орно.
            - type: wordCompletion
              prompt: … night, i_ replays …
              prefix: i
              missingLetterCount: 1
              answer: t
              explanation: It нь өмнөх өгүүлбэрийн “the brain”-ийг орлоно.
            - type: wordCompletion
              prompt: … replays rec___ experiences …
              prefix: rec
              missingLetterCount: 3
              answer: ent
              explanation: Recent experiences нь саяхан тохиолдсон зүйлс гэсэн утгатай.
            - type: wordCompletion
              prompt: … experiences a__ strengthens …
              prefix: a
              missingLetterCount: 2
              answer: nd
              explanation: And нь replays, strengthens гэсэн хоёр үйл үгийг холбоно.
            - type: wordCompletion
              prompt: … strengthens impo_____ connections …
              prefix: impo
              missingLetterCount: 5
              answer: rtant
              explanation: Connections-ийг тодотгох тэмдэг нэр important буюу чухал.
            - type: wordCompletion
              prompt: … connections bet____ nerve …
              prefix: bet
              missingLetterCount: 4
              answer: ween
              explanation: Connections between нь юмсын хоорондын холбоог заана.
            - type: wordCompletion
              prompt: … nerve ce___. People …
              prefix: ce
              missingLetterCount: 3
              answer: lls
              explanation: Nerve cells буюу мэдрэлийн эсүүд. Between-ий дараа олон тоо хэрэгтэй.
            - type: wordCompletion
              prompt: … People w__ sleep …
              prefix: w
              missingLetterCount: 2
              answer: ho
              explanation: People-ийг тодотгох өгүүлбэр who-гоор эхэлнэ.
            - type: wordCompletion
              prompt: … sleep af___ studying …
              prefix: af
              missingLetterCount: 3
              answer: ter
              explanation: Sleep after studying нь хичээлээ давтсаны дараа унтах.
            - type: wordCompletion
              prompt: … studying usu____ remember …
              prefix: usu
              missingLetterCount: 4
              answer: ally
              explanation: Remember үйл үгийн өмнө давтамж заасан usually орно.
        - title: 'Read in Daily Life: A message chain'
          instructions: Read the text and answer the questions.
          passage: >-
            Priya (2:05): The projector in Room 12 is dead, and our talk is at three. Ideas?


            Marcus (2:07): Room 15 is free, but it only seats twenty.


            Priya (2:08): Thirty-five people have signed up.


            Marcus (2:09): So much for that. The media desk lends portable ones, but a staff member
            has to sign the form.


            Elena (2:12): I'm outside Dr. Wu's office now, and she's in. I'll ask her and then go
            straight to the desk.


            Priya (2:13): You're a lifesaver. Marcus, can you bring your adapter? My laptop won't
            connect without one.
          questions:
            - type: choice
              prompt: At 2:09, what does Marcus mean by “So much for that”?
              options:
                - The equipment is too expensive.
                - The audience is larger than last time.
                - The talk ought to be canceled.
                - His suggestion will not work.
              answer: His suggestion will not work.
              explanation: 15-р өрөө 20 хүний суудалтай, 35 хүн бүртгүүлсэн тул саналаасаа буцаж байна.
            - type: choice
              prompt: What will Elena most likely ask Dr. Wu to do?
              options:
                - Lend her a laptop
                - Unlock Room 15
                - Sign a form
                - Delay the talk
              answer: Sign a form
              explanation: “A staff member has to sign the form” гэсний дараа Elena “I’ll ask her” гэсэн.
        - title: 'Read in Daily Life: An advertisement'
          instructions: Read the text and answer the questions.
          passage: |-
            GREENBOX: FRESH FROM LOCAL FARMS

            Every week we fill a box with seasonal vegetables that supermarkets reject for being the wrong size or shape. They taste just as good, and you pay about a third less.

            Small box (1–2 people): $14
            Large box (3–5 people): $24

            Pick up your box at the Student Union on Wednesdays, or add $3 for home delivery. Contents depend on the harvest, so we cannot take requests, but you may list up to three items you never want to receive. Going away? Skip any week at no cost by telling us before midnight on Sunday. New customers get a free recipe book with their fourth box.
          questions:
            - type: choice
              prompt: Why are Greenbox vegetables cheaper than those in supermarkets?
              options:
                - They are several days older.
                - They are bought from abroad.
                - They are grown by students.
                - Their appearance is imperfect.
              answer: Their appearance is imperfect.
              explanation: >-
                “Supermarkets reject for being the wrong size or shape” буюу хэлбэр, хэмжээнээсээ
                болж гологдсон ногоо.
            - type: choice
              prompt: What can customers do?
              options:
                - Choose their pickup day
                - Exclude certain vegetables
                - Order extra of a favorite item
                - Get free delivery on large boxes
              answer: Exclude certain vegetables
              explanation: >-
                “You may list up to three items you never want to receive” гэсэн. Харин хүссэн
                ногоогоо захиалж болохгүй.
            - type: choice
              prompt: What can be inferred about a customer who asks on Monday to skip that week?
              options:
                - The customer may still have to pay.
                - The customer will get a larger box later.
                - The customer must return the recipe book.
                - The customer’s membership will be ended.
              answer: The customer may still have to pay.
              explanation: >-
                Үнэгүй алгасахын тулд “before midnight on Sunday” мэдэгдэх ёстой. Даваа гарагт
                хугацаа өнгөрсөн байна.
        - title: 'Read an Academic Passage: The birth of a language'
          instructions: Read the passage and answer the questions.
          passage: >-
            Linguists rarely have the chance to watch a language come into being, but one such
            opportunity arose in Nicaragua. Before the late 1970s, most deaf children there had
            little contact with one another and communicated with their families through improvised
            gestures. When new schools brought hundreds of them together, teachers concentrated on
            lipreading and spoken Spanish, with little success. On buses and playgrounds, however,
            the children pooled their gestures, and a shared system emerged.


            What happened next was more striking. Younger children who entered the schools in later
            years did not simply copy the older students; they reorganized what they saw. Describing
            a ball rolling down a hill, for instance, the first group typically used one continuous
            movement, much as hearing people do when they gesture. Later groups tended to produce
            two discrete signs, one for rolling and another for descending. This was a less vivid
            picture of the event, but the separate elements could be recombined to express countless
            other meanings, which is a hallmark of language.


            Some researchers see this as evidence that children's minds are predisposed to impose
            structure on communication. Others emphasize the role of community, noting that isolated
            deaf children, despite having the same mental abilities, never develop so complete a
            system.
          questions:
            - type: choice
              prompt: What is the passage mainly about?
              options:
                - Why lipreading is difficult to teach
                - How Spanish influenced a sign language
                - How a group of children created a language
                - Why hearing people gesture as they speak
              answer: How a group of children created a language
              explanation: >-
                “Watch a language come into being” гэж эхлээд хүүхдүүд дохионы хэл бүтээснийг
                өгүүлсэн.
            - type: choice
              prompt: What does the passage indicate about the shared system?
              options:
                - It was designed by the teachers.
                - It was brought from another country.
                - It developed outside formal lessons.
                - It was first used by the parents.
              answer: It developed outside formal lessons.
              explanation: Багш нар уруулын хөдөлгөөнөөр ойлгохыг зааж байхад систем “on buses and playgrounds” үүссэн.
            - type: choice
              prompt: The word “discrete” in the passage is closest in meaning to
              options:
                - cautious
                - distinct
                - rapid
                - familiar
              answer: distinct
              explanation: >-
                “One continuous movement”-ийн эсрэг, “separate elements”-тэй ижил утгатай.
                Болгоомжтой гэсэн discreet өөр үг.
            - type: choice
              prompt: What was the advantage of the later groups’ way of signing?
              options:
                - It gave a more realistic picture of events.
                - It was easier for hearing people to follow.
                - It required fewer movements of the hands.
                - Its parts could be used in new combinations.
              answer: Its parts could be used in new combinations.
              explanation: >-
                “The separate elements could be recombined to express countless other meanings”
                гэсэн.
            - type: choice
              prompt: Why does the author mention isolated deaf children in the last paragraph?
              options:
                - To support the view that interaction is essential
                - To show that mental abilities vary widely
                - To question the accuracy of the observations
                - To suggest that the schools were too small
              answer: To support the view that interaction is essential
              explanation: >-
                Оюуны чадвар нь ижил ч ганцаараа бүрэн хэл бүтээдэггүй нь “the role of community”-г
                дэмжих баримт.
    - skill: listening
      title: Сонсох
      minutes: 29
      instructions: >-
        Бичлэг бүрийг сонсоод хамгийн тохирох хариултыг сонгоорой. Жинхэнэ шалгалтад бичлэг нэг л
        удаа явдаг. Жинхэнэ шалгалтын хоёр дахь шат таны хариултаас хамаарч өөрчлөгддөг бол энэ
        сорилын асуултууд тогтмол.
      groups:
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-1.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Where can I get my student card replaced?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - It took about three days.
                - Yes, I replaced it last week.
                - I placed it on your desk.
                - Try the office next to the library.
              answer: Try the office next to the library.
              explanation: >-
                “Where can I ...” гэж газар асуусан тул номын сангийн хажуугийн албыг заасан хариулт
                тохирно.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-2.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: Didn't the lecture start at nine?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - No, there were only eight of us.
                - I started reading it yesterday.
                - It was moved to ten this week.
                - In the main lecture hall.
              answer: It was moved to ten this week.
              explanation: >-
                “Didn’t the lecture start at nine?” гэж цагийг лавласан. Арван цаг болж
                өөрчлөгдсөнийг хэлэх нь шууд тайлбар болно.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-3.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: I can't get this printer to work.
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - I usually walk to work.
                - Have you checked the paper tray?
                - Yes, the print is very clear.
                - Could you get me one as well?
              answer: Have you checked the paper tray?
              explanation: >-
                Принтер ажиллахгүй байна гэсэн гомдолд шалтгааныг нь шалгах санал тохирно. Энд work
                нь ажиллах гэсэн үйл үг.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-4.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: Would you rather meet today or tomorrow?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - Either one works for me.
                - Yes, I would rather.
                - We met at orientation.
                - It was rather a long meeting.
              answer: Either one works for me.
              explanation: >-
                “Today or tomorrow” гэсэн сонголттой асуултад Yes гэж хариулахгүй. Either one нь аль
                нь ч болно гэсэн утгатай.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-5.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: How did your presentation go?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - By bus, most of the time.
                - It goes on the top shelf.
                - Thanks, it was a present.
                - Better than I had expected.
              answer: Better than I had expected.
              explanation: >-
                “How did ... go?” нь хэр болсныг асуудаг хэллэг тул үр дүнг үнэлсэн хариулт хэрэгтэй.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-6.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: Do you mind if I open the window?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - It opens at eight thirty.
                - Not at all, go ahead.
                - I changed my mind about it.
                - Yes, I saw it in the window.
              answer: Not at all, go ahead.
              explanation: >-
                “Do you mind if ...” гэж зөвшөөрөл хүссэн. Not at all нь дургүйцэхгүй, болно гэсэн
                утгатай.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-7.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Who's in charge of booking the room?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - I think Marta offered to do it.
                - There is no charge for students.
                - The book is in my room.
                - It holds about thirty people.
              answer: I think Marta offered to do it.
              explanation: >-
                “Who’s in charge of” нь хэн хариуцаж байгааг асууна. Энд charge нь төлбөр гэсэн
                утгагүй.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-8.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: The cafeteria is packed today.
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - I finished packing last night.
                - No wonder it looks so empty.
                - Let's try the place across the street.
                - The package should come tomorrow.
              answer: Let's try the place across the street.
              explanation: “Packed” нь хүнээр дүүрсэн гэсэн үг тул өөр газар очих санал тохирно.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-9.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: When is the lab report due?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - Not until the end of the month.
                - Due to a problem in the lab.
                - About five pages should do.
                - I reported it to the manager.
              answer: Not until the end of the month.
              explanation: >-
                “When is ... due?” нь хураалгах хугацааг асууна. Сарын эцэс гэсэн хариулт л хугацаа
                заасан.
        - title: Listen to a Conversation
          instructions: Listen, then answer the questions.
          audio:
            file: full-test-conversation-1.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Are you still coming to the farmers' market on Saturday?
              - voice: en-male
                speaker: Man
                text: >-
                  I'd love to, but my landlord is sending someone to fix the heater, and I have to
                  let him in. He said any time between eight and twelve.
              - voice: en-female
                speaker: Woman
                text: And the market closes at noon. Couldn't your roommate stay home?
              - voice: en-male
                speaker: Man
                text: >-
                  He's away at a tournament. Could you pick up some of that goat cheese for me? I'll
                  pay you back on Monday.
              - voice: en-female
                speaker: Woman
                text: Sure. But call me if the repair is done early. I won't be leaving until ten.
          questions:
            - type: choice
              prompt: Why might the man miss the market?
              options:
                - He is playing in a tournament.
                - He has to meet a new roommate.
                - He has to wait for a repair.
                - He does not have enough money.
              answer: He has to wait for a repair.
              explanation: >-
                “Someone to fix the heater, and I have to let him in” гэсэн. Тэмцээнд өрөөний найз
                нь явсан.
            - type: choice
              prompt: Why does the woman say that she will not leave until ten?
              options:
                - To explain why she cannot buy the cheese
                - To offer to wait at his apartment for him
                - To warn him that the market opens late
                - To suggest he may still be able to join her
              answer: To suggest he may still be able to join her
              explanation: >-
                Өмнө нь “call me if the repair is done early” гэсэн тул засвар эрт дуусвал хамт явж
                болно гэж байна.
        - title: Listen to a Conversation
          instructions: Listen, then answer the questions.
          audio:
            file: full-test-conversation-2.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: >-
                  Excuse me, I got a message that the book I requested has arrived, but it isn't on
                  the pickup shelf.
              - voice: en-female
                speaker: Woman
                text: >-
                  Let me check. Ah, it came from another university, and it's over a hundred years
                  old. Items like that stay in the reading room upstairs.
              - voice: en-male
                speaker: Man
                text: >-
                  So I can't take it home? I need two chapters for a paper, and I work most
                  afternoons.
              - voice: en-female
                speaker: Woman
                text: >-
                  I'm afraid not. We can't put it on the copier, either. But you're welcome to take
                  pictures with your phone, as long as the flash is off.
              - voice: en-male
                speaker: Man
                text: Oh, that solves it. I have twenty minutes before class.
          questions:
            - type: choice
              prompt: Why is the book not on the pickup shelf?
              options:
                - It has not been delivered yet.
                - It can be used only in one room.
                - Another student has borrowed it.
                - It is being copied by the staff.
              answer: It can be used only in one room.
              explanation: Хуучин ном тул “Items like that stay in the reading room” гэсэн.
            - type: choice
              prompt: What will the man most likely do next?
              options:
                - Photograph some pages
                - Request a newer edition
                - Change his work hours
                - Use the copy machine
              answer: Photograph some pages
              explanation: >-
                Утсаараа зураг авч болно гэхэд “that solves it. I have twenty minutes” гэсэн тул
                одоо зургийг нь авна.
        - title: Listen to a Conversation
          instructions: Listen, then answer the questions.
          audio:
            file: full-test-conversation-3.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: You look exhausted. Is it the new job at the bookstore?
              - voice: en-male
                speaker: Man
                text: >-
                  The job's fine. It's the commute. Since they changed the bus route, it takes me
                  over an hour each way.
              - voice: en-female
                speaker: Woman
                text: Have you thought about biking? The path along the river goes almost to the door.
              - voice: en-male
                speaker: Man
                text: I have, but have you seen what a decent bike costs?
              - voice: en-female
                speaker: Woman
                text: >-
                  The campus repair shop sells the ones that students leave behind. Mine was forty
                  dollars. The next sale is on Thursday, but get there early.
              - voice: en-male
                speaker: Man
                text: Forty? I spend more than that on bus fare in a month.
          questions:
            - type: choice
              prompt: What is the man’s problem?
              options:
                - His new job is too demanding.
                - His bicycle needs to be repaired.
                - His trip to work takes too long.
                - His work hours have been changed.
              answer: His trip to work takes too long.
              explanation: “It’s the commute ... over an hour each way” гэсэн. Ажил нь өөрөө зүгээр.
            - type: choice
              prompt: What does the man imply when he mentions his bus fare?
              options:
                - He cannot spare forty dollars.
                - Bus tickets have become cheaper.
                - The woman paid too much for her bike.
                - A used bicycle would be a good deal.
              answer: A used bicycle would be a good deal.
              explanation: >-
                “I spend more than that on bus fare in a month” гэдэг нь дугуй сарын автобусны
                мөнгөнөөс ч хямд гэсэн санаа.
        - title: Listen to an Announcement
          instructions: Listen, then answer the questions.
          audio:
            file: full-test-announcement-1.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: >-
                  Attention, residents of Maple Hall. The water will be shut off this Wednesday from
                  nine in the morning until about three, while workers replace a pipe in the
                  basement. During that time, you can use the showers in the sports center, free of
                  charge. When the water comes back on, it may look slightly brown. This is
                  harmless, but please let it run for a few minutes before you do any laundry, or it
                  could stain your clothes.
          questions:
            - type: choice
              prompt: What is the main purpose of the announcement?
              options:
                - To introduce a new sports facility
                - To warn of an interruption to a service
                - To ask residents to save more water
                - To report damage to the laundry room
              answer: To warn of an interruption to a service
              explanation: “The water will be shut off this Wednesday” гэж ус түр тасрахыг мэдэгдэж байна.
            - type: choice
              prompt: What are residents advised to do after the work is finished?
              options:
                - Boil the water before drinking it
                - Report any brown water to the staff
                - Stay out of the basement overnight
                - Run the water before washing clothes
              answer: Run the water before washing clothes
              explanation: >-
                “Let it run for a few minutes before you do any laundry” гэсэн. Бор өнгөтэй ус нь
                хоргүй.
        - title: Listen to an Announcement
          instructions: Listen, then answer the questions.
          audio:
            file: full-test-announcement-2.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: >-
                  Before we begin, a quick update on Friday's geology field trip. We were going to
                  visit the sea cliffs, but last week's storm washed out part of the access road, so
                  we'll be going to Miller's Quarry instead. The bus still leaves at eight, and the
                  worksheet is the same. The quarry will lend us hard hats, but they won't let
                  anyone through the gate in sandals or sneakers, so make sure you wear boots.
          questions:
            - type: choice
              prompt: What has changed about the field trip?
              options:
                - The destination
                - The departure time
                - The written assignment
                - The type of transportation
              answer: The destination
              explanation: “We’ll be going to Miller’s Quarry instead” гэсэн. Цаг, даалгавар нь хэвээрээ.
            - type: choice
              prompt: What does the speaker tell the students to do?
              options:
                - Buy their own hard hats
                - Wear suitable footwear
                - Meet at the quarry gate
                - Check the weather forecast
              answer: Wear suitable footwear
              explanation: “Make sure you wear boots” гэсэн. Хамгаалалтын малгайг уурхайгаас өгнө.
        - title: Listen to an Academic Talk
          instructions: Listen, then answer the questions.
          audio:
            file: full-test-talk-1.mp3
            lines:
              - voice: en-female
                speaker: Professor
                text: >-
                  Most animals that face a freezing winter either migrate or find somewhere warm to
                  hide. The wood frog of North America does neither. It settles under a few dead
                  leaves, and it freezes. Its heart stops, it doesn't breathe, and up to two thirds
                  of the water in its body turns to ice. Then, in spring, it thaws and hops away.
              - voice: en-female
                speaker: Professor
                text: >-
                  How is that possible? Well, ice is deadly mainly because of what it does to cells.
                  As ice forms around them, it draws water out, and they shrink and collapse. But as
                  soon as ice touches the frog's skin, its liver starts releasing huge amounts of
                  glucose, a sugar. The sugar enters the cells and holds water inside. Think of
                  syrup in your freezer. It gets thick, but it doesn't turn solid. So the ice stays
                  in the spaces between the cells, where it does little harm.
              - voice: en-female
                speaker: Professor
                text: >-
                  And there's a reward for all this. Because wood frogs are so close to the surface,
                  they warm up early, and can breed in temporary pools of melted snow, where there
                  are no fish to eat their eggs. Medical researchers are interested too, since a
                  donated human heart can be stored for only a few hours. Let's look at what they've
                  tried so far.
          questions:
            - type: choice
              prompt: What is the talk mainly about?
              options:
                - Why some frogs migrate in the winter
                - How ice forms in shallow forest pools
                - How one animal survives being frozen
                - Why frog populations are declining
              answer: How one animal survives being frozen
              explanation: >-
                Мэлхий хөлдөөд хавар сэргэдгийг хэлээд “How is that possible?” гэж механизмыг нь
                тайлбарласан.
            - type: choice
              prompt: Why does the professor mention syrup?
              options:
                - To describe the food that the frog stores
                - To illustrate the effect of sugar on freezing
                - To explain how the frog’s skin stays moist
                - To show how slowly the frog’s blood thaws
              answer: To illustrate the effect of sugar on freezing
              explanation: >-
                Сироп “gets thick, but it doesn’t turn solid” гэдэг нь глюкоз эсийг хөлдөхөөс
                хамгаалдгийн жишээ.
            - type: choice
              prompt: What advantage does the frog gain by staying near the surface?
              options:
                - It can keep breathing through the winter.
                - It can find insects under the leaves.
                - It can avoid contact with the ice.
                - It can lay eggs in pools without fish.
              answer: It can lay eggs in pools without fish.
              explanation: >-
                Эрт гэсээд “temporary pools ... where there are no fish to eat their eggs”-д үрждэг.
            - type: choice
              prompt: What will the professor most likely discuss next?
              options:
                - Attempts to preserve human organs
                - Other animals that breed in spring
                - Diseases that affect the liver
                - Methods of protecting frog habitats
              answer: Attempts to preserve human organs
              explanation: >-
                Донорын зүрх хэдхэн цаг хадгалагддагийг хэлээд “Let’s look at what they’ve tried”
                гэсэн.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-10.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: You haven't seen my calculator, have you?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - No, I calculated it myself.
                - Yes, see you later, then.
                - Isn't that it, under your notebook?
                - Haven't you seen that one twice?
              answer: Isn't that it, under your notebook?
              explanation: >-
                Тэр тооны машинаа хайж байна. “Isn’t that it ...?” нь асуулт хэлбэртэй ч хаана
                байгааг зааж өгч байна.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-11.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Why did you drop the statistics course?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - Luckily, nothing was broken.
                - Of course, I can drop you off.
                - Because I plan to keep taking it.
                - It clashed with my work schedule.
              answer: It clashed with my work schedule.
              explanation: >-
                “Drop a course” нь хичээлээ цуцлах. Ажлын хуваарьтай давхацсан гэдэг нь шалтгааныг
                хэлж байна.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-12.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: I could look over your essay, if you like.
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - That would be a big help.
                - I looked for it everywhere.
                - Yes, it looks a lot like you.
                - Sorry, I'm too busy to read yours.
              answer: That would be a big help.
              explanation: >-
                “I could look over your essay” гэж туслах санал тавьсан тул талархан зөвшөөрөх нь
                тохирно.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-13.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: How often does the shuttle run on weekends?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - I only run on weekdays.
                - It costs two dollars each way.
                - There's a timetable on the door.
                - It was a very relaxing weekend.
              answer: There's a timetable on the door.
              explanation: >-
                “How often” гэсэн асуултад хуваарь хаана байгааг зааж шууд бусаар хариулсан. Бусад
                нь давтамжтай холбоогүй.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-14.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: I wish I had started this assignment earlier.
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - I'm glad you began so early.
                - You could ask for an extension.
                - The sign was put up earlier.
                - Then your wish has come true.
              answer: You could ask for an extension.
              explanation: >-
                “I wish I had started” нь эрт эхлээгүйдээ харамссан утгатай. Хугацаа сунгуулах
                зөвлөгөө тохирно.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-15.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Should we invite Professor Kim to the panel?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - Thank you for inviting me.
                - The panel is made of wood.
                - No, we arrived there on time.
                - She's abroad all semester.
              answer: She's abroad all semester.
              explanation: Урих уу гэсэн асуултад “She’s abroad” гэж ирэх боломжгүйг нь шууд бусаар хэлсэн.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-16.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: Weren't you going to apply for that internship?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - I sent everything in last night.
                - Apply it twice a day.
                - No, I'm going by train.
                - I hope you get the position.
              answer: I sent everything in last night.
              explanation: >-
                “Weren’t you going to apply” гэж өргөдлөө өгсөн эсэхийг лавласан. Sent everything in
                нь материалаа илгээсэн гэсэн үг.
        - title: Listen and Choose a Response
          audio:
            file: full-test-response-17.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Let me know if you can't make it to rehearsal.
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - I made it all by myself.
                - Don't worry, I'll be there.
                - I didn't know her very well.
                - Sorry to hear you missed it.
              answer: Don't worry, I'll be there.
              explanation: “Make it to” нь очиж амжих гэсэн утгатай тул очно гэж батлах хариулт тохирно.
        - title: Listen to a Conversation
          instructions: Listen, then answer the questions.
          audio:
            file: full-test-conversation-4.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: The posters for our concert just came back from the printer. What do you think?
              - voice: en-female
                speaker: Woman
                text: >-
                  The colors are great. Wait, this says the fifteenth. We're playing on the
                  sixteenth.
              - voice: en-male
                speaker: Man
                text: >-
                  You're kidding. Let me look at the file I sent. Oh no, it's wrong there too. So we
                  can't ask for our money back.
              - voice: en-female
                speaker: Woman
                text: >-
                  And there's nothing left in the budget for another two hundred copies. What if we
                  put a bright sticker over the date? It might even look deliberate.
              - voice: en-male
                speaker: Man
                text: That could work. I have some blank labels in my room. I'll go and get them.
          questions:
            - type: choice
              prompt: Why can the speakers not get a refund?
              options:
                - The posters have already been put up.
                - The printer has closed for the week.
                - The mistake was in the man’s own file.
                - The woman had approved the colors.
              answer: The mistake was in the man’s own file.
              explanation: “The file I sent ... it’s wrong there too” гэсэн тул алдаа хэвлэх газрынх биш.
            - type: choice
              prompt: What do the speakers decide to do?
              options:
                - Cover the incorrect information
                - Move the concert to another day
                - Order a smaller number of copies
                - Advertise the concert online instead
              answer: Cover the incorrect information
              explanation: “Put a bright sticker over the date” гэсэн саналыг эрэгтэй нь зөвшөөрсөн.
        - title: Listen to a Conversation
          instructions: Listen, then answer the questions.
          audio:
            file: full-test-conversation-5.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: >-
                  I can't decide between the two sections of organic chemistry. The morning one is
                  with Professor Hall, and everyone says she's wonderful.
              - voice: en-male
                speaker: Man
                text: She is. I had her last year. So what's stopping you?
              - voice: en-female
                speaker: Woman
                text: It ends at ten, and my next class starts ten minutes later, on the north campus.
              - voice: en-male
                speaker: Man
                text: >-
                  I wouldn't count on making that. She always runs over. You know, she posts videos
                  of her lectures for all chemistry students. You could take the afternoon section
                  and still watch them.
              - voice: en-female
                speaker: Woman
                text: Really? Then that's the best of both worlds.
          questions:
            - type: choice
              prompt: What concerns the woman about the morning section?
              options:
                - The professor is said to be strict.
                - It begins too early in the day.
                - It may already be completely full.
                - She could be late for another class.
              answer: She could be late for another class.
              explanation: >-
                “My next class starts ten minutes later, on the north campus” гэсэн тул амжихгүй гэж
                санаа зовж байна.
            - type: choice
              prompt: What does the woman mean by “the best of both worlds”?
              options:
                - She can earn credit for taking both of the sections.
                - She can have a convenient time and Hall’s lectures.
                - She can study on each of the two campuses.
                - She can take the course together with the man.
              answer: She can have a convenient time and Hall’s lectures.
              explanation: >-
                Үдээс хойших бүлэгт ороод “still watch them” буюу Hall багшийн бичлэгийг үзвэл хоёр
                давуу талыг зэрэг авна.
        - title: Listen to an Announcement
          instructions: Listen, then answer the questions.
          audio:
            file: full-test-announcement-3.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: >-
                  Good afternoon, everyone. The spring career fair takes place next Tuesday in the
                  student center, with more than sixty employers attending. Last year, many of you
                  told us that you spent most of your time standing in line. So this year, you can
                  reserve ten minute conversations with up to five companies through our website.
                  Reservations open tonight. And if you'd like an adviser to check your application
                  documents first, drop by our office on Monday. No appointment is needed for that.
          questions:
            - type: choice
              prompt: Why does the speaker mention last year’s fair?
              options:
                - To show that more employers are coming
                - To thank the students who volunteered
                - To explain the reason for a new system
                - To apologize for a change of location
              answer: To explain the reason for a new system
              explanation: >-
                Өнгөрсөн жил “standing in line” гэсэн гомдол гарсан учраас цаг захиалах журам
                нэвтрүүлсэн.
            - type: choice
              prompt: What can students do on Monday?
              options:
                - Get feedback on their documents
                - Speak with up to five companies
                - Make the first online reservations
                - Help to set up the student center
              answer: Get feedback on their documents
              explanation: >-
                “An adviser to check your application documents ... on Monday” гэсэн. Захиалга өнөө
                орой нээгдэнэ.
        - title: Listen to an Announcement
          instructions: Listen, then answer the questions.
          audio:
            file: full-test-announcement-4.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: >-
                  Welcome to the university art museum. Please note that the second floor will close
                  at four today, an hour earlier than the rest of the building, so that staff can
                  prepare for this evening's reception. If you've come to see the student
                  photography show, which is on that floor, we suggest starting there. The reception
                  is for invited guests, but the photographers will be back on Sunday at two to
                  discuss their work, and that event is open to all.
          questions:
            - type: choice
              prompt: Why are some visitors advised to start on the second floor?
              options:
                - It becomes crowded in the afternoon.
                - A guided tour is about to begin there.
                - Refreshments are being served there.
                - It will close before the other floors.
              answer: It will close before the other floors.
              explanation: “The second floor will close at four today, an hour earlier” гэсэн.
            - type: choice
              prompt: What will happen on Sunday?
              options:
                - Invited guests will attend a reception.
                - A new photography show will be set up.
                - Students will talk about their pictures.
                - The museum will stay open an extra hour.
              answer: Students will talk about their pictures.
              explanation: >-
                “The photographers will be back on Sunday ... to discuss their work” гэсэн. Энэ нь
                оюутны гэрэл зургийн үзэсгэлэн.
        - title: Listen to an Academic Talk
          instructions: Listen, then answer the questions.
          audio:
            file: full-test-talk-2.mp3
            lines:
              - voice: en-male
                speaker: Lecturer
                text: >-
                  Suppose you've paid fifty dollars for a concert ticket. On the night, you have a
                  headache, it's snowing, and you'd honestly prefer to stay home. Do you go? Most
                  people say yes, because otherwise the money would be wasted. But the money is gone
                  whichever you choose. Economists call it a sunk cost, and they say a sensible
                  decision should depend only on the costs and benefits that still lie ahead.
              - voice: en-male
                speaker: Lecturer
                text: >-
                  In one well known study, people buying season tickets at a university theater were
                  randomly given either the full price or a discount. Everyone had access to the
                  same plays. Yet over the first half of the season, those who had paid full price
                  attended more often. And because the discounts were random, we can't say that
                  these people simply loved theater more.
              - voice: en-male
                speaker: Lecturer
                text: >-
                  Organizations do the same thing, pouring money into failing projects because so
                  much has been spent already. Part of the reason is that stopping means admitting a
                  mistake, and no manager enjoys that. This is why some banks, when a loan starts to
                  go bad, hand the case to someone who had no part in approving it. That person
                  isn't any smarter. They just have nothing to defend.
          questions:
            - type: choice
              prompt: What is the main topic of the talk?
              options:
                - How theaters set their ticket prices
                - How past spending distorts decisions
                - Why people avoid going out in winter
                - Why banks refuse to make some loans
              answer: How past spending distorts decisions
              explanation: >-
                Эргэж олдохгүй зардал буюу “sunk cost” шийдвэрт нөлөөлдгийг бүх жишээ харуулж байна.
            - type: choice
              prompt: What did the theater study find?
              options:
                - People with discounts enjoyed the plays more.
                - Attendance rose in the second half of the season.
                - People who paid more went to more plays.
                - Discounts attracted people who loved theater.
              answer: People who paid more went to more plays.
              explanation: “Those who had paid full price attended more often” гэсэн.
            - type: choice
              prompt: Why does the speaker point out that the discounts were random?
              options:
                - To criticize the design of the study
                - To show that customers were treated unfairly
                - To explain why the theater lost money
                - To rule out another explanation
              answer: To rule out another explanation
              explanation: >-
                “We can’t say that these people simply loved theater more” гэж өөр боломжит
                тайлбарыг үгүйсгэсэн.
            - type: choice
              prompt: What does the speaker imply about a new person who takes over a bad loan?
              options:
                - That person finds it easier to stop the losses.
                - That person has more training in economics.
                - That person is more likely to lend extra money.
                - That person will be blamed for the original error.
              answer: That person finds it easier to stop the losses.
              explanation: >-
                “They just have nothing to defend” буюу өөрийн алдааг хамгаалах шаардлагагүй тул
                зогсооход амар.
        - title: Listen to an Academic Talk
          instructions: Listen, then answer the questions.
          audio:
            file: full-test-talk-3.mp3
            lines:
              - voice: en-female
                speaker: Professor
                text: >-
                  When we talk about changes in art, we tend to credit individual genius. But
                  sometimes a humble piece of technology matters just as much. Take the paint tube.
                  Until the eighteen forties, painters commonly stored their oil colors in small
                  bags made from animal bladders. You pricked a hole to get the paint out, and you
                  couldn't seal it properly again. The bags leaked, and the paint dried. So although
                  artists sketched outdoors, they generally produced their finished work in the
                  studio.
              - voice: en-female
                speaker: Professor
                text: >-
                  Then an American portrait painter, John Rand, patented a soft metal tube that
                  could be closed. Paint now stayed fresh, and it traveled well. A generation later,
                  the French Impressionists were completing whole pictures beside rivers and in
                  fields. And working outside changed how they painted. Sunlight shifts within
                  minutes, so there was no time for smooth, careful layers. They used quick,
                  separate strokes, which early critics thought looked unfinished.
              - voice: en-female
                speaker: Professor
                text: >-
                  Now, I don't want to overstate this. Plenty of artists bought the same tubes and
                  went on painting just as before. New railways, which made the countryside easy to
                  reach, mattered too. A tool creates a possibility. Someone still has to see what
                  it's good for.
          questions:
            - type: choice
              prompt: What is the talk mainly about?
              options:
                - How a portrait painter became famous
                - How an invention influenced painting
                - Why critics admired the Impressionists
                - Why oil paint replaced other materials
              answer: How an invention influenced painting
              explanation: “Take the paint tube” гээд будгийн шахдаг сав уран зурагт хэрхэн нөлөөлснийг ярьсан.
            - type: choice
              prompt: What was the problem with the older paint containers?
              options:
                - They were too heavy to be carried.
                - They changed the color of the paint.
                - They were too costly for most artists.
                - They could not be closed again well.
              answer: They could not be closed again well.
              explanation: “You couldn’t seal it properly again” гэсэн тул будаг нь гоожиж, хатдаг байв.
            - type: choice
              prompt: According to the professor, why did the Impressionists use quick strokes?
              options:
                - The light outdoors changed rapidly.
                - The new paint dried very quickly.
                - They had to catch trains back home.
                - They wanted to shock the critics.
              answer: The light outdoors changed rapidly.
              explanation: >-
                “Sunlight shifts within minutes, so there was no time for ... careful layers” гэсэн.
            - type: choice
              prompt: Why does the professor mention artists who went on painting as before?
              options:
                - To suggest that the first tubes were of poor quality
                - To argue that studio paintings were more skillful
                - To show that the tube alone did not cause the change
                - To explain why the railways were slow to attract artists
              answer: To show that the tube alone did not cause the change
              explanation: “I don’t want to overstate this” гээд багаж зөвхөн боломж нээдэг гэж дүгнэсэн.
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
              prompt: I went to the new science museum yesterday.
              tiles:
                - did
                - you
                - exhibit
                - which
                - liked
                - like
              suffix: best?
              acceptedAnswers:
                - which exhibit did you like
              explanation: >-
                Which exhibit did you like best? Асуултад did орсон тул үйл үг үндсэн хэлбэрээрээ
                байна.
            - type: sentenceBuilding
              prompt: The workshop has been moved.
              prefix: Do
              tiles:
                - know
                - it
                - will
                - where
                - be held
                - does
                - you
              suffix: '?'
              acceptedAnswers:
                - you know where it will be held
              explanation: Do you know where it will be held? Шууд бус асуултад it нь will-ийн өмнө орно.
            - type: sentenceBuilding
              prompt: What did the adviser ask you?
              prefix: She
              tiles:
                - had changed
                - why
                - wanted
                - did
                - to know
                - I
              suffix: my major.
              acceptedAnswers:
                - wanted to know why I had changed
              explanation: >-
                She wanted to know why I had changed my major. Дам асуулт хүүрнэх өгүүлбэрийн
                дараалалтай, did хэрэггүй.
            - type: sentenceBuilding
              prompt: Which laptop did you buy?
              prefix: I chose
              tiles:
                - what
                - my
                - brother
                - the one
                - that
                - recommended
              suffix: .
              acceptedAnswers:
                - the one that my brother recommended
                - the one my brother recommended
              explanation: >-
                I chose the one that my brother recommended. The one-ыг what бус that-аар тодотгоно.
                Энд that-ыг орхиж бас болно.
            - type: sentenceBuilding
              prompt: Why are you walking to campus?
              prefix: My
              tiles:
                - at
                - bike
                - been
                - is
                - repaired
                - being
              suffix: the shop.
              acceptedAnswers:
                - bike is being repaired at
              explanation: >-
                My bike is being repaired at the shop. Одоо үргэлжилж буй үйлдэгдэх хэв нь is being
                + гурав дахь хэлбэр.
            - type: sentenceBuilding
              prompt: Are you going to the concert on Friday?
              prefix: I
              tiles:
                - decided
                - whether
                - buy
                - buying
                - to
                - have not
              suffix: a ticket.
              acceptedAnswers:
                - have not decided whether to buy
              explanation: >-
                I have not decided whether to buy a ticket. Whether to-гийн дараа үндсэн хэлбэр орно.
            - type: sentenceBuilding
              prompt: It is a pity you missed the review session.
              prefix: I would
              tiles:
                - known
                - had
                - knew
                - if
                - come
                - I
                - have
              suffix: about it.
              acceptedAnswers:
                - have come if I had known
              explanation: >-
                I would have come if I had known about it. Өнгөрсний бодит бус нөхцөлд if + had
                known хэрэглэнэ.
            - type: sentenceBuilding
              prompt: How was the chemistry exam?
              prefix: It was
              tiles:
                - as
                - had expected
                - than
                - I
                - as
                - not
                - difficult
              suffix: .
              acceptedAnswers:
                - not as difficult as I had expected
              explanation: It was not as difficult as I had expected. As ... as бүтцэд than ордоггүй.
            - type: sentenceBuilding
              prompt: I finally submitted my visa application.
              prefix: Can you tell
              tiles:
                - the process
                - does
                - takes
                - how long
                - me
                - usually
              suffix: '?'
              acceptedAnswers:
                - me how long the process usually takes
                - me how long the process takes usually
              explanation: >-
                Can you tell me how long the process usually takes? Шууд бус асуултад does орохгүй.
            - type: sentenceBuilding
              prompt: Who was that woman in the lab?
              prefix: She is the
              tiles:
                - who
                - researcher
                - whose
                - article
                - we
                - discussed
              suffix: in class.
              acceptedAnswers:
                - researcher whose article we discussed
              explanation: >-
                She is the researcher whose article we discussed in class. Хэний өгүүлэл болохыг
                whose заана.
        - title: Write an Email
          instructions: You have 7 minutes. Write as much as you can, in complete sentences.
          questions:
            - type: writing
              prompt: |-
                You rented a room at a community center for a student club meeting. When you arrived, the room was locked, and your meeting started 40 minutes late. You would like to use the center again next month.

                Write an email to the manager, Ms. Reyes. In your email:
                • Describe what happened.
                • Explain how it affected your meeting.
                • Say what you would like her to do.
              minutes: 7
              modelAnswer: |-
                Dear Ms. Reyes,

                I am writing about the Debate Club's reservation of Room 3 last Tuesday from 6 to 8 p.m. When we arrived, the door was locked and nobody was at the front desk. We were not able to get in until a cleaner found a key at 6:40.

                Because of the delay, our guest speaker had to cut her talk in half, and several members left before it began.

                Since we could use only part of the time we paid for, would it be possible to refund a third of the fee? We like the center and hope to return next month, so I would also appreciate a phone number to call if a similar problem occurs.

                Thank you for your help.

                Sincerely,
                Anu Bat
              checklist:
                - Юу болсныг өдөр, цагтай нь бичсэн
                - Уулзалтад яаж нөлөөлснийг тайлбарласан
                - Тодорхой, эелдэг хүсэлт тавьсан
                - Мэндчилгээ, төгсгөл, өнгө аяс нь хүлээн авагчид тохирсон
              explanation: >-
                Гурван санаа тус бүрд нэг богино догол мөр зориул. Дахин үйлчлүүлэх тул буруутгахын
                оронд “would it be possible to” гэж хүс.
        - title: Write for an Academic Discussion
          instructions: You have 10 minutes. An effective response contains at least 100 words.
          passage: >-
            Professor Diaz: We have been studying how false information spreads online. Some argue
            that social media companies should remove it, while others would rather invest in
            teaching people to evaluate what they read. Which approach do you think is more
            effective, and why?


            Lena: Companies should remove it. Education takes years, and a false story can do harm
            in a single afternoon. The platforms already have the technology to act quickly.


            Omar: Nobody has the attention to check every post, but I still don't want a company
            deciding what is true. They make mistakes, and people trust them even less when posts
            disappear.
          questions:
            - type: writing
              prompt: >-
                Write a post responding to the professor’s question. Express and support your
                opinion, and add to the discussion in your own words.
              minutes: 10
              minWordCount: 100
              modelAnswer: >-
                I agree with Omar that attention is limited, but I think the best response is to
                teach people how to check information. Removing posts deals only with claims that a
                company has already noticed, and by then thousands of people may have shared them. A
                person who knows how to trace a source, on the other hand, is protected everywhere,
                including in private chats that no moderator can see. In my own family, most false
                health advice arrives through exactly such chats. After my cousin showed our
                grandmother how to search for the origin of a photograph, she stopped forwarding
                those messages and even began correcting her friends. Education is slower than
                deletion, as Lena says, but its effects spread and last.
              checklist:
                - Багшийн асуултад тодорхой байр суурь илэрхийлсэн
                - Бусдын саналыг давталгүй шинэ үндэслэл нэмсэн
                - Бодит жишээгээр дэмжсэн
                - 100-аас доошгүй үгтэй, дүрмийн алдаагаа шалгасан
              explanation: >-
                Жишиг хариулт хоёр оюутны саналыг товч дурдаад, хувийн чатад хяналт хүрдэггүй гэсэн
                шинэ үндэслэл, гэр бүлийн жишээ нэмсэн.
    - skill: speaking
      title: Ярих
      minutes: 8
      instructions: >-
        Долоон өгүүлбэрийг сонсоод яг давтаж, дараа нь ярилцлагын дөрвөн асуултад тус бүр 45 секунд
        хариулна. Бэлтгэх хугацаа байхгүй. Дууссаны дараа жишиг хариултаар өөрийгөө үнэлээрэй.
      groups:
        - title: Listen and Repeat
          instructions: >-
            You are training to welcome visitors to a botanical garden. Repeat what your trainer
            says.
          audio:
            file: full-test-repeat-1.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Welcome to the botanical garden.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 8
              modelAnswer: Welcome to the botanical garden.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - Botanical-ийн хоёр дахь үеийг өргөсөн
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: >-
                Богино өгүүлбэрийг нэг амьсгаагаар хэл. Welcome, botanical, garden гэсэн утгат үгс
                өргөлт авна.
        - title: Listen and Repeat
          instructions: >-
            You are training to welcome visitors to a botanical garden. Repeat what your trainer
            says.
          audio:
            file: full-test-repeat-2.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Maps are available at the entrance.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 8
              modelAnswer: Maps are available at the entrance.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - Maps-ийн төгсгөлийн s-ийг хэлсэн
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: “Maps are” хоёрыг холбож хэлнэ. At the нь сул дуудагдах ч орхиж болохгүй.
        - title: Listen and Repeat
          instructions: >-
            You are training to welcome visitors to a botanical garden. Repeat what your trainer
            says.
          audio:
            file: full-test-repeat-3.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Please stay on the paths during your visit.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 10
              modelAnswer: Please stay on the paths during your visit.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - Paths, visit-ийн th, v авиаг тод хэлсэн
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: “Please stay on the paths” ба “during your visit” гэсэн хоёр хэсгээр тогтоо.
        - title: Listen and Repeat
          instructions: >-
            You are training to welcome visitors to a botanical garden. Repeat what your trainer
            says.
          audio:
            file: full-test-repeat-4.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: The greenhouse contains plants from several tropical countries.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 10
              modelAnswer: The greenhouse contains plants from several tropical countries.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - Contains, plants, countries-ийн төгсгөлийг хэлсэн
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: >-
                Юу, юуг агуулдаг, хаанахын гэсэн дарааллаар сана. Greenhouse-ийн эхний үе өргөлттэй.
        - title: Listen and Repeat
          instructions: >-
            You are training to welcome visitors to a botanical garden. Repeat what your trainer
            says.
          audio:
            file: full-test-repeat-5.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Guided tours leave from the fountain every thirty minutes.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 10
              modelAnswer: Guided tours leave from the fountain every thirty minutes.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - Thirty-г thirteen-ээс ялгаж хэлсэн
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: >-
                Газар нь “from the fountain”, давтамж нь “every thirty minutes”. Thirty-гийн эхний
                үеийг өргөнө.
        - title: Listen and Repeat
          instructions: >-
            You are training to welcome visitors to a botanical garden. Repeat what your trainer
            says.
          audio:
            file: full-test-repeat-6.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: If you would like to take photographs, please avoid blocking the walkways.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 12
              modelAnswer: If you would like to take photographs, please avoid blocking the walkways.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - If-тэй хэсгийн дараа богино завсарласан
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: >-
                Нөхцөл ба хүсэлт гэсэн хоёр хэсэгтэй. Avoid-ын дараах blocking-ийн -ing-ийг бүү гээ.
        - title: Listen and Repeat
          instructions: >-
            You are training to welcome visitors to a botanical garden. Repeat what your trainer
            says.
          audio:
            file: full-test-repeat-7.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: >-
                  Before you leave, remember to visit the shop, where we sell seeds collected by our
                  volunteers.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 12
              modelAnswer: >-
                Before you leave, remember to visit the shop, where we sell seeds collected by our
                volunteers.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - Where-ээр эхэлсэн хэсгийг бүтэн хэлсэн
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: >-
                Гарахаасаа өмнө, дэлгүүрээр ор, тэнд үр зардаг гэсэн гурван санаагаар тогтоо.
                Collected-ийн -ed тусдаа үе болно.
        - title: Take an Interview
          instructions: >-
            You have agreed to take part in a research interview about how people travel in cities.
          audio:
            file: full-test-interview-1.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: >-
                  Thank you for joining this study. First, how do you usually get to school or work,
                  and how long does it take?
          questions:
            - type: speaking
              prompt: Listen to the interviewer and answer the question.
              preparationSeconds: 0
              responseSeconds: 45
              modelAnswer: >-
                I usually take the bus to my university. The distance is only about five kilometers,
                but the traffic in Ulaanbaatar is so heavy that the trip often takes fifty minutes.
                If I have an early class, I leave home before seven, because the roads are still
                fairly empty then. In warmer months I sometimes get off halfway and walk the rest,
                which is actually faster and wakes me up before my first lecture.
              checklist:
                - Эхний өгүүлбэртээ асуултад шууд хариулсан
                - Унаа, хугацаа хоёрыг хоёуланг нь хэлсэн
                - 45 секундийг бараг бүтэн ашиглаж, жигд ярьсан
              explanation: >-
                Асуулт хоёр хэсэгтэй. Хэвшсэн үйлийг одоо цагаар хэлээд, хэзээ өөр байдгийг нэмбэл
                хариулт баяжна.
        - title: Take an Interview
          instructions: >-
            You have agreed to take part in a research interview about how people travel in cities.
          audio:
            file: full-test-interview-2.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: >-
                  Some people enjoy their daily journey, while others find it stressful. How do you
                  feel about yours, and why?
          questions:
            - type: speaking
              prompt: Listen to the interviewer and answer the question.
              preparationSeconds: 0
              responseSeconds: 45
              modelAnswer: >-
                To be honest, I find it rather stressful, mainly because it is unpredictable. I do
                not mind a long ride, but I never know whether it will take thirty minutes or
                ninety. Last month, for example, I missed the start of a quiz even though I had left
                early. I try to make the time useful by listening to English podcasts, and that
                helps, but I would still prefer a trip I could rely on.
              checklist:
                - Эхний өгүүлбэртээ асуултад шууд хариулсан
                - Мэдрэмжээ шалтгаан, бодит жишээгээр тайлбарласан
                - 45 секундийг бараг бүтэн ашиглаж, жигд ярьсан
              explanation: >-
                Stressful гэж нэрлээд зогсохгүй, яг юу нь тийм болгодгийг нэг тохиолдлоор харуул.
        - title: Take an Interview
          instructions: >-
            You have agreed to take part in a research interview about how people travel in cities.
          audio:
            file: full-test-interview-3.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: >-
                  Some cities have made public transportation free. Do you think that is a good use
                  of public money? Why or why not?
          questions:
            - type: speaking
              prompt: Listen to the interviewer and answer the question.
              preparationSeconds: 0
              responseSeconds: 45
              modelAnswer: >-
                I do not think it is the best use of the money. In my experience, people avoid buses
                because they are slow and crowded, not because the fare is high. If rides were free,
                the buses would be even fuller, and the city would have less money to improve them.
                I would rather keep a small fare, give discounts to students and older people, and
                spend the income on more vehicles and separate bus lanes.
              checklist:
                - Эхний өгүүлбэртээ асуултад шууд хариулсан
                - Байр сууриа үр дагавраар нь нотолсон
                - 45 секундийг бараг бүтэн ашиглаж, жигд ярьсан
              explanation: >-
                Нэг талыг сонго. “If rides were free ... would” гэсэн нөхцөлт өгүүлбэр үр дагаврыг
                тайлбарлахад тохирно.
        - title: Take an Interview
          instructions: >-
            You have agreed to take part in a research interview about how people travel in cities.
          audio:
            file: full-test-interview-4.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: >-
                  Finally, do you think fewer people will own cars twenty years from now? Explain
                  your reasons.
          questions:
            - type: speaking
              prompt: Listen to the interviewer and answer the question.
              preparationSeconds: 0
              responseSeconds: 45
              modelAnswer: >-
                In big cities, yes, I think so. Parking is becoming more expensive, and it is
                already easy to order a ride by phone, so many young people see a car as a burden.
                More of us will probably work from home as well. The countryside is a different
                story, though. In a place like rural Mongolia, where the nearest town may be hours
                away, families will almost certainly still need their own vehicles.
              checklist:
                - Эхний өгүүлбэртээ асуултад шууд хариулсан
                - Таамгаа will probably, may зэрэг үгээр илэрхийлсэн
                - 45 секундийг бараг бүтэн ашиглаж, жигд ярьсан
              explanation: >-
                Ирээдүйн таамгийг одоо ажиглагдаж буй хандлагаар үндэслэ. Хот, хөдөөг харьцуулбал
                санаа дэлгэрнэ.
