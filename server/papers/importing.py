import unicodedata
from contextlib import ExitStack
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from django.core.exceptions import ValidationError
from django.core.files import File
from django.db import transaction
from django.forms import model_to_dict
from django.utils.datastructures import MultiValueDict

from papers.catalogue_csv import CatalogueError, CatalogueRow, normalize_name
from papers.categories import Category, get_category_names
from papers.forms import PaperForm
from papers.models import Paper, Status
from papers.storage import compute_storage_name, paper_storage

FILE_COLUMNS = ("file", "explanation_file")
CATEGORIES_BY_NAME = {normalize_name(name): category for category in Category for name in get_category_names(category)}


class Outcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"


@dataclass(frozen=True)
class PlannedPaper:
    paper: Paper
    outcome: Outcome
    source_paths: list[Path]


def plan_import(rows: list[CatalogueRow], base_directory: Path) -> list[PlannedPaper]:
    """Validates every row without writing anything. Raises CatalogueError with the problems of all rows."""
    existing_papers = Paper.objects.in_bulk()
    first_row_numbers: dict[str, int] = {}
    planned_papers = []
    messages = []

    for row in rows:
        paper_id = row.cells["id"]
        location = f"Row {row.number} ({paper_id or 'no id'})"
        first_row_number = first_row_numbers.setdefault(paper_id, row.number)
        if paper_id and first_row_number != row.number:
            messages.append(f"{location}: row {first_row_number} has the same id.")
        elif row.extra_values:
            messages.append(f'{location}: "{row.extra_values[0]}" is under no column. Quote cells that contain commas.')
        else:
            try:
                planned_papers.append(_plan_paper(row, existing_papers.get(paper_id), base_directory))
            except ValidationError as error:
                messages += [f"{location}, {column}: {' '.join(texts)}" for column, texts in error.message_dict.items()]

    if messages:
        raise CatalogueError("\n".join(messages))
    return planned_papers


def apply_import(planned_papers: list[PlannedPaper]) -> None:
    """Stores the files, then saves every changed paper in one transaction."""
    changes = [planned for planned in planned_papers if planned.outcome != Outcome.UNCHANGED]
    # Files of unchanged papers are included, which restores any that are missing from the storage.
    for source_path in {path for planned in planned_papers for path in planned.source_paths}:
        with source_path.open("rb") as file:
            paper_storage.save(None, file)
    with transaction.atomic():
        for change in changes:
            change.paper.save()


def _plan_paper(row: CatalogueRow, existing_paper: Paper | None, base_directory: Path) -> PlannedPaper:
    paper = existing_paper or Paper(status=Status.PUBLISHED)
    previous_values = model_to_dict(paper)
    source_paths = {
        column: _find_file(base_directory, column, row.cells[column])
        for column in FILE_COLUMNS
        if row.cells.get(column)
    }

    with ExitStack() as stack:
        files = {column: File(stack.enter_context(path.open("rb"))) for column, path in source_paths.items()}
        for file in files.values():
            file.name = compute_storage_name(file)
        uploads = MultiValueDict({column: [file] for column, file in files.items()})
        form = PaperForm(_build_form_data(row, paper), uploads, instance=paper)
        if not form.is_valid():
            raise ValidationError(form.errors.as_data())
    for column, file in files.items():
        setattr(paper, column, file.name)

    if existing_paper is None:
        outcome = Outcome.CREATED
    else:
        outcome = Outcome.UNCHANGED if model_to_dict(paper) == previous_values else Outcome.UPDATED
    return PlannedPaper(paper, outcome, list(source_paths.values()))


def _build_form_data(row: CatalogueRow, paper: Paper) -> dict[str, object]:
    """An absent column keeps the paper's value. An empty cell clears it, except for `status` and `file`."""
    category = unicodedata.normalize("NFC", row.cells["category"])
    return {
        **PaperForm(instance=paper).initial,
        **row.cells,
        "category": CATEGORIES_BY_NAME.get(normalize_name(category), category),
        "status": row.cells.get("status", "").lower() or paper.status,
        "explanation_file-clear": row.cells.get("explanation_file") == "",
    }


def _find_file(base_directory: Path, column: str, relative_path: str) -> Path:
    # Windows writes backslashes, and files copied from macOS have decomposed Hangul names.
    for form in ("NFC", "NFD"):
        path = base_directory / unicodedata.normalize(form, relative_path.replace("\\", "/"))
        if path.is_file():
            return path
    raise ValidationError({column: f'"{relative_path}" was not found in {base_directory}.'})
