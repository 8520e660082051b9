kind: test
title: IELTS Academic бүтэн сорил
durationMinutes: 166
content:
  exam: ielts
  format: full
  sections:
    - skill: listening
      title: Сонсох
      minutes: 32
      instructions: >-
        Бичлэг бүрийг эхлүүлэхээсээ өмнө асуултуудыг нь уншаарай. Жинхэнэ шалгалтад бичлэг нэг л
        удаа явдаг. Үгийн хязгаар хэтэрсэн, үсгийн алдаатай хариулт оноо авахгүй.
      groups:
        - title: 'Part 1: Festival volunteer form'
          instructions: Complete the form. Write ONE WORD AND/OR A NUMBER for each answer.
          audio:
            file: full-test-part-1.mp3
            lines:
              - voice: en-female
                speaker: Narrator
                text: >-
                  Part one. You will hear a man telephoning to volunteer at a film festival. First,
                  look at questions one to ten.
                pauseSeconds: 10
              - voice: en-female
                speaker: Woman
                text: Good morning, Harbour Film Festival, volunteer office. How can I help?
              - voice: en-male
                speaker: Man
                text: >-
                  Hello. I saw your poster in the library, and I was wondering whether you still
                  need people for this year.
              - voice: en-female
                speaker: Woman
                text: >-
                  We certainly do. If you have a few minutes, I can fill in the form for you now.
                  What's your name?
              - voice: en-male
                speaker: Man
                text: It's Daniel Kerwick.
              - voice: en-female
                speaker: Woman
                text: Is that Kerrick, with a double R?
              - voice: en-male
                speaker: Man
                text: No, it's K-E-R-W-I-C-K. People often get it wrong.
                pronunciation: "No, it's K: E: R: W: I: C: K. People often get it wrong."
              - voice: en-female
                speaker: Woman
                text: >-
                  Thank you. Oh, you're already on our mailing list. Are you still at 43 Orchard
                  Road?
                pronunciation: >-
                  Thank you. Oh, you're already on our mailing list. Are you still at forty three
                  Orchard Road?
              - voice: en-male
                speaker: Man
                text: >-
                  It's the same road, but I moved across the street last month, to number 58. The
                  old flat was getting too expensive.
                pronunciation: >-
                  It's the same road, but I moved across the street last month, to number fifty
                  eight. The old flat was getting too expensive.
              - voice: en-female
                speaker: Woman
                text: >-
                  I'll change that. And are you working or studying at the moment? It helps us to
                  plan the shifts.
              - voice: en-male
                speaker: Man
                text: >-
                  Working. I was a waiter for a couple of years, but these days I'm a baker. I start
                  very early, so I'm free from about midday.
              - voice: en-female
                speaker: Woman
                text: >-
                  That suits us, because nothing much happens here before lunch. Have you done any
                  voluntary work before?
              - voice: en-male
                speaker: Man
                text: >-
                  A little. When I was at college, I applied to help at the town museum, but they
                  had no places. So instead I showed visitors round a castle for two summers. I
                  really enjoyed answering their questions.
              - voice: en-female
                speaker: Woman
                text: >-
                  That's just the kind of experience we like. Now, a lot of our directors and actors
                  come from abroad. Do you speak any other languages?
              - voice: en-male
                speaker: Man
                text: >-
                  I did French at school, though I've forgotten nearly all of it. But my mother grew
                  up in Rome, so I'm completely fluent in Italian.
              - voice: en-female
                speaker: Woman
                text: >-
                  Wonderful. Let me tell you which jobs are left. We need people to check tickets at
                  the cinema, and people to welcome our guests when they arrive, either at the
                  airport or at the station.
              - voice: en-male
                speaker: Man
                text: >-
                  I'd rather welcome people than stand at a door all evening. The airport sounds
                  exciting.
              - voice: en-female
                speaker: Woman
                text: It is, but you'd have to use your own car for that one.
              - voice: en-male
                speaker: Man
                text: >-
                  Ah, I don't drive. Put me down for the station, then. I can walk there in ten
                  minutes.
                pauseSeconds: 3
              - voice: en-female
                speaker: Woman
                text: >-
                  Fine. The festival runs for the whole of the first week of October. Are there any
                  days when you can't come?
              - voice: en-male
                speaker: Man
                text: >-
                  Well, I have a guitar class on Tuesdays. No, wait, that will have finished by
                  then. And I usually play football on Saturday, but I don't mind missing one match.
                  So Thursday is the only day I can't manage. That's when I look after my nephew.
              - voice: en-female
                speaker: Woman
                text: >-
                  No problem. All new volunteers have to attend one training session. It lasts about
                  two hours.
              - voice: en-male
                speaker: Man
                text: The poster said that was on the 12th of September.
                pronunciation: The poster said that was on the twelfth of September.
              - voice: en-female
                speaker: Woman
                text: >-
                  It was going to be, but the hall is being painted, so we've had to put it back to
                  the 16th. You'll get an email on the 14th to remind you.
                pronunciation: >-
                  It was going to be, but the hall is being painted, so we've had to put it back to
                  the sixteenth. You'll get an email on the fourteenth to remind you.
              - voice: en-male
                speaker: Man
                text: Right. Should I bring my passport, or anything like that?
              - voice: en-female
                speaker: Woman
                text: >-
                  There's no need, and we provide notebooks and pens. But do bring a photograph,
                  because we'll be making your badge that evening. A small one is fine.
              - voice: en-male
                speaker: Man
                text: I'll remember. And is it true that volunteers can see the films for nothing?
              - voice: en-female
                speaker: Woman
                text: >-
                  Yes, you get two tickets for every shift. We used to provide free meals as well,
                  but I'm afraid we can't afford that this year. However, you also get free
                  transport all week. Just show your badge on any city bus.
              - voice: en-male
                speaker: Man
                text: That's very generous. Thanks for your help.
              - voice: en-female
                speaker: Woman
                text: Thank you, Daniel. We'll see you in September.
          questions:
            - type: text
              prompt: 'Name: Daniel ______'
              wordLimit: 1
              acceptedAnswers:
                - Kerwick
              explanation: >-
                Тэр овгоо “K-E-R-W-I-C-K” гэж үсэглэсэн. Ажилтны таасан Kerrick биш, дундаа W
                үсэгтэй.
            - type: text
              prompt: 'Address: ______ Orchard Road'
              wordLimit: 1
              acceptedAnswers:
                - '58'
                - fifty-eight
              explanation: >-
                “I moved across the street last month, to number 58” гэсэн. 43 бол хуучин хаяг нь.
            - type: text
              prompt: 'Current job: ______'
              wordLimit: 1
              acceptedAnswers:
                - baker
              explanation: “These days I’m a baker” гэсэн. Зөөгчөөр өмнө нь ажиллаж байсан.
            - type: text
              prompt: 'Previous volunteering: guided visitors at a ______'
              wordLimit: 1
              acceptedAnswers:
                - castle
              explanation: >-
                “I showed visitors round a castle” гэсэн. Музейд хүсэлт өгсөн боловч орон тоо
                байгаагүй.
            - type: text
              prompt: 'Foreign language spoken fluently: ______'
              wordLimit: 1
              acceptedAnswers:
                - Italian
              explanation: “I’m completely fluent in Italian” гэсэн. Франц хэлээ бараг мартсан.
            - type: text
              prompt: 'Role chosen: meeting guests at the ______'
              wordLimit: 1
              acceptedAnswers:
                - station
              explanation: >-
                “Put me down for the station” гэж шийдсэн. Нисэх буудал руу явахад машин хэрэгтэй.
            - type: text
              prompt: 'Not available on: ______'
              wordLimit: 1
              acceptedAnswers:
                - Thursday
                - Thursdays
              explanation: >-
                “Thursday is the only day I can’t manage” гэсэн. Мягмар гарагийн хичээл нь наадмаас
                өмнө дуусна.
            - type: text
              prompt: 'Date of training session: ______ September'
              wordLimit: 1
              acceptedAnswers:
                - '16'
                - 16th
                - sixteenth
                - sixteen
              explanation: “We’ve had to put it back to the 16th” гэсэн. 12-ны өдөр бол анх товлосон огноо.
            - type: text
              prompt: 'Must bring to training: a ______'
              wordLimit: 1
              acceptedAnswers:
                - photograph
                - photo
              explanation: “Do bring a photograph” гэж захисан. Паспорт шаардлагагүй гэсэн.
            - type: text
              prompt: Volunteers receive film tickets and free ______
              wordLimit: 1
              acceptedAnswers:
                - transport
                - transportation
                - travel
              explanation: “You also get free transport” гэсэн. Үнэгүй хоолыг энэ жил өгөхгүй.
        - title: 'Part 2: Fenwick Marsh Nature Reserve'
          instructions: >-
            Choose the correct answer for the first five questions. Then match each place with what
            the speaker says about it.
          matchingOptions:
            - It can be reached only by boat.
            - It has a display about local history.
            - It is reserved for children.
            - It is closed at present.
            - It lends equipment to visitors.
            - It sells local products.
            - It is best visited early in the day.
          audio:
            file: full-test-part-2.mp3
            lines:
              - voice: en-female
                speaker: Narrator
                text: >-
                  Part two. You will hear a guide welcoming visitors to a nature reserve. First,
                  look at questions eleven to twenty.
                pauseSeconds: 10
              - voice: en-male
                speaker: Guide
                text: >-
                  Good morning, everyone, and welcome to Fenwick Marsh. Before you set off, I'd like
                  to tell you a little about the reserve and how to get the most from your day.
              - voice: en-male
                speaker: Guide
                text: >-
                  Looking at all this water, you might think the landscape is ancient, but it isn't.
                  Two hundred years ago, these were dry fields where farmers kept sheep. Then a
                  brick company dug clay here, right up until the reserve was created thirty years
                  ago. When the company left, there was a proposal to fill the holes with household
                  waste, but local people fought it, and the holes filled with rain instead.
              - voice: en-male
                speaker: Guide
                text: >-
                  Looking after the place is expensive. In the early days, we depended almost
                  entirely on a grant from the council. That has been getting smaller every year,
                  and today well over half of our money comes from the yearly payments of our
                  members. The café makes a useful profit too, so don't feel guilty about having a
                  second piece of cake.
                pronunciation: >-
                  Looking after the place is expensive. In the early days, we depended almost
                  entirely on a grant from the council. That has been getting smaller every year,
                  and today well over half of our money comes from the yearly payments of our
                  members. The cafe makes a useful profit too, so don't feel guilty about having a
                  second piece of cake.
              - voice: en-male
                speaker: Guide
                text: >-
                  It's been a good year for wildlife. Our insect counts are up again, as we
                  predicted. A pair of cranes nested here in the spring. They're very rare birds,
                  but they had been spreading in this direction for some time, so we were ready for
                  them. What none of us expected was to see otters again. They disappeared from this
                  valley decades ago, and then in March one walked straight past our night camera.
              - voice: en-male
                speaker: Guide
                text: >-
                  We don't have many rules. Dogs are welcome, provided that you keep them close to
                  you. If you've brought a picnic, you can eat it wherever you like, but please
                  don't share it with the ducks and swans. Bread is bad for them, and it pollutes
                  the water.
              - voice: en-male
                speaker: Guide
                text: >-
                  If you're still here at sunset, there's a guided walk to look for bats. It's
                  included in the price of your ticket, and we hand out torches to everyone. But we
                  can only take fifteen people, so you do need to put your name on the list at
                  reception.
                pauseSeconds: 5
              - voice: en-male
                speaker: Guide
                text: >-
                  Now, a word about the main places on your map. You'll have noticed the Tower as
                  you came in. On a clear morning you can see all the way to the coast from the top.
                  Unfortunately, we're replacing the stairs, so nobody can go up until next month.
              - voice: en-male
                speaker: Guide
                text: >-
                  For keen bird watchers, I recommend the Reed Hide. It stands right out over the
                  lake, at the end of a long wooden walkway. Go there first, because by late morning
                  the birds have moved off to feed on the farmland, and there's very little to see.
                  I hope you've brought your own binoculars.
              - voice: en-male
                speaker: Guide
                text: >-
                  The round building with the chimney is the Old Kiln. Some of you may remember
                  buying honey and cheese there, but the shop has now moved to the car park. In its
                  place you'll find photographs and tools that tell the story of the village and the
                  families who worked here. It's a good place to go if it rains.
              - voice: en-male
                speaker: Guide
                text: >-
                  Just behind that is the Dragonfly Pond. People tend to assume it's only for
                  children, but adults are just as welcome, and often stay longer. You can borrow
                  nets and magnifying glasses from the hut, and find out what's living in the mud.
                  Just put everything back in the water afterwards.
              - voice: en-male
                speaker: Guide
                text: >-
                  Finally, there's Willow Island, which is the quietest part of the reserve. It was
                  shut all last year, after a flood carried the bridge away, but I'm pleased to say
                  you can visit it again. We decided not to rebuild, so our little ferry is the one
                  way across. It leaves every half hour until five. Right, enjoy your visit.
          questions:
            - type: choice
              prompt: Immediately before it became a nature reserve, the site was used for
              options:
                - grazing sheep.
                - storing waste.
                - digging clay.
              answer: digging clay.
              explanation: >-
                “A brick company dug clay here, right up until the reserve was created” гэсэн. Хонь
                түүнээс өмнө бэлчдэг байсан, хогийн цэгийн төлөвлөгөө хэрэгжээгүй.
            - type: choice
              prompt: Most of the reserve’s income now comes from
              options:
                - council grants.
                - membership fees.
                - sales in the café.
              answer: membership fees.
              explanation: >-
                “Well over half of our money comes from the yearly payments of our members” гэсэн нь
                гишүүнчлэлийн хураамж. Орон нутгийн захиргааны санхүүжилт урьд нь гол орлого байсан.
            - type: choice
              prompt: What surprised the staff this year?
              options:
                - the return of a mammal
                - the arrival of a rare bird
                - the fall in insect numbers
              answer: the return of a mammal
              explanation: >-
                “What none of us expected was to see otters again” гэсэн. Ховор шувууг ирнэ гэж
                хүлээж байсан, шавж харин ч олширсон.
            - type: choice
              prompt: Visitors are asked not to
              options:
                - bring their dogs.
                - feed the birds.
                - eat beside the paths.
              answer: feed the birds.
              explanation: >-
                “Please don’t share it with the ducks and swans” гэсэн. Нохойгоо дагуулж, хоолоо
                хаана ч идэж болно.
            - type: choice
              prompt: What must visitors do if they want to join the evening walk?
              options:
                - reserve a place
                - pay an extra charge
                - bring their own torch
              answer: reserve a place
              explanation: >-
                “You do need to put your name on the list” гэсэн нь урьдчилан бүртгүүлэх. Үнэ нь
                тасалбарт багтсан, гар чийдэнг тэндээс өгнө.
            - type: matching
              prompt: The Tower
              answer: It is closed at present.
              explanation: Шатыг нь сольж байгаа тул “nobody can go up until next month” гэсэн.
            - type: matching
              prompt: The Reed Hide
              answer: It is best visited early in the day.
              explanation: >-
                “Go there first, because by late morning the birds have moved off” гэсэн тул өглөө
                эрт очих нь зөв.
            - type: matching
              prompt: The Old Kiln
              answer: It has a display about local history.
              explanation: >-
                “Photographs and tools that tell the story of the village” гэдэг нь нутгийн түүхийн
                үзмэр. Дэлгүүр нь өөр газар нүүсэн.
            - type: matching
              prompt: The Dragonfly Pond
              answer: It lends equipment to visitors.
              explanation: >-
                “You can borrow nets and magnifying glasses” гэсэн. Зөвхөн хүүхдэд биш, бүх
                насныханд нээлттэй.
            - type: matching
              prompt: Willow Island
              answer: It can be reached only by boat.
              explanation: Гүүр нь үерт урссан тул “our little ferry is the one way across” гэсэн.
        - title: 'Part 3: A project on food waste'
          instructions: >-
            Choose the correct answer for the first six questions. Then match each part of the
            report with what the students decide to do to it.
          matchingOptions:
            - add more references
            - ask the tutor for advice
            - make it shorter
            - redraw the charts
            - check the calculations
            - add photographs
          audio:
            file: full-test-part-3.mp3
            lines:
              - voice: en-male
                speaker: Narrator
                text: >-
                  Part three. You will hear two students, Nina and Tom, discussing their research
                  project. First, look at questions twenty one to thirty.
                pauseSeconds: 10
              - voice: en-female
                speaker: Nina
                text: >-
                  So, Tom, we have to hand in the food waste report to our tutor on Friday. Shall we
                  go over it? She wants us to explain why we picked the topic.
              - voice: en-male
                speaker: Tom
                text: >-
                  Well, it wasn't her idea. Doctor Evans wanted us to do water use. We could mention
                  that documentary about supermarkets.
              - voice: en-female
                speaker: Nina
                text: >-
                  We only watched that after we'd started. Really, what decided it was that the
                  canteen is next door, so we could get our measurements without any trouble.
              - voice: en-male
                speaker: Tom
                text: >-
                  True. Let's just say so. And then we describe weighing the leftovers. Sixty kilos
                  a day. I still find that shocking.
              - voice: en-female
                speaker: Nina
                text: >-
                  It's about what I'd guessed, actually. And I knew Fridays would be worse, because
                  everyone's in a hurry. But I was sure we'd find piles of vegetables. I never
                  imagined most of it would be rice and pasta.
              - voice: en-male
                speaker: Tom
                text: >-
                  No. Now, we should admit that the questionnaire wasn't perfect. We only got ninety
                  replies.
              - voice: en-female
                speaker: Nina
                text: >-
                  That's plenty for a project of this size. I did wonder whether the wording
                  confused people.
              - voice: en-male
                speaker: Tom
                text: >-
                  We tested it on our class first, and nobody had any difficulty. But look, nearly
                  everyone claimed that they always finish their meal, and we know from the bins
                  that they don't. People told us what sounded good, rather than what they really
                  did.
              - voice: en-female
                speaker: Nina
                text: >-
                  Yes, that's the real problem. Then there's the experiment where the canteen took
                  away the trays, so that people couldn't carry so much. You monitored that. Didn't
                  it slow everything down?
              - voice: en-male
                speaker: Tom
                text: >-
                  The lines moved as fast as ever, and the kitchen staff were delighted to have less
                  to wash. Waste dropped sharply at first, too. But people learned to make two
                  trips, and by the third week it was almost back where it started.
              - voice: en-female
                speaker: Nina
                text: >-
                  That's not what the article by Foster and Lee found. They reported a permanent
                  drop.
              - voice: en-male
                speaker: Tom
                text: It is fifteen years old, though. And wasn't it paid for by a catering company?
              - voice: en-female
                speaker: Nina
                text: >-
                  No, that was a different paper. And I don't think its age matters. My objection is
                  that they looked at a single college, and then wrote as if the result applied
                  everywhere.
              - voice: en-male
                speaker: Tom
                text: >-
                  Good point. So what do we recommend? I liked the idea of making people pay
                  according to the weight of their plate.
              - voice: en-female
                speaker: Nina
                text: >-
                  So did I, but the manager said the equipment would cost too much. And they've
                  already got posters, which nobody reads. What about a choice of a small or a
                  regular serving?
              - voice: en-male
                speaker: Tom
                text: That would cost nothing. Let's go with that.
                pauseSeconds: 5
              - voice: en-female
                speaker: Nina
                text: >-
                  Now, the draft. What did you think of the introduction? I wondered about adding
                  some more definitions.
              - voice: en-male
                speaker: Tom
                text: >-
                  I don't think anyone needs them. In fact, it takes three pages to get to our
                  research question. Let's cut it by half.
              - voice: en-female
                speaker: Nina
                text: >-
                  All right. The method section is about the right length, but it's hard to imagine
                  how we sorted the food.
              - voice: en-male
                speaker: Tom
                text: >-
                  I could draw a diagram. Or, better still, let's put in the pictures I took of the
                  containers.
              - voice: en-female
                speaker: Nina
                text: Perfect. Then the results. I spent ages on those charts.
              - voice: en-male
                speaker: Tom
                text: >-
                  And they look great. I wouldn't touch them. But the percentages in the second
                  table add up to a hundred and four.
              - voice: en-female
                speaker: Nina
                text: >-
                  Oh no. We'd better go through all the sums again, in case there are other mistakes.
              - voice: en-male
                speaker: Tom
                text: Agreed. That leaves the discussion. Do we need to refer to more studies?
              - voice: en-female
                speaker: Nina
                text: >-
                  We've got twelve already, which is more than enough. I'm just not sure whether
                  we're supposed to give our own opinions there.
              - voice: en-male
                speaker: Tom
                text: >-
                  Nor am I. Let's see what Doctor Evans thinks before we change anything. She's in
                  her office tomorrow.
          questions:
            - type: choice
              prompt: Why did the students choose food waste as their topic?
              options:
                - Their tutor had recommended it.
                - They had seen a documentary on it.
                - They could collect the data easily.
              answer: They could collect the data easily.
              explanation: >-
                “What decided it was that the canteen is next door, so we could get our measurements
                without any trouble” гэсэн. Киног дараа нь үзсэн, багш өөр сэдэв санал болгосон.
            - type: choice
              prompt: What surprised Nina about the waste they weighed?
              options:
                - the type of food that was left
                - the total amount that was left
                - the difference between days
              answer: the type of food that was left
              explanation: >-
                “I never imagined most of it would be rice and pasta” гэсэн. Нийт хэмжээ болон
                баасан гарагийн өсөлт нь таамагтай нь таарсан.
            - type: choice
              prompt: The students agree that the main weakness of their questionnaire was that
              options:
                - too few people completed it.
                - people did not answer honestly.
                - some of the questions were unclear.
              answer: people did not answer honestly.
              explanation: >-
                “People told us what sounded good, rather than what they really did” гэхэд Nina
                “that’s the real problem” гэж зөвшөөрсөн.
            - type: choice
              prompt: What does Tom say about the removal of trays?
              options:
                - It was unpopular with staff.
                - It made the queues longer.
                - Its effect did not last.
              answer: Its effect did not last.
              explanation: >-
                “By the third week it was almost back where it started” гэсэн тул үр дүн түр зуурынх
                байв. Ажилтнууд баярласан, дараалал өөрчлөгдөөгүй.
            - type: choice
              prompt: What is Nina’s criticism of the article they read?
              options:
                - It examined only one institution.
                - Its figures are out of date.
                - Its authors were not independent.
              answer: It examined only one institution.
              explanation: >-
                “They looked at a single college” гэж шүүмжилсэн. Өгүүлэл хуучин ч гэсэн энэ нь
                асуудал биш гэж үзсэн.
            - type: choice
              prompt: What will the students recommend to the canteen?
              options:
                - charging for food by weight
                - offering two portion sizes
                - displaying posters about waste
              answer: offering two portion sizes
              explanation: >-
                “A choice of a small or a regular serving” гэдэг дээр тохирсон. Жингээр үнэлэх нь
                үнэтэй төхөөрөмж шаардана, зурагт хуудсыг хэн ч уншдаггүй.
            - type: matching
              prompt: Introduction
              answer: make it shorter
              explanation: “Let’s cut it by half” гэсэн. Тодорхойлолт нэмэх саналыг хэрэггүй гэж үзсэн.
            - type: matching
              prompt: Method
              answer: add photographs
              explanation: “Let’s put in the pictures I took” гэсэн нь гэрэл зураг нэмэх шийдвэр.
            - type: matching
              prompt: Results
              answer: check the calculations
              explanation: >-
                Хувь нь нийлээд 104 болсон тул “go through all the sums again” гэсэн. Графикууд нь
                хэвээр үлдэнэ.
            - type: matching
              prompt: Discussion
              answer: ask the tutor for advice
              explanation: “Let’s see what Doctor Evans thinks” гэсэн. Эх сурвалж нь хангалттай гэж үзсэн.
        - title: 'Part 4: Seagrass meadows'
          instructions: Complete the notes. Write ONE WORD ONLY for each answer.
          audio:
            file: full-test-part-4.mp3
            lines:
              - voice: en-male
                speaker: Narrator
                text: >-
                  Part four. You will hear part of a lecture about seagrass. First, look at
                  questions thirty one to forty.
                pauseSeconds: 10
              - voice: en-female
                speaker: Lecturer
                text: >-
                  In this series on coastal habitats, we've already looked at coral reefs and
                  mangrove forests. Today I want to turn to one that receives far less publicity,
                  and that is the seagrass meadow. I'll explain what it is, why it matters, and what
                  is being done to bring it back.
              - voice: en-female
                speaker: Lecturer
                text: >-
                  People often confuse seagrasses with seaweeds, but the two are quite different.
                  Seaweeds are algae, and they simply hold on to rocks. Seagrasses are descended
                  from land plants that returned to the sea in the age of the dinosaurs. They have
                  true roots, and they bear flowers, which later form seeds, all under water.
              - voice: en-female
                speaker: Lecturer
                text: >-
                  They're found off every continent except Antarctica, but only in fairly shallow
                  places. You might suppose that temperature decides how far down they can live. In
                  fact, what really sets the limit is light. In a muddy estuary the plants may stop
                  at a depth of two metres, whereas in very clear seas they can continue to forty.
              - voice: en-female
                speaker: Lecturer
                text: >-
                  So why should we care about them? The first reason is food. Turtles graze on the
                  leaves, of course, but more importantly for us, a meadow serves as a nursery. Many
                  of the fish that we catch in the open sea, including cod, spend their first months
                  hiding among the leaves, where predators have difficulty finding them.
              - voice: en-female
                speaker: Lecturer
                text: >-
                  The second reason is physical. As waves pass over a meadow, the leaves bend and
                  take some of the energy out of the water. That won't prevent flooding in a major
                  storm, but it does mean that, year after year, there is less erosion along the
                  shore.
              - voice: en-female
                speaker: Lecturer
                text: >-
                  And third, there's the climate. When leaves and roots die, they become buried,
                  together with the carbon they contain. On a forest floor, such material would soon
                  rot. But beneath a meadow, the mud is very low in oxygen, so decay is extremely
                  slow, and the carbon can stay there for thousands of years.
                pauseSeconds: 3
              - voice: en-female
                speaker: Lecturer
                text: >-
                  Unfortunately, meadows have been shrinking for a century. Disease has played a
                  part, but the greatest problem is water quality. Near cities, the usual cause is
                  sewage. In rural areas, fertiliser washes off the fields and down the rivers. In
                  both cases the result is that tiny algae multiply, the water turns cloudy, and the
                  plants beneath begin to die.
              - voice: en-female
                speaker: Lecturer
                text: >-
                  There is direct damage too, especially in bays that are popular for sailing.
                  Propellers cut straight lines through the plants. And when boats are left in one
                  place, their chains drag around on the bottom as the tide turns, scraping out bare
                  circles that can be seen clearly from the air.
              - voice: en-female
                speaker: Lecturer
                text: >-
                  Can the losses be reversed? Early projects moved adult plants by hand, which was
                  slow and expensive. Most teams now work with seeds. If these are simply scattered,
                  very few may survive, so one method is to put them in small cloth bags filled with
                  sand. The bags keep out crabs, which would otherwise eat them, and the cloth rots
                  away harmlessly once the shoots appear.
              - voice: en-female
                speaker: Lecturer
                text: >-
                  After planting, we have to measure progress. Traditionally that meant sending down
                  divers, and for a small bay a drone does the job well. But for large areas we now
                  rely on satellites, which let us compare the same stretch of coast month after
                  month.
              - voice: en-female
                speaker: Lecturer
                text: >-
                  Let me finish with something I've learned from my own projects. You might expect
                  the outcome to depend on the size of the budget, or on backing from politicians.
                  Those things help at the start. But the strongest predictor of whether a meadow is
                  still there ten years later is whether local fishermen are behind it. They're on
                  the water every day, and if they see the benefit, they'll protect it.
          questions:
            - type: text
              prompt: Unlike seaweeds, seagrasses have roots and produce ______ and seeds.
              wordLimit: 1
              acceptedAnswers:
                - flowers
              explanation: >-
                “They have true roots, and they bear flowers, which later form seeds” гэсэн. Замагт
                эдгээрийн аль нь ч байхгүй.
            - type: text
              prompt: The depth at which seagrass grows depends mainly on the amount of ______.
              wordLimit: 1
              acceptedAnswers:
                - light
                - sunlight
              explanation: >-
                “What really sets the limit is light” гэсэн. Температур гэж бодож магадгүй гэдэг нь
                төөрүүлэх мэдээлэл.
            - type: text
              prompt: 'Benefits: meadows act as a ______ for young fish.'
              wordLimit: 1
              acceptedAnswers:
                - nursery
              explanation: >-
                “A meadow serves as a nursery” гэсэн. Тэмдэглэлийн act as нь serves as-тай ижил
                утгатай.
            - type: text
              prompt: 'Benefits: by weakening waves, meadows reduce ______ of the coast.'
              wordLimit: 1
              acceptedAnswers:
                - erosion
              explanation: “There is less erosion along the shore” гэсэн. Shore нь тэмдэглэлд coast болсон.
            - type: text
              prompt: 'Benefits: carbon stays buried because the mud contains little ______.'
              wordLimit: 1
              acceptedAnswers:
                - oxygen
              explanation: >-
                “The mud is very low in oxygen” учраас үхсэн ургамал удаан задарч, нүүрстөрөгч
                хадгалагдана.
            - type: text
              prompt: 'Threats: ______ from farmland encourages the growth of algae.'
              wordLimit: 1
              acceptedAnswers:
                - fertiliser
                - fertilizer
                - fertilisers
                - fertilizers
              explanation: >-
                “Fertiliser washes off the fields” гээд замгийг тэжээдэг гэсэн. Бохир ус хотоос
                гардаг.
            - type: text
              prompt: 'Threats: bare circles in meadows are caused by the ______ attached to boats.'
              wordLimit: 1
              acceptedAnswers:
                - chains
                - chain
              explanation: >-
                “Their chains drag around ... scraping out bare circles” гэсэн. Сэнс бол шулуун
                зураас үлдээдэг.
            - type: text
              prompt: 'Restoration: seeds are placed in bags to protect them from ______.'
              wordLimit: 1
              acceptedAnswers:
                - crabs
              explanation: “The bags keep out crabs, which would otherwise eat them” гэсэн.
            - type: text
              prompt: 'Restoration: large meadows are now monitored using ______.'
              wordLimit: 1
              acceptedAnswers:
                - satellites
                - satellite
              explanation: >-
                “For large areas we now rely on satellites” гэсэн. Шумбагч, дрон нь жижиг талбайд л
                тохирно.
            - type: text
              prompt: 'Restoration: long-term success depends most on the support of local ______.'
              wordLimit: 1
              acceptedAnswers:
                - fishermen
              explanation: >-
                “The strongest predictor ... is whether local fishermen are behind it” гэсэн. Be
                behind нь дэмжих гэсэн утгатай.
    - skill: reading
      title: Унших
      minutes: 60
      instructions: >-
        Гурван эх, 40 асуулттай. Эх бүрд 20 орчим минут зарцуулаарай. Нөхөх үгийг эхээс яг хэвээр нь
        авна. Буруу хариултад оноо хасахгүй.
      groups:
        - title: 'Passage 1: The trade in frozen water'
          instructions: >-
            Choose TRUE if the statement agrees with the passage, FALSE if it contradicts the
            passage, or NOT GIVEN if there is no information on it. Then complete the notes with ONE
            WORD ONLY from the passage.
          passage: >-
            At the beginning of the nineteenth century, cold was a local product. In the
            north-eastern United States, the region known as New England, prosperous families had
            long cut blocks from frozen ponds in January and kept them in underground chambers to
            cool their drinks in July. In the tropics, by contrast, most people lived and died
            without ever seeing ice. The idea that one region's winter might be sold to another
            occurred to Frederic Tudor, the son of a Boston lawyer, when he was in his early
            twenties. It was to occupy him for the rest of his life.


            His contemporaries thought the scheme absurd. No shipowner in Boston would accept a
            cargo that seemed certain to turn to water, spoiling other goods and endangering the
            vessel, and Tudor was obliged to buy a ship of his own. In February 1806 it sailed for
            the Caribbean island of Martinique, to the open amusement of the local press. In one
            respect the doubters were wrong, for the greater part of the ice survived the three-week
            voyage. But Tudor had given too little thought to what would happen next. There was no
            building on the island in which to store it, and the inhabitants had little notion of
            what it was for. He could only watch as his investment drained away in the harbour.


            The following years brought further losses. War interrupted shipping, an agent cheated
            him, and more than once he was imprisoned for debt. Yet each failure taught him
            something. He built double-walled ice houses in the ports he served, beginning with
            Havana, and spent hours measuring the water that ran out of them in order to compare one
            design with another. He also grasped that demand would have to be created. His salesmen
            showed café owners how to make ice cream and doctors how to relieve a fever. Bar owners
            were offered a free supply for a limited period, on condition that chilled drinks were
            sold at the same price as warm ones. A customer who had taken his drink cold for a week,
            Tudor reasoned, would never willingly go back.


            Supply remained a difficulty, because ice hacked out with axes came in irregular lumps
            that packed badly and melted fast. The solution was found in the 1820s by one of his
            suppliers, Nathaniel Wyeth, who devised a cutter with parallel iron blades, drawn by
            horses. Harvesting soon became an orderly operation. Men began by scraping away the
            snow, which slowed the thickening of the ice beneath. The cutter was then led back and
            forth until the pond was marked out like a chessboard, and the squares were split off
            and floated to the shore. Wyeth's method reduced the cost of harvesting by about two
            thirds, and his uniform blocks could be stacked so tightly that little air passed
            between them.


            The remaining gaps needed to be filled. Having tried hay, straw and charcoal, Tudor
            settled on sawdust, which the timber mills of Maine had previously thrown away.
            Transport, too, turned out to be cheap. Many ships left Boston almost empty to collect
            goods from abroad, and their captains, who would otherwise have loaded stones to keep
            them steady, were now glad of any paying freight. In 1833 Tudor attempted his boldest
            venture, sending 180 tons of ice to Calcutta, in India. The journey took four months and
            crossed the equator twice, yet about 100 tons remained when the ship docked. The city's
            British residents were so delighted that they collected money for a permanent ice house.
            On later voyages, barrels of apples were often tucked in among the blocks, and fetched
            remarkable prices on arrival.


            Tudor died a wealthy man in 1864, by which time he had many competitors and the largest
            market was at home. Ice allowed meat and fish to be carried long distances by rail, and
            the insulated icebox became a standard piece of kitchen furniture in American cities. At
            its height, the industry employed tens of thousands of people. Norway developed a
            substantial trade of its own, supplying much of the ice used in Britain.


            Machines capable of making ice existed from the middle of the century, but at first they
            were costly and unreliable, and they made headway only in places far from any frozen
            lake. Two developments altered the balance. As towns spread along the rivers and ponds
            where the harvest took place, pollution became impossible to ignore, and raised fears
            that natural ice carried disease. Then a number of unusually warm winters caused
            shortages, persuading investors that a factory was a safer prospect than the weather. By
            the 1930s, with electric refrigerators entering the home, the trade had all but
            vanished. Its lasting achievement was the appetite it left behind: the refrigerator was
            welcomed by a public that had already learned to regard cold as a necessity.
          questions:
            - type: trueFalseNotGiven
              prompt: Before 1806, some people in New England already stored ice for use in summer.
              answer: 'true'
              explanation: >-
                Эхний догол мөрөнд чинээлэг айлууд “had long cut blocks ... to cool their drinks in
                July” гэсэн.
            - type: trueFalseNotGiven
              prompt: Tudor had difficulty finding a shipowner willing to carry his first cargo.
              answer: 'true'
              explanation: >-
                “No shipowner in Boston would accept” гэсэн тул тэр өөрөө хөлөг худалдаж авахад
                хүрсэн.
            - type: trueFalseNotGiven
              prompt: Most of the first cargo melted before the ship reached Martinique.
              answer: 'false'
              explanation: >-
                “The greater part of the ice survived the three-week voyage” гэсэн. Мөс хүрч
                очсоныхоо дараа агуулахгүйгээс хайлсан.
            - type: trueFalseNotGiven
              prompt: Tudor’s family lent him the money to get out of prison.
              answer: notGiven
              explanation: >-
                Өрнөөс болж хоригдсоныг дурдсан ч хэн, ямар мөнгөөр суллуулсан тухай мэдээлэл алга.
            - type: trueFalseNotGiven
              prompt: Tudor told bar owners to charge more for drinks served with ice.
              answer: 'false'
              explanation: >-
                Нөхцөл нь “chilled drinks were sold at the same price as warm ones” байсан тул илүү
                үнэ аваагүй.
            - type: trueFalseNotGiven
              prompt: Wyeth earned more from his invention than from any of his later activities.
              answer: notGiven
              explanation: >-
                Wyeth-ийн зүсэгч зардлыг бууруулсан гэж бий. Харин түүний өөрийн орлогын тухай юу ч
                хэлээгүй.
            - type: trueFalseNotGiven
              prompt: More than half of the ice sent to Calcutta in 1833 arrived there.
              answer: 'true'
              explanation: 180 тонноос “about 100 tons remained” гэсэн нь талаас илүү.
            - type: text
              prompt: 'Harvesting: workers first cleared the ______ from the surface of the pond.'
              wordLimit: 1
              acceptedAnswers:
                - snow
              explanation: >-
                “Men began by scraping away the snow” гэсэн. Began by нь first, scraping away нь
                cleared болсон.
            - type: text
              prompt: 'Harvesting: the cutter was pulled by ______.'
              wordLimit: 1
              acceptedAnswers:
                - horses
              explanation: Зүсэгчийг “drawn by horses” гэж тодорхойлсон. Drawn нь pulled-тай ижил утгатай.
            - type: text
              prompt: >-
                Shipping: blocks were insulated with ______, a waste product of another industry.
              wordLimit: 1
              acceptedAnswers:
                - sawdust
              explanation: >-
                “Sawdust, which the timber mills of Maine had previously thrown away” гэсэн. Өвс бол
                өмнө нь туршсан материал.
            - type: text
              prompt: 'Shipping: ______ were sometimes carried with the ice and sold in India.'
              wordLimit: 1
              acceptedAnswers:
                - apples
              explanation: >-
                “Barrels of apples were often tucked in among the blocks” гээд Калькуттад үнэ хүрдэг
                байсныг дурдсан.
            - type: text
              prompt: 'Decline: ______ made customers doubt that natural ice was safe.'
              wordLimit: 1
              acceptedAnswers:
                - pollution
              explanation: “Pollution ... raised fears that natural ice carried disease” гэсэн.
            - type: text
              prompt: 'Decline: mild winters led to ______, which encouraged investment in machines.'
              wordLimit: 1
              acceptedAnswers:
                - shortages
              explanation: >-
                “Unusually warm winters caused shortages” гээд үүний дараа мөсний үйлдвэрт хөрөнгө
                оруулсан.
        - title: 'Passage 2: Losing the night'
          instructions: >-
            Choose the correct heading for each paragraph. Then complete the sentences with NO MORE
            THAN TWO WORDS from the passage, and choose the correct answer for the last three
            questions.
          matchingOptions:
            - Why greater efficiency has not solved the problem
            - The economic value of watching the stars
            - Effects that spread from one species to others
            - Simple measures with immediate results
            - A change that is larger than instruments suggested
            - Animals that have learned to avoid cities
            - Questioning a common belief about safety
            - Ancient ways of navigating that now lead to danger
            - The need for an international agreement
          passage: >-
            A. For most of human history, anyone who stepped outside on a clear, moonless night
            could see the Milky Way. Today it is hidden from roughly a third of the world's
            population by skyglow, the haze produced when artificial light is scattered in the
            atmosphere. Until recently, scientists tracked this glow mainly from orbit, and
            satellite records indicated that it was increasing by about two per cent a year. Then
            researchers analysed more than 50,000 reports from volunteers, who had noted which stars
            they could see from their own streets between 2011 and 2022. The stars were disappearing
            at a rate that implied an annual brightening of nearly ten per cent. The likely
            explanation is that the satellite sensors are largely blind to blue wavelengths, and
            that they miss much of the light which travels sideways from windows and advertising
            signs.


            B. Astronomers were the first to complain, but biologists now have the greater cause for
            concern. For millions of years, natural light at night offered animals dependable
            information about direction. Newly hatched sea turtles, for instance, crawl towards the
            brightest horizon, which on an undeveloped beach is always the one over the water. Where
            there are hotels behind the sand, they head inland and die of exhaustion or under the
            wheels of cars. For migrating birds, too, a reliable guide has become a trap. In New
            York, a memorial consisting of two powerful vertical beams is lit for one night each
            September, and thousands of birds may be drawn in, circling and calling as they use up
            their reserves of fat. When the organisers switch the beams off for a short interval,
            the birds disperse within minutes and resume their journey.


            C. Insects are affected in still greater numbers, as anyone who has watched moths around
            a street lamp will know. But the consequences do not stop with the insects themselves.
            In Switzerland, ecologists installed lamps in mountain meadows that had never been lit,
            and compared them with similar meadows left in darkness. Visits to flowers by
            night-flying pollinators fell by 62 per cent. The thistles growing under the lamps bore
            about 13 per cent less fruit, even though bees and flies continued to visit them by day.
            Since those daytime insects depend on the same plants for food, the researchers warned
            that they might eventually suffer from lamps that they never see shining. Predators are
            drawn into the disturbance as well: some fast-flying bats feast on the insects gathered
            at lights, while slower species, which keep to the dark, are left with less to eat.


            D. It was once hoped that new technology would bring relief. Light-emitting diodes, or
            LEDs, consume a fraction of the electricity required by older lamps, and over the past
            two decades cities around the world have rushed to install them. However, when light
            becomes cheaper, people buy more of it. Money saved on existing streets has frequently
            been spent on illuminating paths, car parks and the fronts of buildings that were
            previously dark. Moreover, the most economical of the early LEDs gave a harsh white
            light rich in blue. This part of the spectrum scatters most readily in the air, and in
            mammals it is also the most effective at suppressing melatonin, the hormone that tells
            the body it is night. A town can therefore halve its electricity bill and still end up
            with a brighter sky.


            E. Proposals to reduce lighting almost always meet the objection that darkness is
            dangerous. People certainly feel more secure in well-lit places, and that feeling
            matters if it determines whether they go out at all. Yet the evidence is less
            straightforward than is generally assumed. One experiment at housing estates in New York
            did record a fall in serious offences after floodlights were brought in. On the other
            hand, a study of 62 local authorities in England and Wales, many of which had dimmed
            their lamps or turned them off after midnight, found no evidence of an overall increase
            in either traffic collisions or crime. Excessively strong lamps may even be
            counterproductive. They produce glare, so that a pedestrian standing beneath one is less
            able to make out anything in the shadows beyond.


            F. None of the specialists in this field suggests that cities should return to darkness.
            What they ask for is neither complicated nor expensive. A shield fitted over a lamp
            directs its light to the ground, where it is wanted. Timers and motion sensors ensure
            that it shines only when somebody is there to benefit, and amber bulbs disturb most
            wildlife less than white ones do. The American city of Flagstaff, which has regulated
            outdoor lighting since 1958, has some 75,000 inhabitants, who can still see the Milky
            Way from many neighbourhoods. In this respect, light is unlike almost any other
            pollutant. Plastic will remain in the oceans for centuries after we stop discarding it,
            whereas the pollution from a lamp ends the moment someone reaches for the switch.
          questions:
            - type: matching
              prompt: Paragraph A
              answer: A change that is larger than instruments suggested
              explanation: >-
                Хиймэл дагуул жилд 2 хувь, ажиглагчид бараг 10 хувь гэж хэмжсэн зөрүү нь догол
                мөрийн гол санаа.
            - type: matching
              prompt: Paragraph B
              answer: Ancient ways of navigating that now lead to danger
              explanation: >-
                Яст мэлхий, шувууд гэрлээр зүг чигээ олдог байсан нь одоо “a reliable guide has
                become a trap” болсон.
            - type: matching
              prompt: Paragraph C
              answer: Effects that spread from one species to others
              explanation: >-
                Шавж цөөрөхөд ургамлын үр жимс буурсныг харуулж, “the consequences do not stop with
                the insects” гэсэн.
            - type: matching
              prompt: Paragraph D
              answer: Why greater efficiency has not solved the problem
              explanation: >-
                LED хэмнэлттэй боловч “when light becomes cheaper, people buy more of it” гэж
                тайлбарласан.
            - type: matching
              prompt: Paragraph E
              answer: Questioning a common belief about safety
              explanation: >-
                Гэрэл их байх тусам аюулгүй гэдэг үзэлд “the evidence is less straightforward”
                гэж эргэлзсэн.
            - type: matching
              prompt: Paragraph F
              answer: Simple measures with immediate results
              explanation: >-
                Хаалт, цаг тохируулагч зэрэг энгийн аргыг нэрлээд, гэрлийг унтраамагц бохирдол арилдаг (“ends the moment”) гэж дүгнэсэн.
            - type: text
              prompt: Young turtles normally find the sea by moving towards the brightest ______.
              wordLimit: 2
              acceptedAnswers:
                - horizon
              explanation: B догол мөрөнд “crawl towards the brightest horizon” гэсэн.
            - type: text
              prompt: In the Swiss experiment, thistles under lamps produced less ______.
              wordLimit: 2
              acceptedAnswers:
                - fruit
              explanation: >-
                C догол мөрөнд гэрэлтэй талбайн ургамал “bore about 13 per cent less fruit” гэсэн.
            - type: text
              prompt: In mammals, blue light is especially likely to reduce the production of ______.
              wordLimit: 2
              acceptedAnswers:
                - melatonin
              explanation: >-
                D догол мөрөнд цэнхэр гэрэл “suppressing melatonin” гэсэн. Suppress нь дарах,
                бууруулах утгатай.
            - type: text
              prompt: >-
                Lamps that are too strong create ______, which makes it harder to see into dark
                areas.
              wordLimit: 2
              acceptedAnswers:
                - glare
              explanation: >-
                E догол мөрөнд “produce glare ... less able to make out anything in the shadows”
                гэсэн.
            - type: choice
              prompt: Why may satellites underestimate the growth in artificial light?
              options:
                - They pass over cities too infrequently.
                - They cannot see through thin cloud.
                - They fail to detect certain kinds of light.
                - They were designed to observe the stars.
              answer: They fail to detect certain kinds of light.
              explanation: >-
                A догол мөрөнд мэдрэгч нь “largely blind to blue wavelengths” бөгөөд хажуу тийш
                туссан гэрлийг алддаг гэсэн.
            - type: choice
              prompt: The writer refers to the memorial in New York to show that
              options:
                - tall buildings are the main threat to birds.
                - birds recover their direction once lights go off.
                - the public objects to limits on lighting.
                - migration routes have moved away from cities.
              answer: birds recover their direction once lights go off.
              explanation: >-
                Гэрлийг унтраахад шувууд “disperse within minutes and resume their journey” гэсэн.
            - type: choice
              prompt: What did the study in England and Wales find?
              options:
                - Reduced lighting was not linked to more accidents.
                - Residents felt safer after lamps were dimmed.
                - Crime moved from dark streets to brighter ones.
                - Councils saved less money than they had hoped.
              answer: Reduced lighting was not linked to more accidents.
              explanation: >-
                E догол мөрөнд “no evidence of an overall increase in either traffic collisions or
                crime” гэсэн.
        - title: 'Passage 3: When is a crowd wise?'
          instructions: >-
            Choose the correct answer for the first five questions. For the next five: Choose TRUE
            if the statement agrees with the passage, FALSE if it contradicts the passage, or NOT
            GIVEN if there is no information on it. Finally, complete each sentence with the correct
            ending.
          matchingOptions:
            - may reveal what a well-informed minority knows.
            - is as valuable as consulting another person.
            - wastes the variety of opinion that is available.
            - is more useful after some time has passed.
            - encourages people to give extreme answers.
            - allows people to exchange reasons as well as numbers.
          passage: >-
            In 1906 the statistician Francis Galton visited a livestock show in Plymouth, where
            visitors were competing to guess how much meat an ox would yield. He borrowed the
            tickets afterwards and found that the middle estimate of nearly eight hundred was within
            one per cent of the true weight. The episode has become a favourite of business writers,
            for whom it demonstrates that the many are cleverer than the few. Those who repeat it
            seldom pause over the conditions that made it possible. The competitors included
            butchers and farmers who knew a good deal about cattle; the sixpenny entry fee
            discouraged jokers; and each person wrote down a figure privately. Remove these
            features, and the miracle becomes much harder to reproduce.


            There is, in truth, nothing miraculous about it. Every estimate can be thought of as the
            correct answer plus an error. If some people guess too high and others too low, their
            errors cancel out when the guesses are combined, and what is left is the knowledge they
            have in common. But the arithmetic works only if the mistakes point in different
            directions. Weigh yourself a thousand times on scales that read two kilograms heavy, and
            the average will be two kilograms heavy. A crowd whose members have all read the same
            misleading report is in precisely this position, and making it larger will not help.


            Independence, unfortunately, is fragile. In an experiment in Zurich, Jan Lorenz and his
            colleagues asked students to estimate quantities such as the length of the border
            between Switzerland and Italy, paying them for accuracy. Some were then shown what
            others had said and allowed to revise their answers. The estimates rapidly drew
            together, but came little closer to the truth. Most troubling of all, the participants
            took their agreement as evidence that they were right, and their confidence rose.
            Something similar happens online. When researchers gave randomly chosen comments on a
            news website a single artificial vote of approval, the final ratings of those comments
            were, on average, a quarter higher. An artificial negative vote, interestingly, tended
            to be corrected by later readers.


            It would be tempting to conclude that members of a group should never be allowed to
            confer. That, I think, would be a mistake. Joshua Becker and his colleagues arranged
            volunteers in networks of different shapes and let them see their neighbours' estimates.
            Where everybody had the same number of connections, the group's answer improved,
            apparently because those who were nearest the truth were least inclined to move. Where
            one individual occupied a central position, the group simply drifted towards that
            person's view, whether it was good or bad.


            Even face-to-face debate can be beneficial. At a public event in Buenos Aires, more than
            five thousand people answered general knowledge questions on their own, and were then
            divided into groups of five and given just a minute to agree on each answer. Averaging
            the decisions of only four such groups produced a better result than averaging thousands
            of individual guesses. Participants reported that they had shared arguments rather than
            merely figures, so that a poorly founded guess could be recognised and discarded. And
            because the groups did not hear one another, no single error could infect the whole
            audience.


            The same logic can be applied, rather surprisingly, within a single mind. The
            psychologists Edward Vul and Harold Pashler found that when people were unexpectedly
            asked to make a second guess, the average of their two answers was generally better than
            either alone. The gain was modest, and well short of what could be obtained by asking
            somebody else. It was, however, considerably greater when three weeks separated the two
            attempts, presumably because the first answer had by then loosened its grip.


            A harder problem arises when most people are simply wrong. Asked whether Philadelphia is
            the capital of Pennsylvania, a majority say yes, since it is the state's best-known
            city. The capital is actually Harrisburg. Drazen Prelec has proposed an ingenious
            remedy: ask people both for their own answer and for a prediction of how others will
            respond. Those who say yes expect nearly everyone to agree with them, while those who
            say no also expect most people to say yes. 'No' therefore turns out to be more popular
            than predicted, and choosing the answer with this property extracts the knowledge of an
            informed minority that a simple vote would bury.


            Few organisations behave as though they understood any of this. In the typical meeting,
            the most senior person offers a view, the others adjust theirs accordingly, and a dozen
            independent judgements are reduced to one. It would cost nothing to have everyone write
            down an opinion before the discussion began. That this is so rarely done suggests that
            we value the comfortable sensation of agreement more than we care to admit. Collective
            wisdom is real enough. It is, however, not a natural resource, lying about wherever
            people gather, but something that must be engineered.
          questions:
            - type: choice
              prompt: What is the writer’s main point about Galton’s story in the first paragraph?
              options:
                - It has been shown to rest on inaccurate records.
                - It proves that experience is of little practical use.
                - It was ignored by scientists for many years.
                - It is often told without attention to its circumstances.
              answer: It is often told without attention to its circumstances.
              explanation: >-
                “Those who repeat it seldom pause over the conditions” гэж түүхийг давтагчид
                нөхцөлийг нь анзаардаггүйг шүүмжилсэн.
            - type: choice
              prompt: The writer mentions a faulty set of scales in order to illustrate
              options:
                - why a shared error survives averaging.
                - how Galton checked the weight of the ox.
                - why instruments are better than opinions.
                - how small errors cancel one another out.
              answer: why a shared error survives averaging.
              explanation: >-
                Гажсан жинлүүрээр мянга хэмжсэн ч алдаа арилахгүй гэдэг нь бүгд нэг зүгт андуурвал
                дундаж тус болохгүйн жишээ.
            - type: choice
              prompt: What does the writer find most worrying about the Zurich experiment?
              options:
                - People refused to alter their original estimates.
                - People were not motivated by the offer of money.
                - People knew very little about their own country.
                - People grew more certain without growing more accurate.
              answer: People grew more certain without growing more accurate.
              explanation: >-
                “Most troubling of all” гээд нарийвчлал сайжраагүй атал итгэл нь нэмэгдсэнийг хэлсэн.
            - type: choice
              prompt: >-
                The research by Becker and his colleagues suggests that the effect of communication
                depends on
              options:
                - how difficult the question is.
                - how evenly influence is distributed.
                - how well the members know each other.
                - how quickly answers must be given.
              answer: how evenly influence is distributed.
              explanation: >-
                Бүгд тэнцүү холбоотой үед сайжирч, нэг хүн төвд байхад түүнийг дагасан. Ялгаа нь
                нөлөөний хуваарилалтад байна.
            - type: choice
              prompt: Which statement best expresses the writer’s conclusion?
              options:
                - Large groups should replace individual decision-makers.
                - Disagreement is a sign that a group has been badly led.
                - Good group judgement has to be deliberately organised.
                - Online ratings are the best modern form of crowd wisdom.
              answer: Good group judgement has to be deliberately organised.
              explanation: >-
                Төгсгөлд нь “not a natural resource ... but something that must be engineered” гэж
                дүгнэсэн.
            - type: trueFalseNotGiven
              prompt: People had to pay to take part in the competition that Galton studied.
              answer: 'true'
              explanation: >-
                “The sixpenny entry fee discouraged jokers” гэсэн тул оролцоход төлбөртэй байсан.
            - type: trueFalseNotGiven
              prompt: The butchers in the competition made better estimates than the farmers.
              answer: notGiven
              explanation: >-
                Махны худалдаачид, фермерүүд оролцсоныг дурдсан боловч хэн нь илүү оновчтой байсныг
                харьцуулаагүй.
            - type: trueFalseNotGiven
              prompt: >-
                In the study of online comments, an artificial negative vote had as lasting an
                effect as a positive one.
              answer: 'false'
              explanation: >-
                Эерэг санал эцсийн оноог өсгөсөн бол сөрөг нь “tended to be corrected by later
                readers” гэсэн.
            - type: trueFalseNotGiven
              prompt: The groups in Buenos Aires were given an unlimited time to reach agreement.
              answer: 'false'
              explanation: Таван хүнтэй бүлгүүдэд “just a minute to agree” буюу ердөө нэг минут өгсөн.
            - type: trueFalseNotGiven
              prompt: Prelec’s method has been adopted by a number of governments.
              answer: notGiven
              explanation: >-
                Аргын зарчим, туршилтын жишээг тайлбарласан ч засгийн газар хэрэглэдэг эсэхийг
                дурдаагүй.
            - type: matching
              prompt: A second estimate made by the same person
              answer: is more useful after some time has passed.
              explanation: >-
                Хоёр дахь таамгийн ашиг “considerably greater when three weeks separated the two
                attempts” гэсэн.
            - type: matching
              prompt: A short discussion in a small group
              answer: allows people to exchange reasons as well as numbers.
              explanation: Буэнос-Айресын оролцогчид “shared arguments rather than merely figures” гэсэн.
            - type: matching
              prompt: An answer that is more common than people predict
              answer: may reveal what a well-informed minority knows.
              explanation: >-
                Таамагласнаас олон гарсан хариултыг сонгох нь “extracts the knowledge of an informed
                minority” гэсэн.
            - type: matching
              prompt: A meeting at which the senior person speaks first
              answer: wastes the variety of opinion that is available.
              explanation: >-
                Ахлах нь эхэлж яривал “a dozen independent judgements are reduced to one” гэж олон
                янзын санал алдагддагийг хэлсэн.
    - skill: writing
      title: Бичих
      minutes: 60
      instructions: >-
        Эхний даалгаварт 20 минутад 150-аас доошгүй, хоёр дахь даалгаварт 40 минутад 250-аас доошгүй үг бичнэ.
        Дууссаны дараа жишиг хариулттай харьцуулж өөрийгөө үнэлээрэй.
      groups:
        - title: Task 1
          instructions: Spend about 20 minutes on this task. Write at least 150 words.
          figure:
            svg: |-
              <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 260" font-family="sans-serif" font-size="12" fill="#111827">
              <rect width="340" height="260" fill="#FFFFFF"/>
              <text x="170" y="18" text-anchor="middle" font-weight="bold">Travel to work in Norvale (% of workers)</text>
              <line x1="32" x2="334" y1="205.0" y2="205.0" stroke="#E5E7EB"/>
              <text x="26" y="209.0" text-anchor="end">0</text>
              <line x1="32" x2="334" y1="150.0" y2="150.0" stroke="#E5E7EB"/>
              <text x="26" y="154.0" text-anchor="end">20</text>
              <line x1="32" x2="334" y1="95.0" y2="95.0" stroke="#E5E7EB"/>
              <text x="26" y="99.0" text-anchor="end">40</text>
              <line x1="32" x2="334" y1="40.0" y2="40.0" stroke="#E5E7EB"/>
              <text x="26" y="44.0" text-anchor="end">60</text>
              <text x="63" y="222" text-anchor="middle">Car</text>
              <rect x="40" y="62.0" width="22" height="143.0" fill="#2563EB"/>
              <text x="51" y="58.0" text-anchor="middle">52</text>
              <rect x="64" y="111.5" width="22" height="93.5" fill="#F59E0B"/>
              <text x="75" y="107.5" text-anchor="middle">34</text>
              <text x="123" y="222" text-anchor="middle">Bus</text>
              <rect x="100" y="144.5" width="22" height="60.5" fill="#2563EB"/>
              <text x="111" y="140.5" text-anchor="middle">22</text>
              <rect x="124" y="152.8" width="22" height="52.2" fill="#F59E0B"/>
              <text x="135" y="148.8" text-anchor="middle">19</text>
              <text x="183" y="222" text-anchor="middle">Train</text>
              <rect x="160" y="177.5" width="22" height="27.5" fill="#2563EB"/>
              <text x="171" y="173.5" text-anchor="middle">10</text>
              <rect x="184" y="141.8" width="22" height="63.2" fill="#F59E0B"/>
              <text x="195" y="137.8" text-anchor="middle">23</text>
              <text x="243" y="222" text-anchor="middle">Bicycle</text>
              <rect x="220" y="191.2" width="22" height="13.8" fill="#2563EB"/>
              <text x="231" y="187.2" text-anchor="middle">5</text>
              <rect x="244" y="163.8" width="22" height="41.2" fill="#F59E0B"/>
              <text x="255" y="159.8" text-anchor="middle">15</text>
              <text x="303" y="222" text-anchor="middle">Walking</text>
              <rect x="280" y="174.8" width="22" height="30.2" fill="#2563EB"/>
              <text x="291" y="170.8" text-anchor="middle">11</text>
              <rect x="304" y="180.2" width="22" height="24.8" fill="#F59E0B"/>
              <text x="315" y="176.2" text-anchor="middle">9</text>
              <rect x="100" y="238" width="12" height="12" fill="#2563EB"/>
              <text x="117" y="248">2005</text>
              <rect x="185" y="238" width="12" height="12" fill="#F59E0B"/>
              <text x="202" y="248">2025</text>
              </svg>
            description: >-
              Bar chart: Travel to work in Norvale (% of workers). 2005: Car 52, Bus 22, Train 10,
              Bicycle 5, Walking 11. 2025: Car 34, Bus 19, Train 23, Bicycle 15, Walking 9.
          questions:
            - type: writing
              prompt: >-
                The chart shows how workers in the city of Norvale travelled to work in 2005 and
                2025.


                Summarise the information by selecting and reporting the main features, and make
                comparisons where relevant.
              minutes: 20
              minWordCount: 150
              modelAnswer: >-
                The bar chart compares the proportions of workers in Norvale who used five means of
                travelling to work in 2005 and 2025.


                Overall, the car remained the most common choice, but its lead narrowed considerably
                as rail travel and cycling became more popular. Bus use and walking, by contrast,
                changed relatively little.


                In 2005, just over half of all workers (52%) drove to work, which was more than
                double the figure for the bus, the second most popular option at 22%. Twenty years
                later, the share of car users had dropped by 18 percentage points to 34%. The
                proportion travelling by bus also declined, though only slightly, to 19%.


                The opposite trend can be seen for trains and bicycles. Rail use rose from 10% to
                23%, so that the train overtook the bus to take second place. Cycling grew even
                faster in relative terms, tripling from 5% to 15%. As a result, walking, which
                slipped from 11% to 9%, replaced cycling as the least common way of getting to work.
              checklist:
                - Даалгаврыг өөрийн үгээр танилцуулсан
                - Гол хандлагыг тусдаа тоймд бичсэн
                - Өссөн, буурсан үзүүлэлтийг бүлэглэж, тоогоор баталсан
                - Графикт байхгүй шалтгаан, хувийн санал нэмээгүй
                - 150-аас доошгүй үгтэй
              explanation: >-
                Тоймд машин тэргүүлсэн хэвээр ч галт тэрэг, дугуй өссөнийг заавал дурд. 52%-иас 34%
                болсныг “18 percentage points” гэнэ, 18% гэвэл өөр утгатай.
        - title: Task 2
          instructions: Spend about 40 minutes on this task. Write at least 250 words.
          questions:
            - type: writing
              prompt: >-
                In many countries, young people are leaving rural areas to live in the capital city.
                Some people think governments should spend money to encourage them to stay, while
                others believe the money is better spent on improving the capital.


                Discuss both views and give your own opinion.


                Give reasons for your answer and include any relevant examples from your own
                knowledge or experience.
              minutes: 40
              minWordCount: 250
              modelAnswer: >-
                As young people pour into capital cities, governments must decide whether to resist
                the movement or to accommodate it. Although there is a strong case for improving the
                capital, I believe that investment in the regions brings greater benefits in the
                long run.


                Those who favour spending on the capital argue that money should follow people.
                Migrants move because large cities offer a range of jobs and universities that no
                village can match, and a grant is unlikely to change their minds. Meanwhile, the
                needs of those who have already arrived are urgent. In Ulaanbaatar, for example,
                many families live in districts without piped water or central heating. Because the
                population is concentrated, each new school or bus route there serves far more
                people than it would in the countryside.


                On the other hand, supporters of rural investment point out that many young people
                leave reluctantly. They would prefer to remain near their families, but cannot find
                a reliable hospital or a good school for their children. Their departure then makes
                matters worse, since a town that loses its nurses and teachers becomes less
                attractive to everyone else. Moreover, improving only the capital may be
                self-defeating: better conditions draw in still more migrants, and the roads and
                classrooms soon fill up again.


                In my view, this last argument is decisive. It would be unrealistic to provide full
                services in every small settlement, but governments can develop a few regional
                centres with colleges, modern hospitals and fast internet connections. These would
                offer many of the advantages of urban life while relieving the pressure on the
                capital.


                In conclusion, while basic services in the capital cannot be neglected, the priority
                should be to give young people a genuine choice about where to live.
              checklist:
                - Хоёр байр суурийг хоёуланг нь тайлбарласан
                - Өөрийн санал оршлоос дүгнэлт хүртэл тогтвортой
                - Догол мөр бүр нэг гол санаа, нотолгоотой
                - Нийлмэл өгүүлбэр, сэдвийн үгсийг зөв хэрэглэсэн
                - 250-аас доошгүй үгтэй
              explanation: >-
                “Discuss both views and give your own opinion” гурван зүйл шаардана. Жишиг эсээ тал
                бүрд нэг догол мөр зориулж, дараа нь аль үндэслэл яагаад давуу болохыг хэлсэн.
    - skill: speaking
      title: Ярих
      minutes: 14
      instructions: >-
        Гурван хэсгийн асуултад чангаар хариулаарай. Яриаг автоматаар дүгнэхгүй. Дууссаны дараа
        жишиг хариулт, шалгах хуудсаар өөрийгөө үнэлнэ.
      groups:
        - title: 'Part 1: Interview'
          instructions: Answer each question aloud in two or three sentences.
          questions:
            - type: speaking
              prompt: |-
                1. Do you live in a house or a flat?
                2. What do you like most about your neighbourhood?
                3. Has it changed much since you moved there?
                4. Which season do you enjoy most?
                5. Does the weather ever affect your plans?
                6. Would you like to live somewhere with a different climate?
              preparationSeconds: 0
              responseSeconds: 240
              modelAnswer: >-
                1. I live in a flat on the ninth floor, with my parents and my younger brother. It's
                a bit cramped, but we have a wonderful view of the mountains.


                2. Probably how convenient it is. Everything I need is within walking distance, so I
                hardly ever get stuck in traffic.


                3. Enormously. There used to be an empty field opposite us, and now it's full of
                tower blocks.


                4. Autumn, definitely. The air is crisp, the forests turn gold, and it's still warm
                enough to go hiking.


                5. In winter it does. When it drops to minus thirty, I think twice about going out,
                and I tend to invite friends over instead.


                6. For a year or two, yes. I'd love to try living by the sea, though I suspect I'd
                miss our blue skies.
              checklist:
                - Асуулт бүрд шууд хариулж, шалтгаан эсвэл жишээ нэмсэн
                - Үйл үгийн цагийг асуулттай нь тохируулсан
                - Цээжилсэн мэт бус, энгийн ярианы өнгөөр хэлсэн
              explanation: >-
                Нэг үгээр бүү хариул. “Has it changed” гэхэд used to, “Would you like” гэхэд I’d
                хэрэглэвэл дүрмийн хүрээ аяндаа харагдана.
        - title: 'Part 2: Long turn'
          instructions: You have one minute to prepare. Then speak for up to two minutes.
          questions:
            - type: speaking
              prompt: |-
                Describe a time when someone helped you to solve a problem.

                You should say:
                • what the problem was
                • who helped you
                • what this person did
                and explain how you felt about the help you received.
              preparationSeconds: 60
              responseSeconds: 120
              modelAnswer: >-
                I'd like to talk about something that happened two summers ago, when my cousin and I
                were driving to our grandparents' place in the countryside. It had been raining all
                night, and as we were crossing a stream, the car sank into the mud. The more we
                tried to get out, the deeper it went. To make matters worse, there was no phone
                signal and it was starting to get dark.


                After about an hour, a herder came by on a motorbike. He must have been in his
                sixties. He walked round the car without saying much and then rode off, and to be
                honest, we thought he'd given up on us. But twenty minutes later he was back with
                his son and a couple of planks. He showed us how to let some air out of the tyres,
                wedged the planks underneath, and had us out at the first attempt. Then he insisted
                that we spend the night with his family.


                I felt hugely relieved, of course, but also a little embarrassed, because we'd set
                off so badly prepared. What struck me most was that he wouldn't accept any money. He
                just said that one day it would be his son who was stuck somewhere. Ever since then,
                I've made a point of stopping whenever I see someone in trouble on the road.
              checklist:
                - Картын дөрвөн санааг бүгдийг хөндсөн
                - Хоёр минут орчим тасралтгүй ярьсан
                - Үйл явдлыг дараалалтай, тодорхой жишээтэй ярьсан
                - Үг мартсан үедээ өөрөөр тайлбарласан
              explanation: >-
                Нэг бодит явдал сонго. Орчныг past continuous, гол үйлийг past simple, өмнө болсныг
                past perfect-ээр хэлж, мэдрэмждээ сүүлийн 30 секундийг үлдээ.
        - title: 'Part 3: Discussion'
          instructions: Answer each question aloud, explaining and supporting your views.
          questions:
            - type: speaking
              prompt: |-
                1. Why do some people find it hard to ask for help?
                2. Are people in cities less willing to help each other than people in the countryside?
                3. Should schools require children to do voluntary work?
                4. How might technology change the way people help each other in the future?
              preparationSeconds: 0
              responseSeconds: 270
              modelAnswer: >-
                1. I think it mostly comes down to pride. People worry that they'll look
                incompetent, particularly at work. The irony is that most of us feel flattered when
                we're asked for advice.


                2. It can seem that way, but I doubt they're really less kind. In a crowd, everyone
                assumes that somebody else will step in, whereas in a remote area you know you may
                be the only person to pass all day.


                3. Up to a point. It can introduce children to people they'd never otherwise meet.
                Having said that, forcing them could put them off, so I'd at least let them choose
                the activity.


                4. It's already made it possible to raise money for a stranger's operation
                overnight, and I expect that will grow. The risk is that we'll feel we've done our
                bit by tapping a screen, while overlooking the elderly neighbour who just needs some
                company.
              checklist:
                - Зөвхөн өөрийнхөө бус, нийгмийн түвшинд ярьсан
                - Санал бүрээ шалтгаан, жишээгээр баталсан
                - Харьцуулах, таамаглах бүтэц хэрэглэсэн
              explanation: >-
                Энэ хэсэгт хүмүүсийн тухай ерөнхийлж ярина. “Up to a point”, “Having said that”
                зэрэг хэллэг асуудлын хоёр талыг жигнэхэд тусална.
