import unicodedata

from django import forms
from django.db.models import Func, Q, QuerySet, TextField, Value
from django.db.models.functions import Concat
from django_filters import rest_framework as filters

from papers.categories import Category, get_category_names
from papers.models import Paper

MAX_QUERY_LENGTH = 200


class NormalizeNfkc(Func):
    """Folds compatibility characters, so that a typed "II" matches the Roman numeral character in a title."""

    template = "NORMALIZE(%(expressions)s, NFKC)"
    output_field = TextField()


class IntegerFilter(filters.NumberFilter):
    field_class = forms.IntegerField  # type: ignore[assignment]  # The stubs fix it to DecimalField.


class PaperFilterSet(filters.FilterSet):
    category = filters.ChoiceFilter(choices=Category.choices)
    year = IntegerFilter()
    q = filters.CharFilter(
        method="filter_by_words",
        max_length=MAX_QUERY_LENGTH,
        help_text="Every word must occur, in any case, in the id, title, year, keywords or a name of the category.",
    )

    def filter_by_words(self, papers: QuerySet[Paper], name: str, query: str) -> QuerySet[Paper]:
        separator = Value(" ")
        text = Concat("id", separator, "title", separator, "year", separator, "keywords", output_field=TextField())
        conditions = [
            Q(search_text__icontains=word) | Q(category__in=_find_categories(word))
            for word in unicodedata.normalize("NFKC", query).split()
        ]
        return papers.alias(search_text=NormalizeNfkc(text)).filter(*conditions)


def _find_categories(word: str) -> list[Category]:
    """Matches at the start of a word only: "수학" (maths) is inside "대학수학능력시험" but does not name the CSAT."""
    return [
        category
        for category in Category
        if any(part.startswith(word.lower()) for part in " ".join(get_category_names(category)).lower().split())
    ]
