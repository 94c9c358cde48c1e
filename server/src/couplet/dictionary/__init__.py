"""Imported dictionaries, the ranking of their senses, and pronunciation recordings."""
