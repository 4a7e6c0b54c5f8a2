from io import BytesIO
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image, ImageFile

from shoalbook.errors import ApiError
from shoalbook.photos.images import MAX_BYTE_COUNT, validate_image
from tests.support.concurrency import run_concurrently
from tests.support.environment import create_account
from tests.support.payloads import encode_image, get_error, put_listing, upload_photo

FORMATS = ["JPEG", "PNG", "WEBP"]


def truncate_image(image_format):
    content = encode_image(image_format=image_format)
    return content[: len(content) * 3 // 4]


INVALID_FILES = {
    "empty": (b"", (415, "image_unsupported")),
    "text": (b"not an image", (415, "image_unsupported")),
    "svg": (b"<svg xmlns='http://www.w3.org/2000/svg'/>", (415, "image_unsupported")),
    "gif": (encode_image(image_format="GIF"), (415, "image_unsupported")),
    "truncated jpeg": (truncate_image("JPEG"), (422, "image_corrupt")),
    "truncated png": (truncate_image("PNG"), (422, "image_corrupt")),
    "truncated webp": (truncate_image("WEBP"), (422, "image_corrupt")),
    "one byte too long": (bytes(MAX_BYTE_COUNT + 1), (413, "payload_too_large")),
}


@pytest.mark.parametrize(("content", "expected"), INVALID_FILES.values(), ids=INVALID_FILES)
def test_invalid_file_is_refused_and_not_stored(client, auth_headers, settings, content, expected):
    assert get_error(upload_photo(client, auth_headers, content)) == expected
    assert client.get("/photos", headers=auth_headers).json == []
    assert not settings.media_directory.exists()


def test_oversized_request_is_refused_without_reading_it(client, auth_headers):
    body = BytesIO(bytes(2 * MAX_BYTE_COUNT))

    response = client.post(
        "/photos",
        input_stream=body,
        content_type="multipart/form-data; boundary=x",
        headers=auth_headers,
    )

    assert get_error(response) == (413, "payload_too_large")
    assert body.tell() == 0


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
def test_too_many_pixels_are_refused_without_decoding(client, auth_headers, monkeypatch, size):
    content = encode_image(Image.new("1", size), "PNG", compress_level=1)
    monkeypatch.setattr(ImageFile.ImageFile, "load", lambda _: pytest.fail("image was decoded"))

    assert get_error(upload_photo(client, auth_headers, content)) == (413, "image_too_large")


def test_file_at_the_size_limit_is_accepted(client, auth_headers):
    content = encode_image().ljust(MAX_BYTE_COUNT, b"\0")

    assert upload_photo(client, auth_headers, content).status_code == 200


@given(
    image_format=st.sampled_from(FORMATS), index=st.integers(0, 200), patch=st.binary(max_size=8)
)
def test_damaged_header_is_accepted_or_a_client_error(image_format, index, patch):
    content = bytearray(encode_image(image_format=image_format))
    content[index : index + len(patch)] = patch
    status_code = 200

    try:
        validate_image(bytes(content))
    except ApiError as error:
        status_code = error.status_code

    assert status_code in {200, 413, 415, 422}


def test_missing_file_is_named(client, auth_headers):
    response = client.post("/photos", data={"photoId": str(uuid4())}, headers=auth_headers)

    assert list(response.json["fields"]) == ["file"]


def test_concurrent_uploads_of_one_photo_id_give_one_key(app, auth_headers):
    responses = run_concurrently(
        lambda photo_id: upload_photo(app.test_client(), auth_headers, photo_id=photo_id),
        [uuid4()] * 4,
    )

    assert len({response.json["remoteKey"] for response in responses}) == 1


def test_quota_refuses_new_photos_but_not_repeats(create_test_app):
    app = create_test_app(max_photos_per_account=1)
    client, headers, photo_id = app.test_client(), create_account(app), uuid4()
    upload_photo(client, headers, photo_id=photo_id)

    assert get_error(upload_photo(client, headers)) == (409, "photo_quota_exceeded")
    assert upload_photo(client, headers, photo_id=photo_id).status_code == 200


def test_original_is_not_served(client, auth_headers):
    path = f"/photos/{upload_photo(client, auth_headers).json['remoteKey']}"

    assert get_error(client.get(path, headers=auth_headers)) == (409, "photo_not_ready")
    assert client.get(f"{path}?size=original", headers=auth_headers).status_code == 422


def test_deletion_removes_files_and_listing_references(
    client, auth_headers, create_photo, settings
):
    deleted_key, kept_key = create_photo(), create_photo()
    put_listing(client, auth_headers, photoKeys=[deleted_key, kept_key])

    client.delete(f"/photos/{deleted_key}", headers=auth_headers)

    assert client.get("/listings", headers=auth_headers).json[0]["photoKeys"] == [kept_key]
    assert [path.name for path in settings.media_directory.glob("*/*")] == [kept_key]


def test_unwritable_media_directory_gives_503_and_stores_nothing(client, auth_headers, settings):
    settings.media_directory.touch()

    assert get_error(upload_photo(client, auth_headers)) == (503, "storage_unavailable")
    assert client.get("/photos", headers=auth_headers).json == []


def test_photo_without_its_file_is_not_found(client, auth_headers, settings, create_photo):
    key = create_photo()
    next(settings.media_directory.rglob("full.jpg")).unlink()

    assert get_error(client.get(f"/photos/{key}", headers=auth_headers)) == (404, "not_found")
