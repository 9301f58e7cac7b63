slug: hinterkaifeck
year: 1922
free_chapter_count: 2
places:
  - key: farm
    latitude: 48.594
    longitude: 11.322
  - key: waidhofen
    latitude: 48.58
    longitude: 11.34
    is_approximate: true
  - key: schrobenhausen
    latitude: 48.56
    longitude: 11.26
    is_approximate: true
  - key: munich
    latitude: 48.13
    longitude: 11.57
  - key: augsburg
verdict_options: [acquaintance, robbers, stranger, husband]
sources:
  - title: "90 Jahre Hinterkaifeck: Der Fall"
    publisher: Donaukurier
    url: https://www.donaukurier.de/themen/dossiers/hinterkaifeck/90-Jahre-Hinterkaifeck-Der-Fall;art199186,2565983
  - title: Eine forensische Katastrophe
    publisher: Donaukurier
    url: http://www.donaukurier.de/themen/dossiers/hinterkaifeck/Eine-forensische-Katastrophe;art199186,3281309
  - title: Das Geheimnis des Goldgeldes im Schrank
    publisher: Donaukurier
    url: https://www.donaukurier.de/lokales/ingolstadt/Ingolstadt-Das-Geheimnis-des-Goldgeldes-im-Schrank;art599,3281310
  - title: Ein mutmaßliches Kriegsopfer
    publisher: Donaukurier
    url: https://www.donaukurier.de/archiv/ein-mutmassliches-kriegsopfer-4216576
  - title: Das Rätsel um die Morde von Hinterkaifeck
    publisher: Münchner Merkur
    url: https://www.merkur.de/bayern/das-raetsel-um-die-morde-von-hinterkaifeck-91442543.html
  - title: Dieser Mord wurde zum Mythos
    publisher: Mittelbayerische Zeitung
    url: https://www.mittelbayerische.de/archiv/1/dieser-mord-wurde-zum-mythos-11355548
  - title: Hinterkaifeck (publisher’s excerpt on the day of the discovery)
    publisher: fachzeitungen.de
    url: https://fachzeitungen.de/ebook-hinterkaifeck
  - title: "Basiswissen: Ermittlungen"
    publisher: hinterkaifeck.net
    url: https://hinterkaifeck.net/basiswissen/Kategorie/ermittlungen
  - title: Police report on the pocket knife (1923)
    publisher: hinterkaifeck.net
    url: http://wiki.hinterkaifeck.net/wiki/Dokumente:_1923-04-01_Anzeige_Goldhofer_Auffindung_Messer
credits: The story, translations and illustrations are model-made and await an editor’s check.
