"""Settings of storage."""
