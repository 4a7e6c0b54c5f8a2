"""Builds `addLog`, for maintenance and for notes."""

from shoalbook.assistant.builders.references import (
    resolve_group,
    take_named_tank_ids,
    take_tank_ids,
)
from shoalbook.assistant.builders.state import SentenceState, take_record_time
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.operations import AddLogOp, Operation, UpdateTankOp
from shoalbook.assistant.questions import ClarificationError, format_choices
from shoalbook.assistant.spans import (
    DELIMITERS,
    TEMPERATURE_UNITS,
    VOLUME_UNITS,
    Kind,
    Span,
    has_any_kind,
)

NITROGEN_READINGS = ("ammonia_ppm", "nitrite_ppm", "nitrate_ppm")
READING_UNITS = {"ph": ("",), "temp_c": ("", *TEMPERATURE_UNITS)}


def convert_to_celsius(value: float, unit: str, state: SentenceState) -> float:
    is_fahrenheit = (unit if unit in ("C", "F") else state.catalog.context.temperature_unit) == "F"
    return round((value - 32) * 5 / 9 if is_fahrenheit else value, 1)


def accepts_number(label: Span, number: Span) -> bool:
    return number.kind is Kind.NUMBER and number.label in READING_UNITS.get(
        label.label, ("", "ppm")
    )


def pair_readings(items: list[Span]) -> list[tuple[Span, Span]]:
    """Pair labels with numbers: "pH 7", "20 ppm nitrate", "ammonia and nitrite 0"."""
    pairs: list[tuple[Span, Span]] = []
    index = 0
    while index < len(items):
        item = items[index]
        if item.kind is Kind.NUMBER:
            label = item.find_following(Kind.PREPOSITION, Kind.ARTICLE)
            index += 1
            while label.kind is Kind.READING and label in items and accepts_number(label, item):
                pairs.append((label, item))
                index += 1
                link = label.following
                label = link.following if link.text in ("and", "or", "/", "&") else link
                if (
                    link is label
                    or label.find_following(Kind.COPULA, Kind.PREPOSITION, Kind.FILLER).kind
                    is Kind.NUMBER
                ):
                    break
            continue
        end = index
        while end < len(items) and items[end].kind is Kind.READING:
            end += 1
        labels = items[index:end]
        numbers = items[end : end + len(labels)]
        if (
            len(labels) > 1
            and len(numbers) == len(labels)
            and all(map(accepts_number, labels, numbers))
        ):
            pairs += zip(labels, numbers, strict=True)
            end += len(labels)
        elif numbers and accepts_number(labels[-1], numbers[0]):
            listed = [
                label
                for label in labels
                if label is labels[-1]
                or label.find_following(Kind.CONJUNCTION, Kind.COMMA).kind is Kind.READING
            ]
            pairs += [(label, numbers[0]) for label in listed]
            end += 1
        index = end
    return pairs


def take_readings(clause: Clause, state: SentenceState) -> dict[str, float]:
    numbers = clause.find(Kind.NUMBER, "", "ppm", *TEMPERATURE_UNITS)
    # In "from 40 to 10", only the second number is the reading.
    earlier = clause.consume(
        span for span in numbers if span.get_preposition() == "from" and len(numbers) > 1
    )
    items = [
        span
        for span in clause.spans
        if span.kind is Kind.READING
        or (
            (
                span in numbers
                and span not in earlier
                and span.following.kind is not Kind.WATER_CHANGE
            )
            or (span in numbers and span.previous.kind is Kind.READING)
        )
    ]
    pairs = [(label.label, number) for label, number in pair_readings(items)]
    clause.consume(number for _, number in pairs)
    pairs += [("temp_c", number) for number in clause.take(Kind.NUMBER, *TEMPERATURE_UNITS)]
    unlabelled = clause.find(Kind.NUMBER, "", "ppm")
    if len(unlabelled) == len(NITROGEN_READINGS) and all(
        span.following.text == "/" for span in unlabelled[:-1]
    ):
        pairs += zip(NITROGEN_READINGS, clause.consume(unlabelled), strict=True)
    readings: dict[str, float] = {}
    for name, number in pairs:
        value = (
            convert_to_celsius(number.value, number.label, state)
            if name == "temp_c"
            else number.value
        )
        if readings.setdefault(name, value) != value:
            raise state.create_unclear_error(number)
    return readings


