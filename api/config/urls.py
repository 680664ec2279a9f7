from django.urls import include, path

urlpatterns = [
    path("", include("core.urls")),
    path("", include("users.urls")),
    path("", include("catalog.urls")),
    path("", include("surveys.urls")),
    path("", include("impact.urls")),
    path("", include("account.urls")),
]

handler400 = "core.error_handlers.handle_bad_request"
handler404 = "core.error_handlers.handle_not_found"
handler500 = "core.error_handlers.handle_server_error"
