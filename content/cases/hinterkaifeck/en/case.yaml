title: Tracks in the Snow
summary: The farmer spoke of footprints that led only towards Hinterkaifeck, and within two days all six people there were dead.
location: Bavaria
content_note: This case concerns the murder of six people, two of them young children, and mentions sexual abuse within a family. Injuries are not described in detail.
cover_alt: A line of red footprints crosses a snowy field towards a lonely farm under a crescent moon.
evidence:
  - key: tracks
    title: Tracks in the snow
    description: Andreas Gruber told neighbours of footprints that led to the farm and did not lead away. The police never saw them.
  - key: house-key
    title: The missing key
    description: A key to the house is said to have disappeared shortly before the murders.
  - key: loft
    title: Two hollows in the loft
    description: The straw looked as though people had lain in it. Newspapers reported that roof tiles had been moved where one could watch the yard.
  - key: cattle
    title: The cattle and the oven
    description: The animals are said to have been fed after the murders, and a passer-by reported a fire in the baking oven.
  - key: cash-box
    title: The cash box
    description: Almost 1,800 marks in gold were still in a cupboard. Hardly any paper money was found.
  - key: mattock
    title: The mattock
    description: The weapon belonged to the farm. It was found under the loft floor in 1923 and destroyed in 1944.
  - key: knife
    title: A pocket knife
    description: Found under the barn floor during the demolition. It bore neither fingerprints nor blood, and its owner was unknown.
timeline:
  - date: 1914-12
    event: Viktoria’s husband, Karl Gabriel, is killed at the front in France.
  - date: 1922-03-30
    event: By his own account, Andreas Gruber finds a broken lock and footprints in fresh snow.
  - date: 1922-03-31
    event: The new maid arrives. That night all six people on the farm are killed.
  - date: 1922-04-04
    event: A mechanic works at the farm and sees nobody. Three neighbours then find the bodies.
  - date: 1922-04-05
    event: Detectives from Munich examine the farm and leave the same afternoon.
  - date: 1922-04-08
    event: The six are buried at Waidhofen.
  - date: 1923-02
    event: The weapon comes to light as the farm is pulled down.
  - date: 1944-02
    event: An air raid on Augsburg destroys the exhibits and most of the files.
  - date: 1951
    event: A new lead revives the inquiry. Nobody is convicted.
places:
  farm:
    name: The site of Hinterkaifeck
    description: Farmland near Gröbern today, with a memorial close by.
  waidhofen:
    name: Waidhofen
    description: The family’s church and school were here, and so is their grave.
  schrobenhausen:
    name: Schrobenhausen
    description: The town where Gruber and his daughter went shopping on their last day.
  munich:
    name: Munich
    description: The inquiry was directed from here.
  augsburg:
    name: Augsburg
    description: Most of the files and the weapon burned here in 1944.
theories:
  - key: acquaintance
    title: Someone who knew them
    summary: The motive was personal, and the killer knew the farm well. A later review by police students leaned this way.
    for:
      - The weapon belonged to the farm and was hidden with care.
      - The gold stayed, and even the youngest child was killed.
    against:
      - Inquiries into a neighbour who had quarrelled with the family found no proof.
      - Repeated visits to the farm would have been hard to hide in a small village.
  - key: robbers
    title: Robbers
    summary: Two men came for the savings of a prosperous, isolated household. This was the view of the police in 1922.
    for:
      - Hardly any paper money was found in the house.
      - There were two hollows in the straw.
    against:
      - Gold, watches and jewellery were left behind.
      - A thief has no reason to stay and feed the cattle.
  - key: stranger
    title: A stranger in the loft
    summary: Someone unknown hid under the roof for days, watched the family and then attacked them.
    for:
      - The footprints, the broken lock and the steps overhead.
      - Roof tiles had reportedly been moved where one could watch the yard.
    against:
      - Much of this is hearsay, some of it recorded years later.
      - Gruber searched and found nobody, and the farm had a dog.
  - key: husband
    title: The husband came back
    summary: A local rumour has Karl Gabriel surviving the war and returning for revenge.
    for:
      - He had moved out soon after the wedding, and he knew the farm.
    against:
      - He is recorded as killed in December 1914 and has a war grave in France.
      - There is no proof that he was alive after that.
verdict:
  question: Who came to Hinterkaifeck?
  options:
    acquaintance: Someone who knew the family
    robbers: Robbers
    stranger: A stranger hiding in the loft
    husband: The husband believed dead
