"""Versions of a record, and the rules that decide between two concurrent ones."""

from dataclasses import dataclass, replace
from typing import Any, TypedDict

from backup.models import RecordKind

CONFLICT_COPY_SUFFIX = " (conflict copy)"


class Manifest(TypedDict):
    version: int
    entries: dict[str, list[str]]


@dataclass(frozen=True)
class RecordVersion:
    updated_at: int
    metadata: dict[str, Any] | None
    manifest: Manifest

    def get_field(self, name: str) -> Any:
        return (self.metadata or {}).get(name)

    def replace_fields(self, **fields: Any) -> "RecordVersion":
        return replace(self, metadata=(self.metadata or {}) | fields)

    def has_same_content(self, other: "RecordVersion") -> bool:
        return (self.metadata, self.manifest) == (other.metadata, other.manifest)


def list_chunk_hashes(manifest: Manifest) -> set[str]:
    return {sha256 for hashes in manifest["entries"].values() for sha256 in hashes}


def rank_version(version: RecordVersion) -> tuple[bool, bool, bool, int]:
    """Orders concurrent versions: an edit over a deletion, a manual submission over a timer's, then the later one."""
    return (
        version.metadata is not None,
        version.get_field("deletedAt") is None,
        version.get_field("submittedBy") == "user",
        version.updated_at,
    )


def needs_conflict_copy(kind: str, winner: RecordVersion, loser: RecordVersion) -> bool:
    return kind == RecordKind.DOCUMENT and loser.metadata is not None and loser.manifest != winner.manifest


def build_conflict_copy(document_id: str, loser: RecordVersion) -> RecordVersion:
    return loser.replace_fields(
        title=f"{loser.get_field('title')}{CONFLICT_COPY_SUFFIX}", conflictSourceId=document_id, sourcePaperId=None
    )
