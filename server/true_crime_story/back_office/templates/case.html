{% extends "layout.html" %}
{% from "macros.html" import render_back_link, render_local_time, render_status %}
{% set case = overview.case %}
{% set case_url = "/editor/cases/" ~ case.slug %}

{% macro render_presence(is_present, is_optional=false) %}
  {% if is_present %}
    <td class="present">{{ render_icon("check") }} Ready</td>
  {% else %}
    <td class="{{ 'muted' if is_optional else 'missing' }}">{{ render_icon("minus") }} Missing</td>
  {% endif %}
{% endmacro %}

{% block title %}{{ overview.english.title }}{% endblock %}
{% block content %}
  <div class="stack">
    {% if error %}{% call render_banner("error") %}{{ error }}{% endcall %}{% endif %}
    {{ render_back_link("/editor/", "Calendar") }}
    <div class="stack loose">
      <header class="case-header">
        <img class="cover" src="{{ overview.english.cover_illustration.thumbnailUrl }}" alt="">
        <div class="stack">
          <div class="stack tight">
            <p class="eyebrow">{{ overview.english.location }}, {{ case.year }}</p>
            <h1>{{ overview.english.title }}</h1>
            <p class="muted">{{ overview.english.summary }}</p>
          </div>
          <div class="row">
            <a class="button" href="{{ case_url }}/preview/en">{{ render_icon("book-open") }} Preview and correct</a>
            <a class="button" href="/editor/uploads?slug={{ case.slug }}">{{ render_icon("upload") }} Upload files</a>
            <a class="button" href="{{ case_url }}/download">{{ render_icon("download") }} Download ZIP</a>
          </div>
        </div>
      </header>

      <div class="columns">
        <div class="stack">
          <section class="card stack">
            <h2 id="languages">Languages</h2>
            <div class="table-scroll" role="region" aria-labelledby="languages" tabindex="0">
              <table>
                <thead><tr><th>Language</th><th>Text</th><th>Case file</th><th>Verdict labels</th><th>Audio</th></tr></thead>
                <tbody>
                  {% for language, coverage in overview.coverage_by_language.items() %}
                    <tr>
                      <th scope="row"><a href="{{ case_url }}/preview/{{ language }}">{{ LANGUAGE_NAMES[language] }}</a></th>
                      {{ render_presence(coverage.has_text) }}
                      {{ render_presence(coverage.has_case_file) }}
                      {{ render_presence(coverage.has_verdict_labels) }}
                      {{ render_presence(coverage.has_audio, is_optional=true) }}
                    </tr>
                  {% endfor %}
                </tbody>
              </table>
            </div>
            <p class="small muted">Readers get English where text is missing. Audio is ready when every chapter has it.</p>
          </section>

          <section class="card stack">
            <div class="row spread">
              <h2>Verdict</h2>
              <a class="button" href="{{ case_url }}/verdict">{{ render_icon("pencil") }} {{ "Edit options" if case.verdict_options else "Define options" }}</a>
            </div>
            {% if case.verdict_options %}<h3>{{ overview.english.verdict_question }}</h3>{% endif %}
            {% for option in case.verdict_options %}
              {% set vote_count = vote_counts.get(option.id, 0) %}
              <div class="stack tight">
                <p class="row spread">
                  {{ option.labels_by_language.en }}
                  {% if overview.status == "released" %}<span class="small muted">{{ vote_count | format_count("vote") }}</span>{% endif %}
                </p>
                {% if overview.status == "released" %}
                  <progress value="{{ vote_count }}" max="{{ overview.vote_count or 1 }}" aria-hidden="true"></progress>
                {% endif %}
              </div>
            {% else %}
              <p class="muted">No options yet. Readers vote on what happened, so a case needs at least two.</p>
            {% endfor %}
          </section>
        </div>

        <div class="stack">
          {% include "case_release.html" %}
          <section class="card">
            <h2>History</h2>
            <ol class="divided">
              {% for change, email in history %}
                <li>
                  <p>{{ change.description }}</p>
                  <p class="small muted">{{ render_local_time(change.created_at, "full") }}{% if email %} · {{ email }}{% endif %}</p>
                </li>
              {% else %}
                <li class="muted">No changes yet.</li>
              {% endfor %}
            </ol>
          </section>
        </div>
      </div>
    </div>
  </div>
{% endblock %}
