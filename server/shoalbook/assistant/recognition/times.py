"""Finds dates, times of day and repeat rules in a token sequence."""

import re
from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.parser import parserinfo
from dateutil.relativedelta import relativedelta

from shoalbook.assistant.spans import TimeValue
from shoalbook.assistant.vocabulary import load_table

DATE_NAMES = parserinfo()
DAY_OFFSETS = {"today": 0, "tonight": 0, "tomorrow": 1, "yesterday": -1}
DAYS_PER_UNIT = {"day": 1, "d": 1, "night": 1, "week": 7, "w": 7, "fortnight": 14}
REPEAT_DAYS = {"daily": 1, "nightly": 1, "weekly": 7, "fortnightly": 14, "biweekly": 14}

Groups = dict[str, str]
# A span's label and value.
Resolved = tuple[str, TimeValue]
VAGUE: Resolved = ("vague", TimeValue())


def create_day(day: date, part_of_day: str = "") -> Resolved:
    return "day", TimeValue(day, day, part_of_day=part_of_day)


def get_weekday_dates(name: str, today: date) -> tuple[date, date]:
    """Return the last and the next date of a weekday, neither of them today."""
    weekday = DATE_NAMES.weekday(name[:3])
    past = today + relativedelta(days=-7, weekday=weekday)
    return past, today + relativedelta(days=1, weekday=weekday)


def get_extra_days(groups: Groups) -> int:
    """Return the 14 of "two weeks from Friday"."""
    return 7 * int(groups.get("weeks", "0").replace("a", "1"))


def resolve_named_day(groups: Groups, now: datetime) -> Resolved:
    offset = DAY_OFFSETS[groups.get("name", "today")]
    offset *= 2 if "double" in groups else 1
    offset += get_extra_days(groups)
    part_of_day = "night" if groups.get("name") == "tonight" else groups.get("part", "")
    return create_day(now.date() + timedelta(days=offset), part_of_day)


def resolve_last_night(groups: Groups, now: datetime) -> Resolved:
    return create_day(now.date() - timedelta(days=2 if "double" in groups else 1), "night")


def resolve_weekday(groups: Groups, now: datetime) -> Resolved:
    today = now.date()
    past, future = get_weekday_dates(groups.get("weekday", "saturday"), today)
    modifier = groups.get("modifier", "")
    if week := groups.get("week"):
        monday = today - timedelta(days=today.weekday())
        return create_day(monday + timedelta(days=past.weekday() + (7 if week == "next" else -7)))
    if "weeks" in groups:
        return create_day(future + timedelta(days=get_extra_days(groups)))
    if modifier == "this" and past.weekday() == today.weekday():
        return create_day(today)
    if modifier in ("last", "this past", "past"):
        return create_day(past)
    if modifier in ("next", "this coming", "coming"):
        return create_day(future)
    return "day", TimeValue(past, future)


def resolve_offset(groups: Groups, now: datetime) -> Resolved:
    text = groups.get("amount", "a")
    amount = float(text) if text[0].isdigit() else 0.5 if text == "half an" else 1
    amount *= -1 if "ago" in groups else 1
    unit = groups["unit"]
    if unit == "month":
        return create_day(now.date() + relativedelta(months=int(amount)))
    if unit in DAYS_PER_UNIT:
        return create_day(now.date() + timedelta(days=int(amount * DAYS_PER_UNIT[unit])))
    elapsed = timedelta(minutes=amount * (60 if unit[0] == "h" else 1))
    instant = (now.astimezone(UTC) + elapsed).astimezone(now.tzinfo)
    return "day", TimeValue(instant.date(), instant.date(), instant)


def resolve_date(groups: Groups, now: datetime) -> Resolved:
    today, day = now.date(), int(groups["day"])
    if "month" in groups:
        name = groups["month"]
        month = int(name) if name.isdecimal() else DATE_NAMES.month(name[:3]) or 0
        years = (
            [2000 + int(groups["year"]) % 1000]
            if "year" in groups
            else [today.year + step for step in (-1, 0, 1)]
        )
        months = [date(year, month, 1) for year in years if 1 <= month <= 12]
    else:
        months = [today + relativedelta(months=step, day=1) for step in range(-2, 3)]
    dates = [
        clamped
        for first in months
        if day and (clamped := first + relativedelta(day=day)).day == day
    ]
    if not dates:
        return VAGUE
    past = max((item for item in dates if item <= today), default=dates[0])
    future = min((item for item in dates if item >= today), default=dates[-1])
    # A date just ahead is a plan, not a record of last year.
    is_upcoming = "month" in groups and today < future <= today + timedelta(days=90)
    return "day", TimeValue(future if is_upcoming else past, future)


