"""Exports of saved words to Anki and CSV."""
