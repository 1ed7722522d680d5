"""Rules about a whole application. They read orders and people, and write nothing."""
