kind: test
title: 'Сонсох дасгал: ярианаас лекц хүртэл'
durationMinutes: 9
content:
  exam: toefl
  format: drill
  sections:
    - skill: listening
      title: Сонсох
      minutes: 9
      instructions: >-
        Бичлэг бүрийг сонсоод хамгийн тохирох хариултыг сонгоорой. Жинхэнэ шалгалтад бичлэг нэг л
        удаа явдаг.
      groups:
        - title: Listen and Choose a Response
          audio:
            file: listening-drill-response-1.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: How long have you been waiting?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - About two meters, I think.
                - Until the end of next week.
                - I weighed it this morning.
                - I only just got here.
              answer: I only just got here.
              explanation: >-
                “How long have you been waiting?” гэхэд дөнгөж ирлээ гэвэл удаан хүлээгээгүй гэсэн
                хариу болно.
        - title: Listen and Choose a Response
          audio:
            file: listening-drill-response-2.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Why don't we split the reading between us?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - Because I read it between classes.
                - No, the screen is not split.
                - Good idea. I'll take the first half.
                - It was between the two shelves.
              answer: Good idea. I'll take the first half.
              explanation: >-
                “Why don’t we ...” нь шалтгаан асуугаагүй, санал тавьж байна. Тиймээс зөвшөөрсөн
                хариулт тохирно.
        - title: Listen and Choose a Response
          audio:
            file: listening-drill-response-3.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: I thought the gym was closed for repairs.
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - Yes, it is close to my dorm.
                - It reopened on Monday.
                - I bought a new pair.
                - I thought you repaired it.
              answer: It reopened on Monday.
              explanation: >-
                “I thought ... was closed” гэж гайхсанд дахин нээгдсэнийг хэлж тайлбарлана. Closed,
                close хоёрыг бүү андуур.
        - title: Listen and Choose a Response
          audio:
            file: listening-drill-response-4.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: Could you cover my shift on Friday?
          questions:
            - type: choice
              prompt: Choose the best response to what you hear.
              options:
                - Let me check my calendar first.
                - The cover is a little torn.
                - Yes, last Friday was busy.
                - Thanks for doing that for me.
              answer: Let me check my calendar first.
              explanation: >-
                “Cover my shift” нь ээлжид орлож гарах. Хуваариа харъя гэдэг нь хүсэлтэд өгөх зүй
                ёсны хариу.
        - title: Listen to a Conversation
          instructions: Listen, then answer the questions.
          audio:
            file: listening-drill-conversation.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: >-
                  Hi, I bought this lab coat here yesterday, and it's too small. Can I exchange it
                  for a medium?
              - voice: en-male
                speaker: Man
                text: >-
                  We're out of mediums until the twentieth, I'm afraid. I can give you a refund, or
                  a large.
              - voice: en-female
                speaker: Woman
                text: >-
                  My first lab is tomorrow, and they won't let me in without one. But long sleeves
                  are dangerous around burners.
              - voice: en-male
                speaker: Man
                text: >-
                  The chemistry department keeps a few to lend to people who forget theirs. You
                  could use one of those, and I'll put a medium aside when the delivery comes.
              - voice: en-female
                speaker: Woman
                text: I had no idea. Yes, please do that.
          questions:
            - type: choice
              prompt: Why does the woman not want a large coat?
              options:
                - It costs more money.
                - It will arrive too late.
                - It is the wrong color.
                - It could be unsafe.
              answer: It could be unsafe.
              explanation: “Long sleeves are dangerous around burners” гэж аюулгүй байдалд санаа зовсон.
            - type: choice
              prompt: What will the woman probably do tomorrow?
              options:
                - Pick up a medium coat at the store
                - Borrow a coat from the department
                - Ask to attend a later lab session
                - Wear the coat she bought yesterday
              answer: Borrow a coat from the department
              explanation: Тэнхим “keeps a few to lend” гэсэн саналыг зөвшөөрсөн. Дунд хэмжээтэй нь 20-нд ирнэ.
        - title: Listen to an Announcement
          instructions: Listen, then answer the questions.
          audio:
            file: listening-drill-announcement.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: >-
                  Hello, everyone. Starting next month, the dining hall will stop using disposable
                  boxes for take out meals. Instead, you'll pay a five dollar deposit for a reusable
                  container. There's no need to wash it. Just drop it in the machine by the
                  entrance, and you'll get a token for a clean one. Your deposit will be returned at
                  the end of the year. If you sign up this week, we'll also give you a free drink.
          questions:
            - type: choice
              prompt: What is the announcement mainly about?
              options:
                - A rise in the price of campus meals
                - A change in the dining hall’s hours
                - A new system for take-out containers
                - A machine that sells drinks and snacks
              answer: A new system for take-out containers
              explanation: “Stop using disposable boxes” гээд дахин ашиглах савны журмыг танилцуулсан.
            - type: choice
              prompt: What should students do with a used container?
              options:
                - Leave it in a machine
                - Wash it in their rooms
                - Hand it to a cashier
                - Keep it until the year ends
              answer: Leave it in a machine
              explanation: “Just drop it in the machine by the entrance” гэсэн. Угаах шаардлагагүй.
        - title: Listen to an Academic Talk
          instructions: Listen, then answer the questions.
          audio:
            file: listening-drill-talk.mp3
            lines:
              - voice: en-male
                speaker: Lecturer
                text: >-
                  The Amazon rain forest looks like the most fertile place on Earth, but much of its
                  soil is surprisingly poor. Heavy rain constantly washes nutrients away, especially
                  phosphorus, which plants need in order to grow. So how is the loss made up? Part
                  of the answer seems to lie on the other side of the Atlantic, in the Sahara.
              - voice: en-male
                speaker: Lecturer
                text: >-
                  Thousands of years ago, parts of that desert were covered by lakes. The remains of
                  tiny organisms settled on the bottom, and they contain phosphorus. Today the lakes
                  have dried up, and strong winds lift the dust high into the air. Using satellites,
                  researchers have estimated that more than twenty million tons of African dust fall
                  on the Amazon each year. And the phosphorus in it roughly matches the amount that
                  the forest loses to rain and floods.
              - voice: en-male
                speaker: Lecturer
                text: >-
                  Now, that's a very neat result, and we should be a little careful with it. It was
                  based on only seven years of measurements, and the amount of dust varied
                  enormously from one year to the next. Other work suggests that smoke from fires in
                  Africa supplies phosphorus too. Still, the general lesson stands. You can't fully
                  understand an ecosystem by studying only what's inside it.
          questions:
            - type: choice
              prompt: What is the talk mainly about?
              options:
                - The reasons that a desert’s lakes dried up
                - The damage caused by floods in the Amazon
                - A new way to predict winds over the ocean
                - A distant source of a forest’s nutrients
              answer: A distant source of a forest’s nutrients
              explanation: >-
                Амазоны алдсан фосфорыг “on the other side of the Atlantic, in the Sahara”-аас
                нөхдөг тухай ярьсан.
            - type: choice
              prompt: Why does the dust contain phosphorus?
              options:
                - It absorbs minerals from the ocean.
                - It includes remains of lake organisms.
                - It mixes with rain over the forest.
                - It comes from fertilized farmland.
              answer: It includes remains of lake organisms.
              explanation: Эртний нуурын ёроолд “the remains of tiny organisms” тунасан нь фосфор агуулдаг.
            - type: choice
              prompt: What is the speaker’s attitude toward the satellite estimate?
              options:
                - Completely convinced
                - Openly dismissive
                - Interested but cautious
                - Confused and frustrated
              answer: Interested but cautious
              explanation: >-
                “A very neat result, and we should be a little careful with it” гэж сонирхсон ч
                болгоомжилсон.
            - type: choice
              prompt: What general point does the speaker make at the end?
              options:
                - Ecosystems depend on outside influences.
                - Fires are a growing threat to rain forests.
                - Short studies are rarely worth publishing.
                - Deserts support more life than people think.
              answer: Ecosystems depend on outside influences.
              explanation: >-
                “You can’t fully understand an ecosystem by studying only what’s inside it” гэж
                гаднын нөлөөг онцолсон.
