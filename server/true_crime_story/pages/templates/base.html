<!doctype html>
<html lang="{% block language %}en{% endblock %}" dir="{% block direction %}ltr{% endblock %}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#121212">
  <title>{% block title required %}{% endblock %} · True Crime Story</title>
  <link rel="icon" href="/static/favicon.svg">
  <link rel="stylesheet" href="/static/fonts.css">
  <link rel="stylesheet" href="/static/base.css">
  {% block head %}{% endblock %}
</head>
<body>
  {% block header %}{% endblock %}
  <main>{% block main required %}{% endblock %}</main>
</body>
</html>
