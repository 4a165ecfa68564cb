import io
import unicodedata
from pathlib import Path

import pytest
from django.core.management import CommandError, call_command

from papers.models import Paper, Status
from papers.tests.factories import create_pdf

pytestmark = pytest.mark.django_db

HEADER = "id,title,category,year,question_count,choice_count,file,answer_key"
ROW = "kor,국어,csat,2023,3,5,paper.pdf,①③②"
CATALOGUE = f"{HEADER}\n{ROW}\n"


@pytest.fixture(autouse=True)
def working_directory(tmp_path: Path, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.chdir(tmp_path)
    Path("paper.pdf").write_bytes(create_pdf())


def import_catalogue(text: str, *options: str, file_encoding: str = "utf-8") -> str:
    """Returns the summary line."""
    Path("catalogue.csv").write_bytes(text.encode(file_encoding))
    output = io.StringIO()
    call_command("import_papers", "catalogue.csv", *options, stdout=output)
    return output.getvalue().splitlines()[-1]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CATALOGUE, id="plain"),
        pytest.param("\ufeff" + CATALOGUE.replace("\n", "\r\n"), id="byte order mark and CRLF"),
        pytest.param(CATALOGUE.replace(",", ";"), id="semicolons"),
        pytest.param(CATALOGUE.replace(",", "\t"), id="tabs"),
        pytest.param(CATALOGUE.replace(",", " , "), id="padded cells"),
        pytest.param(f"Papers of 2023,,\n\n{HEADER},,\n,,,\n{ROW},,\n\n", id="title row and empty cells"),
        pytest.param(CATALOGUE.replace("answer_key", "Answer Key"), id="header spelling"),
        pytest.param(CATALOGUE.replace("①③②", '"1,3,2"'), id="quoted key"),
        pytest.param(CATALOGUE.replace("①③②", ' "1,3,2" '), id="padded quoted key"),
        pytest.param(CATALOGUE.replace("csat", "수능"), id="Korean category"),
        pytest.param(CATALOGUE.replace("2023,3,5", "2023.0,3.0,5.0"), id="whole numbers with a point"),
    ],
)
def test_reads_csv_as_spreadsheets_save_it(text: str) -> None:
    import_catalogue(text)

    paper = Paper.objects.filter_published().get()
    assert (paper.id, paper.title, paper.category, paper.answer_key) == ("kor", "국어", "csat", [[1], [3], [2]])


def test_copies_the_file_into_the_storage() -> None:
    import_catalogue(CATALOGUE)

    assert Path(Paper.objects.get().file.path).read_bytes() == create_pdf()


def test_finds_a_decomposed_file_name_through_a_windows_path() -> None:
    Path("2023").mkdir()
    Path("paper.pdf").rename(unicodedata.normalize("NFD", "2023/국어.pdf"))

    assert import_catalogue(CATALOGUE.replace("paper.pdf", "2023\\국어.pdf")).startswith("1 created")


def test_reads_cp949_with_the_encoding_option() -> None:
    import_catalogue(CATALOGUE, "--encoding", "cp949", file_encoding="cp949")

    assert Paper.objects.get().title == "국어"


def test_cp949_without_the_option_names_it() -> None:
    with pytest.raises(CommandError, match="--encoding"):
        import_catalogue(CATALOGUE, file_encoding="cp949")


def test_second_run_changes_nothing() -> None:
    import_catalogue(CATALOGUE)
    updated_at = Paper.objects.get().updated_at

    assert import_catalogue(CATALOGUE) == "0 created, 0 updated, 1 unchanged."
    assert Paper.objects.get().updated_at == updated_at


def test_new_file_content_updates_the_paper() -> None:
    import_catalogue(CATALOGUE)
    Path("paper.pdf").write_bytes(create_pdf(7))

    import_catalogue(CATALOGUE)

    assert Paper.objects.get().size_bytes == len(create_pdf(7))


def test_absent_columns_keep_their_values() -> None:
    import_catalogue(f"{HEADER},status,page_ranges\n{ROW},Draft,1-2")

    import_catalogue(CATALOGUE)

    assert Paper.objects.values_list("status", "page_ranges").get() == (Status.DRAFT, [[1, 2]])


def test_empty_cell_removes_the_explanation() -> None:
    import_catalogue(f"{HEADER},explanation_file\n{ROW},paper.pdf")

    import_catalogue(f"{HEADER},explanation_file\n{ROW},")

    assert not Paper.objects.get().explanation_file


def test_unknown_column_is_ignored_with_a_warning(capsys: pytest.CaptureFixture[str]) -> None:
    assert import_catalogue(f"{HEADER},Remarks\n{ROW},licensed").startswith("1 created")
    assert 'unknown column "Remarks"' in capsys.readouterr().err


def test_dry_run_saves_nothing(media_root: Path) -> None:
    assert import_catalogue(CATALOGUE, "--dry-run") == "Dry run, nothing saved: 1 created, 0 updated, 0 unchanged."
    assert not Paper.objects.exists()
    assert not media_root.exists()


def test_one_invalid_row_prevents_the_whole_import(media_root: Path) -> None:
    with pytest.raises(CommandError):
        import_catalogue(f"{CATALOGUE}eng,English,csat,2023,3,5,paper.pdf,1 2")

    assert not Paper.objects.exists()
    assert not media_root.exists()


def test_every_invalid_row_is_named() -> None:
    with pytest.raises(CommandError, match=r"Row 3 \(a\), answer_key: .*\nRow 4 \(b\), file: "):
        import_catalogue(f"{CATALOGUE}a,A,csat,2023,3,5,paper.pdf,1 2\nb,B,csat,2023,3,5,missing.pdf,")


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "No header row"),
        (CATALOGUE + ROW, "row 2 has the same id"),
        (CATALOGUE.replace("year,", ""), '"year" is missing'),
        (CATALOGUE.replace("answer_key", "title"), '"title" appears more than once'),
        (CATALOGUE.replace("①③②", "1,3,2"), "Quote cells that contain commas"),
        (f'{HEADER},keywords\n{ROW},"unclosed\n{ROW.replace("kor", "eng")},\n', "Row 2: .* unclosed quote"),
        (CATALOGUE.replace("paper.pdf", ""), "file: This field is required"),
    ],
)
def test_malformed_catalogue_names_the_cause(text: str, expected_message: str) -> None:
    with pytest.raises(CommandError, match=expected_message):
        import_catalogue(text)


def test_refuses_a_new_file_with_a_new_key_for_a_published_paper() -> None:
    import_catalogue(CATALOGUE)
    Path("paper.pdf").write_bytes(create_pdf(3))

    with pytest.raises(CommandError, match="new ID"):
        import_catalogue(CATALOGUE.replace("①③②", "②③①"))
