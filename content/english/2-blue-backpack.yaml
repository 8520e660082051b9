kind: reading
title: Цэнхэр үүргэвч
durationMinutes: 8
content:
  pages:
    - text: >-
        Last Tuesday, Temuulen overslept. He put his laptop in his blue backpack and ran to the bus
        stop without breakfast. He had an important presentation at ten.


        The bus was crowded, but he found a seat at the back. It was warm there, and the traffic was
        hardly moving. Soon he fell asleep again.
      translation: >-
        Өнгөрсөн мягмар гарагт Тэмүүлэн унтаад хоцорчээ. Зөөврийн компьютероо цэнхэр үүргэвчиндээ
        хийгээд, өглөөний цайгаа ч уулгүй автобусны буудал руу гүйв. Арван цагт чухал илтгэлтэй
        байлаа.


        Автобус хүн ихтэй байсан ч тэр хойно нь суудал олов. Тэнд дулаахан, замын хөдөлгөөн бараг
        урагшлахгүй байлаа. Удалгүй тэр дахиад унтчихав.
      glossary:
        - word: overslept
          meaning: унтаад хоцорсон (oversleep)
        - word: backpack
          meaning: үүргэвч
        - word: ran
          meaning: гүйсэн (run)
        - word: presentation
          meaning: илтгэл
        - word: crowded
          meaning: хүн ихтэй
        - word: hardly
          meaning: бараг үгүй, арай ядан
        - word: fell asleep
          meaning: унтчихсан (fall asleep)
    - text: >-
        When he woke up, the doors were closing at his stop. He grabbed the backpack by his feet and
        jumped off.


        In the classroom, he opened it. There was no laptop. Instead, he saw a white coat, a thick
        anatomy book and ten khuushuur in a plastic box. It was somebody else's bag.
      translation: >-
        Түүнийг сэрэхэд яг буух буудал дээр нь хаалга хаагдаж байлаа. Тэр хөлийнхөө дэргэдэх
        үүргэвчийг шүүрч аваад үсрэн буув.


        Ангидаа ороод онгойлготол компьютер алга. Оронд нь цагаан халаад, анатомийн зузаан ном,
        хуванцар савтай арван хуушуур харагдав. Өөр хүний цүнх байжээ.
      glossary:
        - word: woke up
          meaning: сэрсэн (wake up)
        - word: grabbed
          meaning: шүүрч авсан (grab)
        - word: jumped off
          meaning: үсэрч буусан (jump off)
        - word: Instead
          meaning: оронд нь
        - word: white coat
          meaning: цагаан халаад
        - word: thick
          meaning: зузаан
        - word: somebody else's
          meaning: өөр хүний
    - text: >-
        While he was turning the pages of the book, a receipt fell out. It had a phone number on the
        back. His hands were shaking as he called.


        "Do you have my lunch?" a girl asked. She was a medical student, and she was standing
        outside a hospital with his laptop. "I can't leave now," she said, "but tell me which file
        you need."
      translation: >-
        Номын хуудсыг эргүүлж байтал нэг баримт унав. Ард нь утасны дугаар байлаа. Залгахад гар нь
        чичирч байв.


        «Миний өдрийн хоол танд байна уу?» гэж нэг охин асуув. Тэр анагаахын оюутан бөгөөд
        Тэмүүлэнгийн компьютерыг барьчихсан эмнэлгийн гадаа зогсож байжээ. «Би одоо явж чадахгүй
        нь. Гэхдээ ямар файл хэрэгтэйгээ хэлчих» гэв.
      glossary:
        - word: While
          meaning: …-ж байх зуур
        - word: receipt
          meaning: төлбөрийн баримт
        - word: fell out
          meaning: дотроос нь унасан (fall out)
        - word: shaking
          meaning: чичирч байгаа (shake)
        - word: medical student
          meaning: анагаахын оюутан
        - word: outside
          meaning: гадаа
        - word: leave
          meaning: явах, гарах
    - text: >-
        The slides arrived by email at 9:57. Temuulen gave his presentation on time, and the teacher
        didn't notice anything.


        That afternoon they met opposite the post office and exchanged bags. The khuushuur were
        cold, so he bought her a hot meal. The next day, he tied a bright yellow ribbon to his
        backpack.
      translation: >-
        Слайдууд 9:57-д и-мэйлээр ирэв. Тэмүүлэн илтгэлээ цагтаа тавьж, багш нь юу ч анзаарсангүй.


        Тэр өдрийн үдээс хойш тэд шуудангийн эсрэг талд уулзаж, цүнхээ солилцов. Хуушуур нь
        хөрчихсөн байсан тул Тэмүүлэн охиныг халуун хоолоор дайлжээ. Маргааш нь тэр үүргэвчиндээ тод
        шар тууз уяв.
      glossary:
        - word: on time
          meaning: цагтаа
        - word: met
          meaning: уулзсан (meet)
        - word: opposite
          meaning: эсрэг талд
        - word: exchanged
          meaning: солилцсон (exchange)
        - word: meal
          meaning: хоол
        - word: tied
          meaning: уясан (tie)
        - word: ribbon
          meaning: тууз
