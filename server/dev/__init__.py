"""Development entry point and stand-ins. Nothing in the `couplet` package imports them."""
