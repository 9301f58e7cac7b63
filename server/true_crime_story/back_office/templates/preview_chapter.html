{% extends "preview_layout.html" %}
{% block preview %}
  <div class="row spread">
    <p class="small muted">
      {{ chapter.reading_minutes }} min · {{ "Free for guests" if chapter.index < case.free_chapter_count else "Needs an account" }}
      {% if not chapter.audio %} · No audio{% endif %}
    </p>
    {{ render_edit_link(path, "Correct this chapter") }}
  </div>
  {% if chapter.audio %}
    <section class="card stack" aria-label="Audio">
      {% for audio in chapter.audio %}
        <div class="stack tight">
          <p id="voice-{{ loop.index }}">{{ render_icon("headphones") }} <bdi>{{ audio.voice_name }}</bdi></p>
          <audio controls preload="metadata" aria-labelledby="voice-{{ loop.index }}"
            src="{{ case_url }}/preview/{{ language }}{{ section_path }}/audio/{{ audio.voice_id }}"></audio>
        </div>
      {% endfor %}
    </section>
  {% endif %}
  <article class="story stack" {{ render_language_attributes(language) }}>
    <header class="stack tight">
      <p class="eyebrow" lang="en">Chapter {{ chapter.index + 1 }}</p>
      <h1>{{ chapter.title }}</h1>
    </header>
    {% for block in chapter.body %}
      {# The importer builds `html` from escaped text and em, strong and br elements. #}
      {% set html = block.html | safe %}
      {% if block.kind == "illustration" %}
        {% set illustration = chapter.illustrations[block.illustrationIndex] %}
        <figure>
          <img src="{{ illustration.imageUrl }}" alt="{{ illustration.alt }}" width="{{ illustration.width }}" height="{{ illustration.height }}">
          {% if illustration.caption %}<figcaption>{{ illustration.caption }}</figcaption>{% endif %}
        </figure>
      {% elif block.kind == "file_note" %}
        <div class="file-note" role="note">
          <p class="eyebrow" lang="en">{{ render_icon("paperclip") }} File note</p>
          <p>{{ html }}</p>
        </div>
      {% elif block.kind == "heading" %}
        <h2>{{ html }}</h2>
      {% elif block.kind == "quote" %}
        <blockquote>{{ html }}</blockquote>
      {% elif block.kind == "divider" %}
        <hr>
      {% else %}
        <p>{{ block.listMarker or "" }} {{ html }}</p>
      {% endif %}
    {% endfor %}
  </article>
{% endblock %}
