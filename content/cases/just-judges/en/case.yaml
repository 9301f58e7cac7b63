title: The Just Judges
summary: A stolen Van Eyck, thirteen ransom letters, and a dying man who did not finish his sentence.
location: Belgium
cover_alt: An altarpiece under a Gothic arch, with red light pouring from the gap where one panel is missing.
evidence:
  - key: frame
    title: The empty frame
    description: The panel was taken out with care, and its neighbours were undamaged. No fingerprints were secured.
  - key: note
    title: The Versailles note
    description: A note in French, said to have been left at the scene, pointed to German revenge. The ransom letters asked only for money.
  - key: letters
    title: Thirteen letters
    description: Typed in French and signed D.U.A., they demanded a million francs.
  - key: baptist
    title: John the Baptist
    description: The back of the panel was returned through a Brussels luggage office, which proved that the letters were genuine.
  - key: folder
    title: The folder marked Mutualité
    description: By his lawyer’s account, Goedertier’s desk held carbon copies of the letters and the draft of a fourteenth.
  - key: typewriter
    title: The typewriter
    description: A luggage ticket in his wallet led to a machine left at a Ghent station, probably the one used for the letters.
  - key: parcel
    title: The maid’s statement
    description: Around the end of May she saw him with a long, narrow parcel in black oilcloth.
  - key: keys
    title: Two keys
    description: One belonged to the church where he had been sacristan. The lock for the other was never found.
timeline:
  - date: 1432
    event: Jan van Eyck completes the altarpiece begun by his brother Hubert.
  - date: 1894
    event: In Berlin the panel is sawn apart into its two painted faces.
  - date: 1920
    event: The altarpiece is reunited in Ghent.
  - date: 1934-04-11
    event: The Just Judges and John the Baptist are found to be missing.
  - date: 1934-04-30
    event: D.U.A. posts a demand for a million francs.
  - date: 1934-05-28
    event: John the Baptist is left at Brussels North station.
  - date: 1934-06-14
    event: A taxi calls for the ransom in Antwerp. The million is not paid.
  - date: 1934-11-25
    event: Arsène Goedertier, dying, says that he alone knows where the panel is.
  - date: 1941-07-09
    event: A German officer, Henry Koehn, takes down the lawyer’s account.
  - date: 1945
    event: A copy by Jef Van der Veken fills the gap.
  - date: 2002-10-04
    event: An amateur’s theory brings the police to the church in Wetteren. The panel stays missing.
places:
  cathedral:
    name: St Bavo’s Cathedral, Ghent
    description: The panel was taken from the Vijd Chapel.
  brussels:
    name: Brussels
    description: John the Baptist was left at the North station.
  antwerp:
    name: Antwerp
    description: A taxi called at Father Meulepas’s house for the ransom.
  dendermonde:
    name: Dendermonde
    description: Goedertier made his last speech here.
  wetteren:
    name: Wetteren
    description: His home, his office and his desk.
theories:
  - key: cathedral
    title: It never left the cathedral
    summary: The thief hid the Judges in the building that night and carried off only the Baptist.
    for:
      - The panel could not be fetched without drawing attention.
      - Karel Mortier, who studied the case for more than sixty years, believed it.
    against:
      - No search has found it there.
      - Nobody is known to have seen it hidden.
  - key: elsewhere
    title: Hidden in another public place
    summary: Goedertier put it in a church or some other place that he knew well. It was never proved that he was the thief.
    for:
      - He had been a sacristan, and left a key that fits no known lock.
      - The letters suggest a place with people about.
    against:
      - The searches at Wetteren and the Kalandeberg failed.
      - He would have had to carry it there unseen.
  - key: accomplices
    title: Accomplices kept it
    summary: Others took part in the theft, and the panel passed into private hands.
    for:
      - It was a heavy job for a man of 57.
      - The letters say “we”.
    against:
      - Both the first letter and the dying man said that only one person knew the place.
      - No accomplice has been identified.
  - key: destroyed
    title: Buried or destroyed
    summary: The hiding place did not protect it, and the panel no longer exists.
    for:
      - Nothing has surfaced since 1934.
      - A magistrate’s notes mention a zinc box in the ground.
    against:
      - The box was only conjecture.
      - The panel was all that the writer had to bargain with.
verdict:
  question: Where are the Just Judges?
  options:
    cathedral: Still in the cathedral
    elsewhere: Hidden in another public place
    accomplices: In private hands
    destroyed: Buried or destroyed
