from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle


def get_client_address(request: HttpRequest) -> str | None:
    """Returns the IP address that the API throttles use, which trusts only NUM_PROXIES hops of X-Forwarded-For."""
    return BaseThrottle().get_ident(Request(request))
