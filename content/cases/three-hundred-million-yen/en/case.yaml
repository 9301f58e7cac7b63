title: The White Motorcycle
summary: 'A policeman, a warning and a puff of smoke: in three minutes, nearly 300 million yen was gone.'
location: Japan
content_note: This story mentions a wrongful arrest and a suicide.
cover_alt: A helmeted rider on a white motorcycle beneath a high prison wall in the rain, with red smoke rising from a black car.
evidence:
- key: motorcycle
  title: The false police motorcycle
  description: A stolen blue Yamaha, painted white and fitted with a megaphone and a biscuit tin. It was still dragging its cover.
- key: flare
  title: The flare
  description: The supposed dynamite was an ordinary warning flare. Its maker was traced, but it had been sold by the thousand.
- key: letters
  title: The threatening letters
  description: The letter to the bank matched the handwriting of threats sent to a farmers’ cooperative earlier in 1968.
- key: cap
  title: The flat cap
  description: It was found in the motorcycle’s cover. Detectives tried it on before the sweat in it could be tested.
- key: newspaper
  title: A scrap of newspaper
  description: Four millimetres of newsprint in the megaphone’s paint led, after two years, to a delivery agency that is said to have discarded its list.
- key: raincoat
  title: The raincoat
  description: Left inside out on a vacant lot, with a thread from a cleaner’s tag in the collar. It was neglected for three years.
- key: corolla
  title: The dark blue Corolla
  description: The stolen getaway car stood unnoticed at a housing estate for four months.
- key: photograph
  title: The picture
  description: Some 780,000 copies were distributed, though no witness was sure of the face. It was later withdrawn.
timeline:
- date: 1968-04-25
  event: A series of threats against a farmers’ cooperative in Fuchū begins.
- date: 1968-12-06
  event: A letter threatens to blow up the house of the bank’s Kokubunji manager.
- date: 1968-12-07
  event: About 50 officers watch the handover point. Nobody comes.
- date: 1968-12-10
  event: A false policeman stops the bank’s car beside Fuchū Prison and drives off with 294,307,500 yen.
- date: 1968-12-21
  event: The police release a picture that is supposed to show the thief.
- date: 1969-04-09
  event: The getaway car is found at a housing estate in Koganei.
- date: 1969-12-12
  event: An innocent man is arrested. His alibi is confirmed the next day.
- date: 1975-12-10
  event: The time limit for a prosecution expires.
- date: 1988-12-10
  event: The right to sue for the money lapses.
places:
  prison-wall:
    name: The north wall of Fuchū Prison
    description: Where the bank’s car was stopped.
  bank:
    name: Nippon Trust Bank, Kokubunji
    description: The car left the branch at 9:15.
  temple:
    name: Musashi Kokubunji temple ruins
    description: The bank’s car was abandoned here, without the cases.
  estate:
    name: The housing estate, Koganei
    description: The dark blue Corolla was found in its car park.
  vacant-lot:
    name: The vacant lot, Fuchū
    description: The motorcycle waited here under its cover, with the engine running.
theories:
- key: alone
  title: One man alone
  summary: A single planner with local knowledge wrote the letters, stole the vehicles and took the money.
  for:
  - Only one man was ever seen.
  - The letters appear to have had one author.
  - A gang would not have needed so many hurried changes of vehicle.
  against:
  - There were several vehicles to steal, hide and position.
  - The timetable was very tight for one person.
- key: group
  title: A small group
  summary: The rider had partners who placed the vehicles and helped to remove the money.
  for:
  - It would make the logistics easy.
  - It was the first view of the police.
  against:
  - Every member would have had to stay silent for life.
  - The motorcycle was left running with nobody to mind it.
- key: inside-knowledge
  title: Inside knowledge
  summary: Someone who knew how the bonuses were delivered passed the details on.
  for:
  - The thief knew the bank, the day and the car.
  - Several earlier threats fell on Toshiba’s paydays.
  against:
  - Thousands knew the paydays, and the rest could be observed.
  - No informant was ever identified.
- key: local-youth
  title: The early suspect
  summary: Some writers still point to a local youth who died five days after the theft. Nothing was ever proved against him.
  for:
  - He was the chief suspect in the first days, and he knew the area.
  against:
  - No money or firm evidence was found.
  - He was in custody when some of the threats were made.
verdict:
  question: How was it done?
  options:
    alone: By one man alone
    group: By a small group
    inside-knowledge: With help from the inside
