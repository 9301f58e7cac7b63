title: Spuren im Schnee
summary: Der Bauer erzählte von Fußspuren, die nur nach Hinterkaifeck hinführten, und binnen zwei Tagen waren alle sechs Menschen dort tot.
location: Bayern
content_note: Dieser Fall handelt vom Mord an sechs Menschen, darunter zwei kleine Kinder, und erwähnt sexuellen Missbrauch in der Familie. Verletzungen werden nicht im Einzelnen beschrieben.
cover_alt: Rote Fußspuren führen unter einer Mondsichel über ein verschneites Feld zu einem einsamen Hof.
credits: Text, Übersetzungen und Illustrationen wurden von einem KI-Modell erstellt und sind noch nicht redaktionell geprüft.
evidence:
  - key: tracks
    title: Spuren im Schnee
    description: Andreas Gruber erzählte Nachbarn von Fußspuren, die zum Hof hin-, aber nicht wegführten. Die Polizei hat sie nie gesehen.
  - key: house-key
    title: Der fehlende Schlüssel
    description: Kurz vor den Morden soll ein Hausschlüssel verschwunden sein.
  - key: loft
    title: Zwei Mulden auf dem Dachboden
    description: Das Stroh sah aus, als hätten Menschen darin gelegen. Wo man den Hof überblicken konnte, waren laut Zeitungsberichten Dachziegel verschoben.
  - key: cattle
    title: Das Vieh und der Backofen
    description: Die Tiere sollen nach den Morden gefüttert worden sein, und ein Passant berichtete von Feuer im Backofen.
  - key: cash-box
    title: Die Geldkassette
    description: Fast 1.800 Mark in Gold lagen noch in einem Schrank. Papiergeld fand sich kaum.
  - key: mattock
    title: Die Reuthaue
    description: Die Tatwaffe gehörte zum Hof. Sie wurde 1923 im Fehlboden des Dachbodens gefunden und 1944 vernichtet.
  - key: knife
    title: Ein Taschenmesser
    description: Beim Abbruch unter dem Tennenboden gefunden. Es trug weder Fingerabdrücke noch Blut, sein Besitzer war unbekannt.
timeline:
  - date: 1914-12
    event: Viktorias Mann Karl Gabriel fällt an der Front in Frankreich.
  - date: 1922-03-30
    event: Andreas Gruber entdeckt nach eigenen Worten ein aufgebrochenes Schloss und Fußspuren im Neuschnee.
  - date: 1922-03-31
    event: Die neue Magd trifft ein. In der Nacht werden alle sechs Menschen auf dem Hof getötet.
  - date: 1922-04-04
    event: Ein Monteur arbeitet auf dem Hof und sieht niemanden. Danach finden drei Nachbarn die Toten.
  - date: 1922-04-05
    event: Münchner Kriminalbeamte untersuchen den Hof und reisen am selben Nachmittag ab.
  - date: 1922-04-08
    event: Die sechs werden in Waidhofen beerdigt.
  - date: 1923-02
    event: Beim Abbruch des Hofes kommt die Tatwaffe zum Vorschein.
  - date: 1944-02
    event: Ein Luftangriff auf Augsburg vernichtet die Asservate und die meisten Akten.
  - date: 1951
    event: Ein neuer Hinweis belebt die Ermittlungen. Verurteilt wird niemand.
places:
  farm:
    name: Die Hofstelle Hinterkaifeck
    description: Heute Ackerland bei Gröbern, in der Nähe steht ein Marterl.
  waidhofen:
    name: Waidhofen
    description: Hier waren Kirche und Schule der Familie, und hier ist ihr Grab.
  schrobenhausen:
    name: Schrobenhausen
    description: Die Stadt, in der Gruber und seine Tochter an ihrem letzten Tag einkauften.
  munich:
    name: München
    description: Von hier aus wurden die Ermittlungen geleitet.
  augsburg:
    name: Augsburg
    description: Hier verbrannten 1944 die meisten Akten und die Tatwaffe.
theories:
  - key: acquaintance
    title: Jemand, der sie kannte
    summary: Das Motiv war persönlich, und der Täter kannte sich auf dem Hof aus. Dazu neigte eine spätere Untersuchung von Polizeistudenten.
    for:
      - Die Waffe gehörte zum Hof und wurde sorgfältig versteckt.
      - Das Gold blieb liegen, und selbst das jüngste Kind wurde getötet.
    against:
      - Ermittlungen gegen einen Nachbarn, der mit der Familie im Streit lag, erbrachten keinen Beweis.
      - Wiederholte Gänge zum Hof wären in einem kleinen Dorf schwer zu verbergen gewesen.
  - key: robbers
    title: Raubmörder
    summary: Zwei Männer hatten es auf die Ersparnisse eines wohlhabenden Einödhofs abgesehen. So sah es die Polizei 1922.
    for:
      - Im Haus fand sich kaum Papiergeld.
      - Im Stroh waren zwei Mulden.
    against:
      - Gold, Uhren und Schmuck blieben zurück.
      - Ein Dieb hat keinen Grund, zu bleiben und das Vieh zu füttern.
  - key: stranger
    title: Ein Fremder auf dem Dachboden
    summary: Ein Unbekannter verbarg sich tagelang unter dem Dach, beobachtete die Familie und griff sie dann an.
    for:
      - Die Fußspuren, das aufgebrochene Schloss und die Schritte über der Decke.
      - Wo man den Hof überblicken konnte, sollen Dachziegel verschoben gewesen sein.
    against:
      - Vieles davon ist Hörensagen, manches erst Jahre später festgehalten.
      - Gruber suchte und fand niemanden, und der Hof hatte einen Hund.
  - key: husband
    title: Der Ehemann kehrte zurück
    summary: Einem Gerücht zufolge überlebte Karl Gabriel den Krieg und kam wieder, um sich zu rächen.
    for:
      - Er war bald nach der Hochzeit ausgezogen, und er kannte den Hof.
    against:
      - Er ist als im Dezember 1914 gefallen verzeichnet und hat ein Kriegsgrab in Frankreich.
      - Es gibt keinen Beweis, dass er danach noch lebte.
verdict:
  question: Wer kam nach Hinterkaifeck?
  options:
    acquaintance: Jemand, der die Familie kannte
    robbers: Raubmörder
    stranger: Ein Fremder, der sich auf dem Dachboden verbarg
    husband: Der tot geglaubte Ehemann
