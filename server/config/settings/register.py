"""Settings of register."""
