"""Assigns each segment to a clause: the previous one, the next one or a new one."""

from shoalbook.assistant.clauses.attachment import (
    continues_clause,
    ends_reminder,
    find_topic,
    is_task_of_reminder,
    opens_next_clause,
)
from shoalbook.assistant.clauses.chatter import check_chatter, is_chatter
from shoalbook.assistant.clauses.clause import Clause, Intent, Segment
from shoalbook.assistant.clauses.conflicts import has_conflict, is_bare_tank_list
from shoalbook.assistant.clauses.guards import (
    check_complete,
    check_mood,
    check_unsupported,
    get_refusal_code,
)
from shoalbook.assistant.clauses.intents import detect_intent, detect_verbal_intent, is_tank_update
from shoalbook.assistant.clauses.segments import split_segments
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import Kind, Span, has_any_kind, has_span, has_word

TASK_KINDS = (Kind.TANK, Kind.CARE, Kind.WATER_CHANGE)


def join_segments(segments: list[Segment], keeps_delimiters: bool = False) -> list[Span]:
    spans = list(segments[0].spans)
    for segment in segments[1:]:
        spans += segment.delimiters + segment.spans if keeps_delimiters else segment.spans
    return spans


class ClauseSplitter:
    def __init__(self) -> None:
        self.clauses: list[Clause] = []
        # Segments with no action, which wait for the action that follows them.
        self.pending: list[Segment] = []

    def add_segment(self, segment: Segment, later_segments: list[Segment]) -> None:
        previous = self.clauses[-1] if self.clauses and not self.pending else None
        is_attachable = previous is not None and not opens_next_clause(
            segment, previous, later_segments
        )
        if (
            previous
            and previous.intent is Intent.REMINDER
            and is_attachable
            and not ends_reminder(segment, previous)
        ):
            self.extend_reminder(previous, segment)
            return
        is_caption = previous and previous.intent is Intent.PHOTO and not segment.starts_sentence
        if is_chatter(segment) and not is_caption:
            check_chatter(segment, follows_clause=bool(self.clauses))
            if topic := find_topic(segment, later_segments):
                self.pending.append(topic)
            return
        check_mood(segment)
        intent = detect_intent(segment.spans)
        if (
            previous
            and intent is Intent.REMINDER
            and is_task_of_reminder(previous, segment, later_segments)
        ):
            previous.intent = intent
            previous.spans += segment.delimiters + segment.spans
        elif previous and is_attachable and continues_clause(segment, previous):
            self.extend_clause(previous, segment)
        elif intent is None:
            self.pending.append(segment)
        else:
            self.start_action(intent, segment)

    def start_clause(
        self, intent: Intent, segments: list[Segment], is_elliptical: bool = False
    ) -> None:
        # A reminder's title keeps the keeper's punctuation.
        spans = join_segments(segments, keeps_delimiters=intent is Intent.REMINDER)
        self.clauses.append(Clause(intent, spans, segments[0].starts_sentence, is_elliptical))

    def extend_clause(self, clause: Clause, segment: Segment) -> None:
        if has_conflict(clause, segment):
            self.start_clause(clause.intent, [segment], detect_verbal_intent(segment.spans) is None)
            return
        # "Temp range on A1" is a reading until its values arrive.
        is_heading = clause.intent is Intent.MAINTENANCE and not clause.has_span(Kind.NUMBER)
        clause.spans += segment.spans
        if is_heading and clause.has_span(Kind.SETTING) and is_tank_update(clause.spans):
            clause.intent = Intent.UPDATE_TANK

    def extend_reminder(self, reminder: Clause, segment: Segment) -> None:
        spans = segment.spans
        is_complete = reminder.has_span(Kind.TIME, "day", "repeat") and has_any_kind(
            reminder.spans, *TASK_KINDS, Kind.WORD
        )
        has_own_day = has_span(spans, Kind.TIME, "day", "repeat") and has_span(
            segment.delimiters, Kind.CONJUNCTION
        )
        if (
            is_complete
            and has_own_day
            and (has_any_kind(spans, *TASK_KINDS) or has_word(spans, "to"))
        ):
            self.start_clause(Intent.REMINDER, [segment], is_elliptical=True)
        elif is_complete and segment.starts_sentence and is_chatter(segment):
            check_chatter(segment, follows_clause=True)
        else:
            reminder.spans += segment.delimiters + spans

    def start_action(self, intent: Intent, action: Segment) -> None:
        """Start a clause from the pending segments and the action, one for each subject."""
        segments, self.pending = [*self.pending, action], []
        if intent is Intent.REMINDER:
            self.start_clause(intent, segments)
            return
        if detect_verbal_intent(action.spans) is None:
            intent = detect_intent(join_segments(segments)) or intent
        self.start_clause(intent, segments[:1], is_elliptical=True)
        for segment in segments[1:]:
            self.extend_clause(self.clauses[-1], segment)
        self.clauses[-1].is_elliptical = False

    def close_pending(self) -> None:
        spans = join_segments(self.pending)
        intent = detect_intent(spans)
        if intent is None and self.clauses and all(map(is_bare_tank_list, self.pending)):
            intent = self.clauses[-1].intent
        if intent is None:
            check_unsupported(spans)
            raise ClarificationError(get_refusal_code(spans))
        self.start_clause(intent, self.pending)


def split_clauses(spans: list[Span]) -> list[Clause]:
    if spans:
        check_complete(spans[-1])
    segments = split_segments(spans)
    splitter = ClauseSplitter()
    for index, segment in enumerate(segments):
        splitter.add_segment(segment, segments[index + 1 :])
    if splitter.pending:
        splitter.close_pending()
    return splitter.clauses
