from collections.abc import Collection
from dataclasses import dataclass
from statistics import median
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from couplet.errors import InvalidInputError
from couplet.linguistics.frameworks import FRAMEWORK_LEVELS, get_framework
from couplet.recommendations.schemas import LearnerLevel, RecommendedVideo
from couplet.subtitles.lemma_counts import LEMMA_COUNT_TYPE, get_lemma_id
from couplet.subtitles.models import VideoVocabulary
from couplet.videos.models import IS_LISTED, Video
from couplet.videos.schemas import VideoSummary
from couplet.vocabulary.service import get_known_lemmas

IDEAL_SHARE = 0.925
MAX_SHARE_DISTANCE = 0.125
SAMPLE_SIZE = 60
BEST_SAMPLE_SIZE = 3
CANDIDATE_COUNT = 160
RECOMMENDATION_COUNT = 20


@dataclass(frozen=True)
class LearnerVocabulary:
    lang: str
    known_lemma_ids: NDArray[np.uint32]
    known_level_count: int
    """The number of levels, from the easiest, whose words all count as known."""


def load_learner_vocabulary(session: Session, user_id: UUID, level: LearnerLevel) -> LearnerVocabulary:
    levels = FRAMEWORK_LEVELS[get_framework(level.lang)]
    threshold = level.level_threshold or levels[0]
    if threshold not in levels:
        raise InvalidInputError("invalid_request", f"levelThreshold must be one of {', '.join(levels)}")
    lemmas = get_known_lemmas(session, user_id, level.lang)
    lemma_ids = np.fromiter(map(get_lemma_id, lemmas), dtype=np.uint32)
    return LearnerVocabulary(level.lang, lemma_ids, levels.index(threshold))


def compute_known_shares(
    session: Session, vocabulary: LearnerVocabulary, video_ids: Collection[str]
) -> dict[str, float]:
    """Return the share of running words that the learner knows, for each video with a stored vocabulary."""
    rows = session.execute(
        select(VideoVocabulary.video_id, VideoVocabulary.lemma_counts).where(
            VideoVocabulary.lang == vocabulary.lang, VideoVocabulary.video_id.in_(video_ids)
        )
    ).all()
    if not rows:
        return {}
    lemmas = np.frombuffer(b"".join(row.lemma_counts for row in rows), dtype=LEMMA_COUNT_TYPE)
    is_known = lemmas["level_index"] < vocabulary.known_level_count
    is_known[~is_known] = np.isin(lemmas["lemma_id"][~is_known], vocabulary.known_lemma_ids)
    lemmas_per_video = [len(row.lemma_counts) // LEMMA_COUNT_TYPE.itemsize for row in rows]
    video_indexes = np.repeat(np.arange(len(rows)), lemmas_per_video)
    known_counts = np.bincount(video_indexes, weights=lemmas["count"] * is_known)
    shares = known_counts / np.bincount(video_indexes, weights=lemmas["count"])
    return {row.video_id: round(float(share), 4) for row, share in zip(rows, shares, strict=True)}


def recommend_videos(session: Session, vocabulary: LearnerVocabulary) -> list[RecommendedVideo]:
    shares = score_candidates(session, vocabulary)
    suitable_ids = [
        video_id
        for video_id in rank_by_share(shares)[:RECOMMENDATION_COUNT]
        if abs(shares[video_id] - IDEAL_SHARE) <= MAX_SHARE_DISTANCE
    ]
    videos = {video.id: video for video in session.scalars(select(Video).where(Video.id.in_(suitable_ids)))}
    return [
        RecommendedVideo(**dict(VideoSummary.model_validate(videos[video_id])), known_share=shares[video_id])
        for video_id in suitable_ids
        if video_id in videos
    ]


def score_candidates(session: Session, vocabulary: LearnerVocabulary) -> dict[str, float]:
    """Score an even sample of the catalog, then the videos whose difficulty is nearest to its best ones."""
    is_candidate = IS_LISTED & (Video.lang == vocabulary.lang) & Video.difficulty.is_not(None)
    # One array is read several times faster than a row per video.
    ordered_ids = func.array_agg(aggregate_order_by(Video.id, Video.difficulty, Video.id))
    video_ids: list[str] = session.scalar(select(ordered_ids).where(is_candidate)) or []
    sampled_indexes = {
        video_ids[index]: index for index in range(0, len(video_ids), len(video_ids) // SAMPLE_SIZE + 1)
    }
    sample_shares = compute_known_shares(session, vocabulary, sampled_indexes.keys())
    if not sample_shares:
        return {}
    best_ids = rank_by_share(sample_shares)[:BEST_SAMPLE_SIZE]
    center_index = int(median(sampled_indexes[video_id] for video_id in best_ids))
    first_index = max(min(center_index - CANDIDATE_COUNT // 2, len(video_ids) - CANDIDATE_COUNT), 0)
    nearest_ids = set(video_ids[first_index : first_index + CANDIDATE_COUNT]) - sampled_indexes.keys()
    return sample_shares | compute_known_shares(session, vocabulary, nearest_ids)


def rank_by_share(shares: dict[str, float]) -> list[str]:
    return sorted(shares, key=lambda video_id: (abs(shares[video_id] - IDEAL_SHARE), video_id))
