"""Resolves a clause's names and pronouns to tank ids."""

from collections.abc import Iterable

from shoalbook.assistant.builders.group_references import resolve_group
from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.clauses.clause import Clause, Intent
from shoalbook.assistant.questions import ClarificationError, format_choices
from shoalbook.assistant.spans import Kind, Span, has_word, select_spans

# With one of these words, a room stands for all its tanks.
PLURAL_WORDS = ("each", "tanks", "across", "throughout", "wcs", "water changes")


def is_collective(span: Span) -> bool:
    """Return whether the span names several tanks: "both growouts", "all of rack A"."""
    quantifier = span.find_previous(Kind.ARTICLE, Kind.PREPOSITION, Kind.TANK_NOUN, Kind.NUMBER)
    is_quantified = quantifier.matches(Kind.QUANTIFIER, "all", "both") or quantifier.text == "each"
    return is_quantified or span.following.text == "tanks" or span.text.endswith("tanks")


def filter_by_room(tank_ids: Iterable[str], clause: Clause, state: SentenceState) -> list[str]:
    """Keep the tanks in the room that the clause names, if any of them is."""
    rooms = [
        room for room in select_spans(clause.spans, Kind.ROOM) if room.get_preposition() != "to"
    ]
    room_tank_ids = state.catalog.get_room_tank_ids(
        room_id for room in rooms for room_id in room.ids
    )
    if matching := [tank_id for tank_id in tank_ids if tank_id in room_tank_ids]:
        clause.consume_spans(rooms)
    return matching or list(tank_ids)


def resolve_tank(span: Span, clause: Clause, state: SentenceState) -> str:
    tank_ids = filter_by_room(span.ids, clause, state)
    if not tank_ids:
        raise ClarificationError("unknown_tank", text=state.get_source_text([span]))
    if len(tank_ids) > 1:
        raise state.create_ambiguous_tank_error(tank_ids)
    return tank_ids[0]


def resolve_tanks(span: Span, clause: Clause, state: SentenceState) -> list[str]:
    """Resolve a span that may name several tanks. A stated count must be their number."""
    is_plural = span.text.endswith("s") and span.text.split()[-1] not in state.catalog.name_words
    if not span.ids or not (is_plural or is_collective(span) or span.label == "range"):
        return [resolve_tank(span, clause, state)]
    tank_ids = filter_by_room(
        span.related_ids if is_plural or span.label == "partial" else span.ids, clause, state
    )
    determiner = span.find_previous(Kind.ARTICLE)
    if determiner.matches(Kind.NUMBER, "") or determiner.text == "both":
        if len(tank_ids) not in (1, determiner.value or 2):
            raise state.create_ambiguous_tank_error(tank_ids)
        clause.consume_spans([determiner])
    return tank_ids


def resolve_room(span: Span, state: SentenceState) -> str:
    if len(span.ids) > 1:
        names = [state.catalog.rooms[room_id].name for room_id in span.ids]
        raise ClarificationError("ambiguous_room", choices=format_choices(names))
    return span.ids[0]


def take_room_tank_ids(clause: Clause, state: SentenceState) -> list[str]:
    tank_ids: list[str] = []
    is_plural = clause.has_span(Kind.QUANTIFIER, "all", "both") or has_word(
        clause.spans, *PLURAL_WORDS
    )
    for room in clause.take_spans(Kind.ROOM):
        room_id = resolve_room(room, state)
        room_tank_ids = state.catalog.get_room_tank_ids([room_id])
        if not room_tank_ids:
            raise ClarificationError("empty_room", room=state.catalog.rooms[room_id].name)
        if is_plural or len(room_tank_ids) == 1:
            tank_ids += room_tank_ids
        elif len(room.related_ids) == 1:
            tank_ids += room.related_ids
        else:
            raise state.create_ambiguous_tank_error(room_tank_ids)
    counts = [
        span for span in clause.find_spans(Kind.NUMBER, "") if span.previous.kind is Kind.QUANTIFIER
    ]
    clause.consume_spans(span for span in counts if 0 < span.value == len(tank_ids))
    return tank_ids


