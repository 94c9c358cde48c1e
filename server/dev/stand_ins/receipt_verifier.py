"""Accepts the receipts of the app's FakeBilling, which state the purchase as JSON."""

from pydantic import AwareDatetime, Field, ValidationError

from couplet.errors import InvalidInputError
from couplet.providers.receipt_verifier import VerifiedPurchase
from couplet.schemas import ApiModel, StorableText


class FakeReceipt(ApiModel):
    transaction_id: StorableText = Field(max_length=200)
    is_trial: bool
    expires_at: AwareDatetime


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        try:
            return VerifiedPurchase(source="fake", **FakeReceipt.model_validate_json(receipt).model_dump())
        except ValidationError as error:
            raise InvalidInputError("invalid_receipt", "The receipt is not from FakeBilling") from error
