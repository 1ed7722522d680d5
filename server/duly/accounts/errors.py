from duly.core.errors import ApplicationError, RateLimitedError, ServiceUnavailableError


class WrongCodeError(ApplicationError):
    code = "wrong_code"


class CodeExpiredError(ApplicationError):
    code = "code_expired"
    message = "That code has expired. Send a new one."


class AttemptsExhaustedError(ApplicationError):
    code = "attempts_exhausted"
    message = "Too many wrong attempts. Send a new code."


class TooManyCodesError(RateLimitedError):
    code = "too_many_codes"


class EmailRefusedError(ApplicationError):
    code = "email_refused"
    message = "We can't deliver email to that address. Check it and try again."


class EmailUnavailableError(ServiceUnavailableError):
    code = "email_unavailable"
    message = "We can't send email at the moment. Try again in a few minutes."
