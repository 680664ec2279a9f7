import factory
from rest_framework.test import APIClient

from users.models import Passkey, User
from users.services.sessions import start_session


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"diver{index}@example.org")
    display_name = "Maya Reyes"


class PasskeyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Passkey

    user = factory.SubFactory(UserFactory)
    credential_id = factory.Sequence(lambda index: b"credential-%d" % index)
    public_key = b"public-key"
    sign_count = 0


def create_access_token(user):
    return start_session(user=user).access_token


def create_bearer_client(access_token):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")
    return client


def create_client(user):
    return create_bearer_client(create_access_token(user))
