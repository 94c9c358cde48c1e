from sqlalchemy.orm import Mapped, mapped_column

from couplet.database import Base


class LevelListEntry(Base):
    """The level that an imported list gives a lemma, in the framework of its language."""

    __tablename__ = "level_list_entries"

    lang: Mapped[str] = mapped_column(primary_key=True)
    lemma_key: Mapped[str] = mapped_column(primary_key=True)
    level: Mapped[str]
