from django.urls import path

from duly.privacy.views import DeletableAccountView, DeletionPreviewView, RetentionPolicyView

urlpatterns = [
    path("me", DeletableAccountView.as_view()),
    path("me/deletion-preview", DeletionPreviewView.as_view()),
    path("retention-policy", RetentionPolicyView.as_view()),
]
