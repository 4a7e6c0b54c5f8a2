"""Builds `attachPhoto` and `deletePhoto`."""

from datetime import datetime, time, timedelta

from rapidfuzz import fuzz

from shoalbook.assistant.builders.dates import check_not_future
from shoalbook.assistant.builders.group_references import take_group_id
from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.builders.tank_references import take_tank_ids
from shoalbook.assistant.catalog import get_name_keys
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.operations import AttachPhotoOp, DeletePhotoOp, Operation
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.recognition.numbers import split_words
from shoalbook.assistant.recognition.times import DATE_NAMES
from shoalbook.assistant.schemas import AssistantPhoto
from shoalbook.assistant.spans import DELIMITERS, NAMES, Kind, Span, has_any_kind, has_word

# Spans of these kinds never describe a photo.
STRUCTURAL_KINDS = frozenset(
    {
        *DELIMITERS,
        *NAMES,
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
)
REMOVAL_WORDS = ("drop", "off", "toss", "chuck", "dump", "wipe", "clear")
OTHER_PHOTO_VERBS = (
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
MIN_CAPTION_SIMILARITY = 80
STEM_LENGTH = 4


def is_similar(key: str, other: str) -> bool:
    if not key.isalpha():
        return key == other
    has_same_stem = len(key) >= STEM_LENGTH and other.startswith(key[:STEM_LENGTH])
    return has_same_stem or fuzz.ratio(key, other) >= MIN_CAPTION_SIMILARITY


def get_keys(spans: list[Span]) -> set[str]:
    return {key for span in spans for key in get_name_keys(span.text.split())}


def count_caption_matches(photo: AssistantPhoto, keys: set[str]) -> int:
    caption_keys = get_name_keys(split_words(photo.caption)) if keys else []
    return sum(any(is_similar(key, other) for other in caption_keys) for key in keys)


def take_owned_photos(clause: Clause, state: SentenceState) -> list[AssistantPhoto]:
    """Return the photos of the records that the clause names, or all if it names none."""
    photos = state.catalog.context.photos
    tanks, groups = clause.take_spans(Kind.TANK), clause.take_spans(Kind.GROUP)
    if not tanks and not groups:
        refers_back = has_any_kind(clause.spans, Kind.PRONOUN, Kind.PHOTO_ORDER)
        owner_ids = {state.last_group_id, *state.last_tank_ids} if refers_back else set()
        return [photo for photo in photos if photo.owner_id in owner_ids] or photos
    tank_ids = {tank_id for span in tanks for tank_id in span.ids}
    group_ids = {
        item
        for span in groups
        for item in span.ids
        if not tanks or state.get_tank_id(item) in tank_ids
    }
    if group_photos := [photo for photo in photos if photo.owner_id in group_ids]:
        return group_photos
    tank_ids.update(tank_id for span in groups for tank_id in span.related_ids)
    tank_photos = [photo for photo in photos if photo.owner_id in tank_ids]
    # A name that owns no photo may be a word of a caption.
    keys = get_keys(groups if tank_photos and tanks else [] if tank_photos else tanks + groups)
    return [
        photo for photo in tank_photos or photos if count_caption_matches(photo, keys) == len(keys)
    ]


def filter_by_date(
    photos: list[AssistantPhoto], clause: Clause, state: SentenceState
) -> list[AssistantPhoto]:
    now = state.catalog.now
    for span in clause.take_spans(Kind.TIME, "day"):
        start = datetime.combine(span.time.past_date or now.date(), time.min, now.tzinfo)
        photos = [photo for photo in photos if start <= photo.taken_at < start + timedelta(days=1)]
    months = {DATE_NAMES.month(span.text) for span in clause.find_spans(Kind.WORD)} - {None}
    return [photo for photo in photos if photo.taken_at.month in months] or photos


def is_caption_word(span: Span) -> bool:
    is_adjective = span.previous.kind is Kind.ARTICLE and span.following.kind in (
        Kind.PHOTO,
        *NAMES,
    )
    is_quoted = span.previous.text in ("captioned", "called", "labeled", "labelled", "titled")
    return is_quoted or (
        span.kind is Kind.WORD and is_adjective and DATE_NAMES.month(span.text) is None
    )


def filter_by_caption(photos: list[AssistantPhoto], clause: Clause) -> list[AssistantPhoto]:
    words = [
        span
        for span in clause.spans
        if span.kind not in STRUCTURAL_KINDS
        and span not in clause.consumed
        and span.text not in ("oldest", "newest", "latest")
    ]
    scores = [count_caption_matches(photo, get_keys(words)) for photo in photos]
    best_score = max(scores, default=0)
    if not best_score and any(map(is_caption_word, words)):
        return []
    return [photo for photo, score in zip(photos, scores, strict=True) if score == best_score]


def select_photos(photos: list[AssistantPhoto], clause: Clause) -> list[AssistantPhoto]:
    """Choose among several photos by "oldest", "newest", "all" or "both", or else ask."""
    is_named = has_any_kind(clause.spans, Kind.TANK, Kind.GROUP)
    has_one_owner = len({photo.owner_id for photo in photos}) == 1
    for order in clause.find_spans(Kind.PHOTO_ORDER)[:1]:
        counts = [int(span.value) for span in clause.find_spans(Kind.NUMBER, "")]
        is_plural = any(span.text.endswith("s") for span in clause.find_spans(Kind.PHOTO))
        if (has_one_owner or not is_named) and (counts or not is_plural):
            photos = sorted(
                photos, key=lambda photo: photo.taken_at, reverse=order.label == "newest"
            )
            return photos[: max([1, *counts])]
    is_all = clause.has_span(Kind.QUANTIFIER, "all") or (
        clause.has_span(Kind.QUANTIFIER, "both") and len(photos) == 2
    )
    if len(photos) > 1 and not (is_all and is_named and has_one_owner):
        raise ClarificationError("ambiguous_photo", count=len(photos))
    return photos


def build_photo_deletion(clause: Clause, state: SentenceState) -> list[Operation]:
    photos = filter_by_caption(
        filter_by_date(take_owned_photos(clause, state), clause, state), clause
    )
    if not photos:
        raise ClarificationError("unknown_photo")
    photos = select_photos(photos, clause)
    clause.consume_spans(span for span in clause.spans if span.label != "except")
    owner_id = photos[0].owner_id
    state.last_group_id = owner_id if owner_id in state.catalog.groups else None
    state.last_tank_ids = [owner_id] if owner_id in state.catalog.tanks else []
    return [DeletePhotoOp(photo_id=photo.id) for photo in photos]


def build_photo_attachment(clause: Clause, state: SentenceState) -> list[Operation]:
    check_not_future(clause, state.catalog.now)
    subject_kinds = (Kind.EVENT, Kind.WATER_CHANGE, Kind.CARE)
    clause.consume_spans(
        span for span in clause.spans if span.kind in subject_kinds or span.value == 1
    )
    if has_any_kind(clause.spans, *NAMES):
        is_added_to_tank = any(
            span.get_preposition() == "to" for span in clause.find_spans(Kind.TANK)
        )
        is_of_group = clause.has_span(Kind.GROUP) and not is_added_to_tank
    elif state.last_group_id or state.last_tank_ids:
        is_of_group = bool(state.last_group_id) and not has_word(clause.spans, "tank", "there")
    else:
        raise ClarificationError("missing_photo_owner")
    if is_of_group:
        return [AttachPhotoOp(owner_type="stock", owner_id=take_group_id(clause, state))]
    return [
        AttachPhotoOp(owner_type="tank", owner_id=item) for item in take_tank_ids(clause, state)
    ]


def build_photo(clause: Clause, state: SentenceState) -> list[Operation]:
    if clause.has_span(Kind.DELETE) or (
        has_word(clause.spans, *REMOVAL_WORDS) and not clause.has_span(Kind.ADD)
    ):
        return build_photo_deletion(clause, state)
    # An unknown verb before "the photo" acts on one that exists.
    is_existing = clause.spans[0].kind is Kind.WORD and clause.spans[0].following.text == "the"
    if has_word(clause.spans[:3], *OTHER_PHOTO_VERBS) or (
        is_existing and not clause.has_span(Kind.ADD)
    ):
        raise ClarificationError("missing_photo_action")
    return build_photo_attachment(clause, state)
