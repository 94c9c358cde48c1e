"""Demo videos, their dictionary entries and the fixed model responses for them."""
