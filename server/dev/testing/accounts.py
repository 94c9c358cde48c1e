"""Creates signed-in users without the email step, for tests and benchmarks."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from couplet.auth.sessions import start_session
from couplet.billing.service import record_purchase
from couplet.providers.receipt_verifier import VerifiedPurchase
from couplet.runtime import Runtime
from couplet.users.models import User
from couplet.users.schemas import Profile
from couplet.users.service import find_or_create_user

DEFAULT_PROFILE = Profile(
    interface_lang="en",
    target_lang="es",
    native_lang="en",
    level_framework="CEFR",
    level_threshold="B1",
    time_zone="UTC",
)


@dataclass(frozen=True)
class Learner:
    user: User
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}


def create_learner(runtime: Runtime, *, is_premium: bool = False) -> Learner:
    now = runtime.get_now()
    with runtime.create_session.begin() as session:
        user = find_or_create_user(session, f"{uuid4().hex}@example.com", DEFAULT_PROFILE, now)
        if is_premium:
            purchase = VerifiedPurchase(uuid4().hex, "fake", False, now + timedelta(days=30))
            record_purchase(session, user.id, purchase)
        return Learner(user, start_session(runtime, session, user.id))
