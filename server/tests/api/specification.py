import yaml

from tests.processes import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.yaml"


def load_operations():
    """Return each operation's `(method, path)` by its operation ID."""
    return {
        operation["operationId"]: (method, path)
        for path, operations in yaml.safe_load(OPENAPI_PATH.read_text())["paths"].items()
        for method, operation in operations.items()
    }
