{% macro render_icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="#{{ name }}"/></svg>
{%- endmacro %}

{% macro format_number(value) %}{{ "{:,}".format(value) }}{% endmacro %}

{% macro get_photo_url(shop, key, size) -%}
  {{ url_for("storefront.get_photo", slug=shop.shop_slug, key=key, size=size) }}
{%- endmacro %}

{% macro render_link_preview(shop_url, description, photo_key) %}
  <meta name="description" property="og:description" content="{{ description }}">
  {% if photo_key %}
    <meta property="og:image" content="{{ shop_url }}/photos/{{ photo_key }}/full.jpg">
  {% endif %}
{% endmacro %}

{% macro render_illustration(seed) %}
  <svg class="picture water-{{ seed % 4 }}" viewBox="0 0 200 150" preserveAspectRatio="xMidYMid slice" aria-hidden="true">
    <path class="light" d="M60 0h26L52 150H8ZM112 0h14l-10 150H84Z"/>
    <use class="plant" href="#plant" x="22" y="48" width="40" height="100"/>
    <use class="plant" href="#plant" x="146" y="76" width="30" height="75"/>
    <path class="gravel" d="M0 138q50-12 100-2t100-4v18H0Z"/>
    <use class="fish" href="#fish" x="72" y="{{ 42 + seed % 13 }}" width="70" height="35"/>
    <use class="light-fish" href="#fish" x="{{ 68 + seed % 37 }}" y="96" width="34" height="17"/>
    <g class="bubbles"><circle cx="150" cy="40" r="3"/><circle cx="157" cy="27" r="2"/></g>
  </svg>
{% endmacro %}

{% macro render_price(offer) %}
  <p class="price">
    {% if offer.price %}<strong>{{ offer.price }}</strong> each{% else %}Ask for a price{% endif %}
  </p>
{% endmacro %}

{% macro render_availability(offer) %}
  <p class="pill available">{{ format_number(offer.quantity) }} available</p>
{% endmacro %}

{% macro render_attributes(offer) %}
  <ul class="pills">
    {% for gender, count in offer.counts.items() %}
      <li class="pill {{ gender }}">
        {%- if count %}{{ format_number(count) }} {{ gender }}{% else %}{{ gender | capitalize }}{% endif -%}
      </li>
    {% endfor %}
    <li class="pill age">{{ offer.listing.age_class | capitalize }}</li>
  </ul>
{% endmacro %}

{% macro render_contact(shop) %}
  {% if shop.contact_line %}
    <section class="card contact">
      <span class="badge">{{ render_icon("message") }}</span>
      <div>
        <h2>Get in touch</h2>
        <p>{{ shop.contact_line | urlize(rel="nofollow noopener") }}</p>
      </div>
    </section>
  {% endif %}
{% endmacro %}

{% macro render_notice(title, text) %}
  <section class="card notice">
    {{ render_illustration(0) }}
    <h2>{{ title }}</h2>
    <p>{{ text }}</p>
    {% if caller %}{{ caller() }}{% endif %}
  </section>
{% endmacro %}
