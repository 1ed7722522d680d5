from duly.core.errors import (
    ApplicationError,
    NotFoundError,
    RateLimitedError,
    ServiceUnavailableError,
)


class RegisterError(ApplicationError):
    """The register gave no answer. A later attempt may succeed."""


class RegisterBusyError(RegisterError, RateLimitedError):
    """The quota, or the caller's share of it, is spent."""


class ClientLimitError(RegisterBusyError):
    """One client has caused `REGISTER_CLIENT_RATE_LIMIT` requests in the current window."""

    code = "client_rate_limited"


class RegisterUnavailableError(RegisterError, ServiceUnavailableError):
    code = "register_unavailable"
    message = "We can't reach the companies register just now. Try again shortly."


class CompanyNotFoundError(NotFoundError):
    code = "company_not_found"
    message = "Company not found"


class OfficerNotFoundError(NotFoundError):
    code = "officer_not_found"
    message = "Officer not found"


class DocumentNotAvailableError(NotFoundError):
    code = "document_not_available"
    message = "Document not available"
