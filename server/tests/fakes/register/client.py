import inspect
from collections.abc import Callable
from typing import Any

import httpx

from .fake_register import COMMAND_NAMES, FakeRegister
from .listener import CONTROL_PREFIX


class FakeRegisterCommandError(Exception):
    pass


class FakeRegisterClient:
    """Calls the commands of a `FakeRegister` in another process, with the same signatures."""

    def __init__(self, url: str) -> None:
        self.http_client = httpx.Client(base_url=url, timeout=30, trust_env=False)

    def __getattr__(self, name: str) -> Callable[..., Any]:
        if name not in COMMAND_NAMES:
            raise AttributeError(f"FakeRegister has no command {name!r}")
        _, *parameter_names = inspect.signature(getattr(FakeRegister, name)).parameters

        def send_command(*values: Any, **keyword_values: Any) -> Any:
            arguments = dict(zip(parameter_names, values, strict=False)) | keyword_values
            response = self.http_client.post(f"{CONTROL_PREFIX}{name}", json=arguments)
            if response.is_error:
                raise FakeRegisterCommandError(f"{name} failed: {response.json()['error']}")
            return response.json()

        return send_command
