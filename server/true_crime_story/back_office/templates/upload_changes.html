{% extends "layout.html" %}
{% set section = "upload" %}
{% set upload_url = "/editor/uploads/" ~ upload.id %}
{% set parsed_case, stored_case = review.parsed_case, review.stored_case %}
{% set english = parsed_case.translations["en"] %}
{% set removed_count = review.changes | selectattr("kind", "eq", "removed") | list | length %}

{% macro render_changes() %}
  <ul class="divided">
    {% for change in review.changes %}
      <li class="stack tight">
        <p class="row"><span class="badge {{ change.kind }}">{{ change.kind | capitalize }}</span> <code>{{ change.path }}</code></p>
        {% for line_change in change.line_changes %}
          <div class="line-entry">
            <span class="muted">Line {{ line_change.line }}</span>
            <div class="stack tight">
              {% if line_change.old_text %}<del dir="auto">{{ line_change.old_text }}</del>{% endif %}
              {% if line_change.new_text %}<ins dir="auto">{{ line_change.new_text }}</ins>{% endif %}
            </div>
          </div>
        {% endfor %}
      </li>
    {% endfor %}
  </ul>
{% endmacro %}

{% block title %}Check {{ upload.file_name }}{% endblock %}
{% block content %}
  <div class="narrow stack">
    <header class="stack tight">
      <p class="eyebrow">{{ upload.file_name }}</p>
      <h1>{{ english.manifest.title }}</h1>
      <p class="present">{{ render_icon("circle-check") }} No problems found.</p>
    </header>
    {% if stored_case and review.changes %}
      {% call render_banner("warning") %}
        This {{ "changes" if upload.is_partial else "replaces" }} the existing case <code>{{ stored_case.slug }}</code>{% if removed_count %} and <strong>removes {{ removed_count | format_count("file") }}</strong>{% endif %}.
        {% if review.is_released %}It is released, so readers get the changes at once.{% endif %}
      {% endcall %}
    {% endif %}
    <dl class="card statistics">
      <div><dt>Chapters</dt><dd>{{ english.chapters | length }}</dd></div>
      <div><dt>Languages</dt><dd>{{ parsed_case.translations | length }}</dd></div>
      <div><dt>Illustrations</dt><dd>{{ parsed_case.strokes_by_path | length }}</dd></div>
      <div><dt>Audio files</dt><dd>{{ review.audio_file_count }}</dd></div>
      <div><dt>Verdict options</dt><dd>{{ parsed_case.manifest.verdict_options | length }}</dd></div>
    </dl>
    <section class="card stack tight">
      <h2>What will change</h2>
      {% if not stored_case %}
        <p>A new draft is created. Readers won’t see it until you schedule it and its Friday comes.</p>
        <details><summary>{{ review.changes | length | format_count("file") }} will be added</summary>{{ render_changes() }}</details>
      {% elif review.changes %}
        {{ render_changes() }}
      {% else %}
        <p class="muted">Nothing. These files are the same as the ones in the case.</p>
      {% endif %}
    </section>
    <form class="row action-bar" method="post" action="{{ upload_url }}/confirm">
      {{ render_csrf_field() }}
      <input type="hidden" name="slug" value="{{ parsed_case.manifest.slug }}">
      <input type="hidden" name="revision" value="{{ stored_case.revision if stored_case else 0 }}">
      {% if review.changes %}<button class="button primary">{{ "Save changes" if stored_case else "Save as a draft" }}</button>{% endif %}
      <button class="button quiet" formaction="{{ upload_url }}/discard">Discard</button>
    </form>
  </div>
{% endblock %}
