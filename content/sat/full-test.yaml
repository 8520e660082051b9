kind: test
title: SAT бүтэн жишиг шалгалт
durationMinutes: 144
content:
  exam: sat
  format: full
  sections:
    - skill: readingWriting
      title: 'Унших, бичих: 1-р модуль'
      minutes: 32
      instructions: >-
        Асуулт бүр өөрийн богино эхтэй. Эхийг уншаад хамгийн тохирох нэг хариултыг сонгоно уу. Буруу хариултад
        оноо хасахгүй. Дуусгасан модуль руугаа буцах боломжгүй. Жинхэнэ SAT-ын хоёр дахь модуль эхний модулийн
        дүнгээс хамаарч өөрчлөгддөг бол энэ шалгалтын асуултууд хүн бүрд ижил.
      groups:
        - passage: >-
            In winter, cold air settles in the valley that holds Ulaanbaatar, with a layer of warmer air above
            it. This layer acts like a lid, ______ the upward movement of smoke and keeping it near the ground
            for days.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical and precise word or phrase?
              options:
                - restricting
                - hastening
                - measuring
                - imitating
              answer: restricting
              explanation: >-
                «Acts like a lid», «keeping it near the ground» гэсэн нь утаа дээш гарч чадахгүйг заана. Restrict
                нь «хязгаарлах»; hasten (түргэсгэх) эсрэг утгатай.
        - passage: >-
            Ceramic artist Nomin Dash rarely plans a piece in advance. Whereas many of her peers work from
            detailed sketches, Dash prefers a more ______ approach, letting each accident of the wheel suggest
            her next move.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical and precise word or phrase?
              options:
                - traditional
                - spontaneous
                - economical
                - methodical
              answer: spontaneous
              explanation: >-
                Урьдчилан төлөвлөдөггүй, санамсаргүй зүйлээс санаа авдаг тул spontaneous (тухайн агшинд нь шийддэг)
                тохирно. Methodical нь харин нарийн зургаар ажилладаг бусад уран бүтээлчийг тодорхойлно.
        - passage: >-
            The discovery of a single foreign coin at a settlement is hardly ______ evidence of regular trade:
            the coin could just as easily have been dropped by a lone traveler or kept as a curiosity.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical and precise word or phrase?
              options:
                - accessible
                - conclusive
                - controversial
                - ambiguous
              answer: conclusive
              explanation: >-
                Зоос өөр замаар ч ирсэн байж болох тул эцэслэн нотлох (conclusive) баримт биш. Hardly нь үгүйсгэдэг
                учраас «hardly ambiguous» гэвэл «эргэлзээгүй» гэсэн эсрэг утга гарна.
        - passage: >-
            The apparent simplicity of poet Ilse Varga's verses ______ the labor that produced them: her notebooks
            reveal that lines readers assume were dashed off in minutes went through as many as forty drafts.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical and precise word or phrase?
              options:
                - prolongs
                - rewards
                - advertises
                - belies
              answer: belies
              explanation: >-
                Шүлэг энгийн харагддаг нь цаана нь байгаа их хөдөлмөрийг далдалж, буруу сэтгэгдэл төрүүлнэ.
                Belie яг энэ утгатай. Advertise (ил зарлах) нь эсрэг утгатай.
        - passage: |-
            The following text is from a short story. Saraa has just returned to her childhood home.

            The gate, which she remembered as a thing to be climbed, came only to her shoulder. The yard she had once needed a whole afternoon to explore could be crossed in eleven steps. She counted them twice. Even the mountain behind the house seemed to have settled, like bread taken too early from the oven.
          questions:
            - type: choice
              prompt: Which choice best states the main purpose of the text?
              options:
                - To explain why Saraa spent her childhood playing outdoors
                - To suggest that Saraa regrets having moved away from home
                - To convey that a place seems smaller than Saraa remembers it
                - To show that a house has been neglected in Saraa's absence
              answer: To convey that a place seems smaller than Saraa remembers it
              explanation: >-
                Хаалга, хашаа, уул гурвуулаа дурсамжид байснаасаа жижиг санагдаж байна. Харамссан эсвэл байшин
                эзэнгүйдсэн тухай эхэд юу ч алга.
        - passage: >-
            Wood frogs survive winters during which much of the water in their bodies turns to ice. For most
            vertebrates, such freezing would be fatal, since it draws water out of cells and causes them to
            collapse. As ice begins to form, however, a wood frog's liver releases large amounts of glucose,
            which enters the cells and limits their water loss.
          questions:
            - type: choice
              prompt: Which choice best describes the function of the second sentence in the text as a whole?
              options:
                - It describes an ability that wood frogs share with other animals.
                - It identifies a danger that the process described next counteracts.
                - It presents a finding that casts doubt on the opening statement.
                - It explains how researchers first noticed an unusual behavior.
              answer: It identifies a danger that the process described next counteracts.
              explanation: >-
                Хоёр дахь өгүүлбэр хөлдөхөд эс усаа алддаг аюулыг нэрлэж, гурав дахь нь глюкоз үүнээс хэрхэн
                хамгаалдгийг тайлбарлана. Мэлхий амьд үлддэг гэдгийг үгүйсгээгүй.
        - passage: |-
            Text 1
            After the city of Marlow abolished bus fares, ridership rose by 30 percent. Planner Dana Reyes calls the policy an environmental success, reasoning that fuller buses mean fewer cars on the road.

            Text 2
            Economist Tomas Berg surveyed Marlow's new bus riders. Nearly all of them, he found, had previously made the same trips on foot or by bicycle. Traffic counts on the city's main roads were unchanged.
          questions:
            - type: choice
              prompt: >-
                Based on the texts, how would Berg (Text 2) most likely respond to Reyes's reasoning in Text
                1?
              options:
                - By arguing that the rise in ridership has been exaggerated
                - By noting that the added riders were mostly not former drivers
                - By agreeing that traffic fell but attributing this to cycling
                - By warning that the city cannot afford to keep buses free
              answer: By noting that the added riders were mostly not former drivers
              explanation: >-
                Бергийн судалгаагаар шинэ зорчигчид өмнө нь явган эсвэл дугуйгаар явдаг байжээ. Тэр зорчигч
                нэмэгдсэнийг бус, машин цөөрсөн гэсэн дүгнэлтийг эсэргүүцнэ.
        - passage: >-
            A ger's wooden lattice wall is light and flexible, and by itself it could not bear much weight.
            The roof poles press outward on it, threatening to spread it flat. A rope tied around the wall
            resists that push, and the opposing forces lock the whole frame in place. The dwelling thus owes
            its stability less to the strength of any one part than to the way its parts act on one another.
          questions:
            - type: choice
              prompt: Which choice best states the main idea of the text?
              options:
                - A ger's wall is the strongest of the parts that form its frame.
                - A ger's roof poles must be replaced more often than its ropes.
                - A ger is built from light materials so that it is easy to move.
                - A ger is stable because the forces among its parts are balanced.
              answer: A ger is stable because the forces among its parts are balanced.
              explanation: >-
                Сүүлийн өгүүлбэр гол санааг хэлж байна: унь гадагш түлхэж, бүслүүр эсэргүүцсэнээр гэр тогтоно.
                Нүүхэд хялбар нь үнэн боловч эхэд дурдаагүй.
        - passage: >-
            When conservator Amara Obi examined a portrait with X-rays, she expected to find the revisions
            typical of its supposed painter, who habitually shifted his subjects' hands and faces as he worked.
            The image showed none. Every contour lay exactly where it had first been drawn. Obi now suspects
            that the portrait is a copy, made by someone who had a finished composition to follow.
          questions:
            - type: choice
              prompt: According to the text, why does Obi suspect that the portrait is a copy?
              options:
                - It shows no sign of having been altered during painting.
                - Its subject's hands are less skillfully drawn than the face.
                - It was painted on top of a different, finished composition.
                - Its materials were unavailable to its supposed painter.
              answer: It shows no sign of having been altered during painting.
              explanation: >-
                Тэр зураач зурах явцдаа байнга засдаг байсан атал рентгенд ямар ч засвар гараагүй («The image
                showed none»). Энэ нь бэлэн зургийг хуулсан гэх үндэслэл болжээ.
        - passage: >-
            Some urban songbirds begin singing earlier in the morning than rural birds of the same species.
            Ecologist Priya Nair hypothesizes that the birds in her city do so to avoid the noise of morning
            traffic, not because streetlights wake them early.
          questions:
            - type: choice
              prompt: Which finding, if true, would most directly support Nair's hypothesis?
              options:
                - In equally noisy areas, birds start earlier where streetlights are brighter.
                - In both urban and rural areas, birds start earlier in summer than in spring.
                - In equally lit areas, birds start earlier where morning traffic is louder.
                - In the areas with the most traffic, streetlights also tend to be brightest.
              answer: In equally lit areas, birds start earlier where morning traffic is louder.
              explanation: >-
                Гэрэл ижил байхад чимээ ихтэй газарт эрт жиргэж байвал шалтгаан нь чимээ гэдгийг дэмжинэ. Гэрэл,
                чимээ хамт нэмэгддэг гэсэн баримт хоёр шалтгааныг ялгаж чадахгүй.
        - passage: >-
            In the novel The Ferry Clerk, Anton has spent thirty years selling tickets beside a river. A student
            claims that Anton is presented as someone who longs to travel but conceals that longing from others.
          questions:
            - type: choice
              prompt: Which quotation from the novel most effectively illustrates the student's claim?
              options:
                - >-
                  "He told everyone that one shore was enough, and at night he traced sea routes in an atlas."
                - >-
                  "He had crossed the river once, as a boy, and had never felt the least wish to do so again."
                - >-
                  "He knew every passenger by name, and he kept their small secrets as carefully as the cash."
                - '"He spoke so often of the ports he would visit that the passengers learned to avoid him."'
              answer: >-
                "He told everyone that one shore was enough, and at night he traced sea routes in an atlas."
              explanation: >-
                Ишлэл аялах хүсэл, түүнийгээ нуух хоёрыг зэрэг харуулах ёстой. Бусдад «нэг эрэг хангалттай»
                гэчхээд шөнө далайн зам хардаг нь хоёуланг хангана.
        - passage: >-
            The table shows the share of seedlings that survived their first year. A nursery tested wind shelters
            on four kinds of seedlings. Although shelters improved survival for all four, the size of the
            benefit varied widely. For example, ______
          figure:
            svg: |-
              <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 172" font-size="14">
              <rect width="320" height="172" fill="#FFFFFF"/>
              <text x="10" y="24" text-anchor="start" fill="#1F2937">Seedling</text>
              <text x="170" y="24" text-anchor="middle" fill="#1F2937">Unsheltered</text>
              <text x="262" y="24" text-anchor="middle" fill="#1F2937">Sheltered</text>
              <path d="M6 35H314" fill="none" stroke="#1F2937" stroke-width="1"/>
              <text x="10" y="56" text-anchor="start" fill="#1F2937">Elm</text>
              <text x="170" y="56" text-anchor="middle" fill="#1F2937">62%</text>
              <text x="262" y="56" text-anchor="middle" fill="#1F2937">70%</text>
              <path d="M6 67H314" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              <text x="10" y="88" text-anchor="start" fill="#1F2937">Larch</text>
              <text x="170" y="88" text-anchor="middle" fill="#1F2937">35%</text>
              <text x="262" y="88" text-anchor="middle" fill="#1F2937">68%</text>
              <path d="M6 99H314" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              <text x="10" y="120" text-anchor="start" fill="#1F2937">Poplar</text>
              <text x="170" y="120" text-anchor="middle" fill="#1F2937">71%</text>
              <text x="262" y="120" text-anchor="middle" fill="#1F2937">76%</text>
              <path d="M6 131H314" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              <text x="10" y="152" text-anchor="start" fill="#1F2937">Pine</text>
              <text x="170" y="152" text-anchor="middle" fill="#1F2937">48%</text>
              <text x="262" y="152" text-anchor="middle" fill="#1F2937">60%</text>
              <path d="M6 163H314" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              </svg>
            description: >-
              A table. Elm: Unsheltered 62%, Sheltered 70%. Larch: Unsheltered 35%, Sheltered 68%. Poplar:
              Unsheltered 71%, Sheltered 76%. Pine: Unsheltered 48%, Sheltered 60%.
          questions:
            - type: choice
              prompt: Which choice most effectively uses the data to complete the example?
              options:
                - survival rose by 33 percentage points for pine but by only 8 for elm.
                - survival was at least 60 percent for every kind of sheltered seedling.
                - poplar had the highest survival both with shelters and without them.
                - survival rose by 33 percentage points for larch but by only 5 for poplar.
              answer: survival rose by 33 percentage points for larch but by only 5 for poplar.
              explanation: >-
                Үр нөлөө их ялгаатайг өсөлтүүдээр харуулна: шинэс 68 − 35 = 33, улиас 76 − 71 = 5 нэгж. Нарсны
                өсөлт 33 биш, 12 нэгж.
        - passage: >-
            In dry regions, trees generally form wide growth rings in wet years and narrow rings in dry ones.
            Trees rooted beside permanent springs, however, receive ample water regardless of the weather.
            Researchers hoping to reconstruct a dry region's past rainfall from tree rings should therefore
            ______
          questions:
            - type: choice
              prompt: Which choice most logically completes the text?
              options:
                - assume that springs were more numerous in earlier periods.
                - sample only those trees whose rings are unusually wide.
                - favor trees that grow far from any constant source of water.
                - expect trees near springs to have the most variable rings.
              answer: favor trees that grow far from any constant source of water.
              explanation: >-
                Булгийн дэргэдэх мод бороо орсон эсэхээс үл хамааран устай тул цагираг нь хур тунадсыг тусгахгүй.
                Иймээс байнгын уснаас хол модыг сонгоно.
        - passage: >-
            A historian studying a medieval port found that most surviving records of business partnerships
            come from lawsuits and concluded that such partnerships usually ended in conflict. But partnerships
            in the port were typically arranged by spoken agreement and were written down only if a court
            became involved. This suggests that ______
          questions:
            - type: choice
              prompt: Which choice most logically completes the text?
              options:
                - partnerships were less common in the port than the records imply.
                - the records likely overrepresent partnerships that ended in disputes.
                - spoken agreements caused more disputes than written contracts did.
                - the port's courts seldom agreed to hear disputes between partners.
              answer: the records likely overrepresent partnerships that ended in disputes.
              explanation: >-
                Зөвхөн шүүхэд очсон түншлэл бичигдэж үлдсэн тул эвтэй дууссан нь баримтад ороогүй. Иймээс баримт
                маргааны эзлэх хувийг бодитоос их харуулна.
        - passage: >-
            The morin khuur has only two strings, yet skilled players can use ______ to imitate the neighing
            of a horse and the sound of the wind across the steppe. Each string is traditionally made of horsehair.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - that strings
                - this strings
                - those strings
                - those string's
              answer: those strings
              explanation: >-
                Strings нь олон тоотой тул those хэрэглэнэ. That, this нь ганц тоонд орно; энд эзэмшлийн утга
                байхгүй тул апостроф хэрэггүй.
        - passage: >-
            In 1923, an expedition working in the Gobi Desert uncovered a nest of fossilized dinosaur eggs
            and ______ several of them to a museum in New York.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - ships
                - will ship
                - shipping
                - shipped
              answer: shipped
              explanation: >-
                And нь нэг эзний хоёр үйлийг холбож байна. 1923 онд болсон uncovered-той адил өнгөрсөн цагийн
                shipped хэрэгтэй.
        - passage: >-
            Snow leopards are notoriously difficult to observe ______ researchers often rely on motion-triggered
            cameras to count them.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - directly so,
                - directly,
                - directly
                - directly, so
              answer: directly, so
              explanation: >-
                Хоёр бие даасан өгүүлбэрийг таслал + холбоос (, so)-оор холбоно. Дан таслал эсвэл тэмдэггүйгээр
                холбож болохгүй, таслал нь so-гийн өмнө орно.
        - passage: >-
            The collection of handwritten maps, which were donated by the families of several retired surveyors,
            ______ now on display in the university library.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - have been
                - were
                - is
                - are
              answer: is
              explanation: >-
                Эзэн нь ганц тооны collection. Дунд орсон maps, families, surveyors нь үйл үгийн тоонд нөлөөлөхгүй
                тул is зөв.
        - passage: >-
            Lake Khövsgöl—a body of fresh water more than 250 meters deep at its lowest ______ freezes so
            solidly in winter that festivals are held on its surface.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - point
                - point—
                - point,
                - point;
              answer: point—
              explanation: >-
                Нэмэлт тайлбар зураасаар эхэлсэн бол зураасаар хаагдана. Нэг талд нь зураас, нөгөөд нь таслал
                тавьж болохгүй.
        - passage: Woven from the fine undercoat of goats, ______
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - the warmth of cashmere scarves is remarkable.
                - shoppers prize cashmere scarves for their warmth.
                - cashmere scarves are both light and remarkably warm.
                - designers often choose cashmere for winter scarves.
              answer: cashmere scarves are both light and remarkably warm.
              explanation: >-
                «Woven from…» тодотголын дараа нэхэгдсэн зүйл өөрөө эзэн болж орно. Худалдан авагч, дизайнер,
                дулаан чанар биш, ороолт нэхэгдсэн.
        - passage: >-
            Engineers expected the new alloy to crack at low temperatures. It did not crack, ______ it actually
            grew tougher as the laboratory cooled it.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - however;
                - however; and,
                - however,
                - however
              answer: however;
              explanation: >-
                However нь өмнөх хүлээлттэй эсрэгцүүлж «It did not crack» хэсгийг төгсгөж байна. Дараа нь бие
                даасан өгүүлбэр ирэх тул цэгтэй таслал хэрэгтэй.
        - passage: >-
            Many people believe that a camel's humps are filled with water. ______ the humps consist mostly
            of fat, which the animal draws on when food is scarce.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical transition?
              options:
                - In reality,
                - For instance,
                - As a result,
                - Similarly,
              answer: In reality,
              explanation: >-
                Эхний өгүүлбэр түгээмэл ташаа ойлголт, дараагийнх нь бодит байдал тул In reality (үнэндээ) тохирно.
        - passage: >-
            Lithium-ion batteries deliver less power in severe cold because the chemical processes inside
            them slow down. ______ many electric buses built for northern cities are fitted with battery heaters.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical transition?
              options:
                - In other words,
                - For this reason,
                - By contrast,
                - Nevertheless,
              answer: For this reason,
              explanation: >-
                Хүйтэнд батарей сулардаг нь шалтгаан, халаагч суурилуулдаг нь үр дагавар. For this reason энэ
                холбоог илэрхийлнэ.
        - passage: >-
            Translator Mei Lund argues that poems should be rendered word for word. ______ she admits, such
            translations can sound awkward. But she considers awkwardness a fair price for accuracy.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical transition?
              options:
                - Granted,
                - Likewise,
                - Furthermore,
                - Finally,
              answer: Granted,
              explanation: >-
                Лунд өөрийн байр суурийн сул талыг зөвшөөрөөд, дараа нь But гэж хамгаалж байна. Ийм буултыг
                Granted (тийм нь ч тийм) заана.
        - passage: |-
            While researching a topic, a student has taken the following notes:
            • The takhi is a wild horse native to Central Asia.
            • It disappeared from the wild in the late 1960s.
            • A small population survived in zoos.
            • In 1992, zoo-bred takhi were brought to Mongolia for reintroduction.
          questions:
            - type: choice
              prompt: >-
                The student wants to specify when the takhi's reintroduction to Mongolia began. Which choice
                most effectively uses relevant information from the notes to accomplish this goal?
              options:
                - The takhi's return to Mongolia began in 1992 with horses bred in zoos.
                - Although the takhi disappeared from the wild, some survived in zoos.
                - The takhi, a Central Asian horse, vanished from the wild in the late 1960s.
                - Takhi that had been bred in zoos were eventually brought to Mongolia.
              answer: The takhi's return to Mongolia began in 1992 with horses bred in zoos.
              explanation: >-
                Зорилго нь сэргээн нутагшуулалт хэзээ эхэлснийг хэлэх. Буцаан авчирсныг 1992 онтой нь хамт дурдсан
                өгүүлбэр л үүнийг хангана.
        - passage: |-
            While researching a topic, a student has taken the following notes:
            • Lake Uvs and Lake Khövsgöl are both in Mongolia.
            • Lake Uvs is shallow and salty.
            • Lake Khövsgöl is deep and holds fresh water.
            • Both lakes attract migratory birds.
          questions:
            - type: choice
              prompt: >-
                The student wants to emphasize a difference between the two lakes. Which choice most effectively
                uses relevant information from the notes to accomplish this goal?
              options:
                - Migratory birds visit two Mongolian lakes, Lake Uvs and Lake Khövsgöl.
                - Lake Uvs, which is shallow and salty, is one of the lakes of Mongolia.
                - Like Lake Uvs, the deep Lake Khövsgöl attracts many migratory birds.
                - Whereas Lake Uvs is shallow and salty, Lake Khövsgöl is deep and fresh.
              answer: Whereas Lake Uvs is shallow and salty, Lake Khövsgöl is deep and fresh.
              explanation: >-
                Ялгааг онцлохын тулд хоёр нуурыг ижил шинжээр нь эсрэгцүүлнэ. Whereas-тай өгүүлбэр гүн, давсжилтыг
                нь харьцуулжээ.
        - passage: |-
            While researching a topic, a student has taken the following notes:
            • Researcher Lena Ortiz studied how breaks affect proofreading.
            • She gave 80 volunteers the same text to correct.
            • Half took a ten-minute walk midway; half worked without stopping.
            • Those who walked found 18 percent more errors.
          questions:
            - type: choice
              prompt: >-
                The student wants to describe the study's method. Which choice most effectively uses relevant
                information from the notes to accomplish this goal?
              options:
                - Ortiz found that volunteers who took a walk caught 18 percent more errors.
                - Ortiz's study suggests that a short walk can make proofreaders more accurate.
                - Ortiz wanted to learn whether taking breaks has an effect on proofreading.
                - Ortiz had 80 volunteers correct one text, with only half pausing for a walk.
              answer: Ortiz had 80 volunteers correct one text, with only half pausing for a walk.
              explanation: >-
                Method гэдэг нь судалгааг яаж хийсэн тухай. 80 хүнийг хоёр бүлэг болгосон нь арга; бусад өгүүлбэр
                зорилго, үр дүн, дүгнэлтийг хэлж байна.
    - skill: readingWriting
      title: 'Унших, бичих: 2-р модуль'
      minutes: 32
      breakMinutesAfter: 10
      instructions: >-
        Асуулт бүр өөрийн богино эхтэй. Эхийг уншаад хамгийн тохирох нэг хариултыг сонгоно уу. Буруу хариултад
        оноо хасахгүй. Дуусгасан модуль руугаа буцах боломжгүй. Дараа нь 10 минут завсарлана.
      groups:
        - passage: >-
            Because the manuscript's pages are so ______, the archive allows visitors to consult only photographs
            of them; even gentle handling could cause the paper to crumble.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical and precise word or phrase?
              options:
                - obscure
                - numerous
                - ornate
                - brittle
              answer: brittle
              explanation: >-
                Зөөлөн барихад ч бутарч мэдэх цаас бол brittle (хэврэг). Obscure (ойлгомжгүй), ornate (чимэглэлтэй)
                нь бутрах шалтгаан болохгүй.
        - passage: >-
            Rather than treating the two theories of memory as ______, psychologist Hana Sato argues that
            each explains a different stage of learning and that a full account requires both.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical and precise word or phrase?
              options:
                - influential
                - incompatible
                - provisional
                - complementary
              answer: incompatible
              explanation: >-
                Сато хоёр онол хоёулаа хэрэгтэй гэж үздэг. Rather than нь түүний татгалзсан үзлийг заах тул
                incompatible (хоорондоо нийцэхгүй) зөв; complementary нь өөрийнх нь үзэл.
        - passage: >-
            The committee's praise for the bridge design was decidedly ______: nearly every compliment in
            its report was followed by a reservation about cost, safety, or durability.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical and precise word or phrase?
              options:
                - effusive
                - unanimous
                - qualified
                - premature
              answer: qualified
              explanation: >-
                Qualified энд «мэргэшсэн» биш, «болзолтой, бүрэн бус» гэсэн утгатай. Магтаал бүрийн араас эргэлзээ
                (reservation) хэлсэн нь үүнийг заана.
        - passage: >-
            By designing a sensor that draws all the power it needs from the vibration of passing trains,
            the engineers have ______ the battery replacements that once sent crews into the tunnels every
            month.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical and precise word or phrase?
              options:
                - obviated
                - expedited
                - disclosed
                - mandated
              answer: obviated
              explanation: >-
                Мэдрэгч бүх эрчмээ чичиргээнээс авдаг болсон тул батарей солих шаардлага арилсан. Obviate нь
                «хэрэггүй болгох»; expedite бол зөвхөн «түргэтгэх».
        - passage: >-
            Economists long assumed that shoppers always benefit from having more options. Later experiments
            suggested the opposite: people faced with large assortments sometimes bought nothing at all. More
            recent analyses indicate that neither view holds universally. Abundant choice seems to discourage
            mainly those shoppers who are hurried or unsure of their preferences.
          questions:
            - type: choice
              prompt: Which choice best describes the overall structure of the text?
              options:
                - It defines a concept and then traces the origins of its name.
                - It presents two opposing views and then a finding that limits both.
                - It states a theory and then lists experiments that have confirmed it.
                - It describes a problem and then compares two proposed remedies.
              answer: It presents two opposing views and then a finding that limits both.
              explanation: >-
                Эхлээд «олон сонголт сайн», дараа нь «муу» гэсэн үзлийг өгч, эцэст нь аль нь ч үргэлж үнэн биш
                («neither view holds universally») гэж дүгнэжээ.
        - passage: |-
            The following text is from a novel.

            Mr. Ashby considered himself the most attentive of hosts. He chose his guests' chairs for them, corrected their opinions promptly, and never let a story of theirs go on so long that it might tire them. When they left, as they generally did rather early, he was touched by their concern for his rest.
          questions:
            - type: choice
              prompt: Which choice best describes the function of the last sentence in the text as a whole?
              options:
                - It reveals that Ashby secretly finds his guests' company exhausting.
                - It confirms that Ashby's guests are grateful for his attentiveness.
                - It marks the moment when Ashby recognizes his failings as a host.
                - It reinforces the impression that Ashby misjudges his effect on others.
              answer: It reinforces the impression that Ashby misjudges his effect on others.
              explanation: >-
                Зочид залхсандаа эрт явдаг атал Эшби өөрийг нь амраах гэлээ гэж ойлгодог. Энэ ёжлол түүнийг
                өөрийгөө буруу үнэлдгийг улам тодруулна.
        - passage: |-
            Text 1
            The town of Keth was abandoned around 900 CE, just as lake sediments record the start of a severe drought. The coincidence leaves little doubt that lack of water alone drove the residents away.

            Text 2
            The drought of 900 CE surely strained Keth. Yet the sediments record two earlier droughts, each longer and harsher, through which the town kept growing. What distinguished the last one was that the caravan route that had supplied Keth with grain had recently shifted south.
          questions:
            - type: choice
              prompt: >-
                Based on the texts, how would the author of Text 2 most likely characterize the conclusion in
                Text 1?
              options:
                - As persuasive, because the final drought was the harshest one on record
                - As premature, because the date of the town's abandonment is still unknown
                - As unfounded, because the sediments show no drought at the relevant time
                - As incomplete, because drought by itself had not emptied the town before
              answer: As incomplete, because drought by itself had not emptied the town before
              explanation: >-
                Хоёр дахь зохиогч ган нөлөөлснийг зөвшөөрдөг ч хот үүнээс хүнд ганг даван туулж байсныг сануулна.
                Тиймээс «ган дангаараа» гэсэн тайлбар дутуу.
        - passage: >-
            Dictionary editors are often accused of lowering standards when they add slang. The charge mistakes
            their task. A modern dictionary is a record, compiled from vast samples of speech and writing,
            of how words are actually used. Including a word no more signals approval of it than marking a
            swamp on a map recommends it as a place to build.
          questions:
            - type: choice
              prompt: Which choice best states the main idea of the text?
              options:
                - Dictionaries document the use of words rather than endorse it.
                - Dictionaries have become less reliable as they have grown.
                - Dictionaries are harder to compile than most maps are.
                - Dictionaries should warn readers against most kinds of slang.
              answer: Dictionaries document the use of words rather than endorse it.
              explanation: >-
                Толь бичиг бол хэрэглээний бүртгэл (record). Газрын зурагт намаг тэмдэглэх нь тэнд барилга барихыг
                зөвлөсөн хэрэг биш гэсэн зүйрлэл үүнийг дэмжинэ.
        - passage: >-
            The table shows average nightly sleep and average quiz score for four study groups. A student
            reviewing these results concluded that every additional hour of sleep was associated with a higher
            average score.
          figure:
            svg: |-
              <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 172" font-size="14">
              <rect width="320" height="172" fill="#FFFFFF"/>
              <text x="10" y="24" text-anchor="start" fill="#1F2937">Group</text>
              <text x="170" y="24" text-anchor="middle" fill="#1F2937">Sleep (hours)</text>
              <text x="262" y="24" text-anchor="middle" fill="#1F2937">Score</text>
              <path d="M6 35H314" fill="none" stroke="#1F2937" stroke-width="1"/>
              <text x="10" y="56" text-anchor="start" fill="#1F2937">Group W</text>
              <text x="170" y="56" text-anchor="middle" fill="#1F2937">5</text>
              <text x="262" y="56" text-anchor="middle" fill="#1F2937">64</text>
              <path d="M6 67H314" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              <text x="10" y="88" text-anchor="start" fill="#1F2937">Group X</text>
              <text x="170" y="88" text-anchor="middle" fill="#1F2937">6</text>
              <text x="262" y="88" text-anchor="middle" fill="#1F2937">73</text>
              <path d="M6 99H314" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              <text x="10" y="120" text-anchor="start" fill="#1F2937">Group Y</text>
              <text x="170" y="120" text-anchor="middle" fill="#1F2937">7</text>
              <text x="262" y="120" text-anchor="middle" fill="#1F2937">81</text>
              <path d="M6 131H314" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              <text x="10" y="152" text-anchor="start" fill="#1F2937">Group Z</text>
              <text x="170" y="152" text-anchor="middle" fill="#1F2937">8</text>
              <text x="262" y="152" text-anchor="middle" fill="#1F2937">81</text>
              <path d="M6 163H314" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              </svg>
            description: >-
              A table. Group W: Sleep (hours) 5, Score 64. Group X: Sleep (hours) 6, Score 73. Group Y: Sleep
              (hours) 7, Score 81. Group Z: Sleep (hours) 8, Score 81.
          questions:
            - type: choice
              prompt: Which choice best describes data that weaken the student's conclusion?
              options:
                - Group Y slept an hour more than Group X but had a lower score.
                - Group X slept an hour more than Group W and had a higher score.
                - Group Z slept an hour more than Group Y but had the same score.
                - Group W slept the least and had the lowest score of any group.
              answer: Group Z slept an hour more than Group Y but had the same score.
              explanation: >-
                «Нэмэлт цаг бүр» гэсэн дүгнэлтийг нэг эсрэг жишээ сулруулна: 7 ба 8 цаг унтсан бүлэг хоёулаа
                81 оноотой. Y бүлэг X-ээс бага оноотой гэдэг нь өгөгдөлтэй зөрнө.
        - passage: >-
            A desert shrub is typically surrounded by a ring of bare soil. Botanist Omar Haddad proposes that
            the shrub's roots release a chemical that prevents other plants' seeds from sprouting. A colleague
            counters that rodents sheltering under the shrub simply eat any seeds that land nearby.
          questions:
            - type: choice
              prompt: >-
                Which finding, if true, would most directly support the colleague's explanation over Haddad's?
              options:
                - Rings tend to be wider around older shrubs than around younger shrubs.
                - Rings form around the shrub even on islands that have never had rodents.
                - Seeds sprout normally within the rings when covered by rodent-proof mesh.
                - Seeds fail to sprout in soil moved from the rings to a rodent-free greenhouse.
              answer: Seeds sprout normally within the rings when covered by rodent-proof mesh.
              explanation: >-
                Мэрэгчийг хаахад мөнөөх хөрсөнд үр соёолж байвал саад нь химийн бодис биш, мэрэгч гэсэн үг.
                Мэрэгчгүй орчинд ч ургахгүй байх нь харин Хаддадыг дэмжинэ.
        - passage: >-
            Employees who join a company's optional mentoring program are promoted sooner than those who do
            not. The company's director claims that the program itself causes this faster advancement.
          questions:
            - type: choice
              prompt: Which finding, if true, would most directly weaken the director's claim?
              options:
                - Applicants denied a place by lottery were promoted as quickly as participants.
                - Employees who never applied were promoted more slowly than participants.
                - Participants who met their mentors most often were promoted the soonest.
                - Participants reported that the program took more time than they expected.
              answer: Applicants denied a place by lottery were promoted as quickly as participants.
              explanation: >-
                Сугалаагаар орж чадаагүй хүмүүс адил хурдан дэвшсэн бол ялгааг хөтөлбөр биш, бүртгүүлдэг хүмүүсийн
                өөрсдийн шинж үүсгэсэн байх магадлалтай.
        - passage: >-
            The table shows the share of trips made by bicycle in four towns. Officials credit new bike lanes
            for the growth of cycling in Alder and Brook. An analyst urges caution about this explanation,
            noting that ______
          figure:
            svg: |-
              <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 172" font-size="14">
              <rect width="320" height="172" fill="#FFFFFF"/>
              <text x="10" y="24" text-anchor="start" fill="#1F2937">Town</text>
              <text x="120" y="24" text-anchor="middle" fill="#1F2937">New lanes</text>
              <text x="205" y="24" text-anchor="middle" fill="#1F2937">2015</text>
              <text x="275" y="24" text-anchor="middle" fill="#1F2937">2025</text>
              <path d="M6 35H314" fill="none" stroke="#1F2937" stroke-width="1"/>
              <text x="10" y="56" text-anchor="start" fill="#1F2937">Alder</text>
              <text x="120" y="56" text-anchor="middle" fill="#1F2937">Yes</text>
              <text x="205" y="56" text-anchor="middle" fill="#1F2937">4%</text>
              <text x="275" y="56" text-anchor="middle" fill="#1F2937">9%</text>
              <path d="M6 67H314" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              <text x="10" y="88" text-anchor="start" fill="#1F2937">Brook</text>
              <text x="120" y="88" text-anchor="middle" fill="#1F2937">Yes</text>
              <text x="205" y="88" text-anchor="middle" fill="#1F2937">6%</text>
              <text x="275" y="88" text-anchor="middle" fill="#1F2937">10%</text>
              <path d="M6 99H314" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              <text x="10" y="120" text-anchor="start" fill="#1F2937">Corin</text>
              <text x="120" y="120" text-anchor="middle" fill="#1F2937">No</text>
              <text x="205" y="120" text-anchor="middle" fill="#1F2937">5%</text>
              <text x="275" y="120" text-anchor="middle" fill="#1F2937">10%</text>
              <path d="M6 131H314" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              <text x="10" y="152" text-anchor="start" fill="#1F2937">Dunn</text>
              <text x="120" y="152" text-anchor="middle" fill="#1F2937">No</text>
              <text x="205" y="152" text-anchor="middle" fill="#1F2937">3%</text>
              <text x="275" y="152" text-anchor="middle" fill="#1F2937">7%</text>
              <path d="M6 163H314" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              </svg>
            description: >-
              A table. Alder: New lanes Yes, 2015 4%, 2025 9%. Brook: New lanes Yes, 2015 6%, 2025 10%. Corin:
              New lanes No, 2015 5%, 2025 10%. Dunn: New lanes No, 2015 3%, 2025 7%.
          questions:
            - type: choice
              prompt: Which choice most effectively uses the data to complete the statement?
              options:
                - cycling declined in one of the two towns that added no lanes.
                - cycling grew by similar amounts in the towns that added no lanes.
                - cycling grew more in Alder than it did in any of the other towns.
                - cycling was more common in Brook than in Alder in both years.
              answer: cycling grew by similar amounts in the towns that added no lanes.
              explanation: >-
                Дугуйн зам барьсан хотод 5 ба 4, бариагүйд мөн 5 ба 4 нэгжээр өссөн. Өсөлт ижил тул шалтгааныг
                шинэ зам гэж шууд хэлэх боломжгүй.
        - passage: >-
            Scribes copying a text by hand sometimes introduced errors, which later scribes then reproduced.
            Two scribes are very unlikely to make the same unusual error independently. Manuscripts P and
            Q of a certain chronicle share dozens of unusual errors, but each also omits passages of the original
            that the other preserves intact. Assuming that scribes could not restore missing passages, it
            is most likely that ______
          questions:
            - type: choice
              prompt: Which choice most logically completes the text?
              options:
                - Q was copied directly from P by a scribe who corrected some errors.
                - P was copied directly from Q by a scribe who skipped some passages.
                - both P and Q descend from another copy that contained the shared errors.
                - P and Q were each copied directly from an original that had no errors.
              answer: both P and Q descend from another copy that contained the shared errors.
              explanation: >-
                Ижил ховор алдаанууд нэг эх сурвалжийг заана. Гэвч тус бүрд нь нөгөөд байхгүй хэсэг бий тул
                нэгийг нь нөгөөгөөс хуулаагүй: хоёулаа алдаатай өөр нэг хуулбараас гаралтай.
        - passage: >-
            A planet passing in front of its star blocks a fraction of the star's light; the larger the planet
            relative to the star, the greater that fraction. Astronomers use this dimming, along with an estimate
            of the star's size, to calculate the planet's size. If a star is later found to be considerably
            larger than was estimated, then ______
          questions:
            - type: choice
              prompt: Which choice most logically completes the text?
              options:
                - the fraction of light blocked must have been measured incorrectly.
                - its planet is probably smaller than was originally calculated.
                - the calculated size of its planet should need no adjustment.
                - its planet is probably larger than was originally calculated.
              answer: its planet is probably larger than was originally calculated.
              explanation: >-
                Бүдгэрэлт нь гараг, одны хэмжээний харьцааг өгдөг. Харьцаа хэвээр байхад од том болж таарвал
                гараг ч мөн том байна.
        - passage: >-
            After comparing the three ______ the editor chose the one that best preserved the humor of the
            original novel.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - translators' drafts,
                - translators' draft's,
                - translator's drafts,
                - translators drafts,
              answer: translators' drafts,
              explanation: >-
                Гурван орчуулагчийн ноорог тул олон тооны эзэмшил translators' хэрэгтэй. Drafts нь энгийн олон
                тоо учир апострофгүй.
        - passage: >-
            Astronomers have long wondered why ______ The corona, after all, lies farther from the Sun's core
            than the surface does.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - the Sun's corona is hotter than its surface?
                - the Sun's corona is hotter than its surface.
                - is the Sun's corona hotter than its surface.
                - is the Sun's corona hotter than its surface?
              answer: the Sun's corona is hotter than its surface.
              explanation: >-
                Wondered why-ийн дараа шууд бус асуулт ирнэ: эзэн нь үйл үгийнхээ өмнө орж, өгүүлбэр цэгээр
                төгсөнө.
        - passage: >-
            The saxaul, a shrub whose deep roots anchor the loose sand of the Gobi, ______ shelter for birds
            and food for wild camels.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - providing
                - to provide
                - provides
                - having provided
              answer: provides
              explanation: >-
                Таслалын хоорондох тайлбарыг хасвал «The saxaul ___ shelter» үлдэнэ. Өгүүлбэрт цаг заасан гол
                үйл үг provides хэрэгтэй.
        - passage: >-
            The survey of the cave revealed something that none of the geologists had ______ a second river
            flowing directly beneath the first.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - anticipated and
                - anticipated. And
                - 'anticipated:'
                - anticipated;
              answer: 'anticipated:'
              explanation: >-
                Бүтэн өгүүлбэрийн дараа something гэж юу болохыг тодруулахад тодорхойлох цэг тавина. Арын хэсэг
                бие даасан өгүүлбэр биш тул цэгтэй таслал тохирохгүй.
        - passage: >-
            In a recent lecture, marine ______ argued that the sounds of a healthy reef help young fish find
            their way to it.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - biologist, Leila Karim,
                - biologist, Leila Karim
                - biologist Leila Karim,
                - biologist Leila Karim
              answer: biologist Leila Karim
              explanation: >-
                Нэрийн өмнөх мэргэжил цол шиг орсон үед нэрийг таслалаар тусгаарлахгүй. Эзэн ба argued үйл үгийн
                хооронд ч таслал орохгүй.
        - passage: >-
            The festival honored three artists: Bat Erdene, a sculptor from Darkhan; Rosa Lima, a weaver from
            ______ and Jun Park, a printmaker from Busan.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - Porto;
                - Porto
                - Porto,
                - 'Porto:'
              answer: Porto;
              explanation: >-
                Жагсаалтын гишүүд дотроо таслалтай тул хооронд нь цэгтэй таслалаар заагласан байна. Darkhan-ы
                араас орсон тэмдгийг Porto-гийн араас мөн тавина.
        - passage: >-
            Among the most striking objects recovered from the shipwreck ______ a pair of bronze mirrors and
            a lacquered chest, all three of which have since been restored.
          questions:
            - type: choice
              prompt: >-
                Which choice completes the text so that it conforms to the conventions of Standard English?
              options:
                - being
                - has been
                - was
                - were
              answer: were
              explanation: >-
                Урвуу дараалалтай өгүүлбэрийн эзэн ардаа байна: «a pair of mirrors and a chest». And-аар холбогдсон
                хоёр эзэн олон тооны were авна.
        - passage: >-
            To make felt, herders first beat the wool to loosen its fibers and spread it in even layers. ______
            they wet the layers and roll them tightly until the fibers lock together.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical transition?
              options:
                - Instead,
                - Next,
                - Regardless,
                - In short,
              answer: Next,
              explanation: First-ээр эхэлсэн ажлын дараагийн алхмыг хэлж байгаа тул дараалал заасан Next тохирно.
        - passage: >-
            The new catalyst did not merely match the performance of the costly platinum one it was designed
            to replace. ______ it exceeded that performance in every trial the team conducted.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical transition?
              options:
                - Even so,
                - For comparison,
                - In fact,
                - Meanwhile,
              answer: In fact,
              explanation: >-
                «Зүгээр нэг гүйцсэн төдий биш» гэсэн санааг «бүр давсан» гэж хүчжүүлж байна. Ийм үед In fact
                хэрэглэнэ; зөрчил байхгүй тул Even so тохирохгүй.
        - passage: >-
            Architect Sofia Marin wanted the library to stay cool through the summer without air conditioning.
            ______ she gave it thick earthen walls and set its windows deep in the shade of the roof.
          questions:
            - type: choice
              prompt: Which choice completes the text with the most logical transition?
              options:
                - To that end,
                - That said,
                - In other words,
                - By the same token,
              answer: To that end,
              explanation: >-
                Эхний өгүүлбэр зорилго, хоёр дахь нь түүнд хүрэхээр хийсэн үйлдэл. To that end нь «үүний тулд»
                гэсэн утгатай.
        - passage: |-
            While researching a topic, a student has taken the following notes:
            • Khöömii is a style of singing practiced in Mongolia.
            • A khöömii singer produces a low drone and a high melody at once.
            • The singer shapes the melody by moving the tongue and lips.
            • Temuulen Bold is giving a khöömii concert in May.
          questions:
            - type: choice
              prompt: >-
                The student wants to introduce khöömii to an audience unfamiliar with it. Which choice most
                effectively uses relevant information from the notes to accomplish this goal?
              options:
                - Like other khöömii singers, Temuulen Bold makes use of both the tongue and the lips.
                - Khöömii is a Mongolian singing style in which one voice produces two pitches at once.
                - It is by moving the tongue and lips that the melody is shaped during khöömii.
                - In May, audiences will have a chance to hear Temuulen Bold give a khöömii concert.
              answer: Khöömii is a Mongolian singing style in which one voice produces two pitches at once.
              explanation: >-
                Огт мэдэхгүй хүнд эхлээд юу болохыг нь тодорхойлно. Нэг хоолойгоор өндөр, нам хоёр авиаг зэрэг гаргадаг монгол
                дуулах арга гэсэн өгүүлбэр л тодорхойлолт өгч байна.
        - passage: |-
            While researching a topic, a student has taken the following notes:
            • A team tested a coating meant to keep dust off solar panels.
            • Coated panels produced 12 percent more power than uncoated ones.
            • The test lasted only six weeks.
            • Solar panels typically stay in use for decades.
          questions:
            - type: choice
              prompt: >-
                The student wants to present the study's result while noting a limitation. Which choice most
                effectively uses relevant information from the notes to accomplish this goal?
              options:
                - Coated panels produced 12 percent more power than panels that were left uncoated.
                - Coated panels produced 12 percent more power, though the test ran for just six weeks.
                - Although solar panels stay in use for decades, the coating was tested for six weeks.
                - A team tested a coating meant to keep dust off panels, which stay in use for decades.
              answer: Coated panels produced 12 percent more power, though the test ran for just six weeks.
              explanation: >-
                Үр дүн (12 хувь илүү эрчим) ба хязгаарлалт (ердөө зургаан долоо хоног) хоёулаа орох ёстой. Бусад
                өгүүлбэрт дор хаяж нэг нь дутуу.
        - passage: |-
            While researching a topic, a student has taken the following notes:
            • Some animals change color with the seasons.
            • The Arctic fox is typically brownish in summer and white in winter.
            • The stoat is brown in summer and, in snowy regions, white in winter.
            • The change helps both animals blend in with their surroundings.
          questions:
            - type: choice
              prompt: >-
                The student wants to make a generalization about seasonal color change and support it with an
                example. Which choice most effectively uses relevant information from the notes to accomplish
                this goal?
              options:
                - Seasonal color change can camouflage animals, as the Arctic fox's white winter coat shows.
                - In snowy regions, the stoat exchanges its brown summer coat for a white winter one.
                - The Arctic fox is typically brownish in summer, and the stoat is brown in that season too.
                - Some animals change color with the seasons, which helps them match their surroundings.
              answer: Seasonal color change can camouflage animals, as the Arctic fox's white winter coat shows.
              explanation: >-
                Ерөнхий дүгнэлт (өнгө солих нь өнгөлөн далдалдаг) болон тодорхой жишээ (цагаан үнэг) хоёуланг
                агуулсан ганц өгүүлбэр байна.
    - skill: math
      title: 'Математик: 1-р модуль'
      minutes: 35
      instructions: >-
        Тооны машин ашиглаж болно. Хариугаа бичих бодлогод бутархай (7/2) эсвэл аравтын бутархай (3.5) хэлбэрээр
        5 хүртэл, сөрөг бол 6 хүртэл тэмдэгт оруулна. Нэгж бичихгүй. Дуусгасан модуль руугаа буцах боломжгүй.
      groups:
        - questions:
            - type: choice
              prompt: If 4x − 7 = 21, what is the value of x + 3?
              options:
                - '7'
                - '10'
                - '14'
                - '31'
              answer: '10'
              explanation: 4x = 28 тул x = 7. Асуусан нь x биш, x + 3 учраас хариу 10.
            - type: choice
              prompt: >-
                A coat normally costs 240,000 tugriks. During a sale, its price is reduced by 15%. What is the
                sale price, in tugriks?
              options:
                - '36,000'
                - '204,000'
                - '225,000'
                - '276,000'
              answer: '204,000'
              explanation: >-
                15% хямдарвал үнийн 85% үлдэнэ: 240,000 × 0.85 = 204,000. 36,000 нь зөвхөн хямдралын хэмжээ.
            - type: choice
              prompt: Which expression is equivalent to (3x² + 5x) − (x² − 2x + 4)?
              options:
                - 2x² + 7x + 4
                - 2x² + 3x + 4
                - 2x² + 3x − 4
                - 2x² + 7x − 4
              answer: 2x² + 7x − 4
              explanation: >-
                Хаалтын өмнөх хасах нь бүх гишүүний тэмдгийг солино: 3x² + 5x − x² + 2x − 4 = 2x² + 7x − 4.
            - type: number
              prompt: The function f is defined by f(x) = 2x² − 5. What is the value of f(−3)?
              acceptedAnswers:
                - '13'
              explanation: (−3)² = 9 тул f(−3) = 2 × 9 − 5 = 13.
            - type: choice
              prompt: >-
                The equation h = 120 − 8t gives the depth h, in centimeters, of the water in a tank t minutes
                after a drain is opened. What is the best interpretation of 8 in this context?
              options:
                - The depth, in centimeters, when the drain is opened
                - The time, in minutes, needed to empty the tank
                - The depth, in centimeters, after one minute
                - The decrease in depth, in centimeters, each minute
              answer: The decrease in depth, in centimeters, each minute
              explanation: >-
                t нэгээр нэмэгдэхэд h 8-аар буурна, өөрөөр хэлбэл минут тутмын бууралт. Анхны гүн 120 см, хоосрох
                хугацаа 15 минут.
        - figure:
            svg: |-
              <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" font-size="14">
              <rect width="320" height="200" fill="#FFFFFF"/>
              <path d="M20 60H290M20 150H290M90 190L209 20" fill="none" stroke="#1F2937" stroke-width="2"/>
              <text x="303" y="64" text-anchor="middle" fill="#1F2937">m</text>
              <text x="303" y="154" text-anchor="middle" fill="#1F2937">n</text>
              <text x="164" y="80" text-anchor="end" fill="#1F2937">(3x + 10)°</text>
              <text x="106" y="141" text-anchor="end" fill="#1F2937">125°</text>
              </svg>
            description: >-
              Parallel lines m and n are cut by a transversal. The two interior angles on the left of the
              transversal measure (3x + 10) degrees and 125 degrees.
          questions:
            - type: choice
              prompt: In the figure, lines m and n are parallel. What is the value of x?
              options:
                - '15'
                - '20'
                - '38'
                - '45'
              answer: '15'
              explanation: 'Дотоод өрөөл өнцгүүдийн нийлбэр 180°: 3x + 10 + 125 = 180. Эндээс 3x = 45, x = 15.'
        - figure:
            svg: |-
              <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 232" font-size="14">
              <rect width="320" height="232" fill="#FFFFFF"/>
              <path d="M44 28V204M74 28V204M104 28V204M134 28V204M164 28V204M194 28V204M224 28V204M254 28V204M284 28V204M44 204H284M44 178.9H284M44 153.7H284M44 128.6H284M44 103.4H284M44 78.3H284M44 53.1H284M44 28H284" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              <path d="M44 22V204M44 204H292" fill="none" stroke="#1F2937" stroke-width="2"/>
              <text x="44" y="222" text-anchor="middle" fill="#1F2937">0</text>
              <text x="74" y="222" text-anchor="middle" fill="#1F2937">1</text>
              <text x="104" y="222" text-anchor="middle" fill="#1F2937">2</text>
              <text x="134" y="222" text-anchor="middle" fill="#1F2937">3</text>
              <text x="164" y="222" text-anchor="middle" fill="#1F2937">4</text>
              <text x="194" y="222" text-anchor="middle" fill="#1F2937">5</text>
              <text x="224" y="222" text-anchor="middle" fill="#1F2937">6</text>
              <text x="254" y="222" text-anchor="middle" fill="#1F2937">7</text>
              <text x="284" y="222" text-anchor="middle" fill="#1F2937">8</text>
              <text x="36" y="209" text-anchor="end" fill="#1F2937">0</text>
              <text x="36" y="183.9" text-anchor="end" fill="#1F2937">1</text>
              <text x="36" y="158.7" text-anchor="end" fill="#1F2937">2</text>
              <text x="36" y="133.6" text-anchor="end" fill="#1F2937">3</text>
              <text x="36" y="108.4" text-anchor="end" fill="#1F2937">4</text>
              <text x="36" y="83.3" text-anchor="end" fill="#1F2937">5</text>
              <text x="36" y="58.1" text-anchor="end" fill="#1F2937">6</text>
              <text x="36" y="33" text-anchor="end" fill="#1F2937">7</text>
              <text x="303" y="208" text-anchor="middle" fill="#1F2937">x</text>
              <text x="44" y="14" text-anchor="middle" fill="#1F2937">y</text>
              <path d="M44.0 53.1L284.0 204.0" fill="none" stroke="#2563EB" stroke-width="3"/>
              <circle cx="44" cy="53.1" r="4" fill="#2563EB"/>
              <circle cx="164" cy="128.6" r="4" fill="#2563EB"/>
              <circle cx="284" cy="204" r="4" fill="#2563EB"/>
              </svg>
            description: A line in the xy-plane passes through the points (0, 6), (4, 3), and (8, 0).
          questions:
            - type: choice
              prompt: Which equation represents the line shown?
              options:
                - 3x − 4y = 24
                - 4x + 3y = 24
                - 3x + 4y = 24
                - 4x − 3y = 24
              answer: 3x + 4y = 24
              explanation: >-
                Шулуун (0, 6) ба (8, 0) цэгийг дайрна. 3 × 0 + 4 × 6 = 24, 3 × 8 + 4 × 0 = 24 тул хоёр цэг хоёулаа
                3x + 4y = 24-ийг хангана.
        - questions:
            - type: number
              prompt: |-
                2x + y = 17
                x − y = 4

                The solution to the given system of equations is (x, y). What is the value of xy?
              acceptedAnswers:
                - '21'
              explanation: Хоёр тэгшитгэлийг нэмбэл 3x = 21, x = 7. Тэгвэл y = 3 тул xy = 21.
        - figure:
            svg: |-
              <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 224" font-size="14">
              <rect width="320" height="224" fill="#FFFFFF"/>
              <path d="M40 180H300M40 180V24" fill="none" stroke="#1F2937" stroke-width="2"/>
              <rect x="56" y="114" width="34" height="66" fill="#2563EB"/>
              <text x="73" y="108" text-anchor="middle" fill="#1F2937">3</text>
              <text x="73" y="197" text-anchor="middle" fill="#1F2937">0</text>
              <rect x="104" y="48" width="34" height="132" fill="#2563EB"/>
              <text x="121" y="42" text-anchor="middle" fill="#1F2937">6</text>
              <text x="121" y="197" text-anchor="middle" fill="#1F2937">1</text>
              <rect x="152" y="92" width="34" height="88" fill="#2563EB"/>
              <text x="169" y="86" text-anchor="middle" fill="#1F2937">4</text>
              <text x="169" y="197" text-anchor="middle" fill="#1F2937">2</text>
              <rect x="200" y="70" width="34" height="110" fill="#2563EB"/>
              <text x="217" y="64" text-anchor="middle" fill="#1F2937">5</text>
              <text x="217" y="197" text-anchor="middle" fill="#1F2937">3</text>
              <rect x="248" y="114" width="34" height="66" fill="#2563EB"/>
              <text x="265" y="108" text-anchor="middle" fill="#1F2937">3</text>
              <text x="265" y="197" text-anchor="middle" fill="#1F2937">4</text>
              <text x="170" y="215" text-anchor="middle" fill="#1F2937">Number of books read</text>
              <text x="12" y="16" text-anchor="start" fill="#1F2937">Number of students</text>
              </svg>
            description: >-
              A bar graph. 3 students read 0 books, 6 read 1 book, 4 read 2 books, 5 read 3 books, and 3 read
              4 books.
          questions:
            - type: choice
              prompt: >-
                The bar graph shows the numbers of books read last month by 21 students. What is the median
                number of books read?
              options:
                - '1'
                - '2'
                - '3'
                - '4'
              answer: '2'
              explanation: >-
                21 утгын медиан нь эрэмбэлсний 11 дэх утга. 0 эсвэл 1 ном уншсан 9 оюутан байгаа тул 10–13 дахь
                утга нь 2.
        - questions:
            - type: choice
              prompt: >-
                A van can carry at most 900 kilograms of cargo. It is loaded with a 260-kilogram generator and
                some boxes that weigh 35 kilograms each. What is the greatest number of boxes it can carry with
                the generator?
              options:
                - '17'
                - '18'
                - '19'
                - '25'
              answer: '18'
              explanation: >-
                260 + 35n ≤ 900 тул n ≤ 18.28… Хайрцгийн тоо бүхэл, даац хэтрэх ёсгүй учир доош тоймлож 18.
            - type: choice
              prompt: >-
                A herd of 400 goats grows by 6% each year. Which function gives the number of goats t years
                from now?
              options:
                - g(t) = 400(0.06)ᵗ
                - g(t) = 400(1.6)ᵗ
                - g(t) = 400 + 1.06t
                - g(t) = 400(1.06)ᵗ
              answer: g(t) = 400(1.06)ᵗ
              explanation: Жил бүр 6% өснө гэдэг нь жил бүр 1.06-аар үржинэ гэсэн үг. 1.6 бол 60%-ийн өсөлт.
            - type: number
              prompt: What is the positive solution to the equation 2x² − 3x − 14 = 0?
              acceptedAnswers:
                - 7/2
              explanation: (2x − 7)(x + 2) = 0 тул x = 7/2 эсвэл x = −2. Эерэг шийд нь 7/2 буюу 3.5.
        - figure:
            svg: |-
              <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 40 320 160" font-size="14">
              <rect width="320" height="200" fill="#FFFFFF"/>
              <path d="M40 170H280V70Z" fill="none" stroke="#1F2937" stroke-width="2"/>
              <path d="M266 170V156H280" fill="none" stroke="#1F2937" stroke-width="1"/>
              <text x="28" y="178" text-anchor="middle" fill="#1F2937">A</text>
              <text x="292" y="182" text-anchor="middle" fill="#1F2937">C</text>
              <text x="290" y="66" text-anchor="middle" fill="#1F2937">B</text>
              <text x="150" y="110" text-anchor="middle" fill="#1F2937">26</text>
              <text x="298" y="125" text-anchor="middle" fill="#1F2937">10</text>
              </svg>
            description: >-
              Right triangle ABC with the right angle at C. Hypotenuse AB has length 26, and side BC has length
              10.
          questions:
            - type: choice
              prompt: In right triangle ABC shown, what is the value of tan A?
              options:
                - 5/13
                - 5/12
                - 12/13
                - 12/5
              answer: 5/12
              explanation: >-
                Пифагорын теоремоор AC = √(26² − 10²) = 24. tan A = эсрэг катет / налсан катет = 10/24 = 5/12.
        - questions:
            - type: choice
              prompt: >-
                Of 120 students surveyed, 70 live in a dormitory. Of the students who live in a dormitory, 28
                have a job. Of the other students, 32 have a job. If a surveyed student who has a job is selected
                at random, what is the probability that the student lives in a dormitory?
              options:
                - 7/30
                - 2/5
                - 7/15
                - 7/12
              answer: 7/15
              explanation: >-
                Зөвхөн ажилтай 28 + 32 = 60 оюутнаас сонгоно. Тэдний 28 нь дотуур байранд амьдардаг: 28/60 =
                7/15.
            - type: choice
              prompt: >-
                Line k is perpendicular to the line 2x + 5y = 15 and passes through the point (4, 3). What is
                the y-coordinate of the y-intercept of line k?
              options:
                - −7
                - '1.4'
                - '4.6'
                - '13'
              answer: −7
              explanation:
                Өгсөн шулууны налалт −2/5 тул перпендикулярынх 5/2. 3 = (5/2) × 4 + b гэдгээс b =
                −7.
            - type: number
              prompt: >-
                A café sold 50 drinks for a total of 290 thousand tugriks. Each drink was either a tea costing
                4 thousand tugriks or a coffee costing 7 thousand tugriks. How many coffees were sold?
              acceptedAnswers:
                - '30'
              explanation: Кофены тоог c гэвэл 7c + 4(50 − c) = 290. Эндээс 3c = 90, c = 30.
            - type: choice
              prompt: The function f is defined by f(x) = x² − 10x + 18. What is the minimum value of f(x)?
              options:
                - −7
                - −5
                - '5'
                - '18'
              answer: −7
              explanation:
                Бүтэн квадрат ялгавал f(x) = (x − 5)² − 7. Хамгийн бага утга −7; 5 нь тэр утгыг авах
                x.
            - type: choice
              prompt: For x > 0, which expression is equivalent to ∛(x⁵) · √x?
              options:
                - ⁶√(x⁵)
                - ⁵√(x⁶)
                - ⁶√(x¹³)
                - ⁶√(x⁷)
              answer: ⁶√(x¹³)
              explanation: 'Зэргүүдийг нэмнэ: 5/3 + 1/2 = 13/6. Энэ нь x¹³-ийн зургаан зэргийн язгуур.'
            - type: choice
              prompt: |-
                6x − 9y = 12
                kx + 6y = 5

                In the given system of equations, k is a constant. If the system has no solution, what is the value of k?
              options:
                - −9
                - −4
                - '4'
                - '9'
              answer: −4
              explanation: >-
                Шийдгүй бол шулуунууд параллель: k/6 = 6/(−9), эндээс k = −4. Сул гишүүдийн харьцаа 5/12 өөр
                тул давхцахгүй.
            - type: number
              prompt: >-
                In the xy-plane, the graph of x² + y² − 8x + 6y = 56 is a circle. What is the diameter of the
                circle?
              acceptedAnswers:
                - '18'
              explanation: Бүтэн квадрат ялгавал (x − 4)² + (y + 3)² = 56 + 16 + 9 = 81. Радиус 9, диаметр 18.
            - type: choice
              prompt: What is the set of all solutions to the equation √(2x + 15) = x + 6?
              options:
                - '{3, 7}'
                - '{−7, −3}'
                - '{−3}'
                - '{−7}'
              answer: '{−3}'
              explanation: >-
                Квадрат зэрэгт дэвшүүлбэл x² + 10x + 21 = 0, x = −3 эсвэл −7. x = −7 үед баруун тал −1 болох
                тул гаднын шийд.
            - type: choice
              prompt: >-
                In the xy-plane, the line y = 4x + c, where c is a constant, intersects the parabola y = 2x²
                − 8x + 23 at exactly one point. What is the value of c?
              options:
                - −13
                - −5
                - '3'
                - '5'
              answer: '5'
              explanation: >-
                Тэнцүүлбэл 2x² − 12x + (23 − c) = 0. Ганц шийдтэй тул дискриминант 144 − 8(23 − c) = 0, эндээс
                c = 5.
    - skill: math
      title: 'Математик: 2-р модуль'
      minutes: 35
      instructions: >-
        Тооны машин ашиглаж болно. Хариугаа бичих бодлогод бутархай (7/2) эсвэл аравтын бутархай (3.5) хэлбэрээр
        5 хүртэл, сөрөг бол 6 хүртэл тэмдэгт оруулна. Нэгж бичихгүй. Дуусгасан модуль руугаа буцах боломжгүй.
      groups:
        - questions:
            - type: choice
              prompt: >-
                A printer produces 45 pages in 3 minutes. At this rate, how many pages does it produce in 1
                hour?
              options:
                - '135'
                - '675'
                - '900'
                - '2,700'
              answer: '900'
              explanation: Минутад 45 ÷ 3 = 15 хуудас. 60 минутад 15 × 60 = 900.
            - type: choice
              prompt: For the linear function f, f(2) = 11 and f(6) = 23. Which equation defines f?
              options:
                - f(x) = 3x + 11
                - f(x) = 4x + 3
                - f(x) = 2x + 7
                - f(x) = 3x + 5
              answer: f(x) = 3x + 5
              explanation: Налалт (23 − 11)/(6 − 2) = 3. 11 = 3 × 2 + b тул b = 5.
            - type: number
              prompt: If 5(x − 2) = 3(x − 2) + 18, what is the value of x − 2?
              acceptedAnswers:
                - '9'
              explanation: x − 2-ыг бүхлээр нь u гэвэл 5u = 3u + 18, u = 9. x-ийг тусад нь олох шаардлагагүй.
        - figure:
            svg: |-
              <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 232" font-size="14">
              <rect width="320" height="232" fill="#FFFFFF"/>
              <path d="M44 28V204M84 28V204M124 28V204M164 28V204M204 28V204M244 28V204M284 28V204M44 204H284M44 174.7H284M44 145.3H284M44 116H284M44 86.7H284M44 57.3H284M44 28H284" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              <path d="M44 22V204M44 204H292" fill="none" stroke="#1F2937" stroke-width="2"/>
              <text x="44" y="222" text-anchor="middle" fill="#1F2937">0</text>
              <text x="84" y="222" text-anchor="middle" fill="#1F2937">1</text>
              <text x="124" y="222" text-anchor="middle" fill="#1F2937">2</text>
              <text x="164" y="222" text-anchor="middle" fill="#1F2937">3</text>
              <text x="204" y="222" text-anchor="middle" fill="#1F2937">4</text>
              <text x="244" y="222" text-anchor="middle" fill="#1F2937">5</text>
              <text x="284" y="222" text-anchor="middle" fill="#1F2937">6</text>
              <text x="36" y="209" text-anchor="end" fill="#1F2937">0</text>
              <text x="36" y="179.7" text-anchor="end" fill="#1F2937">10</text>
              <text x="36" y="150.3" text-anchor="end" fill="#1F2937">20</text>
              <text x="36" y="121" text-anchor="end" fill="#1F2937">30</text>
              <text x="36" y="91.7" text-anchor="end" fill="#1F2937">40</text>
              <text x="36" y="62.3" text-anchor="end" fill="#1F2937">50</text>
              <text x="36" y="33" text-anchor="end" fill="#1F2937">60</text>
              <text x="303" y="208" text-anchor="middle" fill="#1F2937">x</text>
              <text x="44" y="14" text-anchor="middle" fill="#1F2937">y</text>
              <path d="M44.0 174.7L284.0 33.9" fill="none" stroke="#1F2937" stroke-width="2"/>
              <circle cx="84" cy="142.4" r="4" fill="#2563EB"/>
              <circle cx="124" cy="136.5" r="4" fill="#2563EB"/>
              <circle cx="164" cy="86.7" r="4" fill="#2563EB"/>
              <circle cx="204" cy="92.5" r="4" fill="#2563EB"/>
              <circle cx="244" cy="48.5" r="4" fill="#2563EB"/>
              <circle cx="284" cy="42.7" r="4" fill="#2563EB"/>
              </svg>
            description: >-
              A scatterplot with points (1, 21), (2, 23), (3, 40), (4, 38), (5, 53), and (6, 55). The line
              of best fit runs from (0, 10) to (6, 58).
          questions:
            - type: choice
              prompt: >-
                The scatterplot shows six data points and a line of best fit. Which of the following is closest
                to the slope of the line?
              options:
                - '0.8'
                - '8'
                - '10'
                - '14'
              answer: '8'
              explanation: >-
                Шулуун ойролцоогоор (0, 10) ба (5, 50)-ийг дайрна. Налалт 40/5 = 8. Босоо тэнхлэгийн нэг нүд
                10 гэдгийг анзаараарай.
        - questions:
            - type: choice
              prompt:
                Which point (x, y) is a solution to the system of inequalities y > 2x − 3 and x + y ≤
                4?
              options:
                - (1, 2)
                - (2, 1)
                - (2, 3)
                - (3, 1)
              answer: (1, 2)
              explanation:
                (1, 2)-ыг орлуулбал 2 > −1 ба 3 ≤ 4 хоёулаа үнэн. (2, 1) дээр 1 > 1 худал тул шийд
                биш.
            - type: choice
              prompt: >-
                The equation E = mv²/2 relates the positive quantities E, m, and v. Which equation expresses
                v in terms of E and m?
              options:
                - v = 2√(E/m)
                - v = √(E/(2m))
                - v = √(2E/m)
                - v = √(2m/E)
              answer: v = √(2E/m)
              explanation: Хоёр талыг 2-оор үржүүлж m-д хуваавал v² = 2E/m. v эерэг тул v = √(2E/m).
            - type: number
              prompt: >-
                A right circular cylinder has a volume of 288π cubic centimeters and a height of 8 centimeters.
                What is the radius of its base, in centimeters?
              acceptedAnswers:
                - '6'
              explanation: πr² × 8 = 288π тул r² = 36, r = 6.
            - type: choice
              prompt: >-
                In a random sample of a university's students, 42% said that they ride a bus to class. The associated
                margin of error is 4 percentage points. Which conclusion is most appropriate?
              options:
                - It is plausible that between 38% and 46% of the university's students ride a bus to class.
                - It is likely that exactly 4% of the sampled students answered the question incorrectly.
                - It is plausible that between 38% and 46% of all of the city's residents ride a bus.
                - It is certain that between 38% and 46% of the university's students ride a bus to class.
              answer: It is plausible that between 38% and 46% of the university's students ride a bus to class.
              explanation: >-
                Алдааны хязгаар нь баталгаа биш, боломжит мужийг өгнө: 42 ± 4. Дүгнэлт зөвхөн түүвэр авсан сургуулийн
                оюутнуудад хамаарна.
        - figure:
            svg: |-
              <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 232" font-size="14">
              <rect width="320" height="232" fill="#FFFFFF"/>
              <path d="M44 28V204M84 28V204M124 28V204M164 28V204M204 28V204M244 28V204M284 28V204M44 204H284M44 160H284M44 116H284M44 72H284M44 28H284" fill="none" stroke="#D1D5DB" stroke-width="1"/>
              <path d="M124 22V204M44 116H292" fill="none" stroke="#1F2937" stroke-width="2"/>
              <text x="44" y="222" text-anchor="middle" fill="#1F2937">−2</text>
              <text x="84" y="222" text-anchor="middle" fill="#1F2937">−1</text>
              <text x="124" y="222" text-anchor="middle" fill="#1F2937">0</text>
              <text x="164" y="222" text-anchor="middle" fill="#1F2937">1</text>
              <text x="204" y="222" text-anchor="middle" fill="#1F2937">2</text>
              <text x="244" y="222" text-anchor="middle" fill="#1F2937">3</text>
              <text x="284" y="222" text-anchor="middle" fill="#1F2937">4</text>
              <text x="36" y="209" text-anchor="end" fill="#1F2937">−8</text>
              <text x="36" y="165" text-anchor="end" fill="#1F2937">−4</text>
              <text x="36" y="121" text-anchor="end" fill="#1F2937">0</text>
              <text x="36" y="77" text-anchor="end" fill="#1F2937">4</text>
              <text x="36" y="33" text-anchor="end" fill="#1F2937">8</text>
              <text x="303" y="120" text-anchor="middle" fill="#1F2937">x</text>
              <text x="124" y="14" text-anchor="middle" fill="#1F2937">y</text>
              <path d="M50.9 28.0Q164.0 380.0 277.1 28.0" fill="none" stroke="#2563EB" stroke-width="3"/>
              <circle cx="84" cy="116" r="4" fill="#2563EB"/>
              <circle cx="244" cy="116" r="4" fill="#2563EB"/>
              <circle cx="164" cy="204" r="4" fill="#2563EB"/>
              </svg>
            description: >-
              A parabola opens upward, crosses the x-axis at (−1, 0) and (3, 0), and has its vertex at (1,
              −8).
          questions:
            - type: choice
              prompt: The graph of y = f(x) is the parabola shown. Which equation defines f?
              options:
                - f(x) = 2(x + 1)(x − 3)
                - f(x) = (x − 1)² − 8
                - f(x) = (x + 1)(x − 3)
                - f(x) = 2(x − 1)(x + 3)
              answer: f(x) = 2(x + 1)(x − 3)
              explanation:
                Тэгүүд нь −1 ба 3 тул f(x) = a(x + 1)(x − 3). Орой (1, −8)-ыг орлуулбал −4a = −8,
                a = 2.
        - questions:
            - type: choice
              prompt: >-
                A technician charges $50 for the first 2 hours of a job and $18 for each additional hour. Which
                function gives the total charge, in dollars, for a job that lasts h hours, where h is an integer
                and h ≥ 2?
              options:
                - C(h) = 18h + 86
                - C(h) = 18h + 14
                - C(h) = 18h + 32
                - C(h) = 18h + 50
              answer: C(h) = 18h + 14
              explanation: >-
                Нэмэлт цаг нь h − 2 тул C = 50 + 18(h − 2) = 18h + 14. h = 2 үед 50 гарч байгаагаар шалгаж болно.
            - type: number
              prompt: >-
                The mean of 8 numbers is 15. When one of the numbers is removed, the mean of the remaining numbers
                is 13. What number was removed?
              acceptedAnswers:
                - '29'
              explanation: Анхны нийлбэр 8 × 15 = 120, үлдсэн нийлбэр 7 × 13 = 91. Зөрүү нь 29.
            - type: choice
              prompt: |-
                7x + 3y = 41
                3x + 7y = 29

                The solution to the given system of equations is (x, y). What is the value of x² − y²?
              options:
                - '3'
                - '7'
                - '10'
                - '21'
              answer: '21'
              explanation: Нэмбэл x + y = 7, хасвал x − y = 3. Иймээс x² − y² = (x + y)(x − y) = 21.
            - type: choice
              prompt: >-
                A sample contains 640 milligrams of a substance whose mass halves every 6 hours. Which function
                gives the mass, in milligrams, that remains after d days?
              options:
                - m(d) = 640(1/8)ᵈ
                - m(d) = 640(1/64)ᵈ
                - m(d) = 640(1/4)ᵈ
                - m(d) = 640(1/16)ᵈ
              answer: m(d) = 640(1/16)ᵈ
              explanation: Нэг хоногт 24 ÷ 6 = 4 удаа хагаслагдана. Тиймээс хоног бүр (1/2)⁴ = 1/16-ээр үржинэ.
        - figure:
            svg: |-
              <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 220" font-size="14">
              <rect width="320" height="220" fill="#FFFFFF"/>
              <path d="M140 24L40 194H290Z" fill="none" stroke="#1F2937" stroke-width="2"/>
              <path d="M100 92H200" fill="none" stroke="#1F2937" stroke-width="2"/>
              <text x="140" y="16" text-anchor="middle" fill="#1F2937">A</text>
              <text x="28" y="204" text-anchor="middle" fill="#1F2937">B</text>
              <text x="302" y="204" text-anchor="middle" fill="#1F2937">C</text>
              <text x="86" y="94" text-anchor="middle" fill="#1F2937">D</text>
              <text x="214" y="92" text-anchor="middle" fill="#1F2937">E</text>
              <text x="108" y="56" text-anchor="middle" fill="#1F2937">4</text>
              <text x="56" y="144" text-anchor="middle" fill="#1F2937">6</text>
              </svg>
            description: >-
              Triangle ABC with point D on side AB and point E on side AC. Segment DE is parallel to BC. AD
              is 4 and DB is 6.
          questions:
            - type: choice
              prompt: >-
                In the figure, DE is parallel to BC. The area of triangle ADE is 12. What is the area of quadrilateral
                DBCE? (The figure is not drawn to scale.)
              options:
                - '18'
                - '27'
                - '63'
                - '75'
              answer: '63'
              explanation: >-
                Төсөөгийн харьцаа AB/AD = 10/4, талбайн харьцаа 25/4. ABC-ийн талбай 75 тул дөрвөн өнцөгтийнх
                75 − 12 = 63.
        - questions:
            - type: number
              prompt: >-
                In the equation a(3x − 2) + b = 12x + 7, a and b are constants. If the equation has infinitely
                many solutions, what is the value of b?
              acceptedAnswers:
                - '15'
              explanation: 'Хоёр тал адилтгал байх ёстой: 3a = 12 тул a = 4. −2a + b = 7 тул b = 15.'
            - type: choice
              prompt: For x > 3, which expression is equivalent to 2/(x − 3) − 12/(x² − 9)?
              options:
                - (2x − 9)/(x² − 9)
                - −10/(x² − 9)
                - 2/(x + 3)
                - 2/(x − 3)
              answer: 2/(x + 3)
              explanation: >-
                Ерөнхий хуваарьт оруулбал хүртвэр нь 2(x + 3) − 12 = 2(x − 3). (x − 3)-аар хураахад 2/(x + 3)
                үлдэнэ.
            - type: choice
              prompt: >-
                The price of a ticket was increased by 25%. The new price was then decreased by p%, making the
                final price 10% less than the original price. What is the value of p?
              options:
                - '15'
                - '25'
                - '28'
                - '35'
              answer: '28'
              explanation: >-
                1.25 × (1 − p/100) = 0.90 тул 1 − p/100 = 0.72, p = 28. Өөр суурьтай хувиудыг шууд нэмж хасаж
                болохгүй.
            - type: choice
              prompt: >-
                In the xy-plane, the line 3x − 2y = 12 is translated 4 units to the left and 3 units up. What
                is the x-coordinate of the x-intercept of the resulting line?
              options:
                - −2
                - '0'
                - '2'
                - '6'
              answer: −2
              explanation: Шинэ шулуун 3(x + 4) − 2(y − 3) = 12 буюу 3x − 2y = −6. y = 0 үед x = −2.
            - type: choice
              prompt: >-
                In a circle with center O, central angle AOB measures 5π/6 radians, and minor arc AB has length
                10π. What is the area of the sector bounded by OA, OB, and this arc?
              options:
                - 30π
                - 60π
                - 120π
                - 144π
              answer: 60π
              explanation: Нумын урт rθ тул r = 10π ÷ (5π/6) = 12. Секторын талбай r²θ/2 = 144 × 5π/12 = 60π.
            - type: number
              prompt: >-
                In the equation 3x² − 20x + c = 0, c is an integer. If the equation has no real solutions, what
                is the least possible value of c?
              acceptedAnswers:
                - '34'
              explanation: 'Дискриминант сөрөг: 400 − 12c < 0 тул c > 33.33… Хамгийн бага бүхэл утга нь 34.'
            - type: choice
              prompt: >-
                The function f is defined by f(x) = a·bˣ + 5, where a and b are positive constants. If f(1)
                = 17 and f(3) = 113, what is the value of f(2)?
              options:
                - '36'
                - '41'
                - '53'
                - '65'
              answer: '41'
              explanation: ab = 12, ab³ = 108 тул b² = 9, b = 3, a = 4. f(2) = 4 × 9 + 5 = 41.
            - type: choice
              prompt: >-
                The graph of y = ax² + bx + c, where a, b, and c are constants, has vertex (4, −6) and crosses
                the x-axis at two points. Which of the following could be the value of a + b + c?
              options:
                - −15
                - −9
                - −6
                - −2
              answer: −2
              explanation: >-
                y = a(x − 4)² − 6 ба орой тэнхлэгээс доор тул a > 0. a + b + c нь x = 1 үеийн утга буюу 9a −
                6 бөгөөд −6-аас их байх ёстой. Үүнийг зөвхөн −2 хангана.
