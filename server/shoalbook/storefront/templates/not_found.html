{% extends "base.html" %}
{% import "macros.html" as ui %}

{% block title %}Not available{% endblock %}

{% block header %}
  <p class="eyebrow">Stock list</p>
  <h1>{{ shop.shop_name if shop else "Shoalbook" }}</h1>
{% endblock %}

{% block content %}
  {% if shop %}
    {% call ui.render_notice("No longer listed", "These have sold out or been taken off the list.") %}
      <a class="button" href="{{ url_for('.get_shop', slug=shop.shop_slug) }}">See what is available</a>
    {% endcall %}
  {% else %}
    {{ ui.render_notice("This page isn’t available", "Check the link, or ask the breeder whether their page is switched on.") }}
  {% endif %}
{% endblock %}
