from dataclasses import dataclass

from django.conf import settings

from duly.formation.choices import OrderState, Package
from duly.formation.errors import PackageUnavailableError
from duly.formation.models import FormationOrder
from duly.formation.state_machine import has_open_payment
from duly.payments.gateway import is_gateway_configured

FEATURES = {
    Package.STANDARD: [
        "Private limited company",
        "Identity and compliance checks",
        "Digital certificate of incorporation",
        "Chat with your formation agent",
    ],
    Package.PRO: [
        "Everything in Standard",
        "Priority review",
        "Directors’ service address for a year",
    ],
}


@dataclass(frozen=True)
class Price:
    fee_pence: int
    service_pence: int
    vat_pence: int

    @property
    def amount_pence(self) -> int:
        return self.fee_pence + self.service_pence + self.vat_pence


@dataclass(frozen=True)
class PackageOffer:
    package: Package
    name: str
    features: list[str]
    price: Price
    is_available: bool


def calculate_price(package: str) -> Price:
    """Return today's price. VAT applies to the service charge only, rounded half up."""
    service_pence = settings.SERVICE_CHARGE_PENCE[package]
    vat_pence = (service_pence * settings.VAT_PERCENT + 50) // 100
    return Price(settings.REGISTER_FEE_PENCE, service_pence, vat_pence)


def get_order_price(order: FormationOrder) -> Price:
    """Return today's price until payment starts, and the stored price from then on."""
    if order.state == OrderState.DRAFT and not has_open_payment(order):
        return calculate_price(order.package)
    return Price(order.fee_pence, order.service_pence, order.vat_pence)


def is_package_available(package: str) -> bool:
    return is_gateway_configured() and (package != Package.PRO or bool(settings.SERVICE_ADDRESS))


def list_package_offers() -> list[PackageOffer]:
    return [
        PackageOffer(
            package=package,
            name=package.label,
            features=FEATURES[package],
            price=calculate_price(package),
            is_available=is_package_available(package),
        )
        for package in Package
    ]


def apply_package(order: FormationOrder, package: str) -> None:
    """Set today's terms of `package` on `order`, without saving it."""
    if not is_package_available(package):
        raise PackageUnavailableError(f"package {package} is not configured")
    price = calculate_price(package)
    order.package = package
    order.fee_pence = price.fee_pence
    order.service_pence = price.service_pence
    order.vat_pence = price.vat_pence
    order.amount_pence = price.amount_pence
    order.package_service_address = settings.SERVICE_ADDRESS if package == Package.PRO else {}
