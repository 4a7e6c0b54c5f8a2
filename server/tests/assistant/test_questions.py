import pytest

from tests.assistant.fish_room import get_clarification


@pytest.mark.parametrize(
    ("prompt", "expected_code"),
    [
        ("did the kribs spawn", "is_question"),
        ("tank 1 didn't get its water change", "is_negation"),
        ("going to move the kribs to tank 1", "is_plan"),
        ("30% wc on a1 tomorrow", "is_future"),
        ("I think I sold 3 neons", "is_doubt"),
        ("2 neons died", "unsupported_loss"),
        ("bought 6 neons for £10", "unsupported_purchase"),
        ("set the price of the kribs to £10", "unsupported_listing"),
        ("did a 25% water change", "missing_tank"),
        ("30% wc on grow out", "ambiguous_tank"),
        ("sold 3 mollies from tank 2", "group_not_in_tank"),
        ("sold 8 mollies", "missing_gender"),
        ("sold 5 male mollies", "too_many_fish"),
        ("sold 5 neons and 5 platies for £20", "shared_price"),
        ("130% wc on a1", "value_out_of_range"),
        ("remind me to buy food", "missing_due_date"),
        ("delete the display photo", "ambiguous_photo"),
        ("hello", "not_understood"),
    ],
)
def test_a_sentence_that_cannot_be_recorded_gets_a_question(prompt, expected_code):
    assert get_clarification(prompt).code == expected_code


def test_one_unclear_clause_withholds_the_clear_ones():
    assert get_clarification("30% wc on a1 and sold 3 discus").code == "unknown_group"


def test_a_number_that_fills_no_slot_is_quoted_back():
    assert "“17”" in get_clarification("a1 ph 7 17").question


def test_an_ambiguous_name_lists_the_choices():
    assert get_clarification("sold a bristlenose").question == (
        "Which do you mean: Albino Bristlenose Pleco in Rack A1"
        " or Albino Bristlenose Pleco in Grow Out A?"
    )
