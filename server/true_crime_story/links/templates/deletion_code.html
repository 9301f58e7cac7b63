{% extends "deletion_layout.html" %}
{% block step %}
<h1>{{ texts.deletion_title }}</h1>
<p>{{ texts.code_sent }} <strong><bdi>{{ email }}</bdi></strong></p>
<form class="card stack" method="post" action="/delete-account/confirm?lang={{ language }}">
  <input type="hidden" name="email" value="{{ email }}">
  <div class="field">
    <label for="code">{{ texts.code_label }}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" dir="ltr" required autofocus{% if error %} aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error %}
    <p id="error" class="field-error" role="alert">{{ texts[error] }}</p>
    {% endif %}
  </div>
  <button class="button primary">{{ texts.confirm_deletion }}</button>
  <a class="button quiet" href="/delete-account?lang={{ language }}">{{ texts.start_again }}</a>
</form>
{% endblock %}
