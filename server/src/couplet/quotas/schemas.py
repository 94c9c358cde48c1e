from datetime import datetime

from couplet.schemas import ApiModel


class Quota(ApiModel):
    used: int
    limit: int | None
    """None means unlimited."""
    resets_at: datetime

    @property
    def is_exhausted(self) -> bool:
        return self.limit is not None and self.used >= self.limit


class Quotas(ApiModel):
    translations: Quota
    grammar: Quota
