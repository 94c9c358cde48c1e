"""Sample data and loopback servers that tests and benchmarks share."""
