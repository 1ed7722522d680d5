"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

wsgi_app = "config.wsgi:application"
preload_app = True
worker_class = "gthread"
# Up to REGISTER_MAX_WAITING_THREADS (100) of these wait on the register; the rest stay free.
threads = 128
# nginx closes an idle upstream connection first, after 60 seconds.
keepalive = 75
