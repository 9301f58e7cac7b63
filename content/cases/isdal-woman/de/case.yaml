title: Die Isdal-Frau
summary: Sie reiste unter acht Namen und starb namenlos in einem norwegischen Tal.
location: Norwegen
content_note: In diesem Fall geht es um einen Tod durch Feuer und um Suizid. Wenn Sie Suizidgedanken haben, sprechen Sie bitte mit einem vertrauten Menschen oder rufen Sie einen Krisendienst in Ihrer Nähe an.
cover_alt: Eine Frau mit rotem Schirm, von hinten gesehen, auf dem Weg in ein steiles Tal mit einem dunklen See.
credits: Text, Übersetzungen und Illustrationen wurden von einem KI-Modell erstellt und sind noch nicht redaktionell geprüft.
evidence:
  - key: labels
    title: Die fehlenden Etiketten
    description: Aus ihrer Kleidung waren die Etiketten herausgeschnitten, von ihren Sachen die Aufschriften abgekratzt, im Tal wie im Gepäck.
  - key: scene
    title: Gegenstände im Geröll
    description: Bei ihr lagen Gummistiefel, ein zerbrochener Schirm, Flaschen, eine Uhr und Schmuck. Die Wertsachen hatte niemand mitgenommen.
  - key: autopsy
    title: Die Obduktion
    description: Sie starb an Schlafmitteln und Kohlenmonoxid und lebte noch, als das Feuer ausbrach. Eine Verletzung am Hals ist ungeklärt.
  - key: suitcases
    title: Zwei Koffer
    description: Sie wurden am 23. November im Bahnhof Bergen aufgegeben und enthielten Perücken, eine Brille mit Fensterglas und rund 500 D-Mark. Ein Fingerabdruck verband sie mit der Toten.
  - key: ointment
    title: Eine Tube Salbe
    description: Sie war auf Rezept abgegeben worden. Die Namen von Patientin und Arzt waren abgekratzt.
  - key: notepad
    title: Der Notizblock mit dem Code
    description: Die Buchstaben und Zahlen erwiesen sich als Verzeichnis ihrer Reisen.
  - key: forms
    title: Meldezettel
    description: Sie benutzte mindestens acht falsche Identitäten. Ihre Handschrift legt nahe, dass sie in Frankreich schreiben gelernt haben könnte.
  - key: teeth
    title: Ihre Zähne
    description: Der Zahnersatz aus Gold stammte nicht aus Norwegen. Analysen deuten mit Vorbehalt auf den Raum Nürnberg und eine Geburt um 1930.
timeline:
  - date: 1970-03-25
    event: Sie meldet sich in einem Bergener Hotel als Claudia Tielt an.
  - date: 1970-10-30
    event: In einem anderen Bergener Hotel nennt sie sich Alexia Zarna-Merchez.
  - date: 1970-11-23
    event: Sie verlässt das Hotel Hordaheimen im Taxi. Ihre Koffer werden am Bahnhof aufgegeben.
  - date: 1970-11-29
    event: Ein Vater und seine beiden Töchter finden ihre Leiche im Tal Isdalen.
  - date: 1970-12-02
    event: Die Polizei findet die Koffer.
  - date: 1970-12
    event: Kurz vor Weihnachten verwirft die Polizei den Spionageverdacht und geht von einem wahrscheinlichen Suizid aus.
  - date: 1971-02-05
    event: Sie wird auf dem Friedhof Møllendal beigesetzt.
  - date: 2002
    event: Erstmals wird eingeräumt, dass der Staatsschutz beteiligt war.
  - date: 2016
    event: NRK und die Polizei rollen den Fall neu auf und gewinnen ein DNA-Profil.
  - date: 2017
    event: Chemische Analysen ihrer Zähne weisen nach Deutschland und Frankreich.
  - date: 2018-01
    event: Neuen Ergebnissen zufolge war sie bei ihrem Tod etwa 40.
places:
  isdalen:
    name: Isdalen
    description: Sie wurde auf einer Geröllhalde über dem See Svartediket gefunden.
  bergen:
    name: Zentrum von Bergen
    description: Hier liegen ihr letztes Hotel und der Bahnhof, in dem die Koffer standen.
  mollendal:
    name: Friedhof Møllendal
    description: Ihr Grab hat keinen Stein.
  stavanger:
    name: Stavanger
    description: Hier kaufte sie die Gummistiefel.
  nuremberg:
    name: Raum Nürnberg, Deutschland
    description: Hier könnte sie ihre frühe Kindheit verbracht haben.
theories:
  - key: suicide
    title: Suizid
    summary: Sie tilgte jede Spur ihrer Identität und ging allein ins Tal. So lautete das amtliche Ergebnis.
    for:
      - Sie hatte Schlafmittel genommen.
      - Sie hatte ihr Hotel verlassen und ihr Gepäck zurückgelassen.
      - Von einer Begleitung im Tal ist nichts bekannt.
    against:
      - Der Ort war abgelegen und für eine Fremde schwer zu finden.
      - Weder die Halsverletzung noch die monatelangen Reisen unter falschen Namen sind damit erklärt.
  - key: killed
    title: Als Spionin oder Kurierin getötet
    summary: Sie überbrachte Nachrichten für eine geheime Organisation, und jemand brachte sie zum Schweigen.
    for:
      - Sie hatte falsche Identitäten, Verkleidungen und Geld für ständige Reisen.
      - Ein Zeuge wollte sie während geheimer Raketentests gesehen haben.
      - Viele Ermittler glaubten an Mord.
    against:
      - Nichts verbindet sie nachweislich mit einem Spionagering.
      - Sie fiel auf, was eine Agentin vermeiden würde.
  - key: accident
    title: Ein Unfall
    summary: Sie machte Feuer und wurde von den Flammen erfasst, vielleicht weil eine Dose Haarspray explodierte.
    for:
      - Die ersten Beamten fragten sich, ob sie in ein Feuer gestürzt sei.
      - Ein Ermittler des Staatsschutzes kam zu dem Schluss, es sei ein Unfall gewesen.
    against:
      - Eine Dose wurde nicht gefunden, und ob es ein Lagerfeuer gab, ist umstritten.
      - Weder die Schlafmittel noch die Etiketten sind damit erklärt.
verdict:
  question: Wie starb die Isdal-Frau?
  options:
    suicide: Sie nahm sich das Leben
    killed: Jemand tötete sie
    accident: Es war ein Unfall
