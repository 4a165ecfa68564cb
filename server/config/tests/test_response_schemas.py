"""Validates against openapi.yaml the successes that need earlier requests, which Schemathesis does not reach."""

import pytest
import requests
import schemathesis
from django.conf import settings
from rest_framework import status

from accounts.tests.helpers import receive_code, verify_code
from backup.tests.helpers import put_chunk, put_document, put_record
from backup.urls import COLLECTION_NAMES

pytestmark = pytest.mark.django_db

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")


def convert_response(response):
    """Returns a response of Django's test client as Schemathesis's own type."""
    request = requests.Request(response.wsgi_request.method, response.wsgi_request.build_absolute_uri()).prepare()
    headers = {name: [value] for name, value in response.headers.items()}
    return schemathesis.Response(response.status_code, headers, response.content, request, elapsed=0, verify=False)


def assert_documented_success(response):
    operation = SCHEMA.find_operation_by_path(response.wsgi_request.method, response.wsgi_request.path)
    assert status.is_success(response.status_code)
    assert str(response.status_code) in operation.definition.raw["responses"]
    operation.validate_response(convert_response(response))


def test_sign_in_matches_the_schema():
    assert_documented_success(verify_code(receive_code()))


def test_chunk_upload_matches_the_schema(api_client):
    assert_documented_success(put_chunk(api_client, b"ink"))


@pytest.mark.parametrize("collection_name", COLLECTION_NAMES.values())
def test_commit_matches_the_schema(api_client, collection_name):
    assert_documented_success(put_record(api_client, f"{collection_name}/record", {"title": "Note"}))


def test_changes_with_a_document_and_a_tombstone_match_the_schema(api_client):
    put_document(api_client, b"ink")
    put_record(api_client, "folders/deleted", None)

    assert_documented_success(api_client.get("/backup/changes"))
