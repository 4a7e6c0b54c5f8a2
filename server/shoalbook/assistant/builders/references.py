"""Resolves a clause's names and pronouns to tank and group ids."""

from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.clauses.clause import Clause, Intent
from shoalbook.assistant.questions import ClarificationError, format_choices
from shoalbook.assistant.spans import Kind, Span, has_any_kind

# The age classes that a word may stand for, in order of preference.
AGE_CLASSES = {"fry": ("fry", "juvenile"), "juvenile": ("juvenile", "fry"), "adult": ("adult",)}


def is_collective(span: Span) -> bool:
    """Return whether the span names several tanks: "both growouts", "all of rack A"."""
    quantifier = span.find_previous(Kind.ARTICLE, Kind.PREPOSITION, Kind.TANK_NOUN, Kind.NUMBER)
    is_quantified = quantifier.matches(Kind.QUANTIFIER, "all", "both") or quantifier.text == "each"
    return is_quantified or span.following.text == "tanks" or span.text.endswith("tanks")


def get_tank_ids(
    span: Span, clause: Clause, state: SentenceState, allows_several: bool = False
) -> list[str]:
    catalog = state.catalog
    if not span.ids:
        raise ClarificationError("unknown_tank", text=state.get_source_text([span]))
    is_plural = span.text.endswith("s") and span.text.split()[-1] not in catalog.name_words
    is_several = allows_several and (is_collective(span) or is_plural)
    tank_ids = list(
        span.related_ids if is_several and (span.label == "partial" or is_plural) else span.ids
    )
    rooms = [
        room for room in clause.spans if room.kind is Kind.ROOM and room.get_preposition() != "to"
    ]
    room_ids = {room_id for room in rooms for room_id in room.ids}
    if in_room := [tank_id for tank_id in tank_ids if catalog.tanks[tank_id].room_id in room_ids]:
        tank_ids = in_room
        clause.consume(rooms)
    if is_several:
        stated = span.find_previous(Kind.ARTICLE)
        count = (
            stated.value
            if stated.matches(Kind.NUMBER, "")
            else 2
            if stated.text == "both"
            else len(tank_ids)
        )
        is_several = count == len(tank_ids)
        clause.consume([stated])
    if len(tank_ids) > 1 and not is_several and not (allows_several and span.label == "range"):
        raise ClarificationError(
            "ambiguous_tank",
            choices=format_choices([state.get_tank_name(tank_id) for tank_id in tank_ids]),
        )
    return tank_ids


def take_room_tank_ids(clause: Clause, state: SentenceState) -> list[str]:
    tank_ids: list[str] = []
    is_all = clause.has(Kind.QUANTIFIER, "all", "both") or any(
        span.text in ("each", "tanks", "across", "throughout", "wcs", "water changes")
        for span in clause.spans
    )
    for room in clause.take(Kind.ROOM):
        if len(room.ids) > 1:
            raise ClarificationError(
                "ambiguous_room",
                choices=format_choices([state.catalog.rooms[room_id].name for room_id in room.ids]),
            )
        room_tank_ids = state.catalog.get_room_tank_ids(room.ids)
        if not room_tank_ids:
            raise ClarificationError("empty_room", room=state.catalog.rooms[room.ids[0]].name)
        if not is_all and len(room_tank_ids) > 1:
            if len(room.related_ids) != 1:
                raise ClarificationError(
                    "ambiguous_tank",
                    choices=format_choices(
                        [state.get_tank_name(tank_id) for tank_id in room_tank_ids]
                    ),
                )
            room_tank_ids = list(room.related_ids)
        tank_ids += room_tank_ids
    counts = [
        span
        for span in clause.find(Kind.NUMBER, "")
        if 0 < span.value == len(tank_ids) and span.previous.kind is Kind.QUANTIFIER
    ]
    clause.consume(counts)
    return tank_ids


def drop_incidental_tanks(tanks: list[Span]) -> list[Span]:
    """Drop a word that only happens to be in a name: "a Fluval LED" beside a Fluval Spec."""
    incidental = [
        span
        for span in tanks
        if span.label == "partial"
        and span.text.isalpha()
        and not span.get_preposition()
        and span.find_previous(Kind.ARTICLE, Kind.COMMA, Kind.CONJUNCTION).kind is not Kind.TANK
        and span.following.kind not in (Kind.COMMA, Kind.CONJUNCTION, Kind.TANK)
    ]
    return [span for span in tanks if span not in incidental] or tanks


