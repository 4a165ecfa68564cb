from django.urls import path
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config import urls


class EmptyView(APIView):
    """Authenticates and does nothing else: the baseline of the paper-list benchmark."""

    def get(self, request: Request) -> Response:
        return Response([])


urlpatterns = [path("dev/empty", EmptyView.as_view()), *urls.urlpatterns]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
