from hypothesis import example, given, settings
from hypothesis import strategies as st

from shoalbook.assistant.parser import parse_prompt
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.recognition.lexicon import PHRASES, UNITS
from shoalbook.assistant.vocabulary import TIME_WORDS
from tests.assistant.fish_room import CONTEXT, create_context

NAMES = [tank["name"] for tank in CONTEXT["tanks"]] + ["mollies", "neons", "plecos", "Shed"]
KEYWORDS = ["sold", "moved", "sexed", "wc", "remind me", "set", "note", "photo", "male", "to", ","]

fragments = st.one_of(
    st.sampled_from(NAMES),
    st.sampled_from(KEYWORDS),
    st.sampled_from(sorted({" ".join(phrase) for phrase in (*PHRASES, *UNITS)} | TIME_WORDS)),
    st.integers(0, 30).map(str),
    st.floats(0, 1e12).map(str),
)
sentences = st.lists(fragments, min_size=1, max_size=12).map(" ".join)


def get_answer(prompt, context):
    try:
        return parse_prompt(prompt, context)
    except ClarificationError as error:
        return error.question


def test_arbitrary_text_never_causes_a_server_error(create_test_app):
    client = create_test_app(rate_limit_open_routes="10000/minute").test_client()

    @given(st.text(max_size=1100) | sentences)
    def check_prompt(prompt):
        response = client.post("/assistant", json={"prompt": prompt, "context": CONTEXT})
        assert response.status_code in (200, 422)

    check_prompt()


@settings(max_examples=500)
@given(sentences)
@example("\ufdfa wc on a1 on tuesday")
@example("remind me at 1" + ",000" * 120)
def test_any_mix_of_keywords_gets_operations_or_a_question(prompt):
    assert get_answer(prompt, create_context())


@settings(max_examples=200)
@given(
    name=st.text(max_size=20) | fragments, template=st.sampled_from(["30% wc on {}", "sold 2 {}"])
)
def test_any_record_name_gets_operations_or_a_question(name, template):
    tanks = [{"id": "Tank 1", "name": name}]
    groups = [CONTEXT["groups"][0] | {"commonName": name}]

    assert get_answer(template.format(name), create_context(tanks=tanks, groups=groups))
