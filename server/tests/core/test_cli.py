import subprocess
import sys

import pytest
from typer.testing import CliRunner

from couplet.cli import COMMANDS, app


@pytest.mark.parametrize("name", COMMANDS)
def test_each_command_prints_its_own_help(name):
    result = CliRunner().invoke(app, [name, "--help"], prog_name="couplet")

    assert result.exit_code == 0
    assert f"couplet {name} [OPTIONS]" in result.output


def test_commands_without_a_database_do_not_import_the_server():
    script = "import sys, couplet.cli, couplet.linguistics.cli, couplet.subtitles.cli; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"celery", "fastapi", "sqlalchemy", "yt_dlp"}.isdisjoint(module_names)


def test_a_double_dash_reaches_the_command():
    result = CliRunner().invoke(app, ["captions", "parse", "--lang", "es", "--", "-missing.vtt"])

    assert "does not exist" in result.output
