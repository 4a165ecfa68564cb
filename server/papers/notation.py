"""Parses and formats the lists that editors type: answer keys, points, question numbers and page ranges."""

import re
import unicodedata

from django.core.exceptions import ValidationError

ALL_CHOICES = "*"
DASH_CHARACTERS = r"\-~\u2010-\u2015\u2212\u223c\u301c"


def parse_answer_key(text: str, *, choice_count: int, numeric_question_numbers: list[int]) -> list[list[int]]:
    """Returns each question's accepted answers: "①③②", "1,3,2" and "1 3 2" are equal, and "2/4" accepts both."""
    answer_key: list[list[int]] = []
    for item in _split_items(text):
        if item == ALL_CHOICES:
            question_number = len(answer_key) + 1
            if question_number in numeric_question_numbers:
                raise ValidationError(
                    f"Question {question_number} is numeric, and * accepts only choices. "
                    "Remove it from the numeric questions."
                )
            answer_key.append(list(range(1, choice_count + 1)))
        elif re.fullmatch(r"[0-9]+", item) and not numeric_question_numbers:
            # Keys are often typed in runs such as "13254". With numeric questions, a run is one answer.
            answer_key.extend([int(digit)] for digit in item)
        elif re.fullmatch(r"[0-9]{1,3}(/[0-9]{1,3})*", item):
            answer_key.append(sorted({int(answer) for answer in item.split("/")}))
        else:
            raise ValidationError(f'"{item}" is not an answer. Write a key as 1 3 2/4 *.')
    return answer_key


def format_answer_key(answer_key: list[list[int]]) -> str:
    return " ".join("/".join(map(str, answers)) for answers in answer_key)


def parse_points(text: str) -> list[float]:
    items = _split_items(text)
    for item in items:
        if not re.fullmatch(r"[0-9]{1,3}(\.[0-9]{1,3})?", item) or float(item) == 0:
            raise ValidationError(f'"{item}" is not a positive number. Write points as 2 3 1.5.')
    return [float(item) for item in items]


def parse_question_numbers(text: str) -> list[int]:
    return sorted({number for first, last in parse_ranges(text) for number in range(first, last + 1)})


def format_numbers(numbers: list[float]) -> str:
    return " ".join(f"{number:g}" for number in numbers)


def parse_ranges(text: str) -> list[list[int]]:
    """Returns inclusive [first, last] pairs: "1-4 9" gives [[1, 4], [9, 9]]."""
    ranges = []
    for item in _split_items(text):
        match = re.fullmatch(r"([0-9]{1,4})(?:-([0-9]{1,4}))?", item)
        if match is None:
            raise ValidationError(f'"{item}" is not a number or a range. Write ranges as 1-12 17.')
        first, last = int(match[1]), int(match[2] or match[1])
        if not 1 <= first <= last:
            raise ValidationError(f'"{item}" must start at 1 or higher and count upwards.')
        ranges.append([first, last])
    return ranges


def format_ranges(ranges: list[list[int]]) -> str:
    return " ".join(str(first) if first == last else f"{first}-{last}" for first, last in ranges)


def _split_items(text: str) -> list[str]:
    # Circled digits (category No) are written without separators, so they are padded before NFKC joins them.
    padded_text = "".join(
        f" {unicodedata.digit(character, character)} " if unicodedata.category(character) == "No" else character
        for character in text
    )
    plain_text = re.sub(f"[{DASH_CHARACTERS}]", "-", unicodedata.normalize("NFKC", padded_text))
    return re.findall(r"[^\s,;]+", re.sub(r"\s*([/-])\s*", r"\1", plain_text))
