from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Literal
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, exists, select, text
from sqlalchemy.orm import Session

from couplet.billing.models import IS_PURCHASE_ACTIVE, Purchase
from couplet.errors import PaymentRequiredError
from couplet.quotas.models import Charge, QuotaCounter
from couplet.quotas.schemas import Quota, Quotas
from couplet.users.locking import AccountDeletedError, lock_user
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


@dataclass(frozen=True)
class QuotaState:
    quota: Quota
    period_start: date
    is_subject_charged: bool


# One statement reads one snapshot, so a concurrent charge of the same subject causes no false refusal.
STATE_QUERY = (
    select(
        QuotaCounter.period_start,
        QuotaCounter.used,
        exists().where(Purchase.user_id == User.id, IS_PURCHASE_ACTIVE),
        exists().where(
            Charge.user_id == User.id,
            Charge.kind == bindparam("kind"),
            Charge.subject == bindparam("subject"),
        ),
    )
    .select_from(User)
    .outerjoin(QuotaCounter, (QuotaCounter.user_id == User.id) & (QuotaCounter.kind == bindparam("kind")))
    .where(User.id == bindparam("user_id"))
)

CHARGE_STATEMENT = text("""
    WITH new_charge AS (INSERT INTO charges (user_id, kind, subject) VALUES (:user_id, :kind, :subject))
    INSERT INTO quota_counters (user_id, kind, period_start, used)
    VALUES (:user_id, :kind, :period_start, :used)
    ON CONFLICT (user_id, kind) DO UPDATE SET period_start = excluded.period_start, used = excluded.used
""")


def get_quotas(session: Session, user: User, now: datetime) -> Quotas:
    return Quotas(
        translations=read_state(session, user, TRANSLATIONS, "", now).quota,
        grammar=read_state(session, user, GRAMMAR, "", now).quota,
    )


def read_state(session: Session, user: User, rule: QuotaRule, subject: str, now: datetime) -> QuotaState:
    """Read the quota for the current period, which a change of time zone never moves backwards."""
    parameters = {"user_id": user.id, "kind": rule.kind, "subject": subject, "now": now}
    row = session.connection().execute(STATE_QUERY, parameters).first()
    if row is None:
        raise AccountDeletedError
    counted_period_start, counted_uses, is_premium, is_subject_charged = row
    zone = ZoneInfo(user.time_zone)
    period_start, used = rule.get_period_start(now.astimezone(zone).date()), 0
    if counted_period_start is not None and counted_period_start >= period_start:
        period_start, used = counted_period_start, counted_uses
    quota = Quota(
        used=used,
        limit=rule.premium_limit if is_premium else rule.free_limit,
        resets_at=datetime.combine(rule.get_period_end(period_start), time.min, zone),
    )
    return QuotaState(quota, period_start, is_subject_charged)


def require_allowance(rule: QuotaRule, state: QuotaState) -> None:
    if state.quota.is_exhausted and not state.is_subject_charged:
        raise build_limit_error(rule, state.quota)


def check_quota(session: Session, user: User, rule: QuotaRule, subject: str, now: datetime) -> Quota:
    """Raise PaymentRequiredError if `subject` could not be charged. Nothing is written."""
    state = read_state(session, user, rule, subject, now)
    require_allowance(rule, state)
    return state.quota


def charge_quota(session: Session, user: User, rule: QuotaRule, subject: str, now: datetime) -> Quota:
    """Count `subject` unless it was counted before, and return the quota after the charge."""
    lock_user(session, user.id)
    state = read_state(session, user, rule, subject, now)
    require_allowance(rule, state)
    if not state.is_subject_charged:
        state.quota.used += 1
        charge = {"user_id": user.id, "kind": rule.kind, "subject": subject}
        counter = {"period_start": state.period_start, "used": state.quota.used}
        session.connection().execute(CHARGE_STATEMENT, charge | counter)
    return state.quota


def build_limit_error(rule: QuotaRule, quota: Quota) -> PaymentRequiredError:
    return PaymentRequiredError(
        f"{rule.kind}_limit_reached",
        f"The {rule.kind} quota of {quota.limit} per {rule.period} is used up",
        limit=quota.limit,
        resets_at=quota.resets_at,
    )
