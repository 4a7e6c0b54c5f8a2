from html import unescape
from uuid import uuid4

import pytest

from shoalbook.storefront.routes import PAGE_SIZE
from tests.support.payloads import put_listing, upload_photo

MARKUP = "\"'><script>alert(1)</script>"


@pytest.fixture
def patch_account(client, auth_headers):
    return lambda **fields: client.patch("/account", json=fields, headers=auth_headers).json


@pytest.fixture
def shop_path(patch_account):
    url = patch_account(shopName="Riverbend", contactLine="By post", shopEnabled=True)["shopUrl"]
    return url.removeprefix("https://shoalbook.example.com")


@pytest.mark.parametrize(
    "expected",
    [
        "Riverbend",
        "By post",
        "Moscow Blue",
        "Poecilia reticulata",
        "$6.50",
        "22 available",
        "8 male",
    ],
)
def test_both_pages_show_the_listing(client, auth_headers, shop_path, expected):
    listing_id = put_listing(client, auth_headers).json["remoteListingId"]

    assert expected in client.get(shop_path).text
    assert expected in client.get(f"{shop_path}/listings/{listing_id}").text


def test_page_follows_a_sale(client, auth_headers, shop_path):
    group_id = put_listing(client, auth_headers).json["groupId"]
    put_listing(client, auth_headers, group_id, male=5)

    response = client.get(shop_path)

    assert "19 available" in response.text
    assert response.headers["Cache-Control"] == "no-cache"


def test_sale_quantity_caps_the_offer_and_hides_the_counts(client, auth_headers, shop_path):
    put_listing(client, auth_headers, saleQuantity=6)

    page = client.get(shop_path).text

    assert "6 available" in page
    assert "14 female" not in page


@pytest.mark.parametrize(
    ("price", "currency", "expected"),
    [
        (1200, "JPY", "¥1,200"),
        (1.25, "KWD", "KWD1.250"),
        (0, "EUR", "€0.00"),
        (None, "USD", "Ask for"),
    ],
)
def test_price_is_formatted_in_its_currency(
    client, auth_headers, shop_path, price, currency, expected
):
    put_listing(client, auth_headers, askingPrice=price, currency=currency)

    assert expected in client.get(shop_path).text


def test_markup_in_any_field_stays_text(
    client, auth_headers, shop_path, patch_account, create_photo
):
    patch_account(shopName=MARKUP, contactLine=f"https://example.com/{MARKUP} {MARKUP}")
    names = dict.fromkeys(["commonName", "scientificName", "variant"], MARKUP)
    listing = put_listing(client, auth_headers, photoKeys=[create_photo()], **names).json

    for suffix in [
        "",
        f"/listings/{listing['remoteListingId']}",
        f"/listings/{uuid4()}",
        f"?q=x{MARKUP}",
    ]:
        page = client.get(shop_path + suffix).text
        assert "<script" not in page
        assert MARKUP in unescape(page)


def test_page_forbids_scripts(client, shop_path):
    assert "default-src 'none'" in client.get(shop_path).headers["Content-Security-Policy"]


def test_page_omits_the_sign_in_email(client, shop_path, patch_account):
    assert patch_account()["email"] not in client.get(shop_path).text


def test_disabling_hides_pages_and_photos(
    client, auth_headers, shop_path, patch_account, create_photo
):
    key = create_photo()
    listing_id = put_listing(client, auth_headers, photoKeys=[key]).json["remoteListingId"]
    paths = [shop_path, f"{shop_path}/listings/{listing_id}", f"{shop_path}/photos/{key}/full.jpg"]
    assert [client.get(path).status_code for path in paths] == [200, 200, 200]

    patch_account(shopEnabled=False)

    assert [client.get(path).status_code for path in paths] == [404, 404, 404]


def test_photo_without_a_listing_is_private(client, shop_path, create_photo):
    assert client.get(f"{shop_path}/photos/{create_photo()}/full.jpg").status_code == 404


def test_unprocessed_photo_is_not_linked(client, auth_headers, shop_path):
    key = upload_photo(client, auth_headers).json["remoteKey"]
    put_listing(client, auth_headers, photoKeys=[key])

    assert key not in client.get(shop_path).text


@pytest.mark.parametrize("slug", ["unknown", "%00", "%ff"])
def test_unknown_shop_is_an_html_404(client, slug):
    response = client.get(f"/shop/{slug}")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_empty_shop_says_so(client, shop_path):
    assert "Nothing for sale right now" in client.get(shop_path).text


def test_search_ignores_case_accents_and_word_order(client, auth_headers, shop_path):
    put_listing(client, auth_headers, commonName="Pleco", variant="Café", male=1)
    put_listing(client, auth_headers)

    page = client.get(f"{shop_path}?q=CAFE+pleco").text

    assert "15 available" in page
    assert "22 available" not in page


def test_listings_are_paginated(client, auth_headers, shop_path):
    for _ in range(PAGE_SIZE + 1):
        put_listing(client, auth_headers)

    pages = [client.get(f"{shop_path}?page={page}").text for page in [1, 2, 99, -1, "x"]]

    counts = [page.count("22 available") for page in pages]
    assert counts == [PAGE_SIZE, 1, 1, PAGE_SIZE, PAGE_SIZE]


def test_stylesheet_is_served(client):
    assert client.get("/shop/_static/shop.css").mimetype == "text/css"


def test_rate_limit_is_an_html_429(create_test_app):
    client = create_test_app(rate_limit_open_routes="1/minute").test_client()
    client.get("/shop/riverbend")

    response = client.get("/shop/riverbend")

    assert (response.status_code, response.mimetype) == (429, "text/html")
