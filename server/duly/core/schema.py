from typing import Any

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string", "description": "Stable identifier of the failure."},
        "message": {"type": "string", "description": "Text fit for users."},
        "field_errors": {
            "type": "object",
            "description": "One message for each invalid field, by dotted path.",
            "additionalProperties": {"type": "string"},
        },
    },
    "required": ["code", "message", "field_errors"],
}
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """drf-spectacular hook that declares the error shape on every operation."""
    result["components"].setdefault("schemas", {})["ErrorBody"] = ERROR_SCHEMA
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["4XX"] = {"description": "Refused", "content": ERROR_CONTENT}
            operation["responses"]["5XX"] = {"description": "Failed", "content": ERROR_CONTENT}
    return result
