kind: grammar
title: 'Туршлагаа ярих: Present Perfect'
durationMinutes: 11
content:
  sections:
    - heading: '«-ж үзсэн»: have + үйл үгийн 3-р хэлбэр'
      body:
        'Ярилцлагад хэзээ хийснээс илүү хийж үзсэн эсэхийг чинь асуудаг. Монголоор «ажиллаж үзсэн»
        гэдгийг англиар have (he, she, it-тэй has) + үйл үгийн гуравдугаар хэлбэрээр хэлнэ. Дүрмийн
        үйл үг -ed авна. Дүрмийн бусыг нь цээжилнэ: be → been, do → done, write → written, teach →
        taught, send → sent.'
      examples:
        - text: I have worked with customers.
          translation: Би үйлчлүүлэгчидтэй ажиллаж үзсэн.
        - text: Have you ever taught children?
          translation: Та хүүхдэд хичээл зааж үзсэн үү?
        - text: She has never been abroad.
          translation: Тэр гадаадад хэзээ ч явж үзээгүй.
      tip: Монголоор «хэзээ ч … -аагүй» гэж хоёр үгээр үгүйсгэдэг. Never өөрөө үгүйсгэл тул not нэмэхгүй.
    - heading: 'For ба since: одоо ч үргэлжилж байгаа'
      body:
        «Би энд хоёр жил сурч байна» гэдгийг бид одоо цагаар хэлдэг. Англи хэлэнд өмнө эхлээд одоог
        хүртэл үргэлжилсэн хугацааг хэлэхдээ Present Perfect хэрэглэнэ. For нь хэр удсаныг (хоёр
        жил), since нь хэзээнээс эхэлснийг (есдүгээр сараас хойш) заана.
      examples:
        - text: I have studied here for two years.
          translation: Би энд хоёр жил сурч байна.
        - text: He has lived in Darkhan since September.
          translation: Тэр есдүгээр сараас хойш Дарханд амьдарч байгаа.
      tip:
        '«I live here since 2024» гэж үгчлэн орчуулбал алдаа болно. Зөв нь: I have lived here since
        2024.'
    - heading: Just, already, yet
      body:
        Үр дүн нь одоо чухал байгаа үйлд мөн энэ цагийг хэрэглэнэ. Just (дөнгөж сая) монгол хэлний «-лаа»-тай, already (аль хэдийн) «-чихсан»-тай төстэй бөгөөд хоёул have-ийн ард орно. Yet
        (хараахан) үгүйсгэх, асуух өгүүлбэрийн төгсгөлд орно.
      examples:
        - text: I have just sent my CV.
          translation: Би дөнгөж сая CV-гээ илгээлээ.
        - text: They have already hired someone.
          translation: Тэд аль хэдийн хүн авчихсан.
        - text: She hasn't replied yet.
          translation: Тэр хараахан хариу өгөөгүй байна.
    - heading: Хэзээ гэдгийг хэлбэл Past Simple
      body: Last summer, in 2025, two days ago гэх мэт дууссан хугацааг нэрлэвэл Present Perfect
        хэрэглэхгүй. Ярилцлагад эхлээд туршлагаа Present Perfect-ээр товч хэлээд, дэлгэрэнгүйг нь
        Past Simple-ээр үргэлжлүүлбэл эвтэйхэн сонсогдоно.
      examples:
        - text: I have worked as a guide. Last summer I took a group to the Gobi.
          translation: Би хөтчөөр ажиллаж үзсэн. Өнгөрсөн зун нэг бүлэг жуулчныг говь руу авч явсан.
        - text: When did you finish the course?
          translation: Та сургалтаа хэзээ дүүргэсэн бэ?
  questions:
    - prompt: Have you ever ___ a report in English?
      choices:
        - wrote
        - write
        - written
        - writing
      answer: written
      explanation: 'Have-ийн дараа гуравдугаар хэлбэр орно: write → wrote → written.'
    - prompt: I have known my manager ___ 2024.
      choices:
        - since
        - for
        - ago
        - during
      answer: since
      explanation: 2024 бол эхэлсэн цаг тул since. For нь «гурван жил» гэх мэт үргэлжилсэн хугацаатай орно.
    - prompt: Bold ___ an internship last summer.
      choices:
        - has done
        - did
        - have done
        - does
      answer: did
      explanation: Last summer бол дууссан хугацаа тул Past Simple хэрэглэнэ.
    - prompt: We haven't chosen anyone ___.
      choices:
        - just
        - never
        - ago
        - yet
      answer: yet
      explanation: «Хараахан …-аагүй» гэсэн утгаар үгүйсгэх өгүүлбэрийн төгсгөлд yet орно.
    - prompt: «Би энд зургаан сар ажиллаж байна» (одоо ч ажилладаг) гэдгийг сонгоорой.
      choices:
        - I worked here six months ago.
        - I have worked here for six months.
        - I work here since six months.
        - I has worked here for six months.
      answer: I have worked here for six months.
      explanation: Одоог хүртэл үргэлжилсэн тул have worked, хугацааны уртыг for-оор заана.
