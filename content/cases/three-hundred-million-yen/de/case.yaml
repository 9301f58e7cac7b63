title: Das weiße Motorrad
summary: 'Ein Polizist, eine Warnung und etwas Rauch: Nach drei Minuten waren fast 300 Millionen Yen verschwunden.'
location: Japan
content_note: Diese Geschichte erwähnt die Verhaftung eines Unschuldigen und einen Suizid.
cover_alt: Ein Fahrer mit Helm auf einem weißen Motorrad, im Regen vor einer hohen Gefängnismauer; von einem schwarzen Auto steigt roter Rauch auf.
credits: Text, Übersetzungen und Illustrationen wurden von einem KI-Modell erstellt und sind noch nicht redaktionell geprüft.
evidence:
- key: motorcycle
  title: Das falsche Polizeimotorrad
  description: Eine gestohlene blaue Yamaha, weiß lackiert, mit Megafon und Keksdose versehen. Sie schleifte noch ihre Plane mit.
- key: flare
  title: Die Fackel
  description: Das angebliche Dynamit war eine gewöhnliche Warnfackel. Der Hersteller wurde ermittelt, doch sie war tausendfach verkauft worden.
- key: letters
  title: Die Drohbriefe
  description: Der Brief an die Bank trug dieselbe Handschrift wie Drohungen, die zuvor im Jahr 1968 an eine landwirtschaftliche Genossenschaft gegangen waren.
- key: cap
  title: Die Schiebermütze
  description: Sie fand sich in der Plane des Motorrads. Ermittler probierten sie auf, bevor der Schweiß darin untersucht werden konnte.
- key: newspaper
  title: Ein Fetzen Zeitung
  description: Vier Millimeter Papier im Lack des Megafons führten nach zwei Jahren zu einer Vertriebsstelle, die ihre Liste weggeworfen haben soll.
- key: raincoat
  title: Der Regenmantel
  description: Er lag auf links gedreht auf einem Grundstück, am Kragen der Faden eines Reinigungsetiketts. Drei Jahre blieb er unbeachtet.
- key: corolla
  title: Der dunkelblaue Corolla
  description: Der gestohlene Fluchtwagen stand vier Monate unbemerkt in einer Wohnsiedlung.
- key: photograph
  title: Das Fahndungsbild
  description: Rund 780.000 Abzüge wurden verteilt, obwohl kein Zeuge sich des Gesichts sicher war. Später wurde es zurückgezogen.
timeline:
- date: 1968-04-25
  event: Eine Serie von Drohungen gegen eine landwirtschaftliche Genossenschaft in Fuchū beginnt.
- date: 1968-12-06
  event: Ein Brief droht, das Haus des Filialleiters in Kokubunji zu sprengen.
- date: 1968-12-07
  event: Etwa 50 Beamte überwachen den Übergabeort. Niemand kommt.
- date: 1968-12-10
  event: Ein falscher Polizist stoppt den Wagen der Bank am Gefängnis von Fuchū und fährt mit 294.307.500 Yen davon.
- date: 1968-12-21
  event: Die Polizei veröffentlicht ein Bild, das den Dieb zeigen soll.
- date: 1969-04-09
  event: Der Fluchtwagen wird in einer Wohnsiedlung in Koganei gefunden.
- date: 1969-12-12
  event: Ein Unschuldiger wird verhaftet. Am nächsten Tag bestätigt sich sein Alibi.
- date: 1975-12-10
  event: Die Tat ist strafrechtlich verjährt.
- date: 1988-12-10
  event: Das Recht, das Geld einzuklagen, erlischt.
places:
  prison-wall:
    name: Die Nordmauer des Gefängnisses von Fuchū
    description: Hier wurde der Wagen der Bank angehalten.
  bank:
    name: Nippon Trust Bank, Kokubunji
    description: Der Wagen verließ die Filiale um 9:15 Uhr.
  temple:
    name: Tempelruine Musashi Kokubunji
    description: Hier blieb der Wagen der Bank zurück, ohne die Koffer.
  estate:
    name: Die Wohnsiedlung, Koganei
    description: Auf ihrem Parkplatz wurde der dunkelblaue Corolla gefunden.
  vacant-lot:
    name: Das unbebaute Grundstück, Fuchū
    description: Hier wartete das Motorrad mit laufendem Motor unter seiner Plane.
theories:
- key: alone
  title: Ein Einzeltäter
  summary: Ein einzelner, ortskundiger Planer schrieb die Briefe, stahl die Fahrzeuge und nahm das Geld.
  for:
  - Nur ein Mann wurde je gesehen.
  - Die Briefe hatten offenbar einen einzigen Verfasser.
  - Eine Bande hätte nicht so oft hastig das Fahrzeug wechseln müssen.
  against:
  - Mehrere Fahrzeuge waren zu stehlen, zu verstecken und bereitzustellen.
  - Für einen allein war der Zeitplan sehr knapp.
- key: group
  title: Eine kleine Gruppe
  summary: Der Fahrer hatte Partner, die die Fahrzeuge abstellten und das Geld fortschaffen halfen.
  for:
  - Die Logistik wäre einfach gewesen.
  - Es war die erste Annahme der Polizei.
  against:
  - Jeder Beteiligte hätte ein Leben lang schweigen müssen.
  - Das Motorrad stand unbeaufsichtigt mit laufendem Motor da.
- key: inside-knowledge
  title: Insiderwissen
  summary: Jemand, der wusste, wie der Bonus angeliefert wurde, gab die Einzelheiten weiter.
  for:
  - Der Dieb kannte die Bank, den Tag und den Wagen.
  - Mehrere frühere Drohungen fielen auf Toshibas Zahltage.
  against:
  - Tausende kannten die Zahltage, und der Rest ließ sich beobachten.
  - Ein Informant wurde nie ermittelt.
- key: local-youth
  title: Der erste Verdächtige
  summary: Manche Autoren verweisen noch immer auf einen jungen Mann aus der Gegend, der fünf Tage nach der Tat starb. Nachgewiesen wurde ihm nie etwas.
  for:
  - Er war in den ersten Tagen der Hauptverdächtige und kannte die Gegend.
  against:
  - Weder Geld noch handfeste Beweise wurden gefunden.
  - Zur Zeit einiger Drohungen war er in Gewahrsam.
verdict:
  question: Wie wurde die Tat begangen?
  options:
    alone: Von einem Einzeltäter
    group: Von einer kleinen Gruppe
    inside-knowledge: Mit Hilfe von innen
