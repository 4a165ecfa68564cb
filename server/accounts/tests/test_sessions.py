import hashlib

import pytest
from rest_framework.test import APIClient

from accounts.models import DeviceToken, SignInCode, User
from accounts.tests.helpers import EMAIL, create_api_client, receive_code, verify_code

pytestmark = pytest.mark.django_db


def sign_in(email: str = EMAIL) -> APIClient:
    return create_api_client(verify_code(receive_code(email), email).json()["token"])


def is_signed_in(client: APIClient) -> bool:
    return client.get("/papers").status_code == 200


def test_only_the_digest_of_a_token_is_stored() -> None:
    token = verify_code(receive_code()).json()["token"]

    assert DeviceToken.objects.get().digest == hashlib.sha256(token.encode()).hexdigest()


def test_unknown_token_gets_401() -> None:
    response = create_api_client("unknown").get("/papers")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_sign_out_ends_the_session_of_that_device_only() -> None:
    tablet, phone = sign_in(), sign_in()

    tablet.post("/auth/signout")

    assert not is_signed_in(tablet)
    assert is_signed_in(phone)


def test_deactivation_ends_a_session() -> None:
    tablet = sign_in()

    User.objects.update(is_active=False)

    assert not is_signed_in(tablet)


def test_account_deletion_signs_out_every_device() -> None:
    tablet, phone = sign_in(), sign_in()

    tablet.delete("/account")

    assert not is_signed_in(phone)


def test_account_deletion_removes_the_address() -> None:
    sign_in().delete("/account")

    assert not User.objects.exists()
    assert not SignInCode.objects.exists()


def test_account_deletion_leaves_other_accounts_signed_in() -> None:
    other_client = sign_in("other@example.com")

    sign_in().delete("/account")

    assert is_signed_in(other_client)
