from django.urls import path

from duly.monitoring import views

urlpatterns = [
    path("watches", views.WatchlistView.as_view()),
    path("watches/<str:number>", views.WatchView.as_view()),
    path("alerts", views.AlertListView.as_view()),
    path("alerts/read", views.ReadAlertsView.as_view()),
]
