from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.billing.models import IS_PURCHASE_ACTIVE, Purchase
from couplet.billing.schemas import Entitlement
from couplet.errors import ConflictError, PaymentRequiredError
from couplet.providers.receipt_verifier import VerifiedPurchase
from couplet.users.locking import lock_user


def get_entitlement(session: Session, user_id: UUID, now: datetime) -> Entitlement:
    """Derive the tier from the purchase that expires last, so that an expiry needs no job."""
    query = select(Purchase, IS_PURCHASE_ACTIVE).where(Purchase.user_id == user_id)
    row = session.execute(query.order_by(Purchase.expires_at.desc()).limit(1), {"now": now}).first()
    purchase, is_active = row or (None, False)
    if purchase is None or not is_active:
        return Entitlement(tier="free", expires_at=None, source=None, has_purchased=purchase is not None)
    return Entitlement(
        tier="trial" if purchase.is_trial else "premium",
        expires_at=purchase.expires_at,
        source=purchase.source,
        has_purchased=True,
    )


def require_premium(session: Session, user_id: UUID, now: datetime) -> None:
    if get_entitlement(session, user_id, now).tier == "free":
        raise PaymentRequiredError("premium_required", "The request needs the trial or premium tier")


def record_purchase(session: Session, user_id: UUID, purchase: VerifiedPurchase) -> None:
    lock_user(session, user_id)
    stored_id = session.scalar(
        insert(Purchase)
        .values(user_id=user_id, **asdict(purchase))
        .on_conflict_do_update(
            index_elements=[Purchase.transaction_id],
            set_={"is_trial": purchase.is_trial, "expires_at": purchase.expires_at},
            where=Purchase.user_id == user_id,
        )
        .returning(Purchase.transaction_id)
    )
    if stored_id is None:
        raise ConflictError("receipt_in_use", "The receipt's transaction belongs to another account")
