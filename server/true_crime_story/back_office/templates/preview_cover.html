{% extends "preview_layout.html" %}
{% block preview %}
  <div class="row">
    {{ render_edit_link(language ~ "/case.yaml", "Correct title and summary") }}
    {{ render_edit_link("case.yaml", "Correct year and sources") }}
  </div>
  <article class="story stack loose" {{ render_language_attributes(language) }}>
    <header class="stack">
      <img class="cover" src="{{ translation.cover_illustration.imageUrl }}" alt="{{ translation.cover_illustration.alt }}">
      <p class="eyebrow">{{ translation.location }} · {{ case.year }}</p>
      <h1>{{ translation.title }}</h1>
      <p>{{ translation.summary }}</p>
      {% if translation.content_note %}<p class="small muted">{{ translation.content_note }}</p>{% endif %}
    </header>
    {% if case.verdict_options %}
      <section class="card">
        <h2 dir="auto">{{ translation.verdict_question or english.verdict_question }}</h2>
        <ul class="divided">
          {% for option in case.verdict_options %}
            <li>
              {{ option.labels_by_language.get(language, option.labels_by_language.en) }}
              {% if language not in option.labels_by_language %}<span class="small missing" lang="en">Not translated</span>{% endif %}
            </li>
          {% endfor %}
        </ul>
      </section>
    {% endif %}
    <section class="stack tight">
      <h2 lang="en">Sources and credits</h2>
      {% for source in case.sources %}
        <p class="small" dir="auto">
          {% if source.url %}<a href="{{ source.url }}">{{ source.title }}</a>{% else %}{{ source.title }}{% endif %}
          <span class="muted">· {{ source.publisher }}</span>
        </p>
      {% endfor %}
      <p class="small muted" dir="auto">{{ translation.credits }}</p>
    </section>
  </article>
{% endblock %}
