"""Runs SeaweedFS (`weed`), a real S3-compatible server, on loopback."""

import json
import socket
import subprocess
from contextlib import ExitStack

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from tests.support import wait_until

HOST = "127.0.0.1"
PORT_OPTIONS = [
    f"{component}.{option}"
    for component in ("master", "volume", "filer", "s3")
    for option in ("port", "port.grpc")
]
START_TIMEOUT_SECONDS = 120


def find_free_ports(count):
    """Return `count` distinct ports, by holding each open until all are found."""
    with ExitStack() as stack:
        listeners = [stack.enter_context(socket.create_server((HOST, 0))) for _ in range(count)]
        return [listener.getsockname()[1] for listener in listeners]


class S3Server:
    """Keeps its data in `directory` and its ports across `stop` and `start`."""

    access_key = "test-access-key"
    secret_key = "test-secret-key"
    bucket = "duly"
    region = "us-east-1"

    def __init__(self, directory):
        self.directory = directory
        self.ports = dict(zip(PORT_OPTIONS, find_free_ports(len(PORT_OPTIONS)), strict=True))
        self.url = f"http://{HOST}:{self.ports['s3.port']}"

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception):
        self.stop()

    def start(self):
        with (self.directory / "weed.log").open("a") as log:
            self.process = subprocess.Popen(
                [
                    "weed",
                    "server",
                    f"-dir={self.directory}",
                    f"-ip={HOST}",
                    f"-ip.bind={HOST}",
                    "-master.telemetry=false",
                    "-master.raftHashicorp",
                    "-master.volumeSizeLimitMB=64",
                    "-volume.max=32",
                    "-s3",
                    f"-s3.ip.bind={HOST}",
                    "-s3.port.iceberg=0",
                    f"-s3.config={self.write_identities()}",
                    *(f"-{option}={port}" for option, port in self.ports.items()),
                ],
                cwd=self.directory,
                stdout=log,
                stderr=log,
            )
        try:
            wait_until(self.is_writable, START_TIMEOUT_SECONDS)
        except TimeoutError:
            self.stop()
            raise

    def stop(self):
        self.process.kill()
        self.process.wait()

    def write_identities(self):
        identity = {
            "name": "duly",
            "credentials": [{"accessKey": self.access_key, "secretKey": self.secret_key}],
            "actions": ["Admin", "Read", "List", "Write"],
        }
        path = self.directory / "identities.json"
        path.write_text(json.dumps({"identities": [identity]}))
        return path

    def is_writable(self):
        client = boto3.client(
            "s3",
            endpoint_url=self.url,
            region_name=self.region,
            aws_access_key_id=self.access_key,
            aws_secret_access_key=self.secret_key,
            config=Config(read_timeout=10, retries={"total_max_attempts": 1}),
        )
        try:
            if not client.list_buckets()["Buckets"]:
                client.create_bucket(Bucket=self.bucket)
            # A new server can accept one write and then stall while it creates its volumes.
            for _ in range(3):
                client.put_object(Bucket=self.bucket, Key="ready", Body=b"ready")
        except (BotoCoreError, ClientError):
            return False
        return True
