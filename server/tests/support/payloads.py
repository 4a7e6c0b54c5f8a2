"""Request bodies, and the requests that many tests make."""

from io import BytesIO
from typing import Any
from uuid import uuid4

from flask.testing import FlaskClient
from PIL import Image
from werkzeug.test import TestResponse

Headers = dict[str, str]


def build_listing(**overrides: object) -> dict[str, object]:
    return {
        "commonName": "Guppy",
        "scientificName": "Poecilia reticulata",
        "variant": "Moscow Blue",
        "male": 8,
        "female": 14,
        "unsexed": 0,
        "saleQuantity": None,
        "ageClass": "adult",
        "askingPrice": 6.5,
        "currency": "USD",
        "photoKeys": [],
    } | overrides


def encode_image(
    image: Image.Image | None = None, image_format: str = "JPEG", **options: Any
) -> bytes:
    output = BytesIO()
    (image or Image.linear_gradient("L").convert("RGB")).save(output, image_format, **options)
    return output.getvalue()


def put_listing(
    client: FlaskClient, headers: Headers, group_id: object = None, **overrides: object
) -> TestResponse:
    path = f"/listings/{group_id or uuid4()}"
    return client.put(path, json=build_listing(**overrides), headers=headers)


def upload_photo(
    client: FlaskClient, headers: Headers, content: bytes | None = None, photo_id: object = None
) -> TestResponse:
    file = BytesIO(encode_image() if content is None else content)
    form = {"photoId": str(photo_id or uuid4()), "file": (file, "photo.jpg")}
    return client.post("/photos", data=form, headers=headers)


def get_error(response: TestResponse) -> tuple[int, str]:
    return response.status_code, response.get_json()["code"]
