{% extends "layout.html" %}
{% from "macros.html" import render_back_link, render_language_attributes %}
{% set case_url = "/editor/cases/" ~ case.slug %}

{% macro render_section_link(path) %}
  <a href="{{ case_url }}/preview/{{ language }}{{ path }}" {% if path == section_path %}aria-current="page"{% endif %}>{{ caller() }}</a>
{% endmacro %}

{% macro render_edit_link(path, label) %}
  <a class="button" href="{{ case_url }}/files/{{ path | urlencode }}">{{ render_icon("pencil") }} {{ label }}</a>
{% endmacro %}

{% block title %}{{ english.title }} in {{ LANGUAGE_NAMES[language] }}{% endblock %}
{% block content %}
  <div class="stack loose">
    <div class="row spread">
      {{ render_back_link(case_url, english.title) }}
      <nav class="tabs" aria-label="Language">
        {% for code, name in LANGUAGE_NAMES.items() %}
          <a href="{{ case_url }}/preview/{{ code }}{{ section_path }}" {% if code == language %}aria-current="true"{% endif %}>{{ name }}</a>
        {% endfor %}
      </nav>
    </div>
    {% if translation %}
      <div class="preview">
        <nav class="card contents" aria-label="Contents">
          {% call render_section_link("") %}{{ render_icon("book-open") }} Cover and verdict{% endcall %}
          {% for chapter in case.chapters if chapter.language == language %}
            {% call render_section_link("/chapters/" ~ loop.index) %}
              <span>{{ "%02d" % loop.index }}</span>
              <bdi lang="{{ language }}">{{ chapter.title }}</bdi>
              {% if chapter.audio %}{{ render_icon("headphones") }}{% endif %}
            {% endcall %}
          {% endfor %}
          {% call render_section_link("/case-file") %}{{ render_icon("file-text") }} Case file{% endcall %}
        </nav>
        <div class="stack loose">{% block preview required %}{% endblock %}</div>
      </div>
    {% else %}
      <div class="panel stack">
        <h1>No {{ LANGUAGE_NAMES[language] }} text yet</h1>
        <p class="muted">Readers get this case in English until you upload a ZIP of its <code>{{ language }}</code> folder.</p>
        <a class="button primary" href="/editor/uploads?slug={{ case.slug }}">Upload {{ LANGUAGE_NAMES[language] }}</a>
      </div>
    {% endif %}
  </div>
{% endblock %}
