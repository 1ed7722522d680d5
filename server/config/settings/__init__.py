"""Production settings, read from the environment. Each module covers one area."""

from config.settings.accounts import *
from config.settings.api import *
from config.settings.base import *
from config.settings.chat import *
from config.settings.formation import *
from config.settings.log import *
from config.settings.monitoring import *
from config.settings.notifications import *
from config.settings.register import *
from config.settings.storage import *
from config.settings.worker import *
