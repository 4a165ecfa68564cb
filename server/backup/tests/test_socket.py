import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from accounts.tests.helpers import create_api_client
from accounts.tokens import issue_device_token
from backup.tests.helpers import put_document
from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)

# The communicator's default of 1 s is too short for a busy machine.
TIMEOUT_SECONDS = 60
CLOSE_MESSAGE = {"type": "websocket.close", "code": 4401}

commit_document = database_sync_to_async(put_document)


@pytest.fixture
def raw_token(user):
    return issue_device_token(user)


@pytest.fixture
async def revision_socket():
    communicator = WebsocketCommunicator(application, "/backup/socket")
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


async def authenticate_socket(revision_socket, raw_token):
    await revision_socket.connect(timeout=TIMEOUT_SECONDS)
    await revision_socket.send_to(raw_token)
    return await revision_socket.receive_output(timeout=TIMEOUT_SECONDS)


async def test_sends_the_current_revision_after_authentication(revision_socket, raw_token, api_client):
    await commit_document(api_client, b"ink")
    assert (await authenticate_socket(revision_socket, raw_token))["text"] == "1"


async def test_sends_the_revision_of_a_commit(revision_socket, raw_token, api_client):
    await authenticate_socket(revision_socket, raw_token)
    await commit_document(api_client, b"ink")
    assert await revision_socket.receive_from(timeout=TIMEOUT_SECONDS) == "1"


async def test_sends_nothing_for_the_commit_of_another_user(revision_socket, raw_token, other_client):
    await authenticate_socket(revision_socket, raw_token)
    await commit_document(other_client, b"ink")
    assert await revision_socket.receive_nothing()


async def test_closes_for_an_unknown_token(revision_socket):
    assert await authenticate_socket(revision_socket, "unknown") == CLOSE_MESSAGE


async def test_closes_when_no_token_arrives(revision_socket, monkeypatch):
    monkeypatch.setattr("backup.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)
    await revision_socket.connect(timeout=TIMEOUT_SECONDS)
    assert await revision_socket.receive_output(timeout=TIMEOUT_SECONDS) == CLOSE_MESSAGE


async def test_closes_instead_of_notifying_a_signed_out_device(revision_socket, raw_token, api_client):
    await authenticate_socket(revision_socket, raw_token)
    await database_sync_to_async(create_api_client(raw_token).post)("/auth/signout")
    await commit_document(api_client, b"ink")
    assert await revision_socket.receive_output(timeout=TIMEOUT_SECONDS) == CLOSE_MESSAGE
