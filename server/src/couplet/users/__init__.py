"""Accounts: the profile and its deletion."""
