kind: grammar
title: 'Ярих: хариултаа дэлгэрүүлэх'
durationMinutes: 6
content:
  sections:
    - heading: Гурван хэсэг
      body: >-
        Ярилцлага 11–14 минут үргэлжилнэ. Чөлөөтэй ярих чадвар, үгийн сан, дүрэм, дуудлагыг үнэлдэг.
        Аялгатай байх нь алдаа биш, ойлгомжтой байх нь чухал.
    - heading: 'Part 1: хариулт дээрээ нэгийг нэм'
      body: >-
        Танил сэдвээр асууна. Шууд хариулаад шалтгаан эсвэл жишээ нэмэхэд хоёр гурван өгүүлбэр
        хангалттай.
      examples:
        - text: Yes, I walk a lot, mainly because it’s faster than sitting in traffic.
          translation: Тийм ээ, би их алхдаг. Түгжрэлд сууснаас хурдан болохоор тэр.
    - heading: 'Part 2: түүх болгож ярь'
      body: >-
        Бэлтгэх нэг минутад өгүүлбэр бус, тав зургаан түлхүүр үг тэмдэглэ. Хэзээ, хаана байснаас
        эхлээд юу болсон, танд ямар санагдсанаар үргэлжлүүл. Үг мартвал зогсолгүй тайлбарлаад яв.
      examples:
        - text: It’s a kind of tool you use for opening bottles.
          translation: Лонх онгойлгоход хэрэглэдэг нэг төрлийн багаж.
      tip: >-
        Утсандаа хоёр минут ярьж бичээд сонс. Хаана гацсанаа тэмдэглээд ижил сэдвээр дахин ярь.
    - heading: 'Part 3: ерөнхийлж дүгнэ'
      body: >-
        Асуулт нийгмийн түвшинд шилжинэ. Санал, шалтгаан, жишээ, нөгөө тал гэсэн дарааллыг баримтал.
        Ойлгоогүй бол тодруулж асууж болно.
      examples:
        - text: >-
            It depends on age. Younger people tend to rent, whereas their parents prefer to buy.
          translation: Наснаас хамаарна. Залуус түрээслэх, эцэг эх нь худалдаж авах хандлагатай.
  questions:
    - prompt: “Do you like reading?” Аль хариулт илүү вэ?
      choices:
        - Yes, I do like reading. I like it very much.
        - Yes, especially crime novels, as they help me relax.
        - Reading is a vital aspect of life in our modern society.
      answer: Yes, especially crime novels, as they help me relax.
      explanation: >-
        Шууд хариулаад төрөл, шалтгаанаа нэмсэн. Бусад нь давталт эсвэл цээжилсэн мэт ерөнхий үг.
    - prompt: Ярьж байгаад хэрэгтэй үгээ мартвал яах вэ?
      choices:
        - Монголоор хэлээд өнгөрнө
        - Санах хүртлээ чимээгүй бодно
        - Англиар өөрөөр тайлбарлана
      answer: Англиар өөрөөр тайлбарлана
      explanation: Өөр үгээр тайлбарлах чадварыг үгийн сангийн шалгуурт үнэлдэг.
    - prompt: Part 2-ын бэлтгэх минутад юу хийх нь зөв бэ?
      choices:
        - Түлхүүр үгс тэмдэглэх
        - Хариултаа бүтнээр бичих
        - Картын асуултыг цээжлэх
      answer: Түлхүүр үгс тэмдэглэх
      explanation: Нэг минутад бүтэн хариулт бичиж амжихгүй. Карт ярих үед таны өмнө байна.
