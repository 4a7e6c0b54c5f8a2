from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.extensions import Base

PhotoState = Literal["processing", "ready", "failed"]


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (
        UniqueConstraint("account_id", "photo_id"),
        Index("ix_photos_processing", "queued_at", postgresql_where=text("state = 'processing'")),
    )

    key: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    # The id of the app's record, which makes an upload idempotent.
    photo_id: Mapped[UUID]
    state: Mapped[PhotoState] = mapped_column(Text, default="processing")
    attempt_count: Mapped[int] = mapped_column(default=0)
    queued_at: Mapped[datetime] = mapped_column(server_default=func.now())
