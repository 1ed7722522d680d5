from django.urls import path

from duly.accounts.views import AccountView

urlpatterns = [path("me", AccountView.as_view())]
