"""Every route, called by a second account with the first account's ids."""

from uuid import uuid4

import pytest

from tests.support.payloads import get_error, put_listing, upload_photo


@pytest.fixture
def listing(client, auth_headers, create_photo):
    """Yield the first account's listing, and check afterwards that its data is unchanged."""
    key = create_photo()
    listing = put_listing(client, auth_headers, photoKeys=[key]).json
    paths = ["/account", "/listings", "/photos", f"/photos/{key}"]
    expected_bodies = [client.get(path, headers=auth_headers).data for path in paths]
    yield listing
    assert [client.get(path, headers=auth_headers).data for path in paths] == expected_bodies


@pytest.fixture
def other_shop_path(client, other_headers):
    fields = {"shopName": "Other", "shopEnabled": True}
    url = client.patch("/account", json=fields, headers=other_headers).json["shopUrl"]
    return url[url.index("/shop/") :]


@pytest.mark.parametrize("path", ["/listings", "/photos"])
def test_collection_omits_foreign_records(client, other_headers, listing, path):
    assert client.get(path, headers=other_headers).json == []


def test_foreign_group_id_creates_a_separate_listing(client, other_headers, listing):
    response = put_listing(client, other_headers, listing["groupId"], male=1)

    assert response.json["remoteListingId"] != listing["remoteListingId"]


def test_foreign_listing_is_not_deleted(client, other_headers, listing):
    response = client.delete(f"/listings/{listing['remoteListingId']}", headers=other_headers)

    assert response.status_code == 204


def test_new_listing_rejects_a_foreign_photo_key(client, other_headers, listing):
    response = put_listing(client, other_headers, photoKeys=listing["photoKeys"])

    assert get_error(response) == (422, "photo_key_unknown")


def test_existing_listing_rejects_a_foreign_photo_key(client, other_headers, listing):
    group_id = uuid4()
    put_listing(client, other_headers, group_id)

    response = put_listing(client, other_headers, group_id, photoKeys=listing["photoKeys"])

    assert get_error(response) == (422, "photo_key_unknown")


def test_foreign_photo_is_not_served(client, other_headers, listing):
    response = client.get(f"/photos/{listing['photoKeys'][0]}", headers=other_headers)

    assert get_error(response) == (404, "not_found")


def test_foreign_photo_is_not_deleted(client, other_headers, listing):
    response = client.delete(f"/photos/{listing['photoKeys'][0]}", headers=other_headers)

    assert response.status_code == 204


def test_foreign_photo_id_creates_a_separate_photo(client, auth_headers, other_headers, listing):
    (photo,) = client.get("/photos", headers=auth_headers).json

    response = upload_photo(client, other_headers, photo_id=photo["photoId"])

    assert response.json["remoteKey"] != photo["remoteKey"]


def test_account_update_ignores_a_foreign_id(client, auth_headers, other_headers, listing):
    account_id = client.get("/account", headers=auth_headers).json["id"]

    response = client.patch(
        "/account", json={"id": account_id, "shopName": "Other"}, headers=other_headers
    )

    assert response.json["id"] != account_id


@pytest.mark.parametrize("path", ["/account", "/auth/session"])
def test_deletion_leaves_other_accounts(client, other_headers, listing, path):
    assert client.delete(path, headers=other_headers).status_code == 204


def test_public_page_does_not_show_a_foreign_listing(client, other_shop_path, listing):
    assert "Guppy" not in client.get(other_shop_path).text
    assert client.get(f"{other_shop_path}/listings/{listing['remoteListingId']}").status_code == 404


def test_public_page_does_not_serve_a_foreign_photo(client, other_shop_path, listing):
    response = client.get(f"{other_shop_path}/photos/{listing['photoKeys'][0]}/full.jpg")

    assert response.status_code == 404
