import pytest
from hypothesis import given
from hypothesis import strategies as st

from lotlantern.matching import (
    build_model_key,
    format_model,
    is_same_model,
    list_source_makes,
    match_recall_names,
)
from tests.matching.vehicles import build_vehicle

SAME_MODELS = {
    "punctuation": ("Ford", "Mustang Mach-E", "MUSTANG MACH E"),
    "missing hyphen": ("Ford", "F-150", "F150 Pickup 4WD"),
    "split word": ("Chevrolet", "Trailblazer", "TRAIL BLAZER"),
    "joined words": ("Toyota", "Land Cruiser", "LANDCRUISER"),
    "ampersand": ("Chrysler", "Town and Country", "TOWN & COUNTRY"),
    "annotation": ("Toyota", "RAV4 Prime (PHEV)", "RAV4 PRIME"),
    "cab suffix": ("Ford", "F-150", "F-150  SUPER CREW"),
    "duty suffix": ("Ford", "F-250", "F-250 SD"),
    "suffix on the vehicle": ("Ford", "Expedition MAX", "EXPEDITION"),
    "make prefix": ("Land Rover", "Defender", "LAND ROVER DEFENDER 110"),
    "make prefix on the vehicle": ("Mazda", "Mazda3", "3 4-Door"),
    "filler prefix": ("Audi", "Q5", "ALL-NEW Q5"),
    "powertrain prefix": ("Genesis", "G80", "ELECTRIFIED G80"),
    "chassis code prefix": ("Porsche", "Cayenne", "E3.2 CAYENNE S"),
    "class and badge": ("Mercedes-Benz", "C-Class", "C 300"),
    "class and AMG badge": ("Mercedes-Benz", "C-Class", "AMG C43"),
    "badge and series": ("BMW", "330i", "3 SERIES"),
    "badge without suffix": ("BMW", "328i", "328"),
    "family and badge": ("Lexus", "RX", "RX350"),
    "series name": ("Ford", "E-350", "ECONOLINE"),
    "list of models": ("Dodge", "Grand Caravan", "Caravan/Grand Caravan"),
    "list on the vehicle": ("BMW", "750i, Alpina B7", "B7 ALPINA"),
    "rename": ("MINI", "Hardtop", "COOPER S"),
    "trim before the model": ("MINI", "Countryman", "COOPER S COUNTRYMAN"),
    "base of a derived model": ("Volkswagen", "GTI", "GOLF"),
}
OTHER_MODELS = {
    "longer number": ("Mazda", "CX-3", "CX-30"),
    "longer word": ("Audi", "Q5", "SQ5"),
    "other second letter": ("Honda", "CR-V", "CR-Z"),
    "other class": ("Mercedes-Benz", "C-Class", "CLA 250"),
    "other badge": ("BMW", "330i", "340I"),
    "other badge suffix": ("BMW", "330i", "330E"),
    "M car": ("BMW", "M3", "M340I"),
    "preceding word": ("Jeep", "Cherokee", "GRAND CHEROKEE"),
    "shared first word": ("Hyundai", "Santa Cruz", "SANTA FE"),
    "distinct longer name": ("Nissan", "Rogue", "ROGUE SPORT"),
    "distinct shorter name": ("Toyota", "Corolla Cross", "COROLLA"),
    "electric namesake": ("Ford", "F-150", "F-150 (SUPER CREW) LIGHTNING BEV"),
    "other size": ("Ram", "1500", "2500"),
    "other body in both names": ("GMC", "Hummer EV Pickup", "HUMMER EV SUV"),
    "other derived model": ("Volkswagen", "Golf R", "GOLF SPORTWAGEN"),
    "other body family": ("MINI", "Hardtop", "COOPER S COUNTRYMAN"),
    "other 718": ("Porsche", "718 Boxster", "718 CAYMAN"),
}


@pytest.mark.parametrize(("make", "model", "name"), SAME_MODELS.values(), ids=SAME_MODELS)
def test_other_spelling_matches(make, model, name):
    assert match_recall_names(build_vehicle(make, model), [(make.upper(), name)])


@pytest.mark.parametrize(("make", "model", "name"), OTHER_MODELS.values(), ids=OTHER_MODELS)
def test_other_model_does_not_match(make, model, name):
    assert match_recall_names(build_vehicle(make, model), [(make.upper(), name)]) == []


@pytest.mark.parametrize(
    ("vehicle", "make", "model"),
    [
        (build_vehicle("Toyota", "Scion FR-S"), "SCION", "FR-S"),
        (build_vehicle("Scion", "tC"), "TOYOTA", "SCION TC"),
        (build_vehicle("Ram", "1500"), "DODGE", "RAM 1500"),
        (build_vehicle("Dodge", "Ram", series="DS (1500)"), "RAM", "1500"),
        (build_vehicle("Mercedes-Benz", "Sprinter"), "MERCEDES BENZ", "SPRINTER 2500"),
    ],
)
def test_model_is_found_under_a_related_make(vehicle, make, model):
    assert make in list_source_makes(vehicle)
    assert is_same_model(vehicle, make, model)


def test_related_make_is_not_searched_for_an_unrelated_model():
    assert list_source_makes(build_vehicle("Hyundai", "Sonata")) == ("HYUNDAI",)


def test_same_model_name_of_another_make_does_not_match():
    assert not is_same_model(build_vehicle("Chevrolet", "Suburban"), "GMC", "SUBURBAN")


@given(st.sampled_from(["BMW", "Ram", "MINI", "Mercedes-Benz", "(", "Ford"]), st.text(max_size=40))
def test_any_text_is_handled_and_is_no_civic(make, text):
    format_model(text)
    assert build_model_key(make, text, text, text) != "honda:civic"
    assert not is_same_model(build_vehicle("Honda", "Civic"), make, text)
