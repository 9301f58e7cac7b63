{% extends "base.html" %}
{% from "icons.html" import render_icon %}
{% from "macros.html" import render_banner, render_csrf_field with context %}
{% set NOTICES = {
  "imported": ("success", "The upload is saved."),
  "saved": ("success", "Your changes are saved."),
  "draft": ("success", "The case is a draft again."),
  "scheduled": ("success", "The case is scheduled. It opens by itself on its Friday."),
  "released": ("success", "The case is released. Readers can open it now."),
  "deleted": ("success", "The draft is deleted."),
  "discarded": ("success", "The upload is discarded. Nothing was changed."),
  "outdated": ("warning", "Someone changed this case since you checked the upload. Nothing was saved: look through the changes again."),
} %}

{% block head %}
  <meta name="robots" content="noindex">
  {% for name in ("layout", "cases", "preview", "forms") %}
    <link rel="stylesheet" href="/editor/static/{{ name }}.css">
  {% endfor %}
  <script type="module" src="/editor/static/backOffice.js"></script>
{% endblock %}

{% block header %}
  {% if editor %}
    <header class="top-bar">
      <div class="row">
        <a class="brand" href="/editor/">True Crime Story <span class="eyebrow">Editors</span></a>
        <nav class="tabs" aria-label="Main">
          <a href="/editor/" {% if section is undefined %}aria-current="true"{% endif %}>{{ render_icon("calendar") }} Calendar</a>
          <a href="/editor/uploads" {% if section is defined and section == "upload" %}aria-current="true"{% endif %}>{{ render_icon("upload") }} Upload</a>
        </nav>
        <form class="row" method="post" action="/editor/sign-out">
          {{ render_csrf_field() }}
          <span class="muted small">{{ editor.email }}</span>
          <button class="button quiet">{{ render_icon("log-out") }} Sign out</button>
        </form>
      </div>
    </header>
  {% endif %}
{% endblock %}

{% block main %}
  {% if notice in NOTICES %}
    {% call render_banner(NOTICES[notice][0]) %}{{ NOTICES[notice][1] }}{% endcall %}
  {% endif %}
  {% block content required %}{% endblock %}
{% endblock %}
