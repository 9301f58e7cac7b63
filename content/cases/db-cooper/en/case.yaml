title: Flight 305
summary: The man known as D. B. Cooper boarded with a briefcase, and left in mid-air with $200,000.
location: United States
cover_alt: An airliner with its rear stairs lowered flies through rain, and a red parachute sinks past the clouds towards forest and a river.
evidence:
  - key: ticket
    title: A one-way ticket
    description: Bought for cash in Portland in the name of Dan Cooper. The initials D. B. were a reporter’s mistake.
  - key: tie
    title: The tie on seat 18E
    description: A black clip-on with a mother-of-pearl clip. It yielded a partial DNA profile and particles of pure titanium.
  - key: cigarettes
    title: Eight cigarette ends
    description: Raleigh filter tips from the armrest ashtray. They were gone before anyone could test them for DNA.
  - key: parachutes
    title: Two parachutes left behind
    description: One was intact, and the other had been opened and had lines cut from it. The missing reserve was a training dummy, sewn shut.
  - key: placard
    title: A placard in the forest
    description: Instructions for the rear stairs of a Boeing 727, found by a hunter in 1978 under the flight path.
  - key: banknotes
    title: Three packets of twenties
    description: About $5,800 of the ransom, dug out of a bank of the Columbia River in 1980 with the rubber bands still on.
  - key: diatoms
    title: Algae on a banknote
    description: A study of 2020 found species that bloom in spring and summer, which suggests that the note got wet months after the jump.
timeline:
  - date: 1971-11-24
    event: Flight 305 leaves Portland at 2:50 p.m. A passenger says that he has a bomb.
  - date: 1971-11-24
    event: In Seattle he trades the passengers for $200,000 and four parachutes.
  - date: 1971-11-24
    event: The tail lifts at about 8:13 p.m. At 11:02 p.m. the aircraft lands in Reno without him.
  - date: 1972-03
    event: Agents and about 200 soldiers begin to search the forest. They find no trace of him.
  - date: 1976-11
    event: A grand jury in Portland indicts the unknown hijacker.
  - date: 1978-11
    event: A hunter finds a placard from the stairs of a Boeing 727.
  - date: 1980-02-10
    event: A boy of eight uncovers part of the ransom at Tena Bar.
  - date: 2016-07-08
    event: The FBI suspends its investigation.
  - date: 2020-08
    event: A study of algae suggests that one note got wet months after the jump.
places:
  portland:
    name: Portland, Oregon
    description: He bought his ticket and boarded here.
  seattle:
    name: Seattle, Washington
    description: The ransom came aboard and the passengers left.
  ariel:
    name: Ariel and Lake Merwin
    description: The first estimate of where he came down.
  reno:
    name: Reno, Nevada
    description: The aircraft landed with its stairs down and its cabin empty.
  tena-bar:
    name: Tena Bar
    description: The beach on the Columbia River where the money was found.
theories:
  - key: died
    title: He died in the jump
    summary: He never opened the parachute, or did not survive the landing. Most of the agents who led the case came to this view.
    for:
      - He jumped into darkness and rain, in street clothes, without a working reserve.
      - He named no route and can hardly have known what lay below.
    against:
      - Neither a body nor a parachute has been found.
      - At least one later hijacker made a similar jump and lived.
  - key: lost-money
    title: He lived and lost the money
    summary: The bag was torn away in the fall, and he walked out of the forest with nothing.
    for:
      - No ransom note is known to have been spent.
      - It explains why money was found and a body was not.
    against:
      - The river that drains the drop zone joins the Columbia downstream of the find.
      - The bag and the rest of the money are missing too.
  - key: escaped
    title: He got away with it
    summary: He landed safely with the ransom, and later buried or dropped part of it by the river.
    for:
      - He knew the aircraft and how it had to be flown for a jump.
      - The note that was tested seems to have got wet months after the hijacking.
    against:
      - No other note has surfaced, despite published numbers and rewards.
      - A hydrologist judged that the river had left the packets there.
verdict:
  question: What became of Dan Cooper?
  options:
    died: He died in the jump
    lost-money: He lived and lost the money
    escaped: He got away with it
