from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.defaultfilters import filesizeformat, pluralize
from django.utils import timezone

from papers.forms import PaperForm
from papers.models import Paper, Status


@admin.register(Paper)
class PaperAdmin(admin.ModelAdmin):  # type: ignore[type-arg]  # Generic only in the stubs.
    form = PaperForm
    fieldsets = (
        (None, {"fields": ("id", "title", "category", "year", "keywords", "status")}),
        ("Files", {"fields": ("file", "page_ranges", "explanation_file")}),
        ("Questions", {"fields": ("question_count", "choice_count", "duration_minutes", "numeric_question_numbers")}),
        ("Marking", {"fields": ("answer_key", "question_points")}),
    )
    list_display = ("title", "status", "category", "year", "id", "has_answer_key", "format_size")
    list_filter = ("status", "category", "year")
    search_fields = ("id", "title", "keywords")
    actions = ("publish_papers", "unpublish_papers")

    def get_readonly_fields(self, request: HttpRequest, obj: Paper | None = None) -> tuple[str, ...]:
        # Devices recognise a downloaded paper by its id.
        return ("id",) if obj else ()

    @admin.display(description="Key", boolean=True)
    def has_answer_key(self, paper: Paper) -> bool:
        return bool(paper.answer_key)

    @admin.display(description="Size", ordering="size_bytes")
    def format_size(self, paper: Paper) -> str:
        return filesizeformat(paper.size_bytes)

    @admin.action(description="Publish selected papers", permissions=["change"])
    def publish_papers(self, request: HttpRequest, papers: QuerySet[Paper]) -> None:
        papers.update(has_been_published=True)
        self._set_status(request, papers, Status.PUBLISHED)

    @admin.action(description="Return selected papers to draft", permissions=["change"])
    def unpublish_papers(self, request: HttpRequest, papers: QuerySet[Paper]) -> None:
        self._set_status(request, papers, Status.DRAFT)

    def _set_status(self, request: HttpRequest, papers: QuerySet[Paper], status: Status) -> None:
        # update() skips auto_now, and updated_at is what invalidates the cached catalogue.
        paper_count = papers.update(status=status, updated_at=timezone.now())
        self.message_user(request, f"{paper_count} paper{pluralize(paper_count)} set to {status}.")
