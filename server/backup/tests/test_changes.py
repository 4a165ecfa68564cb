import shutil
from functools import partial

import pytest
from django.core.management import call_command

from accounts.tests.helpers import create_api_client
from accounts.tokens import issue_device_token
from backup.tests.helpers import get_changes, put_document, put_record
from common.tests.concurrency import run_concurrently


def put_folders(client, *folder_ids):
    for folder_id in folder_ids:
        put_record(client, f"folders/{folder_id}", {"parentId": None})


def test_lists_only_records_after_the_cursor(api_client):
    put_folders(api_client, "a", "b", "c")
    assert [record["id"] for record in get_changes(api_client, since=1)["records"]] == ["b", "c"]


@pytest.mark.parametrize("limit_name", ["MAX_RECORDS_PER_PAGE", "TARGET_PAGE_BYTES"])
def test_a_full_page_reports_that_more_follow(api_client, monkeypatch, limit_name):
    monkeypatch.setattr(f"backup.changes.{limit_name}", 1)
    put_folders(api_client, "a", "b")
    page = get_changes(api_client)
    assert (len(page["records"]), page["hasMore"]) == (1, True)


def test_a_cursor_beyond_the_last_revision_rotates_the_sync_epoch(api_client):
    sync_epoch = get_changes(api_client)["syncEpoch"]
    assert get_changes(api_client, since=5, syncEpoch=sync_epoch)["syncEpoch"] != sync_epoch


def test_rotate_sync_epochs_changes_the_sync_epoch(api_client):
    sync_epoch = get_changes(api_client)["syncEpoch"]
    call_command("rotate_sync_epochs")
    assert get_changes(api_client)["syncEpoch"] != sync_epoch


def test_rotate_sync_epochs_deletes_only_the_records_whose_files_are_lost(api_client, media_root):
    put_document(api_client, b"purged since the database was saved")
    shutil.rmtree(media_root)
    put_document(api_client, b"intact", metadata={"title": "Intact"}, updatedAt=2000)
    call_command("rotate_sync_epochs")
    assert [record["metadata"]["title"] for record in get_changes(api_client)["records"]] == ["Intact"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_commits_get_consecutive_revisions(api_client, user):
    token = issue_device_token(user)
    run_concurrently([partial(put_folders, create_api_client(token), f"folder-{index}") for index in range(24)])
    assert [record["revision"] for record in get_changes(api_client)["records"]] == list(range(1, 25))
