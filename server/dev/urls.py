from django.urls import include, path
from django.views.generic import RedirectView

from config.urls import handler400, handler404, handler500

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev", RedirectView.as_view(url="/dev/mail")),
    path("dev/", include("dev.pages.mail")),
    path("dev/", include("dev.pages.monitoring")),
    path("dev/", include("dev.pages.checkout")),
    path("dev/", include("dev.pages.files")),
    path("dev/", include("dev.pages.orders")),
    path("", include("config.urls")),
]
