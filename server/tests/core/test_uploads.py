import io
import re
import struct
import zlib

import pytest
from django.core.files.storage import default_storage
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image
from rest_framework.request import Request
from rest_framework.test import APIRequestFactory

from duly.core import uploads
from duly.core.errors import InvalidInputError
from tests.core.files import PDF_CONTENT, create_upload, encode_image


def store_and_read(content):
    path = uploads.store_image(create_upload(content), directory="photos")
    with default_storage.open(path) as stored:
        return stored.read()


def store_and_open(content):
    return Image.open(io.BytesIO(store_and_read(content)))


def build_png_with_size(width, height):
    """Return a small PNG whose header declares `width` and `height`."""
    png = encode_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_store_image_converts_supported_format_to_jpeg(image_format):
    stored = store_and_open(encode_image(image_format=image_format))

    assert (stored.format, stored.size) == ("JPEG", (40, 30))


def test_store_image_generates_the_name():
    upload = create_upload(encode_image(), name="Sam's passport.html")

    assert re.fullmatch(r"ids/[0-9a-f]{32}\.jpg", uploads.store_image(upload, directory="ids"))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_store_image_applies_exif_orientation(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert store_and_open(encode_image(image_format=image_format, exif=exif)).size == (30, 40)


def test_store_image_removes_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    stored = store_and_read(encode_image(exif=exif, comment="private", xmp=b"private") + b"private")

    assert b"private" not in stored


def test_store_image_draws_transparency_as_white():
    transparent = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert store_and_open(transparent).getpixel((4, 4)) == (255, 255, 255)


def test_store_image_keeps_the_brightness_of_16_bit_greyscale():
    grey = encode_image(Image.new("I;16", (8, 8), 128 * 256), "PNG")

    assert store_and_open(grey).getpixel((4, 4)) == (128, 128, 128)


def test_store_measured_image_returns_the_reduced_dimensions():
    upload = create_upload(encode_image(Image.new("RGB", (6144, 100))))

    stored = uploads.store_measured_image(upload, directory="photos")

    assert (stored.width, stored.height) == (3072, 50)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", PDF_CONTENT, encode_image(image_format="GIF"), encode_image()[:-20]],
    ids=["empty", "svg", "pdf", "gif", "truncated"],
)
def test_store_image_rejects_other_content(content):
    with pytest.raises(uploads.InvalidImageError):
        store_and_read(content)


@pytest.mark.parametrize("size", [(10_000, 5_001), (100_000, 100_000)])
def test_store_image_rejects_too_many_pixels_from_the_header(size):
    with pytest.raises(uploads.TooManyPixelsError):
        store_and_read(build_png_with_size(*size))


def test_store_image_accepts_the_pixel_limit(settings):
    settings.MAX_IMAGE_PIXELS = 40 * 30

    assert store_and_open(encode_image()).size == (40, 30)


@given(st.sampled_from(["JPEG", "PNG", "WEBP"]), st.integers(0, 700), st.binary(max_size=4))
def test_decode_image_decodes_or_rejects_a_corrupted_file(image_format, offset, replacement):
    content = encode_image(image_format=image_format)
    offset %= len(content)
    try:
        image = uploads.decode_image(content[:offset] + replacement + content[offset + 4 :])
    except InvalidInputError:
        return
    assert image.mode == "RGB"


def test_store_pdf_keeps_a_file_at_the_size_limit_unchanged(settings):
    content = b"%PDF-".ljust(settings.MAX_UPLOAD_BYTES - 5) + b"%%EOF"

    path = uploads.store_pdf(create_upload(content), directory="certificates")

    with default_storage.open(path) as stored:
        assert stored.read() == content


@pytest.mark.parametrize("content", [encode_image(), PDF_CONTENT[:-8]], ids=["jpeg", "truncated"])
def test_store_pdf_rejects_other_content(content):
    with pytest.raises(uploads.InvalidPdfError):
        uploads.store_pdf(create_upload(content, "certificate.pdf"), directory="certificates")


@pytest.mark.parametrize("store", [uploads.store_image, uploads.store_pdf])
def test_one_byte_past_the_size_limit_is_rejected(store, settings):
    with pytest.raises(uploads.FileTooLargeError):
        store(create_upload(bytes(settings.MAX_UPLOAD_BYTES + 1)), directory="files")


def test_upload_parser_rejects_by_content_length():
    http_request = APIRequestFactory().post("/", {"image": create_upload(b"x")}, format="multipart")
    http_request.META["CONTENT_LENGTH"] = str(5 * 1024**3)

    with pytest.raises(uploads.FileTooLargeError):
        Request(http_request, parsers=[uploads.UploadParser()]).data.get("image")
