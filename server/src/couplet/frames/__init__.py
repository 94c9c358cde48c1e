"""The pictures on a learner's cards: captured from the video, or uploaded."""
