kind: listening
title: Номын сангийн карт
durationMinutes: 7
content:
  introduction: Бат их сургуулийнхаа номын санд анх удаа иржээ. Карт авахад юу хэрэгтэй, номыг хэр
    удаан авч болохыг анхаарч сонсоорой.
  audio:
    file: 1-library-card.mp3
    rate: 0.85
    lines:
      - voice: en-female
        speaker: Librarian
        text: Good morning. Can I help you?
        translation: Өглөөний мэнд. Танд юугаар туслах вэ?
      - voice: en-male
        speaker: Bat
        text: Yes, please. I want to borrow some books, but I don't have a library card.
        translation: Би хэдэн ном авах гэсэн юм. Гэхдээ надад номын сангийн карт байхгүй.
      - voice: en-female
        speaker: Librarian
        text: No problem. I just need your student card. You don't need a photo, and it's free.
        translation: Зүгээр ээ. Оюутны үнэмлэх л хэрэгтэй. Зураг шаардлагагүй, төлбөргүй.
      - voice: en-male
        speaker: Bat
        text: Here you are. How many books can I take?
        translation: Энэ байна. Би хэдэн ном авч болох вэ?
      - voice: en-female
        speaker: Librarian
        text:
          Older students can take six, but first-year students can take four. You can keep them for two
          weeks.
        translation:
          Ахлах курсийнхэн зургааг, харин нэгдүгээр курсийнхэн дөрвийг авч болно. Хоёр долоо
          хоног байлгаж болно.
      - voice: en-male
        speaker: Bat
        text:
          This is my first year. My major is economics, but right now I'm writing an assignment about
          the history of the city.
        translation:
          Би нэгдүгээр курс. Эдийн засгийн мэргэжлээр сурдаг ч яг одоо хотын түүхийн тухай бие
          даалт бичиж байгаа.
      - voice: en-female
        speaker: Librarian
        text:
          The history books are usually on the second floor. But we are painting that room this week, so
          they are on the third floor.
        translation:
          Түүхийн номууд ихэвчлэн хоёр давхарт байдаг. Гэхдээ энэ долоо хоногт тэр өрөөг будаж
          байгаа тул гурван давхарт бий.
      - voice: en-male
        speaker: Bat
        text: Thank you. Are you open at the weekend?
        translation: Баярлалаа. Танайх амралтын өдөр ажилладаг уу?
      - voice: en-female
        speaker: Librarian
        text: On Saturday we close at five. We don't open on Sunday.
        translation: Бямба гарагт таван цагт хаадаг. Ням гарагт ажилладаггүй.
  questions:
    - prompt: Карт авахын тулд Батад юу хэрэгтэй вэ?
      choices:
        - Цээж зураг
        - Бүртгэлийн хураамж
        - Багшийн тодорхойлолт
        - Оюутны үнэмлэх
      answer: Оюутны үнэмлэх
      explanation: «I just need your student card» гэсэн. Зураг ч, төлбөр ч шаардлагагүй.
    - prompt: Бат хэдэн ном авч болох вэ?
      choices:
        - Хоёр
        - Тав
        - Дөрөв
        - Зургаа
      answer: Дөрөв
      explanation:
        'Бат нэгдүгээр курс: «first-year students can take four». Зургаа нь ахлах курсийнхэнд
        хамаатай.'
    - prompt: Тэр одоо ямар сэдвээр бие даалт бичиж байна вэ?
      choices:
        - Хотын түүх
        - Эдийн засаг
        - Уран зураг
        - Англи хэл
      answer: Хотын түүх
      explanation: Эдийн засаг бол мэргэжил нь. «Right now I'm writing…» гээд хотын түүхийг нэрлэсэн.
    - prompt: Хэрэгтэй номууд нь энэ долоо хоногт хаана байгаа вэ?
      choices:
        - Нэг давхарт
        - Хоёр давхарт
        - Өөр байранд
        - Гурван давхарт
      answer: Гурван давхарт
      explanation: Ихэвчлэн (usually) хоёр давхарт байдаг ч будаг хийж байгаа тул түр гурван давхарт байгаа.
    - prompt: Номын сан амралтын өдрүүдэд яаж ажилладаг вэ?
      choices:
        - Зөвхөн нямд, таван цаг хүртэл
        - Хоёуланд нь, таван цаг хүртэл
        - Зөвхөн бямбад, таван цаг хүртэл
        - Огт ажилладаггүй
      answer: Зөвхөн бямбад, таван цаг хүртэл
      explanation: «On Saturday we close at five. We don't open on Sunday» гэж хэлсэн.
