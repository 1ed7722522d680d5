"""Packages, payment and the encryption of personal codes."""

from datetime import timedelta

from config.environment import env, get_required_variable

# Dotted path of a `duly.payments.gateway.PaymentGateway`. Blank turns formation off.
PAYMENT_GATEWAY = env.str("PAYMENT_GATEWAY", default="").strip()
PAYMENT_EXPIRY = timedelta(minutes=30)
PAYMENT_RETURN_URL = "duly://orders/{order_id}/wizard?step=payment"

REGISTER_FEE_PENCE = env.int("REGISTER_FEE_PENCE", default=10_000)
SERVICE_CHARGE_PENCE = {
    "standard": env.int("STANDARD_SERVICE_PENCE", default=1_500),
    "pro": env.int("PRO_SERVICE_PENCE", default=4_000),
}
VAT_PERCENT = env.int("VAT_PERCENT", default=20)

# JSON with line_1, line_2, town, postcode and country. Pro is not sold without it.
SERVICE_ADDRESS: dict[str, str] = env.json("SERVICE_ADDRESS", default={})

# Comma-separated Fernet keys. The first encrypts; all decrypt.
FIELD_ENCRYPTION_KEYS = [
    key.strip() for key in get_required_variable("FIELD_ENCRYPTION_KEYS").split(",")
]
