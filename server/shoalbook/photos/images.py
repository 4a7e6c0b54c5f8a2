"""Validates and resizes images."""

from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

from shoalbook.errors import ApiError
from shoalbook.photos.schemas import PhotoSize

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_BYTE_COUNT = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 82

# The longest edge in pixels, in descending order: each rendition is made from the previous one.
RENDITION_EDGES: dict[PhotoSize, int] = {"full": 1600, "thumbnail": 640}

# What Pillow raises for malformed image data.
DECODE_ERRORS = (OSError, SyntaxError, ValueError, EOFError)


def validate_image(content: bytes) -> None:
    """Raise `ApiError` unless `content` is a complete image within the limits."""
    if len(content) > MAX_BYTE_COUNT:
        raise ApiError(413, "payload_too_large", f"file exceeds {MAX_BYTE_COUNT} bytes")
    too_large = ApiError(413, "image_too_large", f"image exceeds {MAX_PIXEL_COUNT} pixels")
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise too_large
            # Only a decode detects a truncated JPEG; `draft` runs it at an eighth of the size.
            if image.draft(None, (1, 1)):
                image.load()
            else:
                image.verify()
    except Image.DecompressionBombError as error:
        raise too_large from error
    except UnidentifiedImageError as error:
        raise ApiError(415, "image_unsupported", "file is not a JPEG, PNG or WebP image") from error
    except DECODE_ERRORS as error:
        raise ApiError(422, "image_corrupt", f"image cannot be decoded: {error}") from error


def fit_size(image: Image.Image, max_edge: int) -> tuple[int, int]:
    """Return the size scaled down to `max_edge`, with each side at least 1 pixel."""
    scale = min(1, max_edge / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit values to 255 instead of scaling them.
        image = image.point(lambda value: value / 257)
    return image.convert("RGBA")


def create_renditions(content: bytes) -> dict[PhotoSize, bytes]:
    """Return upright JPEGs that keep no metadata except the color profile."""
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        source.draft(None, fit_size(source, RENDITION_EDGES["full"]))
        color_profile = source.info.get("icc_profile") if source.mode in ("RGB", "RGBA") else None
        upright = convert_to_rgba(ImageOps.exif_transpose(source))
    # A new image has none of the source's EXIF, XMP or comments, and no transparency.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    renditions = {}
    for size, edge in RENDITION_EDGES.items():
        image = image.resize(fit_size(image, edge), Image.Resampling.LANCZOS, reducing_gap=2)
        output = BytesIO()
        image.save(
            output, "JPEG", quality=JPEG_QUALITY, progressive=True, icc_profile=color_profile
        )
        renditions[size] = output.getvalue()
    return renditions
