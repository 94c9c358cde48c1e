from datetime import UTC, datetime, timedelta


class ManualTaskQueue:
    """Holds enqueued tasks until a test runs them in its own process."""

    def __init__(self, runtime):
        self.runtime = runtime
        self.pending = []

    def enqueue(self, task, *arguments):
        self.pending.append((task, arguments))

    def run_next(self):
        task, arguments = self.pending.pop(0)
        task.function(self.runtime, *arguments)

    def run_all(self):
        while self.pending:
            self.run_next()


class ManualClock:
    def __init__(self):
        self.now = datetime.now(UTC)

    def get_now(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class UnexpectedProvider:
    """Fails a test that reaches a provider which it did not set up."""

    def __getattr__(self, name):
        raise AssertionError(f"The test called provider method {name} without setting the provider")
