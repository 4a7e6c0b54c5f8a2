"""Assigns each segment to a clause: the previous one, the next one or a new one."""

from shoalbook.assistant.clauses.clause import STOCK_INTENTS, Clause, Intent, Segment
from shoalbook.assistant.clauses.conflicts import (
    continues_tank_list,
    has_conflict,
    is_bare_tank_list,
)
from shoalbook.assistant.clauses.guards import (
    check_chatter,
    check_mood,
    check_unsupported,
    skip_leading_fillers,
)
from shoalbook.assistant.clauses.intents import (
    detect_implied_intent,
    detect_intent,
    detect_verbal_intent,
    has_fish,
)
from shoalbook.assistant.clauses.segments import split_segments
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import (
    FISH_NOUNS,
    NAMES,
    Kind,
    Span,
    has_any_kind,
    has_span,
    is_past_tense,
    select_spans,
)
from shoalbook.assistant.vocabulary import REMARK_VERBS

VALUE_KINDS = (
    *NAMES,
    *FISH_NOUNS,
    Kind.NUMBER,
    Kind.TIME,
    Kind.TEXT,
    Kind.FRACTION,
    Kind.RATE,
    Kind.COUNTING,
    Kind.PHOTO_ORDER,
)


def is_chatter(segment: Segment) -> bool:
    """Return whether the segment has nothing to record: "what a day", "the rams look great"."""
    spans = segment.spans
    has_number = any(
        span.label != "other" and not (span.label == "hour" and any(map(is_past_tense, spans)))
        for span in select_spans(spans, Kind.NUMBER)
    )
    if has_span(segment.delimiters, Kind.CONJUNCTION, "reason") and not has_number:
        return not has_any_kind(spans, Kind.REMIND) and not (
            detect_intent(spans)
            and has_any_kind(spans, Kind.TANK)
            and any(
                span.kind in (Kind.SELL, Kind.MOVE, Kind.EVENT, Kind.WATER_CHANGE) for span in spans
            )
        )
    is_remark = any(span.text in REMARK_VERBS or span.kind is Kind.COPULA for span in spans)
    if (
        is_remark
        and not has_number
        and has_any_kind(spans, Kind.READING, Kind.EVENT)
        and not has_any_kind(
            spans,
            *NAMES,
            Kind.WATER_CHANGE,
            Kind.CARE,
            Kind.SELL,
            Kind.MOVE,
            Kind.REMIND,
            Kind.PHOTO,
            Kind.NOTE,
        )
    ):
        return has_any_kind(spans, Kind.READING) or any(span.text in REMARK_VERBS for span in spans)
    if detect_intent(spans):
        return False
    if (
        is_remark
        and not has_number
        and not has_any_kind(spans, Kind.TANK, Kind.ROOM, Kind.DITTO)
        and has_any_kind(spans, Kind.WORD)
    ):
        return not has_span(spans, Kind.TIME, "day") or has_fish(spans) or bool(segment.delimiters)
    values = [
        span
        for span in spans
        if span.kind in VALUE_KINDS and span.kind is not Kind.NUMBER and span.label != "part"
    ]
    is_detail = has_span(
        spans, Kind.QUANTIFIER, "all", "both", "rest", "except"
    ) and not has_any_kind(spans, Kind.WORD)
    is_buyer = spans[0].matches(Kind.PREPOSITION, "to") or spans[0].text == "buyer"
    return not (
        values
        or has_number
        or is_detail
        or is_buyer
        or (
            has_any_kind(spans, Kind.DELETE, Kind.TANK_NOUN, Kind.ROOM_NOUN)
            and not has_any_kind(spans, Kind.WORD)
        )
    )


