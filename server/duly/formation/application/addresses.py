from collections.abc import Iterator, Mapping
from contextlib import suppress

from duly.formation.application.characters import find_character_errors
from duly.formation.choices import ServiceAddressSource
from duly.formation.models import FormationOrder, OrderPerson
from duly.formation.rules.postcodes import InvalidPostcodeError, is_po_box, normalize_postcode

Address = Mapping[str, str]

ADDRESS_FIELDS = ("line_1", "line_2", "town", "postcode", "country")
UNITED_KINGDOM = "United Kingdom"
UK_COUNTRY_NAMES = {
    "united kingdom",
    "united kingdom of great britain and northern ireland",
    "uk",
    "gb",
    "great britain",
    "britain",
    "england",
    "wales",
    "cymru",
    "scotland",
    "northern ireland",
    "n ireland",
}


def is_in_uk(address: Address) -> bool:
    """Return whether the country is blank or names the UK last, as "England, U.K." does."""
    country = (address.get("country") or UNITED_KINGDOM).split(",")[-1].strip()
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
    for field in ("line_1", "line_2"):
        if is_po_box(address.get(field, "")):
            yield field, "Use a street address. The register doesn't accept a PO box."
    if is_in_uk(address):
        try:
            normalize_postcode(address.get("postcode", ""))
        except InvalidPostcodeError as error:
            yield "postcode", error.message
    yield from find_character_errors(address)


def resolve_service_address(order: FormationOrder, person: OrderPerson) -> Address:
    addresses: dict[str, Address] = {
        ServiceAddressSource.REGISTERED_OFFICE: order.office,
        ServiceAddressSource.HOME: person.home_address,
        ServiceAddressSource.PACKAGE: order.package_service_address,
        ServiceAddressSource.OTHER: person.service_address,
    }
    return addresses[person.service_address_source]
