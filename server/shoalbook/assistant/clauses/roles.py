"""Finds the role that a tank or a number plays in its clause."""

from shoalbook.assistant.spans import (
    FISH_NOUNS,
    TEMPERATURE_UNITS,
    Kind,
    Span,
    has_span,
    select_spans,
)

CAPTURE_VERB_STEMS = ("net", "pull", "catch", "caught", "scoop", "fished")
RANGE_LINKS = ("-", "to", "/", "through")
MAX_PARENT_COUNT = 4


def is_placement(tank: Span, spans: list[Span]) -> bool:
    """Return whether "in <tank>" says where fish were put and not where they were."""
    verbs = [
        span for span in spans if span.kind is Kind.MOVE or span.text in ("now", "added", "add")
    ]
    if all(verb.text.startswith(CAPTURE_VERB_STEMS) for verb in verbs):
        return False
    # "Switch 2 males in A1 to female" changes a gender.
    if any(span.get_preposition() in ("to", "as") for span in select_spans(spans, Kind.SEX)):
        return False
    before = tank.find_previous(Kind.ARTICLE, Kind.PREPOSITION, Kind.FILLER)
    is_only_tank = len(select_spans(spans, Kind.TANK)) == 1
    if is_only_tank and before.kind is Kind.GROUP and has_span(verbs, Kind.MOVE, "verb"):
        return False
    return before.kind is Kind.COPULA or verbs[0].start < tank.start


def find_destinations(spans: list[Span]) -> list[Span]:
    """Return the tanks that fish go to: those after "to", or else the one after "put … in"."""
    tanks = select_spans(spans, Kind.TANK)
    explicit = [tank for tank in tanks if tank.get_preposition() == "to"]
    located = [tank for tank in tanks if tank.get_preposition() in ("in", "on", "with")]
    if explicit or not located:
        return explicit
    has_source = any(tank.get_preposition() == "from" for tank in tanks)
    return located[-1:] if has_source or is_placement(located[-1], spans) else []


def find_range_end(number: Span) -> Span | None:
    """Return the second number of "24-26", "24 to 26" or "between 24 and 26"."""
    link, end = number.following, number.following.following
    is_linked = link.text in RANGE_LINKS or (
        link.text == "and" and number.previous.text == "between"
    )
    are_temperatures = all(
        span.matches(Kind.NUMBER, "", *TEMPERATURE_UNITS) for span in (number, end)
    )
    return end if is_linked and are_temperatures else None


def is_price(number: Span) -> bool:
    if number.label == "money" or number.following.kind is Kind.RATE:
        return True
    is_count = number.following.kind in FISH_NOUNS or number.following.text == "of"
    return not number.label and number.get_preposition() in ("for", "at") and not is_count


def find_prices(spans: list[Span]) -> list[Span]:
    return [number for number in select_spans(spans, Kind.NUMBER) if is_price(number)]


def is_parent_count(number: Span) -> bool:
    """Return whether the number counts parents, as in "one of the females dropped 20 fry"."""
    noun = number.find_following(Kind.ARTICLE, Kind.PREPOSITION, Kind.WORD)
    head = noun.following if noun.kind is Kind.GROUP else noun
    is_offspring = head.kind is Kind.AGE or head.text in ("eggs", "egg")
    is_object = number.find_previous(Kind.FILLER).kind in (Kind.COUNTING, Kind.EVENT)
    if noun.kind not in (Kind.SEX, Kind.SET, Kind.GROUP) or is_offspring or is_object:
        return False
    return number.following.text == "of" or number.value <= MAX_PARENT_COUNT
