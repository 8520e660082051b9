kind: test
title: 'Унших дасгал: тахь нутагтаа'
durationMinutes: 18
content:
  exam: ielts
  format: drill
  sections:
    - skill: reading
      title: Унших
      minutes: 18
      instructions: >-
        Эхийг уншаад асуултад хариулаарай. Нөхөх үгийг эхээс яг хэвээр нь авна. Буруу хариултад оноо
        хасахгүй.
      groups:
        - title: The return of the takhi
          instructions: >-
            Choose TRUE if the statement agrees with the passage, FALSE if it contradicts the
            passage, or NOT GIVEN if there is no information on it. Then complete the sentences with
            ONE WORD ONLY from the passage, and choose the correct answer for the last three
            questions.
          passage: >-
            In June 1992, transport aircraft landed in Mongolia carrying horses that had been born
            thousands of kilometres away. They were takhi, known elsewhere as Przewalski's horses,
            and none of their kind had been seen in the country for more than twenty years. Stocky
            and sand-coloured, with a short mane that stands upright, the takhi is not simply a farm
            animal that has run wild, as the mustangs of North America are. Its ancestors separated
            from those of the domestic horse tens of thousands of years ago, and it has 66
            chromosomes where the domestic horse has 64. The two can nevertheless breed together and
            produce fertile young.


            The animal became known to European science in about 1880, after the explorer Nikolai
            Przewalski brought a skull and a skin back from Central Asia. Wealthy landowners, among
            them the Duke of Bedford in England, were soon eager to own living specimens. Adults
            were too fast and too fierce to be taken, so the collectors pursued the herds until the
            foals dropped behind. Many of these died on the long journey west, and only around fifty
            reached Europe alive. It was a cruel business, and yet without it the takhi would not
            exist today.


            In the wild, numbers fell steadily during the twentieth century. No single cause was
            responsible. Modern rifles made hunting easier, a series of severe winters reduced the
            herds, and growing numbers of livestock kept the shy animals away from the few desert
            springs. The last confirmed sighting, of a lone stallion, was made in the south-west of
            Mongolia in 1969. The captive population, meanwhile, had barely survived the Second
            World War, and all the takhi now living are descended from about a dozen individuals.
            Inbreeding was an obvious danger. A studbook, maintained at Prague Zoo from 1959,
            recorded the parentage of every animal and allowed keepers to choose partners that were
            as distantly related as possible. By 1990 there were nearly a thousand takhi, enough to
            risk sending some home.


            Two sites were chosen initially: Hustai, an area of hilly grassland about a hundred
            kilometres from Ulaanbaatar, and Takhiin Tal, on the edge of the Gobi. Nobody knew
            whether animals raised on hay and attended by vets would be able to look after
            themselves. The newcomers were therefore generally kept for a year or more in large
            enclosures, where they could grow used to the climate and form stable family groups.
            Even so, there were painful surprises. In the Gobi, a number died from an infection
            carried by ticks, to which local horses develop resistance when young. At Hustai, wolves
            take a considerable share of each year's foals, although the adults have proved quite
            capable of defensive behaviour that they never needed in a zoo.


            The most serious setback came in the winter of 2009–10, when extreme cold and heavy
            snowfall killed millions of livestock across Mongolia. The Gobi population, which had
            been growing well, lost about sixty per cent of its members in a few months. Researchers
            noticed that the wild asses sharing the same reserve suffered far less. Accustomed to
            roaming over enormous distances, they travelled away from the worst of the snow, whereas
            the takhi remained in the small areas they knew. The episode showed that a small
            population confined to one place can be undone by a single event, and it strengthened
            the case for establishing herds in a number of widely separated regions.


            It also revived an old question. Conservationists naturally tend to return a species to
            the place where it was last seen. But the Gobi may have been merely a last refuge, the
            final survivors having been pushed there from richer grasslands by people and their
            animals. Takhi need to drink more often than wild asses do, and chemical analysis of
            tail hair from museum specimens indicates that the last wild herds lived partly on
            shrubs in winter, while today's protected animals choose grass all year round. For such
            reasons, attention has turned to the greener steppes of the east as a possible home for
            further herds.


            Mongolia now has many hundreds of free-living takhi, and the species, once officially
            listed as extinct in the wild, has been moved to the less desperate category of
            endangered. The greatest challenge now is coexistence. As the herds expand beyond the
            reserves, they will meet domestic horses, with which they may interbreed, and will
            compete for pasture with the livestock on which rural families depend. Projects that
            employ local herders as rangers, and that give them a share in decisions about grazing
            and water, are likely to count for as much in the next thirty years as zoos did in the
            last century.
          questions:
            - type: trueFalseNotGiven
              prompt: The takhi has the same number of chromosomes as the domestic horse.
              answer: 'false'
              explanation: Тахь “66 chromosomes”, гэрийн адуу 64 хромосомтой гэж ялгасан.
            - type: trueFalseNotGiven
              prompt: Collectors took young animals because adults were too difficult to catch.
              answer: 'true'
              explanation: >-
                “Adults were too fast and too fierce to be taken, so the collectors pursued ...
                foals” гэсэн.
            - type: trueFalseNotGiven
              prompt: The Duke of Bedford paid more for his horses than other buyers did.
              answer: notGiven
              explanation: Худалдан авагчдын нэг гэж нэрлэсэн боловч үнийн тухай мэдээлэл байхгүй.
            - type: trueFalseNotGiven
              prompt: Hunting was the only reason the takhi disappeared from the wild.
              answer: 'false'
              explanation: >-
                “No single cause was responsible” гээд ан, хатуу өвөл, усны өрсөлдөөнийг нэрлэсэн.
            - type: trueFalseNotGiven
              prompt: The first horses were set free as soon as they arrived in Mongolia.
              answer: 'false'
              explanation: >-
                Ирсэн тахийг “kept for a year or more in large enclosures” гэсэн тул шууд тавиагүй.
            - type: text
              prompt: Zoos used a ______ to avoid pairing closely related animals.
              wordLimit: 1
              acceptedAnswers:
                - studbook
              explanation: >-
                “A studbook ... allowed keepers to choose partners that were as distantly related as
                possible” гэсэн.
            - type: text
              prompt: Some early arrivals died of a disease spread by ______.
              wordLimit: 1
              acceptedAnswers:
                - ticks
              explanation: “An infection carried by ticks” гэсэн. Carried by нь spread by болж өөрчлөгдсөн.
            - type: text
              prompt: At Hustai, many foals are killed by ______.
              wordLimit: 1
              acceptedAnswers:
                - wolves
              explanation: “Wolves take a considerable share of each year’s foals” гэсэн.
            - type: text
              prompt: >-
                In the winter of 2009–10, wild asses survived better because they moved out of the
                deepest ______.
              wordLimit: 1
              acceptedAnswers:
                - snow
              explanation: >-
                Хулан “travelled away from the worst of the snow” гэсэн бол тахь нутагтаа үлдсэн.
            - type: choice
              prompt: What lesson did scientists draw from the winter of 2009–10?
              options:
                - The animals should be fed throughout each winter.
                - The Gobi is unsuitable for any large grazing animal.
                - The animals should be spread over several areas.
                - Horses born in zoos should no longer be released.
              answer: The animals should be spread over several areas.
              explanation: >-
                “A small population confined to one place can be undone by a single event” гээд хэд
                хэдэн нутагт суурьшуулахыг зөвлөсөн.
            - type: choice
              prompt: Why does the writer describe the Gobi as possibly “a last refuge”?
              options:
                - To suggest that the takhi may prefer a different habitat
                - To praise the way in which the desert is protected
                - To explain why the takhi needs very little water
                - To argue that no other release sites are available
              answer: To suggest that the takhi may prefer a different habitat
              explanation: >-
                Говь нь тахийн дуртай нутаг бус, “pushed there from richer grasslands” байж магадгүй
                гэсэн санаа.
            - type: choice
              prompt: What does the writer see as the main task for the future?
              options:
                - Increasing the number of takhi that are kept in zoos
                - Managing relations with herders and their animals
                - Attracting more foreign visitors to the reserves
                - Establishing whether the takhi was ever tamed
              answer: Managing relations with herders and their animals
              explanation: >-
                Сүүлийн догол мөрөнд “The greatest challenge now is coexistence” гээд бэлчээр,
                эрлийзжилтийг дурдсан.
