import os

from django.core.wsgi import get_wsgi_application

from duly.register.sic_codes import get_sic_titles

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = get_wsgi_application()

# Loading the titles takes seconds, which gunicorn spends once, before it forks.
get_sic_titles()
