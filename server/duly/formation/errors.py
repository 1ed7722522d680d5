from collections.abc import Mapping

from duly.core.errors import (
    ConflictError,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
)


class OrderNotFoundError(NotFoundError):
    message = "We couldn't find that application."


class PersonNotFoundError(NotFoundError):
    message = "That person is no longer on this application."


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"


class StaleVersionError(ConflictError):
    code = "stale_version"


class LimitReachedError(ConflictError):
    code = "limit_reached"


class InvalidFieldsError(InvalidInputError):
    def __init__(self, field_errors: Mapping[str, str]) -> None:
        super().__init__(
            f"invalid fields: {', '.join(field_errors)}",
            message=" ".join(field_errors.values()),
            field_errors=field_errors,
        )


class IncompleteApplicationError(InvalidInputError):
    code = "incomplete_application"


class UnverifiedPeopleError(ConflictError):
    code = "unverified_people"
    message = "Verify every person before you mark this as filed."


class NameNotCheckedError(ServiceUnavailableError):
    code = "name_not_checked"
    message = "We can't check your company name with the register just now. Try again shortly."


class PackageUnavailableError(ConflictError):
    code = "package_unavailable"
    message = "That package isn't available at the moment."


class PriceChangedError(ConflictError):
    code = "price_changed"
    message = "The price has changed. Check the new total before you pay."


class PaymentInProgressError(ConflictError):
    code = "payment_in_progress"
    message = "A payment is in progress. Finish or cancel it before you make changes."


class PaymentUnsettledError(ConflictError):
    code = "payment_unsettled"
    message = "We're still confirming your payment. Try again in a minute."
