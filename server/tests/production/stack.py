"""The whole server as docs/deployment.md runs it, with doubles for the three outside providers."""

import secrets
import shutil
import signal
import ssl
import sys
import tempfile
from contextlib import ExitStack, contextmanager
from pathlib import Path

from tests.fakes.gorush import FakeGorush
from tests.fakes.register import FakeRegister
from tests.fakes.s3_server import S3Server
from tests.processes import ManagedProcess, find_free_port
from tests.production import ledger_gateway
from tests.production.release import Release
from tests.production.services import NginxServer, PostgresServer, RedisServer, SmtpServer


class ProductionStack:
    def __init__(self, directory):
        http_port, websocket_port = find_free_port(), find_free_port()
        self.directory = directory
        self.release = Release(directory / "release")
        self.postgres = PostgresServer(directory / "postgres")
        self.redis = RedisServer(directory)
        (directory / "storage").mkdir()
        self.storage = S3Server(directory / "storage")
        self.smtp = SmtpServer()
        self.register = FakeRegister()
        self.gorush = FakeGorush(token=self.release.environment["GORUSH_TOKEN"])
        self.nginx = NginxServer(
            directory / "nginx", http_port=http_port, websocket_port=websocket_port
        )
        self.ssl_context = ssl.create_default_context(cafile=self.nginx.certificate_path)
        self.ledger_path = directory / "ledger.jsonl"
        self.log_file = (directory / "server.log").open("a")

        self.gunicorn = self.define_process(
            f"gunicorn --bind 127.0.0.1:{http_port} -w 2", http_port
        )
        self.uvicorn = self.define_process(
            f"uvicorn config.asgi:application --port {websocket_port} --lifespan off"
            " --ws-max-size 65536 --log-level warning",
            websocket_port,
        )
        self.worker = self.define_process(
            "celery --quiet --app config worker --pool threads --concurrency 8"
        )
        self.beat = self.define_process(
            "celery --quiet --app config beat --scheduler celery.beat:Scheduler"
        )
        self.stream_reader = self.define_process("manage read_register_streams")

    def define_process(self, command, port=None):
        return ManagedProcess(
            [sys.executable, "-m", *command.split()],
            port=port,
            stop_signal=signal.SIGKILL if port is None else signal.SIGINT,
            cwd=self.release.directory,
            env=self.release.environment,
            stdout=self.log_file,
            stderr=self.log_file,
        )

    def configure_release(self):
        adapter_directory = self.directory / "adapters"
        adapter_directory.mkdir()
        shutil.copy(ledger_gateway.__file__, adapter_directory)
        self.ledger_path.touch()
        self.release.environment |= {
            "AWS_ACCESS_KEY_ID": self.storage.access_key,
            "AWS_EC2_METADATA_DISABLED": "true",
            "AWS_SECRET_ACCESS_KEY": self.storage.secret_key,
            "DATABASE_URL": self.postgres.url,
            "EMAIL_URL": self.smtp.url,
            "GATEWAY_LEDGER": str(self.ledger_path),
            "GORUSH_URL": self.gorush.url,
            "HOME": str(self.directory),
            "PAYMENT_GATEWAY": "ledger_gateway.LedgerGateway",
            "PYTHONPATH": str(adapter_directory),
            "REDIS_URL": self.redis.url,
            "REGISTER_API_URL": self.register.url,
            "REGISTER_DOCUMENT_URL": self.register.url,
            "REGISTER_STREAM_KEY": secrets.token_hex(),
            "REGISTER_STREAM_URL": self.register.url,
            "STORAGE_ENDPOINT_URL": self.storage.url,
            "STORAGE_REGION": self.storage.region,
        }

    def run_command(self, *arguments):
        result = self.release.run_command(*arguments)
        if result.returncode != 0:
            raise RuntimeError(f"manage.py {arguments} failed: {result.stderr}")

    def read_ledger(self):
        return ledger_gateway.read_ledger(self.ledger_path)

    def read_logs(self):
        return Path(self.log_file.name).read_text() + self.nginx.access_log_path.read_text()


@contextmanager
def run_production_stack(**variables):
    """Yield a running stack. `variables` are added to the server's environment."""
    with ExitStack() as cleanup:
        directory = Path(cleanup.enter_context(tempfile.TemporaryDirectory()))
        # Under root, PostgreSQL and nginx's workers run as other users.
        directory.chmod(0o755)
        stack = ProductionStack(directory)
        cleanup.enter_context(stack.log_file)

        def start_services(*services):
            for service in services:
                service.start()
                cleanup.callback(service.stop)

        start_services(stack.postgres, stack.redis, stack.storage, stack.smtp)
        start_services(stack.register, stack.gorush)
        stack.configure_release()
        stack.release.environment |= variables
        stack.run_command("migrate")
        start_services(stack.worker, stack.beat, stack.stream_reader)
        start_services(stack.gunicorn, stack.uvicorn, stack.nginx)
        yield stack
