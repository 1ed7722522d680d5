from django.urls import path, register_converter
from django.urls.converters import StringConverter

from duly.companies import views


class RegisterIdConverter(StringConverter):
    """The register's opaque IDs are URL-safe Base64."""

    regex = "[A-Za-z0-9_=-]{1,100}"


register_converter(RegisterIdConverter, "register_id")

urlpatterns = [
    path("companies", views.SearchView.as_view()),
    path("companies/<str:number>", views.ProfileView.as_view()),
    path("companies/<str:number>/officers", views.OfficersView.as_view()),
    path("companies/<str:number>/filings", views.FilingsView.as_view()),
    path(
        "companies/<str:number>/filings/<register_id:filing_id>/document",
        views.DocumentView.as_view(),
    ),
    path("companies/<str:number>/charges", views.ChargesView.as_view()),
    path("companies/<str:number>/insolvency", views.InsolvencyView.as_view()),
    path(
        "companies/<str:number>/persons-with-significant-control",
        views.ControllingPersonsView.as_view(),
    ),
    path("companies/<str:number>/risk-indicators", views.RiskIndicatorsView.as_view()),
    path("officers/<register_id:officer_id>/appointments", views.AppointmentsView.as_view()),
]
