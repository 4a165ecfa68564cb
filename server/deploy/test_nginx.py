"""Needs nginx and openssl on PATH, so it runs only by name: `pytest deploy/test_nginx.py`."""

import ssl
from collections.abc import Iterator

import httpx
import pytest
from pytest_django import Settings

from accounts.models import User
from accounts.tokens import issue_device_token
from deploy.conftest import Deployment
from papers.models import Paper
from papers.tests.factories import create_paper, create_pdf, create_pdf_file

pytestmark = pytest.mark.django_db(transaction=True)

FILE_URL = "/files/paper-1.pdf"
# The first request waits for daphne to import the views.
REQUEST_TIMEOUT_SECONDS = 60


@pytest.fixture(autouse=True)
def published_paper(deployment: Deployment, settings: Settings) -> Paper:
    settings.MEDIA_ROOT = deployment.media_root
    return create_paper()


@pytest.fixture
def https_client(deployment: Deployment, user: User) -> Iterator[httpx.Client]:
    with httpx.Client(
        base_url=deployment.url,
        verify=ssl.create_default_context(cafile=deployment.certificate_path),
        headers={"Authorization": f"Token {issue_device_token(user)}"},
        timeout=REQUEST_TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        yield client


def test_whole_file_is_served_as_a_pdf(https_client: httpx.Client) -> None:
    response = https_client.get(FILE_URL)

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", create_pdf())


def test_download_resumes_with_range_and_if_range(https_client: httpx.Client) -> None:
    first = https_client.get(FILE_URL, headers={"Range": "bytes=0-99"})
    second = https_client.get(FILE_URL, headers={"Range": "bytes=100-", "If-Range": first.headers["ETag"]})

    assert (first.status_code, second.status_code) == (206, 206)
    assert first.content + second.content == create_pdf()


def test_file_replaced_during_a_download_is_sent_whole(https_client: httpx.Client, published_paper: Paper) -> None:
    etag = https_client.get(FILE_URL, headers={"Range": "bytes=0-99"}).headers["ETag"]
    published_paper.file = create_pdf_file(5)
    published_paper.save()

    response = https_client.get(FILE_URL, headers={"Range": "bytes=100-", "If-Range": etag})

    assert (response.status_code, response.content) == (200, create_pdf(5))


def test_range_past_the_end_gets_416(https_client: httpx.Client, published_paper: Paper) -> None:
    assert https_client.get(FILE_URL, headers={"Range": f"bytes={published_paper.size_bytes}-"}).status_code == 416


def test_file_needs_a_token(https_client: httpx.Client) -> None:
    del https_client.headers["Authorization"]

    assert https_client.get(FILE_URL).status_code == 401


def test_internal_location_is_not_public(https_client: httpx.Client, published_paper: Paper) -> None:
    assert https_client.get(f"/protected/{published_paper.file.name}").status_code == 404


def test_compressed_catalogue_revalidates(https_client: httpx.Client) -> None:
    response = https_client.get("/papers")

    assert response.headers["Content-Encoding"] == "gzip"
    assert https_client.get("/papers", headers={"If-None-Match": response.headers["ETag"]}).status_code == 304


def test_body_over_eight_megabytes_is_refused(https_client: httpx.Client) -> None:
    assert https_client.post("/auth/signout", content=bytes(8 * 1024 * 1024 + 1)).status_code == 413
