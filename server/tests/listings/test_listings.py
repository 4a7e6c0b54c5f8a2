from collections import Counter
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.environment import create_account
from tests.support.payloads import build_listing, get_error, put_listing

GROUP_ID = str(uuid4())


@pytest.fixture
def get_listings(client, auth_headers):
    return lambda: client.get("/listings", headers=auth_headers).json


def test_put_stores_every_field(client, auth_headers, get_listings, create_photo):
    content = build_listing(saleQuantity=5, photoKeys=[create_photo(), create_photo()])

    listing = put_listing(client, auth_headers, GROUP_ID, **content).json

    assert listing.items() >= (content | {"groupId": GROUP_ID}).items()
    assert get_listings() == [listing]


def test_second_put_replaces_the_listing(client, auth_headers, get_listings, create_photo):
    first = put_listing(client, auth_headers, GROUP_ID).json

    second = put_listing(
        client, auth_headers, GROUP_ID, male=7, askingPrice=None, photoKeys=[create_photo()]
    ).json

    assert second["remoteListingId"] == first["remoteListingId"]
    assert second["updatedAt"] != first["updatedAt"]
    assert get_listings() == [second]


def test_concurrent_puts_create_one_listing(app, auth_headers, get_listings):
    responses = run_concurrently(
        lambda male: put_listing(app.test_client(), auth_headers, GROUP_ID, male=male), range(8)
    )

    (listing,) = get_listings()
    assert {response.json["remoteListingId"] for response in responses} == {
        listing["remoteListingId"]
    }


def test_delete_is_idempotent(client, auth_headers, get_listings):
    path = f"/listings/{put_listing(client, auth_headers).json['remoteListingId']}"

    statuses = [client.delete(path, headers=auth_headers).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert get_listings() == []


def test_private_fields_are_not_stored(client, auth_headers, get_listings):
    put_listing(client, auth_headers, costEach=2, notes="private")

    assert get_listings()[0].keys().isdisjoint({"costEach", "notes"})


def test_repeated_photo_key_is_stored_once(client, auth_headers, create_photo):
    key = create_photo()

    assert put_listing(client, auth_headers, photoKeys=[key, key]).json["photoKeys"] == [key]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("commonName", "   "),
        ("commonName", "a" * 201),
        ("variant", "a\x00"),
        ("male", -1),
        ("male", 1.5),
        ("male", True),
        ("male", 2**31),
        ("saleQuantity", 0),
        ("ageClass", "egg"),
        ("askingPrice", -1),
        ("askingPrice", 1e12),
        ("currency", "dollars"),
        ("photoKeys", [str(uuid4()) for _ in range(13)]),
    ],
)
def test_invalid_field_is_named_and_changes_nothing(
    client, auth_headers, get_listings, field, value
):
    listing = put_listing(client, auth_headers, GROUP_ID).json

    response = put_listing(client, auth_headers, GROUP_ID, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["fields"]) == [field]
    assert get_listings() == [listing]


def test_empty_group_is_rejected(client, auth_headers):
    response = put_listing(client, auth_headers, male=0, female=0, unsexed=0)

    assert get_error(response) == (422, "validation_failed")


def test_concurrent_puts_do_not_exceed_the_quota(create_test_app):
    app = create_test_app(max_listings_per_account=3)
    headers = create_account(app)

    responses = run_concurrently(lambda _: put_listing(app.test_client(), headers), range(8))

    assert Counter(response.status_code for response in responses) == {200: 3, 409: 5}


def test_full_account_can_still_update(create_test_app):
    app = create_test_app(max_listings_per_account=1)
    headers = create_account(app)
    put_listing(app.test_client(), headers, GROUP_ID)

    assert put_listing(app.test_client(), headers, GROUP_ID, male=1).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("commonName", "魚" * 120),
        ("scientificName", "é" * 120),
        ("variant", "🐟" * 60),
        ("unsexed", 1_000_000),
        ("saleQuantity", 1_000_000),
        ("askingPrice", 100_000_000),
        ("askingPrice", 99_999_999.999),
    ],
    ids=lambda value: str(value)[:14],
)
def test_largest_value_of_the_app_is_stored(client, auth_headers, field, value):
    """The values are the bounds in lib/domain/limits.ts."""
    put_listing(client, auth_headers, **{field: value})

    assert client.get("/listings", headers=auth_headers).json[0][field] == value
