"""Joins the parts of a group's name, and marks fish that are not in stock."""

from dataclasses import replace
from itertools import takewhile

from shoalbook.assistant.catalog import Catalog, get_name_key, get_name_keys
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


def share_head_noun(group: Span, catalog: Catalog) -> Span:
    """Narrow the "yellow" of "10 yellow and 10 orange shrimp" to shrimp."""
    other = group.following.find_following(Kind.NUMBER, Kind.ARTICLE, Kind.SEX)
    if (
        group.kind is not Kind.GROUP
        or group.following.text != "and"
        or other.kind is not Kind.GROUP
        or group.text.endswith("s")
    ):
        return group
    head_ids = catalog.group_index.find_ids(get_name_keys(other.text.split()[1:][-1:]))
    return replace(group, ids=tuple(item for item in group.ids if item in head_ids) or group.ids)


def refine_groups(spans: list[Span], catalog: Catalog) -> list[Span]:
    refined: list[Span] = []
    for span in (share_head_noun(mark_species_word(item, catalog), catalog) for item in spans):
        gap = list(takewhile(lambda item: item.kind in GAP_KINDS, reversed(refined)))
        index = len(refined) - len(gap) - 1
        is_joinable = span.kind is Kind.GROUP and index >= 0
        if is_joinable and (joined := join_name_parts(refined[index], gap, span, catalog)):
            refined[index] = joined
        else:
            refined.append(span)
    return link_spans(refined)
