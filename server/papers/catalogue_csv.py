"""Reads a catalogue CSV as spreadsheets save it."""

import csv
import io
import re
from dataclasses import dataclass
from itertools import zip_longest

from papers.forms import PaperForm

COLUMNS = PaperForm.Meta.fields
REQUIRED_COLUMNS = ("id", "title", "category", "year", "question_count", "choice_count", "file")
DELIMITERS = ",;\t"


class CatalogueError(Exception):
    """The catalogue cannot be imported. The message has one line per problem."""


@dataclass(frozen=True)
class CatalogueRow:
    # 1-based, as a spreadsheet shows it.
    number: int
    cells: dict[str, str]
    # Values under no header, usually the rest of an unquoted list.
    extra_values: list[str]


@dataclass(frozen=True)
class CatalogueTable:
    rows: list[CatalogueRow]
    ignored_columns: list[str]


def normalize_name(name: str) -> str:
    """Makes "Answer key", "answerKey" and "answer_key" equal."""
    return re.sub(r"[\W_]", "", name).lower()


def parse_catalogue(text: str) -> CatalogueTable:
    """Returns the rows below the header. Title rows above it, empty rows and repeated headers are skipped."""
    records = _split_records(text, _find_delimiter(text))
    header_index = _find_header_index(records)
    columns = _parse_header(records[header_index])
    rows = []
    for number, record in enumerate(records[header_index:], start=header_index + 1):
        if any(record) and not _is_header(record):
            pairs = list(zip_longest(columns, record, fillvalue=""))
            cells = {column: value for column, value in pairs if column in COLUMNS}
            rows.append(CatalogueRow(number, cells, [value for column, value in pairs if value and not column]))
    return CatalogueTable(rows, [column for column in columns if column and column not in COLUMNS])


def _find_delimiter(text: str) -> str:
    """Returns the first delimiter that splits a line into a header, or a comma if none does."""
    for line in text.splitlines():
        for delimiter in DELIMITERS:
            if _is_header(line.split(delimiter)):
                return delimiter
    return ","


def _split_records(text: str, delimiter: str) -> list[list[str]]:
    # Without strict, the rows after an unclosed quote become part of its cell. Strict also refuses padding.
    unpadded_text = re.sub(f'" +(?={delimiter}|$)', '"', text, flags=re.MULTILINE)
    reader = csv.reader(io.StringIO(unpadded_text), delimiter=delimiter, skipinitialspace=True, strict=True)
    records = []
    try:
        for record in reader:
            records.append([value.strip() for value in record])
    except csv.Error as error:
        raise CatalogueError(f"Row {len(records) + 1}: {error}. Check for an unclosed quote.") from error
    return records


def _find_header_index(records: list[list[str]]) -> int:
    for index, record in enumerate(records):
        if _is_header(record):
            return index
    raise CatalogueError(f"No header row found. It must name the columns {', '.join(REQUIRED_COLUMNS)}.")


def _is_header(record: list[str]) -> bool:
    return {"id", "title"} <= {normalize_name(value) for value in record}


def _parse_header(record: list[str]) -> list[str]:
    columns_by_name: dict[str, str] = {normalize_name(column): column for column in COLUMNS}
    columns = [columns_by_name.get(normalize_name(name), name) for name in record]

    messages = [f'Column "{column}" is missing.' for column in REQUIRED_COLUMNS if column not in columns]
    messages += [f'Column "{column}" appears more than once.' for column in COLUMNS if columns.count(column) > 1]
    if messages:
        raise CatalogueError("\n".join(messages))
    return columns