def take_named_tank_ids(clause: Clause, state: SentenceState) -> list[str]:
    """Consume the tanks that the clause names singly, as a list, by room or as "all tanks"."""
    exception = next(iter(clause.take(Kind.QUANTIFIER, "except")), None)
    included: list[str] = []
    excluded: list[str] = []
    for span in drop_incidental_tanks(clause.take(Kind.TANK)):
        if exception and span.start > exception.start:
            excluded += get_tank_ids(
                span, Clause(clause.intent, [span]), state, allows_several=True
            )
        else:
            included += get_tank_ids(span, clause, state, allows_several=True)
    if exception and not excluded:
        raise state.create_unclear_error(exception)
    if clause.intent is not Intent.UPDATE_TANK or not included:
        included += take_room_tank_ids(clause, state)
    if not included:
        nouns = [
            span
            for span in clause.find(Kind.TANK_NOUN, "generic")
            if is_collective(span)
            and span.find_previous(Kind.ARTICLE, Kind.PREPOSITION).text != "both"
        ]
        is_qualified = any(
            noun.previous.kind is Kind.WORD
            or (
                noun.following.matches(Kind.PREPOSITION, "in", "on")
                and noun.following.find_following(Kind.ARTICLE).kind is Kind.WORD
            )
            for noun in nouns
        )
        if is_qualified:
            raise ClarificationError("missing_tank")
        included = (
            list(state.catalog.tanks)
            if any(
                noun.text.endswith("s")
                or (noun.previous.text != "whole" and noun.previous.text != "entire")
                for noun in nouns
            )
            else []
        )
    return [tank_id for tank_id in dict.fromkeys(included) if tank_id not in excluded]


def take_tank_ids(clause: Clause, state: SentenceState) -> list[str]:
    """Resolve the clause's tanks: those named, else its group's, else those of the last clause."""
    tank_ids = take_named_tank_ids(clause, state)
    groups = clause.find(Kind.GROUP)
    if not tank_ids and groups:
        located = [span for span in groups if span.get_preposition() or clause.is_elliptical]
        if located or not state.last_tank_ids:
            for span in located or groups:
                is_tank_name = len(span.related_ids) == 1
                tank_ids += (
                    span.related_ids
                    if is_tank_name
                    else [state.get_tank_id(resolve_group(span, clause, state, []))]
                )
    clause.consume(groups)
    unknown = next(
        (
            span
            for span in clause.find(Kind.WORD)
            if span.get_preposition() in ("in", "on")
            and span.following.kind not in (Kind.EQUIPMENT, Kind.TANK)
        ),
        None,
    )
    if not tank_ids and unknown:
        raise ClarificationError("unknown_tank", text=state.get_source_text([unknown]))
    tank_ids = tank_ids or state.last_tank_ids or find_later_tank_ids(clause, state)
    if not tank_ids or any(tank_id not in state.catalog.tanks for tank_id in tank_ids):
        raise ClarificationError("missing_tank")
    state.last_tank_ids = list(dict.fromkeys(tank_ids))
    return state.last_tank_ids


def find_later_tank_ids(clause: Clause, state: SentenceState) -> list[str]:
    """Return the tank of the next clause, for "did 30% and set the lights on A1 to 8 hours"."""
    following = state.clauses[state.clauses.index(clause) + 1 :][:1]
    if (
        not following
        or following[0].starts_sentence
        or following[0].intent not in (Intent.UPDATE_TANK, Intent.PHOTO, Intent.MAINTENANCE)
    ):
        return []
    tanks = following[0].find(Kind.TANK)
    return (
        list(tanks[0].ids)
        if len(tanks) == 1 and len(tanks[0].ids) == 1 and following[0].intent is not clause.intent
        else []
    )


def filter_by_age(group_ids: list[str], clause: Clause, state: SentenceState) -> list[str]:
    groups = state.catalog.groups
    if clause.intent is Intent.BREEDING:
        is_one_species = len({groups[group_id].common_name for group_id in group_ids}) == 1
        adult_ids = [group_id for group_id in group_ids if groups[group_id].age_class == "adult"]
        return adult_ids if adult_ids and is_one_species else group_ids
    for age in clause.find(Kind.AGE)[:1]:
        for age_class in AGE_CLASSES[age.label]:
            if matching := [
                group_id for group_id in group_ids if groups[group_id].age_class == age_class
            ]:
                return matching
        # Keepers often leave unsexed young in the parents' group.
        is_counted = clause.has(Kind.NUMBER, "") or clause.intent is Intent.PHOTO
        return [
            group_id
            for group_id in group_ids
            if is_counted and (groups[group_id].unsexed or age.label != "fry")
        ]
    return group_ids


def has_stated_genders(group_id: str, clause: Clause, state: SentenceState) -> bool:
    """Return whether the group could supply the clause: a pair never comes from unsexed young."""
    counts = state.get_counts(group_id)
    if clause.intent is Intent.GENDER:
        return bool(counts["unsexed"]) or len(clause.find(Kind.SEX)) > 1
    is_sexed = clause.has(Kind.SET) or clause.has(Kind.SEX, "male", "female")
    return not is_sexed or bool(counts["male"] or counts["female"])


