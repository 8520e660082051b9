kind: listening
title: Ажлын эхний өдөр
durationMinutes: 8
content:
  introduction: Ануг дадлагын эхний өдөр нь ахлагч Дэвид угтаж байна. Юуг заавал хийх ёстой (must,
    have to), юуг хийх албагүй (don't have to) гэж хэлэхийг ялгаж сонсоорой.
  audio:
    file: 4-first-day.mp3
    rate: 0.9
    lines:
      - voice: en-male
        speaker: David
        text:
          Welcome to the team! This is your desk, and here is your key card. You must carry it at all
          times.
        translation:
          Манай багт тавтай морил! Энэ чиний ширээ, энэ нэвтрэх карт чинь. Үүнийг үргэлж биедээ
          авч явах ёстой.
      - voice: en-female
        speaker: Anu
        text: Thank you. What time should I come in the morning?
        translation: Баярлалаа. Би өглөө хэдэд ирэх вэ?
      - voice: en-male
        speaker: David
        text:
          We usually start at nine. But on Mondays you have to be here at half past eight for the team
          meeting.
        translation:
          Бид ихэвчлэн есөд эхэлдэг. Харин даваа гарагт багийн хуралтай тул найм хагаст ирэх
          хэрэгтэй.
      - voice: en-female
        speaker: Anu
        text: Do I have to wear a suit?
        translation: Хослол өмсөх ёстой юу?
      - voice: en-male
        speaker: David
        text: Only when we visit a client. In the office, you don't have to.
        translation: Зөвхөн харилцагч дээр очихдоо. Оффист бол албагүй.
      - voice: en-female
        speaker: Anu
        text: Great. What is my first task?
        translation: Сайн байна. Миний эхний ажил юу вэ?
      - voice: en-male
        speaker: David
        text:
          Could you check the prices in this report? Someone else has already translated it. I need it
          by Thursday.
        translation:
          Энэ тайлан дахь үнүүдийг шалгаад өгөхгүй юу? Орчуулгыг нь өөр хүн хийчихсэн. Надад
          пүрэв гараг гэхэд хэрэгтэй.
      - voice: en-female
        speaker: Anu
        text: Sorry, could you repeat that? Did you say Tuesday?
        translation: Уучлаарай, дахиад хэлж өгөхгүй юу? Мягмар гэсэн үү?
      - voice: en-male
        speaker: David
        text:
          No, Thursday. If you find a mistake, don't change it. Just mark it in yellow, and we will look
          at it together.
        translation: Үгүй, пүрэв. Алдаа олбол битгий засаарай. Шараар тэмдэглэчих, тэгээд хамт харна.
      - voice: en-female
        speaker: Anu
        text: I see. Can I finish it at home?
        translation: Ойлголоо. Гэртээ дуусгаж болох уу?
      - voice: en-male
        speaker: David
        text:
          I'm afraid not. You mustn't take client files out of the office. Now, let's go and meet your
          colleagues.
        translation:
          Харамсалтай нь болохгүй. Харилцагчийн материалыг оффисоос гаргаж болохгүй. За, одоо
          хамт ажиллах хүмүүстэйгээ очиж танилцъя.
  questions:
    - prompt: Ану даваа гарагт хэдэн цагт ирэх ёстой вэ?
      choices:
        - 7:30
        - 8:30
        - 9:00
        - 9:30
      answer: 8:30
      explanation: Half past eight нь «найм өнгөрөөд хагас» буюу 8:30. Бусад өдөр есөд эхэлдэг.
    - prompt: Хэзээ хослол өмсөх хэрэгтэй вэ?
      choices:
        - Өдөр бүр
        - Багийн хурлын үеэр
        - Зөвхөн эхний долоо хоногт
        - Харилцагч дээр очихдоо
      answer: Харилцагч дээр очихдоо
      explanation: «Only when we visit a client». Оффист «you don't have to» буюу албагүй.
    - prompt: Анугийн эхний ажил юу вэ?
      choices:
        - Тайлан орчуулах
        - Хурлын тэмдэглэл хөтлөх
        - Тайлан дахь үнийг шалгах
        - Харилцагч руу залгах
      answer: Тайлан дахь үнийг шалгах
      explanation: «Could you check the prices…?» гэж хүссэн. Орчуулгыг өөр хүн хийчихсэн.
    - prompt: Алдаа олбол яах ёстой вэ?
      choices:
        - Өөрөө засна
        - Шараар тэмдэглэнэ
        - Мөрийг нь устгана
        - Харилцагчид мэдэгдэнэ
      answer: Шараар тэмдэглэнэ
      explanation: «Don't change it. Just mark it in yellow» гэж захисан.
    - prompt: Дэвид юуг хориглосон бэ?
      choices:
        - Асуултаа давтаж асуухыг
        - Картаа биедээ авч явахыг
        - Оффист энгийн хувцас өмсөхийг
        - Материал гэртээ авч явахыг
      answer: Материал гэртээ авч явахыг
      explanation: «You mustn't take client files out of the office». Mustn't нь хориг заана.
