{% from "icons.html" import render_icon %}
{% from "macros.html" import render_confirmation, render_csrf_field, render_local_time, render_status with context %}
{% set case = overview.case %}
{% set case_url = "/editor/cases/" ~ case.slug %}

<section class="card stack">
  <div class="row spread"><h2>Release</h2>{{ render_status(overview.status) }}</div>
  {% if case.release_at %}
    <div>
      <h3>Friday {{ case.release_at | format_date }}</h3>
      <p class="small muted">{{ "Opened" if overview.status == "released" else "Opens" }} {{ render_local_time(case.release_at, "release") }}</p>
    </div>
  {% endif %}

  {% if overview.status == "released" %}
    <dl class="statistics">
      <div><dt>Votes</dt><dd>{{ "{:,}".format(overview.vote_count) }}</dd></div>
      <div><dt>Unlocks</dt><dd>{{ "{:,}".format(overview.unlock_count) }}</dd></div>
    </dl>
    <p class="small muted">A released case keeps its date. Corrections reach readers at once.</p>
  {% elif not case.verdict_options %}
    <p class="muted">Readers can’t see a draft. <a href="{{ case_url }}/verdict">Give it verdict options</a>, then choose its Friday here.</p>
  {% else %}
    <form class="stack" method="post" action="{{ case_url }}/schedule">
      {{ render_csrf_field() }}
      <div class="field">
        <label for="friday">{{ "Move to a free Friday" if case.release_at else "Free Friday" }}</label>
        <select id="friday" name="friday" required>
          {% for friday in coming_fridays %}<option value="{{ friday.date() }}">{{ friday | format_date }}</option>{% endfor %}
        </select>
      </div>
      <button class="button {{ '' if case.release_at else 'primary' }}">{{ "Move" if case.release_at else "Schedule" }}</button>
    </form>
    {% if is_current_week_free %}
      <p class="small missing">This week has no case, so you can release this one today.</p>
      <button class="button" popovertarget="release">Release now</button>
      {% call render_confirmation("release", "Release this case now?", case_url ~ "/release", "Release") %}
        Readers get it at once, as this week’s case. You can correct it afterwards, but you can’t take it back.
      {% endcall %}
    {% endif %}
  {% endif %}

  {% if overview.status == "scheduled" %}
    <form class="stack" method="post" action="{{ case_url }}/unschedule">
      {{ render_csrf_field() }}
      <button class="button quiet">Unschedule</button>
    </form>
  {% elif overview.status == "draft" %}
    <button class="button quiet" popovertarget="delete">{{ render_icon("trash-2") }} Delete draft</button>
    {% call render_confirmation("delete", "Delete this draft?", case_url ~ "/delete", "Delete") %}
      Its text, corrections and history are removed for good. Download its ZIP first if you might need it.
    {% endcall %}
  {% endif %}
</section>
