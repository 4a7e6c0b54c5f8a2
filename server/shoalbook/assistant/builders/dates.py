"""Reads the time of day of a clause, and the date of a record."""

from datetime import datetime, time

from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.clauses.clause import Clause, Intent
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import FISH_NOUNS, Kind, Span, TimeValue, select_spans

PART_OF_DAY_TIMES = {
    "morning": time(9),
    "afternoon": time(15),
    "evening": time(18),
    "night": time(20),
}
FIRST_MORNING_HOUR = 7


def get_part_of_day(clause: Clause) -> str:
    return next((span.time.part_of_day for span in clause.spans if span.time.part_of_day), "")


def choose_meridiem(clock: time, part_of_day: str) -> time:
    """Choose a.m. or p.m. for an hour below 12: by the part of the day, or else 1 to 6 is p.m."""
    is_afternoon = part_of_day != "morning" if part_of_day else clock.hour < FIRST_MORNING_HOUR
    return clock.replace(hour=clock.hour + 12) if is_afternoon else clock


def is_bare_hour(number: Span, is_reminder: bool) -> bool:
    """Return whether a number is a time. In a record, "at 9" may be a price or a reading."""
    following = number.following
    follows_time = number.find_previous(Kind.PREPOSITION, Kind.FILLER).kind is Kind.TIME
    is_marked = number.get_preposition() == "at" or number.previous.text in ("around", "by")
    if not is_reminder:
        is_dated = bool(following.time.part_of_day) or (
            follows_time and following.kind is not Kind.RATE
        )
        return is_dated and number.get_preposition() == "at" and number.value < 24
    is_count = (
        following.kind in (*FISH_NOUNS, Kind.EQUIPMENT, Kind.WATER_CHANGE, Kind.TANK_NOUN)
        or number.previous.text == "to"
    )
    return is_marked or following.kind is Kind.TIME or (follows_time and not is_count)


def take_bare_hour(number: Span, clause: Clause) -> time | None:
    """Read "9", "9.30", "nine thirty" or "0930"."""
    is_four_digits = number.value >= 100
    hour, minute = divmod(round(number.value * (1 if is_four_digits else 100)), 100)
    parts = [number]
    if (
        number.following.matches(Kind.NUMBER, "")
        and number.following.is_spelled_number
        and not minute
    ):
        parts.append(number.following)
        minute = int(number.following.value)
    if hour > 23 or minute > 59:
        return None
    clause.consume_spans(parts)
    is_ambiguous = 0 < hour < 12 and not is_four_digits
    return (
        choose_meridiem(time(hour, minute), get_part_of_day(clause))
        if is_ambiguous
        else time(hour, minute)
    )


def take_clocks(clause: Clause) -> list[time]:
    clocks = [
        choose_meridiem(span.time.clock, get_part_of_day(clause))
        if span.time.is_clock_ambiguous
        else span.time.clock
        for span in clause.take_spans(Kind.TIME, "clock")
        if span.time.clock
    ]
    for number in clause.find_spans(Kind.NUMBER, "", "hour"):
        is_hour = number not in clause.consumed and is_bare_hour(
            number, clause.intent is Intent.REMINDER
        )
        if is_hour and (clock := take_bare_hour(number, clause)):
            clocks.append(clock)
    return clocks


def check_not_future(clause: Clause, now: datetime) -> None:
    for span in select_spans(clause.spans, Kind.TIME, "day"):
        if (span.time.past_date or now.date()) > now.date() or (span.time.instant or now) > now:
            raise ClarificationError("is_future")


def take_record_time(clause: Clause, state: SentenceState) -> datetime:
    """Consume the date of something that happened. It defaults to now and is never after now."""
    now = state.catalog.now
    check_not_future(clause, now)
    # "Did the weekly water change" is a record, and "every Sunday" is not.
    if any(
        " " in span.text or span.time.past_date for span in clause.take_spans(Kind.TIME, "repeat")
    ):
        raise ClarificationError("is_plan")
    days = [span.time for span in clause.take_spans(Kind.TIME, "day")] or [TimeValue()]
    if clause.has_span(Kind.TIME, "vague") or len({day.past_date for day in days}) > 1:
        raise ClarificationError("vague_date")
    is_exact = any(span.time.clock and not span.time.is_clock_ambiguous for span in clause.spans)
    default_clock = PART_OF_DAY_TIMES.get(get_part_of_day(clause), now.time())
    clock = next(iter(take_clocks(clause)), default_clock)
    stated = days[0].instant or datetime.combine(days[0].past_date or now.date(), clock, now.tzinfo)
    if stated > now and is_exact:
        raise ClarificationError("is_future")
    return min(stated, now)