def resolve_group(
    span: Span | None,
    clause: Clause,
    state: SentenceState,
    tank_ids: list[str],
    excluded_tank_id: str = "",
) -> str:
    """Narrow the groups of `span`, or all if it is None, to one by tank, age and context."""
    catalog = state.catalog
    text = state.get_source_text([span]) if span else "any fish"
    group_ids = list(span.ids if span else catalog.groups)
    if not group_ids:
        raise ClarificationError("unknown_group", text=text)
    if tank_ids:
        group_ids = [group_id for group_id in group_ids if state.get_tank_id(group_id) in tank_ids]
        if not group_ids:
            raise ClarificationError(
                "group_not_in_tank", text=text, tank=state.get_tank_name(tank_ids[0])
            )
    group_ids = filter_by_age(group_ids, clause, state)
    if not group_ids:
        raise ClarificationError("missing_group")
    preferences = [
        [group_id for group_id in group_ids if state.get_tank_id(group_id) != excluded_tank_id],
        [group_id for group_id in group_ids if group_id == state.last_group_id],
    ]
    if len({catalog.get_group_name(group_id) for group_id in group_ids}) == 1:
        preferences.append(
            [group_id for group_id in group_ids if has_stated_genders(group_id, clause, state)]
        )
    refers_back = (
        clause.has(Kind.PRONOUN, "tank")
        or (clause.is_elliptical and state.last_intent is clause.intent)
        or state.is_tank_topic
    )
    if refers_back and not tank_ids:
        preferences.append(
            [
                group_id
                for group_id in group_ids
                if state.get_tank_id(group_id) in (*state.last_tank_ids, state.last_source_tank_id)
            ]
        )
    for preferred in preferences:
        group_ids = [group_id for group_id in group_ids if group_id in preferred] or group_ids
    if len(group_ids) > 1:
        choices = [state.describe_group(group_id) for group_id in group_ids[:5]]
        raise ClarificationError("ambiguous_group", choices=format_choices(choices))
    return group_ids[0]


def take_source_tank_ids(clause: Clause, state: SentenceState) -> list[str]:
    tanks = clause.find(Kind.TANK)
    if not tanks:
        return state.catalog.get_room_tank_ids(
            room_id for room in clause.take(Kind.ROOM) for room_id in room.ids
        )
    clause.consume(span for span in tanks if span.ids == tanks[0].ids)
    if len(tanks[0].ids) > 1 and clause.has(Kind.GROUP):
        return list(tanks[0].ids)
    tank_ids = get_tank_ids(tanks[0], clause, state)
    clause.consume(
        room
        for room in clause.find(Kind.ROOM)
        if state.catalog.tanks[tank_ids[0]].room_id in room.ids
    )
    return tank_ids


def take_group_id(clause: Clause, state: SentenceState, excluded_tank_id: str = "") -> str:
    """Resolve the clause's group: the one named, the last one, or its tank's only one."""
    tank_ids = take_source_tank_ids(clause, state)
    spans = clause.find(Kind.GROUP)
    span = spans[0] if spans else None
    clause.consume(
        item for item in spans if (span and set(item.ids) & set(span.ids)) or item is span
    )
    if span is None:
        unknown = next((word for word in clause.find(Kind.WORD) if is_in_noun_position(word)), None)
        if unknown:
            raise ClarificationError("unknown_group", text=state.get_source_text([unknown]))
        is_other_tank = (
            tank_ids
            and state.last_group_id
            and state.get_tank_id(state.last_group_id) not in tank_ids
        )
        if (
            state.last_group_id
            and not is_other_tank
            and not (
                clause.has(Kind.AGE)
                and clause.intent is not Intent.BREEDING
                and state.last_intent is Intent.BREEDING
            )
        ):
            return state.last_group_id
        if is_other_tank and state.last_group_span and clause.is_elliptical:
            span = state.last_group_span
        tank_ids = tank_ids or state.last_tank_ids
        if not tank_ids:
            raise ClarificationError("missing_group")
    group_id = resolve_group(span, clause, state, tank_ids, excluded_tank_id)
    state.last_group_id, state.last_group_span = group_id, span
    state.last_source_tank_id = state.get_tank_id(group_id)
    state.last_tank_ids = [state.last_source_tank_id]
    return group_id


def is_in_noun_position(word: Span) -> bool:
    """Return whether an unknown word stands where the name of a fish would."""
    previous = word.find_previous(Kind.ARTICLE, Kind.SEX, Kind.AGE)
    is_counted = (previous.matches(Kind.NUMBER, "") and word.text.endswith("s")) or (
        previous.text == "of" and previous.previous.kind in (Kind.SET, Kind.NUMBER)
    )
    is_object = (
        previous.kind in (Kind.SELL, Kind.MOVE, Kind.SEXING) and word.previous.kind is Kind.ARTICLE
    )
    is_subject = word.text.endswith("s") and has_any_kind([word.following], Kind.EVENT)
    return is_counted or is_object or is_subject
