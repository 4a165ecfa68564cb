import shutil
from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from accounts.tests.helpers import create_api_client
from accounts.tokens import issue_device_token
from backup.models import MAX_CHUNK_BYTES, Chunk
from backup.tasks import purge_unreferenced_chunks
from backup.tests.helpers import find_missing, get_changes, hash_content, put_chunk, put_document
from common.tests.concurrency import run_concurrently


def expire_grace_periods():
    Chunk.objects.update(last_used_at=timezone.now() - timedelta(days=2))


def list_stored_files(media_root):
    return [path for path in media_root.rglob("*") if path.is_file()]


def test_reports_only_the_chunks_that_are_missing(api_client):
    put_chunk(api_client, b"stored")
    assert find_missing(api_client, b"stored", b"new") == [hash_content(b"new")]


def test_download_delegates_the_stored_file_to_the_front_server(api_client, media_root):
    put_chunk(api_client, b"ink")
    redirect_path = api_client.get(f"/backup/chunks/{hash_content(b'ink')}")["X-Accel-Redirect"]
    assert (media_root / redirect_path.removeprefix("/protected/")).read_bytes() == b"ink"


def test_refuses_content_that_does_not_match_its_hash(api_client):
    assert put_chunk(api_client, b"trunc", sha256=hash_content(b"truncated")).status_code == 400


@pytest.mark.parametrize(("size", "expected_status"), [(0, 400), (MAX_CHUNK_BYTES, 204), (MAX_CHUNK_BYTES + 1, 400)])
def test_limits_the_chunk_size(api_client, size, expected_status):
    assert put_chunk(api_client, bytes(size)).status_code == expected_status


def test_a_repeated_upload_counts_once(api_client):
    put_chunk(api_client, b"12345")
    put_chunk(api_client, b"12345")
    assert get_changes(api_client)["usedBytes"] == 5


def test_reports_a_chunk_whose_file_is_lost_as_missing(api_client, media_root):
    put_chunk(api_client, b"ink")
    shutil.rmtree(media_root)
    assert find_missing(api_client, b"ink") == [hash_content(b"ink")]


def test_a_repeated_upload_restores_a_lost_file(api_client, media_root):
    put_chunk(api_client, b"ink")
    shutil.rmtree(media_root)
    put_chunk(api_client, b"ink")
    assert api_client.get(f"/backup/chunks/{hash_content(b'ink')}").status_code == 200


def test_a_repeated_upload_replaces_a_truncated_file(api_client, media_root):
    put_chunk(api_client, b"ink")
    list_stored_files(media_root)[0].write_bytes(b"")
    put_chunk(api_client, b"ink")
    assert [path.read_bytes() for path in list_stored_files(media_root)] == [b"ink"]


def test_refuses_a_chunk_over_the_quota(api_client, settings):
    settings.BACKUP_QUOTA_BYTES = 4
    assert put_chunk(api_client, b"12345").json()["code"] == "quota_exceeded"


def test_purge_frees_the_quota_of_an_unreferenced_chunk(api_client):
    put_chunk(api_client, b"abandoned")
    expire_grace_periods()
    purge_unreferenced_chunks()
    assert get_changes(api_client)["usedBytes"] == 0


def test_purge_keeps_a_referenced_chunk(api_client):
    put_document(api_client, b"ink")
    expire_grace_periods()
    purge_unreferenced_chunks()
    assert find_missing(api_client, b"ink") == []


def test_purge_keeps_a_chunk_that_an_upload_has_just_relied_on(api_client):
    put_chunk(api_client, b"ink")
    expire_grace_periods()
    find_missing(api_client, b"ink")
    purge_unreferenced_chunks()
    assert find_missing(api_client, b"ink") == []


def test_purge_keeps_the_chunks_of_a_version_that_was_just_replaced(api_client):
    put_document(api_client, b"old")
    expire_grace_periods()
    put_document(api_client, b"new", baseRevision=1)
    purge_unreferenced_chunks()
    assert find_missing(api_client, b"old") == []


def test_deleting_the_account_deletes_its_files(api_client, media_root, django_capture_on_commit_callbacks):
    put_document(api_client, b"ink")
    with django_capture_on_commit_callbacks(execute=True):
        api_client.delete("/account")
    assert list_stored_files(media_root) == []


@pytest.mark.django_db(transaction=True)
def test_deleting_the_account_during_uploads_leaves_no_files(api_client, user, media_root):
    put_chunk(api_client, b"ink")
    token = issue_device_token(user)
    uploads = [partial(put_chunk, create_api_client(token), bytes([index])) for index in range(8)]
    run_concurrently([partial(api_client.delete, "/account"), *uploads])
    assert list_stored_files(media_root) == []
