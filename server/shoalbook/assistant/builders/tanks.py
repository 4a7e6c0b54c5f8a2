"""Builds `updateTank` and `createRoom`."""

from shoalbook.assistant.builders.logs import convert_to_celsius
from shoalbook.assistant.builders.references import take_tank_ids
from shoalbook.assistant.builders.state import SentenceState, take_clocks
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.clauses.roles import find_range_end
from shoalbook.assistant.operations import CreateRoomOp, Operation, UpdateTankOp
from shoalbook.assistant.questions import ClarificationError, format_choices
from shoalbook.assistant.spans import TEMPERATURE_UNITS, VOLUME_UNITS, Kind, Span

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
    names = [format_name(span.text) for span in clause.take(Kind.TEXT, "room")]
    existing_names = {room.name.casefold() for room in state.catalog.rooms.values()}
    for name in names:
        if not name:
            raise ClarificationError("missing_room_name")
        if name.casefold() in existing_names:
            raise ClarificationError("duplicate_room", room=name)
    clause.take(Kind.GROUP)
    clause.take(Kind.ROOM)
    clause.consume(span for span in clause.find(Kind.NUMBER, "") if span.value in (1, len(names)))
    state.last_tank_ids = []
    return [CreateRoomOp(name=name) for name in names]


def find_setting(number: Span, clause: Clause) -> str:
    """Return the number's setting: the keyword right after it, or else the last before it."""
    following = number.following
    if (
        following.matches(Kind.SETTING, "minimum", "maximum")
        and following.find_following(Kind.PREPOSITION, Kind.READING, Kind.COMMA).kind
        is not Kind.NUMBER
    ) or (
        following.matches(Kind.SETTING, "minimum", "maximum")
        and not any(
            span.label in LIMIT_FIELDS
            and span.start < number.start
            and span.previous.kind is not Kind.NUMBER
            for span in clause.spans
        )
    ):
        return following.label
    preceding = clause.spans[: clause.spans.index(number)][::-1]
    labels = [
        LIMIT_WORDS.get(span.text, span.label)
        for span in preceding
        if (span.kind in (Kind.SETTING, Kind.READING) and span.label != "set")
        or span.text in LIMIT_WORDS
    ]
    if labels[:1] in (["temp_c"], ["target"]):
        return next((label for label in labels if label in LIMIT_FIELDS), "target")
    return labels[0] if labels else ""


def take_temperatures(clause: Clause, state: SentenceState, tank_name: str) -> Fields:
    numbers = [
        span
        for span in clause.find(Kind.NUMBER, "", *TEMPERATURE_UNITS)
        if span.label
        or find_setting(span, clause) in (*LIMIT_FIELDS, "target")
        or find_range_end(span)
        or find_range_end(span.previous.previous) is span
    ]
    numbers = [
        span
        for span in numbers
        if span.label or find_setting(span, clause) not in ("capacity", "lighting", "photoperiod")
    ]
    unit = next((span.label for span in numbers if span.label in ("C", "F")), "")
    limits: dict[str, float] = {}
    for number in clause.consume(numbers):
        setting = find_setting(number, clause)
        value = convert_to_celsius(
            number.value, number.label if number.label in ("C", "F") else unit, state
        )
        if setting in LIMIT_FIELDS and not (
            len(numbers) == 2
            and clause.has(Kind.SETTING, "minimum")
            and clause.has(Kind.SETTING, "maximum")
            and find_setting(numbers[0], clause) == find_setting(numbers[1], clause)
        ):
            limits[LIMIT_FIELDS[setting]] = value
        elif len(numbers) == 2:
            limits["temp_min_c" if number is numbers[0] else "temp_max_c"] = value
        else:
            raise ClarificationError("missing_range", tank=tank_name)
    if limits.get("temp_min_c", float("-inf")) > limits.get("temp_max_c", float("inf")):
        raise ClarificationError("reversed_range")
    return dict(limits)


def take_capacity(clause: Clause, state: SentenceState) -> Fields:
    numbers = clause.find(Kind.NUMBER, *VOLUME_UNITS) or [
        span for span in clause.find(Kind.NUMBER, "") if find_setting(span, clause) == "capacity"
    ]
    if not numbers:
        return {}
    number = clause.consume(numbers[:1])[0]
    if number.label == "imperial_gallon":
        raise ClarificationError("imperial_gallons")
    unit = number.label or state.catalog.context.capacity_unit
    if number.value * (LITERS_PER_US_GALLON if unit == "USgal" else 1) > MAX_CAPACITY_LITERS:
        raise ClarificationError("value_out_of_range", field="capacity")
    return {"capacity_value": number.value, "capacity_unit": unit}


