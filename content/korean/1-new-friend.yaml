kind: reading
title: Шинэ найз
durationMinutes: 7
content:
  pages:
    - text: |-
        안녕하세요? 제 이름은 사라예요. 저는 몽골 사람이에요.

        저는 대학생이에요. 전공은 한국어예요. 고향은 다르항이에요.
      translation: |-
        Сайн байна уу? Миний нэр Сараа. Би монгол хүн.

        Би их сургуулийн оюутан. Мэргэжил маань солонгос хэл. Төрсөн нутаг маань Дархан.
      glossary:
        - word: 안녕하세요
          reading: аннёнгхасэю
          meaning: сайн байна уу
        - word: 이름
          reading: ирым
          meaning: нэр
        - word: 몽골
          reading: мунггул
          meaning: Монгол
        - word: 대학생
          reading: дэхакссэнг
          meaning: их сургуулийн оюутан
        - word: 전공
          reading: жонгунг
          meaning: мэргэжил
        - word: 한국어
          reading: хангүго
          meaning: солонгос хэл
        - word: 고향
          reading: гухянг
          meaning: төрсөн нутаг
    - text: |-
        여기는 울란바토르예요. 우리 학교 기숙사예요.

        이 사람은 제 룸메이트예요. 이름은 지민이에요. 지민 씨는 몽골 사람이 아니에요. 한국 사람이에요.
      translation: |-
        Энэ бол Улаанбаатар. Манай сургуулийн дотуур байр.

        Энэ хүн миний өрөөний найз. Нэр нь Жимин. Жимин монгол хүн биш. Солонгос хүн.
      glossary:
        - word: 여기
          reading: ёги
          meaning: энд, энэ газар
        - word: 울란바토르
          reading: үлланбатуры
          meaning: Улаанбаатар
        - word: 우리
          reading: үри
          meaning: бид, манай
        - word: 학교
          reading: хакггю
          meaning: сургууль
        - word: 기숙사
          reading: гисүксса
          meaning: дотуур байр
        - word: 룸메이트
          reading: рүммэиты
          meaning: өрөөний найз
        - word: 아니에요
          reading: аниэю
          meaning: биш
    - text: |-
        지민 씨도 대학생이에요. 전공은 몽골어예요.

        지민 씨 고향은 서울이 아니에요. 부산이에요. 부산은 바다 옆 도시예요.
      translation: |-
        Жимин ч бас их сургуулийн оюутан. Мэргэжил нь монгол хэл.

        Жиминий төрсөн нутаг Сөүл биш. Пусан. Пусан бол далайн дэргэдэх хот.
      glossary:
        - word: 씨
          reading: ши
          meaning: нэрийн ард орох хүндэтгэлийн үг
        - word: 몽골어
          reading: мунггуро
          meaning: монгол хэл
        - word: 서울
          reading: соүл
          meaning: Сөүл
        - word: 부산
          reading: бүсан
          meaning: Пусан
        - word: 바다
          reading: бада
          meaning: далай
        - word: 옆
          reading: ёп
          meaning: хажуу, дэргэд
        - word: 도시
          reading: души
          meaning: хот
    - text: |-
        아침에는 지민 씨가 제 한국어 선생님이에요. 저녁에는 제가 지민 씨 몽골어 선생님이에요.

        수업료는 우유차 한 잔이에요. 우리는 좋은 친구예요.
      translation: |-
        Өглөө нь Жимин миний солонгос хэлний багш. Орой нь би Жиминий монгол хэлний багш.

        Хичээлийн төлбөр нь нэг аяга сүүтэй цай. Бид сайн найзууд.
      glossary:
        - word: 아침에는
          reading: ачимэнын
          meaning: өглөө нь
        - word: 저녁에는
          reading: жонёгэнын
          meaning: орой нь
        - word: 제가
          reading: жэга
          meaning: би (яг би гэж онцолно)
        - word: 수업료
          reading: сүомню
          meaning: хичээлийн төлбөр
        - word: 우유차
          reading: үюча
          meaning: сүүтэй цай
        - word: 한 잔
          reading: хан жан
          meaning: нэг аяга
        - word: 좋은
          reading: жуын
          meaning: сайн
        - word: 친구
          reading: чингү
          meaning: найз
