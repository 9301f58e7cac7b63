{% extends "layout.html" %}
{% set section = "upload" %}
{% set upload_url = "/editor/uploads/" ~ upload.id %}
{% block title %}Problems in {{ upload.file_name }}{% endblock %}
{% block content %}
  <div class="narrow stack">
    <header class="stack tight">
      <p class="eyebrow">{{ upload.file_name }}</p>
      <h1>{{ problems | length | format_count("problem") }} to fix</h1>
      <p class="muted">Nothing is saved yet. Fix text files here, or fix them on your computer and upload again.</p>
    </header>
    {% for group in groups %}
      {% set file_url = upload_url ~ "/files/" ~ group.path | urlencode %}
      <section class="card" aria-labelledby="file-{{ loop.index }}">
        <div class="row spread">
          <h2 id="file-{{ loop.index }}"><code>{{ group.path }}</code></h2>
          {% if group.is_editable %}
            <a class="button" href="{{ file_url }}#line-{{ group.problems[0].line or 1 }}">{{ render_icon("pencil") }} Fix here</a>
          {% elif group.is_removable %}
            <form method="post" action="{{ upload_url }}/omit">
              {{ render_csrf_field() }}
              <button class="button" name="path" value="{{ group.path }}">{{ render_icon("trash-2") }} Leave it out</button>
            </form>
          {% endif %}
        </div>
        <ul class="divided">
          {% for problem in group.problems %}
            <li class="line-entry">
              {% if problem.line and group.is_editable %}
                <a href="{{ file_url }}#line-{{ problem.line }}">Line {{ problem.line }}</a>
              {% else %}
                <span class="muted">{{ "Line %d" % problem.line if problem.line else "File" }}</span>
              {% endif %}
              <span>{{ problem.message }}</span>
            </li>
          {% endfor %}
        </ul>
      </section>
    {% endfor %}
    <form class="row action-bar" method="post" action="{{ upload_url }}/discard">
      {{ render_csrf_field() }}
      <a class="button" href="/editor/uploads?slug={{ upload.target_slug or '' }}">{{ render_icon("upload") }} Upload again</a>
      <button class="button quiet">Discard</button>
    </form>
  </div>
{% endblock %}
