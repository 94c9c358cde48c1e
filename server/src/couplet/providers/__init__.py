"""A protocol and a production adapter for each outside system."""
