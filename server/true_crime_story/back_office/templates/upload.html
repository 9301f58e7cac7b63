{% extends "layout.html" %}
{% from "macros.html" import render_local_time %}
{% set section = "upload" %}
{% set max_size = limits.format_size(limits.MAX_ARCHIVE_SIZE) %}
{% block title %}Upload{% endblock %}
{% block content %}
  <div class="stack loose">
    <header class="stack tight">
      <h1>Upload</h1>
      <p class="muted">You’ll see every problem and every change before anything is saved.</p>
    </header>
    {% if pending_uploads %}
      <section class="card stack">
        <h2>Not saved yet</h2>
        <ul class="divided">
          {% for upload in pending_uploads %}
            <li class="row spread">
              <a href="/editor/uploads/{{ upload.id }}">{{ upload.file_name }}</a>
              <span class="small muted">Kept until {{ render_local_time(upload.expires_at, "full") }}</span>
            </li>
          {% endfor %}
        </ul>
      </section>
    {% endif %}
    <div class="columns">
      <form class="card stack" method="post" action="/editor/uploads" enctype="multipart/form-data" data-upload
        data-max-size="{{ limits.MAX_ARCHIVE_SIZE }}"
        data-size-error="This ZIP is larger than {{ max_size }}. Upload the audio separately, one language at a time.">
        {{ render_csrf_field() }}
        <div class="banner error" role="alert" data-error {% if not problems %}hidden{% endif %}>
          {{ render_icon("circle-alert") }}
          <div>{% for problem in problems %}<p><code>{{ problem.path }}</code>: {{ problem.message }}</p>{% endfor %}</div>
        </div>
        <div class="field">
          <label for="slug">Case</label>
          <select id="slug" name="slug">
            <option value="">A new case</option>
            {% for slug, title in titles_by_slug.items() %}
              <option value="{{ slug }}" {% if slug == selected_slug %}selected{% endif %}>{{ title }}</option>
            {% endfor %}
          </select>
          <p class="small muted">Choose an existing case to correct it, or to add a language or audio.</p>
        </div>
        <div class="drop-zone">
          {{ render_icon("file-archive") }}
          <strong data-file-name>Drop a ZIP here, or click to choose one</strong>
          <span class="small muted">Up to {{ max_size }} and {{ limits.MAX_FILE_COUNT | format_count("file") }}</span>
          <input name="archive" type="file" accept=".zip" aria-label="ZIP file" required>
        </div>
        <div class="stack tight" data-progress hidden>
          <progress value="0" max="100" aria-label="Upload progress"></progress>
          <p class="small muted" role="status">Uploading…</p>
        </div>
        <button class="button primary">Upload and check</button>
      </form>
      <aside class="card stack">
        <h2>What goes in the ZIP</h2>
        <pre>case.yaml
illustrations/cover.svg
en/case.yaml
en/01-first-chapter.md
ar/  de/  ja/  ru/
audio/en/ada/01.mp3</pre>
        <p class="small muted">Zip the whole case’s folder, or only one language’s folder, or only the <code>audio</code> folder. English is required; the other languages and audio can follow later.</p>
        <a class="button" href="/editor/template">{{ render_icon("download") }} Download the template</a>
      </aside>
    </div>
  </div>
{% endblock %}
