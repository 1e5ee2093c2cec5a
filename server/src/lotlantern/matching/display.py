def format_make(make: str) -> str:
    return make.upper() if make.upper() in {"BMW", "GMC", "MINI"} else make.title()


def format_model(model: str) -> str:
    return " ".join(
        w.title() if w.isupper() and w.isalpha() and len(w) > 3 else w for w in model.split()
    )
