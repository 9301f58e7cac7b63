{% extends "layout.html" %}
{% block title %}{{ texts[document_name ~ "_title"] }}{% endblock %}
{% block content %}
{% set publisher %}<bdi>{{ publisher_name }}</bdi>{% endset %}
{% set contact_link %}<a href="mailto:{{ contact_email }}" dir="ltr">{{ contact_email }}</a>{% endset %}
<article class="legal narrow stack">
  <h1>{{ self.title() }}</h1>
  {% include "legal/%s/%s.html" | format(language, document_name) %}
</article>
{% endblock %}
