from lotlantern.matching.tokens import tokenize


def build_model_key(
    make: str, model: str, series: str | None = None, trim: str | None = None
) -> str:
    return f"{''.join(tokenize(make))}:{''.join(tokenize(model))}".lower()
