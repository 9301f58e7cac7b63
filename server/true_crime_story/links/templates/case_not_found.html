{% extends "layout.html" %}
{% block title %}{{ texts.not_found_title }}{% endblock %}
{% block content %}
<section class="panel stack">
  <h1>{{ texts.not_found_title }}</h1>
  <p>{{ texts.not_found_text }}</p>
  <div class="row actions">
    <a class="button primary" href="/latest?lang={{ language }}">{{ texts.latest_case }}</a>
    {% include "store_links.html" %}
  </div>
</section>
{% endblock %}
