"""Makes and models as their manufacturers write them."""

import re
from itertools import chain

from lotlantern.matching.makes import COMPANY_TOKENS, MAKES_BY_ABBREVIATION
from lotlantern.matching.tables import DERIVED_MODELS, DISTINCT_MODELS

# Words whose case no rule gives.
_SPELLINGS = """
    ActiveHybrid allroad AMG and BMW BrightDrop bZ bZ4X C-Max DeVille e-Golf e-tron EcoSport
    eSprinter EuroVan GMC GranCabrio GranTurismo i-MiEV iA iM INEOS iQ iX iX3 LaCrosse LeSabre
    Mach-E McLaren MINI ProMaster smart SportWagen SuperCab SuperCrew tC TourX VinFast
    xDrive 4MATIC 4Runner 4xe eAssist CrewMax Plug-in RAV4 PHEV FHEV MHEV FCEV NISMO Si Am
"""
_SPELLINGS_BY_KEY = {word.upper().replace("-", ""): word for word in _SPELLINGS.split()}
_SPELLINGS_BY_KEY |= {"CROSSTREK": "Crosstrek", "SPORTBACK": "Sportback", "IONIQ": "Ioniq"}
# Other words of up to three letters are initials, such as MDX and GTI.
_SHORT_WORDS = """
    AIR ALL BIG CAB CAR ECO EOS FIT GAS GEO ION KIA LOW NEW OFF PRO RAM RIO SKY SOL TON VAN VUE
"""
_SHORT_WORD_SET = frozenset(_SHORT_WORDS.split())
_WORD_PATTERNS = (
    (re.compile(r"F([1-7]50)"), r"F-\1"),
    (re.compile(r"(M?\d{3}L?)I"), r"\1i"),
    (re.compile(r"([A-Z]{0,2}\d{3})H(L?)"), r"\1h\2"),
    (re.compile(r"XDRIVE(\d\d)I"), r"xDrive\1i"),
    (re.compile(r"I(\d)"), r"i\1"),
)
# Words whose case depends on the model: a Scion xD, but a Titan XD; a Santa Fe, but a Forte FE.
_PHRASE_PATTERNS = (
    (re.compile(r"^(Scion )?X([ABD])$"), r"\1x\2"),
    (re.compile(r"Santa FE\b"), "Santa Fe"),
)
# vPIC's annotations: "Giulia (952)", "Kicks MPV", "NISSAN Z".
_ANNOTATION = re.compile(r" \((PHEV|\d+)\)$| (MPV|HATCHBACK)$|^(NISSAN|POLESTAR) ", re.IGNORECASE)
# One feed vendor cuts its upper-case model names at this length.
_TRUNCATED_MODEL_LENGTH = 15
_LONG_MODELS = (
    "Wrangler Unlimited",
    *(name for table in (DISTINCT_MODELS, DERIVED_MODELS) for name in chain(*table.values())),
)


def format_make(make: str) -> str:
    """Return "Honda" for "HONDA", and "BMW" for "Bmw"."""
    text = " ".join(make.upper().split())
    text = MAKES_BY_ABBREVIATION.get(text, text).replace("MERCEDES BENZ", "MERCEDES-BENZ")
    return " ".join(_format_word(word) for word in text.split() if word not in COMPANY_TOKENS)


def format_model(model: str) -> str:
    """Return "RAV4 Prime" for vPIC's "RAV4 Prime (PHEV)", and "F-150" for a feed's "F150"."""
    return format_words(_ANNOTATION.sub("", " ".join(complete_truncated_model(model).split())))


def format_words(text: str) -> str:
    """Return "Corolla Cross" for "COROLLA CROSS". Words in mixed case keep their case."""
    words = " ".join(map(_format_word, text.split()))
    for pattern, replacement in _PHRASE_PATTERNS:
        words = pattern.sub(replacement, words)
    return words


def complete_truncated_model(model: str) -> str:
    """Return "Range Rover Sport" for "RANGE ROVER SPO". Other names are returned unchanged."""
    if len(model) != _TRUNCATED_MODEL_LENGTH or not model.isupper():
        return model
    return next((name for name in _LONG_MODELS if name.upper().startswith(model)), model)


def _format_word(word: str) -> str:
    if spelling := _SPELLINGS_BY_KEY.get(word.upper().replace("-", "")):
        return spelling
    if not word.isupper():
        return word
    for pattern, replacement in _WORD_PATTERNS:
        if match := pattern.fullmatch(word):
            return match.expand(replacement)
    return re.sub(r"[^\W\d]+", lambda match: _format_letters(match[0]), word)


def _format_letters(letters: str) -> str:
    is_word = len(letters) > 3 and re.search("[AEIOUY]", letters[1:])
    return letters.capitalize() if is_word or letters in _SHORT_WORD_SET else letters
