"""Converts listings to what buyers see."""

import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from babel.numbers import format_currency
from sqlalchemy import select

from shoalbook.extensions import db
from shoalbook.listings.models import Listing
from shoalbook.photos.models import Photo


@dataclass(frozen=True)
class Offer:
    listing: Listing
    photo_keys: list[UUID]

    @property
    def title(self) -> str:
        return " · ".join(filter(None, [self.listing.common_name, self.listing.variant]))

    @property
    def quantity(self) -> int:
        total = self.listing.male + self.listing.female + self.listing.unsexed
        return min(total, self.listing.sale_quantity or total)

    @property
    def counts(self) -> dict[str, int | None]:
        """The genders in stock. A capped offer omits their counts, which exceed its quantity."""
        listing = self.listing
        counts = {"male": listing.male, "female": listing.female, "unsexed": listing.unsexed}
        is_capped = self.quantity < sum(counts.values())
        return {gender: None if is_capped else count for gender, count in counts.items() if count}

    @property
    def price(self) -> str | None:
        if self.listing.asking_price is None:
            return None
        return format_currency(self.listing.asking_price, self.listing.currency, locale="en")


def normalize_text(text: str) -> str:
    """Remove case and accents."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def build_offers(account_id: UUID, listings: Sequence[Listing]) -> list[Offer]:
    """Return offers sorted by title, with the photos that are ready."""
    ready_keys = set(
        db.session.scalars(
            select(Photo.key).where(Photo.account_id == account_id, Photo.state == "ready")
        )
    )
    offers = [
        Offer(listing, [key for key in listing.photo_keys if key in ready_keys])
        for listing in listings
    ]
    return sorted(offers, key=lambda offer: normalize_text(offer.title))


def filter_offers(offers: Sequence[Offer], query: str) -> list[Offer]:
    """Keep the offers whose names contain every word of `query`."""
    words = normalize_text(query).split()

    def is_match(offer: Offer) -> bool:
        names = normalize_text(f"{offer.title} {offer.listing.scientific_name or ''}")
        return all(word in names for word in words)

    return [offer for offer in offers if is_match(offer)]
