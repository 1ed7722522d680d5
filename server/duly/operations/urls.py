from django.urls import path

from duly.operations.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
