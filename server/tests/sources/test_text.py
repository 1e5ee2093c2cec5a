import pytest
from hypothesis import given
from hypothesis import strategies as st

from lotlantern.text import convert_to_sentence_case


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("IT STALLED! WHY? I DON'T KNOW, I'M SORRY.", "It stalled! Why? I don't know, I'm sorry."),
        ("NHTSA RECALL 20V314000 SET CODE P0420", "NHTSA recall 20V314000 set code P0420"),
        ("TL* THE CONTACT OWNS A HONDA CR-V.", "TL* The contact owns a Honda CR-V."),
        ("THE A/C AND THE ABS FAILED IN JULY", "The A/C and the ABS failed in July"),
        ("THE F-150 HAS A 3.5L V6", "The F-150 has a 3.5L V6"),
        ("A FAULTY SEAT BELT. A NEW ONE", "A faulty seat belt. A new one"),
        ("VIN [XXX] AND/OR HIS/A CAR", "VIN [XXX] and/or his/a car"),
        ("The ABS light CAME ON.", "The ABS light CAME ON."),
        ("BUILT MARCH 18 TO MAY 2, IT MAY FAIL", "Built March 18 to May 2, it may fail"),
        ("", ""),
    ],
)
def test_all_capitals_become_sentence_case(text, expected):
    assert convert_to_sentence_case(text) == expected


def test_vehicle_names_keep_their_capitals():
    text = convert_to_sentence_case("MY ACURA MDX AND MY CIVIC", ("MDX", "Civic"))

    assert text == "My Acura MDX and my Civic"


def test_model_named_like_a_common_word_stays_lower_case():
    assert convert_to_sentence_case("THIS IS BROKEN", ("Lexus", "IS")) == "This is broken"


def test_short_lower_case_note_does_not_prevent_the_conversion():
    text = convert_to_sentence_case("THE ENGINE STALLED TWICE ON THE HIGHWAY AT NIGHT. *tr")

    assert text == "The engine stalled twice on the highway at night. *Tr"


@given(st.text(st.characters(max_codepoint=127)))
def test_only_the_case_changes(text):
    assert convert_to_sentence_case(text).lower() == text.lower()
