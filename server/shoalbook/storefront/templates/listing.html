{% extends "base.html" %}
{% import "macros.html" as ui %}

{% block title %}{{ offer.title }} | {{ shop.shop_name }}{% endblock %}

{% block preview %}
  {{ ui.render_link_preview(shop_url, offer.quantity ~ " available", offer.photo_keys | first) }}
{% endblock %}

{% block header %}
  <div class="title-row">
    <a class="round-button" href="{{ url_for('.get_shop', slug=shop.shop_slug) }}" aria-label="All listings">{{ ui.render_icon("back") }}</a>
    <div>
      <p class="eyebrow">{{ shop.shop_name }}</p>
      <h1>{{ offer.title }}</h1>
    </div>
  </div>
{% endblock %}

{% block content %}
  <div class="listing">
    <div class="gallery" role="group" aria-label="Photos" tabindex="0">
      {% for key in offer.photo_keys %}
        <img class="picture" src="{{ ui.get_photo_url(shop, key, 'full') }}" alt="{{ offer.title }}, photo {{ loop.index }} of {{ loop.length }}" loading="{{ 'eager' if loop.first else 'lazy' }}">
      {% else %}
        {{ ui.render_illustration(offer.listing.group_id.int) }}
      {% endfor %}
    </div>
    <div class="stack">
      <section class="card details">
        <div class="terms">{{ ui.render_price(offer) }}{{ ui.render_availability(offer) }}</div>
        {% if offer.listing.scientific_name %}<p class="scientific">{{ offer.listing.scientific_name }}</p>{% endif %}
        {{ ui.render_attributes(offer) }}
      </section>
      {{ ui.render_contact(shop) }}
    </div>
  </div>
{% endblock %}
