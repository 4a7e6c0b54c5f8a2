"""Runs each clause's builder, and refuses a clause that has a value or name left over."""

from collections.abc import Callable
from itertools import takewhile

from pydantic import ValidationError

from shoalbook.assistant.builders.breeding import build_breeding
from shoalbook.assistant.builders.genders import build_gender_change
from shoalbook.assistant.builders.logs import build_maintenance, build_note
from shoalbook.assistant.builders.moves import build_move
from shoalbook.assistant.builders.photos import build_photo
from shoalbook.assistant.builders.reminders import build_reminder
from shoalbook.assistant.builders.sales import build_sale
from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.builders.tanks import build_room, build_tank_update
from shoalbook.assistant.clauses.clause import STOCK_INTENTS, Clause, Intent
from shoalbook.assistant.clauses.guards import check_clause
from shoalbook.assistant.operations import AddLogOp, Operation, UpdateTankOp
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.schemas import MAX_OPERATION_COUNT
from shoalbook.assistant.spans import NAMES, VOLUME_UNITS, Kind, Span, is_past_tense

BUILDERS: dict[Intent, Callable[[Clause, SentenceState], list[Operation]]] = {
    Intent.CREATE_ROOM: build_room,
    Intent.UPDATE_TANK: build_tank_update,
    Intent.MOVE: build_move,
    Intent.GENDER: build_gender_change,
    Intent.SALE: build_sale,
    Intent.MAINTENANCE: build_maintenance,
    Intent.NOTE: build_note,
    Intent.REMINDER: build_reminder,
    Intent.BREEDING: build_breeding,
    Intent.PHOTO: build_photo,
}
# The keeper's word for an operation's field, where it differs from the field's first word.
FIELD_WORDS = {
    "ph": "pH",
    "temp": "temperature",
    "water": "water change",
    "lighting": "wattage",
    "every": "repeat",
}


def is_left_over(span: Span, clause: Clause) -> bool:
    if span in clause.consumed:
        return False
    if span.kind is Kind.NUMBER:
        is_buyers_tank = clause.intent is Intent.SALE and span.label in VOLUME_UNITS
        return span.label not in ("other", "hour") and not is_buyers_tank
    if span.kind in (Kind.WATER_CHANGE, Kind.CARE):
        is_reference = (
            span.find_previous(Kind.ARTICLE, Kind.FILLER, Kind.WORD).text
            in ("after", "before", "during")
            or span.previous.kind in (Kind.ARTICLE, Kind.WORD)
            or span.text.endswith("ing")
        )
        return clause.intent is not Intent.MAINTENANCE and not is_reference
    if span.kind is Kind.EVENT:
        return (
            is_past_tense(span)
            and span.previous.text not in ("that", "which", "who", "newly", "just")
            and span.following.kind not in (Kind.SET, Kind.GROUP, Kind.AGE, Kind.SEX)
        )
    if span.matches(Kind.SELL, "verb"):
        return clause.intent is not Intent.SALE
    return span.kind in NAMES or span.kind is Kind.TEXT or span.label == "except"


def merge_operation(operations: list[Operation], operation: Operation) -> None:
    """Append the operation, or fold it into the same tank's update or same day's maintenance."""
    for index, earlier in enumerate(operations):
        is_same_update = (
            isinstance(earlier, UpdateTankOp)
            and isinstance(operation, UpdateTankOp)
            and earlier.tank_id == operation.tank_id
        )
        is_same_entry = (
            isinstance(earlier, AddLogOp)
            and isinstance(operation, AddLogOp)
            and earlier.type == operation.type == "maintenance"
            and (earlier.tank_id, earlier.date.date()) == (operation.tank_id, operation.date.date())
        )
        if not (is_same_update or is_same_entry):
            continue
        old, new = (
            {name: value for name, value in item if value not in (None, "") and name != "date"}
            for item in (earlier, operation)
        )
        if all(old[name] == new[name] for name in old.keys() & new.keys() - {"text"}):
            if "text" in old and "text" in new:
                new["text"] = ". ".join(dict.fromkeys((old["text"], new["text"])))[:1000]
            operations[index] = earlier.model_copy(update=new)
            return
    operations.append(operation)


def build_clause(clause: Clause, state: SentenceState) -> list[Operation]:
    try:
        operations = BUILDERS[clause.intent](clause, state)
    except ValidationError as error:
        field = str(error.errors()[0]["loc"][0])
        word = "".join(takewhile(str.islower, field))
        raise ClarificationError("value_out_of_range", field=FIELD_WORDS.get(word, word)) from None
    for span in clause.spans:
        if is_left_over(span, clause):
            raise state.create_unclear_error(span)
    return operations


def build_operations(state: SentenceState) -> list[Operation]:
    for clause in state.clauses:
        check_clause(clause)
    operations: list[Operation] = []
    for clause in state.clauses:
        previous_tank_ids = state.last_tank_ids
        for operation in build_clause(clause, state):
            merge_operation(operations, operation)
        if len(operations) > MAX_OPERATION_COUNT:
            raise ClarificationError("too_many_changes", limit=MAX_OPERATION_COUNT)
        if (
            clause.intent not in STOCK_INTENTS | {Intent.PHOTO}
            and state.last_tank_ids != previous_tank_ids
        ):
            state.last_group_id = state.last_counts = None
        state.last_intent = clause.intent
    if not operations:
        raise ClarificationError("not_understood")
    return operations
