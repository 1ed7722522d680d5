import os
from typing import Any, cast

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# The consumer imports models, which needs the set-up above.
from duly.chat.consumers import LiveConsumer, UnknownPathConsumer  # noqa: E402

# Django's stubs accept only HTTP views in a URL pattern.
socket_routes: list[Any] = [
    path("ws", cast(Any, LiveConsumer.as_asgi())),
    re_path("", cast(Any, UnknownPathConsumer.as_asgi())),
]
application = ProtocolTypeRouter({"http": http_application, "websocket": URLRouter(socket_routes)})
