from django.urls import path

from papers.views import ExplanationFileView, PaperFileView, PaperListView, preview_stored_file

urlpatterns = [
    path("papers", PaperListView.as_view()),
    path("files/<slug:id>.pdf", PaperFileView.as_view(), name="paper-file"),
    path("files/explanations/<slug:id>.pdf", ExplanationFileView.as_view(), name="explanation-file"),
    path("admin/media/papers/<slug:sha256>.pdf", preview_stored_file),
]
