"""Resolves numbers whose meaning depends on their neighbours."""

from dataclasses import replace

from shoalbook.assistant.spans import FISH_NOUNS, Kind, Span, link_spans

MIN_FAHRENHEIT = 45
# What dictation writes for a count.
NUMBER_HOMOPHONES = {"to": 2, "too": 2, "for": 4, "won": 1, "ate": 8}


def split_gender_letter(span: Span) -> list[Span]:
    """Read "4f" as four females and "3u" as three unsexed fish; "82f" stays a temperature."""
    if span.matches(Kind.NUMBER, "unsexed"):
        gender = "unsexed"
    elif span.matches(Kind.NUMBER, "F") and span.text.split()[1:] == ["f"]:
        is_beside_fish = (
            span.following.kind in FISH_NOUNS
            or span.find_previous(Kind.COMMA, Kind.CONJUNCTION).kind is Kind.SEX
        )
        is_temperature = span.value >= MIN_FAHRENHEIT or span.find_previous(
            Kind.PREPOSITION
        ).kind in (Kind.READING, Kind.SETTING)
        if is_temperature and not is_beside_fish:
            return [span]
        gender = "female"
    else:
        return [span]
    return [
        replace(span, label="", end=span.end - 1),
        Span(Kind.SEX, span.end - 1, span.end, span.text[-1], gender),
    ]


def convert_word(span: Span) -> Span:
    following = span.following
    is_object_of_verb = span.previous.matches(Kind.SELL, "verb") or span.previous.matches(
        Kind.MOVE, "verb"
    )
    is_misheard_count = (
        span.text in NUMBER_HOMOPHONES and is_object_of_verb and following.kind in FISH_NOUNS
    )
    if is_misheard_count and span.previous.previous.kind not in FISH_NOUNS:
        return replace(span, kind=Kind.NUMBER, label="", value=NUMBER_HOMOPHONES[span.text])
    if span.text == "a" and following.text in ("buck", "dollar", "quid", "pound", "euro"):
        return replace(span, kind=Kind.NUMBER, label="money", value=1)
    is_before_reading = span.text == "no" and following.matches(
        Kind.READING, "ammonia_ppm", "nitrite_ppm", "nitrate_ppm"
    )
    is_after_reading = (
        span.text in ("none", "undetectable")
        and span.find_previous(Kind.COPULA).kind is Kind.READING
    )
    if is_before_reading or is_after_reading:
        return replace(span, kind=Kind.NUMBER, label="ppm", value=0)
    if span.text == "or" and following.kind is Kind.READING:
        return replace(span, kind=Kind.CONJUNCTION, label="and")
    if span.matches(Kind.NUMBER, "C") and span.following.kind is Kind.RATE:
        return replace(span, label="cents")
    is_estimate = span.text in (
        "maybe",
        "probably",
        "perhaps",
        "almost",
        "nearly",
        "at least",
        "i think",
    )
    if (
        is_estimate
        and span.find_following(Kind.FILLER).kind is Kind.NUMBER
        and any(item.kind in (Kind.EVENT, Kind.COUNTING) for item in span.iterate_previous())
    ):
        return replace(span, kind=Kind.FILLER)
    return span


def merge_amount(left: Span, right: Span) -> Span | None:
    """Merge a spoken amount: "twelve dollars fifty", "two fifty each", "one twenty"."""
    if not (left.kind is right.kind is Kind.NUMBER and 10 <= right.value < 100):
        return None
    if right.following.kind in FISH_NOUNS or not float(left.value).is_integer():
        return None
    is_minor_units = right.label == "cents" or (right.is_spelled_number and not right.label)
    if left.label == "money" and is_minor_units:
        return replace(left, end=right.end, value=left.value + right.value / 100)
    is_spoken = left.is_spelled_number and right.is_spelled_number and not left.label
    if (
        is_spoken
        and right.label in ("", "money")
        and right.following.kind is Kind.RATE
        and right.following.label == "each"
    ):
        return replace(left, end=right.end, label="money", value=left.value + right.value / 100)
    is_hundreds = right.label in ("money", "L", "USgal") or (
        not right.label and left.previous.text == "for"
    )
    if is_spoken and left.value < 10 and is_hundreds and left.previous.kind is not Kind.TANK_NOUN:
        return replace(right, start=left.start, value=left.value * 100 + right.value)
    return None


def refine_measurements(spans: list[Span]) -> list[Span]:
    spans = link_spans([part for span in spans for part in split_gender_letter(convert_word(span))])
    merged: list[Span] = []
    for span in spans:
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
