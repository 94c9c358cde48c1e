"""Jobs that generate subtitle tracks: speech recognition and transcript translation."""
