kind: test
title: 'Ярих дасгал: давталт ба ярилцлага'
durationMinutes: 8
content:
  exam: toefl
  format: drill
  sections:
    - skill: speaking
      title: Ярих
      minutes: 8
      instructions: >-
        Долоон өгүүлбэрийг сонсоод яг давтаж, дараа нь ярилцлагын дөрвөн асуултад тус бүр 45 секунд
        хариулна. Бэлтгэх хугацаа байхгүй. Дууссаны дараа жишиг хариултаар өөрийгөө үнэлээрэй.
      groups:
        - title: Listen and Repeat
          instructions: >-
            You are training to work at the campus computer lab. Repeat what your supervisor says.
          audio:
            file: speaking-drill-repeat-1.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: Please sign in at the desk.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 8
              modelAnswer: Please sign in at the desk.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - Sign in-ийг холбож хэлсэн
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: Sign-ийн g дуудагдахгүй. “Sign in at” гурвыг тасалдуулалгүй холбоно.
        - title: Listen and Repeat
          instructions: >-
            You are training to work at the campus computer lab. Repeat what your supervisor says.
          audio:
            file: speaking-drill-repeat-2.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: Drinks are not allowed inside.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 8
              modelAnswer: Drinks are not allowed inside.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - Not-ийг өргөж хэлсэн
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: >-
                Хориг илэрхийлж буй not өргөлт авна. Allowed-ийн төгсгөлийн d-г inside-тай холбо.
        - title: Listen and Repeat
          instructions: >-
            You are training to work at the campus computer lab. Repeat what your supervisor says.
          audio:
            file: speaking-drill-repeat-3.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: You can print twenty pages for free each day.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 10
              modelAnswer: You can print twenty pages for free each day.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - Print, pages, free-гийн p, f авиаг ялгасан
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: F авиаг дээд шүдээ доод уруулдаа хүргэж хэлнэ. Can энд сул дуудагдана.
        - title: Listen and Repeat
          instructions: >-
            You are training to work at the campus computer lab. Repeat what your supervisor says.
          audio:
            file: speaking-drill-repeat-4.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: Remember to save your work before logging out.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 10
              modelAnswer: Remember to save your work before logging out.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - Save, work-ийн v, w авиаг ялгасан
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: >-
                “Remember to save your work” ба “before logging out” гэж хоёр хуваа. W-г уруулаа цорвойлгож хэлнэ.
        - title: Listen and Repeat
          instructions: >-
            You are training to work at the campus computer lab. Repeat what your supervisor says.
          audio:
            file: speaking-drill-repeat-5.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: Headphones can be borrowed from the cabinet near the window.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 10
              modelAnswer: Headphones can be borrowed from the cabinet near the window.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - Can be borrowed-ийг бүтэн хэлсэн
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: >-
                Үйлдэгдэх хэвийн be-г орхих нь түгээмэл алдаа. Дараа нь хаанаас, юуны хажууд гэж
                сана.
        - title: Listen and Repeat
          instructions: >-
            You are training to work at the campus computer lab. Repeat what your supervisor says.
          audio:
            file: speaking-drill-repeat-6.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: If a computer stops working, tell a staff member instead of restarting it.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 12
              modelAnswer: If a computer stops working, tell a staff member instead of restarting it.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - Instead of restarting it гэж төгсгөсөн
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: Асуудал, хийх зүйл, хийж болохгүй зүйл гэсэн гурван хэсгээр тогтоо.
        - title: Listen and Repeat
          instructions: >-
            You are training to work at the campus computer lab. Repeat what your supervisor says.
          audio:
            file: speaking-drill-repeat-7.mp3
            lines:
              - voice: en-male
                speaker: Man
                text: >-
                  During the final week of the semester, the lab stays open until midnight for
                  students who need it.
          questions:
            - type: speaking
              prompt: Listen and repeat exactly what you hear. Speak once.
              preparationSeconds: 0
              responseSeconds: 12
              modelAnswer: >-
                During the final week of the semester, the lab stays open until midnight for
                students who need it.
              checklist:
                - Үг орхилгүй, дарааллаар нь хэлсэн
                - The, of, for зэрэг туслах үгсийг орхиогүй
                - Урт завсарлагагүй, ойлгомжтой хэлсэн
              explanation: >-
                Хэзээ, юу болох, хэнд зориулсан гэсэн дараалалтай. Нэг үг мартсан ч зогсолгүй дуусга.
        - title: Take an Interview
          instructions: You have agreed to take part in a research interview about learning new skills.
          audio:
            file: speaking-drill-interview-1.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: >-
                  Thanks for speaking with me. Can you tell me about a skill you learned recently,
                  and how you learned it?
          questions:
            - type: speaking
              prompt: Listen to the interviewer and answer the question.
              preparationSeconds: 0
              responseSeconds: 45
              modelAnswer: >-
                Last winter I learned how to edit videos. My student club needed a short film for
                new members, and nobody else wanted to make it. I started by watching free
                tutorials, and after each one I tried the same technique on my own clips. My first
                attempt took a whole weekend and looked terrible, but I kept asking friends for
                comments. Now I can finish a three-minute video in one evening.
              checklist:
                - Эхний өгүүлбэртээ асуултад шууд хариулсан
                - Юу сурсан, яаж сурснаа өнгөрсөн цагаар хэлсэн
                - 45 секундийг бараг бүтэн ашиглаж, жигд ярьсан
              explanation: >-
                Шалтгаан, сурсан арга, одоогийн үр дүн гэсэн дарааллаар нэг л чадварын тухай ярь.
        - title: Take an Interview
          instructions: You have agreed to take part in a research interview about learning new skills.
          audio:
            file: speaking-drill-interview-2.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: >-
                  When you learn something new, do you prefer to study alone or with other people?
                  Why?
          questions:
            - type: speaking
              prompt: Listen to the interviewer and answer the question.
              preparationSeconds: 0
              responseSeconds: 45
              modelAnswer: >-
                I prefer to begin alone, because I can go at my own speed. In a group I sometimes
                pretend to understand just so that I do not slow everyone down. When I was learning
                to use spreadsheets, for instance, I repeated one lesson three times, which would
                have been embarrassing in a class. Once I know the basics, I enjoy comparing ideas
                with others, but the real learning happens when I am by myself.
              checklist:
                - Эхний өгүүлбэртээ асуултад шууд хариулсан
                - Сонголтоо нөгөө хувилбартай харьцуулсан
                - 45 секундийг бараг бүтэн ашиглаж, жигд ярьсан
              explanation: >-
                Аль нь дээр болохыг эхэлж хэлээд, нөгөө хувилбар яагаад тохирдоггүйг жишээгээр
                харуул.
        - title: Take an Interview
          instructions: You have agreed to take part in a research interview about learning new skills.
          audio:
            file: speaking-drill-interview-3.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: >-
                  Some people say that schools should teach practical skills, such as cooking and
                  managing money. Do you agree?
          questions:
            - type: speaking
              prompt: Listen to the interviewer and answer the question.
              preparationSeconds: 0
              responseSeconds: 45
              modelAnswer: >-
                Yes, I agree, especially about money. Many students leave home at eighteen without
                knowing how interest works, and they can get into debt very quickly. A friend of
                mine borrowed from a phone app and ended up repaying far more than he expected. Some
                people argue that parents should teach these things, but not every parent knows them
                either. Even one lesson a week would give everyone the same basic protection.
              checklist:
                - Эхний өгүүлбэртээ асуултад шууд хариулсан
                - Эсрэг байр суурийг дурдаж, хариу өгсөн
                - 45 секундийг бараг бүтэн ашиглаж, жигд ярьсан
              explanation: >-
                “Some people argue ..., but” бүтцээр эсрэг саналд товч хариулбал үндэслэл хүчтэй
                болно.
        - title: Take an Interview
          instructions: You have agreed to take part in a research interview about learning new skills.
          audio:
            file: speaking-drill-interview-4.mp3
            lines:
              - voice: en-female
                speaker: Woman
                text: >-
                  Last question. Do you think online videos will ever replace teachers? Why or why
                  not?
          questions:
            - type: speaking
              prompt: Listen to the interviewer and answer the question.
              preparationSeconds: 0
              responseSeconds: 45
              modelAnswer: >-
                I doubt it. Videos are excellent for explaining things, and you can replay them as
                often as you like. However, a video cannot notice that you are confused or that you
                are about to give up. I have started several online courses and finished only one,
                whereas I never skip a class when a teacher expects me. So I think teachers will
                spend less time lecturing and more time coaching, but we will still need them.
              checklist:
                - Эхний өгүүлбэртээ асуултад шууд хариулсан
                - Бичлэг, багш хоёрын ялгааг тодорхой хэлсэн
                - 45 секундийг бараг бүтэн ашиглаж, жигд ярьсан
              explanation: >-
                Давуу талыг нь хүлээн зөвшөөрөөд however-оор гол үндэслэлдээ шилж. Төгсгөлд нь
                таамгаа нэг өгүүлбэрээр хэл.
