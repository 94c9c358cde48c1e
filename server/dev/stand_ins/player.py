"""Serves the stand-in for YouTube's IFrame API, which plays the videos of the local directories."""

from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse

SCRIPT_PATH = Path(__file__).with_suffix(".js")

router = APIRouter(prefix="/dev/player", include_in_schema=False)


@router.get("/iframe_api")
def get_iframe_api() -> FileResponse:
    return FileResponse(SCRIPT_PATH, media_type="text/javascript")
