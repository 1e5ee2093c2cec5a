import re


def tokenize(text: str) -> tuple[str, ...]:
    return tuple(re.findall(r"[A-Z]+|[0-9]+", text.upper().replace("&", " AND ")))
