{% extends "deletion_layout.html" %}
{% block step %}
<h1>{{ texts.deleted_title if was_deleted else texts.no_account_title }}</h1>
<p>{{ texts.deleted_text if was_deleted else texts.no_account_text }}</p>
{% endblock %}
