"""Re-encodes photos and stores them under the hash of their content."""

import hashlib
import io
import os
import secrets
from pathlib import Path
from typing import Literal

from PIL import Image, ImageOps

from lotlantern.inventory.errors import InvalidPhotoError

PhotoSize = Literal["gallery", "card"]

PHOTO_URL_PREFIX = "/photos"
MAX_PHOTO_BYTES = 15_000_000
MAX_PHOTO_PIXELS = 50_000_000
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF")
LONGEST_SIDES: dict[PhotoSize, int] = {"gallery": 1600, "card": 900}
JPEG_QUALITY = 82


def build_relative_path(name: str, size: PhotoSize) -> str:
    return f"{name[:2]}/{name}-{size}.jpg"


def build_photo_url(name: str, size: PhotoSize) -> str:
    return f"{PHOTO_URL_PREFIX}/{build_relative_path(name, size)}"


def touch_photo(photo_directory: Path, name: str) -> bool:
    """Restart the grace period of the photo's files. Return False if they must be stored anew."""
    try:
        for size in LONGEST_SIDES:
            os.utime(photo_directory / build_relative_path(name, size))
    except OSError:
        return False
    return True


def decode_photo(data: bytes) -> Image.Image:
    """Return the upright pixels of `data` on white, at the gallery size, without metadata."""
    if len(data) > MAX_PHOTO_BYTES:
        raise InvalidPhotoError(f"larger than {MAX_PHOTO_BYTES:,} bytes")
    try:
        with Image.open(io.BytesIO(data), formats=PHOTO_FORMATS) as source:
            if source.width * source.height > MAX_PHOTO_PIXELS:
                raise Image.DecompressionBombError
            source.thumbnail((LONGEST_SIDES["gallery"],) * 2)
            upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise InvalidPhotoError(f"larger than {MAX_PHOTO_PIXELS:,} pixels") from error
    except (OSError, ValueError, SyntaxError, RuntimeError) as error:
        raise InvalidPhotoError("not a readable JPEG, PNG, WebP or AVIF image") from error
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def encode_photo(image: Image.Image, size: PhotoSize) -> bytes:
    resized = image.copy()
    resized.thumbnail((LONGEST_SIDES[size],) * 2)
    output = io.BytesIO()
    resized.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def write_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{path.name}.{secrets.token_hex(4)}.tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)


def store_photo(photo_directory: Path, data: bytes) -> str:
    """Write both sizes of the image in `data`, and return the name that they share."""
    image = decode_photo(data)
    contents = {size: encode_photo(image, size) for size in LONGEST_SIDES}
    name = hashlib.sha256(b"".join(contents.values())).hexdigest()[:32]
    for size, content in contents.items():
        write_atomically(photo_directory / build_relative_path(name, size), content)
    return name
