title: The Isdal Woman
summary: She travelled under eight names and died in a Norwegian valley with none.
location: Norway
content_note: This case concerns a death by fire and discusses suicide. If you are having suicidal thoughts, please talk to someone you trust or call a crisis line where you live.
cover_alt: A woman with a red umbrella, seen from behind, on a path into a steep valley with a dark lake.
evidence:
  - key: labels
    title: The missing labels
    description: Labels had been cut from her clothes and marks scraped from her belongings, both in the valley and in her luggage.
  - key: scene
    title: Objects among the rocks
    description: Rubber boots, a broken umbrella, bottles, a watch and jewellery lay near her. The valuables had not been taken.
  - key: autopsy
    title: The autopsy
    description: She died of sedatives and carbon monoxide, and was alive when the fire began. An injury to her neck is unexplained.
  - key: suitcases
    title: Two suitcases
    description: Left at Bergen station on 23 November, they held wigs, glasses with plain lenses and about 500 German marks. A fingerprint linked them to her.
  - key: ointment
    title: A tube of ointment
    description: It had been dispensed on prescription. The names of the patient and the doctor had been scraped off.
  - key: notepad
    title: The coded notepad
    description: Its letters and numbers proved to be a record of her travels.
  - key: forms
    title: Hotel forms
    description: She used at least eight false identities. Her handwriting suggests that she may have learned to write in France.
  - key: teeth
    title: Her teeth
    description: The gold dental work was not Norwegian. Tests point tentatively to the Nuremberg area and a birth around 1930.
timeline:
  - date: 1970-03-25
    event: She registers at a Bergen hotel as Claudia Tielt.
  - date: 1970-10-30
    event: She registers at another Bergen hotel as Alexia Zarna-Merchez.
  - date: 1970-11-23
    event: She leaves Hotel Hordaheimen by taxi. Her suitcases are deposited at the station.
  - date: 1970-11-29
    event: A father and his two daughters find her body in Isdalen.
  - date: 1970-12-02
    event: The police find the suitcases.
  - date: 1970-12
    event: Shortly before Christmas, the police dismiss espionage and conclude probable suicide.
  - date: 1971-02-05
    event: She is buried at Møllendal cemetery.
  - date: 2002
    event: The involvement of the security police is first admitted.
  - date: 2016
    event: NRK and the police re-examine the case and obtain a DNA profile.
  - date: 2017
    event: Chemical tests on her teeth point to Germany and France.
  - date: 2018-01
    event: New results suggest that she was about 40 when she died.
places:
  isdalen:
    name: Isdalen
    description: She was found on a scree slope above the lake Svartediket.
  bergen:
    name: Central Bergen
    description: Her last hotel, and the station where the suitcases were left.
  mollendal:
    name: Møllendal cemetery
    description: Her grave has no stone.
  stavanger:
    name: Stavanger
    description: She bought the rubber boots here.
  nuremberg:
    name: The Nuremberg area, Germany
    description: Where she may have spent her early childhood.
theories:
  - key: suicide
    title: Suicide
    summary: She removed every trace of her identity and went into the valley alone. This was the official conclusion.
    for:
      - She had taken sedatives.
      - She had checked out of her hotel and left her luggage behind.
      - Nobody is known to have been with her in the valley.
    against:
      - The place was remote and hard for a stranger to find.
      - It does not explain the neck injury, or months of travel under false names.
  - key: killed
    title: Killed as a spy or courier
    summary: She carried messages for a secret organisation, and someone silenced her.
    for:
      - She had false identities, disguises and money for constant travel.
      - A witness claimed to have seen her during secret missile trials.
      - Many of the detectives believed that she was murdered.
    against:
      - No evidence ties her to any spy ring.
      - She drew attention to herself, which an agent would avoid.
  - key: accident
    title: An accident
    summary: She lit a fire and was caught by the flames, perhaps when a can of hairspray exploded.
    for:
      - The first officers wondered whether she had fallen into a fire.
      - An investigator from the security police concluded that it was an accident.
    against:
      - No can was found, and accounts differ on whether there was a campfire.
      - It explains neither the sedatives nor the labels.
verdict:
  question: How did the Isdal Woman die?
  options:
    suicide: She took her own life
    killed: Someone killed her
    accident: It was an accident
