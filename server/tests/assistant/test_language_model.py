import json
import logging
import time
from threading import Thread

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from shoalbook.assistant import language_model
from tests.assistant.fish_room import CONTEXT

UNREADABLE_PROMPT = "Zebedee wünscht sich einen Dachboden"
ROOM_CALL = ("createRoom", {"name": "Attic"})


def create_completion(*calls):
    tool_calls = [
        {"type": "function", "function": {"name": name, "arguments": json.dumps(arguments)}}
        for name, arguments in calls
    ]
    return json.dumps({"choices": [{"message": {"tool_calls": tool_calls}}]})


class FakeEndpoint:
    """A chat-completions endpoint that records its requests and answers with `response`."""

    def __init__(self):
        self.requests = []
        self.response = Response(create_completion(ROOM_CALL))
        self.server = make_server("127.0.0.1", 0, Request.application(self.respond), threaded=True)

    def respond(self, request):
        self.requests.append((request.path, request.headers["Authorization"], request.json))
        return self.response


@pytest.fixture
def endpoint():
    fake = FakeEndpoint()
    Thread(target=fake.server.serve_forever, args=(0.01,)).start()
    yield fake
    fake.server.shutdown()


@pytest.fixture
def app(create_test_app, endpoint):
    return create_test_app(
        assistant_base_url=f"http://127.0.0.1:{endpoint.server.port}/v1",
        assistant_model="test-model",
        assistant_api_key="test-key",
    )


@pytest.fixture
def post_prompt(client, auth_headers):
    def post(prompt=UNREADABLE_PROMPT, headers=auth_headers):
        body = {"prompt": prompt, "context": CONTEXT}
        return client.post("/assistant", json=body, headers=headers).json

    return post


def test_tool_calls_become_operations(post_prompt):
    expected = {"proposedOps": [{"op": "createRoom", "name": "Attic"}], "question": None}

    assert post_prompt() == expected


def test_the_request_has_the_key_the_model_and_a_tool_for_each_operation(post_prompt, endpoint):
    post_prompt()

    [(path, authorization, body)] = endpoint.requests
    assert (path, authorization) == ("/v1/chat/completions", "Bearer test-key")
    assert body["model"] == "test-model"
    assert len({tool["function"]["name"] for tool in body["tools"]}) == 10
    assert json.loads(body["messages"][1]["content"])["prompt"] == UNREADABLE_PROMPT


def test_a_sentence_from_a_keeper_with_no_account_is_not_sent(post_prompt, endpoint):
    post_prompt(headers={})

    assert endpoint.requests == []


@pytest.mark.parametrize("prompt", ["30% wc on a1", "sold a bristlenose", "didn't do the wc on a1"])
def test_a_sentence_that_the_parser_read_is_not_sent(post_prompt, endpoint, prompt):
    post_prompt(prompt)

    assert endpoint.requests == []


@pytest.mark.parametrize(
    "response",
    [
        Response(create_completion()),
        Response(create_completion(ROOM_CALL, ("deletePhoto", {"photoId": "unknown"}))),
        Response(create_completion(("updateTank", {"tankId": "Tank 1", "photoperiodH": 25}))),
        Response(create_completion(("deleteTank", {"tankId": "Tank 1"}))),
        Response("not JSON"),
        Response(status=500),
    ],
    ids=["no call", "unknown id", "out of range", "unknown tool", "malformed", "server error"],
)
def test_an_unusable_response_leaves_the_question(post_prompt, endpoint, response):
    endpoint.response = response

    assert post_prompt() == post_prompt(headers={})


def test_the_timeout_covers_a_response_that_arrives_slowly(post_prompt, endpoint, monkeypatch):
    def stream_slowly():
        for character in create_completion(ROOM_CALL):
            time.sleep(0.02)
            yield character

    monkeypatch.setattr(language_model, "TIMEOUT_SECONDS", 0.2)
    endpoint.response = Response(stream_slowly())

    assert post_prompt()["proposedOps"] == []


def test_a_response_that_quotes_the_prompt_is_not_logged(post_prompt, endpoint, caplog):
    endpoint.response = Response(UNREADABLE_PROMPT)

    with caplog.at_level(logging.DEBUG):
        post_prompt()

    assert "language model request failed" in caplog.text
    assert "Zebedee" not in caplog.text
