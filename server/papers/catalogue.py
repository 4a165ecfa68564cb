import hashlib
from dataclasses import dataclass

from django.core.cache import caches
from django.db.models import Count, Max
from django.http import QueryDict
from django.utils.http import quote_etag
from rest_framework.exceptions import ValidationError
from rest_framework.renderers import JSONRenderer

from papers.filters import PaperFilterSet
from papers.models import Paper
from papers.serializers import PaperSerializer


@dataclass(frozen=True)
class RenderedCatalogue:
    body: bytes
    etag: str


def get_catalogue(query_parameters: QueryDict) -> RenderedCatalogue:
    """Returns the JSON of the published papers that match `query_parameters`, from this process's cache if possible."""
    cache = caches["catalogue"]
    cache_key = _compute_cache_key(query_parameters)
    catalogue: RenderedCatalogue | None = cache.get(cache_key)
    if catalogue is None:
        catalogue = _render_catalogue(query_parameters)
        cache.set(cache_key, catalogue)
    return catalogue


def _compute_cache_key(query_parameters: QueryDict) -> str:
    """Includes the state of the table, so that a save or a deletion in any process invalidates every entry."""
    state = Paper.objects.aggregate(row_count=Count("*"), last_updated_at=Max("updated_at"))
    return hashlib.sha256(f"{state}?{query_parameters.urlencode()}".encode()).hexdigest()


def _render_catalogue(query_parameters: QueryDict) -> RenderedCatalogue:
    filter_set = PaperFilterSet(query_parameters, Paper.objects.filter_published())
    if not filter_set.is_valid():
        raise ValidationError({name: list(map(str, errors)) for name, errors in filter_set.errors.items()})
    body = JSONRenderer().render(PaperSerializer(filter_set.qs, many=True).data)
    return RenderedCatalogue(body=body, etag=quote_etag(hashlib.sha256(body).hexdigest()))
