{% extends "layout.html" %}
{% from "macros.html" import render_local_time, render_status %}

{% macro render_case_card(overview) %}
  <article class="card case-card">
    <img class="cover" src="{{ overview.english.cover_illustration.thumbnailUrl }}" alt="" loading="lazy">
    <div class="stack tight">
      <h3><a href="/editor/cases/{{ overview.case.slug }}">{{ overview.english.title }}</a></h3>
      <p class="row small muted">
        {{ render_status(overview.status) }}
        {% if overview.status == "released" %}
          <span>{{ render_icon("scale") }} {{ overview.vote_count | format_count("vote") }}</span>
          <span>{{ render_icon("key-round") }} {{ overview.unlock_count | format_count("unlock") }}</span>
        {% else %}
          {{ overview.english.location }}, {{ overview.case.year }}
        {% endif %}
      </p>
    </div>
    <dl class="coverage">
      {% for language, coverage in overview.coverage_by_language.items() %}
        <div>
          <dt>{{ LANGUAGE_NAMES[language] }}</dt>
          {% if not coverage.has_text %}
            <dd class="missing">No text</dd>
          {% else %}
            {% if coverage.has_case_file and coverage.has_verdict_labels %}
              <dd class="present">{{ render_icon("check") }} Ready</dd>
            {% endif %}
            {% if not coverage.has_case_file %}<dd class="missing">No case file</dd>{% endif %}
            {% if not coverage.has_verdict_labels %}<dd class="missing">No verdict labels</dd>{% endif %}
            {% if not coverage.has_audio %}<dd class="muted">No audio</dd>{% endif %}
          {% endif %}
        </div>
      {% endfor %}
    </dl>
  </article>
{% endmacro %}

{% macro render_week(friday, overview, is_current=false) %}
  <div class="week">
    <p class="week-date">
      {% if is_current %}<span class="eyebrow">This week</span>{% endif %}
      <strong>{{ friday.day }} {{ friday.strftime("%b %Y") }}</strong>
      <span class="small muted">{{ render_local_time(friday, "release") }}</span>
    </p>
    {% if overview %}
      {{ render_case_card(overview) }}
    {% else %}
      <p class="empty">
        <strong class="missing">No case {{ "this week" if is_current else "yet" }}.</strong>
        {% if calendar.drafts %}
          <a href="#drafts">Choose a draft</a> to {{ "release now" if is_current else "schedule" }}.
        {% else %}
          <a href="/editor/uploads">Upload one</a> to {{ "release now" if is_current else "fill this Friday" }}.
        {% endif %}
      </p>
    {% endif %}
  </div>
{% endmacro %}

{% block title %}Calendar{% endblock %}
{% block content %}
  <div class="stack loose">
    <header class="row spread">
      <div class="stack tight">
        <h1>Calendar</h1>
        <p class="muted">One case opens each Friday at 00:00 UTC. Times are shown in your time zone.</p>
      </div>
      <a class="button primary" href="/editor/uploads">{{ render_icon("plus") }} Upload a case</a>
    </header>

    <section class="stack">
      <h2>This week and coming Fridays</h2>
      {% for friday, overview in calendar.overviews_by_friday.items() %}
        {{ render_week(friday, overview, is_current=loop.first) }}
      {% endfor %}
    </section>

    <section id="drafts" class="stack">
      <h2>Drafts</h2>
      {% for overview in calendar.drafts %}
        <div class="week"><p class="muted">No date yet</p>{{ render_case_card(overview) }}</div>
      {% else %}
        <p class="empty">No drafts. A new upload waits here until you give it a Friday.</p>
      {% endfor %}
    </section>

    {% if calendar.earlier_releases %}
      <section id="earlier" class="stack">
        <h2>Released earlier</h2>
        {% if calendar.page_count > 1 %}
          <nav class="tabs" aria-label="Pages of earlier releases, newest first">
            {% for number in range(1, calendar.page_count + 1) %}
              <a href="/editor/?page={{ number }}#earlier" {% if number == calendar.page_number %}aria-current="page"{% endif %}>{{ number }}</a>
            {% endfor %}
          </nav>
        {% endif %}
        {% for overview in calendar.earlier_releases %}
          {{ render_week(overview.case.release_at, overview) }}
        {% endfor %}
      </section>
    {% endif %}
  </div>
{% endblock %}
