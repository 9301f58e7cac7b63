{% extends "layout.html" %}
{% block title %}{{ case.title }}{% endblock %}
{% block metadata %}
<meta name="description" content="{{ case.summary }}">
<link rel="canonical" href="{{ page_url }}">
<meta property="og:type" content="article">
<meta property="og:site_name" content="True Crime Story">
<meta property="og:title" content="{{ case.title }}">
<meta property="og:description" content="{{ case.summary }}">
<meta property="og:url" content="{{ page_url }}">
<meta property="og:image" content="{{ image_url }}">
<meta property="og:image:type" content="image/jpeg">
<meta property="og:image:width" content="{{ image_width }}">
<meta property="og:image:height" content="{{ image_height }}">
<meta property="og:image:alt" content="{{ case.cover_illustration.alt }}">
<meta name="twitter:card" content="summary_large_image">
{% endblock %}
{% block content %}
{% set cover = case.cover_illustration %}
<article class="case">
  <img class="cover" src="{{ cover.image_url }}" width="{{ cover.width }}" height="{{ cover.height }}" alt="{{ cover.alt }}" lang="{{ case.language }}">
  <div class="stack">
    <p class="eyebrow">{{ texts.case_number.format(number=case_number) }} · {{ texts.reading_time.format(minutes=case.reading_minutes) }}</p>
    {% if case.language != language %}
    <p class="note small">{{ texts.english_only }}</p>
    {% endif %}
    <div class="stack" lang="{{ case.language }}" dir="{{ case.language.direction }}">
      <h1>{{ case.title }}</h1>
      <p class="muted">{{ case.location }} · {{ case.year }}</p>
      <p class="summary">{{ case.summary }}</p>
    </div>
    <div class="row actions">
      <a class="button primary" href="truecrimestory://case/{{ case.id }}">{{ texts.open_in_app }}</a>
      {% include "store_links.html" %}
    </div>
    <p class="muted small">{{ texts.tagline }}</p>
    <h2 class="eyebrow contents-heading">{{ texts.chapters }}</h2>
    <ol class="chapters" lang="{{ case.language }}" dir="{{ case.language.direction }}">
      {% for chapter in case.chapters %}
      <li>{{ chapter.title }}</li>
      {% endfor %}
    </ol>
  </div>
</article>
{% endblock %}
