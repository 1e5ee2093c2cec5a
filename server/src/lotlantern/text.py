"""Makes NHTSA's narratives readable."""

import re
from functools import lru_cache

_ACRONYM_TEXT = """
    AAA ABS AC ACC ADAS AEB AWD BCM BMW CEL CV CVT DCT DMV DOT DRL DSG DTC ECM ECU EGR EPA EPS ESC
    ESP EV EVAP FCA FMVSS FOIA FWD GDI GM GMC GPS GVWR HID HVAC II III LCD LLC MPG MPH NHTSA
    OBD OCS ODI OEM PCM PCV PSI PTU RPM RWD SRS SUV TCM TCS TIPM TPMS TSB USA USB VDC VIN VSA VSC VW
    TL XXX
"""
_PROPER_NOUN_TEXT = """
    I January February April June July August September October November December Monday Tuesday
    Wednesday Thursday Friday Saturday Sunday Acura Audi Buick Cadillac Chevrolet Chevy Chrysler
    Ford Honda Hyundai Infiniti Jeep Kia Lexus Lincoln Mazda Mercedes Benz Mitsubishi Nissan Subaru
    Takata Tesla Toyota Volkswagen Volvo
"""
_SPELLINGS = {word.upper(): word for word in (_ACRONYM_TEXT + _PROPER_NOUN_TEXT).split()}
# Model names that narratives mostly use as ordinary words.
_COMMON_WORDS = frozenset(
    {"AIR", "AND", "CAB", "CAR", "IN", "IS", "NEW", "SPARK", "SPORT", "TRUCK", "VAN", "WAGON"}
)
# The first two alternatives keep "F-150", "CR-V" and "A/C" whole.
_WORD = re.compile(r"[A-Z]{1,2}-(?:[0-9]+|[A-Z]\b)|A/C\b|[A-Z0-9]+")
_SENTENCE_START = re.compile(r"(?:^(?:TL\* ?)?|[.!?] )[\"'(*]*[a-z]")
# These two months are also verbs.
_AMBIGUOUS_MONTH = re.compile(r"\b(?:march|may)(?= [0-9])")
_MIN_UPPERCASE_SHARE = 0.8


def collapse_whitespace(text: str) -> str:
    """Also replace NUL and lone surrogates, which PostgreSQL rejects, and curly apostrophes."""
    valid_text = text.encode(errors="replace").decode()
    return " ".join(valid_text.replace("\0", " ").replace("\u2019", "'").split())


@lru_cache(maxsize=4096)
def convert_to_sentence_case(text: str, names: tuple[str, ...] = ()) -> str:
    """Rewrite all-capitals `text`, keeping acronyms and codes. Other text is returned unchanged.

    `names` are the words of the vehicle's make and model.
    """
    if not _is_uppercase(text):
        return text
    spellings = {name.upper(): _spell_name(name.upper()) for name in names} | _SPELLINGS

    def spell_word(match: re.Match[str]) -> str:
        word = match[0]
        return spellings.get(word) or (word.lower() if word.isalpha() else word)

    words = _WORD.sub(spell_word, text.upper())
    words = _AMBIGUOUS_MONTH.sub(lambda match: match[0].capitalize(), words)
    return _SENTENCE_START.sub(lambda match: match[0].upper(), words)


def _is_uppercase(text: str) -> bool:
    """NHTSA's staff often append a lower-case note to an all-capitals narrative."""
    return text.isupper() or (
        text[:40].isupper()
        and sum(map(str.isupper, text)) >= _MIN_UPPERCASE_SHARE * sum(map(str.isalpha, text))
    )


def _spell_name(name: str) -> str:
    if name in _COMMON_WORDS:
        return name.lower()
    return name.capitalize() if name.isalpha() and len(name) > 3 else name
