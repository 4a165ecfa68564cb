import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from accounts.tests.helpers import create_api_client
from accounts.tokens import issue_device_token
from backup.tests.helpers import put_document
from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)

CLOSE_MESSAGE = {"type": "websocket.close", "code": 4401}

commit_document = database_sync_to_async(put_document)


@pytest.fixture
def token(user):
    return issue_device_token(user)


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/backup/socket")
    yield communicator
    await communicator.disconnect()


async def authenticate_socket(socket, token):
    await socket.connect()
    await socket.send_to(token)
    return await socket.receive_output(timeout=10)


async def test_sends_the_current_revision_after_authentication(socket, token, api_client):
    await commit_document(api_client, b"ink")
    assert (await authenticate_socket(socket, token))["text"] == "1"


async def test_sends_the_revision_of_a_commit(socket, token, api_client):
    await authenticate_socket(socket, token)
    await commit_document(api_client, b"ink")
    assert await socket.receive_from(timeout=10) == "1"


async def test_sends_nothing_for_the_commit_of_another_user(socket, token, other_client):
    await authenticate_socket(socket, token)
    await commit_document(other_client, b"ink")
    assert await socket.receive_nothing()


async def test_closes_for_an_unknown_token(socket):
    assert await authenticate_socket(socket, "unknown") == CLOSE_MESSAGE


async def test_closes_when_no_token_arrives(socket, monkeypatch):
    monkeypatch.setattr("backup.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)
    await socket.connect()
    assert await socket.receive_output(timeout=10) == CLOSE_MESSAGE


async def test_closes_instead_of_notifying_a_signed_out_device(socket, token, api_client):
    await authenticate_socket(socket, token)
    await database_sync_to_async(create_api_client(token).post)("/auth/signout")
    await commit_document(api_client, b"ink")
    assert await socket.receive_output(timeout=10) == CLOSE_MESSAGE
