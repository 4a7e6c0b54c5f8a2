import pytest
from hypothesis import given
from hypothesis import strategies as st

from shoalbook.species.index import SpeciesIndex
from shoalbook.species.routes import MAX_QUERY_LENGTH, species_index
from shoalbook.species.search import MAX_RESULT_COUNT, search_species
from shoalbook.species.table import Species, load_species

# For each kind of query, the expected common name of the first result.
EXPECTED_NAMES = {
    "prefix": {"gup": "Guppy", "neon t": "Neon tetra", "apisto cac": "Cockatoo dwarf cichlid"},
    "plural": {"guppies": "Guppy", "clown loaches": "Clown loach", "rams": "German blue ram"},
    "typo": {"cardnal": "Cardinal tetra", "pearl guorami": "Pearl gourami", "kory": "Bronze cory"},
    "plural typo": {"platties": "Platy", "pygmy corries": "Pygmy cory"},
    "prefix typo": {"brislten": "Bristlenose pleco", "boesam": "Boeseman's rainbowfish"},
    "accent": {"Néon": "Neon tetra", "gunthers mouthbrooder": "Günther's mouthbrooder"},
    "possessive": {"Sterba\u2019s": "Sterba's cory", "endlers": "Endler's livebearer"},
    "word order": {"tetra cardinal": "Cardinal tetra", "oscar albino": "Albino oscar"},
    "spacing": {
        "bristle nose": "Bristlenose pleco",
        "rummynose": "Rummy-nose tetra",
        "red tail shark": "Red-tailed black shark",
    },
    "shorthand": {
        "kribs": "Kribensis",
        "cory": "Bronze cory",
        "bn pleco": "Bristlenose pleco",
        "rcs": "Cherry shrimp",
        "apisto": "Cockatoo dwarf cichlid",
        "cyps": "Sardine cichlid",
    },
    "catalog number": {
        "L046": "Zebra pleco (L046)",
        "L46": "Zebra pleco (L046)",
        "l-46": "Zebra pleco (L046)",
        "L 081": "Gold nugget pleco (L018)",
        "cw10": "Gold laser cory (CW010)",
    },
    "scientific name": {
        "Hoplisoma panda": "Panda cory",
        "Corydoras panda": "Panda cory",
        "c. aeneus": "Bronze cory",
        "sterbai cory": "Sterba's cory",
    },
    "trade name": {"blue dreams": "Blue dream shrimp", "crystal red": "Crystal red shrimp"},
    "unknown word": {"alien betta": "Betta", "6 neon tetras": "Neon tetra", "guppy fry": "Guppy"},
}


def search_names(query, index=species_index):
    return [entry.common_name for entry in search_species(index, query)]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        pytest.param(query, name, id=f"{kind}: {query}")
        for kind, names in EXPECTED_NAMES.items()
        for query, name in names.items()
    ],
)
def test_ranks_the_expected_species_first(query, expected_name):
    assert search_names(query)[0] == expected_name


def test_every_displayed_name_ranks_its_own_entry_first():
    names = [entry.common_name for entry in species_index.entries]

    assert [name for name in names if search_names(name)[0] != name] == []


def test_every_scientific_name_and_synonym_ranks_its_species_first():
    misses = [
        name
        for item in load_species()
        for name in (item.scientific_name, *item.synonyms)
        if search_species(species_index, name)[0].species_ref != item.ref
    ]

    assert misses == []


def test_popular_species_ranks_before_an_earlier_row():
    index = SpeciesIndex(
        [
            Species("sp_1", 4, "Reed tetra", "Hyphessobrycon elachys"),
            Species("sp_2", 1, "Neon tetra", "Paracheirodon innesi"),
        ]
    )

    assert search_names("tetra", index) == ["Neon tetra", "Reed tetra"]


@pytest.mark.parametrize("query", ["L999", "L999 pleco", "pleco L-999"])
def test_unknown_catalog_number_matches_no_other_species(query):
    assert search_names(query) == []


@given(st.text(max_size=MAX_QUERY_LENGTH))
def test_any_query_returns_a_bounded_list_of_distinct_species(query):
    refs = [entry.species_ref for entry in search_species(species_index, query)]

    assert len(set(refs)) == len(refs) <= MAX_RESULT_COUNT
