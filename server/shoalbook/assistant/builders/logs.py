"""Builds `addLog`, for maintenance and for notes."""

from shoalbook.assistant.builders.dates import take_record_time
from shoalbook.assistant.builders.group_references import resolve_group
from shoalbook.assistant.builders.readings import take_readings
from shoalbook.assistant.builders.state import SentenceState, capitalize_first
from shoalbook.assistant.builders.tank_references import take_tank_ids
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.operations import AddLogOp, Operation, UpdateTankOp
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import (
    DELIMITERS,
    FISH_NOUNS,
    NAMES,
    VOLUME_UNITS,
    Kind,
    Span,
    has_any_kind,
    has_word,
)

# A smaller bare number beside "wc" is more likely a count than a percentage.
MIN_BARE_PERCENT = 5
WATER_WORDS = (
    "water",
    "refilled",
    "siphoned",
    "syphoned",
    "swap",
    "swapped",
    "ro",
    "rodi",
    "fresh",
    "rainwater",
    "refresh",
    "exchange",
)
COUNTED_KINDS = (Kind.WORD, Kind.EQUIPMENT, Kind.GROUP, Kind.TANK_NOUN, Kind.SEX)


def is_share_of_water(span: Span) -> bool:
    noun = span.find_following(Kind.PREPOSITION, Kind.ARTICLE)
    return noun.text in WATER_WORDS or noun.kind not in (Kind.EQUIPMENT, Kind.WORD)


def is_complete_change(span: Span) -> bool:
    if span.text == "all":
        return span.find_following(Kind.ARTICLE, Kind.PREPOSITION).text == "water"
    return span.text in ("full", "complete", "total") and span.following.kind in (
        Kind.WATER_CHANGE,
        Kind.REPLACE,
    )


def check_is_water_change(percentage: Span, clause: Clause, state: SentenceState) -> None:
    """Refuse a percentage of something else: "lights at 50%", "30% duckweed"."""
    noun = (
        percentage.find_following(Kind.PREPOSITION, Kind.ARTICLE)
        if percentage.following.text == "of"
        else percentage.following
    )
    is_other_noun = (
        noun.kind in (Kind.WORD, Kind.EQUIPMENT, Kind.GROUP, Kind.EVENT)
        and noun.text not in WATER_WORDS
    )
    is_setting = clause.has_span(Kind.SETTING, "lighting", "capacity", "target", "set")
    if not clause.has_span(Kind.WATER_CHANGE) and (is_other_noun or is_setting):
        raise state.create_unclear_error(percentage)


def take_water_change_percent(clause: Clause, state: SentenceState) -> float | None:
    if percentages := clause.consume_spans(clause.find_spans(Kind.NUMBER, "percent")[:1]):
        check_is_water_change(percentages[0], clause, state)
        return percentages[0].value
    is_water_change = has_any_kind(clause.spans, Kind.WATER_CHANGE, Kind.REPLACE) or has_word(
        clause.spans, *WATER_WORDS
    )
    fractions = list(filter(is_share_of_water, clause.find_spans(Kind.FRACTION)))
    if fractions and is_water_change:
        return round(float(fractions[0].label) * 100)
    numbers = [
        span
        for span in clause.find_spans(Kind.NUMBER, "")
        if span.following.kind not in COUNTED_KINDS
    ]
    if (
        len(numbers) == 1
        and clause.has_span(Kind.WATER_CHANGE)
        and numbers[0].value >= MIN_BARE_PERCENT
    ):
        return clause.consume_spans(numbers)[0].value
    return 100 if any(map(is_complete_change, clause.spans)) else None


def check_readings(
    clause: Clause, state: SentenceState, readings: dict[str, float], has_other_record: bool
) -> None:
    """Ask for a missing value, unless its label is only a remark: "nitrate was high so did 50%"."""
    for label in clause.find_spans(Kind.READING):
        following = label.find_following(Kind.PREPOSITION, Kind.TANK, Kind.ARTICLE)
        is_remark = has_other_record and following.kind not in (*DELIMITERS, Kind.NUMBER)
        if label.label not in readings and not is_remark:
            raise ClarificationError("missing_reading", text=state.get_source_text([label]))


def build_maintenance(clause: Clause, state: SentenceState) -> list[Operation]:
    for care in clause.find_spans(Kind.CARE):
        # In "the kribs are cleaning a cave", the keeper did nothing.
        if (
            care.text.endswith("ing")
            and care.find_previous(Kind.COPULA, Kind.FILLER).kind in FISH_NOUNS
        ):
            raise state.create_unclear_error(care)
    tank_ids = take_tank_ids(clause, state)
    readings = take_readings(clause, state)
    date = take_record_time(clause, state)
    percent = take_water_change_percent(clause, state)
    volumes = clause.take_spans(Kind.NUMBER, *VOLUME_UNITS)
    clause.consume_spans(
        span
        for span in clause.find_spans(Kind.NUMBER, "")
        if span.find_following(Kind.WORD).kind is Kind.EQUIPMENT
    )
    is_water_change = percent is not None or has_any_kind(
        clause.spans, Kind.WATER_CHANGE, Kind.REPLACE
    )
    check_readings(clause, state, readings, is_water_change or bool(readings))
    # The keeper's words are kept where no field holds what was done.
    has_details = (
        clause.has_span(Kind.CARE, "cleaning", "treatment")
        or clause.has_span(Kind.EQUIPMENT)
        or bool(volumes)
    )
    if has_details or (clause.has_span(Kind.CARE) and not readings):
        text = capitalize_first(
            state.get_source_text(sorted(clause.spans, key=lambda span: span.start))
        )
    elif is_water_change or readings:
        text = "Water change" if is_water_change and percent is None else ""
    else:
        raise ClarificationError("missing_activity", tank=state.get_tank_name(tank_ids[0]))
    fields = {"type": "maintenance", "date": date, "text": text, "water_change_pct": percent}
    return [
        AddLogOp.model_validate({"tank_id": tank_id, **fields, **readings}) for tank_id in tank_ids
    ]


def take_note_tank_ids(text: Span, clause: Clause, state: SentenceState) -> list[str]:
    """Resolve a note's tank: the one named before its text, or else the first one inside it."""
    if has_any_kind(clause.spans, *NAMES):
        return take_tank_ids(clause, state)
    if len(text.related_ids) > 1:
        raise state.create_ambiguous_tank_error(text.related_ids)
    if text.related_ids:
        state.last_tank_ids = list(text.related_ids)
    elif text.ids and not state.last_tank_ids:
        state.last_tank_ids = [state.get_tank_id(resolve_group(text, clause, state, []))]
    return take_tank_ids(clause, state)


def build_note(clause: Clause, state: SentenceState) -> list[Operation]:
    if clause.has_span(Kind.DELETE):
        raise ClarificationError("unsupported_deletion")
    texts = clause.consume_spans(clause.find_spans(Kind.TEXT, "note")[:1])
    if not texts or not texts[0].text:
        raise ClarificationError("missing_note")
    tank_ids = take_note_tank_ids(texts[0], clause, state)
    text = capitalize_first(texts[0].text)
    # "The tank's notes" are its notes field; "a note" is an entry in its log.
    if has_word(clause.spans, "notes") and not clause.has_span(Kind.LOG):
        return [UpdateTankOp(tank_id=tank_id, notes=text) for tank_id in tank_ids]
    date = take_record_time(clause, state)
    return [AddLogOp(tank_id=tank_id, type="note", date=date, text=text) for tank_id in tank_ids]
