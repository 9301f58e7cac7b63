{% extends "layout.html" %}
{% block title %}{{ texts.deletion_title }}{% endblock %}
{% block page_path %}/delete-account{% endblock %}
{% block content %}
<section class="panel stack">
  {% block step required %}{% endblock %}
  <p class="note small">{{ texts.deletion_billing }}</p>
  <p class="muted small">{{ texts.deletion_help }} <a href="mailto:{{ contact_email }}" dir="ltr">{{ contact_email }}</a></p>
</section>
{% endblock %}
