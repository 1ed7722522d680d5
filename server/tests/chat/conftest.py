import socket
import threading
from contextlib import ExitStack

import pytest
import uvicorn
from websockets.sync.client import connect

from config.asgi import application
from duly.formation.choices import OrderState
from tests.chat.socket_client import SocketClient
from tests.formation.factories import OrderFactory
from tests.support import create_token, wait_until


@pytest.fixture
def order(user):
    return OrderFactory(
        user=user, state=OrderState.IDENTITY_REVIEW, proposed_name="Larkfield Ceramics Ltd"
    )


@pytest.fixture
def server_url(transactional_db):
    """Serve the real ASGI application from a thread."""
    server = uvicorn.Server(uvicorn.Config(application, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        wait_until(lambda: server.started)
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def open_socket(server_url):
    """Return a function that opens a socket, authenticated if it is given a user."""
    with ExitStack() as connections:

        def open_client(user=None):
            connection = connections.enter_context(connect(f"{server_url}/ws", proxy=None))
            client = SocketClient(connection)
            if user:
                client.send("authenticate", token=create_token(user))
                client.receive("ready")
            return client

        yield open_client
