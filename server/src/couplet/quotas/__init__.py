"""The daily translation limit and the monthly grammar allowance."""
