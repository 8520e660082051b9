category: ai
subject: ai
title: Хиймэл оюунтай ажиллах нь
description: >-
  Хиймэл оюунд даалгавраа ойлгомжтой өгч, хариуг нь шалгаж, хувийн мэдээллээ хамгаалж сураарай. Хичээл,
  ажил хайлтад шууд хэрэглэх жишээ, дасгалтай. Ямар ч чат туслах дээр дадлага хийж болно.
level: Анхан шат
chapters:
  - title: Даалгавраа зөв өгөх
    lessons:
      - 1-how-it-works.yaml
      - 1-clear-prompts.yaml
      - 1-refining.yaml
  - title: Хариуг шалгах
    lessons:
      - 2-false-answers.yaml
      - 2-sources.yaml
      - 2-numbers-and-translation.yaml
  - title: Нууцлал ба аюулгүй байдал
    lessons:
      - 3-personal-data.yaml
      - 3-settings.yaml
      - 3-scams.yaml
  - title: Хичээл ба ажил хайлт
    lessons:
      - 4-studying.yaml
      - 4-honest-writing.yaml
      - 4-job-search.yaml
