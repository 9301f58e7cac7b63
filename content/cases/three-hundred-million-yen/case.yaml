slug: three-hundred-million-yen
year: 1968
free_chapter_count: 2
places:
  - key: prison-wall
    latitude: 35.686
    longitude: 139.473
    is_approximate: true
  - key: bank
    latitude: 35.701
    longitude: 139.480
    is_approximate: true
  - key: temple
    latitude: 35.692
    longitude: 139.471
    is_approximate: true
  - key: estate
    latitude: 35.707
    longitude: 139.503
    is_approximate: true
  - key: vacant-lot
verdict_options: [alone, group, inside-knowledge]
sources:
  - title: 三億円事件“有名すぎるモンタージュ写真”は「犯人に似ていない」
    publisher: Daily Shincho
    url: https://dailyshincho.jp/article/2024/12081104/
  - title: 「3億円事件」発生から50年 時効直前“特捜本部”が勝負をかけた取調室
    publisher: Daily Shincho
    url: https://dailyshincho.jp/article/2018/12110700/
  - title: 「カッコイイ」未曽有の犯罪と時効に向けた刑事の執念
    publisher: Sunday Mainichi
    url: https://weekly-economist.mainichi.jp/articles/20230306/se1/00m/020/003000d
  - title: A report on the 1969 arrest (in Japanese)
    publisher: Bunshun Online
    url: https://bunshun.jp/articles/-/45992
  - title: 発生50年「三億円事件」現場のいま
    publisher: J-Town Net
    url: https://j-town.net/2018/12/29269953.html
  - title: 三億円事件で残された120点に及ぶ「遺留品」
    publisher: Middle Edge
    url: https://middle-edge.jp/articles/5PG9Q
  - title: 3億円事件モンタージュ写真 1人の男性の顔写真をほぼ流用
    publisher: News Post Seven
    url: https://www.news-postseven.com/archives/20140419_251063.html
  - title: 三億円別件逮捕事件
    publisher: Wikipedia
    url: https://ja.wikipedia.org/wiki/%E4%B8%89%E5%84%84%E5%86%86%E5%88%A5%E4%BB%B6%E9%80%AE%E6%8D%95%E4%BA%8B%E4%BB%B6
  - title: 300 million yen robbery
    publisher: Wikipedia
    url: https://en.wikipedia.org/wiki/300_million_yen_robbery
credits: The story, translations and illustrations are model-made and await an editor’s check.