def ends_reminder(segment: Segment, reminder: Clause) -> bool:
    """Return whether the segment is a new command and no more of the reminder's task."""
    spans = skip_leading_fillers(segment.spans)
    if has_any_kind(spans, Kind.REMIND):
        return reminder.has(Kind.TIME)
    intent = detect_intent(spans)
    if (
        intent is None
        or has_span(segment.delimiters, Kind.COMMA, "colon")
        or len(reminder.spans) == 1
    ):
        return False
    is_record = (
        any(map(is_past_tense, spans))
        or has_any_kind(spans, Kind.LOG, Kind.TEXT)
        or (intent is Intent.PHOTO and has_any_kind(spans, Kind.ADD, Kind.DELETE))
    )
    has_task = any(
        span.kind
        not in (
            Kind.REMIND,
            Kind.TIME,
            Kind.PREPOSITION,
            Kind.FILLER,
            Kind.POLITE,
            Kind.TANK,
            Kind.ARTICLE,
            Kind.NUMBER,
        )
        for span in reminder.spans
    )
    is_reading = has_any_kind(spans, Kind.READING) and has_any_kind(spans, Kind.NUMBER)
    is_separate = (
        segment.starts_sentence and not has_span(segment.delimiters, Kind.CONJUNCTION, "then")
    ) or (
        has_any_kind(spans, Kind.NUMBER)
        and has_any_kind(spans, *NAMES)
        and spans[0].kind in (Kind.TANK, Kind.NUMBER, Kind.SETTING)
        and reminder.has(Kind.TIME)
        and not has_any_kind(spans, Kind.TIME)
    )
    return is_record or (has_task and (is_reading or is_separate))


