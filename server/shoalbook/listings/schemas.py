from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, RootModel, model_validator

from shoalbook.schemas import SINGLE_LINE_PATTERN, ApiModel

MAX_COUNT = 10_000_000
MAX_PRICE = 1_000_000_000
MAX_PHOTO_COUNT = 12

Count = Annotated[int, Field(strict=True, ge=0, le=MAX_COUNT)]
Name = Annotated[str, Field(max_length=200, pattern=SINGLE_LINE_PATTERN)]


class ListingInput(ApiModel):
    common_name: Name = Field(min_length=1)
    scientific_name: Name | None
    variant: Name
    male: Count
    female: Count
    unsexed: Count
    sale_quantity: Count | None = Field(
        None, ge=1, description="Caps how many fish are offered. Null offers all of them."
    )
    age_class: Literal["fry", "juvenile", "adult"]
    asking_price: float | None = Field(strict=True, ge=0, le=MAX_PRICE, description="Per fish.")
    currency: str = Field(pattern=r"^[A-Z]{3}$", description="ISO 4217 code.")
    photo_keys: list[UUID] = Field(
        max_length=MAX_PHOTO_COUNT, description="The first is the cover."
    )

    @model_validator(mode="after")
    def validate_total(self) -> Self:
        if self.male + self.female + self.unsexed == 0:
            raise ValueError("male + female + unsexed must be at least 1; unlist an empty group")
        return self


class Listing(ListingInput):
    remote_listing_id: UUID
    group_id: UUID
    sale_quantity: Count | None
    asking_price: float | None
    updated_at: datetime


class Listings(RootModel[list[Listing]]):
    """All of an account's listings."""


class ListingChange(ApiModel):
    """The payload of the `listingChanged` event."""

    group_id: UUID
    remote_listing_id: UUID
    deleted: bool
