from core.serializers import CamelCaseSerializer
from users.models import MAX_EMAIL_LENGTH
from users.serializers.fields import EmailAddressField, SignInCodeField


class EmailStartSerializer(CamelCaseSerializer):
    email = EmailAddressField(max_length=MAX_EMAIL_LENGTH)


class EmailVerifySerializer(EmailStartSerializer):
    code = SignInCodeField(help_text="6 digits; whitespace is ignored.")
