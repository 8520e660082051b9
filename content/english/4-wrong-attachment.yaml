kind: reading
title: Буруу хавсралт
durationMinutes: 9
content:
  pages:
    - text: >-
        In his third week at a cashmere company, Erdene got his first real task. He had to send the
        new price list to a client in Milan.


        He checked his grammar three times and pressed "Send". An hour later, he opened the
        attachment again, and his face turned pale. It was last year's list. All the prices were
        fifteen per cent too low.
      translation: >-
        Ноолуурын компанид ороод гурав дахь долоо хоногтоо Эрдэнэ анхны жинхэнэ ажлаа авав. Милан
        дахь харилцагчид шинэ үнийн жагсаалт илгээх ёстой байлаа.


        Тэр дүрмийн алдаагаа гурван удаа шалгаад «Илгээх» товч дарав. Нэг цагийн дараа хавсралтаа дахин
        нээгээд царай нь цонхийв. Өнгөрсөн жилийн жагсаалт байжээ. Бүх үнэ арван таван хувиар
        доогуур байв.
      glossary:
        - word: cashmere
          meaning: ноолуур
        - word: task
          meaning: ажил, даалгавар
        - word: had to
          meaning: …-х ёстой байсан
        - word: client
          meaning: харилцагч
        - word: attachment
          meaning: хавсралт
        - word: turned pale
          meaning: царай нь цонхийсон
        - word: too low
          meaning: хэт доогуур
    - text: >-
        "Should I tell anyone?" he wondered. "Perhaps the client won't notice." He stared at the
        screen for ten minutes. Then he knocked on his supervisor's door.


        "Could I talk to you for a moment? I'm afraid I have made a mistake."


        Solongo listened without interrupting. "It's still early in Italy," she said. "We can fix
        this."
      translation: >-
        «Хэн нэгэнд хэлэх үү? Харилцагч анзаарахгүй ч байж магадгүй» гэж тэр эргэлзэв. Дэлгэцээ
        арван минут ширтэж суув. Тэгээд ахлагчийнхаа хаалгыг тогшлоо.


        «Тантай түр ярьж болох уу? Би нэг алдаа гаргачихлаа.»


        Солонго яриаг нь таслалгүй сонсов. «Италид одоо эрт байна. Үүнийг засаж болно» гэлээ.
      glossary:
        - word: wondered
          meaning: дотроо эргэлзэж бодсон (wonder)
        - word: Perhaps
          meaning: магадгүй
        - word: stared
          meaning: ширтсэн (stare)
        - word: knocked
          meaning: тогшсон (knock)
        - word: supervisor
          meaning: ахлагч, шууд удирдлага
        - word: I'm afraid
          meaning: харамсалтай нь (таагүй мэдээг зөөлрүүлнэ)
        - word: interrupting
          meaning: яриа таслах (interrupt)
        - word: fix
          meaning: засах
    - text: >-
        "You don't have to write a long excuse," she explained. "Just apologise, correct it and
        thank them." Erdene wrote:


        "Dear Mr Rossi,

        I apologise for sending you an out-of-date price list earlier today. Please find the correct
        one attached. Could you delete the previous file? Thank you for your understanding.

        Kind regards,

        Erdene"
      translation: >-
        «Урт шалтаг тоочих албагүй. Уучлалт гуйгаад, залруулаад, талархчих» гэж тэр тайлбарлав.
        Эрдэнэ ингэж бичлээ:


        «Эрхэм ноён Росси,

        Өнөөдөр танд хуучирсан үнийн жагсаалт илгээсэндээ хүлцэл өчье. Зөв жагсаалтыг хавсаргав.
        Өмнөх файлыг устгаж өгнө үү. Ойлгож хүлээн авсанд баярлалаа.

        Хүндэтгэсэн,

        Эрдэнэ»
      glossary:
        - word: don't have to
          meaning: …-х албагүй
        - word: excuse
          meaning: шалтаг
        - word: apologise
          meaning: уучлалт гуйх
        - word: correct
          meaning: залруулах; зөв
        - word: out-of-date
          meaning: хуучирсан
        - word: attached
          meaning: хавсаргасан (attach)
        - word: previous
          meaning: өмнөх
    - text: >-
        The reply came after lunch: "No problem, although I preferred the old prices!" Two days
        later, Mr Rossi placed an order.


        At the end of the month, Solongo gave Erdene some feedback. "Everyone makes mistakes. You
        admitted yours quickly, so I know I can trust you." Since then, he has always opened an
        attachment before sending it.
      translation: >-
        Үдийн хоолны дараа хариу ирэв: «Зүгээр ээ, хуучин үнэ нь надад илүү таалагдаж байсан л даа!»
        Хоёр хоногийн дараа ноён Росси захиалга өгөв.


        Сарын эцэст Солонго Эрдэнэд санал сэтгэгдлээ хэллээ. «Хүн бүр алддаг. Чи алдаагаа хурдан
        хүлээсэн болохоор чамд итгэж болохыг мэдлээ.» Түүнээс хойш Эрдэнэ хавсралтаа илгээхээсээ
        өмнө заавал нээж үздэг болжээ.
      glossary:
        - word: reply
          meaning: хариу
        - word: although
          meaning: хэдийгээр … боловч
        - word: preferred
          meaning: илүүд үзсэн (prefer)
        - word: placed an order
          meaning: захиалга өгсөн
        - word: feedback
          meaning: санал сэтгэгдэл, үнэлгээ
        - word: admitted
          meaning: хүлээн зөвшөөрсөн (admit)
        - word: trust
          meaning: итгэх
        - word: Since then
          meaning: түүнээс хойш
