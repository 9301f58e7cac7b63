{% extends "preview_layout.html" %}

{% macro render_section(title, entries) %}
  <section class="card">
    <h2>{{ title }}</h2>
    <ul class="divided">
      {% for entry in entries %}
        <li class="stack tight" {{ render_language_attributes(language if translation.case_file else "en") }}>{{ caller(entry) }}</li>
      {% else %}
        <li class="muted">None yet.</li>
      {% endfor %}
    </ul>
  </section>
{% endmacro %}

{% block preview %}
  {% set case_file = translation.case_file or english.case_file %}
  <div class="row spread">
    <h1>Case file</h1>
    {{ render_edit_link(language ~ "/case.yaml", "Correct the case file") }}
  </div>
  <div class="stack">
    {% if not translation.case_file %}
      {% call render_banner("warning") %}There is no {{ LANGUAGE_NAMES[language] }} case file yet. Readers get this English one.{% endcall %}
    {% endif %}
    {% call(item) render_section("Evidence", case_file.evidence) %}
      <h3>{{ item.title }}</h3>
      <p>{{ item.description }}</p>
    {% endcall %}
    {% call(entry) render_section("Timeline", case_file.timeline) %}
      <p class="eyebrow"><bdi>{{ entry.date }}</bdi></p>
      <p>{{ entry.event }}</p>
    {% endcall %}
    {% call(place) render_section("Places", case_file.places) %}
      <h3>{{ place.name }}</h3>
      {% if place.description %}<p>{{ place.description }}</p>{% endif %}
      <p class="small muted"><bdi lang="en">
        {% if place.latitude is none %}Listed without a pin{% else %}Pin at {{ place.latitude }}, {{ place.longitude }}{{ " (approximate)" if place.isApproximate else "" }}{% endif %}
      </bdi></p>
    {% endcall %}
    {% call(theory) render_section("Theories", case_file.theories) %}
      <h3>{{ theory.title }}</h3>
      <p>{{ theory.summary }}</p>
      {% for point in theory.forPoints %}<p class="small"><bdi class="present" lang="en">For</bdi> · {{ point }}</p>{% endfor %}
      {% for point in theory.againstPoints %}<p class="small"><bdi class="missing" lang="en">Against</bdi> · {{ point }}</p>{% endfor %}
    {% endcall %}
  </div>
{% endblock %}
