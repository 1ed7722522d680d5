"""Private file storage on an S3-compatible server, and the limits of an upload."""

from botocore.config import Config

from config.environment import env, get_required_variable

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
SIGNED_URL_LIFETIME_SECONDS = 5 * 60

# boto3 reads the credentials itself: AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY, or a role.
STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": get_required_variable("STORAGE_BUCKET"),
            "endpoint_url": env.str("STORAGE_ENDPOINT_URL", default="") or None,
            "region_name": env.str("STORAGE_REGION", default="") or None,
            "querystring_expire": SIGNED_URL_LIFETIME_SECONDS,
            "object_parameters": {"CacheControl": "private, no-store"},
            "client_config": Config(
                signature_version="s3v4",
                connect_timeout=2,
                read_timeout=10,
                retries={"mode": "standard", "total_max_attempts": 2},
            ),
        },
    }
}
