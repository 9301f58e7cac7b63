title: The Mary Celeste
summary: A sound ship under sail, food for six months, and no trace of the ten people aboard.
location: Atlantic Ocean
content_note: This story concerns the presumed deaths of ten people, one of them a young child.
cover_alt: A two-masted ship with torn sails on a heavy sea, before a low red sun.
evidence:
  - key: boat
    title: The missing boat
    description: The ship’s only boat had been carried on the main hatch. It was gone, and it was never found.
  - key: instruments
    title: Chronometer, sextant and papers
    description: The captain’s instruments, his navigation book and the ship’s register were missing. Food, clothes and valuables had been left.
  - key: slate
    title: The log slate
    description: The last entry, at 8 a.m. on 25 November, puts the ship six miles off Santa Maria. It mentions no danger.
  - key: pump
    title: An opened pump
    description: One of the two pumps had been taken apart, and the sounding rod lay on deck. There were three and a half feet of water in the hold.
  - key: hatches
    title: Two open hatches
    description: The covers of the fore hatch and the small stern hatch lay on deck. The main hatch was secure.
  - key: halyard
    title: A broken halyard
    description: The boarding party found a long, stout rope broken. The surveyor who saw the ship in Gibraltar doubted that it had ever parted.
  - key: sword
    title: The sword
    description: Its blade seemed to have been smeared and wiped. Dr Patron found no blood on it, or on the deck.
  - key: barrels
    title: Nine empty barrels
    description: Of 1,701 barrels of alcohol, nine reached Genoa empty. They were of porous red oak, and the rest of white oak.
timeline:
  - date: 1861-05-18
    event: The ship is launched in Nova Scotia as the Amazon.
  - date: 1872-11-07
    event: She leaves New York for Genoa with ten people aboard.
  - date: 1872-11-15
    event: The Dei Gratia leaves New York for Gibraltar.
  - date: 1872-11-25
    event: The last entry is made on the log slate, off Santa Maria in the Azores.
  - date: 1872-12-04
    event: The Dei Gratia finds her deserted. Oliver Deveau goes aboard.
  - date: 1872-12-13
    event: Deveau and two seamen bring her into Gibraltar.
  - date: 1872-12-18
    event: The salvage hearings open.
  - date: 1872-12-23
    event: A survey reports cuts on the bows and stains on a sword.
  - date: 1873-03-14
    event: The court awards the salvors £1,700 and leaves the disappearance unexplained.
  - date: 1884-01
    event: Arthur Conan Doyle publishes a story about the “Marie Celeste”.
  - date: 1885-01-03
    event: Her last captain wrecks her off Haiti for the insurance.
  - date: 1887-07-28
    event: The report that found no blood is released.
places:
  new-york:
    name: New York
    description: The cargo was loaded at Pier 50 on the East River.
  santa-maria:
    name: Off Santa Maria, Azores
    description: The last position written on the slate.
  discovery:
    name: Where she was found
    description: About 400 miles east of the Azores, still under sail.
  gibraltar:
    name: Gibraltar
    description: The Vice-Admiralty Court heard the salvage claim here.
  genoa:
    name: Genoa
    description: The port where nine barrels proved to be empty.
  haiti:
    name: A reef off Gonâve Island, Haiti
    description: The ship was deliberately wrecked here in 1885.
theories:
  - key: vapour
    title: Fear of an explosion
    summary: Alcohol leaked into the hold. Alarmed by the fumes or by a flash, Briggs put everyone in the boat to wait, and lost the ship.
    for:
      - Nine barrels were empty and two hatches were open.
      - The departure was quick, yet someone took the instruments.
      - An experiment has shown that a gas explosion can leave no scorching.
    against:
      - The boarding party reported no smell of alcohol.
      - There was no trace of fire, and the main hatch was secure.
  - key: sinking
    title: He thought she was sinking
    summary: With a pump out of order and the hold too full to inspect, Briggs misjudged the water and made for the island.
    for:
      - A pump had been opened and the sounding rod lay on deck.
      - Coal dust and debris from the refit could have fouled the pumps.
      - Land was in sight, after a night of strong wind.
    against:
      - The ship was seaworthy and Briggs was experienced.
      - The slate mentions no leak.
  - key: violence
    title: Mutiny or pirates
    summary: The crew, or raiders from another ship, killed the captain and his family and fled.
    for:
      - The surveyor reported cuts on the bows, and a rail was gashed.
      - The Attorney General of Gibraltar was convinced of a mutiny.
    against:
      - The stains were not blood.
      - The cargo and valuables were left, along with the seamen’s own chests.
  - key: fraud
    title: A plot for the salvage money
    summary: Morehouse ambushed the ship, or arranged her abandonment with Briggs, in order to claim the award. Nothing was ever proved against either captain.
    for:
      - Both ships had lain in New York at the same time.
      - The low award suggests that the court distrusted the salvors.
    against:
      - The Dei Gratia was the slower ship and sailed eight days later.
      - Briggs owned a third of the ship and had left a son at home.
verdict:
  question: Why was the Mary Celeste found empty?
  options:
    vapour: They feared an explosion
    sinking: They thought she was sinking
    violence: Mutiny or pirates
    fraud: A plot for the salvage money
