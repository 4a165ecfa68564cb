import io
from typing import Any

from django.core.files.base import ContentFile
from pypdf import PaperSize, PdfWriter

from papers.models import Paper, Status


def create_pdf(page_count: int = 2, *, user_password: str | None = None) -> bytes:
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(*PaperSize.A4)
    if user_password is not None:
        writer.encrypt(user_password, owner_password="owner", algorithm="AES-128")
    output = io.BytesIO()
    writer.write(output)
    return output.getvalue()


def create_pdf_file(page_count: int = 2) -> ContentFile:
    return ContentFile(create_pdf(page_count), name="paper.pdf")


def get_paper_fields() -> dict[str, Any]:
    return {
        "id": "paper-1",
        "title": "Korean",
        "category": "csat",
        "year": 2023,
        "question_count": 3,
        "choice_count": 5,
        "status": Status.PUBLISHED,
    }


def create_paper(**fields: Any) -> Paper:
    return Paper.objects.create(**get_paper_fields() | {"file": create_pdf_file()} | fields)