def resolve_numeric_date(groups: Groups, now: datetime) -> Resolved:
    """Read `1/5` month first in the Americas' time zones, unless only one order is a date."""
    first, second = groups.pop("first"), groups.pop("second")
    zone_name = now.tzinfo.key if isinstance(now.tzinfo, ZoneInfo) else ""
    is_month_first = zone_name.startswith(("America/", "US/", "Pacific/Honolulu"))
    if int(first) <= 12 and (is_month_first or int(second) > 12):
        return resolve_date(groups | {"month": first, "day": second}, now)
    return resolve_date(groups | {"month": second, "day": first}, now)


def resolve_clock(groups: Groups, _now: datetime) -> Resolved:
    if "name" in groups:
        return "clock", TimeValue(clock=time(12 if groups["name"] == "noon" else 0))
    hour, meridiem = int(groups["hour"]), groups.get("meridiem")
    minute = {"half": 30, "quarter": 15}.get(groups.get("minute", "")) or int(
        groups.get("minute", "0").ljust(2 if "decimal" in groups else 0, "0")
    )
    if groups.get("direction") == "to":
        hour, minute = (hour - 1) % 24, (60 - minute) % 60
    if meridiem and hour <= 12:
        hour = hour % 12 + (12 if meridiem == "pm" else 0)
    is_ambiguous = not meridiem and 0 < hour < 12 and not groups["hour"].startswith("0")
    return "clock", TimeValue(clock=time(hour, minute), is_clock_ambiguous=is_ambiguous)


def resolve_repeat(groups: Groups, now: datetime) -> Resolved:
    text = groups.get("amount", "1")
    factor = 2 if text in ("other", "alternate") else int(text.removesuffix("th"))
    if "weekday" in groups:
        past, future = get_weekday_dates(groups["weekday"], now.date())
        return "repeat", TimeValue(past, future, repeat_days=7 * factor)
    days = REPEAT_DAYS.get(groups.get("name", "")) or DAYS_PER_UNIT.get(
        groups.get("unit", "day"), 0
    )
    part_of_day = "night" if groups.get("name") == "nightly" else groups.get("part", "")
    return "repeat", TimeValue(repeat_days=days * factor, part_of_day=part_of_day)


def resolve_part_of_day(groups: Groups, _now: datetime) -> Resolved:
    return "part", TimeValue(part_of_day=groups.get("part", "morning"))


RESOLVERS: dict[str, Callable[[Groups, datetime], Resolved]] = {
    "named_day": resolve_named_day,
    "last_night": resolve_last_night,
    "weekday": resolve_weekday,
    "offset": resolve_offset,
    "date": resolve_date,
    "numeric_date": resolve_numeric_date,
    "clock": resolve_clock,
    "repeat": resolve_repeat,
    "part_of_day": resolve_part_of_day,
    "vague": lambda *_: VAGUE,
    "unsupported_repeat": lambda *_: ("repeat", TimeValue()),
}
TIME_TABLES = load_table("times.toml")


def expand_fragments(pattern: str) -> str:
    fragments: dict[str, str] = TIME_TABLES["fragments"]
    return re.sub(r"<([A-Z_]+)>", lambda match: expand_fragments(fragments[match[1]]), pattern)


PATTERNS = [
    (re.compile(rf"(?<!\S)(?:{expand_fragments(pattern)})(?!\S)"), RESOLVERS[resolver_name])
    for resolver_name, pattern in TIME_TABLES["patterns"]
]


def find_times(words: list[str], now: datetime) -> dict[int, tuple[int, Resolved]]:
    """Return each time expression's token count and value by the index of its first token."""
    words = list(words)
    times: dict[int, tuple[int, Resolved]] = {}
    for pattern, resolver in PATTERNS:
        text = " ".join(words)
        for match in pattern.finditer(text):
            index, length = text.count(" ", 0, match.start()), match.group().count(" ") + 1
            groups = {name: value for name, value in match.groupdict().items() if value}
            times[index] = length, resolver(groups, now)
            words[index : index + length] = ["_"] * length
    return times
