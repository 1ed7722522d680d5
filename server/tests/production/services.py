"""Real backing services of a production stack, each on loopback and restartable."""

import os
import re
import shutil
import signal
import subprocess
from email import message_from_bytes

import psycopg
from aiosmtpd.controller import Controller

from tests.processes import SERVER_DIRECTORY, ManagedProcess, find_free_port
from tests.support import wait_until

REQUIRED_PROGRAMS = ["nginx", "openssl", "pg_config", "redis-server", "weed"]


def find_missing_programs():
    return [name for name in REQUIRED_PROGRAMS if shutil.which(name) is None]


class PostgresServer(ManagedProcess):
    def __init__(self, directory):
        bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        port = find_free_port()
        directory.mkdir()
        options = {"cwd": directory, "stdout": subprocess.DEVNULL, "stderr": subprocess.DEVNULL}
        if os.geteuid() == 0:
            # PostgreSQL refuses to run as root.
            options["user"] = "postgres"
            shutil.chown(directory, "postgres")
        initdb = [f"{bin_directory}/initdb", "-D", directory, "-U", "duly", "-E", "UTF8", "-N"]
        subprocess.run(initdb, check=True, **options)
        command = [f"{bin_directory}/postgres", "-D", directory, "-h", "127.0.0.1", "-p", port]
        # SIGQUIT is an immediate shutdown, from which the next start recovers as from a crash.
        super().__init__([*command, "-k", ""], port=port, stop_signal=signal.SIGQUIT, **options)
        self.url = f"postgres://duly@127.0.0.1:{port}/postgres"

    def start(self):
        super().start()
        wait_until(self.is_accepting_queries, 60)

    def is_accepting_queries(self):
        try:
            psycopg.connect(self.url).close()
        except psycopg.OperationalError:
            return False
        return True


class RedisServer(ManagedProcess):
    """Keeps nothing on disk, so a restart loses every key."""

    def __init__(self, directory):
        port = find_free_port()
        command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
        super().__init__(command, port=port, cwd=directory)
        self.url = f"redis://127.0.0.1:{port}/0"


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.url = f"smtp://127.0.0.1:{self.port}"
        self.codes = {}

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        subject = message_from_bytes(envelope.content)["Subject"]
        self.codes[envelope.rcpt_tos[0]] = re.search(r"\d{6}", subject)[0]
        return "250 OK"

    def start(self):
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port)
        self.controller.start()

    def stop(self):
        self.controller.stop()


class NginxServer(ManagedProcess):
    """Runs deploy/nginx.conf with local ports and a self-signed certificate."""

    def __init__(self, directory, *, http_port, websocket_port):
        port = find_free_port()
        directory.mkdir()
        self.certificate_path = directory / "certificate.pem"
        self.access_log_path = directory / "duly.log"
        create_certificate(directory)
        site = (SERVER_DIRECTORY / "deploy/nginx.conf").read_text()
        for original, replacement in {
            "listen 443": f"listen 127.0.0.1:{port}",
            ":8000;": f":{http_port};",
            ":8001;": f":{websocket_port};",
            "/etc/duly": str(directory),
            "/var/log/nginx": str(directory),
        }.items():
            site = site.replace(original, replacement)
        temporary_paths = " ".join(
            f"{kind}_temp_path {kind};"
            for kind in ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"]
        )
        (directory / "nginx.conf").write_text(
            f"daemon off; pid nginx.pid; events {{}} http {{ {temporary_paths}\n{site} }}"
        )
        super().__init__(["nginx", "-p", directory, "-c", "nginx.conf", "-e", "stderr"], port=port)
        self.url = f"https://127.0.0.1:{port}"


def create_certificate(directory):
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out certificate.pem"
        " -subj /CN=duly -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
