"""Pairs the labels of water readings with their numbers."""

from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.recognition.measurements import NITROGEN_READINGS
from shoalbook.assistant.spans import TEMPERATURE_UNITS, Kind, Span, select_spans, take_until

READING_UNITS = {"ph": ("",), "temp_c": ("", *TEMPERATURE_UNITS)}
LIST_WORDS = ("and", "or", "/", "&")

Pairs = list[tuple[Span, Span]]


def convert_to_celsius(value: float, unit: str, state: SentenceState) -> float:
    is_fahrenheit = (unit if unit in ("C", "F") else state.catalog.context.temperature_unit) == "F"
    return round((value - 32) * 5 / 9 if is_fahrenheit else value, 1)


def accepts_number(label: Span, number: Span) -> bool:
    is_pair = label.kind is Kind.READING and number.kind is Kind.NUMBER
    return is_pair and number.label in READING_UNITS.get(label.label, ("", "ppm"))


def pair_leading_number(number: Span) -> Pairs:
    """Pair "20 ppm nitrate" or "0 ammonia and nitrite"."""
    label = number.find_following(Kind.PREPOSITION, Kind.ARTICLE)
    pairs: Pairs = []
    while accepts_number(label, number):
        pairs.append((label, number))
        link, label = label.following, label.following.following
        has_own_number = (
            label.find_following(Kind.COPULA, Kind.PREPOSITION, Kind.FILLER).kind is Kind.NUMBER
        )
        if link.text not in LIST_WORDS or has_own_number:
            break
    return pairs


def pair_leading_labels(labels: list[Span], numbers: list[Span]) -> Pairs:
    """Pair "pH 7", "ammonia and nitrite 0" or "ammonia/nitrite/nitrate 0/0/20"."""
    if len(numbers) == len(labels) and all(map(accepts_number, labels, numbers)):
        return list(zip(labels, numbers, strict=True))
    if not numbers or not accepts_number(labels[-1], numbers[0]):
        return []
    listed = [
        label
        for label in labels[:-1]
        if label.find_following(Kind.CONJUNCTION, Kind.COMMA).kind is Kind.READING
    ]
    return [(label, numbers[0]) for label in (*listed, labels[-1])]


def pair_readings(items: list[Span]) -> Pairs:
    """Pair a sequence of labels and numbers from left to right."""
    pairs: Pairs = []
    while items:
        labels = take_until(items, Kind.NUMBER)
        found = (
            pair_leading_labels(labels, items[len(labels) :][: len(labels)])
            if labels
            else pair_leading_number(items[0])
        )
        pairs += found
        used = {items[0], *labels, *(span for pair in found for span in pair)}
        items = [span for span in items if span not in used]
    return pairs


def take_readings(clause: Clause, state: SentenceState) -> dict[str, float]:
    """Return the readings by their field in `AddLogOp`."""
    numbers = clause.find_spans(Kind.NUMBER, "", "ppm", *TEMPERATURE_UNITS)
    # In "from 40 to 10", only the second number is the reading.
    clause.consume_spans(span for span in numbers[:-1] if span.get_preposition() == "from")
    percentages = [
        span
        for span in numbers
        if span.following.kind is Kind.WATER_CHANGE and span.previous.kind is not Kind.READING
    ]
    candidates = set(numbers) - clause.consumed - set(percentages)
    items = [span for span in clause.spans if span.kind is Kind.READING or span in candidates]
    pairs = [(label.label, number) for label, number in pair_readings(items)]
    clause.consume_spans(number for _, number in pairs)
    pairs += [("temp_c", number) for number in clause.take_spans(Kind.NUMBER, *TEMPERATURE_UNITS)]
    # One label and one number belong together in any order: "down to 58, temp wise".
    labels, spare = select_spans(items, Kind.READING), clause.find_spans(Kind.NUMBER, "", "ppm")
    is_only_pair = (
        not pairs and len(labels) == len(spare) == 1 and not clause.has_span(Kind.WATER_CHANGE)
    )
    if is_only_pair and accepts_number(labels[0], spare[0]):
        pairs.append((labels[0].label, clause.consume_spans(spare)[0]))
    # Keepers write ammonia, nitrite and nitrate as "0/0/20".
    unlabelled = clause.find_spans(Kind.NUMBER, "", "ppm")
    if [span.following.text == "/" for span in unlabelled] == [True, True, False]:
        pairs += zip(NITROGEN_READINGS, clause.consume_spans(unlabelled), strict=True)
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
