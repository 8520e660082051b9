category: exam
subject: ielts
title: IELTS
description: >-
  IELTS Academic шалгалтын дөрвөн чадварын арга зүй, хугацаатай дасгал, бүтэн сорил. Түвшнээ тогтоогоод
  алдаа бүрийнхээ тайлбарыг монголоор уншаарай.
level: Дунд, ахисан шат
chapters:
  - title: Сорил шалгалт
    lessons:
      - diagnostic.yaml
      - full-test.yaml
  - title: Сонсох
    lessons:
      - listening-strategy.yaml
      - listening-drill.yaml
  - title: Унших
    lessons:
      - reading-strategy.yaml
      - reading-drill.yaml
  - title: Бичих
    lessons:
      - writing-strategy.yaml
      - writing-drill.yaml
  - title: Ярих
    lessons:
      - speaking-strategy.yaml
      - speaking-drill.yaml
