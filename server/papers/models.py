from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator
from django.db import models

from papers.categories import Category
from papers.storage import paper_storage

MAX_QUESTION_COUNT = 200
MAX_DURATION_MINUTES = 600


class Status(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"


class PaperQuerySet(models.QuerySet["Paper"]):
    def filter_published(self) -> "PaperQuerySet":
        return self.filter(status=Status.PUBLISHED)


class Paper(models.Model):
    """One exam in the catalogue. Each elective or form of an exam is a record of its own."""

    id = models.CharField(
        "ID",
        primary_key=True,
        max_length=80,
        validators=[RegexValidator(r"^[a-z0-9]+([-_][a-z0-9]+)*\Z", "Use lowercase letters, digits and hyphens.")],
        help_text="For example csat-2023-kor. It cannot be changed later.",
    )
    title = models.CharField(max_length=200)
    category = models.CharField(max_length=20, choices=Category.choices)
    year = models.PositiveSmallIntegerField(validators=[MinValueValidator(1980), MaxValueValidator(2100)])
    keywords = models.CharField(
        max_length=200,
        blank=True,
        help_text="More search words, such as the subject in the other language.",
    )
    status = models.CharField(
        max_length=20, choices=Status.choices, default=Status.DRAFT, help_text="Students see published papers only."
    )
    # Stays true in a draft, because students keep the copies that they have downloaded.
    has_been_published = models.BooleanField(default=False, editable=False)

    question_count = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(MAX_QUESTION_COUNT)]
    )
    choice_count = models.PositiveSmallIntegerField(default=5, choices=[(4, "4"), (5, "5")])
    duration_minutes = models.PositiveSmallIntegerField(
        "duration in minutes",
        null=True,
        blank=True,
        validators=[MinValueValidator(1), MaxValueValidator(MAX_DURATION_MINUTES)],
    )
    # The accepted answers of each question, such as [[1], [2, 4]]. Empty when the paper has no key.
    answer_key = models.JSONField(default=list, blank=True)
    question_points = models.JSONField(default=list, blank=True)
    numeric_question_numbers = models.JSONField(default=list, blank=True)

    file = models.FileField(storage=paper_storage)
    size_bytes = models.PositiveIntegerField(editable=False)
    # Inclusive, 1-based [first, last] pairs. Empty when the paper is the whole file.
    page_ranges = models.JSONField(default=list, blank=True)
    explanation_file = models.FileField(storage=paper_storage, blank=True)
    explanation_size_bytes = models.PositiveIntegerField(null=True, editable=False)

    updated_at = models.DateTimeField(auto_now=True)

    objects = PaperQuerySet.as_manager()

    class Meta:
        ordering = ["-year", "id"]

    def __str__(self) -> str:
        return self.title

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.size_bytes = self.file.size
        self.explanation_size_bytes = self.explanation_file.size if self.explanation_file else None
        if self.status == Status.PUBLISHED:
            self.has_been_published = True
        super().save(*args, **kwargs)
