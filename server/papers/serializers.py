from typing import Any

from django.urls import reverse
from rest_framework import serializers

from papers.categories import Category
from papers.models import Paper
from papers.storage import get_sha256


class AcceptedAnswersSerializer(serializers.Serializer[object]):
    questionNumber = serializers.IntegerField(min_value=1)
    answers = serializers.ListField(child=serializers.IntegerField(), help_text="Every answer that is correct.")


class PageRangeSerializer(serializers.Serializer[object]):
    """An inclusive range of 1-based page numbers."""

    firstPage = serializers.IntegerField(min_value=1)
    lastPage = serializers.IntegerField(min_value=1)


class PaperSerializer(serializers.Serializer[Any]):
    """A published paper. An optional field is omitted when the paper has no value for it."""

    id = serializers.CharField()
    title = serializers.CharField()
    category = serializers.ChoiceField(Category.choices)
    year = serializers.IntegerField()
    questionCount = serializers.IntegerField()
    choiceCount = serializers.IntegerField()
    answerKey = serializers.ListField(
        child=serializers.IntegerField(), allow_null=True, help_text="One correct answer per question."
    )
    fileUrl = serializers.CharField(help_text="A path on this server.")
    sizeBytes = serializers.IntegerField()
    fileSha256 = serializers.CharField(required=False)
    keywords = serializers.CharField(required=False, help_text="More words that `q` matches.")
    questionPoints = serializers.ListField(child=serializers.FloatField(), required=False)
    acceptedAnswers = AcceptedAnswersSerializer(
        many=True, required=False, help_text="The questions that have more than one correct answer."
    )
    numericQuestionNumbers = serializers.ListField(
        child=serializers.IntegerField(), required=False, help_text="The questions whose answer is from 0 to 999."
    )
    durationMinutes = serializers.IntegerField(required=False)
    pageRanges = PageRangeSerializer(
        many=True, required=False, help_text="This paper's pages, when the file holds several electives or forms."
    )
    explanationFileUrl = serializers.CharField(required=False)
    explanationSizeBytes = serializers.IntegerField(required=False)
    explanationFileSha256 = serializers.CharField(required=False)

    def to_representation(self, instance: Paper) -> dict[str, Any]:
        optional_values = {name: value for name, value in _get_optional_values(instance).items() if value}
        return super().to_representation(_get_required_values(instance) | optional_values)


def _get_required_values(paper: Paper) -> dict[str, Any]:
    return {
        "id": paper.id,
        "title": paper.title,
        "category": paper.category,
        "year": paper.year,
        "questionCount": paper.question_count,
        "choiceCount": paper.choice_count,
        "answerKey": [answers[0] for answers in paper.answer_key] or None,
        "fileUrl": reverse("paper-file", args=[paper.id]),
        "sizeBytes": paper.size_bytes,
    }


def _get_optional_values(paper: Paper) -> dict[str, Any]:
    values = {
        "fileSha256": get_sha256(paper.file.name),
        "keywords": paper.keywords,
        "questionPoints": paper.question_points,
        "acceptedAnswers": [
            {"questionNumber": question_number, "answers": answers}
            for question_number, answers in enumerate(paper.answer_key, start=1)
            if len(answers) > 1
        ],
        "numericQuestionNumbers": paper.numeric_question_numbers,
        "durationMinutes": paper.duration_minutes,
        "pageRanges": [{"firstPage": first, "lastPage": last} for first, last in paper.page_ranges],
    }
    if paper.explanation_file:
        values["explanationFileUrl"] = reverse("explanation-file", args=[paper.id])
        values["explanationSizeBytes"] = paper.explanation_size_bytes
        values["explanationFileSha256"] = get_sha256(paper.explanation_file.name)
    return values
