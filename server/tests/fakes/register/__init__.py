"""A stand-in for the companies register that speaks its wire format over real HTTP."""

from .client import FakeRegisterClient, FakeRegisterCommandError
from .companies import get_numbered_company_number
from .fake_register import FakeRegister

__all__ = [
    "FakeRegister",
    "FakeRegisterClient",
    "FakeRegisterCommandError",
    "get_numbered_company_number",
]
