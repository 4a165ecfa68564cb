from rest_framework import serializers

from accounts.models import CODE_LENGTH, User, normalize_email
from accounts.services import Session

MAX_EMAIL_LENGTH = 254


class NormalizedEmailField(serializers.EmailField):
    def to_internal_value(self, data: str) -> str:
        return normalize_email(super().to_internal_value(data))


class CodeRequestSerializer(serializers.Serializer[object]):
    email = NormalizedEmailField(max_length=MAX_EMAIL_LENGTH)


class CodeDeliverySerializer(serializers.Serializer[object]):
    resendAfterSeconds = serializers.IntegerField()
    expiresInSeconds = serializers.IntegerField()


class CodeVerificationSerializer(CodeRequestSerializer):
    code = serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$")


class AccountSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField(help_text="Stable until the account is deleted, and never reused.")
    email = serializers.CharField()


class SessionSerializer(serializers.Serializer[Session]):
    token = serializers.CharField()
    account = AccountSerializer()
