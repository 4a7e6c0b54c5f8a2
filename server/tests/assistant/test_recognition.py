from datetime import date

import pytest

from shoalbook.assistant.recognition.numbers import split_words
from shoalbook.assistant.spans import Kind, select_spans
from shoalbook.assistant.vocabulary import expand_phrases
from tests.assistant.fish_room import recognize


def find_spans(prompt, kind, **overrides):
    return select_spans(recognize(prompt, **overrides), kind)


def test_a_phrase_pattern_expands_to_each_alternative():
    assert expand_phrases("{top|topped} {off|}") == ["top off", "top", "topped off", "topped"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Didn't", "did not"),
        ("pH6,8", "ph 6.8"),
        ("1,200", "1200"),
        ("no3 20", "no3 20"),
        ("twenty-five", "25"),
        ("a hundred and twenty", "120"),
        ("half a dozen", "6"),
        ("point two five", "0.25"),
        ("Café", "cafe"),
    ],
)
def test_text_is_normalised(text, expected):
    assert " ".join(split_words(text)) == expected


@pytest.mark.parametrize(
    ("prompt", "expected_id"),
    [
        ("wc a1", "Rack A1"),
        ("wc a ten", "Rack A10"),
        ("wc tank number twelve", "Tank 12"),
        ("wc t2", "Tank 2"),
        ("wc growout b", "Grow Out B"),
        ("wc on the 180", "180 Display"),
        ("wc hospitl", "Hospital"),
        ("wc on the neon tank", "180 Display"),
    ],
)
def test_a_tank_is_found_by_a_short_or_misspelt_name(prompt, expected_id):
    assert [span.ids for span in find_spans(prompt, Kind.TANK)] == [(expected_id,)]


@pytest.mark.parametrize("name", ["a11", "tank 3", "grow out c", "the pond"])
def test_a_name_that_differs_in_its_code_matches_no_tank(name):
    assert [span.ids for span in find_spans(f"30% wc on {name}", Kind.TANK)] == [()]


def test_an_article_before_a_percentage_is_no_tank():
    assert find_spans("did a 10% wc", Kind.TANK) == []


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("kribs", ("kribs",)),
        ("black mollys", ("mollies",)),
        ("L333s", ("l333",)),
        ("bn", ("plecos", "young plecos")),
        ("ember tetras", ()),
        ("discus", ()),
    ],
)
def test_fish_names_match_their_groups(text, expected_ids):
    assert [span.ids for span in find_spans(f"sold the {text}", Kind.GROUP)] == [expected_ids]


def test_an_english_word_is_not_corrected_to_a_keyword():
    assert find_spans("told", Kind.SELL) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("£1.50", (1.5, "money")),
        ("50p", (0.5, "money")),
        ("twelve dollars fifty", (12.5, "money")),
        ("82f", (82, "F")),
        ("4f", (4, "")),
        ("forty per cent", (40, "percent")),
        ("three, no wait, four", (4, "")),
    ],
)
def test_a_number_has_its_value_and_unit(text, expected):
    assert [(span.value, span.label) for span in find_spans(text, Kind.NUMBER)] == [expected]


def test_a_weekday_has_a_past_and_a_future_date():
    [span] = find_spans("friday", Kind.TIME)

    assert (span.time.past_date, span.time.future_date) == (date(2027, 3, 12), date(2027, 3, 19))


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [("Europe/London", date(2027, 3, 2)), ("America/Chicago", date(2027, 2, 3))],
)
def test_a_numeric_date_follows_the_order_of_the_time_zone(time_zone, expected):
    [span] = find_spans("on 2/3", Kind.TIME, timeZone=time_zone)

    assert span.time.past_date == expected
