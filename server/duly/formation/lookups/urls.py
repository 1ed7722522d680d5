from django.urls import path

from duly.formation.lookups.views import JurisdictionsView, NameAvailabilityView, SicCodesView

urlpatterns = [
    path("name-availability", NameAvailabilityView.as_view()),
    path("sic-codes", SicCodesView.as_view()),
    path("jurisdictions", JurisdictionsView.as_view()),
]
