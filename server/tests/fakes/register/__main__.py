import argparse
import threading
from contextlib import suppress

from .fake_register import FakeRegister

parser = argparse.ArgumentParser(description="Serve the fake companies register on loopback.")
parser.add_argument("--port", type=int, required=True)
parser.add_argument("--enforce-quota", action="store_true", help="allow 600 requests in 5 minutes")
parser.add_argument("--recordings", metavar="DIRECTORY", help="serve recorded responses too")
arguments = parser.parse_args()

register = FakeRegister(arguments.port)
register.serve_recordings(arguments.recordings)
if arguments.enforce_quota:
    register.enforce_quota()
register.start()
print(f"Fake register listening at {register.url}", flush=True)
with suppress(KeyboardInterrupt):
    threading.Event().wait()
