{% extends "layout.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <form class="panel stack" method="post" action="/editor/sign-in">
    {{ render_csrf_field() }}
    <div class="stack tight">
      <p class="eyebrow">Editors</p>
      <h1>True Crime Story</h1>
      <p class="muted">Sign in to publish cases. We’ll email you a six-digit code.</p>
    </div>
    <div class="field">
      <label for="email">Email address</label>
      <input id="email" name="email" type="email" value="{{ email }}" maxlength="320" autocomplete="email" required autofocus
        {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}>
      {% if error %}<p id="error" class="field-error">Enter a whole address, like name@example.com.</p>{% endif %}
    </div>
    <button class="button primary">Send code</button>
  </form>
{% endblock %}
