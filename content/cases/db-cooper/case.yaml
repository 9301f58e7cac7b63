slug: db-cooper
year: 1971
free_chapter_count: 2
places:
  - key: portland
    latitude: 45.52
    longitude: -122.68
  - key: seattle
    latitude: 47.60
    longitude: -122.32
  - key: ariel
    latitude: 45.96
    longitude: -122.57
    is_approximate: true
  - key: reno
    latitude: 39.53
    longitude: -119.82
  - key: tena-bar
    latitude: 45.72
    longitude: -122.76
    is_approximate: true
verdict_options: [died, lost-money, escaped]
sources:
  - title: FBI makes new plea in D.B. Cooper case
    publisher: The Seattle Times
    url: https://archive.seattletimes.com/archive/?date=20080101&slug=dbcooper01m
  - title: Fifty years on, a ‘hero’ flight attendant speaks out
    publisher: The Independent
    url: https://the-independent.com/news/world/americas/db-cooper-hijacking-flight-attendant-b1981703.html
  - title: Study of diatoms on a ransom note (2020)
    publisher: Scientific Reports
    url: https://doi.org/10.1038/s41598-020-70015-z
  - title: "The Secrets of D.B. Cooper, Part Two: Evidence of Absence"
    publisher: Parachutist
    url: https://parachutist.com/article/the-secrets-of-db-cooper-part-two-evidence-of-absence
  - title: Cold D.B. Cooper case gets resurrected
    publisher: Aviation Pros
    url: https://www.aviationpros.com/home/news/10383672/cold-db-cooper-case-gets-resurrected
  - title: The Pursuit of D. B. Cooper
    publisher: Witness
    url: https://witness.blackmountaininstitute.org/issues/volume-27-no-1-spring-2014/the-pursuit-of-d-b-cooper/2/
  - title: Everything Is Ready
    publisher: Crime Library
    url: http://www.crimelibrary.com/criminal_mind/scams/DB_Cooper/5.html
  - title: FBI report and photographs of the sled test
    publisher: norjak.org
    url: https://norjak.org/sled-test
  - title: D. B. Cooper
    publisher: Wikipedia
    url: https://en.wikipedia.org/wiki/D._B._Cooper
credits: The story, translations and illustrations are model-made and await an editor’s check.
