import pytest

from accounts.models import User
from accounts.tests.helpers import create_api_client
from accounts.tokens import issue_device_token


@pytest.fixture
def other_client(db):
    """A client that is signed in as a different user."""
    return create_api_client(issue_device_token(User.objects.create_user("other@example.com")))
