from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from papers.models import Paper
from papers.storage import PAPER_DIRECTORY, paper_storage

# A file is stored before its row is committed, so a recent file may belong to an import in progress.
UNREFERENCED_FILE_GRACE_PERIOD = timedelta(days=1)


@shared_task
def purge_paper_files() -> None:
    """Deletes the stored PDFs that no paper references."""
    if not paper_storage.exists(PAPER_DIRECTORY):
        return
    _, file_names = paper_storage.listdir(PAPER_DIRECTORY)
    stored_names = {f"{PAPER_DIRECTORY}/{file_name}" for file_name in file_names}
    referenced_names = {name for names in Paper.objects.values_list("file", "explanation_file") for name in names}
    for name in stored_names - referenced_names:
        if paper_storage.get_modified_time(name) < timezone.now() - UNREFERENCED_FILE_GRACE_PERIOD:
            paper_storage.delete(name)
