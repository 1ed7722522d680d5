from collections.abc import Iterator, Mapping
from contextlib import suppress

from duly.formation.choices import ServiceAddressSource
from duly.formation.models import FormationOrder, OrderPerson
from duly.formation.rules.postcodes import InvalidPostcodeError, is_po_box, normalize_postcode

Address = Mapping[str, str]

ADDRESS_FIELDS = ("line_1", "line_2", "town", "postcode", "country")
UNITED_KINGDOM = "United Kingdom"
PO_BOX_MESSAGE = "Use a street address. The register doesn't accept a PO box."
UK_COUNTRY_NAMES = {
    "united kingdom",
    "uk",
    "gb",
    "great britain",
    "britain",
    "england",
    "wales",
    "cymru",
    "scotland",
    "northern ireland",
}


def is_in_uk(address: Address) -> bool:
    country = address.get("country") or UNITED_KINGDOM
    return country.replace(".", "").casefold().removeprefix("the ") in UK_COUNTRY_NAMES


def normalize_address(address: Address) -> dict[str, str]:
    """Return `address` with every field present. An invalid postcode is kept as typed."""
    normalized = {field: address.get(field, "") for field in ADDRESS_FIELDS}
    normalized["country"] = normalized["country"] or UNITED_KINGDOM
    if is_in_uk(normalized):
        with suppress(InvalidPostcodeError):
            normalized["postcode"] = normalize_postcode(normalized["postcode"])
    return normalized


def find_address_errors(address: Address) -> Iterator[tuple[str, str]]:
    """Yield `(field, message)` for each fault. An address abroad needs no postcode."""
    if not address.get("line_1"):
        yield "line_1", "Enter the building and street."
    if not address.get("town"):
        yield "town", "Enter the town or city."
    if is_po_box(address.get("line_1", "")):
        yield "line_1", PO_BOX_MESSAGE
    if is_in_uk(address):
        try:
            normalize_postcode(address.get("postcode", ""))
        except InvalidPostcodeError as error:
            yield "postcode", error.message


def resolve_service_address(order: FormationOrder, person: OrderPerson) -> Address:
    addresses: dict[str, Address] = {
        ServiceAddressSource.REGISTERED_OFFICE: order.office,
        ServiceAddressSource.HOME: person.home_address,
        ServiceAddressSource.PACKAGE: order.package_service_address,
        ServiceAddressSource.OTHER: person.service_address,
    }
    return addresses[person.service_address_source]
