"""Resolves numbers whose meaning depends on their neighbours."""

from dataclasses import replace

from shoalbook.assistant.spans import (
    DELIMITERS,
    FISH_NOUNS,
    NAMES,
    VOLUME_UNITS,
    Kind,
    Span,
    get_segment_after,
    get_segment_before,
    has_any_kind,
    has_span,
    link_spans,
)

MIN_FAHRENHEIT = 45
# A lower number with no label could be a pH.
MIN_IMPLIED_TEMPERATURE = 15
# What dictation writes for a count.
NUMBER_HOMOPHONES = {"to": 2, "too": 2, "for": 4, "won": 1, "ate": 8}
SINGLE_CURRENCY_UNITS = ("buck", "dollar", "quid", "pound", "euro")
ESTIMATE_WORDS = ("maybe", "probably", "perhaps", "almost", "nearly", "at least", "i think")
# A number after one of these identifies it: "cave 2".
NUMBERED_NOUNS = (
    "cave",
    "cone",
    "mop",
    "pot",
    "day",
    "week",
    "batch",
    "bag",
    "lot",
    "box",
    "order",
    "invoice",
    "table",
)
NITROGEN_READINGS = ("ammonia_ppm", "nitrite_ppm", "nitrate_ppm")


def is_fahrenheit(number: Span) -> bool:
    is_in_gender_list = number.find_previous(Kind.COMMA, Kind.CONJUNCTION).kind is Kind.SEX
    if number.following.kind in FISH_NOUNS or is_in_gender_list:
        return False
    is_labelled = number.find_previous(Kind.PREPOSITION).kind in (Kind.READING, Kind.SETTING)
    return is_labelled or number.value >= MIN_FAHRENHEIT


def split_gender_letter(span: Span) -> list[Span]:
    """Read "4f" as four females and "3u" as three unsexed fish; "82f" stays a temperature."""
    is_female = (
        span.matches(Kind.NUMBER, "F")
        and span.text.split()[1:] == ["f"]
        and not is_fahrenheit(span)
    )
    if not is_female and not span.matches(Kind.NUMBER, "unsexed"):
        return [span]
    gender = Span(
        Kind.SEX, span.end - 1, span.end, span.text[-1], "female" if is_female else "unsexed"
    )
    return [replace(span, label="", end=gender.start), gender]


def convert_word_to_number(span: Span) -> Span:
    """Read "sold for guppies", "a buck" and "no ammonia" as numbers."""
    previous, following = span.previous, span.following
    is_object = (
        previous.kind in (Kind.SELL, Kind.MOVE)
        and previous.label == "verb"
        and previous.previous.kind not in FISH_NOUNS
    )
    if span.text in NUMBER_HOMOPHONES and is_object and following.kind in FISH_NOUNS:
        return replace(span, kind=Kind.NUMBER, label="", value=NUMBER_HOMOPHONES[span.text])
    if span.text == "a" and following.text in SINGLE_CURRENCY_UNITS:
        return replace(span, kind=Kind.NUMBER, label="money", value=1)
    is_before_reading = span.text == "no" and following.matches(Kind.READING, *NITROGEN_READINGS)
    is_after_reading = (
        span.text in ("none", "undetectable")
        and span.find_previous(Kind.COPULA).kind is Kind.READING
    )
    if is_before_reading or is_after_reading:
        return replace(span, kind=Kind.NUMBER, label="ppm", value=0)
    return span


def is_implied_temperature(span: Span) -> bool:
    """Return whether a number is the temperature of "the hatchery is sitting at 82"."""
    before = get_segment_before(span)
    is_state = (
        span.previous.text == "at" and has_span(before, Kind.TANK) and has_span(before, Kind.COPULA)
    )
    has_label = has_any_kind(span.iterate_previous(), Kind.READING, Kind.SETTING, *FISH_NOUNS)
    is_last = span.following.kind in (*DELIMITERS, Kind.TIME, Kind.FILLER)
    return (
        span.matches(Kind.NUMBER, "")
        and is_state
        and is_last
        and not has_label
        and span.value >= MIN_IMPLIED_TEMPERATURE
    )


