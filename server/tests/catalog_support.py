"""Runs catalog jobs in the test's process, against a source that the test fills."""

from sqlalchemy import select
from typer.testing import CliRunner

from couplet.catalog.cli import app
from couplet.catalog.models import CatalogJob
from couplet.catalog.tasks import run_catalog_jobs
from couplet.videos.models import IS_LISTED, Video
from dev.testing.memory_video_source import MemoryVideoSource

CHANNEL = "@sample"
VIDEO_ID = "video-00001"
OTHER_VIDEO_ID = "video-00002"
CAPTIONS = {"es": ["El mercado abre a las ocho.", "Compro pan y fruta para mi familia."] * 10}


class Catalog:
    def __init__(self, runtime):
        self.runtime = runtime
        self.source = runtime.providers.video_source = MemoryVideoSource()
        self.source.collections[CHANNEL] = []
        runtime.settings.catalog_videos_per_minute = 1000

    def add_upload(self, video_id=VIDEO_ID, manual=CAPTIONS, **fields):
        self.source.add_video(video_id, manual, **fields)
        self.source.collections[CHANNEL].insert(0, video_id)

    def run_command(self, *arguments):
        return CliRunner().invoke(app, arguments, obj=lambda: self.runtime, catch_exceptions=False).output

    def queue_channel(self, *options):
        return self.run_command("import", "--channel", CHANNEL, "--lang", "es", "--no-wait", *options)

    def import_channel(self, *options):
        self.queue_channel(*options)
        self.run_jobs()

    def run_jobs(self):
        self.runtime.task_queue.enqueue(run_catalog_jobs)
        self.runtime.task_queue.run_all()

    def list_video_ids(self):
        with self.runtime.create_session() as session:
            return session.scalars(select(Video.id).where(IS_LISTED).order_by(Video.id)).all()

    def load_video(self, video_id=VIDEO_ID):
        with self.runtime.create_session() as session:
            return session.get(Video, video_id)

    def load_job(self, target_id=VIDEO_ID, kind="import"):
        with self.runtime.create_session() as session:
            return session.scalar(select(CatalogJob).filter_by(kind=kind, target_id=target_id))
