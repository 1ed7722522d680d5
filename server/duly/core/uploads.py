"""Checks uploads by their content. The client's file name and content type are ignored."""

import io
from collections.abc import Mapping
from dataclasses import dataclass
from typing import IO, Any

from django.conf import settings
from django.core.files import File
from PIL import Image, ImageOps
from rest_framework.parsers import MultiPartParser

from duly.core.database import release_connection
from duly.core.errors import InvalidInputError, PayloadTooLargeError
from duly.core.storage import save_file

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_STORED_EDGE_PIXELS = 3072
JPEG_QUALITY = 88
PDF_HEADER = b"%PDF-"
PDF_TRAILER = b"%%EOF"
PDF_TRAILER_SEARCH_BYTES = 2048


class FileTooLargeError(PayloadTooLargeError):
    code = "file_too_large"
    message = "That file is too large. The limit is 10 MB."


class TooManyPixelsError(InvalidInputError):
    code = "too_many_pixels"
    message = "That photo is too large. The limit is 50 megapixels."


class InvalidImageError(InvalidInputError):
    code = "invalid_image"
    message = "We couldn't read that photo. Use a JPEG, PNG or WebP image."


class InvalidPdfError(InvalidInputError):
    code = "invalid_pdf"
    message = "That file isn't a complete PDF. Choose another."


class UploadParser(MultiPartParser):
    """Parses a form with one file, and refuses an oversized one before reading it."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        assert parser_context is not None
        content_length = int(parser_context["request"].META["CONTENT_LENGTH"])
        if content_length > settings.MAX_UPLOAD_BYTES + settings.MAX_JSON_BYTES:
            raise FileTooLargeError(f"Content-Length is {content_length}")
        return super().parse(stream, media_type, parser_context)


@dataclass(frozen=True)
class StoredImage:
    path: str
    width: int
    height: int


def store_image(upload: "File[Any]", *, directory: str) -> str:
    """Store `upload` as an upright JPEG without metadata and return its path."""
    return store_measured_image(upload, directory=directory).path


def store_measured_image(upload: "File[Any]", *, directory: str) -> StoredImage:
    """Store `upload` as `store_image` does and return its path with its stored dimensions."""
    release_connection()
    image = decode_image(read_upload(upload))
    encoded = io.BytesIO()
    image.save(encoded, "JPEG", quality=JPEG_QUALITY)
    path = save_file(encoded.getvalue(), directory=directory, extension="jpg")
    return StoredImage(path, image.width, image.height)


def store_pdf(upload: "File[Any]", *, directory: str) -> str:
    """Store `upload` unchanged and return its path. A truncated PDF is refused."""
    release_connection()
    content = read_upload(upload)
    if not content.startswith(PDF_HEADER) or PDF_TRAILER not in content[-PDF_TRAILER_SEARCH_BYTES:]:
        raise InvalidPdfError("upload lacks the PDF header or trailer")
    return save_file(content, directory=directory, extension="pdf")


def read_upload(upload: "File[Any]") -> bytes:
    if upload.size > settings.MAX_UPLOAD_BYTES:
        raise FileTooLargeError(f"upload has {upload.size} bytes")
    return b"".join(upload.chunks())


def decode_image(content: bytes) -> Image.Image:
    """Return the pixels of `content`, upright and at most `MAX_STORED_EDGE_PIXELS` a side."""
    try:
        # `open` reads only the header, so the pixel count is checked before anything is decoded.
        with Image.open(io.BytesIO(content), formats=IMAGE_FORMATS) as source:
            if source.width * source.height > settings.MAX_IMAGE_PIXELS:
                raise TooManyPixelsError(f"image is {source.width} x {source.height}")
            image = source.point(lambda value: value / 256) if source.mode == "I;16" else source
            image = image.convert("RGBA")
            image.thumbnail((MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS))
            return copy_pixels(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(str(error)) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(f"cannot decode image: {type(error).__name__}") from error


def copy_pixels(image: Image.Image) -> Image.Image:
    """Return the RGBA `image` drawn on white. The copy has no transparency and no metadata."""
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    return canvas
