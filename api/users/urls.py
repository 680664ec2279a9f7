from django.urls import path

from users.views.email_codes import EmailStartView, EmailVerifyView
from users.views.passkeys import PasskeyOptionsView, PasskeyVerifyView
from users.views.sessions import RefreshView, SignOutView
from users.views.well_known import AndroidAssetLinksView, AppleAssociationView

urlpatterns = [
    path("auth/email/start", EmailStartView.as_view()),
    path("auth/email/verify", EmailVerifyView.as_view()),
    path("auth/passkey/options", PasskeyOptionsView.as_view()),
    path("auth/passkey/verify", PasskeyVerifyView.as_view()),
    path("auth/refresh", RefreshView.as_view()),
    path("auth/signout", SignOutView.as_view()),
    path(".well-known/apple-app-site-association", AppleAssociationView.as_view()),
    path(".well-known/assetlinks.json", AndroidAssetLinksView.as_view()),
]
