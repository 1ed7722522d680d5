from .listener import Listener
from .messages import build_json_response
from .record_commands import RecordCommands
from .service import RegisterService
from .traffic_commands import TrafficCommands

COMMAND_NAMES = {
    "reset",
    *(name for name in vars(RecordCommands) | vars(TrafficCommands) if not name.startswith("_")),
}


class FakeRegister(RecordCommands, TrafficCommands):
    """The Public Data, Document and Streaming APIs on one loopback port.

    Each command is also `POST /_control/<name>`, with its keyword arguments as a JSON object.
    """

    def __init__(self, port=0):
        self.port = port
        self.service = RegisterService()
        self.listeners = []

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    def start(self):
        """Listen, on the same port and with the same records after a `stop`."""
        if self.listeners:
            return
        api = Listener(self, host="api", port=self.port)
        storage = Listener(self, host="storage", port=0)
        self.port = api.server_port
        self.storage_url = f"http://127.0.0.1:{storage.server_port}"
        self.listeners = [api, storage]

    def stop(self):
        """Refuse new connections and drop the open ones."""
        for listener in self.listeners:
            listener.stop()
        self.listeners = []
        self.disconnect_streams()

    def reset(self):
        """Restore the catalogue and discard all faults, counts and stream events."""
        self.disconnect_streams()
        self.service = RegisterService()

    def handle_request(self, request):
        return self.service.handle_request(request, self.storage_url)

    def run_command(self, name, arguments):
        if name not in COMMAND_NAMES:
            return build_json_response({"error": f"unknown command {name!r}"}, 404)
        try:
            with self.service.lock:
                return build_json_response(getattr(self, name)(**arguments))
        except (LookupError, TypeError, ValueError) as error:
            return build_json_response({"error": str(error)}, 400)
