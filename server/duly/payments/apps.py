from django.apps import AppConfig

from duly.payments.gateway import get_gateway, is_gateway_configured


class PaymentsConfig(AppConfig):
    name = "duly.payments"

    def ready(self) -> None:
        """Stop start-up if `PAYMENT_GATEWAY` cannot be loaded."""
        if is_gateway_configured():
            get_gateway()
