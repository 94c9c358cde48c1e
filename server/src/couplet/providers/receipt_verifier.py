"""Verification of store receipts. The store's adapter is wired in at release."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedPurchase:
    transaction_id: str
    """Identifies the subscription across its renewals."""
    source: str
    is_trial: bool
    expires_at: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Return the subscription's current state, or raise InvalidInputError with `invalid_receipt`."""
