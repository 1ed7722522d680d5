"""Settings of monitoring."""
