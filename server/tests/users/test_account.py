from couplet.database import Base
from couplet.users.service import get_user_directory
from couplet.users.tasks import delete_orphaned_files
from dev.testing.accounts import create_learner


def create_user_file(runtime, learner):
    path = get_user_directory(runtime.settings, learner.user.id) / "frames" / "frame.jpg"
    path.parent.mkdir(parents=True)
    path.touch()
    return path


def test_time_zone_can_be_changed(client):
    assert client.patch("/me", json={"timeZone": "Asia/Tokyo"}).json()["user"]["timeZone"] == "Asia/Tokyo"


def test_unknown_time_zone_is_refused(client):
    assert client.patch("/me", json={"timeZone": "Mars/Olympus"}).status_code == 422


def test_account_reports_the_configured_providers(client):
    features = client.get("/me").json()["features"]

    assert features == {"languageModel": False, "speechRecognition": False, "purchases": True}


def test_token_of_a_deleted_account_says_so(client):
    client.delete("/me")

    assert client.get("/me").json()["code"] == "account_deleted"


def test_deletion_removes_the_files_of_the_user(client, runtime, learner):
    path = create_user_file(runtime, learner)

    client.delete("/me")
    runtime.task_queue.run_all()

    assert not path.parents[1].exists()


def test_sweep_retries_a_lost_file_deletion_and_keeps_other_files(client, runtime, learner):
    deleted_path = create_user_file(runtime, learner)
    kept_path = create_user_file(runtime, create_learner(runtime))
    client.delete("/me")
    runtime.task_queue.pending.clear()

    delete_orphaned_files.function(runtime)
    runtime.task_queue.run_all()

    assert (deleted_path.exists(), kept_path.exists()) == (False, True)


def test_every_user_column_is_cleared_with_the_user(anonymous_client):
    user_columns = [
        column
        for table in Base.metadata.tables.values()
        for column in table.columns
        if column.name.endswith(("user_id", "requester_id"))
    ]

    uncleared_columns = [
        str(column)
        for column in user_columns
        if not any(key.constraint.ondelete in ("CASCADE", "SET NULL") for key in column.foreign_keys)
    ]

    assert user_columns
    assert uncleared_columns == []
