"""Sign-in with an emailed code, and sessions."""
