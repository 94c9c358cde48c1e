"""Imported level lists."""
