"""Django REST framework and the OpenAPI file."""

from config.environment import get_required_variable

MAX_JSON_BYTES = 64 * 1024
DATA_UPLOAD_MAX_MEMORY_SIZE = MAX_JSON_BYTES

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["duly.accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["duly.core.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "duly.core.errors.handle_exception",
    # X-Forwarded-For entries beyond this many trusted proxies are client input and are ignored.
    "NUM_PROXIES": int(get_required_variable("TRUSTED_PROXY_COUNT")),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Duly API",
    "VERSION": "1.0.0",
    "SERVE_URLCONF": "config.urls",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": ["duly.core.schema.add_error_responses"],
}
