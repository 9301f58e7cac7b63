title: Die Gerechten Richter
summary: Ein gestohlener van Eyck, dreizehn Erpresserbriefe und ein Sterbender, der seinen Satz nicht beendete.
location: Belgien
cover_alt: Ein Altar unter einem gotischen Bogen. Aus der Lücke einer fehlenden Tafel strömt rotes Licht.
credits: Text, Übersetzungen und Illustrationen wurden von einem KI-Modell erstellt und sind noch nicht redaktionell geprüft.
evidence:
  - key: frame
    title: Der leere Rahmen
    description: Die Tafel wurde sorgfältig herausgenommen, ihre Nachbarn blieben unbeschädigt. Fingerabdrücke wurden nicht gesichert.
  - key: note
    title: Der Versailles-Zettel
    description: Ein Zettel auf Französisch, der am Tatort gelegen haben soll, deutete auf deutsche Rache. In den Erpresserbriefen ging es nur um Geld.
  - key: letters
    title: Dreizehn Briefe
    description: Auf Französisch getippt und mit D.U.A. gezeichnet, forderten sie eine Million Franken.
  - key: baptist
    title: Johannes der Täufer
    description: Die Rückseite der Tafel kam über eine Brüsseler Gepäckaufbewahrung zurück. Das bewies die Echtheit der Briefe.
  - key: folder
    title: Die Mappe „Mutualité“
    description: Seinem Anwalt zufolge lagen in Goedertiers Schreibtisch Durchschläge der Briefe und der Entwurf eines vierzehnten.
  - key: typewriter
    title: Die Schreibmaschine
    description: Ein Gepäckschein in seiner Brieftasche führte zu einer Maschine in einem Genter Bahnhof, vermutlich der, auf der die Briefe entstanden.
  - key: parcel
    title: Die Aussage des Dienstmädchens
    description: Gegen Ende Mai sah sie ihn mit einem langen, schmalen Paket in schwarzem Wachstuch.
  - key: keys
    title: Zwei Schlüssel
    description: Einer gehörte zu der Kirche, in der er Küster gewesen war. Das Schloss zum anderen wurde nie gefunden.
timeline:
  - date: 1432
    event: Jan van Eyck vollendet den Altar, den sein Bruder Hubert begonnen hat.
  - date: 1894
    event: In Berlin wird die Tafel in ihre beiden bemalten Seiten zersägt.
  - date: 1920
    event: Der Altar ist in Gent wieder vereint.
  - date: 1934-04-11
    event: Die Gerechten Richter und Johannes der Täufer fehlen.
  - date: 1934-04-30
    event: D.U.A. schickt die Forderung über eine Million Franken ab.
  - date: 1934-05-28
    event: Johannes der Täufer wird im Brüsseler Nordbahnhof abgegeben.
  - date: 1934-06-14
    event: Ein Taxi fährt in Antwerpen vor, um das Lösegeld abzuholen. Die Million wird nicht gezahlt.
  - date: 1934-11-25
    event: Der sterbende Arsène Goedertier sagt, er allein wisse, wo die Tafel sei.
  - date: 1941-07-09
    event: Der deutsche Offizier Henry Koehn zeichnet den Bericht des Anwalts auf.
  - date: 1945
    event: Eine Kopie von Jef Van der Veken schließt die Lücke.
  - date: 2002-10-04
    event: Die Theorie eines Hobbyforschers führt die Polizei zur Kirche von Wetteren. Die Tafel bleibt verschwunden.
places:
  cathedral:
    name: St.-Bavo-Kathedrale, Gent
    description: Die Tafel wurde aus der Vijd-Kapelle gestohlen.
  brussels:
    name: Brüssel
    description: Johannes der Täufer wurde im Nordbahnhof abgegeben.
  antwerp:
    name: Antwerpen
    description: Ein Taxi kam wegen des Lösegelds zum Haus von Pfarrer Meulepas.
  dendermonde:
    name: Dendermonde
    description: Hier hielt Goedertier seine letzte Rede.
  wetteren:
    name: Wetteren
    description: Sein Haus, sein Büro und sein Schreibtisch.
theories:
  - key: cathedral
    title: Sie hat die Kathedrale nie verlassen
    summary: Der Dieb versteckte die Richter in jener Nacht im Gebäude und nahm nur den Täufer mit.
    for:
      - Die Tafel ließ sich nicht holen, ohne Aufsehen zu erregen.
      - Karel Mortier, der den Fall über sechzig Jahre lang untersuchte, war davon überzeugt.
    against:
      - Keine Suche hat sie dort zutage gefördert.
      - Es ist kein Zeuge bekannt, der das Verstecken sah.
  - key: elsewhere
    title: An einem anderen öffentlichen Ort
    summary: Goedertier brachte sie in eine Kirche oder an einen anderen Ort, den er gut kannte. Dass er der Dieb war, wurde nie bewiesen.
    for:
      - Er war Küster gewesen und hinterließ einen Schlüssel, der in kein bekanntes Schloss passt.
      - Die Briefe deuten auf einen belebten Ort.
    against:
      - Die Suche in Wetteren und am Kalandeberg blieb erfolglos.
      - Er hätte sie ungesehen dorthin tragen müssen.
  - key: accomplices
    title: Komplizen behielten sie
    summary: Andere waren am Diebstahl beteiligt, und die Tafel kam in Privatbesitz.
    for:
      - Für einen Mann von 57 war es schwere Arbeit.
      - Die Briefe sagen „wir“.
    against:
      - Der erste Brief und der Sterbende sagten beide, nur einer kenne den Ort.
      - Kein Komplize wurde ermittelt.
  - key: destroyed
    title: Vergraben oder zerstört
    summary: Das Versteck hat sie nicht geschützt, und die Tafel existiert nicht mehr.
    for:
      - Seit 1934 ist nichts aufgetaucht.
      - Die Notizen eines Richters erwähnen eine Zinkkiste im Boden.
    against:
      - Die Kiste war bloße Vermutung.
      - Die Tafel war das einzige Pfand des Schreibers.
verdict:
  question: Wo sind die Gerechten Richter?
  options:
    cathedral: Noch in der Kathedrale
    elsewhere: An einem anderen öffentlichen Ort
    accomplices: In Privatbesitz
    destroyed: Vergraben oder zerstört
