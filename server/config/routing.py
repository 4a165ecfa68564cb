from typing import Any

from django.urls import path

from backup.consumers import RevisionConsumer

# Django's type stubs allow only HTTP views in path().
revision_application: Any = RevisionConsumer.as_asgi()

websocket_urlpatterns: list[Any] = [path("backup/socket", revision_application)]
