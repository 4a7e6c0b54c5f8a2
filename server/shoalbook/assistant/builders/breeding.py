"""Builds `addBreeding`."""

from shoalbook.assistant.builders.dates import take_record_time
from shoalbook.assistant.builders.group_references import take_group_id
from shoalbook.assistant.builders.quantities import get_whole_number
from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.clauses.intents import is_birth
from shoalbook.assistant.clauses.roles import is_parent_count
from shoalbook.assistant.operations import AddBreedingOp, BreedingEvent, Operation
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import Kind


def select_event(clause: Clause) -> BreedingEvent | None:
    """Return the latest stage that the clause reports: "the eggs hatched" is a hatch."""
    events = clause.take_spans(Kind.EVENT)
    # In "eggs on the spawning mop" and "fry from the last spawn", the spawn is not the news.
    labels = {
        span.label
        for span in events
        if span.label != "spawn" or span.text == "spawned" or len(events) == 1
    }
    has_fry = clause.has_span(Kind.AGE, "fry")
    if "fryCount" in labels:
        return "fryCount"
    if "freeSwimming" in labels or is_birth(clause.spans):
        return "freeSwimming"
    is_counted = clause.has_span(Kind.COUNTING) or clause.has_span(Kind.NUMBER)
    is_past_stage = all(
        span.text in ("spawn", "hatch", "clutch") and span.previous.kind is not Kind.BOUNDARY
        for span in events
    )
    if has_fry and is_counted and is_past_stage:
        return "fryCount"
    if "hatch" in labels:
        return "hatch"
    if "spawn" in labels and not any(span.text.startswith(("laid", "lay")) for span in events):
        return "spawn"
    if labels or events:
        return "eggs" if "eggs" in labels else "spawn"
    return "freeSwimming" if has_fry else None


def build_breeding(clause: Clause, state: SentenceState) -> list[Operation]:
    date = take_record_time(clause, state)
    is_counted = clause.has_span(Kind.COUNTING)
    event = select_event(clause)
    clause.consume_spans(
        span for span in clause.find_spans(Kind.NUMBER, "") if is_parent_count(span)
    )
    numbers = clause.consume_spans(clause.find_spans(Kind.NUMBER, "")[:1])
    count = get_whole_number(numbers[0], state) if numbers else None
    group_id = take_group_id(clause, state)
    if event is None:
        raise ClarificationError("missing_event", group=state.catalog.get_group_name(group_id))
    if count is None and (event == "fryCount" or (is_counted and event == "freeSwimming")):
        raise ClarificationError("missing_fry_count")
    clause.take_spans(Kind.WATER_CHANGE)
    state.last_counts = None
    return [
        AddBreedingOp(
            tank_id=state.get_tank_id(group_id),
            group_id=group_id,
            event=event,
            count=count,
            date=date,
        )
    ]
