"""The shelves of Discover, filtered and paged."""

from typing import get_args

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from couplet.linguistics.shelves import Shelf
from couplet.videos.models import IS_LISTED, TOPICS, Topic, Video
from couplet.videos.schemas import DiscoverPage, DiscoverQuery, ShelfPage, VideoSummary
from couplet.videos.search import fold_text

SHELVES: tuple[Shelf, ...] = get_args(Shelf)
SUMMARY_COLUMNS = [getattr(Video, name) for name in VideoSummary.model_fields]


def load_discover_page(session: Session, query: DiscoverQuery) -> DiscoverPage:
    conditions = [IS_LISTED, Video.lang == query.lang]
    if query.topic:
        conditions.append(Video.topics.contains([query.topic]))
    conditions += [Video.search_text.contains(term, autoescape=True) for term in fold_text(query.q).split()]
    shelves = (query.shelf,) if query.shelf else SHELVES
    return DiscoverPage(
        shelves=[load_shelf_page(session, shelf, conditions, query) for shelf in shelves],
        topics=list_topics(session, query.lang),
    )


def load_shelf_page(
    session: Session, shelf: Shelf, conditions: list[ColumnElement[bool]], query: DiscoverQuery
) -> ShelfPage:
    # The subquery reads only the covering index, so skipped and rejected videos cost no row access.
    page_ids = (
        select(Video.id)
        .where(*conditions, Video.shelf == shelf)
        .order_by(Video.difficulty, Video.id)
        .offset(query.offset)
        .limit(query.limit + 1)
    )
    rows = session.execute(
        select(*SUMMARY_COLUMNS).where(Video.id.in_(page_ids)).order_by(Video.difficulty, Video.id)
    ).all()
    return ShelfPage(
        shelf=shelf,
        videos=[VideoSummary.model_validate(row._asdict()) for row in rows[: query.limit]],
        next_offset=query.offset + query.limit if len(rows) > query.limit else None,
    )


def list_topics(session: Session, lang: str) -> list[Topic]:
    used_topics = set(
        session.scalars(select(func.unnest(Video.topics)).distinct().where(IS_LISTED, Video.lang == lang))
    )
    return [topic for topic in TOPICS if topic in used_topics]
