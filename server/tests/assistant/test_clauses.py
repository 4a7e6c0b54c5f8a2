import pytest

from shoalbook.assistant.clauses.free_text import extract_free_text
from shoalbook.assistant.clauses.split import split_clauses
from tests.assistant.fish_room import recognize


def get_intents(prompt):
    return [clause.intent for clause in split_clauses(extract_free_text(recognize(prompt), prompt))]


@pytest.mark.parametrize(
    ("prompt", "expected"),
    [
        ("sold 5 neons, then 30% wc on a1", ["sale", "maintenance"]),
        ("sold 5 neons for 6 quid moved the kribs to tank 1", ["sale", "move"]),
        ("a1 20% a10 30%", ["maintenance", "maintenance"]),
        ("move 5 neons to a1 and 5 to a10", ["move", "move"]),
        ("remind me friday to test a1 and I sold 3 neons", ["reminder", "sale"]),
    ],
)
def test_each_action_gets_a_clause(prompt, expected):
    assert get_intents(prompt) == expected


@pytest.mark.parametrize(
    ("prompt", "expected"),
    [
        ("30% wc on a1, a10 and tank 2", "maintenance"),
        ("sold 2 male and 3 female mollies, £12", "sale"),
        ("netted 5 neons and put them in a1", "move"),
        ("busy day! did a 30% wc on a1, fish look happy", "maintenance"),
        ("remind me friday to move the kribs and do a water change", "reminder"),
        ("note on a1: not eating, might be guarding eggs", "note"),
    ],
)
def test_details_and_chatter_stay_in_one_clause(prompt, expected):
    assert get_intents(prompt) == [expected]
