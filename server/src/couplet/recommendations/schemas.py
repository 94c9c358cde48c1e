from pydantic import Field

from couplet.linguistics.languages import TargetLanguage
from couplet.schemas import ApiModel
from couplet.videos.schemas import VideoId, VideoSummary

MAX_SCORED_VIDEOS = 200


class LearnerLevel(ApiModel):
    lang: TargetLanguage
    level_threshold: str | None = Field(
        default=None, max_length=10, description="Words below this level count as known."
    )


class KnownShareRequest(LearnerLevel):
    video_ids: list[VideoId] = Field(max_length=MAX_SCORED_VIDEOS)


class KnownShares(ApiModel):
    shares: dict[str, float] = Field(
        description="From 0 to 1, by video id. A video without a stored track in `lang` is absent."
    )


class RecommendedVideo(VideoSummary):
    known_share: float


class Recommendations(ApiModel):
    videos: list[RecommendedVideo]
