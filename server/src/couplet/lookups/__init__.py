"""Looks up a word or phrase of a cue."""
