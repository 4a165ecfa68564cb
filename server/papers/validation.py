import os
from itertools import pairwise
from typing import IO

from django.core.exceptions import ValidationError
from pypdf import PdfReader
from pypdf.errors import FileNotDecryptedError

# The app's import limits.
MAX_FILE_SIZE_BYTES = 500 * 1024 * 1024
MAX_PAGE_COUNT = 5000

MAX_NUMERIC_ANSWER = 999
MARKER_SEARCH_SIZE_BYTES = 1024


def count_pdf_pages(file: IO[bytes]) -> int:
    """Returns the page count of `file`, or raises ValidationError if the app could not open it."""
    file.seek(0)
    if b"%PDF-" not in file.read(MARKER_SEARCH_SIZE_BYTES):
        raise ValidationError("The file is not a PDF.")
    size_bytes = file.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_SIZE_BYTES:
        raise ValidationError("The PDF is larger than 500 MB.")
    file.seek(max(0, size_bytes - MARKER_SEARCH_SIZE_BYTES))
    if b"%%EOF" not in file.read():
        raise ValidationError("The PDF is damaged: its end is missing.")

    try:
        page_count = len(PdfReader(file).pages)
    except FileNotDecryptedError as error:
        raise ValidationError("The PDF needs a password. Remove it first.") from error
    # Malformed input also surfaces as KeyError, TypeError and other built-in exceptions.
    except Exception as error:
        raise ValidationError(f"The PDF is damaged: {error}") from error

    if not 1 <= page_count <= MAX_PAGE_COUNT:
        raise ValidationError(f"The PDF has {page_count} pages; it must have 1 to {MAX_PAGE_COUNT}.")
    return page_count


def validate_item_count(item_count: int, question_count: int) -> None:
    """Checks a per-question list, which may also be empty."""
    if item_count not in (0, question_count):
        raise ValidationError(f"Expected {question_count} values, one per question, but found {item_count}.")


def validate_answers(answer_key: list[list[int]], choice_count: int, numeric_question_numbers: list[int]) -> None:
    for question_number, answers in enumerate(answer_key, start=1):
        is_numeric = question_number in numeric_question_numbers
        lowest, highest = (0, MAX_NUMERIC_ANSWER) if is_numeric else (1, choice_count)
        for answer in answers:
            if not lowest <= answer <= highest:
                raise ValidationError(
                    f"The answer to question {question_number} is {answer}; it must be from {lowest} to {highest}."
                )


def validate_question_numbers(question_numbers: list[int], question_count: int) -> None:
    last_number = max(question_numbers, default=0)
    if last_number > question_count:
        raise ValidationError(f"There is no question {last_number}: the paper has {question_count}.")


def validate_page_ranges(page_ranges: list[list[int]], page_count: int) -> None:
    for _, last_page in page_ranges:
        if last_page > page_count:
            raise ValidationError(f"There is no page {last_page}: the PDF has {page_count}.")
    for (_, previous_last_page), (first_page, _) in pairwise(page_ranges):
        if first_page <= previous_last_page:
            raise ValidationError("Page ranges must be in ascending order and must not overlap.")
