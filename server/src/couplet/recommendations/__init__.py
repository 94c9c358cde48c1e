"""The share of a video's words that a learner knows, and the videos that suit them."""
