import math
from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageOps

from surveys import limits
from surveys.errors import InvalidPhoto

THUMBNAIL_SIDE_PX = 480
THUMBNAIL_QUALITY = 80


def create_thumbnail(jpeg: bytes) -> bytes:
    """Decode all of jpeg and return an upright thumbnail, or raise InvalidPhoto."""
    try:
        with Image.open(BytesIO(jpeg), formats=["JPEG"]) as image:
            if max(image.size) > limits.MAX_PHOTO_SIDE_PX:
                raise _build_dimensions_error()
            # verify() checks nothing for JPEG. A scaled decode detects truncation cheaply.
            scale = THUMBNAIL_SIDE_PX / max(image.size)
            image.draft("RGB", (math.ceil(image.width * scale), math.ceil(image.height * scale)))
            thumbnail = image.convert("RGB")
    except Image.DecompressionBombError as error:
        raise _build_dimensions_error() from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhoto from error
    thumbnail.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX))
    # Malformed EXIF raises IndexError, TypeError, struct.error and more; the pixels are valid.
    with suppress(Exception):
        ImageOps.exif_transpose(thumbnail, in_place=True)
    output = BytesIO()
    thumbnail.save(output, "JPEG", quality=THUMBNAIL_QUALITY)
    return output.getvalue()


def _build_dimensions_error() -> InvalidPhoto:
    detail = f"The photo's width and height must not exceed {limits.MAX_PHOTO_SIDE_PX} px."
    return InvalidPhoto(detail, "photo_dimensions_too_large")
