slug: isdal-woman
year: 1970
free_chapter_count: 2
places:
  - key: isdalen
    latitude: 60.39
    longitude: 5.38
    is_approximate: true
  - key: bergen
    latitude: 60.39
    longitude: 5.32
    is_approximate: true
  - key: mollendal
    latitude: 60.38
    longitude: 5.35
    is_approximate: true
  - key: stavanger
    latitude: 58.97
    longitude: 5.73
    is_approximate: true
  - key: nuremberg
verdict_options: [suicide, killed, accident]
sources:
  - title: The Isdalen mystery
    publisher: NRK
    url: https://www.nrk.no/dokumentar/xl/the-isdalen-mystery-1.13249066
  - title: Sporene politiet aldri fant ut av
    publisher: NRK
    url: https://www.nrk.no/dokumentar/xl/sporene-politiet-aldri-fant-ut-av-1.13149849
  - title: Et teppe av hemmelighold
    publisher: NRK
    url: https://www.nrk.no/dokumentar/xl/et-teppe-av-hemmelighold-1.13159595
  - title: Etterforsket for militærspionasje
    publisher: NRK
    url: https://www.nrk.no/dokumentar/xl/her-er-den-hemmelige-isdals-mappen-1.13191844
  - title: Spionjeger lanserer ny Isdals-teori
    publisher: NRK
    url: https://www.nrk.no/dokumentar/_-kan-ha-blitt-drept-av-harspray-1.13200507
  - title: Isdalskvinnens glemte grav
    publisher: NRK
    url: https://www.nrk.no/hordaland/xl/isdalskvinnens-glemte-grav-1.13286520
  - title: Chemical analyses of the Isdal woman point to Germany and France
    publisher: NRK
    url: https://www.nrk.no/dokumentar/chemical-analyses-of-the-isdal-woman-point-to-germany-and-france-1.13523415
  - title: "Tennene avslører: Isdalskvinnen eldre enn man trodde"
    publisher: NRK
    url: https://www.nrk.no/dokumentar/xl/isdalskvinnen-eldre-enn-man-har-trodd-1.13822049
  - title: "Death in Ice Valley: New clues in Isdal Woman mystery"
    publisher: BBC News
    url: https://www.bbc.co.uk/news/stories-48736937
  - title: Tennene til Isdalskvinnen gir nye spor
    publisher: forskning.no
    url: https://forskning.no/partner-universitetet-i-oslo-kriminalitet/tennene-til-isdalskvinnen-gir-nye-spor/1253079
credits: The story, translations and illustrations are model-made and await an editor’s check.
