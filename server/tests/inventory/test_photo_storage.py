import pytest
from PIL import ExifTags, Image

from lotlantern.inventory.errors import InvalidPhotoError
from lotlantern.inventory.photos.storage import build_relative_path, store_photo
from tests.inventory.factories import build_image


def store_and_open(directory, data, size="gallery"):
    with Image.open(directory / build_relative_path(store_photo(directory, data), size)) as image:
        image.load()
        return image


@pytest.mark.parametrize(("size", "expected"), [("gallery", (1600, 1200)), ("card", (900, 675))])
def test_photo_is_scaled_down(tmp_path, size, expected):
    assert store_and_open(tmp_path, build_image(size=(4000, 3000)), size).size == expected


def test_photo_is_turned_upright_and_loses_its_metadata(tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    image = store_and_open(tmp_path, build_image(size=(64, 48), exif=exif, comment="private"))

    assert image.size == (48, 64)
    assert image.info.keys().isdisjoint({"exif", "comment"})


def test_transparent_pixels_become_white(tmp_path):
    data = build_image((0, 0, 0, 0), image_format="PNG", mode="RGBA")

    assert store_and_open(tmp_path, data).getpixel((0, 0)) == (255, 255, 255)


def test_name_depends_on_the_content_only(tmp_path):
    names = [store_photo(tmp_path, build_image(color)) for color in ("red", "red", "blue")]

    assert names[0] == names[1] != names[2]


@pytest.mark.parametrize(
    "data",
    [b"", b"<svg/>", build_image(image_format="TIFF"), build_image(size=(800, 600))[:2000]],
    ids=["empty", "SVG", "TIFF", "truncated"],
)
def test_other_files_are_rejected(tmp_path, data):
    with pytest.raises(InvalidPhotoError, match="not a readable"):
        store_photo(tmp_path, data)


def test_image_with_too_many_pixels_is_rejected(tmp_path):
    with pytest.raises(InvalidPhotoError, match="50,000,000 pixels"):
        store_photo(tmp_path, build_image(0, (8000, 7000), "PNG", mode="1"))