def take_water_change_percent(clause: Clause) -> float | None:
    is_water_change = has_any_kind(clause.spans, Kind.WATER_CHANGE, Kind.REPLACE) or any(
        span.text == "water" for span in clause.spans
    )
    if percentages := clause.find(Kind.NUMBER, "percent"):
        return clause.consume(percentages[:1])[0].value
    if not is_water_change:
        return None
    fractions = [
        span
        for span in clause.take(Kind.FRACTION)
        if span.find_following(Kind.PREPOSITION, Kind.ARTICLE).kind
        not in (Kind.EQUIPMENT, Kind.WORD)
        or span.find_following(Kind.PREPOSITION, Kind.ARTICLE).text == "water"
    ]
    if fractions:
        return round(float(fractions[0].label) * 100)
    numbers = [
        span
        for span in clause.find(Kind.NUMBER, "")
        if span.following.kind
        not in (Kind.WORD, Kind.EQUIPMENT, Kind.GROUP, Kind.TANK_NOUN, Kind.SEX)
    ]
    if len(numbers) == 1 and clause.has(Kind.WATER_CHANGE) and numbers[0].value >= 5:
        return clause.consume(numbers)[0].value
    is_complete = any(
        (
            span.text in ("full", "complete", "total")
            and span.following.kind in (Kind.WATER_CHANGE, Kind.REPLACE)
        )
        or (
            span.text == "all"
            and span.find_following(Kind.ARTICLE, Kind.PREPOSITION).text == "water"
        )
        for span in clause.spans
    )
    return 100 if is_complete else None


def build_maintenance(clause: Clause, state: SentenceState) -> list[Operation]:
    tank_ids = take_tank_ids(clause, state)
    values: dict[str, object] = dict(take_readings(clause, state))
    date = take_record_time(clause, state)
    percent = take_water_change_percent(clause)
    has_details = has_any_kind(clause.spans, Kind.CARE, Kind.EQUIPMENT) or bool(
        clause.take(Kind.NUMBER, "hour", *VOLUME_UNITS)
    )
    clause.consume(
        span
        for span in clause.find(Kind.NUMBER, "")
        if span.find_following(Kind.WORD).kind is Kind.EQUIPMENT
    )
    is_activity = (
        has_details
        or percent is not None
        or has_any_kind(clause.spans, Kind.WATER_CHANGE, Kind.REPLACE)
    )
    unread = [span for span in clause.find(Kind.READING) if span.label not in values]
    is_remark = all(
        span.find_following(Kind.PREPOSITION, Kind.TANK, Kind.ARTICLE).kind
        not in DELIMITERS | {Kind.NUMBER}
        for span in unread
    )
    if unread and not (
        is_remark and (values or percent is not None or clause.has(Kind.WATER_CHANGE))
    ):
        raise ClarificationError("missing_reading", text=state.get_source_text(unread[:1]))
    if not values and not is_activity:
        raise ClarificationError("missing_activity", tank=state.get_tank_name(tank_ids[0]))
    is_described = has_details and not (
        values
        and all(span.label == "test" for span in clause.find(Kind.CARE))
        and not clause.has(Kind.EQUIPMENT)
    )
    text = (
        state.get_source_text(sorted(clause.spans, key=lambda span: span.start))
        if is_described
        else "Water change"
        if percent is None and is_activity and not has_details
        else ""
    )
    values |= {
        "type": "maintenance",
        "date": date,
        "text": text[:1].upper() + text[1:],
        "water_change_pct": percent,
    }
    return [AddLogOp.model_validate(values | {"tank_id": tank_id}) for tank_id in tank_ids]


def build_note(clause: Clause, state: SentenceState) -> list[Operation]:
    texts = clause.take(Kind.TEXT, "note")
    if clause.has(Kind.DELETE) or not texts:
        raise ClarificationError(
            "unsupported_deletion" if clause.has(Kind.DELETE) else "missing_note"
        )
    body = texts[0]
    tank_ids = take_named_tank_ids(clause, state)
    if not tank_ids and len(body.related_ids) > 1:
        raise ClarificationError(
            "ambiguous_tank",
            choices=format_choices([state.get_tank_name(tank_id) for tank_id in body.related_ids]),
        )
    tank_ids = tank_ids or list(body.related_ids)
    if not tank_ids and body.ids and not state.last_tank_ids and not clause.has(Kind.GROUP):
        tank_ids = [state.get_tank_id(resolve_group(body, clause, state, []))]
    state.last_tank_ids = tank_ids = tank_ids or take_tank_ids(clause, state)
    clause.take(Kind.GROUP)
    if not body.text:
        raise ClarificationError("missing_note")
    text = body.text[0].upper() + body.text[1:]
    # "The tank's notes" are its notes field; "a note" is an entry in its log.
    if any(span.text == "notes" for span in clause.spans) and not clause.has(Kind.LOG):
        return [UpdateTankOp(tank_id=tank_id, notes=text) for tank_id in tank_ids]
    date = take_record_time(clause, state)
    return [AddLogOp(tank_id=tank_id, type="note", date=date, text=text) for tank_id in tank_ids]
