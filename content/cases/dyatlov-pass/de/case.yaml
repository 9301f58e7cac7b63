title: Das Zelt am Hang
summary: Neun Skiwanderer schnitten ihr Zelt auf und stiegen ohne Stiefel einen eisigen Berg hinab.
location: Sowjetunion
content_note: Diese Geschichte schildert Tod durch Kälte und Verletzungen sowie kurz den Zustand der Leichen.
cover_alt: Ein Zelt mit drei roten Schlitzen, nachts allein an einem verschneiten Berg. Fußspuren führen bergab.
credits: Text, Übersetzungen und Illustrationen wurden von einem KI-Modell erstellt und sind noch nicht redaktionell geprüft.
evidence:
- key: cuts
  title: Drei Schnitte
  description: Zwischen den Rissen der Plane fanden sich drei Messerschnitte von 32, 89 und 42 Zentimetern Länge. Alle waren von innen geführt.
- key: boots
  title: Die Stiefel
  description: Acht Paar Skistiefel und sieben Filzstiefel blieben im Zelt, dazu Jacken, Proviant und Geld.
- key: torch
  title: Djatlows Taschenlampe
  description: Sie lag auf dem Zeltdach, auf 5 bis 10 Zentimetern Schnee, und funktionierte noch.
- key: footprints
  title: Die Fußspuren
  description: Acht oder neun Fährten, viele von Füßen in Socken, führten im Schritttempo etwa 500 Meter bergab. Fremde Spuren gab es nicht.
- key: cedar
  title: Die Zeder
  description: An ihrem Fuß hatte ein Feuer gebrannt, und bis in fünf Meter Höhe waren Äste abgebrochen.
- key: injuries
  title: Drei Schwerverletzte
  description: Sechs aus der Gruppe erfroren. Drei hatten Brüche an Brustkorb oder Schädel, ohne passende äußere Wunden.
- key: radioactivity
  title: Radioaktive Kleidung
  description: Einige Kleidungsstücke aus der Schlucht waren kontaminiert. Ein Pullover erreichte fast den doppelten Grenzwert. Die Quelle wurde nie bestimmt.
- key: diaries
  title: Tagebücher und Filme
  description: Sie belegen die Tour bis zum 1. Februar und das Ausheben des letzten Lagers. Von der Nacht zeigen sie nichts.
timeline:
- date: 1959-01-23
  event: Zehn Skiwanderer unter Igor Djatlow verlassen Swerdlowsk mit dem Zug.
- date: 1959-01-28
  event: Juri Judin kehrt unter Schmerzen um. Neun gehen weiter.
- date: 1959-02-01
  event: Die Gruppe gräbt ihr Zelt in den Hang des Cholat Sjachl und verlässt es in der Nacht.
- date: 1959-02-12
  event: Djatlows erwartetes Telegramm bleibt aus.
- date: 1959-02-26
  event: Ein Suchtrupp findet das Zelt, leer und aufgeschnitten.
- date: 1959-02-27
  event: Doroschenko und Kriwonischtschenko werden an der Zeder gefunden, Djatlow und Kolmogorowa am Hang.
- date: 1959-03-05
  event: Slobodin wird gefunden.
- date: 1959-05
  event: Die letzten vier werden in einer Schlucht gefunden. Die Ermittlung endet mit dem Verweis auf eine unüberwindliche Naturgewalt.
- date: 2020-07-11
  event: Die russische Staatsanwaltschaft nennt eine Lawine als Ursache.
- date: 2021-01-28
  event: Gaume und Puzrin veröffentlichen das Modell eines kleinen, verzögerten Schneebretts.
places:
  tent:
    name: Das Zelt, Cholat Sjachl
    description: Das letzte Lager, am offenen Osthang.
  pass:
    name: Djatlow-Pass
    description: Der Pass neben dem Berg, später nach dem Leiter der Gruppe benannt.
  cedar:
    name: Die Zeder und die Schlucht
    description: Am Waldrand, anderthalb Kilometer unterhalb des Zeltes.
  ivdel:
    name: Iwdel
    description: Die Stadt, in der die Toten untersucht wurden.
  sverdlovsk:
    name: Swerdlowsk, heute Jekaterinburg
    description: Sitz des Polytechnischen Instituts des Urals, wo die Reise begann.
theories:
- key: avalanche
  title: Ein Schneebrett
  summary: Ein kleiner Schneeblock rutschte auf das Zelt, und die Wanderer zogen sich aus Angst vor einem weiteren Abgang zurück. Auch die Staatsanwaltschaft sah die Ursache in einer Lawine.
  for:
  - Sie hatten den Hang für das Zelt angeschnitten.
  - Ein veröffentlichtes Modell erklärt die Verzögerung und die Brüche.
  - In der Nähe wurden seither Lawinen beobachtet.
  against:
  - Der Hang wirkt flach, und Neuschnee war nicht gefallen.
  - Die Suchenden sahen keine Lawinenreste, und der Eingang stand noch.
- key: wind
  title: Ein heftiger Fallwind
  summary: Ein plötzlicher Fallwind machte das Bleiben im Zelt unmöglich und trieb die Gruppe in den Wald.
  for:
  - Das Lager stand im Sturm auf offenem Gelände.
  - Schutz bei den Bäumen zu suchen lag nahe.
  against:
  - Wind allein erklärt die Brüche nicht.
  - Eine lose Taschenlampe blieb auf dem Zeltdach liegen.
- key: military-test
  title: Ein militärischer Test
  summary: Eine Waffe oder Rakete erschreckte oder verletzte die Wanderer, und die Behörden vertuschten es.
  for:
  - Einige Kleidungsstücke waren radioaktiv.
  - Das Gebiet war drei Jahre gesperrt.
  - Andere Wanderer berichteten in jenem Monat von Lichtern am Himmel.
  against:
  - Die Suchtrupps meldeten keine Spur einer Explosion oder fremder Personen.
  - Zwei aus der Gruppe hatten in der Atomindustrie gearbeitet, was die Kleidung erklären könnte.
- key: infrasound
  title: Panik durch Infraschall
  summary: Der Wind über dem Gipfel erzeugte einen unhörbar tiefen Ton, der die Wanderer mit Grauen erfüllte.
  for:
  - Es würde erklären, warum sie das Zelt verließen, ohne sich anzuziehen.
  - Es hinterließe keine Spuren.
  against:
  - Die Fußspuren zeigen einen geordneten Abstieg.
  - Einen direkten Beleg gibt es nicht.
verdict:
  question: Was trieb sie aus dem Zelt?
  options:
    avalanche: Ein Schneebrett
    wind: Ein heftiger Wind
    military-test: Ein militärischer Test
    infrasound: Panik durch Infraschall
