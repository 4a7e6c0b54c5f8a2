"""Matches a query against the species index and ranks the results."""

from shoalbook.species.index import Entry, Postings, SpeciesIndex
from shoalbook.species.tokens import is_catalog_number, tokenize_text

MAX_RESULT_COUNT = 10
EXACT_NAME_BONUS = 10
MIN_COMPOUND_SUFFIX_LENGTH = 3

# Words for a variety, sex or age. They narrow a result but do not identify a species.
_DESCRIPTOR_TEXT = """
    albino black blue gold golden green orange pink platinum purple red silver white yellow
    assorted balloon calico electric fancy koi longfin long fin lyretail marble super veil
    adult adults baby babies female females fry juvenile juveniles male males pair trio
    wild common fish the and of
"""
DESCRIPTORS = frozenset(_DESCRIPTOR_TEXT.split())


def search_species(index: SpeciesIndex, query: str) -> list[Entry]:
    """Return at most `MAX_RESULT_COUNT` entries of distinct species, best match first."""
    tokens = tokenize_text(query)
    matches = _match_tokens(index, _join_compounds(index, tokens))
    costs = {
        entry_id: cost + index.entries[entry_id].base_cost for entry_id, cost in matches.items()
    }
    for entry_id in index.find_exact_name(tokens):
        costs[entry_id] = index.entries[entry_id].base_cost - EXACT_NAME_BONUS

    entries_by_ref: dict[str, Entry] = {}
    # The inner sort breaks ties by entry id, which is the order of the refs.
    for entry_id in sorted(sorted(costs), key=costs.__getitem__):
        entry = index.entries[entry_id]
        entries_by_ref.setdefault(entry.species_ref, entry)
        if len(entries_by_ref) == MAX_RESULT_COUNT:
            break
    return list(entries_by_ref.values())


def _join_compounds(index: SpeciesIndex, tokens: list[str]) -> list[str]:
    """Join adjacent tokens that the table spells as one word, such as "bristle nose"."""
    joined: list[str] = []
    for token in tokens:
        is_suffix = joined and len(token) >= MIN_COMPOUND_SUFFIX_LENGTH
        if is_suffix and index.has_word_prefix(joined[-1] + token):
            joined[-1] += token
        else:
            joined.append(token)
    return joined


def _match_tokens(index: SpeciesIndex, tokens: list[str]) -> Postings:
    """Intersect the tokens' postings, skipping each token that would empty the result.

    Tokens that identify a species go first, so that the skipped ones describe a variety:
    whole words before prefixes and typos, descriptors last, and otherwise right to left,
    because an English name ends in its noun. A catalog number is never skipped.
    """
    ordered = sorted(
        dict.fromkeys(reversed(tokens)),
        key=lambda token: (token in DESCRIPTORS, not index.has_word(token)),
    )
    matches: Postings = {}
    for token in ordered:
        narrowed = _narrow_matches(matches, index.find_prefix(token))
        if not narrowed and is_catalog_number(token):
            return {}
        if not narrowed and token not in DESCRIPTORS:
            narrowed = _narrow_matches(matches, index.find_similar(token))
        matches = narrowed or matches
    return matches


def _narrow_matches(matches: Postings, postings: Postings) -> Postings:
    if not matches:
        return postings
    return {
        entry_id: matches[entry_id] + postings[entry_id]
        for entry_id in matches.keys() & postings.keys()
    }
