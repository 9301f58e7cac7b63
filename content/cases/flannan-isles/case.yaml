slug: flannan-isles
year: 1900
free_chapter_count: 2
places:
  - key: lighthouse
    latitude: 58.288
    longitude: -7.590
  - key: breasclete
    latitude: 58.22
    longitude: -6.75
    is_approximate: true
  - key: gallan-head
    latitude: 58.24
    longitude: -7.03
    is_approximate: true
  - key: west-landing
  - key: east-landing
verdict_options: [wave, rescue, wind, quarrel]
sources:
  - title: Flannan Isles (with Superintendent Muirhead’s report)
    publisher: Northern Lighthouse Board
    url: https://www.nlb.org.uk/history/flannan-isles/
  - title: Flannan Isles mystery (transcript)
    publisher: National Library of Scotland
    url: https://nls.uk/exhibitions/eca-2020/background/flannan-isles-mystery-transcript
  - title: Flannan Isles Keeper
    publisher: Breasclete community website
    url: http://www.breasclete.com/our-area/flannan-isles-keeper/
  - title: The Vanishing Lighthousemen of Eilean Mór (summary)
    publisher: Mike Dash
    url: http://www.mikedash.com/extras/forteana/eilean
  - title: "Back in the Day: Flannan Isles mystery"
    publisher: The National
    url: https://www.thenational.scot/news/15216102.back-in-the-day-flannan-isles-mystery-gothic-horror-at-its-best/
  - title: Flannan Isles lighthouse
    publisher: Bob Schrage, Lighthouses of the Outer Hebrides
    url: https://www.enschrage.nl/lh/hebrides/hebrides_outer/flannan_isles.html
credits: The story, translations and illustrations are model-made and await an editor’s check.
