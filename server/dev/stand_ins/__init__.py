"""What the dev entry passes to the server in place of outside systems, and the routes that they need."""
