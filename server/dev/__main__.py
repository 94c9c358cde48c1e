"""`python -m dev`: the `couplet` command with the stand-ins, and commands that run the whole server."""

from couplet.cli import app, run_cli
from dev.stack import prepare_database, run_stack
from dev.wiring import create_dev_runtime

app.command("prepare")(prepare_database)
app.command("stack")(run_stack)
run_cli(create_dev_runtime)
