from sqlalchemy.orm import Mapped, mapped_column

from couplet.database import Base


class ModelResponse(Base):
    __tablename__ = "model_responses"

    prompt_hash: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[str]
    """The validated response as JSON."""
