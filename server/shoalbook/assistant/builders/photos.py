"""Builds `attachPhoto` and `deletePhoto`."""

from rapidfuzz import fuzz

from shoalbook.assistant.builders.references import take_group_id, take_tank_ids
from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.catalog import get_name_keys
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.operations import AttachPhotoOp, DeletePhotoOp, Operation
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.recognition.numbers import split_words
from shoalbook.assistant.schemas import AssistantPhoto
from shoalbook.assistant.spans import DELIMITERS, NAMES, Kind, Span

# Spans of these kinds never describe a photo.
STRUCTURAL_KINDS = DELIMITERS | {
    Kind.PHOTO,
    Kind.DELETE,
    Kind.PREPOSITION,
    Kind.ARTICLE,
    Kind.FILLER,
    Kind.POLITE,
    Kind.SPEAKER,
    Kind.COPULA,
    Kind.PRONOUN,
    Kind.TANK_NOUN,
    Kind.PLAN,
    Kind.RENAME,
    Kind.BUY,
    Kind.QUANTIFIER,
}
MIN_CAPTION_SIMILARITY = 80


def count_caption_matches(photo: AssistantPhoto, keys: set[str]) -> int:
    caption_keys = set(get_name_keys(split_words(photo.caption)))
    return sum(
        any(
            key == word
            or (key.isalpha() and fuzz.ratio(key, word) >= MIN_CAPTION_SIMILARITY)
            or (len(key) > 3 and len(word) > 3 and key[:4] == word[:4])
            for word in caption_keys
        )
        for key in keys
    )


def get_keys(spans: list[Span]) -> set[str]:
    return {key for span in spans for key in get_name_keys(span.text.split())}


def find_owned_photos(clause: Clause, state: SentenceState) -> list[AssistantPhoto]:
    """Return the photos of the records that the clause names, or all if it names none."""
    photos = state.catalog.context.photos
    tanks, groups = clause.take(Kind.TANK), clause.take(Kind.GROUP)
    tank_ids = {tank_id for span in tanks for tank_id in span.ids}
    group_ids = {
        group_id
        for span in groups
        for group_id in span.ids
        if not tanks or state.get_tank_id(group_id) in tank_ids
    }
    if not tanks and not groups:
        owner_ids = (
            {state.last_group_id, *state.last_tank_ids}
            if clause.has(Kind.PRONOUN) or clause.has(Kind.PHOTO_ORDER)
            else set()
        )
        return [photo for photo in photos if photo.owner_id in owner_ids] or photos
    group_photos = [
        photo for photo in photos if photo.owner_type == "stock" and photo.owner_id in group_ids
    ]
    tank_ids |= {tank_id for span in groups for tank_id in span.related_ids}
    tank_photos = [
        photo for photo in photos if photo.owner_type == "tank" and photo.owner_id in tank_ids
    ]
    if groups and tanks:
        tank_photos = [
            photo for photo in tank_photos if count_caption_matches(photo, get_keys(groups))
        ]
    captioned = (
        [
            photo
            for photo in photos
            if count_caption_matches(photo, get_keys(tanks + groups))
            == len(get_keys(tanks + groups))
        ]
        if not (group_photos or tank_photos)
        else []
    )
    return group_photos or tank_photos or captioned


def filter_by_time(
    photos: list[AssistantPhoto], clause: Clause, state: SentenceState
) -> list[AssistantPhoto]:
    for span in clause.take(Kind.TIME, "day"):
        photos = [
            photo
            for photo in photos
            if abs(photo.taken_at - state.catalog.now).days < 36_500
            and photo.taken_at.astimezone(state.catalog.now.tzinfo).date() == span.time.past_date
        ]
    month_names = {span.text for span in clause.find(Kind.WORD)}
    in_month = [
        photo
        for photo in photos
        if {f"{photo.taken_at:%B}".lower(), f"{photo.taken_at:%b}".lower()} & month_names
    ]
    return in_month or photos