def take_lighting(clause: Clause) -> Fields:
    fields: Fields = {}
    for light_type in clause.take(Kind.LIGHT_TYPE):
        if light_type.get_preposition() != "from":
            fields["lighting_type"] = light_type.label
    for number in clause.consume(clause.find(Kind.NUMBER, "watt")[:1]):
        fields["lighting_watts"] = number.value
    for number in clause.find(Kind.NUMBER, "", "hour"):
        setting = find_setting(number, clause)
        if any(span.text == "wattage" for span in clause.spans) and not number.label:
            fields["lighting_watts"] = clause.consume([number])[0].value
        elif (number.label == "hour" or setting == "photoperiod") and "photoperiod_h" not in fields:
            fields["photoperiod_h"] = clause.consume([number])[0].value
    if len(clause.find(Kind.TIME, "clock")) == 2 and "photoperiod_h" not in fields:
        switch_on, switch_off, *_ = take_clocks(clause, accepts_bare_hour=False)
        fields["photoperiod_h"] = (
            switch_off.hour - switch_on.hour + (switch_off.minute - switch_on.minute) / 60
        ) % 24
    return fields


def take_room(clause: Clause, state: SentenceState) -> Fields:
    rooms = [span for span in clause.take(Kind.ROOM) if span.get_preposition() != "from"]
    if rooms and len(rooms[-1].ids) > 1:
        raise ClarificationError(
            "ambiguous_room",
            choices=format_choices(
                [state.catalog.rooms[room_id].name for room_id in rooms[-1].ids]
            ),
        )
    return {"room_id": rooms[-1].ids[0]} if rooms else {}


def discard_old_values(clause: Clause) -> None:
    """Consume the 8 of "from 8 to 10 hours" and the 20 of "29 gallons, not 20"."""
    for number in clause.find(Kind.NUMBER):
        is_range = number.label in ("", *TEMPERATURE_UNITS) and find_setting(number, clause) in (
            "target",
            "",
        )
        if number.get_preposition() == "from" and not is_range:
            clause.consume([number])
            new_value = number.following.following
            if new_value.matches(Kind.NUMBER, ""):
                new_value.label = number.label


def build_tank_update(clause: Clause, state: SentenceState) -> list[Operation]:
    if (
        clause.has(Kind.RENAME, "verb")
        and not clause.has(Kind.TANK)
        and not clause.has(Kind.PRONOUN)
    ):
        raise ClarificationError(
            "unsupported_rename"
            if clause.has(Kind.ROOM) or clause.has(Kind.GROUP)
            else "missing_tank"
        )
    is_new_tank = any(
        span.find_following(Kind.ARTICLE, Kind.ADD, Kind.NUMBER, Kind.WORD).matches(
            Kind.TANK_NOUN, "generic"
        )
        for span in clause.find(Kind.ADD)
    )
    if is_new_tank and not clause.has(Kind.TANK):
        raise ClarificationError("unsupported_new_tank")
    is_relocation = not clause.has(Kind.NUMBER) and not clause.has(Kind.TEXT)
    destinations = [span for span in clause.find(Kind.ROOM) if span.get_preposition() == "to"] or (
        clause.find(Kind.ROOM)[-1:]
        if is_relocation or clause.has(Kind.MOVE) or clause.has(Kind.COPULA)
        else []
    )
    fields = take_room(Clause(clause.intent, clause.consume(destinations)), state)
    tank_ids = take_tank_ids(clause, state)
    clause.consume(span for span in clause.find(Kind.ROOM) if span.get_preposition() == "from")
    fields |= take_room(clause, state)
    tank_name = state.get_tank_name(tank_ids[0])
    for text in clause.take(Kind.TEXT, "tank"):
        if not text.text or len(tank_ids) > 1:
            raise ClarificationError("missing_tank_name", tank=tank_name)
        fields["name"] = format_name(text.text)
    discard_old_values(clause)
    fields |= (
        take_capacity(clause, state)
        | take_lighting(clause)
        | take_temperatures(clause, state, tank_name)
    )
    unset = [span for span in clause.find(Kind.READING) if span.label != "temp_c"]
    if unset:
        raise state.create_unclear_error(unset[0])
    if not fields:
        raise ClarificationError("missing_setting", tank=tank_name)
    if any(
        span.time.past_date and span.time.past_date > state.catalog.now.date()
        for span in clause.take(Kind.TIME)
    ):
        raise ClarificationError("is_future")
    return [UpdateTankOp.model_validate(fields | {"tank_id": tank_id}) for tank_id in tank_ids]