def is_exception_marker(span: Span) -> bool:
    """Return whether "but" means "except": "every tank but the hospital"."""
    if span.text != "but" or not has_span(get_segment_before(span), Kind.QUANTIFIER, "all"):
        return False
    has_verb = has_any_kind(
        get_segment_after(span), Kind.COPULA, Kind.NEGATION, Kind.PLAN, Kind.WORD
    )
    return (
        span.find_following(Kind.ARTICLE).kind in (Kind.TANK, Kind.NUMBER, Kind.SEX)
        and not has_verb
    )


def relabel_span(span: Span) -> Span:
    following = span.following
    if span.text == "or" and following.kind is Kind.READING:
        return replace(span, kind=Kind.CONJUNCTION, label="and")
    is_record_noun = span.find_following(Kind.ADD, Kind.FILLER).kind in (
        Kind.NOTE,
        Kind.PHOTO,
        Kind.REMIND,
    )
    if (
        span.text == "1"
        and is_record_noun
        and span.previous.kind in (Kind.ADD, Kind.SETTING, Kind.MOVE, Kind.LOG)
    ):
        return replace(span, kind=Kind.ARTICLE, label="a")
    if span.text == "since" and following.matches(Kind.TIME, "day"):
        return replace(span, kind=Kind.PREPOSITION, label="on")
    if is_exception_marker(span):
        return replace(span, kind=Kind.QUANTIFIER, label="except")
    if span.matches(Kind.NUMBER, "C") and following.kind is Kind.RATE:
        return replace(span, label="cents")
    if is_implied_temperature(span):
        return replace(span, label="degrees")
    is_signed = (
        span.previous.text == "-"
        and span.previous.end == span.start
        and span.previous.previous.end < span.previous.start
    )
    if span.kind is Kind.NUMBER and is_signed and span.previous.previous.kind not in NAMES:
        return replace(span, kind=Kind.DOUBT, label="retraction")
    is_identifier = (
        span.previous.text in NUMBERED_NOUNS and span.previous.previous.kind is not Kind.ARTICLE
    )
    if (
        span.matches(Kind.NUMBER, "")
        and is_identifier
        and following.kind not in (*FISH_NOUNS, Kind.EVENT)
    ):
        return replace(span, label="other")
    # A count of eggs or fry is an estimate anyway, so "maybe 50" is no doubt.
    is_estimate = (
        span.text in ESTIMATE_WORDS and span.find_following(Kind.FILLER).kind is Kind.NUMBER
    )
    if is_estimate and (
        has_any_kind(span.iterate_previous(), Kind.EVENT, Kind.COUNTING)
        or has_span(get_segment_after(span), Kind.AGE, "fry")
    ):
        return replace(span, kind=Kind.FILLER)
    return span


def merge_amount(left: Span, right: Span) -> Span | None:
    """Merge a spoken amount: "twelve dollars fifty", "two fifty each", "one twenty"."""
    if not (left.kind is right.kind is Kind.NUMBER and 10 <= right.value < 100):
        return None
    if right.following.kind in FISH_NOUNS or left.value % 1:
        return None
    with_cents = replace(left, end=right.end, label="money", value=left.value + right.value / 100)
    if left.label == "money":
        return (
            with_cents
            if right.label == "cents" or (right.is_spelled_number and not right.label)
            else None
        )
    if left.label or not (left.is_spelled_number and right.is_spelled_number):
        return None
    if right.label in ("", "money") and right.following.matches(Kind.RATE, "each"):
        return with_cents
    is_hundreds = right.label in ("money", *VOLUME_UNITS) or (
        not right.label and left.previous.text == "for"
    )
    if is_hundreds and left.value < 10 and left.previous.kind is not Kind.TANK_NOUN:
        return replace(right, start=left.start, value=left.value * 100 + right.value)
    return None


def refine_measurements(spans: list[Span]) -> list[Span]:
    converted = [relabel_span(convert_word_to_number(span)) for span in spans]
    parts = link_spans([part for span in converted for part in split_gender_letter(span)])
    merged: list[Span] = []
    for span in parts:
        is_cents = span.matches(Kind.NUMBER, "cents")
        if is_cents and span.previous.text == "and" and span.previous.previous.label == "money":
            merged.pop()
        if merged and (amount := merge_amount(merged[-1], span)):
            merged[-1] = amount
        else:
            merged.append(
                replace(span, label="money", value=span.value / 100) if is_cents else span
            )
    return link_spans(merged)
