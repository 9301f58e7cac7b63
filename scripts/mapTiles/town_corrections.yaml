# Model-made corrections to the GeoNames data, by GeoNames ID.

# Districts and areas that GeoNames lists as towns, and misplaced towns.
excluded:
  - 6853140 # Lesnoy
  - 2783456 # Wondelgem
  - 2797652 # Gentbrugge
  - 2802960 # Auderghem
  - 2802812 # Baasrode
  - 5713759 # Bethany
  - 5734860 # Kenton
  - 5739466 # Maywood Park
  - 5803482 # Mill Plain
  - 5805815 # Orchards
  - 5809333 # Salmon Creek
  - 5814695 # Venersborg
  - 5815605 # West Valley
  - 7289169 # Tri-Cities
  - 8299620 # Isle of Lewis

# Names that are missing, wrong or too long for a label.
names:
  2803448: # Aalst
    ru: Алст
    ja: アールスト
    ar: آلست
  1511954: # Alapayevsk
    de: Alapajewsk
    ja: アラパエフスク
    ar: ألابايفسك
  3373348: # Angra do Heroísmo
    ru: Ангра-ду-Эроишму
    ja: アングラ・ド・エロイズモ
    ar: أنغرا دو هيرويشمو
  2803138: # Antwerp
    ja: アントウェルペン
  2803033: # Asse
    ru: Ассе
    ja: アッセ
    ar: آسه
  5711847: # Astoria
    ru: Астория
    ja: アストリア
    ar: أستوريا
  5786485: # Battle Ground
    ru: Батл-Граунд
  3161732: # Bergen
    ar: بيرغن
  2802154: # Berlare
    ru: Берларе
    ja: ベルラーレ
    ar: بيرلاره
  2802031: # Beveren
    ja: ベーフェレン
    ar: بيفيرن
  2801154: # Braine-l’Alleud
    ja: ブレーヌ＝ラルー
    ar: برين لالو
  5788290: # Brush Prairie
    ru: Браш-Прери
    ja: ブラッシュプレーリー
    ar: براش بريري
  3159576: # Bykle
    ru: Бюкле
    ja: ビュクレ
    ar: بيكله
  569295: # Cheryomukhovo
    en: Cheryomukhovo
    de: Tscherjomuchowo
    ru: Черёмухово
    ja: チェリョムホヴォ
    ar: تشيريوموخوفو
  2799645: # Dendermonde
    ar: دندرموند
  2799496: # Destelbergen
    ja: デステルベルヘン
    ar: ديستلبيرخن
  5793639: # Ellensburg
    ru: Элленсберг
  2929715: # Erding
    ja: エルディング
    ar: إردينغ
  5794242: # Felida
    ru: Фелида
    ja: フェライダ
    ar: فيليدا
  5794559: # Five Corners
    ru: Файв-Корнерс
    ja: ファイブコーナーズ
    ar: فايف كورنرز
  11611632: # Fuchū
    ru: Футю
    ja: 府中市
    ar: فوتشو
  2921039: # Germering
    ja: ゲルメリング
    ar: غيرميرينغ
  2797114: # Grimbergen
    ja: グリムベルゲン
    ar: غريمبرغن
  2796637: # Hamme
    ja: ハンメ
    ar: هامه
  3153623: # Haugesund
    ru: Хёугесунн
    ar: هاوغسوند
  2796153: # Heist-op-den-Berg
    ru: Хейст-оп-ден-Берг
    ja: ヘイスト・オプ・デン・ベルフ
    ar: هايست أوب دن بيرخ
  2795801: # Heusden
    ru: Хёсден
    ja: フースデン
    ar: هوسدن
  2895992: # Ingolstadt
    ar: إنغولشتات
  745044: # Istanbul
    ar: إسطنبول
  1505260: # Ivdel
    en: Ivdel
    de: Iwdel
    ja: イヴデリ
    ar: إيفديل
  5799410: # Kalama
    ru: Калама
    ja: カラマ
    ar: كالاما
  2794802: # Kalken
    ru: Калкен
    ja: カルケン
    ar: كالكن
  11611930: # Kodaira
    ru: Кодайра
    ja: 小平市
    ar: كودايرا
  11612579: # Koganei
    ru: Коганеи
    ja: 小金井市
    ar: كوغاني
  542199: # Krasnoufimsk
    ja: クラスノウフィムスク
    ar: كراسنوفيمسك
  11611617: # Kunitachi
    ru: Кунитати
    ja: 国立市
    ar: كونيتاتشي
  5800069: # La Center
    ru: Ла-Сентер
    ja: ラセンター
    ar: لا سنتر
  2793797: # Laarne
    ru: Ларне
    ja: ラールネ
    ar: لارنه
  2515270: # Las Palmas de Gran Canaria
    en: Las Palmas
    de: Las Palmas
    ru: Лас-Пальмас
    ja: ラス・パルマス
    ar: لاس بالماس
  2793077: # Lede
    ru: Леде
    ja: レーデ
    ar: ليده
  3147822: # Leirvik
    ru: Лейрвик
    ja: レイルヴィーク
    ar: ليرفيك
  2792482: # Leuven
    ar: لوفان
  2792397: # Lier
    ar: لير
  3147441: # Lindås
    ru: Линнос
    ja: リンドース
    ar: ليندوس
  2792235: # Lochristi
    ru: Лохристи
    ja: ロクリスティ
    ar: لوكريستي
  2792196: # Lokeren
    ja: ロケレン
    ar: لوكيرين
  5801617: # Longview
    ru: Лонгвью
  5802570: # Marysville
    ru: Мэрисвилл
    ar: ماريسفيل
  2791537: # Mechelen
    de: Mechelen
    ar: ميخيلين
  2791385: # Melle
    ru: Мелле
    ja: メレ
    ar: ميله
  2791317: # Mere
    ru: Мере
    ja: メーレ
    ar: ميره
  2791315: # Merelbeke
    ja: メレルベーケ
    ar: ميريلبيكه
  2790676: # Mortsel
    ja: モルツェル
    ar: مورتسل
  5804135: # Mount Vista
    ru: Маунт-Виста
    ja: マウントビスタ
    ar: ماونت فيستا
  2866070: # Neuburg an der Donau
    en: Neuburg
    de: Neuburg
    ru: Нойбург
    ja: ノイブルク
    ar: نويبورغ
  5128581: # New York
    de: New York
  2790114: # Ninove
    ja: ニノーフェ
    ar: نينوفه
  520494: # Nizhny Tagil
    de: Nischni Tagil
    ja: ニジニ・タギル
    ar: نيجني تاغيل
  1496476: # Nyagan
    de: Njagan
    ja: ニャガン
    ar: نياغان
  5743753: # Oak Hills
    ru: Ок-Хилс
    ja: オークヒルズ
    ar: أوك هيلز
  3143830: # Odda
    ru: Одда
    ja: オッダ
    ar: أودا
  2789800: # Oostakker
    ru: Остаккер
    ja: オースタッケル
    ar: أوستاكر
  2789771: # Oosterzele
    ru: Остерзеле
    ja: オーステルゼーレ
    ar: أوسترزيله
  1495812: # Ous
    ru: Оус
    ja: オウス
    ar: أوس
  1538634: # Ozersk
    de: Osjorsk
    ja: オジョルスク
    ar: أوزيورسك
  2854386: # Pfaffenhofen an der Ilm
    en: Pfaffenhofen
    de: Pfaffenhofen
    ru: Пфаффенхофен
    ja: プファッフェンホーフェン
    ar: بفافنهوفن
  5746545: # Portland
    ar: بورتلاند
  5808311: # Ridgefield
    ru: Риджфилд
    ja: リッジフィールド
    ar: ريدجفيلد
  5750041: # Saint Helens
    ru: Сент-Хеленс
    ja: セントヘレンズ
    ar: سانت هيلينز
  3492908: # Santo Domingo
    ja: サントドミンゴ
    ar: سانتو دومينغو
  3140056: # Sauda
    ru: Сёуда
    ja: サウダ
    ar: ساودا
  5750663: # Scappoose
    ru: Скаппус
    ja: スキャプース
    ar: سكابوس
  2836084: # Schrobenhausen
    ja: シュローベンハウゼン
  6144312: # Sept-Îles
    ja: セティル
  496275: # Severouralsk
    en: Severouralsk
    de: Sewerouralsk
    ja: セヴェロウラリスク
    ar: سيفيرورالسك
  1492517: # Shadrinsk
    de: Schadrinsk
    ja: シャドリンスク
  5810176: # Shelton
    ru: Шелтон
    ja: シェルトン
    ar: شيلتون
  2786578: # Sint-Niklaas
    ja: シント＝ニクラース
    ar: سينت نيكلاس
  2786559: # Sint-Pieters-Leeuw
    ja: シント＝ピーテルス＝レーウ
    ar: سينت بيترز ليو
  2829457: # Starnberg
    ja: シュタルンベルク
  3137115: # Stavanger
    ar: ستافانغر
  2636790: # Stornoway
    ru: Сторновей
    ja: ストーノウェイ
    ar: ستورنواي
  2530335: # Tangier
    ja: タンジェ
  2530048: # Taourirt
    ru: Таурирт
    ja: タウリルト
    ar: تاوريرت
  1489962: # Tavda
    ja: タヴダ
  1850147: # Tokyo
    ja: 東京
  1488429: # Uray
    de: Urai
    ja: ウライ
    ar: أوراي
  3132644: # Varhaug
    ru: Вархёуг
    ja: ヴァールハウグ
    ar: فارهاوغ
  2817818: # Vaterstetten
    ja: ファーターシュテッテン
    ar: فاترشتيتن
  1487277: # Verkhnyaya Salda
    ja: ヴェルフニャヤ・サルダ
  3131329: # Voss
    ru: Восс
    ja: ヴォス
    ar: فوس
  2784231: # Waasmunster
    ru: Васмюнстер
    ja: ワースムンステル
    ar: فاسمونستر
  2815315: # Waidhofen
    ru: Вайдхофен
    ja: ヴァイトホーフェン
    ar: فايدهوفن
  2784068: # Waregem
    ar: فاريخيم
  2783979: # Watermael-Boitsfort
    de: Watermael-Boitsfort
    ar: واترمال بواتفور
  2783763: # Wetteren
    ja: ウェッテレン
    ar: فيترن
  5816582: # Yacolt
    ru: Яколт
    ja: ヤコルト
    ar: ياكولت
  1486209: # Yekaterinburg
    ar: يكاترينبورغ
  2783310: # Zaventem
    ja: ザヴェンテム
    ar: زافنتم
  2783293: # Zele
    ja: ゼーレ
    ar: زيله
