"""The protocol that synchronizes a learner's devices."""
