kind: reading
title: Батын нэг өдөр
durationMinutes: 8
content:
  pages:
    - text: |-
        바트 씨는 아침 여섯 시에 일어나요. 울란바토르의 겨울 아침은 아주 추워요.

        바트 씨는 우유차를 마셔요. 그리고 빵을 먹어요. 일곱 시에 버스를 타요.
      translation: |-
        Бат өглөө зургаан цагт босдог. Улаанбаатарын өвлийн өглөө их хүйтэн.

        Бат сүүтэй цай уудаг. Тэгээд талх иддэг. Долоон цагт автобусанд суудаг.
      glossary:
        - word: 아침
          reading: ачим
          meaning: өглөө
        - word: 여섯 시에
          reading: ёсот шиэ
          meaning: зургаан цагт
        - word: 일어나요
          reading: иронаю
          meaning: босдог
        - word: 겨울
          reading: гёүл
          meaning: өвөл
        - word: 추워요
          reading: чүвою
          meaning: хүйтэн
        - word: 마셔요
          reading: машёю
          meaning: уудаг
        - word: 먹어요
          reading: могою
          meaning: иддэг
        - word: 타요
          reading: таю
          meaning: (унаанд) суудаг
    - text: |-
        길이 많이 막혀요. 그래도 괜찮아요. 바트 씨는 버스에서 한국어 단어를 외워요.

        오전에는 학교에서 수업을 들어요. 오후에는 도서관에서 숙제를 해요.
      translation: |-
        Зам их түгжирдэг. Гэсэн ч зүгээр. Бат автобусанд солонгос үг цээжилдэг.

        Үдээс өмнө сургууль дээрээ хичээлд суудаг. Үдээс хойш номын санд даалгавраа хийдэг.
      glossary:
        - word: 길
          reading: гил
          meaning: зам
        - word: 막혀요
          reading: макёю
          meaning: түгжирдэг
        - word: 그래도
          reading: гырэду
          meaning: гэсэн ч
        - word: 단어
          reading: дано
          meaning: үг
        - word: 외워요
          reading: вэвою
          meaning: цээжилдэг
        - word: 오전
          reading: ужон
          meaning: үдээс өмнө
        - word: 수업을 들어요
          reading: сүобыл дырою
          meaning: хичээлд суудаг (үгчилбэл «хичээл сонсдог»)
        - word: 오후
          reading: ухү
          meaning: үдээс хойш
        - word: 도서관
          reading: дусогван
          meaning: номын сан
        - word: 숙제
          reading: сүкжжэ
          meaning: гэрийн даалгавар
    - text: |-
        저녁에는 편의점에서 아르바이트를 해요. 가끔 한국 손님이 와요.

        바트 씨는 한국어로 인사해요. "어서 오세요!" 손님이 깜짝 놀라요. "와, 한국어를 정말 잘해요!"
      translation: >-
        Орой нь ая тухтай дэлгүүрт цагийн ажил хийдэг. Хааяа солонгос үйлчлүүлэгч ирдэг.


        Бат солонгосоор мэндэлнэ. «Тавтай морилно уу!» Үйлчлүүлэгч их гайхна. «Хөөх, солонгосоор
        үнэхээр сайн ярьж байна шүү!»
      glossary:
        - word: 편의점
          reading: пёнижом
          meaning: ая тухтай дэлгүүр
        - word: 아르바이트
          reading: арыбаиты
          meaning: цагийн ажил
        - word: 가끔
          reading: гаггым
          meaning: хааяа
        - word: 손님
          reading: сунним
          meaning: үйлчлүүлэгч, зочин
        - word: 한국어로
          reading: хангүгору
          meaning: солонгосоор
        - word: 인사해요
          reading: инсахэю
          meaning: мэндэлдэг
        - word: 깜짝 놀라요
          reading: ггамжжак нуллаю
          meaning: ихэд гайхдаг
        - word: 잘해요
          reading: жархэю
          meaning: сайн чаддаг
    - text: |-
        바트 씨는 밤 열 시에 집에 와요. 조금 피곤해요. 텔레비전은 안 봐요.

        자기 전에 한국어로 일기를 써요. 매일 세 문장만 써요. 그리고 열한 시에 자요.
      translation: >-
        Бат орой арван цагт гэртээ ирдэг. Жаахан ядарсан байна. Зурагт үздэггүй.


        Унтахаасаа өмнө солонгосоор өдрийн тэмдэглэл бичдэг. Өдөр бүр гуравхан өгүүлбэр бичнэ.
        Тэгээд арван нэгэн цагт унтдаг.
      glossary:
        - word: 밤
          reading: бам
          meaning: шөнө, үдэш
        - word: 집에
          reading: жибэ
          meaning: гэртээ
        - word: 피곤해요
          reading: пигунхэю
          meaning: ядарсан
        - word: 안 봐요
          reading: ан бваю
          meaning: үздэггүй
        - word: 자기 전에
          reading: жаги жонэ
          meaning: унтахаасаа өмнө
        - word: 일기
          reading: илги
          meaning: өдрийн тэмдэглэл
        - word: 써요
          reading: ссою
          meaning: бичдэг
        - word: 문장만
          reading: мүнжангман
          meaning: 'өгүүлбэр л (만: зөвхөн)'
        - word: 자요
          reading: жаю
          meaning: унтдаг
