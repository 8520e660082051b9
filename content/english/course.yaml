category: language
subject: english
title: Англи хэл
description: Их сургуулийн эхний өдрөөс анхны ажил хүртэл хэрэг болох англи хэл. Үндсэн цагуудыг
  монгол хэлтэй харьцуулж ойлгоод, зам заах, ярилцлага өгөх, ажлын и-мэйл бичиж сурна. Дунд
  сургуулийн суурь мэдлэгтэй хүнд тохиромжтой.
level: Дунд шат (A2–B1)
chapters:
  - title: Оюутны амьдрал
    lessons:
      - 1-present-tenses.yaml
      - 1-university-words.yaml
      - 1-from-khovd.yaml
      - 1-library-card.yaml
  - title: Улаанбаатарын гудамжаар
    lessons:
      - 2-city-words.yaml
      - 2-past-tenses.yaml
      - 2-asking-directions.yaml
      - 2-blue-backpack.yaml
  - title: Ажил хайх
    lessons:
      - 3-first-application.yaml
      - 3-job-search-words.yaml
      - 3-present-perfect.yaml
      - 3-job-interview.yaml
  - title: Анхны ажил
    lessons:
      - 4-first-day.yaml
      - 4-modal-verbs.yaml
      - 4-wrong-attachment.yaml
      - 4-workplace-words.yaml
