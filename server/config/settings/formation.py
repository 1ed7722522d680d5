"""Settings of formation."""
