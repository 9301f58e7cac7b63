title: Das erloschene Licht
summary: Drei Wärter, eine Lampe, bereit für die Nacht, und eine Insel, auf der niemand ist.
location: Schottland
content_note: Diese Geschichte handelt vom mutmaßlichen Tod dreier Männer.
cover_alt: Ein Leuchtturm auf einer Klippe über einer brechenden Welle.
credits: Text, Übersetzungen und Illustrationen wurden von einem KI-Modell erstellt und sind noch nicht redaktionell geprüft.
evidence:
  - key: doors
    title: Das geschlossene Tor
    description: Tor und Außentüren waren zu. Drinnen war das Herdfeuer seit Tagen aus, die Uhren standen still.
  - key: slate
    title: Die Schiefertafel
    description: Ducats letzte Messwerte stammen vom 15. Dezember, 9 Uhr. Ins Logbuch, das am 13. endete, wurden sie nie übertragen.
  - key: lamp
    title: Eine Lampe, fertig zum Anzünden
    description: Der Docht war geputzt, das Öl nachgefüllt, die Linse gereinigt. Die Arbeit des Vormittags war getan.
  - key: kitchen
    title: Die saubere Küche
    description: Töpfe und Pfannen waren gespült, was auf die Zeit nach dem Mittagessen deutet.
  - key: oilskins
    title: Eine Jacke am Haken
    description: Ducats und Marshalls Seestiefel und Wetterzeug fehlten. McArthurs Jacke hing noch im Haus.
  - key: rope-box
    title: Die Taukiste
    description: Eine Kiste, die etwa 34 Meter über dem Meer stand, war verschwunden. Ihre Taue lagen auf den Felsen verstreut.
  - key: crane
    title: Geländer und Kran
    description: Die Eisengeländer am Westanleger waren gebrochen oder fortgerissen. Der Kran war unversehrt, sein Ausleger gesenkt und gesichert.
  - key: archtor
    title: Kapitän Holmans Aussage
    description: Die Archtor kam am 15. Dezember um Mitternacht vorbei. Ihr Kapitän war sicher, dass er das Licht hätte sehen müssen, und sah es nicht.
timeline:
  - date: 1899-12-07
    event: Das Leuchtfeuer auf Eilean Mòr brennt zum ersten Mal.
  - date: 1900-12-07
    event: Inspektor Muirhead besucht die Station und gibt den drei Wärtern die Hand.
  - date: 1900-12-15
    event: Um 9 Uhr kommen die letzten Messwerte auf die Tafel. Um Mitternacht sieht die Archtor kein Licht.
  - date: 1900-12-20
    event: Ein schwerer Sturm zieht über Schottland.
  - date: 1900-12-26
    event: Die Hesperus trifft ein. Joseph Moore findet die Station leer.
  - date: 1900-12-29
    event: Muirhead geht an Land und untersucht die Schäden über dem Westanleger.
  - date: 1901-01-08
    event: Sein Bericht macht eine unerwartet hohe Welle verantwortlich.
  - date: 1912
    event: Wilfrid Wilson Gibsons Gedicht fügt eine unberührte Mahlzeit und einen umgestürzten Stuhl hinzu.
  - date: 1929-08
    event: Ein amerikanisches Groschenheft druckt Logbucheinträge, die in keiner amtlichen Akte stehen.
  - date: 1971-09-28
    event: Das Leuchtfeuer wird automatisiert.
places:
  lighthouse:
    name: Der Leuchtturm auf Eilean Mòr
    description: Ein 23 Meter hoher Turm nahe der Kuppe der größten Insel.
  breasclete:
    name: Breasclete, Lewis
    description: Die Landstation und McArthurs Heimatdorf.
  gallan-head:
    name: Gallan Head, Lewis
    description: Von hier hielt ein Wildhüter nach Signalen Ausschau.
  west-landing:
    name: Der Westanleger
    description: Eine enge Bucht, in der man die Schäden fand.
  east-landing:
    name: Der Ostanleger
    description: Hier ging Moore an Land und fand alles in Ordnung.
theories:
  - key: wave
    title: Eine Welle nahm alle drei
    summary: 'Muirheads Befund: Die Männer stiegen hinab, um die Taukiste zu sichern, und die See kam über sie.'
    for:
      - Die See hatte eine Kiste in etwa 34 Metern Höhe erreicht.
      - Zwei Männer trugen Kleidung, die sie nur für die Anleger anzogen.
    against:
      - Ein Wärter hätte in der Station bleiben müssen.
      - Die Schäden können vom Sturm des 20. Dezember stammen.
  - key: rescue
    title: Rettung oder Warnung schlug fehl
    summary: Zwei Männer waren am Anleger. McArthur lief hinunter, um zu helfen oder zu warnen, und wurde ebenfalls erfasst.
    for:
      - Es erklärt, warum er ohne Jacke ging.
      - Walter Aldebert, dort vier Jahre lang Wärter, glaubte an eine gescheiterte Rettung.
    against:
      - Jemand nahm sich die Zeit, Türen und Tor zu schließen.
      - Keine Spur belegt, dass die Männer nacheinander aufbrachen.
  - key: wind
    title: Von der Klippe geweht
    summary: Eine Bö erfasste die Männer im Freien und trug sie über die Kante.
    for:
      - An jenem Nachmittag wehte stürmischer Wind.
      - Es war Kapitän Harvies erste Vermutung.
    against:
      - Der Wind kam von Westen und hätte sie inseleinwärts gedrückt.
      - Er hätte drei Männer auf einmal erfassen müssen.
  - key: quarrel
    title: Ein Streit
    summary: Es kam zu einem Kampf, der am Klippenrand endete.
    for:
      - Die drei lebten auf engem Raum, fern jeder Hilfe.
      - Spätere Berichte nennen McArthur jähzornig.
    against:
      - Es gab keine Spur von Gewalt, und das Tagwerk war getan.
      - Zwei Männer hatten sich für eine Arbeit am Anleger angezogen.
verdict:
  question: Was geschah mit den Wärtern?
  options:
    wave: Eine Welle nahm alle drei
    rescue: Rettung oder Warnung schlug fehl
    wind: Der Wind wehte sie von der Klippe
    quarrel: Ein Streit endete im Meer
