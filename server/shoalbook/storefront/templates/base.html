<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="theme-color" content="#0a3d62">
    <title>{% block title %}{% endblock %}</title>
    <meta property="og:title" content="{{ self.title() }}">
    {% block preview %}{% endblock %}
    <link rel="icon" href="{{ url_for('storefront.static', filename='icon.svg') }}">
    <link rel="stylesheet" href="{{ url_for('storefront.static', filename='shop.css') }}">
  </head>
  <body>
    {% include "symbols.html" %}
    <header class="masthead">
      <div class="container">
        <svg class="shoal" viewBox="0 0 200 80" aria-hidden="true">
          <use href="#fish" x="96" y="26" width="54" height="27"/>
          <use href="#fish" x="158" y="8" width="32" height="16"/>
          <use href="#fish" x="152" y="56" width="38" height="19"/>
          <use href="#fish" x="58" y="6" width="28" height="14"/>
        </svg>
        {% block header %}{% endblock %}
      </div>
    </header>
    <main class="container">{% block content %}{% endblock %}</main>
    <footer>Stock list kept with Shoalbook</footer>
  </body>
</html>
