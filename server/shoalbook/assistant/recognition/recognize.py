"""Covers a sentence with typed spans: names first, then times, measurements and phrases."""

from shoalbook.assistant.catalog import Catalog
from shoalbook.assistant.recognition.corrections import apply_corrections
from shoalbook.assistant.recognition.group_mentions import refine_groups
from shoalbook.assistant.recognition.lexicon import PHRASES, UNITS, match_longest
from shoalbook.assistant.recognition.measurements import refine_measurements
from shoalbook.assistant.recognition.names import NameRecognizer
from shoalbook.assistant.recognition.numbers import merge_number_words
from shoalbook.assistant.recognition.spelling import SpellingCorrector
from shoalbook.assistant.recognition.tank_mentions import refine_tanks
from shoalbook.assistant.recognition.times import find_times
from shoalbook.assistant.recognition.tokens import Token, create_span, split_tokens
from shoalbook.assistant.spans import Kind, Span, link_spans
from shoalbook.assistant.vocabulary import CURRENCY_PREFIXES

CLAIMED_WORD = "_"


def match_number(tokens: list[Token], words: list[str], index: int) -> tuple[int, Span] | None:
    has_currency = words[index] in CURRENCY_PREFIXES
    number_index = index + has_currency
    if number_index == len(tokens) or words[number_index] == CLAIMED_WORD:
        return None
    number = tokens[number_index]
    if number.value is None:
        return None
    end, label = number_index + 1, "money" if has_currency else ""
    unit_index = end + (words[end : end + 1] in (["ish"], ["+"]))
    if unit := match_longest(UNITS, words, unit_index):
        unit_end = unit_index + unit[0]
        # In "3 $12" and "2 l144", the unit's symbol starts the next value.
        is_prefix = (
            unit_end < len(tokens)
            and tokens[unit_end].value is not None
            and tokens[unit_end].start == tokens[unit_end - 1].end
        )
        is_prefix &= tokens[unit_index].start > number.end
        if not is_prefix and (not has_currency or unit[1] == "money"):
            end, label = unit_end, unit[1]
    span = create_span(Kind.NUMBER, label, tokens[index:end])
    span.value, span.is_spelled_number = number.value, number.is_spelled_number
    return end - index, span


def match_phrase(tokens: list[Token], words: list[str], index: int) -> tuple[int, Span] | None:
    phrase = match_longest(PHRASES, words, index)
    if phrase is None:
        return None
    length, (kind, label) = phrase
    return length, create_span(kind, label, tokens[index : index + length])


def recognize_spans(prompt: str, catalog: Catalog) -> list[Span]:
    """Return linked spans that cover every token of the prompt."""
    tokens = SpellingCorrector(prompt, catalog).correct_tokens(split_tokens(prompt))
    tokens = merge_number_words(tokens)
    words = [token.text for token in tokens]

    claimed = NameRecognizer(tokens, catalog).find_names()
    for index, (length, _) in claimed.items():
        words[index : index + length] = [CLAIMED_WORD] * length
    for index, (length, (label, value)) in find_times(words, catalog.now).items():
        span = create_span(Kind.TIME, label, tokens[index : index + length])
        span.time = value
        claimed[index] = length, span
        words[index : index + length] = [CLAIMED_WORD] * length

    spans: list[Span] = []
    index = 0
    while index < len(tokens):
        phrase = match_phrase(tokens, words, index)
        length, span = (
            claimed.get(index)
            or (phrase if phrase and phrase[0] > 1 else None)
            or match_number(tokens, words, index)
            or phrase
            or (1, create_span(Kind.WORD, "", [tokens[index]]))
        )
        spans.append(span)
        index += length

    spans = refine_groups(link_spans(spans), catalog)
    spans = refine_measurements(spans)
    return apply_corrections(refine_tanks(spans, catalog))
