slug: just-judges
year: 1934
free_chapter_count: 2
places:
  - key: cathedral
    latitude: 51.053
    longitude: 3.727
    is_approximate: true
  - key: brussels
    latitude: 50.84
    longitude: 4.33
    is_approximate: true
  - key: antwerp
    latitude: 51.20
    longitude: 4.41
    is_approximate: true
  - key: dendermonde
    latitude: 51.03
    longitude: 4.10
    is_approximate: true
  - key: wetteren
    latitude: 51.01
    longitude: 3.88
    is_approximate: true
verdict_options: [cathedral, elsewhere, accomplices, destroyed]
sources:
  - title: "De Rechtvaardige Rechters zijn verdwenen: het raadsel van het Lam"
    publisher: Knack
    url: https://www.knack.be/magazine/de-rechtvaardige-rechters-zijn-verdwenen-het-raadsel-van-het-lam/
  - title: "De Rechtvaardige Rechters terecht: heeft anonieme speurneus het raadsel van het Lam Gods opgelost?"
    publisher: Humo
    url: https://www.humo.be/nieuws/de-rechtvaardige-rechters-terecht-heeft-anonieme-speurneus-het-raadsel-van-het-lam-gods-opgelost~b15702d2/
  - title: Rechters bleven nacht van de ‘diefstal’ gewoon in de kathedraal
    publisher: Het Laatste Nieuws
    url: https://www.hln.be/regio/gent/-rechters-bleven-nacht-van-de-diefstal-gewoon-in-de-kathedraal~a9e42247/
  - title: Achtste afpersingsbrief Rechtvaardige Rechters op vrijdag 6 juli 1934
    publisher: Het Nieuwsblad
    url: https://www.nieuwsblad.be/cnt/bljli_20120705_001
  - title: The Enduring Mystery of the Ghent Altarpiece, the World’s Most-Stolen Painting
    publisher: Mental Floss
    url: https://mentalfloss.com/article/546749/enduring-mystery-ghent-altarpiece-worlds-most-stolen-painting
  - title: A perfect art theft
    publisher: The Hindu
    url: http://www.thehindu.com/todays-paper/tp-in-school/a-perfect-art-theft/article4113313.ece
  - title: "Still Missing: The Just Judges"
    publisher: Rehs Galleries
    url: https://rehs.com/eng/2024/02/still-missing-the-just-judges/
  - title: Brussel Noord (with the maid’s statement)
    publisher: rechtvaardigerechters.be
    url: https://rechtvaardigerechters.be/brussel-noord-2/
  - title: Ik alleen weet waar het Lam Gods is
    publisher: De Openbaring van Arsène Goedertier
    url: https://www.openbaringarseengoedertier.info/2014/05/13-ik-alleen-weet-waar-het-lam-gods-is.html
credits: The story, translations and illustrations are model-made and await an editor’s check.
