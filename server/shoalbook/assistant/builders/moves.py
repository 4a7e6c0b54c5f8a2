"""Builds `moveStock`."""

from shoalbook.assistant.builders.quantities import take_quantity
from shoalbook.assistant.builders.references import (
    get_tank_ids,
    take_group_id,
    take_source_tank_ids,
)
from shoalbook.assistant.builders.state import SentenceState, take_record_time
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.clauses.roles import find_destinations
from shoalbook.assistant.operations import MoveStockOp, Operation
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import Kind


def take_destination_id(clause: Clause, state: SentenceState) -> str | None:
    destinations = find_destinations(clause.spans)
    # "In with the rams" names the destination by the fish that live there.
    companions = clause.consume(
        span
        for span in clause.find(Kind.GROUP)[1:]
        if span.get_preposition() in ("with", "for")
        or span.find_previous(Kind.ARTICLE, Kind.FILLER).text == "join"
    )
    if destinations:
        return get_tank_ids(clause.consume(destinations[:1])[0], clause, state)[0]
    tank_ids = {state.get_tank_id(group_id) for span in companions for group_id in span.ids}
    if len(tank_ids) == 1:
        return tank_ids.pop()
    is_there = any(span.text in ("there", "it", "that tank") for span in clause.spans)
    return state.last_tank_ids[0] if is_there and len(state.last_tank_ids) == 1 else None


def take_group_ids(clause: Clause, state: SentenceState, destination_id: str) -> list[str]:
    is_everything = clause.has(Kind.QUANTIFIER, "all") and not any(
        span.kind in (Kind.GROUP, Kind.PRONOUN, Kind.AGE, Kind.SEX, Kind.WORD, Kind.NUMBER)
        for span in clause.spans
    )
    if is_everything and clause.find(Kind.TANK):
        tank_ids = take_source_tank_ids(clause, state)
        group_ids = [
            group_id for group_id in state.catalog.groups if state.get_tank_id(group_id) in tank_ids
        ]
        if not group_ids:
            raise ClarificationError(
                "group_not_in_tank", text="any fish", tank=state.get_tank_name(tank_ids[0])
            )
        return group_ids
    return [take_group_id(clause, state, destination_id)]


def build_move(clause: Clause, state: SentenceState) -> list[Operation]:
    has_source = any(span.get_preposition() == "from" for span in clause.find(Kind.TANK))
    is_new_stock = clause.has(Kind.ADD) or any(
        span.text in ("got", "picked up", "arrived") for span in clause.spans
    )
    if (
        is_new_stock
        and not has_source
        and not clause.has(Kind.MOVE, "verb")
        and not clause.has(Kind.PRONOUN)
        and not (clause.has(Kind.MOVE) and not clause.has(Kind.ADD))
    ):
        raise ClarificationError("unsupported_purchase")
    take_record_time(clause, state)
    destination_id = take_destination_id(clause, state)
    if (
        destination_id is None
        and not clause.has(Kind.GROUP)
        and len(tanks := clause.find(Kind.TANK)) == 1
        and not clause.has(Kind.NUMBER)
        and not has_source
    ):
        raise ClarificationError("missing_room", tank=state.get_source_text(tanks))
    operations: list[Operation] = []
    for group_id in take_group_ids(clause, state, destination_id or ""):
        group_name = state.catalog.get_group_name(group_id)
        if destination_id is None or destination_id not in state.catalog.tanks:
            raise ClarificationError("missing_destination", group=group_name)
        if destination_id == state.get_tank_id(group_id):
            raise ClarificationError(
                "same_tank", group=group_name, tank=state.get_tank_name(destination_id)
            )
        counts = take_quantity(clause, state, group_id).counts
        available = state.get_counts(group_id)
        if counts == available:
            state.changed_tank_ids[group_id] = destination_id
        else:
            for gender, count in counts.items():
                available[gender] -= count
        state.last_counts, state.last_tank_ids = counts, [destination_id]
        operations.append(
            MoveStockOp(
                group_id=group_id,
                to_tank_id=destination_id,
                male=counts["male"],
                female=counts["female"],
                unsexed=counts["unsexed"],
            )
        )
    return operations
