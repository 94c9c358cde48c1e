from fastapi import APIRouter

from couplet.auth.dependencies import CurrentUser
from couplet.dependencies import CurrentRuntime, DatabaseSession
from couplet.frames.tasks import capture_frames
from couplet.sync.service import save_word_context
from couplet.vocabulary.schemas import NewContext, SavedWord

router = APIRouter(tags=["vocabulary"])


@router.post("/words")
def save_word(
    new_context: NewContext, user: CurrentUser, session: DatabaseSession, runtime: CurrentRuntime
) -> SavedWord:
    """Add a context to its word, creating the word with a card that is due now if necessary."""
    saved_word = save_word_context(session, user.id, new_context, runtime.get_now())
    session.commit()
    runtime.task_queue.enqueue(capture_frames, str(user.id))
    return saved_word
