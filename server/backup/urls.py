from django.urls import path, re_path

from backup.models import RecordKind
from backup.views import ChangesView, ChunkView, MissingChunksView, RecordView

COLLECTION_NAMES = {
    RecordKind.FOLDER: "folders",
    RecordKind.DOCUMENT: "documents",
    RecordKind.OMR_SESSION: "omr-sessions",
    RecordKind.REVIEW_RATING: "review-ratings",
}

urlpatterns = [
    path("backup/changes", ChangesView.as_view()),
    path("backup/chunks/missing", MissingChunksView.as_view()),
    re_path(r"^backup/chunks/(?P<sha256>[0-9a-f]{64})$", ChunkView.as_view()),
    *(
        re_path(rf"^backup/{name}/(?P<id>[0-9A-Za-z_-]{{1,64}})$", RecordView.as_view(), {"kind": kind})
        for kind, name in COLLECTION_NAMES.items()
    ),
]
