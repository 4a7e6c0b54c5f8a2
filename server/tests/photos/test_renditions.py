from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.support.payloads import encode_image

RED = pytest.approx((255, 0, 0), abs=12)


@pytest.fixture
def render_photo(client, auth_headers, create_photo):
    def render(content, size="full"):
        response = client.get(f"/photos/{create_photo(content)}?size={size}", headers=auth_headers)
        assert response.mimetype == "image/jpeg"
        return Image.open(BytesIO(response.data))

    return render


@pytest.mark.parametrize(
    ("orientation", "sensor_rotation"),
    [
        (3, Image.Transpose.ROTATE_180),
        (6, Image.Transpose.ROTATE_90),
        (8, Image.Transpose.ROTATE_270),
    ],
)
def test_rotated_photo_is_upright(render_photo, orientation, sensor_rotation):
    upright = Image.new("RGB", (80, 40), "blue")
    upright.paste("red", (0, 0, 40, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    image = render_photo(encode_image(upright.transpose(sensor_rotation), exif=exif))

    assert image.size == (80, 40)
    assert image.getpixel((5, 5)) == RED


@pytest.mark.parametrize("size", ["full", "thumbnail"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_location_and_comments_are_removed(render_photo, image_format, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (53.0, 48.0, 0.0)}
    content = encode_image(None, image_format, exif=exif, xmp=b"<gps/>", comment=b"address")
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    image = render_photo(content, size)

    assert image.info.keys().isdisjoint({"exif", "xmp", "comment"})


def test_color_profile_is_kept(render_photo):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    assert render_photo(encode_image(icc_profile=profile)).info["icc_profile"] == profile


@pytest.mark.parametrize(
    ("source_size", "size", "expected"),
    [
        ((4000, 3000), "full", (1600, 1200)),
        ((4000, 3000), "thumbnail", (640, 480)),
        ((300, 200), "full", (300, 200)),
        ((8000, 1), "full", (1600, 1)),
    ],
)
def test_photo_is_scaled_down_but_never_up(render_photo, source_size, size, expected):
    assert render_photo(encode_image(Image.new("RGB", source_size)), size).size == expected


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
        ("P", (255, 0, 0), "PNG", (255, 0, 0)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
    ],
)
def test_color_mode_is_converted(render_photo, mode, color, image_format, expected):
    image = render_photo(encode_image(Image.new(mode, (16, 16), color), image_format))

    assert image.getpixel((8, 8)) == pytest.approx(expected, abs=4)
