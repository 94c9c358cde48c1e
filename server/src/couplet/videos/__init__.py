"""Videos, links to them, Discover and reports of unavailable videos."""
