from typing import Annotated

from fastapi import APIRouter, Query

from couplet.auth.dependencies import CurrentUser
from couplet.dependencies import DatabaseSession
from couplet.recommendations import service
from couplet.recommendations.schemas import KnownShareRequest, KnownShares, LearnerLevel, Recommendations

router = APIRouter(prefix="/recommendations", tags=["recommendations"])


@router.get("")
def list_recommendations(
    level: Annotated[LearnerLevel, Query()], user: CurrentUser, session: DatabaseSession
) -> Recommendations:
    """List the catalog videos in which the learner knows nearest to 90 to 95% of the words."""
    vocabulary = service.load_learner_vocabulary(session, user.id, level)
    return Recommendations(videos=service.recommend_videos(session, vocabulary))


@router.post("/known-shares")
def get_known_shares(request: KnownShareRequest, user: CurrentUser, session: DatabaseSession) -> KnownShares:
    vocabulary = service.load_learner_vocabulary(session, user.id, request)
    return KnownShares(shares=service.compute_known_shares(session, vocabulary, request.video_ids))
