title: Die Mary Celeste
summary: Ein seetüchtiges Schiff unter Segeln, Proviant für sechs Monate und keine Spur von den zehn Menschen an Bord.
location: Atlantik
content_note: Diese Geschichte handelt vom mutmaßlichen Tod von zehn Menschen, darunter ein kleines Kind.
cover_alt: Ein Zweimaster mit zerrissenen Segeln in schwerer See vor einer tief stehenden roten Sonne.
credits: Text, Übersetzungen und Illustrationen wurden von einem KI-Modell erstellt und sind noch nicht redaktionell geprüft.
evidence:
  - key: boat
    title: Das fehlende Boot
    description: Das einzige Beiboot hatte auf der Großluke gelegen. Es war fort und wurde nie gefunden.
  - key: instruments
    title: Chronometer, Sextant und Papiere
    description: Die Instrumente des Kapitäns, sein Navigationsbuch und der Registerbrief fehlten. Proviant, Kleidung und Wertsachen waren noch da.
  - key: slate
    title: Die Logtafel
    description: Laut dem letzten Eintrag vom 25. November, 8 Uhr, stand das Schiff sechs Seemeilen vor Santa Maria. Von einer Gefahr ist keine Rede.
  - key: pump
    title: Eine geöffnete Pumpe
    description: Eine der beiden Pumpen war zerlegt, der Peilstock lag an Deck. Im Laderaum stand das Wasser dreieinhalb Fuß hoch.
  - key: hatches
    title: Zwei offene Luken
    description: Die Deckel der Vorluke und der kleinen Achterluke lagen an Deck. Die Großluke war fest verschlossen.
  - key: halyard
    title: Ein gerissenes Fall
    description: Die Männer der Dei Gratia fanden ein langes, starkes Tau gerissen vor. Der Gutachter in Gibraltar bezweifelte, dass es je gerissen war.
  - key: sword
    title: Der Säbel
    description: Die Klinge schien beschmiert und abgewischt worden zu sein. Dr. Patron fand weder auf ihr noch an Deck Blut.
  - key: barrels
    title: Neun leere Fässer
    description: Von 1.701 Fässern Alkohol kamen neun leer in Genua an. Sie waren aus poröser Roteiche, die übrigen aus Weißeiche.
timeline:
  - date: 1861-05-18
    event: Das Schiff läuft in Neuschottland als Amazon vom Stapel.
  - date: 1872-11-07
    event: Es verlässt New York mit zehn Menschen an Bord und Kurs auf Genua.
  - date: 1872-11-15
    event: Die Dei Gratia läuft von New York nach Gibraltar aus.
  - date: 1872-11-25
    event: Vor der Azoreninsel Santa Maria wird der letzte Eintrag auf die Logtafel geschrieben.
  - date: 1872-12-04
    event: Die Dei Gratia findet das Schiff verlassen vor. Oliver Deveau geht an Bord.
  - date: 1872-12-13
    event: Deveau und zwei Matrosen bringen es nach Gibraltar.
  - date: 1872-12-18
    event: Die Verhandlung über den Bergelohn beginnt.
  - date: 1872-12-23
    event: Ein Gutachten vermerkt Kerben am Bug und Flecken auf einem Säbel.
  - date: 1873-03-14
    event: Das Gericht spricht den Bergern 1.700 Pfund zu. Das Verschwinden bleibt ungeklärt.
  - date: 1884-01
    event: Arthur Conan Doyle veröffentlicht eine Erzählung über die „Marie Celeste“.
  - date: 1885-01-03
    event: Der letzte Kapitän setzt das Schiff vor Haiti auf ein Riff, um die Versicherung zu betrügen.
  - date: 1887-07-28
    event: Der Bericht, dem zufolge kein Blut gefunden wurde, wird freigegeben.
places:
  new-york:
    name: New York
    description: Die Ladung kam am Pier 50 im East River an Bord.
  santa-maria:
    name: Vor Santa Maria, Azoren
    description: Die letzte Position auf der Logtafel.
  discovery:
    name: Der Fundort
    description: Rund 400 Seemeilen östlich der Azoren, noch unter Segeln.
  gibraltar:
    name: Gibraltar
    description: Hier verhandelte das Vizeadmiralitätsgericht über den Bergelohn.
  genoa:
    name: Genua
    description: Der Hafen, in dem sich neun Fässer als leer erwiesen.
  haiti:
    name: Ein Riff vor der Insel Gonâve, Haiti
    description: Hier wurde das Schiff 1885 absichtlich auf Grund gesetzt.
theories:
  - key: vapour
    title: Angst vor einer Explosion
    summary: Alkohol sickerte in den Laderaum. Von den Dämpfen oder einer Stichflamme alarmiert, ließ Briggs alle im Boot abwarten und verlor das Schiff.
    for:
      - Neun Fässer waren leer, zwei Luken offen.
      - Der Aufbruch war eilig, doch jemand nahm die Instrumente mit.
      - Ein Versuch hat gezeigt, dass eine Gasexplosion keine Brandspuren hinterlassen muss.
    against:
      - Die Männer, die an Bord gingen, meldeten keinen Alkoholgeruch.
      - Es gab keine Spur von Feuer, und die Großluke war verschlossen.
  - key: sinking
    title: Er glaubte, das Schiff sinke
    summary: Eine Pumpe war ausgefallen, der Laderaum zu voll zum Nachsehen. Briggs schätzte den Wasserstand falsch ein und hielt auf die Insel zu.
    for:
      - Eine Pumpe war geöffnet, der Peilstock lag an Deck.
      - Kohlenstaub und Abfälle vom Umbau könnten die Pumpen verstopft haben.
      - Nach einer Nacht mit starkem Wind war Land in Sicht.
    against:
      - Das Schiff war seetüchtig und Briggs erfahren.
      - Die Logtafel erwähnt kein Leck.
  - key: violence
    title: Meuterei oder Piraten
    summary: Die Mannschaft oder Angreifer von einem anderen Schiff töteten den Kapitän und seine Familie und flohen.
    for:
      - Der Gutachter meldete Kerben am Bug, und eine Reling hatte eine Scharte.
      - Der Generalstaatsanwalt von Gibraltar war von einer Meuterei überzeugt.
    against:
      - Die Flecken waren kein Blut.
      - Ladung und Wertsachen blieben zurück, ebenso die Seekisten der Matrosen.
  - key: fraud
    title: Ein Komplott um den Bergelohn
    summary: Morehouse lauerte dem Schiff auf oder verabredete dessen Aufgabe mit Briggs, um den Bergelohn zu kassieren. Keinem der beiden Kapitäne wurde je etwas nachgewiesen.
    for:
      - Beide Schiffe hatten zur selben Zeit in New York gelegen.
      - Der niedrige Bergelohn deutet auf Misstrauen des Gerichts hin.
    against:
      - Die Dei Gratia war langsamer und lief acht Tage später aus.
      - Briggs gehörte ein Drittel des Schiffs, und zu Hause wartete sein Sohn.
verdict:
  question: Warum war die Mary Celeste verlassen?
  options:
    vapour: Sie fürchteten eine Explosion
    sinking: Sie glaubten, das Schiff sinke
    violence: Meuterei oder Piraten
    fraud: Ein Komplott um den Bergelohn