def build_photo_deletion(clause: Clause, state: SentenceState) -> list[Operation]:
    photos = filter_by_time(find_owned_photos(clause, state), clause, state)
    descriptors = [
        span
        for span in clause.spans
        if span.kind not in STRUCTURAL_KINDS | NAMES and span not in clause.consumed
    ]
    scores = [count_caption_matches(photo, get_keys(descriptors)) for photo in photos]
    is_order_only = all(span.kind is Kind.PHOTO_ORDER for span in descriptors)
    orders = clause.find(Kind.PHOTO_ORDER)
    if any(scores) and not (is_order_only and orders[0].text in ("oldest", "newest", "latest")):
        photos = [
            photo for photo, score in zip(photos, scores, strict=True) if score == max(scores)
        ]
    elif any(
        (
            span.kind is Kind.WORD
            and span.following.kind in (Kind.PHOTO, *NAMES)
            and span.previous.kind is Kind.ARTICLE
        )
        or span.previous.text in ("captioned", "called", "labeled", "labelled", "titled")
        for span in descriptors
    ):
        photos = []
    if not photos:
        raise ClarificationError("unknown_photo")
    if (orders and len({photo.owner_id for photo in photos}) == 1) or (
        orders
        and not clause.has(Kind.GROUP)
        and not clause.has(Kind.TANK)
        and orders[0].label == "newest"
    ):
        photos = sorted(
            photos, key=lambda photo: photo.taken_at, reverse=orders[0].label == "newest"
        )
        count = next(
            (int(span.value) for span in clause.take(Kind.NUMBER, "") if span.value > 1), 1
        )
        photos = (
            photos[:count]
            if count > 1 or not any(span.text.endswith("s") for span in clause.find(Kind.PHOTO))
            else photos
        )
        is_several = count > 1
    else:
        is_named = clause.has(Kind.TANK) or clause.has(Kind.GROUP)
        is_several = (
            is_named
            and (
                clause.has(Kind.QUANTIFIER, "all")
                or (clause.has(Kind.QUANTIFIER, "both") and len(photos) == 2)
            )
            and len({photo.owner_id for photo in photos}) == 1
        )
    if len(photos) > 1 and not is_several:
        raise ClarificationError("ambiguous_photo", count=len(photos))
    clause.consume(span for span in clause.spans if span.label != "except")
    if photos[0].owner_id in state.catalog.groups:
        state.last_group_id = photos[0].owner_id
    elif photos[0].owner_id in state.catalog.tanks:
        state.last_group_id, state.last_tank_ids = None, [photos[0].owner_id]
    return [DeletePhotoOp(photo_id=photo.id) for photo in photos]


def build_photo(clause: Clause, state: SentenceState) -> list[Operation]:
    if clause.has(Kind.DELETE) or (
        any(
            span.text in ("drop", "off", "toss", "chuck", "dump", "wipe", "clear")
            for span in clause.spans
        )
        and not clause.has(Kind.ADD)
    ):
        return build_photo_deletion(clause, state)
    if any(
        span.text
        in (
            "show",
            "view",
            "see",
            "find",
            "open",
            "send",
            "share",
            "replace",
            "move",
            "caption",
            "edit",
            "crop",
            "print",
            "email",
            "rename",
        )
        for span in clause.spans[:3]
    ):
        raise ClarificationError("missing_photo_action")
    if any(
        span.time.past_date and span.time.past_date > state.catalog.now.date()
        for span in clause.take(Kind.TIME)
    ):
        raise ClarificationError("is_future")
    clause.consume(
        span
        for span in clause.spans
        if span.kind in (Kind.EVENT, Kind.WATER_CHANGE, Kind.CARE, Kind.READING)
        or (span.value == 1 and span.kind is Kind.NUMBER)
    )
    has_name = any(span.kind in NAMES for span in clause.spans)
    is_tank_target = any(span.get_preposition() == "to" for span in clause.find(Kind.TANK))
    refers_to_group = (
        not has_name
        and state.last_group_id
        and not any(span.text in ("tank", "there") for span in clause.spans)
    )
    if (clause.has(Kind.GROUP) and not is_tank_target) or refers_to_group:
        return [AttachPhotoOp(owner_type="stock", owner_id=take_group_id(clause, state))]
    if not has_name and not state.last_tank_ids:
        raise ClarificationError("missing_photo_owner")
    return [
        AttachPhotoOp(owner_type="tank", owner_id=tank_id)
        for tank_id in take_tank_ids(clause, state)
    ]
