"""Draws specimen identity photos and certificates."""

import io
import zlib
from datetime import date

from django.core.files.base import ContentFile
from PIL import Image, ImageDraw, ImageFont

INK_COLOR = "#1b2242"
MUTED_COLOR = "#626a8a"
PORTRAIT_COLORS = [
    {"skin": "#8d5a3b", "hair": "#1f1a17", "shirt": "#3445d4"},
    {"skin": "#f0c7a8", "hair": "#c9963f", "shirt": "#1d8a7a"},
    {"skin": "#d2a074", "hair": "#3a2418", "shirt": "#b5483a"},
]


def draw_portrait(full_name: str) -> Image.Image:
    colors = PORTRAIT_COLORS[zlib.crc32(full_name.encode()) % len(PORTRAIT_COLORS)]
    image = Image.new("RGB", (720, 900), "#d9e0ee")
    canvas = ImageDraw.Draw(image)
    canvas.ellipse((50, 650, 670, 1250), fill=colors["shirt"])
    canvas.rounded_rectangle((300, 540, 420, 710), 50, fill=colors["skin"])
    canvas.ellipse((180, 130, 540, 520), fill=colors["hair"])
    canvas.ellipse((205, 215, 515, 615), fill=colors["skin"])
    for left in (285, 405):
        canvas.ellipse((left, 375, left + 30, 405), fill=INK_COLOR)
    canvas.arc((295, 440, 425, 535), 25, 155, fill=INK_COLOR, width=9)
    return image


def draw_selfie(full_name: str) -> "ContentFile[bytes]":
    return encode_image(draw_portrait(full_name), "JPEG")


def draw_id_document(full_name: str, dob: date, nationality: str) -> "ContentFile[bytes]":
    image = Image.new("RGB", (1200, 800), "#b9a48a")
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((50, 50, 1150, 750), 36, fill="#f3f0e6")
    canvas.text((100, 90), "SPECIMEN IDENTITY CARD", INK_COLOR, ImageFont.load_default(48))
    image.paste(draw_portrait(full_name).resize((384, 480)), (100, 200))
    fields = {"Name": full_name, "Date of birth": f"{dob:%d %b %Y}", "Nationality": nationality}
    for index, (label, value) in enumerate(fields.items()):
        top = 220 + index * 150
        canvas.text((540, top), label, MUTED_COLOR, ImageFont.load_default(30))
        canvas.text((540, top + 42), value.upper(), INK_COLOR, ImageFont.load_default(52))
    return encode_image(image, "JPEG")


def draw_certificate(company_name: str, company_number: str, on: date) -> "ContentFile[bytes]":
    image = Image.new("RGB", (1240, 1754), "white")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((70, 70, 1170, 1684), outline=INK_COLOR, width=4)
    canvas.ellipse((520, 200, 720, 400), outline=INK_COLOR, width=10)
    lines = [
        (300, 32, "SPECIMEN"),
        (520, 56, "CERTIFICATE OF INCORPORATION"),
        (600, 40, "OF A PRIVATE LIMITED COMPANY"),
        (760, 36, f"Company number {company_number}"),
        (900, 54, company_name.upper()),
        (1040, 36, f"Incorporated on {on.day} {on:%B %Y}"),
        (1560, 28, "Drawn for development. This is not a legal document."),
    ]
    for top, size, text in lines:
        canvas.text((620, top), text, INK_COLOR, ImageFont.load_default(size), anchor="mm")
    return encode_image(image, "PDF")


def encode_image(image: Image.Image, image_format: str) -> "ContentFile[bytes]":
    output = io.BytesIO()
    image.save(output, image_format, dpi=(150, 150))
    return ContentFile(output.getvalue())
