"""Watchlists, the monitoring job and the register's streams."""

from datetime import timedelta

from config.environment import env, get_required_variable

# Without a stream key, changes are found by periodic polling alone.
REGISTER_STREAM_KEY = env.str("REGISTER_STREAM_KEY", default="").strip()
REGISTER_STREAM_URL = get_required_variable("REGISTER_STREAM_URL") if REGISTER_STREAM_KEY else ""

FOLLOW_LIMIT = 200
# A company that is followed again within this time keeps its watch and the watch's history.
WATCH_UNDO_PERIOD = timedelta(minutes=10)
# Two monitoring intervals: a watchlist that was last checked earlier is reported as behind.
MAX_CHECK_AGE = timedelta(minutes=30)

# A stream is unhealthy when it runs this far behind the register.
MAX_STREAM_LAG = timedelta(minutes=5)
# Heartbeats stop counting as progress once a stream has sent no event for this long.
MAX_STREAM_SILENCE = timedelta(hours=1)
# The register sends a heartbeat every 30 seconds, so a connection this quiet has stalled.
STREAM_READ_TIMEOUT_SECONDS = 90.0

# A company that a dead worker had claimed can be polled again after this time.
POLL_LEASE = timedelta(minutes=2)
