"""Saved words, their reviews and the rules that merge them."""
