"""The HTTP transport: a threaded loopback server that can drop its open connections."""

import json
import socket
import sys
import threading
from contextlib import closing, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, unquote, urlsplit

from .messages import Request

CONTROL_PREFIX = "/_control/"


class RequestHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def do_GET(self):
        url = urlsplit(self.path)
        headers = {name.lower(): value for name, value in self.headers.items()}
        request = Request(unquote(url.path), dict(parse_qsl(url.query)), headers, self.server.host)
        self.write_response(self.server.register.handle_request(request))

    def do_POST(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        command = self.path.removeprefix(CONTROL_PREFIX)
        self.write_response(self.server.register.run_command(command, json.loads(body or "{}")))

    def write_response(self, response):
        self.send_response(response.status)
        for name, value in response.headers.items():
            self.send_header(name, str(value))
        if response.chunks is None:
            self.send_header("Content-Length", str(len(response.body)))
            self.end_headers()
            self.wfile.write(response.body)
            return
        self.send_header("Transfer-Encoding", "chunked")
        self.end_headers()
        with closing(response.chunks):
            for chunk in response.chunks:
                self.wfile.write(b"%x\r\n%b\r\n" % (len(chunk), chunk))
        self.wfile.write(b"0\r\n\r\n")

    def log_message(self, *arguments):
        """Requests are recorded by the register instead of printed."""


class Listener(ThreadingHTTPServer):
    request_queue_size = 1024

    def __init__(self, register, *, host, port):
        super().__init__(("127.0.0.1", port), RequestHandler)
        self.register = register
        self.host = host
        self.connections = set()
        threading.Thread(target=self.serve_forever, args=(0.05,), daemon=True).start()

    def process_request(self, request, client_address):
        self.connections.add(request)
        super().process_request(request, client_address)

    def shutdown_request(self, request):
        self.connections.discard(request)
        super().shutdown_request(request)

    def handle_error(self, request, client_address):
        if not isinstance(sys.exception(), ConnectionError):
            super().handle_error(request, client_address)

    def stop(self):
        self.shutdown()
        self.server_close()
        for connection in list(self.connections):
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)
