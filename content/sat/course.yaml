category: exam
subject: sat
title: SAT-д бэлтгэх
description: >-
  Богино сорилоор түвшнээ тогтоож, Reading and Writing болон Math хэсгийн арга барилыг сураад, 98 асуулттай
  бүтэн жишиг шалгалт өгөөрэй. Асуулт бүр монгол тайлбартай. Оноо нь баримжаа бөгөөд албан ёсны дүн биш.
level: Ахисан шат
chapters:
  - title: Түвшин тогтоох сорил ба бүтэн шалгалт
    lessons:
      - diagnostic.yaml
      - full-test.yaml
  - title: Унших, бичих
    lessons:
      - reading-writing-strategy.yaml
      - reading-writing-drill.yaml
  - title: Математик
    lessons:
      - math-strategy.yaml
      - math-drill.yaml
