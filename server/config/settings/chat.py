"""Settings of chat."""
