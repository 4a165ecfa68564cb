import uuid

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

from backup.models import Backup


def get_group_name(user_id: uuid.UUID) -> str:
    return f"backup.{user_id}"


def notify_devices(backup: Backup) -> None:
    event = {"type": "send.revision", "revision": backup.revision}
    async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)(get_group_name(backup.user_id), event)
