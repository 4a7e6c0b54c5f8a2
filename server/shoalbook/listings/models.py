from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Numeric, UniqueConstraint, Uuid, func
from sqlalchemy.orm import Mapped, mapped_column

from shoalbook.extensions import Base


class Listing(Base):
    __tablename__ = "listings"
    __table_args__ = (UniqueConstraint("account_id", "group_id"),)

    remote_listing_id: Mapped[UUID] = mapped_column(
        "id", primary_key=True, server_default=func.gen_random_uuid()
    )
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    group_id: Mapped[UUID]
    common_name: Mapped[str]
    scientific_name: Mapped[str | None]
    variant: Mapped[str]
    male: Mapped[int]
    female: Mapped[int]
    unsexed: Mapped[int]
    sale_quantity: Mapped[int | None]
    age_class: Mapped[str]
    asking_price: Mapped[Decimal | None] = mapped_column(Numeric(13, 3))
    currency: Mapped[str]
    photo_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
