kind: test
title: 'Сонсох дасгал: сургалтад бүртгүүлэх'
durationMinutes: 9
content:
  exam: ielts
  format: drill
  sections:
    - skill: listening
      title: Сонсох
      minutes: 9
      instructions: >-
        Бичлэг бүрийг эхлүүлэхээсээ өмнө асуултуудыг нь уншаарай. Жинхэнэ шалгалтад бичлэг нэг л
        удаа явдаг. Үгийн хязгаар хэтэрсэн, үсгийн алдаатай хариулт оноо авахгүй.
      groups:
        - title: 'Parts 1 and 2 practice: A kayaking course'
          instructions: >-
            Complete the notes with ONE WORD AND/OR A NUMBER for each answer. Then choose the
            correct answer for the last four questions.
          audio:
            file: listening-drill.mp3
            lines:
              - voice: en-female
                speaker: Narrator
                text: >-
                  You will hear a man asking about kayaking courses. First, look at questions one to
                  ten.
                pauseSeconds: 10
              - voice: en-female
                speaker: Woman
                text: Riverside Water Sports. Can I help you?
              - voice: en-male
                speaker: Man
                text: >-
                  Hello. I'd like to learn kayaking, but there are three courses on your leaflet,
                  and I can't work out which one to take.
              - voice: en-female
                speaker: Woman
                text: Have you ever been in a kayak?
              - voice: en-male
                speaker: Man
                text: >-
                  Twice, on holiday. I could go forwards, more or less, but I couldn't steer. I was
                  thinking of the Taster course.
              - voice: en-female
                speaker: Woman
                text: >-
                  That's just one afternoon, for people who've never held a paddle, so I think you'd
                  be bored. And the Explorer course goes out to sea, so you need at least a year's
                  experience. The Discovery course is the right one for you. It's one lesson a week,
                  for six weeks.
              - voice: en-male
                speaker: Man
                text: >-
                  That sounds good. The leaflet says there are twelve people in a group. That seems
                  rather a lot.
              - voice: en-female
                speaker: Woman
                text: >-
                  You must have last year's leaflet. We found that people weren't getting enough
                  attention, so we never take more than eight now. And we'll run the course with as
                  few as four.
              - voice: en-male
                speaker: Man
                text: Oh, that's better. Which days can I come? Saturday would be ideal.
              - voice: en-female
                speaker: Woman
                text: >-
                  I'm afraid that group filled up yesterday. There are still places on Wednesday
                  afternoon and Sunday morning.
              - voice: en-male
                speaker: Man
                text: >-
                  I work in a shop during the week, after my lectures. I do like to sleep late at
                  the weekend, but never mind. Sunday it is. How much does it cost?
              - voice: en-female
                speaker: Woman
                text: >-
                  The standard price is £160, or £120 for club members. But did you say lectures? If
                  you're a student, it comes down to 135.
                pronunciation: >-
                  The standard price is a hundred and sixty pounds, or a hundred and twenty for club
                  members. But did you say lectures? If you're a student, it comes down to a hundred
                  and thirty five.
              - voice: en-male
                speaker: Man
                text: >-
                  Yes, I'm in my second year. I'm not a member, though. Do I need to buy any
                  equipment? A helmet, for example?
              - voice: en-female
                speaker: Woman
                text: >-
                  No, we supply that, and a life jacket, and a wet suit. All you need is a pair of
                  old shoes that you don't mind getting muddy, and a towel. We have hot showers, and
                  there's soap in the changing rooms.
              - voice: en-male
                speaker: Man
                text: And who will be teaching us?
              - voice: en-female
                speaker: Woman
                text: >-
                  It's usually Mark, but he's hurt his shoulder, so you'll have Helen Prowse. That's
                  P-R-O-W-S-E.
                pronunciation: >-
                  It's usually Mark, but he's hurt his shoulder, so you'll have Helen Prowse. That's
                  P; R; O; W; S; E.
              - voice: en-female
                speaker: Woman
                text: She used to race for the national team.
                pauseSeconds: 5
              - voice: en-male
                speaker: Man
                text: Will we be on the river straight away? The current looks quite fast.
              - voice: en-female
                speaker: Woman
                text: >-
                  Don't worry, you won't go on the river until the final week. Most of the course is
                  on the lake behind our building. But for the first lesson we hire the pool at the
                  high school, so that you can practise falling out in warm water. We all meet here
                  and walk over together.
              - voice: en-male
                speaker: Man
                text: What happens if the weather's bad?
              - voice: en-female
                speaker: Woman
                text: >-
                  Well, you're going to get wet anyway, so we carry on however hard it rains. If
                  it's foggy, we just stay close to the bank. The only thing that stops us is a high
                  wind, and in that case we add an extra lesson at the end.
              - voice: en-male
                speaker: Man
                text: >-
                  Fair enough. I was planning to borrow my brother's car. Is there somewhere to park?
              - voice: en-female
                speaker: Woman
                text: >-
                  Normally, yes, but the car park is being dug up until the autumn. There's a bus
                  that stops outside, but on Sundays the first one arrives after the lesson has
                  begun. I'd cycle if I were you. There's a flat path all the way from the town
                  centre.
              - voice: en-male
                speaker: Man
                text: I'll do that. Shall I pay a deposit now?
              - voice: en-female
                speaker: Woman
                text: >-
                  No, you can pay the whole amount at the first lesson, and show us your student
                  card then. But I'm going to email you the medical questionnaire, and I need that
                  back by this evening. I can't hold your place without it.
              - voice: en-male
                speaker: Man
                text: I'll look out for it. Thanks very much.
          questions:
            - type: text
              prompt: 'Recommended course: the ______ course'
              wordLimit: 1
              acceptedAnswers:
                - Discovery
              explanation: >-
                “The Discovery course is the right one for you” гэсэн. Taster нь хэт амархан,
                Explorer нь туршлагатай хүнд зориулагдсан.
            - type: text
              prompt: 'Maximum number of people in a group: ______'
              wordLimit: 1
              acceptedAnswers:
                - '8'
                - eight
              explanation: >-
                “We never take more than eight now” гэсэн. Арван хоёр гэдэг нь хуучин танилцуулгын
                тоо.
            - type: text
              prompt: 'Day the caller will attend: ______'
              wordLimit: 1
              acceptedAnswers:
                - Sunday
                - Sundays
              explanation: >-
                Бямба гарагийн бүлэг дүүрсэн, лхагва гарагт ажилтай тул “Sunday it is” гэж шийдсэн.
            - type: text
              prompt: 'Price the caller will pay: £______'
              wordLimit: 1
              acceptedAnswers:
                - '135'
              explanation: Оюутан тул “it comes down to 135” гэсэн. 160 нь хөнгөлөлтгүй үнэ.
            - type: text
              prompt: 'Must bring: old shoes and a ______'
              wordLimit: 1
              acceptedAnswers:
                - towel
              explanation: “A pair of old shoes ... and a towel” гэсэн. Дуулга, хантаазыг төвөөс өгнө.
            - type: text
              prompt: 'Instructor’s name: Helen ______'
              wordLimit: 1
              acceptedAnswers:
                - Prowse
              explanation: Овгийг нь “P-R-O-W-S-E” гэж үсэглэсэн. Төгсгөлийн E-г орхивол буруу болно.
            - type: choice
              prompt: The first lesson will take place
              options:
                - in a swimming pool.
                - on a small lake.
                - on a quiet part of the river.
              answer: in a swimming pool.
              explanation: >-
                “For the first lesson we hire the pool at the high school” гэсэн. Нуурт хоёр дахь
                долоо хоногоос, голд хамгийн сүүлд гарна.
            - type: choice
              prompt: Lessons are cancelled when there is
              options:
                - heavy rain.
                - thick fog.
                - strong wind.
              answer: strong wind.
              explanation: >-
                “The only thing that stops us is a high wind” гэсэн. Бороо, манантай үед хичээл орно.
            - type: choice
              prompt: How is the caller advised to travel to the centre?
              options:
                - by bus
                - by bicycle
                - by car
              answer: by bicycle
              explanation: >-
                “I’d cycle if I were you” гэж зөвлөсөн. Ням гарагт автобус оройтож эхэлдэг, зогсоол
                засвартай.
            - type: choice
              prompt: What does the caller need to do today?
              options:
                - fill in a health form
                - pay part of the fee
                - send proof that he is a student
              answer: fill in a health form
              explanation: >-
                “The medical questionnaire ... by this evening” гэсэн. Төлбөр, оюутны үнэмлэхийг
                эхний хичээл дээр авна.
