kind: vocabulary
title: Мэндчилгээний үгс
durationMinutes: 8
content:
  words:
    - word: 안녕하세요
      reading: аннёнгхасэю
      meaning: сайн байна уу
      example: 선생님, 안녕하세요?
      exampleTranslation: Багш аа, сайн байна уу?
    - word: 안녕히 가세요
      reading: аннёнгхи гасэю
      meaning: баяртай (явж буй хүнд)
      example: 민수 씨, 안녕히 가세요.
      exampleTranslation: Минсү, сайн яваарай.
    - word: 안녕히 계세요
      reading: аннёнгхи гесэю
      meaning: баяртай (үлдэж буй хүнд)
      example: 할머니, 안녕히 계세요.
      exampleTranslation: Эмээ, сайн сууж байгаарай.
    - word: 감사합니다
      reading: гамсахамнида
      meaning: баярлалаа
      example: 정말 감사합니다.
      exampleTranslation: Үнэхээр их баярлалаа.
    - word: 죄송합니다
      reading: жвэсунгхамнида
      meaning: уучлаарай
      example: 늦어서 죄송합니다.
      exampleTranslation: Хоцорсонд уучлаарай.
    - word: 반갑습니다
      reading: бангапссымнида
      meaning: танилцсандаа таатай байна
      example: 저는 바트예요. 반갑습니다.
      exampleTranslation: Би Бат байна. Танилцсандаа таатай байна.
    - word: 네
      reading: нэ
      meaning: тийм, за
      example: 네, 맞아요.
      exampleTranslation: Тийм ээ, зөв.
    - word: 아니요
      reading: анию
      meaning: үгүй
      example: 아니요, 괜찮아요.
      exampleTranslation: Үгүй ээ, зүгээр.
    - word: 저
      reading: жо
      meaning: би (даруу хэлбэр)
      example: 저는 대학생이에요.
      exampleTranslation: Би их сургуулийн оюутан.
    - word: 이름
      reading: ирым
      meaning: нэр
      example: 이름이 뭐예요?
      exampleTranslation: Таны нэр хэн бэ?
    - word: 사람
      reading: сарам
      meaning: хүн
      example: 지민 씨는 한국 사람이에요.
      exampleTranslation: Жимин солонгос хүн.
    - word: 학생
      reading: хакссэнг
      meaning: оюутан, сурагч
      example: 동생도 학생이에요.
      exampleTranslation: Дүү маань ч бас сурагч.
    - word: 선생님
      reading: сонсэнгним
      meaning: багш
      example: 어머니는 수학 선생님이에요.
      exampleTranslation: Ээж маань математикийн багш.
    - word: 친구
      reading: чингү
      meaning: найз
      example: 이 사람은 제 친구예요.
      exampleTranslation: Энэ хүн миний найз.
