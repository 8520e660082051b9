category: language
subject: korean
title: Солонгос хэл
description: Хангыль үсгээс эхлээд өөрийгөө танилцуулах, хоол захиалах, өдрийн ажил, төлөвлөгөөгөө
  ярьж сурна. Дүрэм бүрийг монгол хэлтэй харьцуулж, шинэ үгийн дуудлагыг кириллээр тэмдэглэсэн.
  Урьдчилсан мэдлэг шаардахгүй.
level: Анхан шат
chapters:
  - title: Мэндлэх, танилцах
    lessons:
      - 1-hangul.yaml
      - 1-greeting-words.yaml
      - 1-introducing-yourself.yaml
      - 1-new-friend.yaml
      - 1-first-meeting.yaml
  - title: Кафед
    lessons:
      - 2-food-words.yaml
      - 2-ordering.yaml
      - 2-at-the-cafe.yaml
      - 2-korean-restaurant.yaml
  - title: Миний нэг өдөр
    lessons:
      - 3-bats-day.yaml
      - 3-daily-words.yaml
      - 3-present-tense.yaml
      - 3-where-are-you-going.yaml
  - title: Амралт, аялал
    lessons:
      - 4-weekend-talk.yaml
      - 4-travel-words.yaml
      - 4-past-and-plans.yaml
      - 4-letter-from-seoul.yaml
