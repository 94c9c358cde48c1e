"""Keeps recent response bodies in the memory of one process."""

from collections import OrderedDict
from collections.abc import Callable, Hashable
from threading import Lock


class BodyCache:
    """A thread-safe cache that evicts the least recently used bodies above `max_size_bytes` in total."""

    def __init__(self, max_size_bytes: int) -> None:
        self._max_size_bytes = max_size_bytes
        self._size_bytes = 0
        self._bodies: OrderedDict[Hashable, bytes] = OrderedDict()
        self._lock = Lock()

    def get_or_build(self, key: Hashable, build_body: Callable[[], bytes]) -> bytes:
        """Return the body of `key`. `build_body` runs outside the lock, so a miss does not delay hits."""
        with self._lock:
            if key in self._bodies:
                self._bodies.move_to_end(key)
                return self._bodies[key]
        body = build_body()
        with self._lock:
            self._size_bytes += len(body) - len(self._bodies.pop(key, b""))
            self._bodies[key] = body
            while self._size_bytes > self._max_size_bytes:
                _, evicted_body = self._bodies.popitem(last=False)
                self._size_bytes -= len(evicted_body)
        return body
