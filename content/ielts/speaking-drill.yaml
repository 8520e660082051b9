kind: test
title: 'Ярих дасгал: гурван хэсэг'
durationMinutes: 14
content:
  exam: ielts
  format: drill
  sections:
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
                1. Do you work, or are you a student?
                2. What is the most interesting part of your work or studies?
                3. How often do you cook?
                4. What was your favourite food as a child?
                5. Do you prefer eating at home or in restaurants?
                6. Is there a dish you would like to learn to make?
              preparationSeconds: 0
              responseSeconds: 240
              modelAnswer: >-
                1. I'm in my third year of an accounting degree, and I also work part-time at a
                bookshop.


                2. Surprisingly, it's auditing. It's a bit like detective work, because you're
                looking for the one figure that doesn't fit.


                3. Only at weekends, really. During the week I get home so late that I just heat up
                leftovers.


                4. My grandmother's fried dumplings. She used to make them every Sunday, and I'd eat
                them straight from the pan.


                5. At home, on the whole. It's cheaper, and you can sit and chat for as long as you
                like.


                6. I'd love to be able to bake proper bread. I've tried twice, and both loaves came
                out like bricks.
              checklist:
                - Асуулт бүрд шууд хариулж, шалтгаан эсвэл жишээ нэмсэн
                - Үйл үгийн цагийг асуулттай нь тохируулсан
                - Цээжилсэн мэт бус, энгийн ярианы өнгөөр хэлсэн
              explanation: >-
                Хариулт бүрд нэг жижиг, бодит баримт нэм. Хүүхэд насны зуршлыг used to, would-аар
                хэлнэ.
        - title: 'Part 2: Long turn'
          instructions: You have one minute to prepare. Then speak for up to two minutes.
          questions:
            - type: speaking
              prompt: |-
                Describe an object you own that is important to you.

                You should say:
                • what it is
                • how you got it
                • how often you use it
                and explain why it is important to you.
              preparationSeconds: 60
              responseSeconds: 120
              modelAnswer: >-
                The object I've chosen is an old wooden chess set. It's nothing special to look at.
                The board folds in half, the paint has worn off the corners, and one of the knights
                doesn't match, because the original went missing and had to be replaced.


                It belonged to my grandfather, who carved the pieces himself when he was a young
                man. I used to spend every summer with him, and in the evenings, since there was no
                television, he taught me to play. He never once let me win, which infuriated me at
                the time. I was fourteen when I finally beat him, and the next morning he wrapped
                the set in a cloth and told me it was mine.


                These days I mostly play on my phone, so I only take it out once a month or so, when
                my niece comes round. She's seven, and she's just getting the hang of the rules.


                As for why it matters so much, it's partly that it's the only thing of his that I
                have. But it also reminds me of what he was really teaching me, which was to slow
                down and think before I act. If there were a fire, it's the first thing I'd grab,
                and I hope to pass it on to my niece on the day she beats me.
              checklist:
                - Картын дөрвөн санааг бүгдийг хөндсөн
                - Хоёр минут орчим тасралтгүй ярьсан
                - Үйл явдлыг дараалалтай, тодорхой жишээтэй ярьсан
                - Үг мартсан үедээ өөрөөр тайлбарласан
              explanation: >-
                Эд зүйлийн гадаад байдлыг хоёр минут ярихад хэцүү. Түүнтэй холбоотой хүн, дурсамжийг
                сонговол яриа өөрөө үргэлжилнэ.
        - title: 'Part 3: Discussion'
          instructions: Answer each question aloud, explaining and supporting your views.
          questions:
            - type: speaking
              prompt: |-
                1. Why do some people keep things they no longer use?
                2. Do people today repair things less often than in the past?
                3. How does advertising affect what young people want to own?
                4. Will people own fewer things in the future?
              preparationSeconds: 0
              responseSeconds: 270
              modelAnswer: >-
                1. Often it's because the object stands for a person or a period of their life, so
                throwing it away feels disloyal. Those who grew up with shortages also tend to think
                it might come in handy.


                2. Far less often. Goods have become cheaper while labour has become dearer, so
                mending a kettle can cost more than replacing it. And many devices are sealed, so
                you couldn't fix them if you tried.


                3. I'd say it's more powerful than ever, because it no longer looks like
                advertising. When someone you follow online recommends a pair of trainers, it feels
                like advice from a friend.


                4. In some respects, yes. We already stream music instead of buying it, and cars may
                go the same way. But possessions are also a means of showing status, and I can't see
                that changing.
              checklist:
                - Зөвхөн өөрийнхөө бус, нийгмийн түвшинд ярьсан
                - Санал бүрээ шалтгаан, жишээгээр баталсан
                - Харьцуулах, таамаглах бүтэц хэрэглэсэн
              explanation: >-
                Өнгөрсөн ба одоог харьцуулах, ирээдүйг таамаглах асуулт түгээмэл. “I’d say”, “tend
                to”, “may” гэж хэт эрс дүгнэлтээс зайлсхий.
