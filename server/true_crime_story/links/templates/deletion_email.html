{% extends "deletion_layout.html" %}
{% block step %}
<h1>{{ texts.deletion_title }}</h1>
<p>{{ texts.deletion_scope }}</p>
<form class="card stack" method="post" action="/delete-account?lang={{ language }}">
  <div class="field">
    <label for="email">{{ texts.email_label }}</label>
    <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" maxlength="320" dir="ltr" required{% if error %} aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error %}
    <p id="error" class="field-error" role="alert">{{ texts[error] }}</p>
    {% endif %}
  </div>
  <button class="button primary">{{ texts.send_code }}</button>
</form>
{% endblock %}
