import re

import pytest
from sqlalchemy import func, select

from shoalbook.extensions import Base
from tests.support.payloads import get_error, put_listing


@pytest.fixture
def patch_account(client, auth_headers):
    return lambda **fields: client.patch("/account", json=fields, headers=auth_headers)


def test_public_page_starts_disabled(client, auth_headers):
    account = client.get("/account", headers=auth_headers).json

    assert (account["shopEnabled"], account["shopUrl"]) == (False, None)


def test_public_page_needs_a_name(patch_account):
    assert get_error(patch_account(shopName="  ", shopEnabled=True)) == (422, "shop_name_required")


def test_rejected_update_changes_nothing(patch_account):
    patch_account(contactLine="By post", shopEnabled=True)

    assert patch_account().json["contactLine"] == ""


def test_absent_fields_keep_their_values(patch_account):
    patch_account(shopName="Riverbend")

    assert patch_account(contactLine="By post").json["shopName"] == "Riverbend"


@pytest.mark.parametrize(
    ("name", "slug_pattern"),
    [("Zoë's Fish Room!", "zoes-fish-room-[0-9a-f]{6}"), ("めだか屋", "[0-9a-f]{12}")],
)
def test_shop_url_is_derived_from_the_name(patch_account, name, slug_pattern):
    url = patch_account(shopName=name, shopEnabled=True).json["shopUrl"]

    assert re.fullmatch(f"https://shoalbook.example.com/shop/{slug_pattern}", url)


def test_shop_url_survives_a_rename(patch_account):
    url = patch_account(shopName="Riverbend", shopEnabled=True).json["shopUrl"]

    assert patch_account(shopName="Lakeside").json["shopUrl"] == url


def test_deletion_removes_every_row_and_file(client, auth_headers, create_photo, engine, settings):
    put_listing(client, auth_headers, photoKeys=[create_photo()])

    assert client.delete("/account", headers=auth_headers).status_code == 204

    with engine.connect() as connection:
        for table in Base.metadata.sorted_tables:
            assert connection.scalar(select(func.count()).select_from(table)) == 0
    assert list(settings.media_directory.iterdir()) == []
