import logging

import pytest

from tests.assistant.fish_room import CONTEXT


def post_prompt(client, prompt, **overrides):
    return client.post("/assistant", json={"prompt": prompt, "context": CONTEXT | overrides})


def test_a_keeper_with_no_account_gets_operations(client):
    response = post_prompt(client, "add a room called Attic")

    assert response.json == {
        "proposedOps": [{"op": "createRoom", "name": "Attic"}],
        "question": None,
    }


def test_a_date_time_is_iso_8601_with_the_local_offset(client):
    response = post_prompt(client, "30% wc on a1", timeZone="America/New_York")

    assert response.json["proposedOps"][0]["date"] == "2027-03-17T10:20:00-04:00"


def test_a_question_comes_with_no_operations(client):
    response = post_prompt(client, "did a 25% water change")

    assert response.json == {"proposedOps": [], "question": "Which tank is that for?"}


@pytest.mark.parametrize(
    ("prompt", "overrides", "expected_text"),
    [
        (" ", {}, "at least 1 character"),
        ("x" * 1001, {}, "at most 1000 characters"),
        ("wc", {"tanks": CONTEXT["tanks"][:1] * 501}, "at most 500 items"),
        ("wc", {"groups": CONTEXT["groups"][:1] * 5001}, "at most 5000 items"),
        ("wc", {"timeZone": "Mars/Olympus"}, "IANA time zone"),
        ("wc", {"now": "9999-12-31T23:00:00Z"}, "2000 to 2199"),
    ],
    ids=["empty", "long", "tanks", "groups", "time zone", "year"],
)
def test_input_past_a_limit_is_refused_with_the_limit(client, prompt, overrides, expected_text):
    response = post_prompt(client, prompt, **overrides)

    assert response.status_code == 422
    assert expected_text in response.json["message"]


def test_a_bad_token_is_refused(client):
    body = {"prompt": "30% wc on a1", "context": CONTEXT}

    response = client.post("/assistant", json=body, headers={"Authorization": "Bearer x"})

    assert response.status_code == 401


@pytest.mark.parametrize("prompt", ["sold 3 neons to Zebedee", "Zebedee", "Zebedee" * 200])
def test_the_prompt_is_not_logged(client, caplog, prompt):
    with caplog.at_level(logging.DEBUG):
        post_prompt(client, prompt)

    assert "Zebedee" not in caplog.text
