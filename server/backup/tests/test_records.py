import uuid
from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from backup.models import Mutation
from backup.serializers import MAX_MANIFEST_CHUNKS
from backup.tasks import purge_mutations
from backup.tests.helpers import build_manifest, get_changes, get_manifests_by_title, put_document, put_record


def put_losing_document(client):
    """Commits a winner and then a loser, whose conflict copy has revision 2. Returns the loser's mutation id."""
    mutation_id = str(uuid.uuid4())
    put_document(client, b"winner", updatedAt=2000)
    put_document(client, b"loser", mutationId=mutation_id)
    return mutation_id


def list_trashed_manifests(client):
    return [record["manifest"] for record in get_changes(client)["records"] if record["metadata"].get("deletedAt")]


def test_a_matching_base_revision_applies_whatever_the_clock_says(api_client):
    put_document(api_client, b"first", updatedAt=2000)
    put_document(api_client, b"second", updatedAt=1000, baseRevision=1)
    assert get_manifests_by_title(api_client) == {"Note": build_manifest(b"second")}


def test_identical_content_keeps_the_revision(api_client):
    put_document(api_client, b"same")
    assert put_document(api_client, b"same", updatedAt=2000).json() == {"isApplied": True, "revision": 1}


@pytest.mark.parametrize("commits", [[(b"older", 1), (b"newer", 2)], [(b"newer", 2), (b"older", 1)]])
def test_the_older_concurrent_version_becomes_a_conflict_copy(api_client, commits):
    for content, updated_at in commits:
        put_document(api_client, content, updatedAt=updated_at)
    assert get_manifests_by_title(api_client) == {
        "Note": build_manifest(b"newer"),
        "Note (conflict copy)": build_manifest(b"older"),
    }


def test_moves_the_conflict_copy_of_a_superseded_commit_to_trash(api_client):
    mutation_id = put_losing_document(api_client)
    put_document(api_client, b"loser, continued", supersededMutationId=mutation_id)
    assert list_trashed_manifests(api_client) == [build_manifest(b"loser")]


def test_keeps_a_superseded_copy_that_has_been_edited(api_client):
    mutation_id = put_losing_document(api_client)
    copy_id = get_changes(api_client, since=1)["records"][0]["id"]
    put_record(api_client, f"documents/{copy_id}", {"title": "Edited", "conflictSourceId": "note"}, baseRevision=2)
    put_document(api_client, b"loser, continued", supersededMutationId=mutation_id)
    assert list_trashed_manifests(api_client) == []


def test_superseding_a_winning_commit_keeps_the_copy_of_the_other_version(api_client):
    mutation_id = str(uuid.uuid4())
    put_document(api_client, b"loser")
    put_document(api_client, b"winner", updatedAt=2000, mutationId=mutation_id)
    put_document(api_client, b"winner, continued", baseRevision=3, supersededMutationId=mutation_id)
    assert list_trashed_manifests(api_client) == []


def test_a_future_timestamp_is_clamped_to_server_time(api_client):
    with patch("django.utils.timezone.now", return_value=datetime.fromtimestamp(5, UTC)):
        put_document(api_client, b"ink", updatedAt=9000)
    assert get_changes(api_client)["records"][0]["updatedAt"] == 5000


def test_concurrent_renames_make_no_conflict_copy(api_client):
    put_document(api_client, b"same", metadata={"title": "First"})
    put_document(api_client, b"same", metadata={"title": "Second"}, updatedAt=2000)
    assert list(get_manifests_by_title(api_client)) == ["Second"]


def test_a_replayed_mutation_returns_its_stored_result(api_client):
    mutation_id = str(uuid.uuid4())
    first_result = put_document(api_client, b"first", mutationId=mutation_id).json()
    put_document(api_client, b"second", baseRevision=1)
    assert put_document(api_client, b"first", mutationId=mutation_id).json() == first_result


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_purge_keeps_a_mutation_for_ninety_days(api_client, age_days, expected_count):
    put_document(api_client, b"ink")
    Mutation.objects.update(created_at=timezone.now() - timedelta(days=age_days))
    purge_mutations()
    assert Mutation.objects.count() == expected_count


def test_a_deletion_leaves_a_tombstone(api_client):
    put_document(api_client, b"ink")
    put_record(api_client, "documents/note", None, baseRevision=1)
    assert get_changes(api_client)["records"][0]["metadata"] is None


def test_a_later_deletion_loses_to_a_concurrent_edit(api_client):
    put_document(api_client, b"edit")
    put_record(api_client, "documents/note", None, updatedAt=2000)
    assert get_manifests_by_title(api_client) == {"Note": build_manifest(b"edit")}


def test_a_later_move_to_trash_loses_to_a_concurrent_edit(api_client):
    put_document(api_client, b"trashed", metadata={"title": "Note", "deletedAt": 2000}, updatedAt=2000)
    put_document(api_client, b"edit")
    assert get_manifests_by_title(api_client)["Note"] == build_manifest(b"edit")


def test_a_manual_submission_beats_a_later_one_by_the_timer(api_client):
    put_record(api_client, "omr-sessions/sheet", {"submittedBy": "user"})
    response = put_record(api_client, "omr-sessions/sheet", {"submittedBy": "timer"}, updatedAt=2000)
    assert response.json()["isApplied"] is False


def test_refuses_a_folder_move_that_makes_a_cycle(api_client):
    put_record(api_client, "folders/y", {"parentId": None})
    put_record(api_client, "folders/x", {"parentId": "y"})
    put_record(api_client, "folders/y", {"parentId": "x"}, baseRevision=1)
    assert get_changes(api_client, since=2)["records"][0]["metadata"] == {"parentId": None}


def test_refuses_a_commit_while_a_chunk_is_missing(api_client):
    response = put_record(api_client, "documents/note", {}, manifest=build_manifest(b"not uploaded"))
    assert response.json()["code"] == "missing_chunks"


def test_refuses_a_commit_from_another_sync_epoch(api_client):
    assert put_document(api_client, b"ink", syncEpoch=str(uuid.uuid4())).json()["code"] == "sync_epoch_mismatch"


def test_accepts_a_deletion_over_the_quota(api_client, settings):
    put_document(api_client, b"ink")
    settings.BACKUP_QUOTA_BYTES = 1
    assert put_record(api_client, "documents/note", None, baseRevision=1).status_code == 200


def test_refuses_an_oversized_manifest(api_client):
    manifest = {"version": 1, "entries": {"file": ["0" * 64] * (MAX_MANIFEST_CHUNKS + 1)}}
    assert "manifest.entries" in put_record(api_client, "documents/note", {}, manifest=manifest).json()["fieldErrors"]


@pytest.mark.parametrize(
    ("title", "expected_status"),
    [("a\0b", 400), ("a" * 70_000, 400), ("\\u0000", 200)],
    ids=["nul", "oversized", "backslash"],
)
def test_validates_metadata_text(api_client, title, expected_status):
    assert put_record(api_client, "documents/note", {"title": title}).status_code == expected_status
