"""The names that the general rules cannot derive. Keys are canonical makes."""

# Real renames, as (pattern, replacement) on a name's space-separated tokens, applied in order.
RENAMES: dict[str, tuple[tuple[str, str], ...]] = {
    # "3.2TL" is a TL.
    "ACURA": ((r"^\d \d ", ""),),
    # The A3 e-tron is the one e-tron with an engine. A Sportback is a body of its e-tron model.
    "AUDI": ((r"^(A 3 .*)E TRON", r"\1PHEV"), (r"SPORTBACK E TRON", "E TRON SPORTBACK")),
    # A 330i and an M340i are 3 Series cars; an M3 is a model of its own.
    "BMW": (
        (r"^ACTIVE ?HYBRID ([35])\b", r"\g<1>35 HYBRID"),
        (r"^ACTIVE ?HYBRID 7\b", "7 SERIES HYBRID"),
        (r"^(?:ACTIVE ?)?(HYBRID|ALPINA) (.+)", r"\2 \1"),
        (r"^(?:M )?([1-8])(\d\d)\b", r"\1 SERIES \1\2"),
    ),
    # vPIC names the C/K pickup by its platform, and EPA calls the Express a "Van".
    "CHEVROLET": (
        (r"^(GMT 400|C K|[CK](?= [123]500( PICKUP|$))|PICKUP)\b", "CK"),
        (r"^VAN\b", "EXPRESS"),
        (r"^S 10 BLAZER", "BLAZER"),
        (r"^CLASSIC", "MALIBU CLASSIC"),
    ),
    # The pickup was the Dodge Ram 1500 before it became the Ram 1500.
    "DODGE": (
        (r"^(?:RAM |B )(?=.*(VAN|WAGON))", "RAM VAN "),
        (r"^(?=[1-5]500\b)", "RAM "),
        (r"^C V\b", "CARGO VAN"),
        (r"^GRAND CARAVAN", "CARAVAN GRAND"),
    ),
    "FORD": (
        (r"^SUPER DUTY ", ""),
        (r"^F 150 (.*)(LIGHTNING|BEV)", r"F 150 LIGHTNING \1"),
        (r"^E TRANSIT", "TRANSIT EV"),
        (r"^(ECONOLINE|CLUB WAGON)( E\b)?", "E"),
        (r"^POLICE INTERCEPTOR SEDAN", "TAURUS POLICE"),
        (r"^POLICE INTERCEPTOR UTIL\w*", "EXPLORER POLICE"),
        (r"^(?=SHELBY)", "MUSTANG "),
    ),
    "HONDA": ((r"^ACCORD CROSSTOUR", "CROSSTOUR"),),
    "HYUNDAI": ((r"^GENESIS (?=GV? \d)", ""),),
    "JAGUAR": ((r"^(X[JKF])([LR])\b", r"\1 \2"), (r"^VDP", "VANDEN PLAS")),
    "LANDROVER": ((r"^(?=EVOQUE|VELAR)", "RANGE ROVER "),),
    # The Mazda3 is "3" at EPA.
    "MAZDA": ((r"^(MAZDA)?SPEED (\d)", r"\2 MAZDASPEED"), (r"^(?=[2356]\b)", "MAZDA ")),
    # AMG and Maybach cars belong to the class that follows; the M-Class is badged ML.
    "MERCEDESBENZ": (
        (r"^(AMG|MAYBACH|\d500) (.+)", r"\2 \1"),
        (r" CLASS\b", ""),
        (r"^ML\b", "M"),
    ),
    # "Cooper" and "John Cooper Works" are trims of every body; alone they mean the Hardtop.
    "MINI": (
        (r"CLUBVAN", "CLUBMAN"),
        (r"^(.+) (CLUBMAN|COUNTRYMAN|PACEMAN)\b", r"\2 \1"),
        (r"^(?=HARDTOP|CONVERTIBLE|COUPE|ROADSTER|JCW|JOHN)", "COOPER "),
    ),
    "NISSAN": ((r"^PATHFINDER ARMADA", "ARMADA"),),
    "POLESTAR": ((r"^(?=\d\b)", "POLESTAR "),),
    # A chassis code or "718" may precede the model.
    "PORSCHE": (
        (r"^(.* )?718 (?=GT 4)", "CAYMAN "),
        (r"^(.* )?718 (?=SPYDER)", "BOXSTER "),
        (r"^.+? (?=911|BOXSTER|CAYENNE|CAYMAN|MACAN|PANAMERA|TAYCAN)", ""),
        (r"^(?=CARRERA [24]|TARGA|TURBO)", "911 "),
    ),
    # smart sold one model.
    "SMART": ((r"^(?!FORTWO)", "FORTWO "),),
    "SUBARU": ((r"^(XV|B 9) ", ""), (r"^(?=OUTBACK SP(OR)?T)", "IMPREZA ")),
    "SUZUKI": ((r"^GRAND VITARA XL", "XL"),),
    "TOYOTA": (
        (r"^GR SUPRA", "SUPRA"),
        (r"^COROLLA MATRIX", "MATRIX"),
        (r"^(?=SOLARA)", "CAMRY "),
    ),
    "VOLKSWAGEN": ((r"^(?=GTI|ALLTRACK)", "GOLF "), (r"^(?=GLI)", "JETTA ")),
    "VOLVO": ((r"CROSS COUNTRY|\bCC(?=MHEV)", "CC "),),
}

# Separate models whose names start with another model's name. They share nothing with it.
DISTINCT_MODELS: dict[str, tuple[str, ...]] = {
    "AUDI": ("A6 e-tron", "e-tron GT", "Q8 e-tron", "S6 e-tron", "SQ8 e-tron"),
    "BMW": ("iX3", "iX5"),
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
    "TOYOTA": ("bZ Woodland", "Corolla Cross", "Crown Signia", "Prius c", "Prius v"),
}

# Models that are sold and rated separately, but whose recalls NHTSA may file under the base name.
DERIVED_MODELS: dict[str, tuple[str, ...]] = {
    "CADILLAC": ("Escalade ESV", "Escalade EXT"),
    "DODGE": ("Grand Caravan",),
    "FORD": ("Explorer Sport Trac",),
    "GMC": ("Yukon XL",),
    "HYUNDAI": ("Elantra GT", "Elantra Touring", "Genesis Coupe", "Santa Fe Sport", "Santa Fe XL"),
    "MITSUBISHI": ("Lancer Evolution", "Mirage G4"),
    "NISSAN": ("Rogue Select", "Versa Note"),
    "TOYOTA": ("Camry Solara", "Corolla iM", "Yaris iA"),
    "VOLKSWAGEN": ("Atlas Cross Sport", "Golf Alltrack", "Golf GTI", "Golf R", "Golf SportWagen"),
    "VOLVO": ("S60 Cross Country", "V60 Cross Country", "V90 Cross Country"),
}

# Names that are a trim or suffix in one source and a whole model name in another.
TRIM_MODELS: dict[str, tuple[str, ...]] = {
    "AUDI": ("ALLROAD",),
    "SUBARU": ("WRX",),
    "TOYOTA": ("IA", "IM"),
}
