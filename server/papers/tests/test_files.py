from pathlib import Path

import pytest
from django.test import Client
from rest_framework.test import APIClient

from accounts.tests.helpers import advance_clock
from papers.models import Status
from papers.tasks import purge_paper_files
from papers.tests.factories import create_paper, create_pdf, create_pdf_file

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("url", ["/files/paper-1.pdf", "/files/explanations/paper-1.pdf"])
def test_file_needs_a_token(url: str) -> None:
    create_paper(explanation_file=create_pdf_file(1))

    assert APIClient().get(url).status_code == 401


def test_file_is_delegated_to_the_front_server(api_client: APIClient) -> None:
    paper = create_paper()

    response = api_client.get("/files/paper-1.pdf", headers={"Accept": "application/pdf"})

    assert response["X-Accel-Redirect"] == f"/protected/{paper.file.name}"


def test_explanation_url_serves_the_explanation(api_client: APIClient) -> None:
    paper = create_paper(explanation_file=create_pdf_file(1))

    response = api_client.get(api_client.get("/papers").json()[0]["explanationFileUrl"])

    assert response["X-Accel-Redirect"] == f"/protected/{paper.explanation_file.name}"


def test_absent_explanation_is_not_found(api_client: APIClient) -> None:
    create_paper()

    assert api_client.get("/files/explanations/paper-1.pdf").status_code == 404


def test_file_of_a_draft_is_not_found(api_client: APIClient) -> None:
    create_paper(status=Status.DRAFT)

    assert api_client.get("/files/paper-1.pdf").status_code == 404


def test_editor_can_preview_a_draft(admin_client: Client) -> None:
    assert admin_client.get(create_paper(status=Status.DRAFT).file.url).status_code == 200


def test_student_cannot_use_the_preview(api_client: APIClient) -> None:
    assert api_client.get(create_paper().file.url)["Location"].startswith("/admin/login/")


def test_papers_with_the_same_content_share_one_file() -> None:
    assert create_paper(id="a").file.path == create_paper(id="b").file.path


def test_partly_written_file_is_stored_again() -> None:
    path = Path(create_paper(id="a").file.path)
    path.write_bytes(b"%PDF")

    create_paper(id="b")

    assert path.read_bytes() == create_pdf()


def test_purge_deletes_only_unreferenced_files(media_root: Path) -> None:
    paper = create_paper(id="a", explanation_file=create_pdf_file(1))
    create_paper(id="b", file=create_pdf_file(3)).delete()

    with advance_clock(days=2):
        purge_paper_files()

    assert set(map(str, media_root.rglob("*.pdf"))) == {paper.file.path, paper.explanation_file.path}


def test_purge_keeps_a_recent_unreferenced_file() -> None:
    paper = create_paper()
    paper.delete()

    purge_paper_files()

    assert Path(paper.file.path).exists()
