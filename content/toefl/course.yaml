category: exam
subject: toefl
title: TOEFL
description: >-
  TOEFL iBT-ийн 2026 оны шинэ хэлбэрт бэлтгэнэ. Даалгаврын төрөл бүрийн арга зүй, хугацаатай дасгал,
  монгол тайлбартай бүтэн сорил.
level: Дунд, ахисан шат
chapters:
  - title: Сорил шалгалт
    lessons:
      - diagnostic.yaml
      - full-test.yaml
  - title: Унших
    lessons:
      - reading-strategy.yaml
      - reading-drill.yaml
  - title: Сонсох
    lessons:
      - listening-strategy.yaml
      - listening-drill.yaml
  - title: Бичих
    lessons:
      - writing-strategy.yaml
      - writing-drill.yaml
  - title: Ярих
    lessons:
      - speaking-strategy.yaml
      - speaking-drill.yaml
