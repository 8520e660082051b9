kind: test
title: 'Бичих дасгал: график ба эсээ'
durationMinutes: 60
content:
  exam: ielts
  format: drill
  sections:
    - skill: writing
      title: Бичих
      minutes: 60
      instructions: >-
        Эхний даалгаварт 20 минутад 150-аас доошгүй, хоёр дахь даалгаварт 40 минутад 250-аас доошгүй үг бичнэ.
        Дууссаны дараа жишиг хариулттай харьцуулж өөрийгөө үнэлээрэй.
      groups:
        - title: Task 1
          instructions: Spend about 20 minutes on this task. Write at least 150 words.
          figure:
            svg: |-
              <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 260" font-family="sans-serif" font-size="12" fill="#111827">
              <rect width="340" height="260" fill="#FFFFFF"/>
              <text x="170" y="18" text-anchor="middle" font-weight="bold">Viewing by age group (hours per week)</text>
              <line x1="32" x2="334" y1="205.0" y2="205.0" stroke="#E5E7EB"/>
              <text x="26" y="209.0" text-anchor="end">0</text>
              <line x1="32" x2="334" y1="150.0" y2="150.0" stroke="#E5E7EB"/>
              <text x="26" y="154.0" text-anchor="end">10</text>
              <line x1="32" x2="334" y1="95.0" y2="95.0" stroke="#E5E7EB"/>
              <text x="26" y="99.0" text-anchor="end">20</text>
              <line x1="32" x2="334" y1="40.0" y2="40.0" stroke="#E5E7EB"/>
              <text x="26" y="44.0" text-anchor="end">30</text>
              <text x="63" y="222" text-anchor="middle">16–24</text>
              <rect x="40" y="183.0" width="22" height="22.0" fill="#2563EB"/>
              <text x="51" y="179.0" text-anchor="middle">4</text>
              <rect x="64" y="89.5" width="22" height="115.5" fill="#F59E0B"/>
              <text x="75" y="85.5" text-anchor="middle">21</text>
              <text x="123" y="222" text-anchor="middle">25–34</text>
              <rect x="100" y="161.0" width="22" height="44.0" fill="#2563EB"/>
              <text x="111" y="157.0" text-anchor="middle">8</text>
              <rect x="124" y="111.5" width="22" height="93.5" fill="#F59E0B"/>
              <text x="135" y="107.5" text-anchor="middle">17</text>
              <text x="183" y="222" text-anchor="middle">35–44</text>
              <rect x="160" y="139.0" width="22" height="66.0" fill="#2563EB"/>
              <text x="171" y="135.0" text-anchor="middle">12</text>
              <rect x="184" y="133.5" width="22" height="71.5" fill="#F59E0B"/>
              <text x="195" y="129.5" text-anchor="middle">13</text>
              <text x="243" y="222" text-anchor="middle">45–64</text>
              <rect x="220" y="95.0" width="22" height="110.0" fill="#2563EB"/>
              <text x="231" y="91.0" text-anchor="middle">20</text>
              <rect x="244" y="161.0" width="22" height="44.0" fill="#F59E0B"/>
              <text x="255" y="157.0" text-anchor="middle">8</text>
              <text x="303" y="222" text-anchor="middle">65+</text>
              <rect x="280" y="45.5" width="22" height="159.5" fill="#2563EB"/>
              <text x="291" y="41.5" text-anchor="middle">29</text>
              <rect x="304" y="188.5" width="22" height="16.5" fill="#F59E0B"/>
              <text x="315" y="184.5" text-anchor="middle">3</text>
              <rect x="100" y="238" width="12" height="12" fill="#2563EB"/>
              <text x="117" y="248">TV</text>
              <rect x="185" y="238" width="12" height="12" fill="#F59E0B"/>
              <text x="202" y="248">Online</text>
              </svg>
            description: >-
              Bar chart: Viewing by age group (hours per week). TV: 16–24 4, 25–34 8, 35–44 12,
              45–64 20, 65+ 29. Online: 16–24 21, 25–34 17, 35–44 13, 45–64 8, 65+ 3.
          questions:
            - type: writing
              prompt: >-
                The chart shows the average number of hours per week that people of different ages
                in one country spent watching television and online video in 2024.


                Summarise the information by selecting and reporting the main features, and make
                comparisons where relevant.
              minutes: 20
              minWordCount: 150
              modelAnswer: >-
                The bar chart shows how many hours per week people in five age groups spent watching
                television and online video in one country in 2024.


                Overall, television viewing increased steadily with age, whereas the reverse was
                true of online video. People under 45 favoured online content, while older viewers
                preferred television, and the oldest group watched the most in total.


                The contrast was clear among the youngest viewers. Those aged 16 to 24 spent 21
                hours a week on online video, more than five times as long as they devoted to
                television (4 hours). The gap was smaller for 25- to 34-year-olds, at 17 hours and 8
                hours respectively, and it almost disappeared in the 35–44 group, who watched 13
                hours online and 12 on television.


                From the age of 45, the pattern was reversed. People aged 45 to 64 watched 20 hours
                of television, compared with just 8 hours of online video. Among those aged 65 and
                over, television reached a peak of 29 hours, while online viewing fell to only 3,
                giving a combined total of 32 hours.
              checklist:
                - Нас ахихад хоёр үзүүлэлт эсрэг чиглэлтэйг тоймдоо бичсэн
                - Хамгийн их, бага утгыг нэгжтэй нь дурдсан
                - Whereas, compared with зэрэг харьцуулах бүтэц хэрэглэсэн
                - 150-аас доошгүй үгтэй
              explanation: >-
                Энэ график цаг хугацааны өөрчлөлт биш, нэг оны насны бүлгүүдийг харьцуулж байна.
                Хоёр үзүүлэлт бараг тэнцэх 35–44 насаар догол мөрөө зааглавал ойлгомжтой.
        - title: Task 2
          instructions: Spend about 40 minutes on this task. Write at least 250 words.
          questions:
            - type: writing
              prompt: >-
                All university students should be required to complete a period of work experience
                before they graduate.


                To what extent do you agree or disagree?


                Give reasons for your answer and include any relevant examples from your own
                knowledge or experience.
              minutes: 40
              minWordCount: 250
              modelAnswer: >-
                Employers often complain that graduates know a great deal of theory but little about
                working life, and compulsory placements are a popular remedy. While I accept that
                work experience is valuable, I do not agree that every student should be obliged to
                complete it.


                The benefits of a good placement are undeniable. Students learn to meet deadlines,
                deal with customers and accept criticism, none of which is easily taught in a
                lecture hall. They can also test a career before committing themselves to it. A
                trainee teacher who discovers that she dislikes the classroom, for instance, still
                has time to change direction. In professions such as medicine and engineering, where
                mistakes endanger lives, supervised practice should certainly remain a condition of
                graduating.


                However, extending this requirement to everyone would create two serious problems.
                The first is that there are not enough worthwhile positions. If thousands of
                students had to be placed each summer, many would end up photocopying documents in
                offices that had no real use for them, simply to obtain a signature. The second
                problem is fairness. Placements are frequently unpaid, and the best ones tend to be
                found through family contacts. A student who depends on a holiday job to cover her
                tuition fees would lose that income, while a wealthier classmate would sacrifice
                nothing.


                A more sensible policy would be to make work experience attractive rather than
                compulsory. Universities could award credit for it, check the quality of the
                training provided and offer grants to those on low incomes. Employers would then
                have to compete for students by giving them meaningful tasks.


                In conclusion, placements are essential in certain professions and helpful in many
                others, but a universal requirement would lower their quality and burden poorer
                students. They should be encouraged, not imposed.
              checklist:
                - Хэр зэрэг санал нийлж буйгаа оршилд хэлсэн
                - All, required гэсэн гол үгсэд хариулсан
                - Үндэслэл бүрийг үр дагавар эсвэл жишээгээр дэлгэрүүлсэн
                - Дүгнэлтэд шинэ санаа нэмээгүй
                - 250-аас доошгүй үгтэй
              explanation: >-
                Асуулт дадлага хэрэгтэй эсэхийг бус, бүх оюутанд заавал байх эсэхийг асууж байна.
                Зөвхөн ашиг тусыг жагсаавал даалгаварт дутуу хариулсан болно.
