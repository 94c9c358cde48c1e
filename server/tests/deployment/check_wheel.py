"""Installs the wheel outside the checkout. It downloads packages, so only `npm run check:wheel` runs it."""

import os
import secrets
import subprocess
import sys

import httpx
import pytest

from couplet.settings import Settings
from dev.databases import create_temporary_database
from dev.processes import SERVER_DIRECTORY, find_free_port, run_process, wait_until, wait_until_healthy
from dev.testing.accounts import DEFAULT_PROFILE
from tests.smtp_server import run_smtp_server

EMAIL = "ana@example.com"


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    return tmp_path_factory.mktemp("deployment")


@pytest.fixture(scope="module")
def couplet_command(directory):
    build_command = ["poetry", "build", "--quiet", "--format", "wheel", "--output", directory]
    subprocess.run(build_command, cwd=SERVER_DIRECTORY, check=True)
    subprocess.run([sys.executable, "-m", "venv", directory / "venv"], check=True)
    [wheel] = directory.glob("*.whl")
    subprocess.run([directory / "venv/bin/pip", "install", "--quiet", "--no-compile", wheel], check=True)
    return str(directory / "venv/bin/couplet")


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="module")
def deployment(couplet_command, directory, smtp_server):
    port = find_free_port()
    with create_temporary_database(revision="base") as database_url:
        environment = {
            "DATABASE_URL": database_url,
            "REDIS_URL": Settings().redis_url,
            "REDIS_KEY_PREFIX": f"couplet-test-{secrets.token_hex(8)}",
            "SECRET_KEY": secrets.token_hex(32),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_server.port),
        }
        subprocess.run([couplet_command, "migrate"], cwd=directory, env=os.environ | environment, check=True)
        with (
            run_process([couplet_command, "serve", "--port", str(port)], environment, directory),
            run_process([couplet_command, "worker", "interactive"], environment, directory),
            httpx.Client(base_url=f"http://127.0.0.1:{port}") as client,
        ):
            wait_until_healthy(port)
            yield client


def test_worker_deletes_the_files_of_a_deleted_account(deployment, smtp_server, directory):
    deployment.post("/auth/code/request", json={"email": EMAIL, "interfaceLang": "en"})
    code = smtp_server.handler.messages[-1]["Subject"][-6:]
    profile = DEFAULT_PROFILE.model_dump(by_alias=True)
    account = deployment.post(
        "/auth/code/verify", json={"email": EMAIL, "code": code, "profile": profile}
    ).json()
    user_directory = directory / "var/media/users" / account["user"]["id"]
    user_directory.mkdir(parents=True)

    response = deployment.delete("/me", headers={"Authorization": f"Bearer {account['token']}"})

    assert response.status_code == 204
    wait_until(lambda: not user_directory.exists(), "the worker deletes the user's directory")


def test_curator_site_finds_its_templates(deployment):
    assert deployment.get("/admin/", follow_redirects=True).status_code == 200


def test_analyzer_finds_its_data(couplet_command, directory):
    output = subprocess.check_output(
        [couplet_command, "analyze", "--lang", "es"], input="Comemos pan.\n", cwd=directory, text=True
    )

    assert '"comer"' in output
