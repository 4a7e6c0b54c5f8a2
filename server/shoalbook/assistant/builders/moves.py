"""Builds `moveStock`."""

from shoalbook.assistant.builders.dates import take_record_time
from shoalbook.assistant.builders.group_references import take_group_id, take_source_tank_ids
from shoalbook.assistant.builders.quantities import take_quantity
from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.builders.tank_references import resolve_tank
from shoalbook.assistant.catalog import is_code
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.clauses.intents import has_fish
from shoalbook.assistant.clauses.roles import find_destinations
from shoalbook.assistant.operations import MoveStockOp, Operation
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import Kind, Span, has_any_kind, has_past_tense, has_word, take_until
from shoalbook.assistant.vocabulary import FOREIGN_COMMANDS

SPECIFIC_KINDS = (Kind.GROUP, Kind.PRONOUN, Kind.AGE, Kind.SEX, Kind.WORD, Kind.NUMBER)


def is_new_stock(clause: Clause) -> bool:
    """Return whether fish arrive from outside: "added 10 neons to A1", "put 5 new rams in A1"."""
    has_source = any(span.get_preposition() == "from" for span in clause.find_spans(Kind.TANK))
    if has_source or clause.has_span(Kind.MOVE, "verb") or clause.has_span(Kind.PRONOUN):
        return False
    is_acquired = has_word(clause.spans, "got", "picked up", "arrived") and not clause.has_span(
        Kind.MOVE
    )
    return is_acquired or clause.has_span(Kind.ADD)


def check_implied_move(clause: Clause, state: SentenceState) -> None:
    """With no verb of moving, refuse words that say something else: "set the price to 8"."""
    destinations = find_destinations(clause.spans)
    if clause.has_span(Kind.MOVE) or not destinations:
        return
    has_bare_code = is_code(destinations[0].text)
    for span in take_until(clause.spans, Kind.TANK):
        is_other_verb = span.kind in (Kind.SETTING, Kind.COUNTING) or (
            has_bare_code and span.kind in (Kind.REPLACE, Kind.DELETE)
        )
        # An unknown verb is safe before a count of fish: "scoot 3 mollies to QT".
        is_verb = has_past_tense(clause.spans) or (
            span.following.kind is Kind.NUMBER and span.text not in FOREIGN_COMMANDS
        )
        is_unknown = span.kind is Kind.WORD and (has_bare_code or not is_verb)
        if is_other_verb or (is_unknown and not clause.is_elliptical):
            raise state.create_unclear_error(span)


def check_object(clause: Clause, state: SentenceState) -> None:
    """Refuse a move of eggs or equipment, which would otherwise take the tank's fish."""
    for span in clause.spans:
        is_thing = span.kind in (Kind.EQUIPMENT, Kind.SETTING) and not has_fish(clause.spans)
        is_spawn = span.matches(Kind.EVENT, "eggs", "hatch") and span.text.endswith("s")
        if (is_thing or is_spawn) and span.get_preposition() != "with":
            raise state.create_unclear_error(span)


def is_companion(group: Span) -> bool:
    return (
        group.get_preposition() in ("with", "for")
        or group.find_previous(Kind.ARTICLE, Kind.FILLER).text == "join"
    )


def take_destination_id(clause: Clause, state: SentenceState) -> str:
    """Return the tank that is named, that "in with the rams" implies, or that "there" means."""
    companions = clause.consume_spans(filter(is_companion, clause.find_spans(Kind.GROUP)[1:]))
    if destinations := clause.consume_spans(find_destinations(clause.spans)[:1]):
        return resolve_tank(destinations[0], clause, state)
    # "Move the otos in the nano" and "mv otos nano" name a destination if they are not there.
    group_tank_ids = {
        state.get_tank_id(item) for span in clause.find_spans(Kind.GROUP) for item in span.ids
    }
    for tank in clause.find_spans(Kind.TANK):
        if (
            group_tank_ids
            and tank.get_preposition() in ("in", "")
            and tank.ids
            and group_tank_ids.isdisjoint(tank.ids)
        ):
            return resolve_tank(clause.consume_spans([tank])[0], clause, state)
    tank_ids = {state.get_tank_id(group_id) for span in companions for group_id in span.ids}
    if not tank_ids and has_word(clause.spans, "there", "it", "that tank"):
        tank_ids = set(state.last_tank_ids)
    if len(tank_ids) == 1 and tank_ids <= state.catalog.tanks.keys():
        return tank_ids.pop()
    raise ClarificationError("missing_destination")


def take_group_ids(clause: Clause, state: SentenceState, destination_id: str) -> list[str]:
    is_everything = clause.has_span(Kind.QUANTIFIER, "all") and not has_any_kind(
        clause.spans, *SPECIFIC_KINDS
    )
    if not is_everything or not clause.find_spans(Kind.TANK):
        return [take_group_id(clause, state, destination_id)]
    [tank_id] = take_source_tank_ids(clause, state)
    if group_ids := [item for item in state.catalog.groups if state.get_tank_id(item) == tank_id]:
        return group_ids
    raise ClarificationError(
        "group_not_in_tank", text="any fish", tank=state.get_tank_name(tank_id)
    )


def build_move(clause: Clause, state: SentenceState) -> list[Operation]:
    if is_new_stock(clause):
        raise ClarificationError("unsupported_purchase")
    check_implied_move(clause, state)
    check_object(clause, state)
    take_record_time(clause, state)
    destination_id = take_destination_id(clause, state)
    operations: list[Operation] = []
    for group_id in take_group_ids(clause, state, destination_id):
        if destination_id == state.get_tank_id(group_id):
            raise ClarificationError(
                "same_tank",
                group=state.catalog.get_group_name(group_id),
                tank=state.get_tank_name(destination_id),
            )
        counts = take_quantity(clause, state, group_id).counts
        # A whole group keeps its id in the new tank. A part of one becomes a new group.
        if counts == state.get_counts(group_id):
            state.changed_tank_ids[group_id] = destination_id
        else:
            state.remove_fish(group_id, counts)
        state.last_counts, state.last_tank_ids = counts, [destination_id]
        operations.append(
            MoveStockOp.model_validate(
                {"group_id": group_id, "to_tank_id": destination_id, **counts}
            )
        )
    return operations
