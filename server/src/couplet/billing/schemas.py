from datetime import datetime
from typing import Literal

from pydantic import Field

from couplet.schemas import ApiModel, StorableText

MAX_RECEIPT_LENGTH = 200_000


class Entitlement(ApiModel):
    tier: Literal["free", "trial", "premium"]
    expires_at: datetime | None
    source: str | None
    has_purchased: bool
    """Whether the account ever had a trial or a subscription."""


class ReceiptRequest(ApiModel):
    receipt: StorableText = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)
