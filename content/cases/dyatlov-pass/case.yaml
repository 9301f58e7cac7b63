slug: dyatlov-pass
year: 1959
free_chapter_count: 2
places:
  - key: tent
    latitude: 61.754
    longitude: 59.445
    is_approximate: true
  - key: pass
    latitude: 61.755
    longitude: 59.463
  - key: cedar
  - key: ivdel
    latitude: 60.69
    longitude: 60.43
    is_approximate: true
  - key: sverdlovsk
    latitude: 56.85
    longitude: 60.60
verdict_options: [avalanche, wind, military-test, infrasound]
sources:
  - title: Mechanisms of slab avalanche release and impact in the Dyatlov Pass incident in 1959
    publisher: Johan Gaume and Alexander Puzrin, Communications Earth & Environment
    url: https://infoscience.epfl.ch/entities/publication/cc46c95a-9cd5-4748-ac51-5e4094128089
  - title: Intense press coverage prompts new expeditions to Dyatlov Pass
    publisher: EPFL
    url: https://actu.epfl.ch/news/intense-press-coverage-prompts-new-expeditions-to-
  - title: Prosecutors say avalanche killed Dyatlov group in Urals in 1959
    publisher: TASS
    url: https://tass.com/emergencies/1177345
  - title: Prosecutors plan to complete Dyatlov investigation by fall
    publisher: Interfax
    url: https://interfax.com/newsroom/top-stories/21420/
  - title: The group’s diary, from the 1959 case file
    publisher: DyatlovPass.com
    url: https://dyatlovpass.com/dyatlov-group-diary
  - title: The resolution to close the case, with a commentary by Galina Sazonova
    publisher: DyatlovPass.com
    url: https://dyatlovpass.com/ivanov-resolution
  - title: The radiological report, from the 1959 case file
    publisher: DyatlovPass.com
    url: https://forum.dyatlovpass.com/index.php?topic=48.0
credits: The story, translations and illustrations are model-made and await an editor’s check.
