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
    records, header_index = _split_records(text)
    columns = _parse_header(records[header_index])
    rows = []
    for number, record in enumerate(records[header_index:], start=header_index + 1):
        if any(record) and not _is_header(record):
            pairs = list(zip_longest(columns, record, fillvalue=""))
            cells = {column: value for column, value in pairs if column in COLUMNS}
            rows.append(CatalogueRow(number, cells, [value for column, value in pairs if value and not column]))
    return CatalogueTable(rows, [column for column in columns if column and column not in COLUMNS])


def _split_records(text: str) -> tuple[list[list[str]], int]:
    """Returns the records and the index of the header, using the first delimiter that yields a header."""
    for delimiter in DELIMITERS:
        reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True)
        try:
            records = [[value.strip() for value in record] for record in reader]
        except csv.Error as error:
            raise CatalogueError(f"Line {reader.line_num}: {error}. Check for an unclosed quote.") from error
        for index, record in enumerate(records):
            if _is_header(record):
                return records, index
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
