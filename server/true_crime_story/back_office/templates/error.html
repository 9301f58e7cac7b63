{% extends "layout.html" %}
{% set heading, explanation = {
  400: ("That didn’t go through", "Part of the form was missing or too long. Go back, check it and send it again."),
  403: ("This form is out of date", "Nothing was changed. Go back, copy anything you typed, and reload the page."),
  404: ("There’s nothing here", "The case or file may have been removed, or the address is mistyped."),
  405: ("There’s nothing here", "This address only receives a form."),
  410: ("This upload is closed", "It was saved or discarded already, or it has expired."),
  429: ("Too many codes", "Use the last code that we sent, or try again in an hour."),
}.get(status, ("Something went wrong", "Nothing was changed. Go back and try again in a minute.")) %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
  <div class="panel stack">
    <p class="eyebrow">Error {{ status }}</p>
    <h1>{{ heading }}</h1>
    <p class="muted">{{ explanation }}</p>
    <a class="button primary" href="/editor/">Go to the calendar</a>
  </div>
{% endblock %}
