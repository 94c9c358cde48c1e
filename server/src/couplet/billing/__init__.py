"""Purchases and the tier that they grant."""
