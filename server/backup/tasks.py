from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from accounts.errors import AccountDeletedError
from accounts.models import User
from backup.chunks import delete_unreferenced_chunks
from backup.models import Mutation

# An interrupted upload can resume for this long.
CHUNK_GRACE_PERIOD = timedelta(hours=24)
# A commit that is replayed after this can produce a redundant conflict copy, but loses nothing.
MUTATION_RETENTION = timedelta(days=90)


@shared_task
def purge_unreferenced_chunks() -> None:
    for user in User.objects.filter(backup__isnull=False).iterator():
        with suppress(AccountDeletedError):
            delete_unreferenced_chunks(user, unused_since=timezone.now() - CHUNK_GRACE_PERIOD)


@shared_task
def purge_mutations() -> None:
    Mutation.objects.filter(created_at__lt=timezone.now() - MUTATION_RETENTION).delete()
