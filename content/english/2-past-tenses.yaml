kind: grammar
title: Болсон явдлаа ярих
durationMinutes: 11
content:
  sections:
    - heading: 'Past Simple: «-сан, -лаа, -жээ»'
      body:
        'Монгол хэлэнд «явсан», «явлаа», «явжээ» гэж ялгадаг бол англиар өнгөрсөн тодорхой үед болж
        дууссан үйлийг Past Simple-ээр л хэлнэ. Ихэнх үйл үг -ed авдаг бөгөөд бүх биед ижил: walk →
        walked, stop → stopped, study → studied. Yesterday (өчигдөр), last week (өнгөрсөн долоо
        хоногт), ago (…-ын өмнө) гэсэн үгстэй их тааралдана.'
      examples:
        - text: I missed the bus yesterday.
          translation: Би өчигдөр автобуснаас хоцорсон.
        - text: We moved to Bayanzurkh two years ago.
          translation: Бид хоёр жилийн өмнө Баянзүрх рүү нүүсэн.
      tip:
        '-ed нь зөвхөн t, d авианы дараа тусдаа үе болж «ид» гэж дуудагдана: waited, needed. Бусад үед
        «т» эсвэл «д» л нэмэгдэнэ: missed, moved.'
    - heading: Дүрмийн бус үйл үгс
      body: |-
        Хамгийн их хэрэглэдэг үйл үгс -ed авахгүй, хэлбэрээ өөрчилдөг. Эхлээд эдгээрийг цээжлээрэй:
        go → went (явах)
        take → took (авах)
        see → saw (харах)
        buy → bought (худалдаж авах)
        leave → left (гарах, орхих)
        find → found (олох)
        am, is → was; are → were (байх)
      examples:
        - text: She took a taxi to the station.
          translation: Тэр вокзал руу таксигаар явсан.
        - text: The streets were empty.
          translation: Гудамж хоосон байсан.
    - heading: 'Үгүйсгэх, асуух: did'
      body:
        «Яваагүй» гэхдээ didn't + үйл үгийн үндсэн хэлбэр, «явсан уу?» гэхдээ Did + эзэн бие + үндсэн
        хэлбэр хэрэглэнэ. Өнгөрсөн цагийг did өөрөө заадаг тул үйл үгийг давхар хувиргахгүй. Харин
        was, were-д did хэрэггүй.
      examples:
        - text: I didn't see the sign.
          translation: Би тэмдгийг нь хараагүй.
        - text: Where did you get off?
          translation: Чи хаана буусан бэ?
        - text: Was the bus crowded?
          translation: Автобус хүн ихтэй байсан уу?
      tip: "«I didn't went» гэдэг түгээмэл алдаа. Зөв нь: I didn't go."
    - heading: 'Past Continuous: «-ж байтал»'
      body:
        Нэг үйл үргэлжилж байхад өөр явдал болсныг монголоор «алхаж байтал цас орлоо» гэдэг. Англиар
        үргэлжилж байсан үйлийг was / were + -ing, дундуур нь болсон явдлыг Past Simple-ээр хэлээд
        when (…-тал, …-хад) эсвэл while (…-ж байх зуур) үгээр холбоно.
      examples:
        - text: I was walking home when it started to snow.
          translation: Намайг гэр рүүгээ алхаж явтал цас орж эхэлсэн.
        - text: While we were waiting, three buses passed.
          translation: Биднийг хүлээж байх зуур гурван автобус өнгөрсөн.
  questions:
    - prompt: Last Sunday we ___ to Terelj.
      choices:
        - went
        - go
        - goed
        - are going
      answer: went
      explanation: Last Sunday нь өнгөрсөн цаг заана. Go дүрмийн бус тул went болно.
    - prompt: I didn't ___ a ticket.
      choices:
        - bought
        - buy
        - buying
        - buys
      answer: buy
      explanation: Didn't-ийн дараа үйл үг үндсэн хэлбэрээрээ орно.
    - prompt: She ___ the street when her phone rang.
      choices:
        - were crossing
        - is crossing
        - was crossing
        - crosses
      answer: was crossing
      explanation: Гарч явтал нь утас дуугарсан. She-тэй was + -ing хэрэглэнэ.
    - prompt: ___ you at home last night?
      choices:
        - Did
        - Was
        - Do
        - Were
      answer: Were
      explanation: Энд «байх» гэсэн утга тул did хэрэггүй. You-тэй were хэрэглэнэ.
    - prompt: «Чи хэзээ ирсэн бэ?» гэдгийг англиар яаж асуух вэ?
      choices:
        - When did you arrive?
        - When you arrived?
        - When did you arrived?
        - When were you arrive?
      answer: When did you arrive?
      explanation: Асуух үг → did → эзэн бие → үйл үгийн үндсэн хэлбэр.
