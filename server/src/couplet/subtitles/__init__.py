"""Caption files, the ingestion pipeline and the tracks that the player shows."""
