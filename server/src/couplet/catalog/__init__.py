"""Fills Discover from channels, playlists and links, and keeps it current."""
