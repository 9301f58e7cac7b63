{% extends "layout.html" %}
{% from "macros.html" import render_back_link %}
{% if is_upload %}{% set section = "upload" %}{% endif %}
{% block title %}Correct {{ path }}{% endblock %}
{% block content %}
  <form class="stack" method="post" data-guard-changes {% if problems and not is_upload %}data-unsaved{% endif %}>
    {{ render_csrf_field() }}
    {% if not is_upload %}<input type="hidden" name="base_hash" value="{{ base_hash }}">{% endif %}
    {{ render_back_link(parent_url, parent_title) }}
    <h1>{{ "Correct a chapter" if path.endswith(".md") else "Correct a file" }}</h1>
    {% if problems %}
      {% call render_banner("error") %}
        <strong>
          {% if is_upload %}{{ problems | length | format_count("problem") }} in this file{% else %}Not saved yet. Your text is still below.{% endif %}
        </strong>
        {% for problem in problems %}
          <p>
            {% if problem.path != path %}
              <code>{{ problem.path }}</code>
            {% elif problem.line %}
              <a href="#line-{{ problem.line }}">Line {{ problem.line }}</a>
            {% endif %}
            {{ problem.message }}
          </p>
        {% endfor %}
      {% endcall %}
    {% endif %}
    <div class="columns">
      <div class="field">
        <label for="text"><code>{{ path }}</code></label>
        {# The HTML parser drops the line break after the tag, and keeps the text's own first one. #}
        <textarea id="text" class="source-text" name="text" dir="{{ 'rtl' if path.startswith('ar/') and path.endswith('.md') else 'ltr' }}">
{{ text }}</textarea>
      </div>
      <aside class="stack small muted">
        <h2 class="eyebrow">How to write it</h2>
        {% if path.endswith(".md") %}
          <p><code># No Answer</code><br>The first line is the chapter’s title.</p>
          <p><code>*italic*</code> and <code>**bold**</code><br>Leave an empty line between paragraphs.</p>
          <p><code>&gt; [!NOTE]<br>&gt; One coat was left.</code><br>A file note.</p>
          <p><code>![What it shows](../illustrations/coat.svg "Caption")</code><br>An illustration, on a line of its own.</p>
        {% else %}
          <p><code>title: The Dark Light</code><br>Change the text after the colon.</p>
          <p>Keep the spaces at the start of each line as they are.</p>
          <p><code>title: "Flight 305: The Jump"</code><br>Put quotation marks around text that has a colon or a #.</p>
        {% endif %}
      </aside>
    </div>
    <div class="row action-bar">
      <button class="button primary">{{ "Save and check again" if is_upload else "Save" }}</button>
      <a class="button" href="{{ parent_url }}">Cancel</a>
      <span class="small muted">{{ "This changes only your upload." if is_upload else "Readers keep their progress, votes and marked passages." }}</span>
    </div>
  </form>
{% endblock %}
