from django.urls import include, path

from duly.formation.views import agent, orders, payment, people

ORDER = "orders/<uuid:order_id>"
PERSON = f"{ORDER}/people/<uuid:person_id>"

urlpatterns = [
    path("", include("duly.formation.lookups.urls")),
    path("packages", orders.PackageListView.as_view()),
    path("orders", orders.OrderListView.as_view()),
    path(ORDER, orders.OrderDetailView.as_view()),
    path(f"{ORDER}/name-check", orders.NameCheckView.as_view()),
    path(f"{ORDER}/statements", orders.StatementsView.as_view()),
    path(f"{ORDER}/resubmit", orders.ResubmitView.as_view()),
    path(f"{ORDER}/cancel", orders.CancelView.as_view()),
    path(f"{ORDER}/certificate", orders.CertificateView.as_view()),
    path(f"{ORDER}/pay", payment.PayView.as_view()),
    path(f"{ORDER}/payment/refresh", payment.RefreshPaymentView.as_view()),
    path(f"{ORDER}/payment/cancel", payment.CancelPaymentView.as_view()),
    path(PERSON, people.PersonView.as_view()),
    path(f"{PERSON}/photos", people.PhotoView.as_view()),
    path(f"{PERSON}/personal-code", people.PersonalCodeView.as_view()),
    path(f"agent/{ORDER}", agent.OrderDetailView.as_view()),
    path(f"agent/{ORDER}/filing-sheet", agent.FilingSheetView.as_view()),
    path(f"agent/{ORDER}/request-changes", agent.RequestChangesView.as_view()),
    path(f"agent/{ORDER}/mark-filed", agent.MarkFiledView.as_view()),
    path(f"agent/{ORDER}/rejection", agent.RejectionView.as_view()),
    path(f"agent/{ORDER}/certificate", agent.CertificateView.as_view()),
    path(f"agent/{PERSON}/photos", agent.PhotosView.as_view()),
    path(f"agent/{PERSON}/decision", agent.DecisionView.as_view()),
]
