"""Resolves a clause's names and pronouns to a group id."""

from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.clauses.clause import Clause, Intent
from shoalbook.assistant.questions import ClarificationError, format_choices
from shoalbook.assistant.spans import Kind, Span

# The age classes that a word may stand for, in order of preference.
AGE_CLASSES = {"fry": ("fry", "juvenile"), "juvenile": ("juvenile", "fry"), "adult": ("adult",)}


def filter_by_age(group_ids: list[str], clause: Clause, state: SentenceState) -> list[str]:
    groups = [state.catalog.groups[group_id] for group_id in group_ids]
    if clause.intent is Intent.BREEDING:
        is_one_species = len({group.common_name for group in groups}) == 1
        return [
            group.id for group in groups if is_one_species and group.age_class == "adult"
        ] or group_ids
    ages = clause.find_spans(Kind.AGE)
    if not ages:
        return group_ids
    for age_class in AGE_CLASSES[ages[0].label]:
        if matching := [group.id for group in groups if group.age_class == age_class]:
            return matching
    # Keepers often leave unsexed young in the parents' group, but "the fry" is never all of it.
    is_part = clause.has_span(Kind.NUMBER, "") or clause.intent is Intent.PHOTO
    return [group.id for group in groups if is_part and (group.unsexed or ages[0].label != "fry")]


def has_stated_genders(group_id: str, clause: Clause, state: SentenceState) -> bool:
    """Return whether the group has fish of each gender that the clause takes from it."""
    counts = state.get_counts(group_id)
    labels = [span.label for span in clause.find_spans(Kind.SEX)]
    if clause.intent is Intent.GENDER:
        labels = (
            labels[:1]
            if len(labels) == 2 and len(clause.find_spans(Kind.NUMBER)) < 2
            else ["unsexed"]
        )
    elif clause.has_span(Kind.SET):
        labels += ["male", "female"]
    return all(count for gender, count in counts.items() if gender in labels)


def filter_by_context(group_ids: list[str], clause: Clause, state: SentenceState) -> list[str]:
    """Prefer the group or tank of an earlier clause, then a group with the stated genders."""
    if state.last_group_id in group_ids:
        return [state.last_group_id]
    is_parallel = clause.is_elliptical and state.last_intent is clause.intent
    if is_parallel or state.is_tank_topic or clause.has_span(Kind.PRONOUN, "tank"):
        recent_tank_ids = (*state.last_tank_ids, state.last_source_tank_id)
        group_ids = [
            item for item in group_ids if state.get_tank_id(item) in recent_tank_ids
        ] or group_ids
    if len(set(map(state.catalog.get_group_name, group_ids))) == 1:
        group_ids = [
            item for item in group_ids if has_stated_genders(item, clause, state)
        ] or group_ids
    return group_ids


def resolve_group(
    span: Span | None,
    clause: Clause,
    state: SentenceState,
    tank_ids: list[str],
    destination_id: str = "",
) -> str:
    """Narrow the groups of `span`, or all if it is None, to one by tank, age and context."""
    text = state.get_source_text([span]) if span else "any fish"
    group_ids = list(span.ids if span else state.catalog.groups)
    if not group_ids:
        raise ClarificationError("unknown_group", text=text)
    if tank_ids:
        group_ids = [item for item in group_ids if state.get_tank_id(item) in tank_ids]
        if not group_ids:
            raise ClarificationError(
                "group_not_in_tank", text=text, tank=state.get_tank_name(tank_ids[0])
            )
    group_ids = filter_by_age(group_ids, clause, state)
    if not group_ids:
        raise ClarificationError("missing_group")
    group_ids = [
        item for item in group_ids if state.get_tank_id(item) != destination_id
    ] or group_ids
    group_ids = filter_by_context(group_ids, clause, state)
    if len(group_ids) > 1:
        raise ClarificationError(
            "ambiguous_group", choices=format_choices(list(map(state.describe_group, group_ids)))
        )
    return group_ids[0]


def take_source_tank_ids(clause: Clause, state: SentenceState) -> list[str]:
    """Consume where the fish are. A group's name may still settle an ambiguous tank."""
    tanks, rooms = clause.find_spans(Kind.TANK), clause.take_spans(Kind.ROOM)
    room_tank_ids = state.catalog.get_room_tank_ids(
        room_id for room in rooms for room_id in room.ids
    )
    if not tanks:
        return room_tank_ids
    clause.consume_spans(span for span in tanks if span.ids == tanks[0].ids)
    tank_ids = [tank_id for tank_id in tanks[0].ids if tank_id in room_tank_ids] or list(
        tanks[0].ids
    )
    if not tank_ids:
        raise ClarificationError("unknown_tank", text=state.get_source_text(tanks[:1]))
    if len(tank_ids) > 1 and not clause.has_span(Kind.GROUP):
        raise state.create_ambiguous_tank_error(tank_ids)
    return tank_ids


def is_unknown_fish(word: Span) -> bool:
    """Return whether an unknown word stands where the name of a fish would."""
    previous = word.find_previous(Kind.ARTICLE, Kind.SEX, Kind.AGE)
    is_counted = previous.matches(Kind.NUMBER, "") or word.following.kind is Kind.EVENT
    is_partitive = previous.text == "of" and previous.previous.kind in (Kind.SET, Kind.NUMBER)
    is_object = (
        previous.kind in (Kind.SELL, Kind.MOVE, Kind.SEXING) and word.previous.kind is Kind.ARTICLE
    )
    return (is_counted and word.text.endswith("s")) or is_partitive or is_object


def find_implied_group_id(clause: Clause, state: SentenceState, tank_ids: list[str]) -> str | None:
    """Return the last clause's group if a clause that names none continues with it."""
    for word in clause.find_spans(Kind.WORD) + clause.find_spans(Kind.EQUIPMENT):
        if is_unknown_fish(word):
            raise ClarificationError("unknown_group", text=state.get_source_text([word]))
    if state.last_group_id is None or (
        tank_ids and state.get_tank_id(state.last_group_id) not in tank_ids
    ):
        return None
    # In "the kribs spawned, moved the fry", the fry are not the parents' group.
    is_offspring = (
        state.last_intent is Intent.BREEDING
        and clause.intent is not Intent.BREEDING
        and clause.has_span(Kind.AGE)
    )
    return None if is_offspring else state.last_group_id


def take_group_id(clause: Clause, state: SentenceState, destination_id: str = "") -> str:
    """Resolve the clause's group: the one named, the last one, or its tank's only one."""
    tank_ids = take_source_tank_ids(clause, state)
    spans = clause.find_spans(Kind.GROUP)
    span = spans[0] if spans else None
    if span:
        clause.consume_spans(
            item for item in spans if item is span or set(item.ids) & set(span.ids)
        )
    elif group_id := find_implied_group_id(clause, state, tank_ids):
        return group_id
    else:
        span = state.last_group_span if tank_ids and clause.is_elliptical else None
        tank_ids = tank_ids or state.last_tank_ids
        if not tank_ids:
            raise ClarificationError("missing_group")
    group_id = resolve_group(span, clause, state, tank_ids, destination_id)
    state.last_group_id, state.last_group_span = group_id, span
    state.last_source_tank_id = state.get_tank_id(group_id)
    state.last_tank_ids = [state.last_source_tank_id]
    return group_id
