{% extends "base.html" %}
{% import "macros.html" as ui %}

{% block title %}Back shortly{% endblock %}

{% block header %}
  <p class="eyebrow">Stock list</p>
  <h1>Shoalbook</h1>
{% endblock %}

{% block content %}
  {{ ui.render_notice("Back shortly", "This page can’t be shown right now. Try again in a minute.") }}
{% endblock %}
