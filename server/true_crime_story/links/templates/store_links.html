{% if app_store_url %}
<a class="button" href="{{ app_store_url }}">{{ texts.app_store }}</a>
{% endif %}
{% if android_package_name %}
<a class="button" href="https://play.google.com/store/apps/details?id={{ android_package_name | urlencode }}">{{ texts.google_play }}</a>
{% endif %}
