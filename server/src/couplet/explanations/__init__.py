"""Language model responses that a learner waits for, shared by all users."""
