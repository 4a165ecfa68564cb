from django.db import models


class Category(models.TextChoices):
    CSAT = "csat", "CSAT"
    MOCK = "mock", "Mock test"
    KOREAN_HISTORY = "koreanHistory", "Korean history"
    PSAT = "psat", "PSAT"
    OTHER = "other", "Other"


CATEGORY_ALIASES = {
    Category.CSAT: ("수능", "대학수학능력시험", "Suneung"),
    Category.MOCK: ("모의고사", "Mock exam"),
    Category.KOREAN_HISTORY: ("한국사", "한국사능력검정시험", "한능검"),
    Category.PSAT: ("공직적격성평가", "피셋", "피샛"),
    Category.OTHER: ("기타",),
}


def get_category_names(category: Category) -> tuple[str, ...]:
    """Returns every name by which students and editors refer to `category`."""
    return (category.value, str(category.label), *CATEGORY_ALIASES[category])
