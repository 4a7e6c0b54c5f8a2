"""Joins the parts of a group's name, and marks fish that are not in stock."""

from dataclasses import replace
from itertools import takewhile

from shoalbook.assistant.catalog import Catalog, get_name_key
from shoalbook.assistant.spans import Kind, Span, has_span, join_spans, link_spans
from shoalbook.assistant.vocabulary import SPECIES_WORDS, VARIETY_WORDS

# These may separate two parts of one name: "blue male guppies", "guppies (the blues)".
GAP_KINDS = (Kind.SEX, Kind.AGE, Kind.ARTICLE, Kind.COMMA)
FAMILY_KEYS = ("cichlid", "catfish", "tetra", "shrimp", "killi")


def mark_species_word(span: Span, catalog: Catalog) -> Span:
    key = get_name_key(span.text)
    if span.kind is not Kind.WORD or key not in SPECIES_WORDS:
        return span
    # "Tetras" in "neon tetras" adds nothing to a group named only "Neon".
    is_redundant = (
        span.previous.kind is Kind.GROUP and key in FAMILY_KEYS and not catalog.has_name_key(key)
    )
    return replace(span, kind=Kind.FILLER) if is_redundant else join_spans(span, span, Kind.GROUP)


def join_name_parts(first: Span, gap: list[Span], group: Span, catalog: Catalog) -> Span | None:
    """Return one span for `first` and `group` if they describe the same fish, in stock or not."""
    if first.kind is Kind.WORD:
        first_ids = catalog.group_index.find_ids([get_name_key(first.text)])
        is_other_variety = first.text in VARIETY_WORDS and group.label != "exact"
        is_contradiction = is_other_variety and not has_span(gap, Kind.COMMA)
    elif first.kind is Kind.GROUP:
        first_ids, is_contradiction = set(first.ids), not gap
    else:
        return None
    if shared_ids := tuple(group_id for group_id in group.ids if group_id in first_ids):
        return replace(group, start=first.start, ids=shared_ids)
    return join_spans(first, group, Kind.GROUP) if is_contradiction else None


def refine_groups(spans: list[Span], catalog: Catalog) -> list[Span]:
    refined: list[Span] = []
    for span in (mark_species_word(span, catalog) for span in spans):
        gap = list(takewhile(lambda item: item.kind in GAP_KINDS, reversed(refined)))
        index = len(refined) - len(gap) - 1
        is_joinable = span.kind is Kind.GROUP and index >= 0
        if is_joinable and (joined := join_name_parts(refined[index], gap, span, catalog)):
            refined[index] = joined
        else:
            refined.append(span)
    return link_spans(refined)
