import re
from collections import Counter

import pytest

from shoalbook.species.table import load_species

SPECIES = load_species()
SCIENTIFIC_NAME = re.compile(
    r"[A-Z][a-z]+ ((cf\. )?[a-z]{3,}|sp\.( [\w ]+)?|\N{MULTIPLICATION SIGN} [A-Z][a-z]+ hybrid)"
)


def list_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def test_holds_at_least_1200_species():
    assert len(SPECIES) >= 1200


@pytest.mark.parametrize("column", ["ref", "scientific_name"])
def test_column_is_unique(column):
    assert list_duplicates(getattr(item, column) for item in SPECIES) == []


def test_each_displayed_name_belongs_to_one_species():
    names = [name.lower() for item in SPECIES for name in (item.common_name, *item.trade_names)]

    assert list_duplicates(names) == []


def test_no_synonym_is_the_scientific_name_of_a_row():
    synonyms = {name for item in SPECIES for name in item.synonyms}

    assert synonyms & {item.scientific_name for item in SPECIES} == set()


def test_scientific_names_are_well_formed():
    names = [name for item in SPECIES for name in (item.scientific_name, *item.synonyms)]

    assert [name for name in names if not SCIENTIFIC_NAME.fullmatch(name)] == []


def test_popularity_ranks_are_1_to_4():
    assert {item.popularity_rank for item in SPECIES} == {1, 2, 3, 4}
