"""Converts the register's JSON into records. No other package reads that JSON."""
