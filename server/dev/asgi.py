"""The development API, which serves HTTP as well as the WebSocket from one uvicorn process."""

from config.asgi import application
from duly.register.sic_codes import get_sic_titles

__all__ = ["application"]

get_sic_titles()
