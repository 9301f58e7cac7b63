{% extends "layout.html" %}
{% from "macros.html" import render_back_link, render_language_attributes %}
{% set case_url = "/editor/cases/" ~ case.slug %}

{% macro render_translation_fields(prefix, values, has_focus=false) %}
  <div class="translations">
    {% for language, value in values.items() %}
      {% set name = prefix ~ "-" ~ language %}
      <div class="field">
        <label for="{{ name }}">{{ LANGUAGE_NAMES[language] }}</label>
        <input id="{{ name }}" name="{{ name }}" value="{{ value }}" maxlength="{{ limits.MAX_SHORT_TEXT_LENGTH }}" autocomplete="off"
          {{ render_language_attributes(language) }}
          {% if has_focus and loop.first %} autofocus{% endif %}
          {% if name in errors %} aria-invalid="true" aria-describedby="{{ name }}-error" autofocus{% endif %}>
        {% if name in errors %}<p id="{{ name }}-error" class="field-error">{{ errors[name] }}</p>{% endif %}
      </div>
    {% endfor %}
  </div>
{% endmacro %}

{% macro render_arrange_button(action, icon_name, label, is_disabled) %}
  <button class="button quiet" formaction="{{ case_url }}/verdict/arrange" name="action" value="{{ action }}"
    aria-label="{{ label }}" title="{{ label }}" {% if is_disabled %}disabled{% endif %}>{{ render_icon(icon_name) }}</button>
{% endmacro %}

{% block title %}Verdict of {{ english.title }}{% endblock %}
{% block content %}
  <form class="stack" method="post" action="{{ case_url }}/verdict" data-guard-changes
    {% if errors or focused_index is not none %}data-unsaved{% endif %}>
    {{ render_csrf_field() }}
    <input type="hidden" name="revision" value="{{ revision }}">
    {# Enter activates a form's first button, which must save rather than move an option. #}
    <button class="visually-hidden" tabindex="-1" aria-hidden="true"></button>
    {{ render_back_link(case_url, english.title) }}
    <div class="stack tight">
      <h1>Verdict</h1>
      <p class="muted">Readers choose one option, in this order. English is required, and stands in for a missing translation.</p>
    </div>
    {% for name in ("form", "options") if name in errors %}
      {% call render_banner("error") %}{{ errors[name] }}{% endcall %}
    {% endfor %}

    <section class="card stack" role="group" aria-labelledby="question">
      <h2 id="question">Question</h2>
      {{ render_translation_fields("question", form.questions) }}
    </section>

    {% for option in form.options %}
      {% set vote_count = vote_counts_by_key.get(option.key, 0) %}
      <section class="card stack tight" role="group" aria-labelledby="option-{{ loop.index }}">
        <input type="hidden" name="key" value="{{ option.key }}">
        <div class="row spread">
          <h2 id="option-{{ loop.index }}">Option {{ loop.index }}</h2>
          <div class="row option-actions">
            {% if vote_count %}<span class="small muted">{{ vote_count | format_count("vote") }} · can’t be removed</span>{% endif %}
            {{ render_arrange_button("up:" ~ loop.index0, "arrow-up", "Move up", loop.first) }}
            {{ render_arrange_button("down:" ~ loop.index0, "arrow-down", "Move down", loop.last) }}
            {{ render_arrange_button("remove:" ~ loop.index0, "trash-2", "Remove", vote_count > 0) }}
          </div>
        </div>
        {{ render_translation_fields("label-" ~ loop.index0, option.labels, has_focus=loop.index0 == focused_index) }}
      </section>
    {% endfor %}

    <div class="row action-bar">
      <button class="button primary">Save verdict</button>
      <button class="button" formaction="{{ case_url }}/verdict/arrange" name="action" value="add"
        {% if form.options | length >= limits.MAX_VERDICT_OPTION_COUNT %}disabled{% endif %}>{{ render_icon("plus") }} Add an option</button>
      <a class="button quiet" href="{{ case_url }}">Cancel</a>
    </div>
  </form>
{% endblock %}
