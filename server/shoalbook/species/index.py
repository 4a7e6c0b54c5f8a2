"""An inverted index from token prefixes to species names."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import pairwise

from rapidfuzz import process
from rapidfuzz.distance import OSA

from shoalbook.species.table import Species
from shoalbook.species.tokens import list_singular_forms, tokenize_text

# Costs share the unit of `Species.popularity_rank`. The lowest total ranks first.
TRADE_NAME_COST = 1.25
PREFIX_COST = 1.0
ALIAS_COST = 0.75
ALIAS_PREFIX_COST = 3.0
EDIT_COST = 3.0

MIN_LENGTH_FOR_ONE_EDIT = 4
MIN_LENGTH_FOR_TWO_EDITS = 7

# Maps a position in `SpeciesIndex.entries` to the cost of the match.
Postings = dict[int, float]


@dataclass(frozen=True, slots=True, eq=False)
class Entry:
    """A species under its common name or one of its trade names."""

    species_ref: str
    common_name: str
    scientific_name: str
    base_cost: float


class SpeciesIndex:
    """Immutable after construction. Callers must not modify the postings that it returns."""

    def __init__(self, species: Iterable[Species]) -> None:
        self.entries: list[Entry] = []
        self._postings_by_prefix: dict[str, Postings] = {}
        self._entry_ids_by_name: dict[str, list[int]] = {}
        self._words: set[str] = set()
        for item in species:
            self._add_entry(item, item.common_name, item.popularity_rank)
            for name in item.trade_names:
                self._add_entry(item, name, item.popularity_rank + TRADE_NAME_COST)
        self._word_prefixes = {prefix for word in self._words for prefix in _list_prefixes(word)}
        self._corrections_by_length = self._group_corrections()

    def has_word(self, token: str) -> bool:
        """Return whether `token` or its singular is a whole word of a name."""
        return token in self._words or not self._words.isdisjoint(list_singular_forms(token))

    def has_word_prefix(self, token: str) -> bool:
        """Return whether `token` starts a word of a name or is the plural of one."""
        return token in self._word_prefixes or self.has_word(token)

    def find_exact_name(self, tokens: list[str]) -> list[int]:
        """Return the ids of the entries that have `tokens` as a complete name."""
        return self._entry_ids_by_name.get("".join(tokens), [])

    def find_prefix(self, token: str) -> Postings:
        """Return the entries with a word that starts with `token` or its singular."""
        postings = self._postings_by_prefix.get(token, {})
        if token in self._words or not token.endswith("s"):
            return postings
        forms = [form for form in list_singular_forms(token) if form in self._postings_by_prefix]
        return self._merge_postings((form, 0) for form in (token, *forms))

    def find_similar(self, token: str) -> Postings:
        """Return the entries with a word or prefix similar to `token` or its singular."""
        # Catalog numbers that differ by one digit are different species.
        if not token.isalpha():
            return {}
        return self._merge_postings(
            (correction, edit_count * EDIT_COST)
            for form in (token, *list_singular_forms(token))
            for correction, edit_count, _ in process.extract(
                form,
                self._corrections_by_length.get(len(form), []),
                scorer=OSA.distance,
                score_cutoff=_get_edit_limit(len(form)),
                limit=None,
            )
        )

    def _merge_postings(self, prefix_costs: Iterable[tuple[str, float]]) -> Postings:
        merged: Postings = {}
        for prefix, added_cost in prefix_costs:
            for entry_id, cost in self._postings_by_prefix.get(prefix, {}).items():
                _keep_lowest_cost(merged, entry_id, cost + added_cost)
        return merged

    def _add_entry(self, species: Species, name: str, base_cost: float) -> None:
        entry_id = len(self.entries)
        self.entries.append(Entry(species.ref, name, species.scientific_name, base_cost))
        scientific_names = (species.scientific_name, *species.synonyms)
        self._add_name(entry_id, name, word_cost=0, prefix_cost=PREFIX_COST)
        for alias in (species.common_name, *scientific_names, *species.search_terms):
            self._add_name(entry_id, alias, word_cost=ALIAS_COST, prefix_cost=ALIAS_PREFIX_COST)
        for exact_name in {name, *scientific_names}:
            key = "".join(tokenize_text(exact_name))
            self._entry_ids_by_name.setdefault(key, []).append(entry_id)

    def _add_name(self, entry_id: int, name: str, word_cost: float, prefix_cost: float) -> None:
        words = tokenize_text(name)
        self._words.update(words)
        # Adjacent words are also indexed as one, so that "rummynose" finds "Rummy-nose".
        terms = [(word, 1) for word in words]
        terms += [(first + second, len(first) + 3) for first, second in pairwise(words)]
        for term, min_length in terms:
            for prefix in _list_prefixes(term, min_length):
                postings = self._postings_by_prefix.setdefault(prefix, {})
                _keep_lowest_cost(postings, entry_id, word_cost if prefix == term else prefix_cost)

    def _group_corrections(self) -> dict[int, list[str]]:
        """Map a token length to the words and prefixes that such a token could misspell."""
        corrections: dict[int, list[str]] = defaultdict(list)
        for prefix in self._word_prefixes:
            if prefix in self._words:
                lengths = range(len(prefix) - 2, len(prefix) + 3)
            else:
                lengths = range(len(prefix), len(prefix) + 1)
            for length in lengths:
                edit_limit = _get_edit_limit(length)
                if edit_limit and abs(length - len(prefix)) <= edit_limit:
                    corrections[length].append(prefix)
        return dict(corrections)


def _get_edit_limit(token_length: int) -> int:
    if token_length >= MIN_LENGTH_FOR_TWO_EDITS:
        return 2
    return 1 if token_length >= MIN_LENGTH_FOR_ONE_EDIT else 0


def _list_prefixes(term: str, min_length: int = 1) -> Iterator[str]:
    return (term[:length] for length in range(min_length, len(term) + 1))


def _keep_lowest_cost(postings: Postings, entry_id: int, cost: float) -> None:
    if entry_id not in postings or cost < postings[entry_id]:
        postings[entry_id] = cost
