"""Builds `updateTank` and `createRoom`."""

from shoalbook.assistant.builders.dates import check_not_future, take_clocks
from shoalbook.assistant.builders.readings import convert_to_celsius
from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.builders.tank_references import resolve_room, take_tank_ids
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.clauses.roles import find_range_end
from shoalbook.assistant.operations import CreateRoomOp, Operation, UpdateTankOp
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.recognition.measurements import NITROGEN_READINGS
from shoalbook.assistant.spans import (
    TEMPERATURE_UNITS,
    VOLUME_UNITS,
    Kind,
    Span,
    has_any_kind,
    has_word,
    select_spans,
)

Fields = dict[str, float | str]
LITERS_PER_US_GALLON = 3.785
MAX_CAPACITY_LITERS = 100_000
LIMIT_FIELDS = {"minimum": "temp_min_c", "maximum": "temp_max_c"}
LIMIT_WORDS = {"low": "minimum", "lower": "minimum", "high": "maximum", "upper": "maximum"}


def format_name(text: str) -> str:
    """Capitalise a name that was typed in lower case, and keep any other as typed."""
    name = text.strip(" \"'\u2018\u2019\u201c\u201d.")
    name += ")" * (name.count("(") - name.count(")"))
    return " ".join(word[0].upper() + word[1:] for word in name.split()) if name.islower() else name


def build_room(clause: Clause, state: SentenceState) -> list[Operation]:
    names = [format_name(span.text) for span in clause.take_spans(Kind.TEXT, "room")]
    existing_names = {room.name.casefold() for room in state.catalog.rooms.values()}
    for name in names:
        if not name:
            raise ClarificationError("missing_room_name")
        if name.casefold() in existing_names:
            raise ClarificationError("duplicate_room", room=name)
    clause.take_spans(Kind.GROUP)
    clause.take_spans(Kind.ROOM)
    clause.consume_spans(
        span for span in clause.find_spans(Kind.NUMBER, "") if span.value in (1, len(names))
    )
    state.last_tank_ids = []
    return [CreateRoomOp(name=name) for name in names]


def find_setting(number: Span, clause: Clause) -> str:
    """Return the number's setting: the keyword right after it, or else the last before it."""
    limits = select_spans(clause.spans, Kind.SETTING, *LIMIT_FIELDS)
    # The first limit shows the word order: "24 min 26 max" or "min 24 max 26".
    is_postfix = (
        bool(limits)
        and limits[0].previous.kind is Kind.NUMBER
        and limits[0].previous in clause.spans
    )
    if number.following in limits and (is_postfix and limits[-1].following.kind is not Kind.NUMBER):
        return number.following.label
    labels = [
        LIMIT_WORDS.get(span.text, span.label)
        for span in reversed(clause.spans[: clause.spans.index(number)])
        if span.text in LIMIT_WORDS
        or (span.kind in (Kind.SETTING, Kind.READING) and span.label != "set")
    ]
    if labels[:1] in (["temp_c"], ["target"]):
        return next((label for label in labels if label in LIMIT_FIELDS), "target")
    return labels[0] if labels else ""


def is_temperature(number: Span, clause: Clause) -> bool:
    setting = find_setting(number, clause)
    is_in_range = (
        find_range_end(number) is not None or find_range_end(number.previous.previous) is number
    )
    return (
        bool(number.label) or setting in (*LIMIT_FIELDS, "target") or (is_in_range and not setting)
    )


def take_temperatures(clause: Clause, state: SentenceState, tank_name: str) -> Fields:
    numbers = clause.consume_spans(
        span
        for span in clause.find_spans(Kind.NUMBER, "", *TEMPERATURE_UNITS)
        if is_temperature(span, clause)
    )
    unit = next((span.label for span in numbers if span.label in ("C", "F")), "")
    names = [LIMIT_FIELDS.get(find_setting(number, clause), "") for number in numbers]
    if len(numbers) == 2 and set(names) != set(LIMIT_FIELDS.values()):
        names = list(LIMIT_FIELDS.values())
    if "" in names or len(names) > 2:
        raise ClarificationError("missing_range", tank=tank_name)
    limits = {
        name: convert_to_celsius(
            number.value, number.label if number.label in ("C", "F") else unit, state
        )
        for name, number in zip(names, numbers, strict=True)
    }
    if len(limits) == 2 and limits["temp_min_c"] > limits["temp_max_c"]:
        raise ClarificationError("reversed_range")
    return dict(limits)


