from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from accounts.models import DeviceToken, User
from accounts.tokens import find_device_token


class DeviceTokenAuthentication(TokenAuthentication):
    """Reads `Authorization: Token …`. DRF's own model holds one plaintext token for all of a user's devices."""

    model = DeviceToken

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        device_token = find_device_token(key)
        if device_token is None:
            raise AuthenticationFailed("The token is unknown or revoked.")
        return device_token.user, device_token


def get_device_token(request: Request) -> DeviceToken:
    """Returns the session that authenticated `request`."""
    if not isinstance(request.auth, DeviceToken):
        raise NotAuthenticated
    return request.auth
