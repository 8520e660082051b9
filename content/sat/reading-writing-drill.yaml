kind: test
title: 'Унших, бичих: хугацаатай дасгал'
durationMinutes: 12
content:
  exam: sat
  format: drill
  sections:
    - skill: readingWriting
      title: Унших, бичих
      minutes: 12
      instructions: >-
        Асуулт бүр өөрийн богино эхтэй. Эхийг уншаад хамгийн тохирох нэг хариултыг сонгоно уу. Буруу хариултад
        оноо хасахгүй.
      groups:
        - passage: >-
            Water in the Gobi is so ______ that herders may travel many kilometers between one well and the
            next, planning each seasonal move around the few reliable sources.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical and precise word or phrase?
              options:
                - turbulent
                - scarce
                - pure
                - shallow
              answer: scarce
              explanation: >-
                «Few reliable sources», худаг хоорондын хол зай нь ус ховор (scarce) гэдгийг заана. Усны чанар,
                гүний тухай яриагүй.
        - passage: >-
            Far from ______ the debate over the statue's age, the new laboratory results have intensified
            it, since each side finds in them some support for its own position.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical and precise word or phrase?
              options:
                - broadening
                - provoking
                - documenting
                - settling
              answer: settling
              explanation: >-
                Far from нь intensified (хурцатгасан)-ийн эсрэг утгыг шаардана. Settle a debate гэдэг нь «маргааныг
                эцэслэх».
        - passage: >-
            Libraries in several cities now lend drills, tents, and sewing machines. This may seem a departure
            from their mission. Yet libraries have always existed to let a community share things that its
            members need only occasionally and might not be able to afford. Books were simply the first such
            things.
          questions:
            - type: choice
              prompt: Which choice best states the main purpose of the text?
              options:
                - To warn that an institution is neglecting its most important task
                - To explain why demand for an institution's services has fallen
                - To argue that a new service fits an institution's traditional role
                - To compare the costs of two services that an institution offers
              answer: To argue that a new service fits an institution's traditional role
              explanation: >-
                Yet-ээс хойших хэсэг зохиогчийн байр суурь: багаж зээлүүлэх нь номын сангийн «хуваалцах» уламжлалт
                үүрэгтэй нийцнэ.
        - passage: >-
            Pikas, small relatives of rabbits, do not hibernate. In late summer, many of them cut plants and
            store them in piles for the winter. Some of the plants they choose contain toxins that slow decay.
            The toxins break down over the following months, so these plants become safe to eat just as other
            supplies are running low.
          questions:
            - type: choice
              prompt: According to the text, what is one advantage of the toxic plants that pikas store?
              options:
                - They keep well and can be eaten late in the season.
                - They help the pikas remain asleep during the winter.
                - They drive predators away from the pikas' shelters.
                - They are easier to cut and carry than other plants.
              answer: They keep well and can be eaten late in the season.
              explanation: >-
                Хорт бодис муудалтыг удаашруулж, хэдэн сарын дараа задардаг тул бусад нөөц дуусах үед идэж болно.
                Огдой ичдэггүй гэж эхэнд нь хэлсэн.
        - passage: >-
            Archaeologist Ren Ito proposes that the residents of an ancient village made their own glass beads
            rather than obtaining finished beads through trade.
          questions:
            - type: choice
              prompt: Which finding, if true, would most directly support Ito's proposal?
              options:
                - The beads were worn by village residents of every age and social rank.
                - Half-formed beads and drops of melted glass lie around a village furnace.
                - Beads of the same design occur in graves in several distant settlements.
                - Foreign coins and pottery were stored in the same rooms as the beads.
              answer: Half-formed beads and drops of melted glass lie around a village furnace.
              explanation: >-
                Дутуу хийсэн сувс, зуухны дэргэдэх хайлсан шил нь тэнд үйлдвэрлэж байсны шууд ул мөр. Хэн зүүж
                байсан нь хаана хийснийг хэлэхгүй.
        - passage: >-
            In an experiment, bees learned that blue artificial flowers held sugar water and yellow ones did
            not. The blue flowers, however, were always placed on the left side of the enclosure. Thus, although
            the bees came to fly straight to the blue flowers, the researchers cannot yet conclude that ______
          questions:
            - type: choice
              prompt: Which choice most logically completes the text?
              options:
                - the bees were guided by color rather than by location.
                - the blue flowers offered the bees a source of food.
                - the bees visited blue flowers more than yellow ones.
                - the bees' behavior changed during the experiment.
              answer: the bees were guided by color rather than by location.
              explanation: >-
                Цэнхэр цэцэг үргэлж зүүн талд байсан тул зөгий өнгийг үү, байрлалыг уу алийг нь цээжилснийг
                ялгах аргагүй. Бусад гурвыг эхэд шууд өгсөн.
        - passage: >-
            Each of the telescopes at the mountain observatory has ______ own cooling system, which prevents
            heat from distorting the images.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - they're
                - their
                - it's
                - its
              answer: its
              explanation: >-
                Own-ийн өмнө эзэмшлийн төлөөний үг орно. «Each … has» ганц тоотой, эд зүйлийг заах тул its зөв.
                It's нь it is-ийн товчлол.
        - passage: >-
            Although traditional Mongolian script is written from top to ______ its columns advance across
            the page from left to right.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - bottom;
                - bottom, but
                - bottom.
                - bottom,
              answer: bottom,
              explanation: >-
                Although-оор эхэлсэн гишүүн өгүүлбэрийг гол өгүүлбэрээс таслалаар заагладаг. Although, but хоёрыг
                давхар хэрэглэхгүй.
        - passage: >-
            Most metals are solid at room temperature and must be heated intensely before they flow. Mercury,
            ______ remains liquid even at the freezing point of water.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical transition?
              options:
                - by contrast,
                - likewise,
                - therefore,
                - for example,
              answer: by contrast,
              explanation: >-
                Мөнгөн ус ихэнх металлаас ялгаатайг хэлж байна. Өмнөх дүрмийн жишээ биш, эсрэг тохиолдол тул
                by contrast тохирно.
        - passage: |-
            While researching a topic, a student has taken the following notes:
            • A student club studied food waste in a university cafeteria.
            • In March, the cafeteria used large plates and discarded 50 kg of food a day.
            • In April, it used smaller plates and discarded 35 kg a day.
            • The menu was the same in both months.
          questions:
            - type: choice
              prompt: >-
                The student wants to emphasize the size of the change in waste. Which choice most effectively
                uses relevant information from the notes to accomplish this goal?
              options:
                - The cafeteria changed its plates in April but kept the same menu as before.
                - A student club found that waste at the cafeteria differed between two months.
                - After smaller plates were introduced, daily waste fell from 50 kg to 35 kg.
                - In March, when it used large plates, the cafeteria wasted 50 kg of food a day.
              answer: After smaller plates were introduced, daily waste fell from 50 kg to 35 kg.
              explanation: >-
                Өөрчлөлтийн хэмжээг харуулахад өмнөх ба дараах тоо хоёулаа хэрэгтэй: 50 кг-аас 35 кг болсон.
