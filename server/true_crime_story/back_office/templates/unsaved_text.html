{% extends "layout.html" %}
{% set OPEN_CALENDAR = ("/editor/", "Open the calendar in a new tab") %}
{% set heading, explanation, (link_url, link_label) = {
  "signed_out": (
    "You’re signed out",
    "You signed out in another tab, or your session ended. Sign in, open the form again, and paste your text into it.",
    ("/editor/sign-in", "Open sign-in in a new tab"),
  ),
  400: (
    "That didn’t go through",
    "Part of the form was missing, or the text is larger than " ~ limits.format_size(limits.MAX_TEXT_FILE_SIZE) ~ ". Open the form again, and paste in what fits.",
    OPEN_CALENDAR,
  ),
  403: (
    "This form is out of date",
    "You’ve signed in again since you opened it. Open the form again, and paste your text into it.",
    OPEN_CALENDAR,
  ),
  404: (
    "This case or file is gone",
    "It was removed or renamed while you were editing. Paste your text where it now belongs, or into a file on your computer.",
    OPEN_CALENDAR,
  ),
  410: (
    "This upload is closed",
    "It was saved or discarded already, or it has expired. Paste your text into the file on your computer, and upload it again.",
    ("/editor/uploads", "Open Upload in a new tab"),
  ),
}.get(cause, (
  "Something went wrong",
  "Wait a minute, open the form again, and paste your text into it.",
  OPEN_CALENDAR,
)) %}
{% if cause == 410 %}{% set section = "upload" %}{% endif %}
{% block title %}Not saved{% endblock %}
{% block content %}
  <div class="stack" data-unsaved>
    <h1>{{ heading }}</h1>
    {% call render_banner("error") %}
      <strong>Not saved. Your text is below: keep this tab open until you’ve copied it.</strong>
      <p>{{ explanation }}</p>
    {% endcall %}
    <div class="row">
      <a class="button primary" href="{{ link_url }}" target="_blank">{{ link_label }}</a>
    </div>
    {% for label, text in texts_by_label.items() %}
      <div class="field">
        <label for="text-{{ loop.index }}">{{ label }}</label>
        {# The HTML parser drops the line break after the tag, and keeps the text's own first one. #}
        <textarea id="text-{{ loop.index }}" {% if "\n" in text %}class="source-text"{% endif %} dir="auto" readonly>
{{ text }}</textarea>
      </div>
    {% endfor %}
  </div>
{% endblock %}
