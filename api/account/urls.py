from django.urls import path

from account.views import AccountView, ExportView, PasskeyDetailView, PasskeyListView

urlpatterns = [
    path("account", AccountView.as_view()),
    path("account/passkeys", PasskeyListView.as_view()),
    path("account/passkeys/<uuid:id>", PasskeyDetailView.as_view()),
    path("account/export", ExportView.as_view()),
]
