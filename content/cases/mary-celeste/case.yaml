slug: mary-celeste
year: 1872
free_chapter_count: 2
places:
  - key: new-york
    latitude: 40.72
    longitude: -74.00
    is_approximate: true
  - key: santa-maria
    latitude: 37.017
    longitude: -25.017
    is_approximate: true
  - key: discovery
    latitude: 38.333
    longitude: -17.250
  - key: gibraltar
    latitude: 36.13
    longitude: -5.35
  - key: genoa
    latitude: 44.41
    longitude: 8.93
  - key: haiti
verdict_options: [vapour, sinking, violence, fraud]
sources:
  - title: "Abandoned Ship: The Mary Celeste"
    publisher: Smithsonian Magazine
    url: https://www.smithsonianmag.com/history/abandoned-ship-the-mary-celeste-174488104/
  - title: Reports of the Gibraltar Chronicle, 1872–1873
    publisher: MaryCeleste.net
    url: http://maryceleste.net/news.htm
  - title: Analysis by Dr. J. Patron of Supposed Blood-stains
    publisher: MaryCeleste.net
    url: http://maryceleste.net/doctor.htm
  - title: A letter from the Meteorological Service of the Azores (1940)
    publisher: MaryCeleste.net
    url: http://maryceleste.net/met.htm
  - title: Short Cuts, by Thomas Jones
    publisher: London Review of Books
    url: https://www.lrb.co.uk/v27/n04/thomas-jones/short-cuts
  - title: "20,000 Lies Under the Sea: The Final Voyage of the Mary Celeste"
    publisher: Sean Munger
    url: https://seanmunger.com/2013/11/27/20000-lies-under-the-sea-the-final-voyage-of-the-mary-celeste/
  - title: Mary Celeste
    publisher: Wikipedia
    url: https://en.wikipedia.org/wiki/Mary_Celeste
credits: The story, translations and illustrations are model-made and await an editor’s check.
