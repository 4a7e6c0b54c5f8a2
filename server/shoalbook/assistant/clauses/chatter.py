"""Recognises segments that record nothing, and checks that they are safe to discard."""

from shoalbook.assistant.clauses.clause import Segment
from shoalbook.assistant.clauses.guards import check_unsupported, is_interrogative
from shoalbook.assistant.clauses.intents import detect_intent, has_fish
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import (
    FISH_NOUNS,
    NAMES,
    Kind,
    Span,
    has_any_kind,
    has_past_tense,
    has_span,
    has_word,
    select_spans,
)
from shoalbook.assistant.vocabulary import FOREIGN_COMMANDS, REMARK_VERBS

VALUE_KINDS = (
    *NAMES,
    *FISH_NOUNS,
    Kind.TEXT,
    Kind.FRACTION,
    Kind.RATE,
    Kind.COUNTING,
    Kind.PHOTO_ORDER,
)
RECORD_KINDS = (Kind.SELL, Kind.MOVE, Kind.EVENT, Kind.WATER_CHANGE)
REQUEST_KINDS = (Kind.REMIND, Kind.PHOTO, Kind.NOTE)
FUNCTION_KINDS = (Kind.FILLER, Kind.SPEAKER, Kind.ARTICLE, Kind.COPULA, Kind.POLITE, Kind.PRONOUN)
RETENTION_VERBS = ("left", "leaving", "leaves", "kept", "keeping")


def has_significant_number(spans: list[Span]) -> bool:
    """Return whether a number matters. Sizes and "took 2 hours" do not."""
    ignored_units = ("other", "hour") if has_past_tense(spans) else ("other",)
    return any(span.label not in ignored_units for span in select_spans(spans, Kind.NUMBER))


def is_about_remaining_fish(spans: list[Span]) -> bool:
    """Return whether the spans say what stayed: "left the males", "7 left"."""
    content = [span for span in spans if span.kind not in FUNCTION_KINDS]
    return bool(content) and (content[0].text in RETENTION_VERBS or content[-1].text == "left")


def is_remark(spans: list[Span]) -> bool:
    """Return whether the spans describe a state: "the rams look great", "nitrate was high"."""
    has_remark_verb = has_word(spans, *REMARK_VERBS)
    if not has_remark_verb and not has_span(spans, Kind.COPULA):
        return False
    has_action = has_any_kind(
        spans, *REQUEST_KINDS, Kind.WATER_CHANGE, Kind.CARE, Kind.SELL, Kind.MOVE
    )
    if (
        has_any_kind(spans, Kind.READING, Kind.EVENT)
        and not has_action
        and not has_any_kind(spans, *NAMES)
    ):
        return has_remark_verb or has_span(spans, Kind.READING)
    is_specific = has_any_kind(spans, Kind.TANK, Kind.ROOM, Kind.DITTO) or detect_intent(spans)
    return has_span(spans, Kind.WORD) and not is_specific


def has_detail(spans: list[Span]) -> bool:
    """Return whether spans with no action hold something that a neighbouring clause needs."""
    is_buyer = spans[0].matches(Kind.PREPOSITION, "to") or spans[0].text == "buyer"
    has_time = any(span.label != "part" for span in select_spans(spans, Kind.TIME))
    if is_buyer or has_time or has_any_kind(spans, *VALUE_KINDS):
        return True
    is_quantified = has_span(spans, Kind.QUANTIFIER, "all", "both", "rest", "except")
    is_reference = is_quantified or has_any_kind(spans, Kind.DELETE, Kind.TANK_NOUN, Kind.ROOM_NOUN)
    return is_reference and not has_span(spans, Kind.WORD)


def is_chatter(segment: Segment) -> bool:
    spans = segment.spans
    if segment.delimiters and is_about_remaining_fish(spans) and not detect_intent(spans):
        return True
    if has_significant_number(spans):
        return False
    if has_span(segment.delimiters, Kind.CONJUNCTION, "reason"):
        is_record = has_span(spans, Kind.TANK) and has_any_kind(spans, *RECORD_KINDS)
        return not is_record and not has_span(spans, Kind.REMIND)
    if is_remark(spans):
        # In "yesterday was busy, did a wc on A1", the remark dates the record.
        return bool(segment.delimiters) or has_fish(spans) or not has_span(spans, Kind.TIME, "day")
    return not detect_intent(spans) and not has_detail(spans)


def is_foreign_command(spans: list[Span]) -> bool:
    """Return whether the spans ask for something that no operation does: "order more food"."""
    words = [span for span in spans if span.kind is not Kind.POLITE and span.text != "please"]
    content = [span for span in spans if span.kind not in FUNCTION_KINDS]
    if len(content) < 2 or words[0].text not in FOREIGN_COMMANDS or has_span(spans, Kind.LOG):
        return False
    is_about_this_record = words[0].following.text in ("it", "that", "this") and len(spans) < 4
    return not is_about_this_record


def check_chatter(segment: Segment, follows_clause: bool) -> None:
    """Raise if discarding the segment would change the meaning of the sentence."""
    spans = segment.spans
    check_unsupported(spans)
    content_kinds = {span.kind for span in spans if span.kind not in FUNCTION_KINDS}
    if has_span(spans, Kind.DOUBT, "retraction") or content_kinds == {Kind.DOUBT}:
        raise ClarificationError("is_doubt")
    if content_kinds == {Kind.PLAN}:
        raise ClarificationError("is_plan")
    if not follows_clause:
        return
    if content_kinds == {Kind.NEGATION}:
        raise ClarificationError("is_negation")
    if is_interrogative(segment):
        raise ClarificationError("is_question")
    if is_foreign_command(spans):
        raise ClarificationError("unsupported_other")
