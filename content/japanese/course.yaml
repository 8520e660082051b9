category: language
subject: japanese
title: 'Япон хэл: анхны алхам'
description: >-
  Кана үсгээс эхлээд өөрийгөө танилцуулах, захиалга өгөх, өдрөө ярих, зам заахыг сурна. Дүрмийг монгол
  хэлтэй харьцуулж тайлбарласан, шинэ үг бүр кана болон кирилл дуудлагатай.
level: Анхан шат
chapters:
  - title: Танилцъя
    lessons:
      - 1-introductions-grammar.yaml
      - 1-introductions-vocabulary.yaml
      - 1-introductions-reading.yaml
      - 1-introductions-listening.yaml
  - title: Дэлгүүр, цайны газарт
    lessons:
      - 2-shopping-vocabulary.yaml
      - 2-shopping-grammar.yaml
      - 2-shopping-reading.yaml
      - 2-shopping-listening.yaml
  - title: Миний нэг өдөр
    lessons:
      - 3-daily-life-reading.yaml
      - 3-daily-life-vocabulary.yaml
      - 3-daily-life-grammar.yaml
      - 3-daily-life-listening.yaml
  - title: Улаанбаатараар аялъя
    lessons:
      - 4-city-listening.yaml
      - 4-city-vocabulary.yaml
      - 4-city-grammar.yaml
      - 4-city-reading.yaml