def take_capacity(clause: Clause, state: SentenceState) -> Fields:
    numbers = clause.find_spans(Kind.NUMBER, *VOLUME_UNITS) or [
        span
        for span in clause.find_spans(Kind.NUMBER, "")
        if find_setting(span, clause) == "capacity"
    ]
    if not numbers:
        return {}
    number = clause.consume_spans(numbers[:1])[0]
    if number.label == "imperial_gallon":
        raise ClarificationError("imperial_gallons")
    unit = number.label or state.catalog.context.capacity_unit
    if number.value * (LITERS_PER_US_GALLON if unit == "USgal" else 1) > MAX_CAPACITY_LITERS:
        raise ClarificationError("value_out_of_range", field="capacity")
    return {"capacity_value": number.value, "capacity_unit": unit}


def take_lighting(clause: Clause) -> Fields:
    fields: Fields = {}
    for light_type in clause.take_spans(Kind.LIGHT_TYPE):
        if light_type.get_preposition() != "from":
            fields["lighting_type"] = light_type.label
    for number in clause.consume_spans(clause.find_spans(Kind.NUMBER, "watt")[:1]):
        fields["lighting_watts"] = number.value
    for number in clause.find_spans(Kind.NUMBER, "", "hour"):
        setting = find_setting(number, clause)
        if has_word(clause.spans, "wattage") and not number.label:
            fields["lighting_watts"] = clause.consume_spans([number])[0].value
        elif (number.label == "hour" or setting == "photoperiod") and "photoperiod_h" not in fields:
            fields["photoperiod_h"] = clause.consume_spans([number])[0].value
    if len(clause.find_spans(Kind.TIME, "clock")) == 2 and "photoperiod_h" not in fields:
        switch_on, switch_off, *_ = take_clocks(clause)
        fields["photoperiod_h"] = (
            switch_off.hour - switch_on.hour + (switch_off.minute - switch_on.minute) / 60
        ) % 24
    return fields


def take_room(clause: Clause, state: SentenceState) -> Fields:
    """Consume the room that the tank goes to, unlike that of "all tanks in the shed to 8 hours"."""
    rooms = [span for span in clause.find_spans(Kind.ROOM) if span.get_preposition() != "from"]
    destinations = [span for span in rooms if span.get_preposition() == "to"]
    has_other_change = has_any_kind(clause.spans, Kind.NUMBER, Kind.TEXT, Kind.LIGHT_TYPE)
    is_placed = clause.has_span(Kind.TANK) and has_any_kind(clause.spans, Kind.MOVE, Kind.COPULA)
    destinations = destinations or (rooms if is_placed or not has_other_change else [])
    clause.consume_spans(destinations[-1:])
    return {"room_id": resolve_room(destinations[-1], state)} if destinations else {}


def discard_old_values(clause: Clause) -> None:
    """Consume the 8 of "from 8 to 10 hours", and give the 10 its unit."""
    for number in clause.find_spans(Kind.NUMBER):
        is_range = number.label in ("", *TEMPERATURE_UNITS) and find_setting(number, clause) in (
            "target",
            "",
        )
        if number.get_preposition() == "from" and not is_range:
            clause.consume_spans([number])
            new_value = number.following.following
            if new_value.matches(Kind.NUMBER, ""):
                new_value.label = number.label


def check_is_existing_tank(clause: Clause) -> None:
    if clause.has_span(Kind.TANK):
        return
    if clause.has_span(Kind.RENAME, "verb") and has_any_kind(clause.spans, Kind.ROOM, Kind.GROUP):
        raise ClarificationError("unsupported_rename")
    if (
        clause.has_span(Kind.ADD)
        and clause.has_span(Kind.TANK_NOUN, "generic")
        and not clause.has_span(Kind.QUANTIFIER)
    ):
        raise ClarificationError("unsupported_new_tank")


def build_tank_update(clause: Clause, state: SentenceState) -> list[Operation]:
    check_is_existing_tank(clause)
    check_not_future(clause, state.catalog.now)
    fields = take_room(clause, state)
    tank_ids = take_tank_ids(clause, state)
    clause.consume_spans(
        span for span in clause.find_spans(Kind.ROOM) if span.get_preposition() == "from"
    )
    tank_name = state.get_tank_name(tank_ids[0])
    names = [format_name(span.text) for span in clause.take_spans(Kind.TEXT, "tank")]
    if names or clause.has_span(Kind.RENAME, "verb"):
        if len(names) != 1 or not names[0] or len(tank_ids) > 1:
            raise ClarificationError("missing_tank_name", tank=tank_name)
        fields["name"] = names[0]
    discard_old_values(clause)
    fields |= (
        take_capacity(clause, state)
        | take_lighting(clause)
        | take_temperatures(clause, state, tank_name)
    )
    for reading in clause.find_spans(Kind.READING, "ph", *NITROGEN_READINGS):
        raise state.create_unclear_error(reading)
    if not fields:
        code = "missing_room" if clause.has_span(Kind.MOVE) else "missing_setting"
        raise ClarificationError(code, tank=tank_name)
    return [UpdateTankOp.model_validate(fields | {"tank_id": tank_id}) for tank_id in tank_ids]
