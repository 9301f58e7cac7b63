{% extends "base.html" %}
{% block language %}{{ language }}{% endblock %}
{% block direction %}{{ language.direction }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/links/static/links.css">
{% block metadata %}{% endblock %}
{% endblock %}
{% block header %}
<header class="masthead"><a href="/latest?lang={{ language }}" lang="en">True Crime Story</a></header>
{% endblock %}
{% block main %}
{% block content required %}{% endblock %}
<footer class="site-footer small">
  <nav class="row" aria-label="{{ texts.languages }}">
    {% for option, option_texts in texts_by_language.items() %}
    <a href="{% block page_path %}{% endblock %}?lang={{ option }}" lang="{{ option }}" hreflang="{{ option }}"{% if option == language %} aria-current="true"{% endif %}>{{ option_texts.language_name }}</a>
    {% endfor %}
  </nav>
  <nav class="row">
    <a href="/terms?lang={{ language }}">{{ texts.terms }}</a>
    <a href="/privacy?lang={{ language }}">{{ texts.privacy }}</a>
    <a href="/delete-account?lang={{ language }}">{{ texts.deletion_title }}</a>
  </nav>
</footer>
{% endblock %}
