import pytest
from django.forms import model_to_dict
from django.test import Client
from rest_framework.test import APIClient

from papers.models import Paper, Status
from papers.tests.factories import create_paper, create_pdf, create_pdf_file, get_paper_fields

CHANGE_URL = "/admin/papers/paper/paper-1/change/"


def test_uploaded_file_is_stored_whole(admin_client: Client) -> None:
    admin_client.post("/admin/papers/paper/add/", get_paper_fields() | {"file": create_pdf_file()})

    with Paper.objects.get().file.open() as file:
        assert file.read() == create_pdf()


def test_saving_the_form_unedited_keeps_every_value(admin_client: Client) -> None:
    paper = create_paper(
        answer_key=[[1], [2, 4], [125]], numeric_question_numbers=[3], question_points=[2, 1.5, 3], page_ranges=[[1, 2]]
    )
    initial_values = admin_client.get(CHANGE_URL).context["adminform"].form.initial
    fields = {name: value for name, value in initial_values.items() if value and name != "file"}

    assert admin_client.post(CHANGE_URL, fields).status_code == 302
    assert model_to_dict(Paper.objects.get()) == model_to_dict(paper)


def test_replacing_the_file_updates_the_size(admin_client: Client, api_client: APIClient) -> None:
    create_paper()

    admin_client.post(CHANGE_URL, get_paper_fields() | {"file": create_pdf_file(9)})

    assert api_client.get("/papers").json()[0]["sizeBytes"] == len(create_pdf(9))


def test_key_of_a_published_paper_can_be_corrected(admin_client: Client) -> None:
    create_paper(answer_key=[[1], [2], [3]])

    admin_client.post(CHANGE_URL, get_paper_fields() | {"answer_key": "3 2 1"})

    assert Paper.objects.get().answer_key == [[3], [2], [1]]


def test_file_and_key_of_a_new_draft_can_change_together(admin_client: Client) -> None:
    create_paper(answer_key=[[1], [2], [3]], status=Status.DRAFT)

    admin_client.post(CHANGE_URL, get_paper_fields() | {"file": create_pdf_file(9), "answer_key": "3 2 1"})

    assert Paper.objects.get().answer_key == [[3], [2], [1]]


@pytest.mark.parametrize("fields", [{"answer_key": "3 2 1"}, {"page_ranges": "5-9"}])
def test_file_cannot_change_with_its_description_once_published(admin_client: Client, fields: dict[str, str]) -> None:
    create_paper(status=Status.DRAFT)
    for action in ("publish_papers", "unpublish_papers"):
        admin_client.post("/admin/papers/paper/", {"action": action, "_selected_action": "paper-1"})

    response = admin_client.post(CHANGE_URL, get_paper_fields() | {"file": create_pdf_file(9)} | fields)

    assert "new ID" in response.context["adminform"].form.errors["file"][0]


def test_publish_action_updates_a_cached_catalogue(admin_client: Client, api_client: APIClient) -> None:
    create_paper(status=Status.DRAFT)
    api_client.get("/papers")

    admin_client.post("/admin/papers/paper/", {"action": "publish_papers", "_selected_action": "paper-1"}, follow=True)

    assert len(api_client.get("/papers").json()) == 1
