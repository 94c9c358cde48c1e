"""Couplet server: HTTP API, background jobs and command-line tools."""
