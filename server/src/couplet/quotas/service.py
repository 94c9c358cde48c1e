from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Literal
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.billing.service import get_entitlement
from couplet.errors import PaymentRequiredError
from couplet.quotas.models import Charge, QuotaCounter
from couplet.quotas.schemas import Quota, Quotas
from couplet.users.locking import lock_user
from couplet.users.models import User


@dataclass(frozen=True)
class QuotaRule:
    kind: str
    period: Literal["day", "month"]
    free_limit: int
    premium_limit: int | None

    def get_period_start(self, day: date) -> date:
        return day if self.period == "day" else day.replace(day=1)

    def get_period_end(self, start: date) -> date:
        return self.get_period_start(start + timedelta(days=1 if self.period == "day" else 31))


TRANSLATIONS = QuotaRule("translation", "day", free_limit=15, premium_limit=None)
GRAMMAR = QuotaRule("grammar", "month", free_limit=10, premium_limit=300)


def get_quotas(session: Session, user: User, now: datetime) -> Quotas:
    return Quotas(
        translations=read_quota(session, user, TRANSLATIONS, now)[0],
        grammar=read_quota(session, user, GRAMMAR, now)[0],
    )


def read_quota(session: Session, user: User, rule: QuotaRule, now: datetime) -> tuple[Quota, date]:
    """Return the quota and the start of its period, which a change of time zone never moves backwards."""
    zone = ZoneInfo(user.time_zone)
    period_start = rule.get_period_start(now.astimezone(zone).date())
    used = 0
    counter = session.get(QuotaCounter, (user.id, rule.kind), populate_existing=True)
    if counter is not None and counter.period_start >= period_start:
        period_start, used = counter.period_start, counter.used
    is_free = get_entitlement(session, user.id, now).tier == "free"
    quota = Quota(
        used=used,
        limit=rule.free_limit if is_free else rule.premium_limit,
        resets_at=datetime.combine(rule.get_period_end(period_start), time.min, zone),
    )
    return quota, period_start


def check_quota(session: Session, user: User, rule: QuotaRule, subject: str, now: datetime) -> Quota:
    """Raise PaymentRequiredError if `subject` could not be charged. Nothing is written."""
    # The quota is read first: in the other order, a concurrent identical request causes a false refusal.
    quota, _ = read_quota(session, user, rule, now)
    if quota.is_exhausted and session.get(Charge, (user.id, rule.kind, subject)) is None:
        raise build_limit_error(rule, quota)
    return quota


def charge_quota(session: Session, user: User, rule: QuotaRule, subject: str, now: datetime) -> Quota:
    """Count `subject` unless it was counted before, and return the quota after the charge."""
    lock_user(session, user.id)
    quota, period_start = read_quota(session, user, rule, now)
    new_subject = session.scalar(
        insert(Charge)
        .values(user_id=user.id, kind=rule.kind, subject=subject)
        .on_conflict_do_nothing()
        .returning(Charge.subject)
    )
    if new_subject is None:
        return quota
    if quota.is_exhausted:
        raise build_limit_error(rule, quota)
    quota.used += 1
    counts = {"period_start": period_start, "used": quota.used}
    session.execute(
        insert(QuotaCounter)
        .values(user_id=user.id, kind=rule.kind, **counts)
        .on_conflict_do_update(index_elements=[QuotaCounter.user_id, QuotaCounter.kind], set_=counts)
    )
    return quota


def build_limit_error(rule: QuotaRule, quota: Quota) -> PaymentRequiredError:
    return PaymentRequiredError(
        f"{rule.kind}_limit_reached",
        f"The {rule.kind} quota of {quota.limit} per {rule.period} is used up",
        limit=quota.limit,
        resets_at=quota.resets_at,
    )
