import pytest
from rest_framework.test import APIClient

from backup.tests.helpers import (
    build_manifest,
    find_missing,
    get_changes,
    hash_content,
    put_chunk,
    put_document,
    put_record,
)
from backup.urls import COLLECTION_NAMES

SECRET_CHUNK_PATH = f"/backup/chunks/{hash_content(b'secret')}"


@pytest.fixture(autouse=True)
def store_secret_document(api_client):
    put_document(api_client, b"secret")


def test_another_user_cannot_download_a_chunk(other_client):
    assert other_client.get(SECRET_CHUNK_PATH).status_code == 404


def test_another_user_cannot_learn_that_a_chunk_exists(other_client):
    assert find_missing(other_client, b"secret") == [hash_content(b"secret")]


def test_another_user_cannot_claim_a_chunk_by_its_hash(other_client):
    assert put_chunk(other_client, b"guess", sha256=hash_content(b"secret")).status_code == 400


def test_another_user_cannot_reference_a_chunk(other_client):
    assert put_record(other_client, "documents/copy", {}, manifest=build_manifest(b"secret")).status_code == 409


def test_another_user_sees_no_changes(other_client):
    assert get_changes(other_client)["records"] == []


@pytest.mark.parametrize("collection_name", COLLECTION_NAMES.values())
def test_another_user_cannot_change_a_record(api_client, other_client, collection_name):
    revision = put_record(api_client, f"{collection_name}/same-id", {"title": "Mine"}).json()["revision"]
    changes_before = get_changes(api_client)
    put_record(other_client, f"{collection_name}/same-id", None, baseRevision=revision)
    assert get_changes(api_client) == changes_before


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/backup/changes"),
        ("POST", "/backup/chunks/missing"),
        ("GET", SECRET_CHUNK_PATH),
        ("PUT", SECRET_CHUNK_PATH),
        *(("PUT", f"/backup/{name}/note") for name in COLLECTION_NAMES.values()),
    ],
)
def test_a_guest_is_refused(method, path):
    assert APIClient().generic(method, path).status_code == 401
