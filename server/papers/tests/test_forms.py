import unicodedata

import pytest
from django.core.files.base import ContentFile

from papers.forms import PaperForm
from papers.tests.factories import create_paper, create_pdf, create_pdf_file, get_paper_fields

pytestmark = pytest.mark.django_db


def create_form(content: bytes | None = None, **fields: object) -> PaperForm:
    return PaperForm(get_paper_fields() | fields, {"file": ContentFile(content or create_pdf(), name="paper.pdf")})


@pytest.mark.parametrize(
    "text", ["①③②", "① ③ ②", "❶❸❷", "1,3,2", "1, 3, 2,", "1 3 2", "1\t3\r\n2", "132", "\uff11\uff0c\uff13\u3000\uff12"]
)
def test_answer_key_is_read_as_people_type_it(text: str) -> None:
    assert create_form(answer_key=text).save().answer_key == [[1], [3], [2]]


@pytest.mark.parametrize("text", ["1 2/4 *", "①②/④*", "1, 4 / 2, *"])
def test_question_can_accept_several_or_all_choices(text: str) -> None:
    assert create_form(answer_key=text, choice_count=4).save().answer_key == [[1], [2, 4], [1, 2, 3, 4]]


def test_numeric_answers_keep_their_digits_together() -> None:
    paper = create_form(answer_key="① 0 125", numeric_question_numbers="2~3").save()

    assert paper.answer_key == [[1], [0], [125]]


def test_numeric_question_cannot_accept_all_choices() -> None:
    form = create_form(answer_key="1 2 *", numeric_question_numbers="3")

    assert "Question 3 is numeric" in form.errors["answer_key"][0]


def test_points_can_be_fractions() -> None:
    assert create_form(question_points="2, 1.5, 3").save().question_points == [2, 1.5, 3]


def test_page_ranges_accept_single_pages_and_any_dash() -> None:
    assert create_form(create_pdf(5), page_ranges="1 \N{EN DASH} 3, 5").save().page_ranges == [[1, 3], [5, 5]]


def test_decomposed_title_is_composed() -> None:
    assert create_form(title=unicodedata.normalize("NFD", "국어")).save().title == "국어"


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("id", "CSAT 2023", "lowercase"),
        ("question_count", 201, "200"),
        ("choice_count", 3, "greater than or equal to 4"),
        ("answer_key", "1 2", "Expected 3 values"),
        ("answer_key", "1 6 2", "question 2 is 6"),
        ("answer_key", "1 0 2", "question 2 is 0"),
        ("answer_key", "1.32E+44", '"1.32E+44" is not an answer'),
        ("question_points", "2 3", "Expected 3 values"),
        ("question_points", "2 0 3", '"0" is not a positive number'),
        ("numeric_question_numbers", "4", "no question 4"),
        ("page_ranges", "1-3", "no page 3"),
        ("page_ranges", "2-1", "count upwards"),
        ("page_ranges", "1-2 2", "overlap"),
        ("page_ranges", "02-Jan", "not a number or a range"),
    ],
)
def test_invalid_value_is_explained_on_its_field(field_name: str, value: object, expected_message: str) -> None:
    assert expected_message in create_form(**{field_name: value}).errors[field_name][0]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"\xff\xd8\xff\xe0 JFIF", "not a PDF", id="jpeg"),
        pytest.param(create_pdf()[:300], "damaged", id="truncated"),
        pytest.param(b"%PDF-1.7 no objects %%EOF", "damaged", id="corrupt"),
        pytest.param(create_pdf(user_password="secret"), "password", id="encrypted"),
        pytest.param(create_pdf(0), "0 pages", id="no pages"),
    ],
)
def test_file_that_the_app_cannot_open_is_refused(content: bytes, expected_message: str) -> None:
    assert expected_message in create_form(content).errors["file"][0]


def test_file_with_only_an_owner_password_is_accepted() -> None:
    assert create_form(create_pdf(user_password="")).is_valid()


def test_validation_leaves_no_stored_file_open() -> None:
    paper = create_paper(explanation_file=create_pdf_file(1))

    assert PaperForm(get_paper_fields() | {"answer_key": "1 2 3"}, instance=paper).is_valid()
    assert (paper.file.closed, paper.explanation_file.closed) == (True, True)


def test_lost_stored_file_is_reported_on_its_field() -> None:
    paper = create_paper()
    paper.file.storage.delete(paper.file.name)

    assert "missing from the storage" in PaperForm(get_paper_fields(), instance=paper).errors["file"][0]
