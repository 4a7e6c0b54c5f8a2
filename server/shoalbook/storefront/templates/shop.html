{% extends "base.html" %}
{% import "macros.html" as ui %}

{% block title %}{{ shop.shop_name }}{% endblock %}

{% block preview %}
  {{ ui.render_link_preview(
    shop_url,
    offers[:5] | map(attribute="title") | join(", ") or "Aquarium stock list",
    offers | map(attribute="photo_keys") | select | map("first") | first,
  ) }}
{% endblock %}

{% block header %}
  <p class="eyebrow">Stock list</p>
  <h1>{{ shop.shop_name }}</h1>
  {% if offers %}
    <dl class="totals">
      <div><dt>Listings</dt><dd>{{ ui.format_number(offers | length) }}</dd></div>
      <div><dt>Available</dt><dd>{{ ui.format_number(offers | sum(attribute="quantity")) }}</dd></div>
      {% set updated_at = offers | map(attribute="listing.updated_at") | max %}
      <div><dt>Updated</dt><dd>{{ updated_at.day }}&nbsp;{{ updated_at.strftime("%b") }}</dd></div>
    </dl>
  {% endif %}
{% endblock %}

{% block content %}
  {{ ui.render_contact(shop) }}

  {% if offers | length > 6 or query %}
    <form class="card search" role="search">
      <input type="search" name="q" value="{{ query }}" maxlength="100" placeholder="Search species or variant" aria-label="Search species or variant">
      <button aria-label="Search">{{ ui.render_icon("search") }}</button>
    </form>
  {% endif %}

  {% if page_offers %}
    <ul class="offers">
      {% for offer in page_offers %}
        <li>
          <a class="card offer" href="{{ url_for('.get_listing', slug=shop.shop_slug, listing_id=offer.listing.remote_listing_id) }}">
            {% if offer.photo_keys %}
              <img class="picture" src="{{ ui.get_photo_url(shop, offer.photo_keys[0], 'thumbnail') }}" alt="" loading="{{ 'lazy' if loop.index > 4 else 'eager' }}">
            {% else %}
              {{ ui.render_illustration(offer.listing.group_id.int) }}
            {% endif %}
            <div class="details">
              <div>
                <h2>{{ offer.listing.common_name }} <span class="variant">{{ offer.listing.variant }}</span></h2>
                {% if offer.listing.scientific_name %}<p class="scientific">{{ offer.listing.scientific_name }}</p>{% endif %}
              </div>
              {{ ui.render_attributes(offer) }}
              <div class="terms">{{ ui.render_price(offer) }}{{ ui.render_availability(offer) }}</div>
            </div>
          </a>
        </li>
      {% endfor %}
    </ul>
  {% elif query %}
    {% call ui.render_notice("No matches", "Nothing here is called “" ~ query ~ "”.") %}
      <a class="button" href="{{ url_for('.get_shop', slug=shop.shop_slug) }}">Show everything</a>
    {% endcall %}
  {% else %}
    {{ ui.render_notice("Nothing for sale right now", "New stock shows here as soon as it is ready.") }}
  {% endif %}

  {% if page_count > 1 %}
    <nav class="pages" aria-label="Pages">
      {% if page > 1 %}<a class="button" rel="prev" href="{{ url_for('.get_shop', slug=shop.shop_slug, q=query or none, page=page - 1) }}">Previous</a>{% endif %}
      <span>Page {{ page }} of {{ page_count }}</span>
      {% if page < page_count %}<a class="button" rel="next" href="{{ url_for('.get_shop', slug=shop.shop_slug, q=query or none, page=page + 1) }}">Next</a>{% endif %}
    </nav>
  {% endif %}
{% endblock %}
