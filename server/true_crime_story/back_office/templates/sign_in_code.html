{% extends "layout.html" %}
{% set ERRORS = {
  "invalid_code": "That code doesn’t match. Check the latest email and try again.",
  "code_expired": "That code has expired. Send a new one.",
  "not_editor": "This account isn’t an editor’s. Ask whoever runs the server to add you.",
} %}
{% block title %}Enter your code{% endblock %}
{% block content %}
  <form class="panel stack" method="post" action="/editor/sign-in/code">
    {{ render_csrf_field() }}
    <input type="hidden" name="email" value="{{ email }}">
    <div class="stack tight">
      <p class="eyebrow">True Crime Story · Editors</p>
      <h1>Check your email</h1>
      <p class="muted">If <strong>{{ email }}</strong> belongs to an editor, a code is on its way.</p>
    </div>
    <div class="field">
      <label for="code">Six-digit code</label>
      <input id="code" class="code-input" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus
        {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}>
      {% if error %}<p id="error" class="field-error">{{ ERRORS[error] }}</p>{% endif %}
    </div>
    <button class="button primary">Sign in</button>
    <div class="row spread">
      <a class="button quiet" href="/editor/sign-in">Use another address</a>
      <button class="button quiet" formaction="/editor/sign-in" formnovalidate>Send a new code</button>
    </div>
  </form>
{% endblock %}
