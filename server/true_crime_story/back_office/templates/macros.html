{% from "icons.html" import render_icon %}

{% macro render_csrf_field() %}
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{% macro render_banner(kind) %}
  <div class="banner {{ kind }}" role="{{ 'alert' if kind == 'error' else 'status' }}">
    {{ render_icon("circle-check" if kind == "success" else "circle-alert") }}
    <div>{{ caller() }}</div>
  </div>
{% endmacro %}

{% macro render_back_link(url, label) %}
  <a class="button quiet back-link" href="{{ url }}">{{ render_icon("arrow-left") }} {{ label }}</a>
{% endmacro %}

{% macro render_status(status) %}
  <span class="badge {{ status }}">{{ status | capitalize }}</span>
{% endmacro %}

{# The script replaces the UTC text with the time in the editor's time zone. #}
{% macro render_local_time(moment, format) -%}
  <time datetime="{{ moment.isoformat() }}" data-format="{{ format }}">
    {{- moment.strftime("%a %H:%M UTC" if format == "release" else "%d %b %Y, %H:%M UTC") -}}
  </time>
{%- endmacro %}

{% macro render_language_attributes(language) -%}
  lang="{{ language }}" dir="{{ 'rtl' if language == 'ar' else 'ltr' }}"
{%- endmacro %}

{% macro render_confirmation(id, title, action, button_label) %}
  <dialog id="{{ id }}" popover aria-labelledby="{{ id }}-title">
    <form class="stack" method="post" action="{{ action }}">
      {{ render_csrf_field() }}
      <h2 id="{{ id }}-title">{{ title }}</h2>
      <p>{{ caller() }}</p>
      <div class="row">
        <button class="button primary">{{ button_label }}</button>
        <button class="button" type="button" popovertarget="{{ id }}" popovertargetaction="hide" autofocus>Cancel</button>
      </div>
    </form>
  </dialog>
{% endmacro %}