def is_incidental(tank: Span) -> bool:
    """Return whether a word only happens to be in a name: "a Fluval LED" beside a Fluval Spec."""
    list_kinds = (Kind.COMMA, Kind.CONJUNCTION)
    is_listed = tank.find_previous(
        Kind.ARTICLE, *list_kinds
    ).kind is Kind.TANK or tank.following.kind in (*list_kinds, Kind.TANK)
    return (
        tank.label == "partial"
        and tank.text.isalpha()
        and not tank.get_preposition()
        and not is_listed
    )


def is_about_all_tanks(clause: Clause) -> bool:
    for noun in clause.find_spans(Kind.TANK_NOUN, "generic"):
        is_one_whole_tank = noun.previous.text in ("whole", "entire")
        is_quantified = clause.has_span(Kind.QUANTIFIER, "all") or noun.previous.text == "each"
        if not is_quantified or not is_collective(noun) or is_one_whole_tank:
            continue
        # "All the tanks in the attic" is not every tank if there is no such room.
        place = (
            noun.following.find_following(Kind.ARTICLE)
            if noun.following.label in ("in", "on")
            else noun.previous
        )
        if place.kind in (Kind.WORD, Kind.GROUP, Kind.AGE):
            raise ClarificationError("missing_tank")
        return True
    return False


def take_named_tank_ids(clause: Clause, state: SentenceState) -> list[str]:
    """Consume the tanks that the clause names singly, as a list, by room or as "all tanks"."""
    tanks = clause.take_spans(Kind.TANK)
    tanks = [span for span in tanks if not is_incidental(span)] or tanks
    excluded: list[str] = []
    for exception in clause.take_spans(Kind.QUANTIFIER, "except")[:1]:
        exceptions = [span for span in tanks if span.start > exception.start]
        if not exceptions:
            raise state.create_unclear_error(exception)
        tanks = [span for span in tanks if span not in exceptions]
        for span in exceptions:
            excluded += resolve_tanks(span, Clause(clause.intent, [span]), state)
    included = [tank_id for span in tanks for tank_id in resolve_tanks(span, clause, state)]
    if clause.intent is not Intent.UPDATE_TANK or not included:
        included += take_room_tank_ids(clause, state)
    if not included and is_about_all_tanks(clause):
        included = list(state.catalog.tanks)
    return [tank_id for tank_id in dict.fromkeys(included) if tank_id not in excluded]


def find_group_tank_ids(groups: list[Span], clause: Clause, state: SentenceState) -> list[str]:
    """Return the tanks that fish stand for, as in "30% wc on the discus"."""
    located = [span for span in groups if span.get_preposition() or clause.is_elliptical]
    return [
        span.related_ids[0]
        if len(span.related_ids) == 1
        else state.get_tank_id(resolve_group(span, clause, state, []))
        for span in located or ([] if state.last_tank_ids else groups)
    ]


def find_later_tank_ids(clause: Clause, state: SentenceState) -> list[str]:
    """Return the tank of the next clause, for "did 30% and set the lights on A1 to 8 hours"."""
    for following in state.clauses[state.clauses.index(clause) + 1 :][:1]:
        is_other_tank_action = following.intent in {
            Intent.UPDATE_TANK,
            Intent.PHOTO,
            Intent.MAINTENANCE,
        } - {clause.intent}
        tank_ids = [tank_id for span in following.find_spans(Kind.TANK) for tank_id in span.ids]
        if is_other_tank_action and not following.starts_sentence and len(tank_ids) == 1:
            return tank_ids
    return []


def check_no_unknown_place(clause: Clause, state: SentenceState) -> None:
    for word in clause.find_spans(Kind.WORD):
        if word.get_preposition() in ("in", "on") and word.following.kind is not Kind.EQUIPMENT:
            raise ClarificationError("unknown_tank", text=state.get_source_text([word]))


def take_tank_ids(clause: Clause, state: SentenceState) -> list[str]:
    """Resolve the clause's tanks: those named, else its group's, else those of the last clause."""
    groups = clause.take_spans(Kind.GROUP)
    tank_ids = take_named_tank_ids(clause, state) or find_group_tank_ids(groups, clause, state)
    if not tank_ids:
        check_no_unknown_place(clause, state)
        tank_ids = state.last_tank_ids or find_later_tank_ids(clause, state)
    if not tank_ids or any(tank_id not in state.catalog.tanks for tank_id in tank_ids):
        raise ClarificationError("missing_tank")
    state.last_tank_ids = list(dict.fromkeys(tank_ids))
    return state.last_tank_ids
