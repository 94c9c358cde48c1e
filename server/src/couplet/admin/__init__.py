"""The curator's site."""
