import hashlib
from pathlib import PurePosixPath
from typing import IO, Any

from django.core.files import File
from django.core.files.storage import FileSystemStorage
from django.utils.deconstruct import deconstructible

PAPER_DIRECTORY = "papers"


def compute_storage_name(content: IO[bytes]) -> str:
    digest = hashlib.sha256()
    for chunk in File(content).chunks():
        digest.update(chunk)
    return f"{PAPER_DIRECTORY}/{digest.hexdigest()}.pdf"


def get_sha256(storage_name: str) -> str:
    return PurePosixPath(storage_name).stem


@deconstructible
class ContentAddressedStorage(FileSystemStorage):
    """Names a PDF by its SHA-256, so that electives share one file and a replacement never alters a served file."""

    def __init__(self) -> None:
        super().__init__(allow_overwrite=True)

    def save(self, name: str | None, content: IO[Any], max_length: int | None = None) -> str:
        storage_name = compute_storage_name(content)
        # A stored file of another size is the result of an interrupted write.
        if self.exists(storage_name) and self.size(storage_name) == File(content).size:
            return storage_name
        return super().save(storage_name, content, max_length)


paper_storage = ContentAddressedStorage()
