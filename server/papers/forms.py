import unicodedata
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.core.files import File
from django.db.models.fields.files import FieldFile

from papers import notation, validation
from papers.models import Paper
from papers.storage import compute_storage_name, paper_storage


def _create_list_field(help_text: str, row_count: int = 1) -> forms.CharField:
    return forms.CharField(required=False, help_text=help_text, widget=forms.Textarea({"rows": row_count, "cols": 80}))


class PaperForm(forms.ModelForm):  # type: ignore[type-arg]  # Generic only in the stubs.
    """Validates a paper for the admin and for import_papers.

    Fields are cleaned in the order of Meta.fields. A check is skipped when a field that it depends on is invalid.
    """

    choice_count = forms.IntegerField(min_value=4, max_value=5, initial=5)
    numeric_question_numbers = _create_list_field("Questions answered with a number from 0 to 999: 16-22 29 30.")
    answer_key = _create_list_field(
        "①③②, 1,3,2 or 1 3 2. Write 2/4 when either is correct and * when every choice is. Optional.", row_count=3
    )
    question_points = _create_list_field("One value per question: 2 3 1.5. Optional.", row_count=3)
    page_ranges = _create_list_field("This paper's pages, if the file holds several electives or forms: 1-12 17-20.")

    class Meta:
        model = Paper
        fields = (
            "id",
            "title",
            "category",
            "year",
            "keywords",
            "status",
            "file",
            "page_ranges",
            "explanation_file",
            "question_count",
            "choice_count",
            "duration_minutes",
            "numeric_question_numbers",
            "answer_key",
            "question_points",
        )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.page_count: int | None = None
        self.initial.update(
            answer_key=notation.format_answer_key(self.instance.answer_key),
            question_points=notation.format_numbers(self.instance.question_points),
            numeric_question_numbers=notation.format_numbers(self.instance.numeric_question_numbers),
            page_ranges=notation.format_ranges(self.instance.page_ranges),
        )

    def clean_title(self) -> str:
        return _normalize_text(self.cleaned_data["title"])

    def clean_keywords(self) -> str:
        return _normalize_text(self.cleaned_data["keywords"])

    def clean_file(self) -> "File[bytes]":
        file: File[bytes] = self.cleaned_data["file"]
        self.page_count = _count_pages(file)
        return file

    def clean_page_ranges(self) -> list[list[int]]:
        page_ranges = notation.parse_ranges(self.cleaned_data["page_ranges"])
        if self.page_count is not None:
            validation.validate_page_ranges(page_ranges, self.page_count)
        return page_ranges

    def clean_explanation_file(self) -> object:
        file = self.cleaned_data["explanation_file"]
        if file:
            _count_pages(file)
        return file

    def clean_numeric_question_numbers(self) -> list[int]:
        question_numbers = notation.parse_question_numbers(self.cleaned_data["numeric_question_numbers"])
        if self._are_valid("question_count"):
            validation.validate_question_numbers(question_numbers, self.cleaned_data["question_count"])
        return question_numbers

    def clean_answer_key(self) -> list[list[int]]:
        if not self._are_valid("question_count", "choice_count", "numeric_question_numbers"):
            return []
        choice_count = self.cleaned_data["choice_count"]
        numeric_numbers = self.cleaned_data["numeric_question_numbers"]
        answer_key = notation.parse_answer_key(
            self.cleaned_data["answer_key"], choice_count=choice_count, numeric_question_numbers=numeric_numbers
        )
        validation.validate_item_count(len(answer_key), self.cleaned_data["question_count"])
        validation.validate_answers(answer_key, choice_count, numeric_numbers)
        return answer_key

    def clean_question_points(self) -> list[float]:
        question_points = notation.parse_points(self.cleaned_data["question_points"])
        if self._are_valid("question_count"):
            validation.validate_item_count(len(question_points), self.cleaned_data["question_count"])
        return question_points

    def clean(self) -> None:
        super().clean()
        if self.instance.has_been_published and self._mismatches_downloaded_copies():
            self.add_error(
                "file",
                "Students keep the old PDF, and would be marked with the new key and page ranges. "
                "If the questions or pages differ, publish the new PDF under a new ID. "
                "If they are the same, replace the file and correct the other fields in separate saves.",
            )

    def _mismatches_downloaded_copies(self) -> bool:
        """Returns whether the file changes together with a field that describes its content."""
        if "file" not in self.files or not self._are_valid("file", "answer_key", "page_ranges"):
            return False
        if all(self.cleaned_data[name] == getattr(self.instance, name) for name in ("answer_key", "page_ranges")):
            return False
        return bool(compute_storage_name(self.cleaned_data["file"]) != self.instance.file.name)

    def _are_valid(self, *field_names: str) -> bool:
        return all(field_name in self.cleaned_data for field_name in field_names)


def _count_pages(file: "File[bytes]") -> int:
    """Validates an upload or a stored file. A FieldFile would stay open, and a bulk import holds hundreds of them."""
    if not isinstance(file, FieldFile):
        return validation.count_pdf_pages(file)
    try:
        with paper_storage.open(str(file.name)) as stored_file:
            return validation.count_pdf_pages(stored_file)
    except FileNotFoundError as error:
        raise ValidationError("The PDF is missing from the storage. Upload it again.") from error


def _normalize_text(text: str) -> str:
    """Composes Hangul that was pasted from a macOS file name, and collapses whitespace."""
    return " ".join(unicodedata.normalize("NFC", text).split())
