kind: grammar
title: Эелдэг хүсэлт, үүрэг, зөвлөгөө
durationMinutes: 11
content:
  sections:
    - heading: Could you…? «-ж өгөхгүй юу?»
      body:
        Монголоор «та» гэж дуудах, «-аарай» залгахад л эелдэг болдог. Англи хэлэнд «чи», «та» хоёул
        you учраас эелдэг байдлыг өгүүлбэрийн бүтцээр илэрхийлнэ. «Send me the file» гэвэл тушаал
        мэт сонсогдоно. Хүнээс юм хүсэхдээ Could you…?, өөрөө зөвшөөрөл авахдаа Could I…? эсвэл May
        I…? гэж эхлээрэй.
      examples:
        - text: Could you send me the file, please?
          translation: Надад файлаа илгээж өгөхгүй юу?
        - text: May I leave early today?
          translation: Би өнөөдөр эрт явж болох уу?
        - text: I would like to ask a question.
          translation: Би нэг зүйл асуух гэсэн юм.
      tip:
        'Can, could, may, should, must-ын дараа үйл үг to-гүй, -s-гүй, үндсэн хэлбэрээрээ орно: She can
        help.'
    - heading: 'Must ба have to: «-х ёстой»'
      body: 'Хоёул заавал хийх зүйлийг заана. Must нь бичмэл дүрэм, хатуу сануулгад, have to нь өдөр
        тутмын ярианд илүү түгээмэл. Have to энгийн үйл үг шиг хувирна: she has to, do I have to…?
        Өнгөрсөн цагт хоёулаа had to болно.'
      examples:
        - text: All visitors must sign in.
          translation: Бүх зочин бүртгүүлэх ёстой.
        - text: She has to work this Saturday.
          translation: Тэр энэ бямбад ажиллах ёстой.
        - text: I had to rewrite the report.
          translation: Би тайлангаа дахин бичих хэрэгтэй болсон.
    - heading: «Болохгүй» ба «албагүй»
      body:
        Үгүйсгэхэд энэ хоёрын утга эрс ялгаатай болно. Mustn't нь «-ж болохгүй» гэсэн хориг. Don't
        have to нь «-х албагүй» буюу хүсвэл хийж болно, хийхгүй байсан ч болно гэсэн үг.
      examples:
        - text: You mustn't share your password.
          translation: Нууц үгээ бусдад хэлж болохгүй.
        - text: You don't have to bring lunch.
          translation: Өдрийн хоолоо авчрах албагүй.
    - heading: 'Should: «-сан нь дээр»'
      body:
        Зөвлөгөө өгөх, зөвлөгөө асуухад should хэрэглэнэ. Энэ нь must-аас зөөлөн. Өмнө нь I think
        эсвэл maybe нэмбэл хамт ажилладаг хүндээ хэлэхэд бүр ч эвтэйхэн болно.
      examples:
        - text: I think you should ask the manager.
          translation: Менежерээс асуусан нь дээр байх.
        - text: Should I call or write an email?
          translation: Залгасан нь дээр үү, и-мэйл бичсэн нь дээр үү?
      tip: Татгалзахдаа дан «No» гэхийн оронд «I'm afraid I can't» (Харамсалтай нь чадахгүй нь) гээд
        шалтгаанаа хэлээрэй.
  questions:
    - prompt: Даргаасаа тусламж хүсэх хамгийн эелдэг хэлбэр аль нь вэ?
      choices:
        - Could you help me, please?
        - Help me with this right now.
        - You must help me with this.
        - You should help me.
      answer: Could you help me, please?
      explanation: Could you…? нь хүсэлт. Бусад нь тушаал, шаардлага, зөвлөгөө болно.
    - prompt: The training is optional. You ___ come, but you are welcome.
      choices:
        - mustn't
        - don't have to
        - have to
        - aren't allowed to
      answer: don't have to
      explanation: Optional нь «сайн дурын» гэсэн үг. Ирэх албагүй ч ирж болно.
    - prompt: You ___ smoke here. It is against the law.
      choices:
        - mustn't
        - don't have to
        - should
        - have to
      answer: mustn't
      explanation: Хуулиар хориглосон тул «болохгүй» гэсэн утгатай mustn't.
    - prompt: Yesterday I ___ stay late at the office.
      choices:
        - must
        - have to
        - should
        - had to
      answer: had to
      explanation: Yesterday гэсэн тул өнгөрсөн цагийн had to хэрэглэнэ.
    - prompt: Дүрмийн алдаагүй өгүүлбэрийг сонгоорой.
      choices:
        - He should to take a break.
        - He shoulds take a break.
        - He should take a break.
        - He should takes a break.
      answer: He should take a break.
      explanation: Should хувирахгүй, араас нь үйл үг үндсэн хэлбэрээрээ орно.
