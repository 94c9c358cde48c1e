from threading import Event

from couplet.task_queue import CeleryTaskQueue, Queue, create_celery
from dev.processes import build_worker_command, export_settings, kill_process_group, run_process, wait_until
from dev.testing.tone_audio import get_tone_text, recognize_tones, write_tone_audio

TONE_COUNT = 12


def test_job_finishes_without_duplicates_after_its_worker_is_killed(jobs, recognizer, runtime, tmp_path):
    video_id = jobs.add_video(duration_sec=48)
    write_tone_audio(tmp_path / f"{video_id}.mp4", TONE_COUNT)
    runtime.task_queue = CeleryTaskQueue(create_celery(runtime.settings))
    environment = export_settings(runtime.settings) | {
        "DEV_VIDEO_DIRECTORY": str(tmp_path),
        "JOB_LEASE_SECONDS": "1",
    }
    command = [*build_worker_command(Queue.AI), "--beat"]
    is_worker_killed = Event()

    def stall_second_chunk(upload):
        if upload.start_ms:
            is_worker_killed.wait(120)
        return recognize_tones(upload)

    recognizer.respond = stall_second_chunk
    jobs.request(video_id)
    with run_process(command, environment) as worker:
        wait_until(lambda: len(recognizer.uploads) == 2, "the second chunk is uploaded")
        kill_process_group(worker)
    is_worker_killed.set()

    with run_process(command, environment):
        wait_until(lambda: jobs.get_tracks(video_id)["target"]["status"] == "ready", "the track is ready")

    assert jobs.load_texts(video_id) == [get_tone_text(index) for index in range(TONE_COUNT)]