class ClauseSplitter:
    def __init__(self, segments: list[Segment]) -> None:
        self.segments = segments
        self.clauses: list[Clause] = []
        # Segments with no action, which wait for the clause that follows them.
        self.pending: list[Segment] = []

    def split(self) -> list[Clause]:
        for index, segment in enumerate(self.segments):
            previous = self.clauses[-1] if self.clauses and not self.pending else None
            if (
                previous
                and previous.intent is Intent.REMINDER
                and not ends_reminder(segment, previous)
                and not self.opens_next_clause(index, previous)
            ):
                self.extend_reminder(previous, segment)
            elif is_chatter(segment) and not (
                previous and previous.intent is Intent.PHOTO and not segment.starts_sentence
            ):
                check_chatter(segment, is_leading=not self.clauses)
            else:
                check_mood(segment)
                self.add_segment(index, previous)
        if self.pending:
            self.close_pending()
        return self.clauses

    def extend_reminder(self, reminder: Clause, segment: Segment) -> None:
        has_day = has_span(segment.spans, Kind.TIME, "day", "repeat")
        has_task = any(
            span.kind in (Kind.TANK, Kind.CARE, Kind.WATER_CHANGE) or span.text == "to"
            for span in segment.spans
        )
        is_complete = reminder.has(Kind.TIME, "day", "repeat") and any(
            span.kind in (Kind.TANK, Kind.WORD, Kind.CARE, Kind.WATER_CHANGE)
            for span in reminder.spans
        )
        if (
            has_day
            and has_task
            and is_complete
            and has_any_kind(segment.delimiters, Kind.CONJUNCTION)
        ):
            self.clauses.append(Clause(Intent.REMINDER, list(segment.spans), is_elliptical=True))
        elif not (segment.starts_sentence and is_chatter(segment) and is_complete):
            reminder.spans += segment.delimiters + segment.spans
        else:
            check_chatter(segment, is_leading=False)

    def find_next_action(self, index: int) -> tuple[list[Segment], Intent | None]:
        """Return the segments after `index` up to the first that has an action, and its intent."""
        segments: list[Segment] = []
        for segment in self.segments[index + 1 :]:
            if is_chatter(segment):
                continue
            segments.append(segment)
            if intent := detect_intent(segment.spans):
                return segments, intent
        return segments, None

    def opens_next_clause(self, index: int, previous: Clause) -> bool:
        """Return whether a segment with no action is the subject of the action after it."""
        segment = self.segments[index]
        spans = segment.spans
        following, intent = self.find_next_action(index)
        if intent is None or detect_intent(spans):
            return False
        if previous.intent is Intent.REMINDER:
            return segment.starts_sentence and ends_reminder(following[-1], previous)
        action = following[-1]
        is_cut_off = any(item.starts_sentence for item in following)
        if is_cut_off and not (
            has_any_kind(action.spans, Kind.PRONOUN) and has_any_kind(spans, Kind.MOVE, Kind.BUY)
        ):
            return (
                segment.starts_sentence
                and not has_any_kind(action.spans, *NAMES)
                and has_any_kind(spans, *NAMES)
                and not has_any_kind(spans, Kind.DITTO)
                and has_conflict(previous, segment)
            )
        if has_any_kind(spans, Kind.DITTO):
            return False
        if segment.starts_sentence or has_span(following[0].delimiters, Kind.COMMA, "colon"):
            return True
        if has_span(spans, Kind.GROUP) or (
            has_span(spans, Kind.NUMBER, "") and has_any_kind(spans, Kind.MOVE, Kind.BUY)
        ):
            is_listed = (
                action.spans[0].kind in (Kind.GROUP, Kind.ARTICLE) and intent is Intent.BREEDING
            )
            is_foreign = previous.intent is not intent and previous.intent not in STOCK_INTENTS
            is_needed = not has_span(action.spans, Kind.GROUP) and (
                detect_verbal_intent(action.spans) or previous.intent is not intent
            )
            return intent in STOCK_INTENTS and (
                is_foreign
                or bool(
                    (is_listed or is_needed)
                    and has_conflict(previous, segment)
                    and not (
                        previous.intent is Intent.SALE
                        and has_span(spans, Kind.NUMBER)
                        and not has_any_kind(spans, Kind.MOVE)
                        and intent is not Intent.SALE
                    )
                )
            )
        if has_any_kind(spans, Kind.TANK, Kind.ROOM) and not has_any_kind(spans, Kind.NUMBER):
            starts_list = (
                skip_leading_fillers(action.spans)[0].kind in (Kind.TANK, Kind.ARTICLE)
                if skip_leading_fillers(action.spans)
                else False
            )
            if continues_tank_list(previous, segment):
                return (
                    starts_list
                    and has_span(segment.delimiters, Kind.COMMA)
                    and has_any_kind(action.delimiters, Kind.CONJUNCTION)
                    and has_span(action.spans[:2], Kind.TANK)
                    and intent is Intent.MAINTENANCE
                    and len(select_spans(previous.spans, Kind.TANK)) == 1
                    and not has_any_kind(action.spans, Kind.READING)
                )
            needs_tank = previous.intent not in STOCK_INTENTS and not previous.has(Kind.TANK)
            return (
                not needs_tank
                and (starts_list or not has_span(action.spans, Kind.TANK))
                and spans[0].label not in ("from", "to")
            )
        return (
            has_span(spans, Kind.TIME)
            and not has_any_kind(spans, Kind.NUMBER)
            and (
                previous.has(Kind.TIME, "day") or has_any_kind(segment.delimiters, Kind.CONJUNCTION)
            )
            and not has_span(spans, Kind.TIME, "clock")
        )

    def add_segment(self, index: int, previous: Clause | None) -> None:
        segment = self.segments[index]
        verbal_intent = detect_verbal_intent(segment.spans)
        intent = verbal_intent or detect_implied_intent(segment.spans)
        if (
            previous
            and intent is Intent.REMINDER
            and self.is_reminder_for_previous(segment, previous)
        ):
            previous.intent = intent
            previous.spans += segment.delimiters + segment.spans
        elif (
            previous
            and self.is_continuation(segment, previous, verbal_intent, intent)
            and not self.opens_next_clause(index, previous)
        ):
            if has_conflict(previous, segment):
                self.start_clause(previous.intent, [segment], is_elliptical=verbal_intent is None)
            else:
                previous.spans += segment.spans
        elif intent is None:
            self.pending.append(segment)
        else:
            self.flush_pending(intent, segment)

    def is_reminder_for_previous(self, segment: Segment, previous: Clause) -> bool:
        """Return whether the task came first: "clean the A1 filter on Friday, remind me"."""
        has_task = any(
            span.kind
            not in (
                Kind.REMIND,
                Kind.TIME,
                Kind.PREPOSITION,
                Kind.FILLER,
                Kind.POLITE,
                Kind.ARTICLE,
                Kind.NUMBER,
            )
            for span in segment.spans
        )
        is_record = any(map(is_past_tense, previous.spans)) or (
            previous.has(Kind.NUMBER)
            and not previous.has(Kind.PLAN)
            and not previous.has(Kind.TIME)
        )
        is_last = not any(
            not is_chatter(item)
            and not all(span.kind in (Kind.TIME, Kind.PREPOSITION) for span in item.spans)
            for item in self.segments[self.segments.index(segment) + 1 :]
        )
        return (
            previous.intent is not Intent.REMINDER
            and not is_record
            and (previous.has(Kind.PLAN) or (not has_task and is_last))
        )

    def is_continuation(
        self,
        segment: Segment,
        previous: Clause,
        verbal_intent: Intent | None,
        intent: Intent | None,
    ) -> bool:
        spans = segment.spans
        if previous.intent in (Intent.REMINDER, Intent.CREATE_ROOM) or intent is Intent.NOTE:
            return False
        if intent is previous.intent:
            return True
        if intent is None:
            is_foreign_verb = has_any_kind(
                spans[:3], Kind.DELETE, Kind.ADD
            ) and previous.intent not in (Intent.PHOTO, Intent.MAINTENANCE, Intent.UPDATE_TANK)
            return not is_foreign_verb
        if previous.intent is Intent.UPDATE_TANK and intent is Intent.MAINTENANCE:
            is_temperature = not has_span(
                spans, Kind.READING, "ph", "ammonia_ppm", "nitrite_ppm", "nitrate_ppm"
            ) and not has_any_kind(spans, Kind.WATER_CHANGE, Kind.CARE, Kind.TANK)
            return (
                is_temperature
                and verbal_intent is None
                and not has_span(spans, Kind.NUMBER, "percent")
            )
        if verbal_intent is not None:
            return False
        if intent is Intent.BREEDING and previous.intent in (Intent.SALE, Intent.MOVE):
            return not has_any_kind(spans, Kind.COUNTING) and not has_any_kind(
                spans, Kind.FILLER, Kind.WORD
            )
        return (
            intent is Intent.GENDER
            and previous.intent in (Intent.SALE, Intent.MOVE)
            and not has_span(spans, Kind.GROUP)
            and not has_any_kind(spans, Kind.SEXING, Kind.QUANTIFIER)
        ) or (
            intent is Intent.GENDER
            and previous.intent is Intent.SALE
            and not has_any_kind(spans, Kind.GROUP, Kind.NUMBER)
        )

    def start_clause(
        self, intent: Intent, segments: list[Segment], is_elliptical: bool = False
    ) -> None:
        spans = [span for segment in segments for span in segment.spans]
        if intent is Intent.REMINDER:
            spans = [span for segment in segments for span in segment.delimiters + segment.spans][
                len(segments[0].delimiters) :
            ]
        self.clauses.append(Clause(intent, spans, segments[0].starts_sentence, is_elliptical))

    def flush_pending(self, intent: Intent, action: Segment) -> None:
        """Start a clause from the pending segments and the action, one for each subject."""
        pending, self.pending = self.pending, []
        if intent is Intent.REMINDER or not pending:
            self.start_clause(intent, [*pending, action])
            return
        if detect_verbal_intent(action.spans) is None:
            intent = (
                detect_intent([span for segment in [*pending, action] for span in segment.spans])
                or intent
            )
        self.start_clause(intent, pending[:1], is_elliptical=True)
        for segment in [*pending[1:], action]:
            if has_conflict(self.clauses[-1], segment):
                self.start_clause(intent, [segment], is_elliptical=True)
            else:
                self.clauses[-1].spans += segment.spans
        self.clauses[-1].is_elliptical = False

    def close_pending(self) -> None:
        spans = [span for segment in self.pending for span in segment.spans]
        intent = detect_intent(spans)
        if (
            intent is None
            and self.clauses
            and all(is_bare_tank_list(segment) for segment in self.pending)
        ):
            intent = self.clauses[-1].intent
        if intent is None:
            check_unsupported(spans)
            raise ClarificationError(get_refusal_code(spans))
        self.start_clause(intent, self.pending)


def get_refusal_code(spans: list[Span]) -> str:
    if has_any_kind(spans, Kind.NEGATION):
        return "is_negation"
    if has_any_kind(spans, Kind.PLAN):
        return "is_plan"
    if has_any_kind(spans, Kind.DELETE):
        return "unsupported_deletion"
    if has_any_kind(spans, Kind.ADD, Kind.BUY):
        return (
            "unsupported_purchase"
            if has_fish(spans)
            else "unsupported_new_tank"
            if has_any_kind(spans, Kind.TANK, Kind.TANK_NOUN)
            else "unsupported_other"
        )
    return "not_understood"


def split_clauses(spans: list[Span]) -> list[Clause]:
    return ClauseSplitter(split_segments(spans)).split()
