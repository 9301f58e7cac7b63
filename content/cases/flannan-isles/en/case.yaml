title: The Dark Light
summary: Three keepers, a lamp made ready for the night, and an island with nobody on it.
location: Scotland
content_note: This story concerns the presumed deaths of three men.
cover_alt: A lighthouse on a cliff above a breaking wave.
evidence:
  - key: doors
    title: The closed gate
    description: The gate and the outer doors were shut. Inside, the fire had been out for days and the clocks had stopped.
  - key: slate
    title: The slate
    description: Ducat’s last readings are for 9 a.m. on 15 December. They were never copied into the log book, which ended on the 13th.
  - key: lamp
    title: A lamp ready to light
    description: The lamp was trimmed, the oil topped up and the lens cleaned. The morning’s work was complete.
  - key: kitchen
    title: The clean kitchen
    description: The pots and pans had been washed, which points to a time after the midday meal.
  - key: oilskins
    title: One coat on its peg
    description: Ducat’s and Marshall’s sea boots and waterproofs were gone. McArthur’s coat was still indoors.
  - key: rope-box
    title: The rope box
    description: A box kept about 34 metres above the sea had vanished, and its ropes lay strewn on the rocks.
  - key: crane
    title: Railings and crane
    description: The iron railings at the west landing were broken or carried away. The crane was unharmed, its jib lowered and secured.
  - key: archtor
    title: Captain Holman’s statement
    description: The Archtor passed at midnight on 15 December. Her captain was sure he should have seen the light, and did not.
timeline:
  - date: 1899-12-07
    event: The light on Eilean Mòr is lit for the first time.
  - date: 1900-12-07
    event: Superintendent Muirhead visits and shakes hands with the three keepers.
  - date: 1900-12-15
    event: The last readings go on the slate at 9 a.m. At midnight the Archtor sees no light.
  - date: 1900-12-20
    event: A violent gale crosses Scotland.
  - date: 1900-12-26
    event: The Hesperus arrives. Joseph Moore finds the station empty.
  - date: 1900-12-29
    event: Muirhead lands and examines the damage above the west landing.
  - date: 1901-01-08
    event: His report blames an unexpectedly large wave.
  - date: 1912
    event: Wilfrid Wilson Gibson’s poem adds an uneaten meal and a toppled chair.
  - date: 1929-08
    event: An American pulp magazine prints log entries that appear in no official record.
  - date: 1971-09-28
    event: The light is automated.
places:
  lighthouse:
    name: The lighthouse, Eilean Mòr
    description: A tower 23 metres high near the top of the largest island.
  breasclete:
    name: Breasclete, Lewis
    description: The shore station, and McArthur’s home village.
  gallan-head:
    name: Gallan Head, Lewis
    description: From here a gamekeeper watched for signals.
  west-landing:
    name: The west landing
    description: A narrow inlet, where the damage was found.
  east-landing:
    name: The east landing
    description: Moore came ashore here and found everything in order.
theories:
  - key: wave
    title: One wave took all three
    summary: Muirhead’s finding. The men went down to secure the rope box, and the sea came over them.
    for:
      - The sea had reached a box about 34 metres up.
      - Two men wore clothes that they kept for the landings.
    against:
      - One keeper should have stayed at the station.
      - The damage may date from the gale of 20 December.
  - key: rescue
    title: A rescue or warning that failed
    summary: Two men were at the landing. McArthur ran down to help or warn them, and was caught as well.
    for:
      - It explains why he went without his coat.
      - Walter Aldebert, a keeper there for four years, believed in a failed rescue.
    against:
      - Someone took the time to shut the doors and the gate.
      - No trace shows that the men left at different times.
  - key: wind
    title: Blown off the cliff
    summary: A gust caught the men in the open and carried them over the edge.
    for:
      - A gale was blowing that afternoon.
      - It was Captain Harvie’s first guess.
    against:
      - The wind was westerly and would have pushed them up the island.
      - It would have had to take three men at once.
  - key: quarrel
    title: A quarrel
    summary: A fight broke out and ended at the cliff edge.
    for:
      - The three lived shut up together, far from help.
      - Later accounts give McArthur a quick temper.
    against:
      - There was no sign of violence, and the day’s work was done.
      - Two men had dressed for a job at the landing.
verdict:
  question: What happened to the keepers?
  options:
    wave: One wave took all three
    rescue: A rescue or warning failed
    wind: The wind blew them off the cliff
    quarrel: A quarrel ended in the sea
