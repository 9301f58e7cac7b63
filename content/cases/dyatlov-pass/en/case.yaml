title: The Tent on the Slope
summary: Nine skiers cut their way out of their tent and walked down a frozen mountain without their boots.
location: Soviet Union
content_note: This story describes deaths from cold and injury, and briefly the condition of the bodies.
cover_alt: A tent with three red gashes in its side, alone on a snowy mountain at night. Footprints lead away downhill.
evidence:
- key: cuts
  title: Three cuts
  description: Among the tears in the canvas were three knife cuts, 32, 89 and 42 centimetres long. All were made from inside.
- key: boots
  title: The boots
  description: Eight pairs of ski boots and seven felt boots were left in the tent, with jackets, food and money.
- key: torch
  title: Dyatlov’s torch
  description: It lay on the roof of the tent, on top of 5 to 10 centimetres of snow, and it still worked.
- key: footprints
  title: The footprints
  description: Eight or nine sets, many made in socks, led downhill at a walking pace for about 500 metres. There were no strangers’ tracks.
- key: cedar
  title: The cedar
  description: A fire had been lit at its foot, and branches were broken to a height of five metres.
- key: injuries
  title: Three grave injuries
  description: Six of the party died of cold. Three had fractures of the chest or skull, with no outward wounds to match.
- key: radioactivity
  title: Radioactive clothing
  description: Some clothes from the ravine were contaminated. One sweater measured nearly twice the safety limit. The source was never established.
- key: diaries
  title: Diaries and film
  description: They trace the journey up to 1 February and the digging of the last camp, and show nothing of the night.
timeline:
- date: 1959-01-23
  event: Ten skiers led by Igor Dyatlov leave Sverdlovsk by train.
- date: 1959-01-28
  event: Yuri Yudin turns back in pain. Nine go on.
- date: 1959-02-01
  event: The party digs its tent into the slope of Kholat Syakhl, and leaves it during the night.
- date: 1959-02-12
  event: The telegram expected from Dyatlov does not come.
- date: 1959-02-26
  event: Searchers find the tent, empty and cut open.
- date: 1959-02-27
  event: Doroshenko and Krivonishchenko are found at the cedar, Dyatlov and Kolmogorova on the slope.
- date: 1959-03-05
  event: Slobodin is found.
- date: 1959-05
  event: The last four are found in a ravine. The inquiry closes, blaming a compelling natural force.
- date: 2020-07-11
  event: Russian prosecutors conclude that the cause was an avalanche.
- date: 2021-01-28
  event: Gaume and Puzrin publish a model of a small, delayed slab avalanche.
places:
  tent:
    name: The tent, Kholat Syakhl
    description: The last camp, on the open eastern slope.
  pass:
    name: Dyatlov Pass
    description: The pass beside the mountain, later named after the party’s leader.
  cedar:
    name: The cedar and the ravine
    description: At the edge of the forest, a kilometre and a half below the tent.
  ivdel:
    name: Ivdel
    description: The town where the bodies were examined.
  sverdlovsk:
    name: Sverdlovsk, now Yekaterinburg
    description: Home of the Ural Polytechnic Institute, where the journey began.
theories:
- key: avalanche
  title: A slab avalanche
  summary: A small block of snow slid on to the tent, and the skiers withdrew for fear of more. Prosecutors also blamed an avalanche.
  for:
  - They had cut into the slope to pitch the tent.
  - A published model accounts for both the delay and the fractures.
  - Avalanches have since been recorded nearby.
  against:
  - The slope looks gentle, and no fresh snow had fallen.
  - Searchers saw no debris, and the entrance was still standing.
- key: wind
  title: A violent downslope wind
  summary: A sudden katabatic wind made the tent untenable and drove the party down to the forest.
  for:
  - The camp was on open ground, in a storm.
  - Heading for the trees was the natural way to find shelter.
  against:
  - Wind alone does not explain the fractures.
  - A loose torch stayed on the roof of the tent.
- key: military-test
  title: A military test
  summary: A weapon or rocket frightened or injured the skiers, and the authorities concealed it.
  for:
  - Some clothing was radioactive.
  - The area was closed for three years.
  - Other hikers reported lights in the sky that month.
  against:
  - Searchers reported no sign of a blast or of outsiders.
  - Two of the party had worked in the nuclear industry, which may explain the clothing.
- key: infrasound
  title: Panic from infrasound
  summary: Wind over the summit made a sound too low to hear, which filled the skiers with dread.
  for:
  - It would explain leaving a tent without dressing.
  - It would leave no trace.
  against:
  - The footprints show an orderly descent.
  - There is no direct evidence for it.
verdict:
  question: What drove them from the tent?
  options:
    avalanche: A slab avalanche
    wind: A violent wind
    military-test: A military test
    infrasound: Panic from infrasound
