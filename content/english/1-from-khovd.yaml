kind: reading
title: Ховдоос ирсэн оюутан
durationMinutes: 8
content:
  pages:
    - text: >-
        Nomin is eighteen. She comes from Khovd, but this year she is living in Ulaanbaatar. She is
        a first-year student, and her major is biology.


        She shares a small dormitory room with two other girls. They have three beds, one desk and a
        very noisy fridge.
      translation: >-
        Номин арван найман настай. Тэр Ховдынх боловч энэ жил Улаанбаатарт амьдарч байгаа. Нэгдүгээр
        курсийн оюутан, биологийн мэргэжлээр сурдаг.


        Тэр дотуур байрны жижигхэн өрөөнд хоёр охинтой хамт амьдардаг. Тэдэнд гурван ор, нэг ширээ,
        тун чанга дуугардаг нэг хөргөгч бий.
      glossary:
        - word: comes from
          meaning: …-ынх, …-аас гаралтай
        - word: first-year student
          meaning: нэгдүгээр курсийн оюутан
        - word: major
          meaning: үндсэн мэргэжил
        - word: shares
          meaning: хамт хэрэглэдэг, хуваалцдаг (share)
        - word: dormitory
          meaning: дотуур байр
        - word: noisy
          meaning: чимээ ихтэй
        - word: fridge
          meaning: хөргөгч
    - text: >-
        Her first lecture starts at 7:40. In Khovd, she can cross the town in twenty minutes. Here,
        the bus sometimes needs twenty minutes to cross one bridge.


        So Nomin usually walks. On the way, she listens to English podcasts and repeats the
        sentences behind her scarf. Nobody notices.
      translation: >-
        Эхний лекц нь 7:40-д эхэлдэг. Ховдод бол тэр хорин минутад хотоо туулчихна. Харин энд
        автобус ганц гүүр гарахад л заримдаа хорин минут болдог.


        Тиймээс Номин ихэвчлэн алхдаг. Замдаа англи подкаст сонсож, өгүүлбэрүүдийг нь ороолтынхоо
        цаана давтаж хэлдэг. Хэн ч анзаардаггүй.
      glossary:
        - word: lecture
          meaning: лекц
        - word: cross
          meaning: туулах, хөндлөн гарах
        - word: bridge
          meaning: гүүр
        - word: On the way
          meaning: замдаа
        - word: repeats
          meaning: давтаж хэлдэг (repeat)
        - word: scarf
          meaning: ороолт
        - word: notices
          meaning: анзаардаг (notice)
    - text: >-
        This week is difficult. Nomin is writing her first long assignment, and the deadline is
        Friday. Most of the articles are in English, so she reads slowly.


        Her roommate Anu is good at English but hates chemistry. The girls have a deal: one hour of
        English for one hour of chemistry.
      translation: >-
        Энэ долоо хоног хэцүүхэн байна. Номин анхны том бие даалтаа бичиж байгаа бөгөөд баасан
        гарагт хураалгах ёстой. Өгүүллүүдийн ихэнх нь англиар байгаа тул тэр удаан уншдаг.


        Өрөөний найз Ану нь англи хэлэнд сайн ч химид тун дургүй. Охид нэг цагийн англи хэлийг нэг
        цагийн химиэр солихоор тохирчээ.
      glossary:
        - word: assignment
          meaning: бие даалт
        - word: deadline
          meaning: эцсийн хугацаа
        - word: articles
          meaning: өгүүллүүд (article)
        - word: roommate
          meaning: нэг өрөөнд амьдардаг хүн
        - word: is good at
          meaning: …-д сайн
        - word: hates
          meaning: тун дургүй (hate)
        - word: deal
          meaning: тохиролцоо
    - text: >-
        It is Sunday evening now. Nomin is talking to her mother on the phone. "Are you eating well?
        Are you wearing your warm boots?" her mother asks.


        Nomin looks around. Anu is cooking noodles with dried meat from Khovd, and the neighbours
        are already waiting with their bowls. She still misses home, but she doesn't feel lonely any
        more.
      translation: >-
        Одоо ням гарагийн орой. Номин ээжтэйгээ утсаар ярьж байна. «Хоолоо сайн идэж байна уу?
        Дулаан гутлаа өмсөж байгаа биз дээ?» гэж ээж нь асууна.


        Номин эргэн тойрноо харлаа. Ану Ховдын борцоор гоймонтой хоол хийж, хөршүүд нь аягаа
        барьчихсан хүлээж байна. Тэр гэрээ санасаар л байгаа ч ганцаардахаа больжээ.
      glossary:
        - word: looks around
          meaning: эргэн тойрноо харах
        - word: dried meat
          meaning: борц, хатаасан мах
        - word: neighbours
          meaning: хөршүүд (neighbour)
        - word: bowls
          meaning: аяганууд (bowl)
        - word: misses
          meaning: санадаг, үгүйлдэг (miss)
        - word: lonely
          meaning: ганцаардсан
        - word: any more
          meaning: цаашид, одоо бол (үгүйсгэлтэй хэрэглэнэ)
