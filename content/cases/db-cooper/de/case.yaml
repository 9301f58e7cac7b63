title: Flug 305
summary: Der Mann, den man D. B. Cooper nennt, stieg mit einem Aktenkoffer ein und in der Luft mit 200.000 Dollar wieder aus.
location: USA
cover_alt: Ein Verkehrsflugzeug mit gesenkter Hecktreppe fliegt durch den Regen, und ein roter Fallschirm sinkt an den Wolken vorbei auf Wald und Fluss zu.
credits: Text, Übersetzungen und Illustrationen wurden von einem KI-Modell erstellt und sind noch nicht redaktionell geprüft.
evidence:
  - key: ticket
    title: Ein Ticket ohne Rückflug
    description: In Portland bar bezahlt, auf den Namen Dan Cooper. Die Initialen D. B. waren der Irrtum eines Reporters.
  - key: tie
    title: Die Krawatte auf Sitz 18E
    description: Eine schwarze Ansteckkrawatte mit Perlmuttklammer. Sie lieferte ein DNA-Teilprofil und Partikel aus reinem Titan.
  - key: cigarettes
    title: Acht Zigarettenstummel
    description: Filterzigaretten der Marke Raleigh aus dem Aschenbecher der Armlehne. Sie waren verschwunden, ehe man sie auf DNA untersuchen konnte.
  - key: parachutes
    title: Zwei zurückgelassene Fallschirme
    description: Einer war unberührt, der andere geöffnet und um einige Leinen ärmer. Der fehlende Reserveschirm war eine zugenähte Übungsattrappe.
  - key: placard
    title: Ein Schild im Wald
    description: Die Anleitung für die Hecktreppe einer Boeing 727, die ein Jäger 1978 unter der Flugroute fand.
  - key: banknotes
    title: Drei Bündel Zwanziger
    description: Rund 5.800 Dollar des Lösegelds, 1980 am Ufer des Columbia River ausgegraben, noch mit den Gummibändern.
  - key: diatoms
    title: Algen auf einem Geldschein
    description: Eine Studie von 2020 fand Arten, die im Frühjahr und Sommer blühen. Der Schein wurde demnach wohl erst Monate nach dem Sprung nass.
timeline:
  - date: 1971-11-24
    event: Flug 305 startet um 14:50 Uhr in Portland. Ein Passagier erklärt, er habe eine Bombe.
  - date: 1971-11-24
    event: In Seattle tauscht er die Passagiere gegen 200.000 Dollar und vier Fallschirme.
  - date: 1971-11-24
    event: Gegen 20:13 Uhr hebt sich das Heck. Um 23:02 Uhr landet die Maschine ohne ihn in Reno.
  - date: 1972-03
    event: Agenten und rund 200 Soldaten beginnen, den Wald abzusuchen. Sie finden keine Spur von ihm.
  - date: 1976-11
    event: Eine Grand Jury in Portland erhebt Anklage gegen den unbekannten Entführer.
  - date: 1978-11
    event: Ein Jäger findet ein Schild von der Treppe einer Boeing 727.
  - date: 1980-02-10
    event: Ein Achtjähriger legt bei Tena Bar einen Teil des Lösegelds frei.
  - date: 2016-07-08
    event: Das FBI stellt die aktiven Ermittlungen ein.
  - date: 2020-08
    event: Eine Algenstudie legt nahe, dass ein Schein erst Monate nach dem Sprung nass wurde.
places:
  portland:
    name: Portland, Oregon
    description: Hier kaufte er das Ticket und ging an Bord.
  seattle:
    name: Seattle, Washington
    description: Das Lösegeld kam an Bord, die Passagiere stiegen aus.
  ariel:
    name: Ariel und der Lake Merwin
    description: Hier vermutete man zuerst seine Landung.
  reno:
    name: Reno, Nevada
    description: Die Maschine landete mit gesenkter Treppe und leerer Kabine.
  tena-bar:
    name: Tena Bar
    description: Der Strand am Columbia River, an dem das Geld gefunden wurde.
theories:
  - key: died
    title: Er starb beim Sprung
    summary: Er öffnete den Schirm nicht oder überlebte die Landung nicht. Zu dieser Ansicht kamen die meisten leitenden Ermittler.
    for:
      - Er sprang bei Dunkelheit und Regen, in Straßenkleidung und ohne brauchbaren Reserveschirm.
      - Er nannte keine Route und kann kaum gewusst haben, was unter ihm lag.
    against:
      - Weder eine Leiche noch ein Fallschirm wurde gefunden.
      - Mindestens ein späterer Entführer überlebte einen ähnlichen Sprung.
  - key: lost-money
    title: Er überlebte und verlor das Geld
    summary: Der Sack riss im Fall ab, und er verließ den Wald mit leeren Händen.
    for:
      - Soweit bekannt, wurde kein Schein des Lösegelds ausgegeben.
      - Es erklärt, warum man Geld fand, aber keine Leiche.
    against:
      - Der Fluss aus dem Absprunggebiet mündet erst unterhalb des Fundorts in den Columbia.
      - Auch der Sack und das übrige Geld fehlen.
  - key: escaped
    title: Er kam davon
    summary: Er landete sicher mit dem Lösegeld und vergrub oder verlor später einen Teil davon am Fluss.
    for:
      - Er kannte das Flugzeug und wusste, wie es für einen Sprung zu fliegen war.
      - Der untersuchte Schein wurde offenbar erst Monate nach der Entführung nass.
    against:
      - Trotz veröffentlichter Nummern und Belohnungen tauchte kein weiterer Schein auf.
      - Ein Hydrologe kam zu dem Schluss, der Fluss habe die Bündel angeschwemmt.
verdict:
  question: Was wurde aus Dan Cooper?
  options:
    died: Er starb beim Sprung
    lost-money: Er überlebte und verlor das Geld
    escaped: Er kam davon
