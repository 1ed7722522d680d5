"""Builds the files that tests upload."""

import io

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

PDF_CONTENT = (
    b"%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n"
)


def encode_image(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or Image.new("RGB", (40, 30), "navy")).save(output, image_format, **options)
    return output.getvalue()


def create_upload(content, name="upload.jpg"):
    return SimpleUploadedFile(name, content)
