from django.contrib.admin.views.decorators import staff_member_required
from django.contrib.auth.decorators import permission_required
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.utils.cache import get_conditional_response
from django_filters.rest_framework import DjangoFilterBackend
from django_sendfile import sendfile
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.views import APIView

from common.schema import describe_errors
from papers.catalogue import get_catalogue
from papers.filters import PaperFilterSet
from papers.models import Paper
from papers.serializers import PaperSerializer
from papers.storage import PAPER_DIRECTORY, paper_storage

CACHE_CONTROL = "private, no-cache"

RANGE_PARAMETERS = [
    OpenApiParameter("Range", location=OpenApiParameter.HEADER, pattern=r"^bytes=[0-9]+-[0-9]*$"),
    OpenApiParameter(
        "If-Range",
        location=OpenApiParameter.HEADER,
        description="The ETag of an earlier response. If the file has changed, the response is 200 with all of it.",
    ),
]
FILE_RESPONSES = {
    (200, "application/pdf"): OpenApiTypes.BINARY,
    (206, "application/pdf"): OpenApiTypes.BINARY,
    416: None,
} | describe_errors(401, 404)


class PaperListView(GenericAPIView[Paper]):
    # drf-spectacular derives the query parameters from these three attributes.
    queryset = Paper.objects.none()
    filter_backends = (DjangoFilterBackend,)
    filterset_class = PaperFilterSet

    @extend_schema(
        operation_id="listPapers",
        parameters=[OpenApiParameter("If-None-Match", location=OpenApiParameter.HEADER)],
        responses={200: PaperSerializer(many=True), 304: None, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> HttpResponseBase:
        """Lists the published papers, latest year first, with an ETag."""
        catalogue = get_catalogue(request.query_params)
        headers = {"ETag": catalogue.etag, "Cache-Control": CACHE_CONTROL}
        response = HttpResponse(catalogue.body, content_type="application/json", headers=headers)
        return get_conditional_response(request, etag=catalogue.etag, response=response) or response


class PaperFileView(APIView):
    @extend_schema(operation_id="downloadPaper", parameters=RANGE_PARAMETERS, responses=FILE_RESPONSES)
    def get(self, request: Request, id: str) -> HttpResponse:
        """Returns the PDF of a published paper."""
        paper = get_object_or_404(Paper.objects.filter_published(), id=id)
        return _send_pdf(request, paper.file.name, download_name=f"{id}.pdf")


class ExplanationFileView(APIView):
    @extend_schema(operation_id="downloadExplanation", parameters=RANGE_PARAMETERS, responses=FILE_RESPONSES)
    def get(self, request: Request, id: str) -> HttpResponse:
        """Returns the PDF that explains the answers of a published paper."""
        paper = get_object_or_404(Paper.objects.filter_published().exclude(explanation_file=""), id=id)
        return _send_pdf(request, paper.explanation_file.name, download_name=f"{id}-explanations.pdf")


@staff_member_required
@permission_required("papers.view_paper", raise_exception=True)
def preview_stored_file(request: HttpRequest, sha256: str) -> HttpResponse:
    """Serves the file links of the admin, including those of drafts."""
    return _send_pdf(request, f"{PAPER_DIRECTORY}/{sha256}.pdf", download_name=f"{sha256}.pdf")


def _send_pdf(request: HttpRequest, storage_name: str, download_name: str) -> HttpResponse:
    """Delegates the transfer, with Range and If-Range, to the front server."""
    # sendfile's own 404 would reveal the absolute path.
    if not paper_storage.exists(storage_name):
        raise Http404(f"{storage_name} is missing from the storage.")
    response: HttpResponse = sendfile(
        request, paper_storage.path(storage_name), attachment_filename=download_name, mimetype="application/pdf"
    )
    response["Cache-Control"] = CACHE_CONTROL
    return response
