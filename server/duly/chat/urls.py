from django.urls import path

from duly.chat import views
from duly.chat.queue.views import AgentQueueView

urlpatterns = [
    path("orders/<uuid:order_id>/messages", views.MessageListView.as_view()),
    path(
        "orders/<uuid:order_id>/messages/<uuid:message_id>/image", views.MessageImageView.as_view()
    ),
    path("unread-counts", views.UnreadCountListView.as_view()),
    path("agent/orders", AgentQueueView.as_view()),
]
