"""The names that the general rules cannot derive. Keys are canonical makes."""

# Real renames, as (pattern, replacement) on a name's space-separated tokens, applied in order.
RENAMES: dict[str, tuple[tuple[str, str], ...]] = {
    # A 330i and an M340i are 3 Series cars; an M3 is a model of its own.
    "BMW": (
        (r"^(M )?([1-8])(\d\d)\b", r"\2 SERIES \2\3"),
        (r"^(?:ACTIVE ?HYBRID) ([357])\b", r"\1 SERIES HYBRID"),
    ),
    # The pickup was the Dodge Ram 1500 before it became the Ram 1500.
    "DODGE": ((r"^(?=[1-5][05]00\b)", "RAM "),),
    "FORD": ((r"^F 150 BEV", "F 150 LIGHTNING"),),
    # Mazda3 is "3" at EPA.
    "MAZDA": ((r"^(?=[2356]\b)", "MAZDA "), (r"^MIATA", "MX 5")),
    # AMG and Maybach cars belong to the class that follows; the M-Class is badged ML.
    "MERCEDESBENZ": (
        (r"^(AMG|MAYBACH) (.+)", r"\2 \1"),
        (r" CLASS\b", ""),
        (r"^ML\b", "M"),
    ),
    # "Cooper" and "John Cooper Works" are trims of every body; alone they mean the Hardtop.
    "MINI": (
        (r"^(.+) (CLUBMAN|COUNTRYMAN|PACEMAN)\b", r"\2 \1"),
        (r"^(?=HARDTOP|CONVERTIBLE|COUPE|ROADSTER|JCW|JOHN)", "COOPER "),
    ),
    "POLESTAR": ((r"^(?=\d\b)", "POLESTAR "),),
    "SUBARU": ((r"^(XV|B 9) ", ""),),
    "VOLKSWAGEN": ((r"^GOLF GTI", "GTI"), (r"^GLI", "JETTA GLI")),
}

# Separate models whose names start with another model's name. They share nothing with it.
DISTINCT_MODELS: dict[str, tuple[str, ...]] = {
    "AUDI": ("e-tron GT", "Q8 e-tron"),
    "BUICK": ("Encore GX",),
    "CADILLAC": ("Escalade IQ", "Escalade IQL"),
    "CHEVROLET": ("Blazer EV", "Bolt EUV", "Equinox EV", "Silverado EV"),
    "DODGE": ("ProMaster City", "Ram Van"),
    "FIAT": ("500L", "500X"),
    "FORD": ("Bronco Sport", "F-150 Lightning", "Mustang Mach-E", "Taurus X", "Transit Connect"),
    "GMC": ("Sierra EV",),
    "HUMMER": ("H3T",),
    "HYUNDAI": ("Ioniq 5", "Ioniq 6", "Ioniq 9"),
    "JEEP": ("Wagoneer S",),
    "LANDROVER": (
        "Discovery Sport",
        "Range Rover Evoque",
        "Range Rover Sport",
        "Range Rover Velar",
    ),
    "MITSUBISHI": ("Eclipse Cross", "Montero Sport", "Outlander Sport"),
    "NISSAN": ("NV200", "Rogue Sport"),
    "RIVIAN": ("R1S", "R1T"),
    "TOYOTA": ("Corolla Cross", "Crown Signia", "Prius c", "Prius v"),
}

# Models that are sold and rated separately, but whose recalls NHTSA may file under the base name.
DERIVED_MODELS: dict[str, tuple[str, ...]] = {
    "CADILLAC": ("Escalade ESV", "Escalade EXT"),
    "FORD": ("Explorer Sport Trac",),
    "GMC": ("Yukon XL",),
    "HONDA": ("Accord Crosstour",),
    "HYUNDAI": ("Elantra GT", "Elantra Touring", "Genesis Coupe", "Santa Fe Sport", "Santa Fe XL"),
    "MITSUBISHI": ("Mirage G4",),
    "NISSAN": ("Rogue Select", "Versa Note"),
    "TOYOTA": ("Camry Solara", "Corolla iM", "Yaris iA"),
    "VOLKSWAGEN": ("Atlas Cross Sport", "Golf Alltrack", "Golf R", "Golf SportWagen"),
}
