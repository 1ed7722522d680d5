from django.urls import path

from duly.notifications.views import DeviceView

urlpatterns = [path("devices", DeviceView.as_view())]
