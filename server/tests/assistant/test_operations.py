import pytest

from tests.assistant.fish_room import parse, parse_fields

COUNTS = ("male", "female", "unsexed")


def test_a_sale_has_its_counts_price_buyer_and_date():
    assert parse("sold a trio of mollies to Sam for £18 on Monday") == [
        {
            "op": "markSold",
            "groupId": "mollies",
            "male": 1,
            "female": 2,
            "unsexed": 0,
            "price": 18,
            "buyerNote": "Sam",
            "soldAt": "2027-03-15",
        }
    ]


@pytest.mark.parametrize(
    ("prompt", "expected"),
    [
        ("sold 4 neons", None),
        ("sold 4 neons at 1.50 each", 6),
        ("sold 2 pairs of mollies, 12 a pair", 24),
        ("the shop bought 4 neons for a tenner", 10),
    ],
)
def test_the_price_is_the_total(prompt, expected):
    assert parse_fields(prompt, "price") == [(expected,)]


def test_a_move_with_no_quantity_takes_the_whole_group():
    assert parse_fields("move the mollies to a1", "toTankId", *COUNTS) == [("Rack A1", 4, 10, 6)]


def test_the_rest_is_what_the_earlier_clause_left():
    prompt = "moved 10 neons to a1 and the rest to a10"

    assert parse_fields(prompt, "toTankId", "unsexed") == [("Rack A1", 10), ("Rack A10", 15)]


def test_a_later_clause_sees_changed_genders():
    prompt = "sexed 5 platies as male then sold 8 males"

    assert parse_fields(prompt, "op", "male") == [("changeGender", None), ("markSold", 8)]


def test_an_age_word_selects_between_groups_of_one_name():
    assert parse_fields("sold 6 juvenile bristlenose", "groupId") == [("young plecos",)]


@pytest.mark.parametrize(
    ("prompt", "expected"),
    [
        ("3 of the platies are males", [("unsexed", "male", 3)]),
        ("the molly I thought was female is actually male", [("female", "male", 1)]),
        ("sexed 6 platies, 2m 4f", [("unsexed", "male", 2), ("unsexed", "female", 4)]),
    ],
)
def test_a_gender_change_has_its_source_and_target(prompt, expected):
    assert parse_fields(prompt, "fromGender", "toGender", "count") == expected


def test_readings_and_a_water_change_share_one_entry():
    prompt = "a1 nitrate 40, no ammonia, 80F. Did a 50% wc on a1"
    names = ("nitratePpm", "ammoniaPpm", "tempC", "waterChangePct")

    assert parse_fields(prompt, *names) == [(40, 0, 26.7, 50)]


def test_a_room_stands_for_its_tanks_but_the_excepted_ones():
    prompt = "20% wc on all the lounge tanks except the hospital"

    assert parse_fields(prompt, "tankId") == [("180 Display",)]


def test_a_note_keeps_the_words_as_typed():
    prompt = "note for tank 2: Female isn't eating, 2 days now"

    assert parse_fields(prompt, "type", "text") == [("note", "Female isn't eating, 2 days now")]


@pytest.mark.parametrize(
    ("prompt", "expected"),
    [
        ("the kribs spawned", ("spawn", None)),
        ("kribs laid about 80 eggs", ("eggs", 80)),
        ("krib eggs hatched", ("hatch", None)),
        ("one of the mollies dropped 25 fry", ("freeSwimming", 25)),
        ("counted 45 fry in tank 2", ("fryCount", 45)),
    ],
)
def test_a_breeding_observation_has_its_event_and_count(prompt, expected):
    assert parse_fields(prompt, "event", "count") == [expected]


def test_a_reminder_has_a_title_without_the_request_and_the_time():
    assert parse("remind me every Sunday at 10 to clean the A1 filter") == [
        {
            "op": "addReminder",
            "tankId": "Rack A1",
            "title": "Clean the A1 filter",
            "dueAt": "2027-03-21T10:00:00Z",
            "repeat": "weekly",
            "everyN": None,
            "createsMaintenance": True,
        }
    ]


def test_a_reminder_keeps_its_local_time_across_a_clock_change():
    prompt = "remind me in a fortnight to order food"

    assert parse_fields(prompt, "dueAt") == [("2027-03-31T09:00:00+01:00",)]


def test_a_tank_update_has_only_the_stated_settings():
    [operation] = parse("set tank 2 to 78-82F and 90 litres")

    assert {name: value for name, value in operation.items() if value is not None} == {
        "op": "updateTank",
        "tankId": "Tank 2",
        "tempMinC": 25.6,
        "tempMaxC": 27.8,
        "capacityValue": 90,
        "capacityUnit": "L",
    }


def test_a_new_tank_name_may_hold_keywords():
    assert parse_fields("rename tank 2 to Fry for Sale", "name") == [("Fry for Sale",)]


def test_a_room_name_in_lower_case_is_capitalised():
    assert parse("new room called back porch") == [{"op": "createRoom", "name": "Back Porch"}]


def test_a_photo_of_fish_belongs_to_their_group():
    prompt = "add a photo of the plecos in a1"

    assert parse_fields(prompt, "ownerType", "ownerId") == [("stock", "plecos")]


@pytest.mark.parametrize(
    ("prompt", "expected"),
    [
        ("delete the krib photo", "cave"),
        ("delete the after water change pic", "before"),
        ("remove the latest photo of the display", "scape"),
    ],
)
def test_a_photo_is_found_by_owner_caption_or_age(prompt, expected):
    assert parse_fields(prompt, "photoId") == [(expected,)]
