kind: test
title: 'Математик: хугацаатай дасгал'
durationMinutes: 19
content:
  exam: sat
  format: drill
  sections:
    - skill: math
      title: Математик
      minutes: 19
      instructions: >-
        Тооны машин ашиглаж болно. Хариугаа бичих бодлогод бутархай (7/2) эсвэл аравтын бутархай (3.5) хэлбэрээр
        5 хүртэл, сөрөг бол 6 хүртэл тэмдэгт оруулна. Нэгж бичихгүй.
      groups:
        - questions:
            - type: choice
              prompt: If x/3 + 4 = 11, what is the value of 2x?
              options:
                - '14'
                - '21'
                - '42'
                - '90'
              answer: '42'
              explanation: x/3 = 7 тул x = 21, 2x = 42.
            - type: choice
              prompt: >-
                A train travels at 72 kilometers per hour. What is its speed in meters per second? (1 kilometer
                = 1,000 meters)
              options:
                - '12'
                - '20'
                - '120'
                - '1,200'
              answer: '20'
              explanation: 72 км/ц = 72,000 м ÷ 3,600 сек = 20 м/с. 1,200 нь нэг минутад явах зам.
            - type: number
              prompt: >-
                A line in the xy-plane passes through the points (−2, 7) and (6, 1). What is the slope of the
                line?
              acceptedAnswers:
                - -3/4
              explanation: Налалт = (1 − 7)/(6 − (−2)) = −6/8 = −3/4.
            - type: choice
              prompt: Which expression is a factor of 6x² + 7x − 20?
              options:
                - 3x − 4
                - 2x − 5
                - 3x + 4
                - 6x − 5
              answer: 3x − 4
              explanation: 6x² + 7x − 20 = (3x − 4)(2x + 5). Үржүүлж шалгавал дунд гишүүн 15x − 8x = 7x гарна.
            - type: choice
              prompt: >-
                Data set P consists of 18, 19, 20, 21, and 22. Data set Q consists of 10, 15, 20, 25, and 30.
                Which statement is true?
              options:
                - The means are equal, and Q has the greater standard deviation.
                - The standard deviations are equal, and Q has the greater mean.
                - The means are equal, and so are the standard deviations.
                - The means are equal, and P has the greater standard deviation.
              answer: The means are equal, and Q has the greater standard deviation.
              explanation: >-
                Хоёулангийнх нь дундаж 20. Q-гийн утгууд дунджаасаа илүү хол тархсан тул стандарт хазайлт нь
                их.
            - type: number
              prompt: >-
                How many liters of a 50% salt solution must be mixed with 12 liters of a 20% salt solution to
                make a 30% salt solution?
              acceptedAnswers:
                - '6'
              explanation: 'Давсны хэмжээг тэнцүүлнэ: 0.5x + 2.4 = 0.3(x + 12). Эндээс 0.2x = 1.2, x = 6.'
            - type: choice
              prompt: >-
                In right triangle PQR, angle R is the right angle and sin P = 8/17. What is the value of cos
                Q?
              options:
                - 8/17
                - 8/15
                - 15/17
                - 17/8
              answer: 8/17
              explanation: >-
                P ба Q-гийн нийлбэр 90° тул cos Q = sin P = 8/17. P-гийн эсрэг катет нь Q-д налсан катет юм.
            - type: choice
              prompt: What is the sum of the solutions to the equation |2x − 5| = 9?
              options:
                - −2
                - '5'
                - '7'
                - '9'
              answer: '5'
              explanation: 2x − 5 = 9 бол x = 7; 2x − 5 = −9 бол x = −2. Нийлбэр нь 5.
            - type: number
              prompt: >-
                The height, in meters, of a ball t seconds after it is thrown is modeled by h(t) = −5t² + 30t
                + 2. According to the model, what is the maximum height of the ball, in meters?
              acceptedAnswers:
                - '47'
              explanation: Орой t = −30/(2 × (−5)) = 3 үед байна. h(3) = −45 + 90 + 2 = 47.
            - type: choice
              prompt: If 9ˣ⁺¹ = 27ˣ⁻¹, what is the value of x?
              options:
                - '1'
                - '2'
                - '3'
                - '5'
              answer: '5'
              explanation: Ижил суурьт шилжүүлбэл 3²ˣ⁺² = 3³ˣ⁻³. Тиймээс 2x + 2 = 3x − 3, x = 5.
            - type: choice
              prompt: >-
                Two similar solids have surface areas of 36 and 81 square centimeters. The volume of the smaller
                solid is 16 cubic centimeters. What is the volume of the larger solid, in cubic centimeters?
              options:
                - '24'
                - '36'
                - '54'
                - '81'
              answer: '54'
              explanation: Талбайн харьцаа 9/4 тул уртынх 3/2, эзлэхүүнийх 27/8. 16 × 27/8 = 54.
            - type: choice
              prompt: >-
                The solutions to x² − kx + 48 = 0, where k is a constant, are positive, and one solution is
                3 times the other. What is the value of k?
              options:
                - '4'
                - '12'
                - '14'
                - '16'
              answer: '16'
              explanation: >-
                Шийдүүдийг r, 3r гэвэл үржвэр 3r² = 48, r = 4. Виетийн теоремоор k нь нийлбэр: 4 + 12 = 16.
