import asyncio
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from accounts.tokens import find_device_token
from backup.models import Backup
from backup.notifications import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401


class RevisionConsumer(AsyncWebsocketConsumer):
    """Sends the backup's revision as text, at once and after every commit.

    The client's first message is its token, which keeps the token out of URLs and access logs.
    """

    token = ""
    group_name = ""

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self._close_after_timeout())
        await self.accept()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.token:
            return
        self.timeout_task.cancel()
        device_token = await database_sync_to_async(find_device_token)(text_data or "")
        if not text_data or device_token is None:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        self.token = text_data
        self.group_name = get_group_name(device_token.user_id)
        await self.channel_layer.group_add(self.group_name, self.channel_name)
        backup = await database_sync_to_async(Backup.objects.filter(user=device_token.user).first)()
        await self.send(str(backup.revision if backup else 0))

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
        if self.group_name:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def send_revision(self, event: dict[str, Any]) -> None:
        if await database_sync_to_async(find_device_token)(self.token) is None:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
        else:
            await self.send(str(event["revision"]))

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(UNAUTHENTICATED_CLOSE_CODE)
