"""Explains the grammar of a sentence."""
