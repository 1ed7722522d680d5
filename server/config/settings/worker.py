"""Celery and its periodic tasks."""

from config.settings.base import REDIS_URL, TIME_ZONE

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 1}
# Pending work is stored in PostgreSQL and swept periodically, so a failed publish is not retried.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_TIMEZONE = TIME_ZONE
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

MINUTE = 60
HOUR = 60 * MINUTE

TASK_INTERVAL_SECONDS = {
    "duly.monitoring.tasks.run_monitoring": 15 * MINUTE,
    "duly.monitoring.tasks.poll_due_companies": 10,
    "duly.monitoring.tasks.send_pending_alerts": 10,
    "duly.notifications.tasks.send_pending_pushes": 10,
    "duly.formation.tasks.settle_open_payments": 30,
    "duly.formation.tasks.retry_pending_refunds": 30,
    "duly.chat.tasks.push_unread_messages": 5,
    "duly.core.tasks.delete_pending_files": MINUTE,
    "duly.accounts.tasks.purge_expired_credentials": HOUR,
    "duly.companies.tasks.purge_expired_cache": HOUR,
    "duly.notifications.tasks.purge_expired_pushes": HOUR,
    "duly.privacy.tasks.purge_expired_records": HOUR,
}
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": seconds, "options": {"expires": seconds}}
    for task, seconds in TASK_INTERVAL_SECONDS.items()
}
