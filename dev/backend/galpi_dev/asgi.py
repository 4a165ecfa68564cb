"""The production application, with stand-ins for what nginx does and CORS for the browser preview."""

from pathlib import Path
from typing import Any, cast

from django.conf import settings
from django.contrib.staticfiles.handlers import ASGIStaticFilesHandler
from starlette.datastructures import MutableHeaders
from starlette.middleware.cors import CORSMiddleware
from starlette.responses import FileResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from config import asgi


class AccelRedirectMiddleware:
    """Replaces a response that has X-Accel-Redirect with that file, honouring Range and If-Range."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        file_response: FileResponse | None = None

        async def intercept_message(message: Message) -> None:
            nonlocal file_response
            if message["type"] == "http.response.start":
                # Starlette looks headers up in lowercase, and Django sends them capitalised.
                message["headers"] = [(name.lower(), value) for name, value in message["headers"]]
                file_response = _create_file_response(MutableHeaders(scope=message))
            if file_response is None:
                await send(message)

        async def send_file_message(message: Message) -> None:
            # Starlette answers a malformed byte range with 400, and nginx with 416.
            await send({**message, "status": 416} if message.get("status") == 400 else message)

        await self.app(scope, receive, intercept_message)
        if file_response is not None:
            await file_response(scope, receive, send_file_message)


def _create_file_response(headers: MutableHeaders) -> FileResponse | None:
    internal_url = headers.get("x-accel-redirect")
    if internal_url is None:
        return None
    del headers["x-accel-redirect"]
    return FileResponse(settings.SENDFILE_ROOT / Path(internal_url).relative_to(settings.SENDFILE_URL), headers=headers)


# Django, Channels and Starlette each declare their own type for an ASGI application.
static_application: Any = ASGIStaticFilesHandler(cast(Any, asgi.application))

application = CORSMiddleware(
    AccelRedirectMiddleware(static_application),
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Accept-Ranges", "Content-Range", "ETag", "Retry-After"],
)
