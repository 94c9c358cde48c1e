"""The dependencies that an entry point hands to routes, tasks and commands."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime

from limits.storage import MemoryStorage, RedisStorage
from redis import Redis
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from couplet.database import create_database_engine
from couplet.providers.registry import Providers
from couplet.rate_limits import RateLimiter
from couplet.settings import Settings
from couplet.task_queue import BROKER_TIMEOUT_SECONDS, CeleryTaskQueue, TaskQueue, create_celery


@dataclass
class Runtime:
    settings: Settings
    providers: Providers
    engine: Engine
    create_session: sessionmaker[Session]
    redis: Redis
    task_queue: TaskQueue
    rate_limiter: RateLimiter
    """Hourly and daily limits, shared by all processes through Redis."""
    request_limiter: RateLimiter
    """The request rate, counted per process so that ordinary requests do not depend on Redis."""
    get_now: Callable[[], datetime] = lambda: datetime.now(UTC)


def create_runtime(settings: Settings, providers: Providers) -> Runtime:
    engine = create_database_engine(settings.database_url)
    redis = Redis.from_url(
        settings.redis_url,
        socket_timeout=BROKER_TIMEOUT_SECONDS,
        socket_connect_timeout=BROKER_TIMEOUT_SECONDS,
    )
    limit_storage = RedisStorage(
        settings.redis_url,
        connection_pool=redis.connection_pool,
        key_prefix=f"{settings.redis_key_prefix}:limits",
        wrap_exceptions=True,
    )
    return Runtime(
        settings=settings,
        providers=providers,
        engine=engine,
        create_session=sessionmaker(engine, expire_on_commit=False),
        redis=redis,
        task_queue=CeleryTaskQueue(create_celery(settings)),
        rate_limiter=RateLimiter(limit_storage),
        request_limiter=RateLimiter(MemoryStorage()),
    )
