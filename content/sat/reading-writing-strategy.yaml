kind: grammar
title: 'Унших, бичих: арга барил'
durationMinutes: 15
content:
  sections:
    - heading: Бүтэц ба цаг
      body: |-
        Энэ хэсэг тус бүр 27 асуулттай, 32 минутын хоёр модультой. Нэг асуултад 70 орчим секунд ногдоно. Асуултууд дөрвөн бүлгээр дараална:
        1. Craft and Structure: үгийн утга, эхийн зорилго, хоёр эхийн холбоо
        2. Information and Ideas: гол санаа, нотолгоо, дүгнэлт
        3. Standard English Conventions: дүрэм, цэг таслал
        4. Expression of Ideas: холбох үг, тэмдэглэл нэгтгэх
      tip: >-
        Сүүлийн хоёр бүлэг ихэвчлэн хурдан бодогддог. Урт эх дээр гацвал аль нэгийг сонгож тэмдэглээд цааш
        яв. Буруу хариултад оноо хасдаггүй.
    - heading: Үгийг эхлээд өөрөө таа
      body: >-
        Хувилбаруудыг харахаасаа өмнө хоосон зайд тохирох үгийг монголоор ч болов бод. Сэжүүр заавал эхэд
        бий: тодорхойлох цэг тайлбарыг, although, whereas, rather than нь эсрэг утгыг заадаг.
      examples:
        - text: Although the first reviews were harsh, later critics were far more ______.
          translation: 'Although байгаа тул harsh (хатуу)-ийн эсрэг үг хэрэгтэй: generous, favorable гэх мэт.'
    - heading: Хариултаа эхээр батал
      body: >-
        Зөв хариултын үг бүрийг эхээс зааж чаддаг байх ёстой. Гурван урхи давтагддаг: амьдралд үнэн ч эхэд
        байхгүй санаа; always, never, only гэж хэтрүүлсэн санаа; эхийн үгийг давтсан ч холбоог нь урвуулсан
        санаа. Support, weaken асуултад эхлээд таамгийг «X учраас Y» гэж товчил.
      examples:
        - text: Some of the plants grew faster in shade.
          translation: >-
            Эндээс «сүүдэр зарим ургамалд тустай байж болно» гэж дүгнэнэ. «Ургамал сүүдэрт үргэлж хурдан ургадаг»
            гэвэл хэтрүүлэг.
    - heading: Өгүүлбэрийн заагийг ол
      body: >-
        Монгол хэлэнд «-ж, -аад» нөхцөлөөр олон үйлийг залгадаг. Англи хэлэнд хоёр бие даасан өгүүлбэрийг
        дан таслалаар холбохгүй: цэг, цэгтэй таслал, эсвэл таслал + and, but, so хэрэглэнэ. Тодорхойлох
        цэгийн өмнө бүтэн өгүүлбэр байна. Үйл үгийн тоог тааруулахдаа дундах тодотголыг хасаж эзнээ ол.
      examples:
        - text: The road was icy; the bus arrived late.
          translation: Хоёр тал нь бүтэн өгүүлбэр тул цэгтэй таслал тавьсан.
        - text: The price of the tickets has risen.
          translation: Эзэн нь tickets биш, price тул has.
    - heading: Холбох үг ба тэмдэглэл
      body: >-
        Transition асуултад хоёр өгүүлбэрийн холбоог эхлээд нэрлэ: зөрчил (however), үр дагавар (therefore),
        нэмэлт (moreover), жишээ (for instance). Тэмдэглэлтэй асуултад «The student wants to…» гэсэн зорилгыг
        түрүүлж унш. Хувилбарууд бүгд үнэн байж болох ч ганц нь л зорилгыг биелүүлнэ.
  questions:
    - prompt: The lake froze early ______ the ferry stopped running in October.
      choices:
        - that year so,
        - that year
        - that year, so
        - that year,
      answer: that year, so
      explanation: Хоёр бие даасан өгүүлбэрийг таслал + so-гоор холбоно. Дан таслал хангалтгүй.
    - prompt: The method is cheap. ______ it is too slow for most factories.
      choices:
        - Therefore,
        - For example,
        - Likewise,
        - However,
      answer: However,
      explanation: Хямд нь давуу, удаан нь сул тал. Хоёр санаа зөрчилдөж байна.
    - prompt: >-
        Эхэд «Several of the surveyed farmers preferred the new seed» гэжээ. Аль дүгнэлт үндэслэлтэй вэ?
      choices:
        - Зарим тариаланч шинэ үрийг илүүд үзсэн.
        - Ихэнх тариаланч шинэ үрийг илүүд үзсэн.
        - Хуучин үрийг хэн ч сонгоогүй.
        - Шинэ үр хуучнаасаа их ургац өгсөн.
      answer: Зарим тариаланч шинэ үрийг илүүд үзсэн.
      explanation: Several нь «хэд хэдэн» гэсэн утгатай. Олонх эсэх, ургацын тухай эхэд хэлээгүй.
