"""Chat and its WebSocket."""

CHAT_MAX_BODY_LENGTH = 2000
CHAT_PAGE_SIZE = 50
# A recipient who has the chat open reads a message within this time, and so gets no push.
CHAT_PUSH_DELAY_SECONDS = 3

SOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 10
# The app sends a heartbeat every 25 seconds.
SOCKET_IDLE_TIMEOUT_SECONDS = 60
