from django.urls import include, path

urlpatterns = [
    path("", include("duly.accounts.urls")),
    path("", include("duly.companies.urls")),
    path("", include("duly.notifications.urls")),
    path("", include("duly.monitoring.urls")),
    path("", include("duly.formation.urls")),
    path("", include("duly.chat.urls")),
    path("", include("duly.privacy.urls")),
    path("", include("duly.operations.urls")),
]

handler400 = "duly.core.errors.render_bad_request"
handler404 = "duly.core.errors.render_not_found"
handler500 = "duly.core.errors.render_server_error"
