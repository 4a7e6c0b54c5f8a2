"""What earlier clauses of the sentence referred to and changed."""

from dataclasses import dataclass, field
from datetime import datetime, time

from shoalbook.assistant.catalog import Catalog
from shoalbook.assistant.clauses.clause import Clause, Intent
from shoalbook.assistant.operations import Gender
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import Kind, Span

Counts = dict[Gender, int]
GENDERS: tuple[Gender, ...] = ("male", "female", "unsexed")
PART_OF_DAY_TIMES = {
    "morning": time(9),
    "afternoon": time(15),
    "evening": time(18),
    "night": time(20),
}


@dataclass
class SentenceState:
    prompt: str
    catalog: Catalog
    clauses: list[Clause]
    last_intent: Intent | None = None
    last_tank_ids: list[str] = field(default_factory=list)
    last_group_id: str | None = None
    last_group_span: Span | None = None
    # The tank that the last group was in before any move.
    last_source_tank_id: str = ""
    # The fish that "them" refers to, if the last clause counted some.
    last_counts: Counts | None = None
    last_task: str = ""
    changed_counts: dict[str, Counts] = field(default_factory=dict)
    changed_tank_ids: dict[str, str] = field(default_factory=dict)

    @property
    def is_tank_topic(self) -> bool:
        """Whether the sentence opens with a tank that its clauses are about: "In A1, …"."""
        first = self.clauses[0].spans[0]
        tank = first if first.kind is Kind.TANK else first.find_following(Kind.ARTICLE)
        return tank.kind is Kind.TANK and (first.text == "in" or tank.following.label == "colon")

    def get_counts(self, group_id: str) -> Counts:
        """Return the group's counts after the earlier clauses. The caller may change them."""
        group = self.catalog.groups[group_id]
        initial: Counts = {"male": group.male, "female": group.female, "unsexed": group.unsexed}
        return self.changed_counts.setdefault(group_id, initial)

    def get_tank_id(self, group_id: str) -> str:
        return self.changed_tank_ids.get(group_id) or self.catalog.groups[group_id].tank_id

    def get_tank_name(self, tank_id: str) -> str:
        tank = self.catalog.tanks.get(tank_id)
        return tank.name if tank else "another tank"

    def describe_group(self, group_id: str) -> str:
        tank_name = self.get_tank_name(self.get_tank_id(group_id))
        return f"{self.catalog.get_group_name(group_id)} in {tank_name}"

    def get_source_text(self, spans: list[Span]) -> str:
        return self.prompt[spans[0].start : spans[-1].end] if spans else ""

    def create_unclear_error(self, span: Span) -> ClarificationError:
        return ClarificationError("unclear_part", text=self.get_source_text([span]))


def adjust_clock(clock: time, is_ambiguous: bool, part_of_day: str) -> time:
    """Choose a.m. or p.m. for a bare hour: by the part of the day, or else 1 to 6 is p.m."""
    is_afternoon = part_of_day != "morning" if part_of_day else clock.hour < 7
    return clock.replace(hour=clock.hour + 12) if is_ambiguous and is_afternoon else clock


def take_part_of_day(clause: Clause) -> str:
    return next((span.time.part_of_day for span in clause.spans if span.time.part_of_day), "")


def take_clocks(clause: Clause, accepts_bare_hour: bool) -> list[time]:
    """Consume the clause's times of day. A bare hour is "at 9", or "9" beside a day."""
    part_of_day = take_part_of_day(clause)
    clocks = [
        adjust_clock(span.time.clock, span.time.is_clock_ambiguous, part_of_day)
        for span in clause.take(Kind.TIME, "clock")
        if span.time.clock
    ]
    for number in clause.find(Kind.NUMBER, "", "hour"):
        is_beside_day = (
            number.find_previous(Kind.PREPOSITION, Kind.FILLER).kind is Kind.TIME
            or number.following.kind is Kind.TIME
        )
        is_marked = number.get_preposition() == "at" or number.previous.text in ("around", "by")
        is_bare = (
            is_beside_day
            and number.following.kind
            in (Kind.BOUNDARY, Kind.STOP, Kind.COMMA, Kind.TIME, Kind.PREPOSITION)
            and (accepts_bare_hour or number.following.label == "part")
        )
        if number in clause.consumed or not (
            is_bare
            or (
                is_marked
                and (
                    accepts_bare_hour
                    or (
                        is_beside_day
                        and number.following.kind is not Kind.RATE
                        and number.find_previous(Kind.PREPOSITION).kind is Kind.TIME
                    )
                )
            )
        ):
            continue
        hour, minute = divmod(round(number.value * (100 if number.value < 100 else 1)), 100)
        minutes = number.following
        if minutes.matches(Kind.NUMBER, "") and minutes.is_spelled_number and not minute:
            minute = int(clause.consume([minutes])[0].value)
        if hour < 24 and minute < 60:
            clause.consume([number])
            clocks.append(
                adjust_clock(time(hour, minute), 0 < hour < 12 and number.value < 100, part_of_day)
            )
    return clocks


def take_record_time(clause: Clause, state: SentenceState) -> datetime:
    """Consume the date of something that happened. It defaults to now and is never after now."""
    now = state.catalog.now
    if clause.find(Kind.TIME, "vague"):
        raise ClarificationError("vague_date")
    if any(
        span.text.startswith(("every", "each")) or span.time.past_date
        for span in clause.take(Kind.TIME, "repeat")
    ):
        raise ClarificationError("is_plan")
    days = clause.take(Kind.TIME, "day")
    if len({span.time.past_date for span in days}) > 1:
        raise ClarificationError("vague_date")
    day = days[0].time.past_date or now.date() if days else now.date()
    instant = days[0].time.instant if days else None
    if day > now.date() or (instant and instant > now):
        raise ClarificationError("is_future")
    clocks = take_clocks(clause, accepts_bare_hour=False)
    if clocks:
        stated = datetime.combine(day, clocks[0], now.tzinfo)
        is_ambiguous = any(span.time.is_clock_ambiguous for span in clause.spans)
        if stated > now and not is_ambiguous:
            raise ClarificationError("is_future")
        return min(stated, now)
    clock = PART_OF_DAY_TIMES.get(take_part_of_day(clause), now.time())
    return instant or min(datetime.combine(day, clock, now.tzinfo), now)
