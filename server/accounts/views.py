from django.utils.translation import get_language_from_request
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from accounts.authentication import get_device_token
from accounts.models import CODE_LIFETIME, RESEND_INTERVAL
from accounts.serializers import (
    CodeDeliverySerializer,
    CodeRequestSerializer,
    CodeVerificationSerializer,
    SessionSerializer,
)
from accounts.services import delete_account, request_sign_in_code, verify_sign_in_code
from common.schema import describe_errors
from common.views import PublicAPIView


class RequestCodeView(PublicAPIView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "request_code"

    @extend_schema(
        operation_id="requestSignInCode",
        parameters=[
            OpenApiParameter(
                "Accept-Language", location=OpenApiParameter.HEADER, description="The mail's language: ko or en."
            )
        ],
        request=CodeRequestSerializer,
        responses={202: CodeDeliverySerializer, **describe_errors(400, 429)},
    )
    def post(self, request: Request) -> Response:
        """Mails a six-digit code. The response is the same whether or not the address has an account."""
        serializer = CodeRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        request_sign_in_code(**serializer.validated_data, language=get_language_from_request(request))
        delivery = {
            "resendAfterSeconds": RESEND_INTERVAL.total_seconds(),
            "expiresInSeconds": CODE_LIFETIME.total_seconds(),
        }
        return Response(CodeDeliverySerializer(delivery).data, status=status.HTTP_202_ACCEPTED)


class VerifyCodeView(PublicAPIView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "verify_code"

    @extend_schema(
        operation_id="verifySignInCode",
        request=CodeVerificationSerializer,
        responses={200: SessionSerializer, **describe_errors(400, 403, 429)},
    )
    def post(self, request: Request) -> Response:
        """Exchanges a code for this device's token. The first sign-in creates the account."""
        serializer = CodeVerificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        session = verify_sign_in_code(**serializer.validated_data)
        return Response(SessionSerializer(session).data)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None, **describe_errors(401)})
    def post(self, request: Request) -> Response:
        """Revokes this device's token. Other devices stay signed in."""
        get_device_token(request).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(operation_id="deleteAccount", responses={204: None, **describe_errors(401)})
    def delete(self, request: Request) -> Response:
        """Deletes the account with everything that the server stores for it, and signs out every device."""
        delete_account(get_device_token(request).user)
        return Response(status=status.HTTP_204_NO_CONTENT)
