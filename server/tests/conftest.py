from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from couplet.database import Base
from couplet.main import create_app
from couplet.providers.registry import Providers
from couplet.runtime import create_runtime
from couplet.settings import Settings
from dev.databases import create_temporary_database, delete_redis_keys
from dev.stand_ins.mailer import LogMailer
from dev.stand_ins.receipt_verifier import FakeReceiptVerifier
from dev.testing.accounts import create_learner
from tests.fakes import ManualClock, ManualTaskQueue, UnexpectedProvider


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        _env_file=None,
        database_url=database_url,
        redis_url=Settings().redis_url,
        redis_key_prefix=f"couplet-test-{uuid4().hex}",
        secret_key=uuid4().hex,
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def runtime(settings, clock):
    """A runtime on an empty database. A test assigns the providers that it needs to `runtime.providers`."""
    providers = Providers(
        mailer=LogMailer(),
        video_source=UnexpectedProvider(),
        recording_source=UnexpectedProvider(),
        language_model=None,
        speech_recognizer=None,
        receipt_verifier=FakeReceiptVerifier(),
    )
    runtime = create_runtime(settings, providers)
    runtime.task_queue = ManualTaskQueue(runtime)
    runtime.get_now = clock.get_now
    yield runtime
    with runtime.engine.begin() as connection:
        tables = reversed(Base.metadata.sorted_tables)
        connection.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
    runtime.engine.dispose()
    delete_redis_keys(runtime)


@pytest.fixture
def session(runtime):
    with runtime.create_session() as session:
        yield session


@pytest.fixture
def anonymous_client(runtime):
    with TestClient(create_app(runtime)) as client:
        yield client


@pytest.fixture
def learner(runtime):
    return create_learner(runtime)


@pytest.fixture
def client(anonymous_client, learner):
    """A client signed in as `learner`. Pass `headers=other_learner.headers` to act as another."""
    anonymous_client.headers.update(learner.headers)
    return anonymous_client
