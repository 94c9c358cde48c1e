from couplet.subtitles.body_cache import BodyCache


def test_the_least_recently_used_body_is_evicted_above_the_size_limit():
    cache = BodyCache(max_size_bytes=6)
    for key in ("first", "second", "first", "third"):
        cache.get_or_build(key, lambda: b"old")
    bodies = [cache.get_or_build(key, lambda: b"new") for key in ("first", "third", "second")]
    assert bodies == [b"old", b"old", b"new"]


def test_a_body_above_the_size_limit_is_returned_but_not_stored():
    cache = BodyCache(max_size_bytes=2)
    assert cache.get_or_build("key", lambda: b"old") == b"old"
    assert cache.get_or_build("key", lambda: b"new") == b"new"
