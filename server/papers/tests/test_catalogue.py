import hashlib
import unicodedata

import pytest
from pytest_django import DjangoAssertNumQueries
from rest_framework.test import APIClient

from papers.models import Status
from papers.tests.factories import create_paper, create_pdf

pytestmark = pytest.mark.django_db


def list_ids(client: APIClient, **parameters: str) -> list[str]:
    return [paper["id"] for paper in client.get("/papers", parameters).json()]


@pytest.fixture
def three_papers() -> None:
    create_paper(id="a", title="국어 영역", category="csat", year=2023, keywords="Language")
    create_paper(id="b", title="English 100% (A)", category="mock", year=2024)
    create_paper(id="c", title="수학\N{ROMAN NUMERAL TWO}", category="mock", year=2023)


def test_catalogue_needs_a_token() -> None:
    assert APIClient().get("/papers").status_code == 401


def test_record_omits_optional_fields_without_a_value(api_client: APIClient) -> None:
    create_paper()

    assert api_client.get("/papers").json() == [
        {
            "id": "paper-1",
            "title": "Korean",
            "category": "csat",
            "year": 2023,
            "questionCount": 3,
            "choiceCount": 5,
            "answerKey": None,
            "fileUrl": "/files/paper-1.pdf",
            "sizeBytes": len(create_pdf()),
            "fileSha256": hashlib.sha256(create_pdf()).hexdigest(),
        }
    ]


@pytest.mark.parametrize(
    ("fields", "name", "expected_value"),
    [
        ({"answer_key": [[1], [2, 4], [0]]}, "answerKey", [1, 2, 0]),
        ({"answer_key": [[1], [2, 4], [0]]}, "acceptedAnswers", [{"questionNumber": 2, "answers": [2, 4]}]),
        ({"question_points": [2, 1.5, 3]}, "questionPoints", [2, 1.5, 3]),
        ({"numeric_question_numbers": [3]}, "numericQuestionNumbers", [3]),
        ({"duration_minutes": 80}, "durationMinutes", 80),
        ({"page_ranges": [[1, 2]]}, "pageRanges", [{"firstPage": 1, "lastPage": 2}]),
    ],
)
def test_record_includes_optional_field(api_client: APIClient, fields: dict, name: str, expected_value: object) -> None:
    create_paper(**fields)

    assert api_client.get("/papers").json()[0][name] == expected_value


def test_drafts_are_not_listed(api_client: APIClient) -> None:
    create_paper(status=Status.DRAFT)

    assert list_ids(api_client) == []


@pytest.mark.usefixtures("three_papers")
def test_empty_filters_list_every_paper_latest_year_first(api_client: APIClient) -> None:
    assert list_ids(api_client, category="", year="", q="") == ["b", "a", "c"]


@pytest.mark.usefixtures("three_papers")
def test_category_and_year_combine(api_client: APIClient) -> None:
    assert list_ids(api_client, category="mock", year="2023") == ["c"]


@pytest.mark.usefixtures("three_papers")
@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("수능", ["a"]),
        ("CSAT", ["a"]),
        ("ENGLISH 모의고사", ["b"]),
        (" 영역  2023 국어", ["a"]),
        ("국어 2024", []),
        ("language", ["a"]),
        ("수학", ["c"]),
        ("수학ii", ["c"]),
        (unicodedata.normalize("NFD", "국어"), ["a"]),
        ("%", ["b"]),
        ("_", []),
    ],
)
def test_search_matches_every_word(api_client: APIClient, query: str, expected_ids: list[str]) -> None:
    assert list_ids(api_client, q=query) == expected_ids


@pytest.mark.parametrize(("name", "value"), [("category", "toeic"), ("year", "last"), ("q", "\0")])
def test_invalid_filter_is_reported_by_name(api_client: APIClient, name: str, value: str) -> None:
    assert list(api_client.get("/papers", {name: value}).json()["fieldErrors"]) == [name]


def test_current_etag_gets_304(api_client: APIClient) -> None:
    etag = api_client.get("/papers")["ETag"]

    assert api_client.get("/papers", headers={"If-None-Match": etag}).status_code == 304


def test_edit_replaces_the_cached_body_and_its_etag(api_client: APIClient) -> None:
    paper = create_paper()
    etag = api_client.get("/papers")["ETag"]

    paper.title = "Corrected"
    paper.save()

    assert api_client.get("/papers", headers={"If-None-Match": etag}).json()[0]["title"] == "Corrected"


def test_deletion_replaces_the_cached_body(api_client: APIClient) -> None:
    older_paper = create_paper(id="a")
    create_paper(id="b")
    list_ids(api_client)

    older_paper.delete()

    assert list_ids(api_client) == ["b"]


def test_cached_request_reads_only_the_token_and_the_table_state(
    api_client: APIClient, django_assert_num_queries: DjangoAssertNumQueries
) -> None:
    create_paper()
    list_ids(api_client)

    with django_assert_num_queries(2):
        list_ids(api_client)
