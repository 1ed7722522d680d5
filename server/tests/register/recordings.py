"""The real register's recorded responses and enumerations, which live outside the project."""

import json
import os
from functools import cache
from pathlib import Path

import pytest
import yaml

RECORDINGS_DIRECTORY = os.environ.get("REGISTER_RECORDINGS_DIRECTORY")

requires_recordings = pytest.mark.skipif(
    not RECORDINGS_DIRECTORY, reason="REGISTER_RECORDINGS_DIRECTORY is not set"
)


def list_recordings(resource):
    if not RECORDINGS_DIRECTORY:
        return []
    return sorted(path.stem for path in Path(RECORDINGS_DIRECTORY, resource).glob("*.json"))


def load_recording(resource, name):
    return json.loads(Path(RECORDINGS_DIRECTORY, resource, f"{name}.json").read_text())


@cache
def load_enumeration(name):
    path = Path(RECORDINGS_DIRECTORY).parent / "enumerations" / f"{name}.yml"
    return yaml.safe_load(path.read_text())
