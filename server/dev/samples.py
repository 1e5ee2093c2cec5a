"""The sample VINs that the dev launcher prints and the app's dev banner lists."""

from lotlantern.api_model import ApiModel


class Sample(ApiModel):
    vin: str
    title: str
    description: str


SAMPLES = [
    Sample(vin=vin, title=title, description=description)
    for vin, title, description in [
        ("5N1AT2MV0HC800123", "2017 Nissan Rogue SV", "Park-outside recall; no data for 2012"),
        ("2HKRW1H56JH512846", "2018 Honda CR-V EX", "30 MPG combined on regular"),
        ("JM1GL1VM9M1604718", "2021 Mazda6 Touring", "No recalls"),
        ("1FADP3K24EL273905", "2014 Ford Focus SE", "Do-not-drive recall; deaths"),
        (
            "1FTFW1E5XJF142757",
            "2018 Ford F-150 XLT",
            "Several cab variants and fitting configurations",
        ),
        (
            "1GCUYDED6KZ318460",
            "2019 Chevrolet Silverado 1500 LT",
            "Recalls filed under another name",
        ),
        ("2T3RWRFV4KW027391", "2019 Toyota RAV4 XLE Hybrid", "Hybrid"),
        ("5YJ3E1EB0MF931572", "2021 Tesla Model 3 Long Range", "Electric"),
        ("2C4RC1S7XMR548209", "2021 Chrysler Pacifica Hybrid Limited", "Plug-in hybrid"),
        ("1FT7W2BT5KE461083", "2019 Ford F-250 Lariat", "Heavy-duty pickup; not crash-rated"),
        (
            "1HGCM56706A084215",
            "2006 Honda Accord EX",
            "Pre-2011 stars; aftermarket recalls; all-capitals text",
        ),
        ("4T1BF1FK8EU790634", "2014 Toyota Camry LE", "Complaints may be incomplete"),
        (
            "WDC0J6EB8KF586127",
            "2019 Mercedes-Benz GLC-Class AMG GLC43 4MATIC Coupe",
            "24 recalls and 5,133 complaints",
        ),
        ("19XFC2F50HE206549", "2017 Honda Civic LX", "A recall of the hatchback only"),
        ("SBM14FCA4LW004318", "2020 McLaren 720S Performance", "Not matched in any source"),
        ("4T1K99AKXKU104277", "2019 Toyota, unknown model", "Vehicle not supported"),
        ("5N1AT2MV8HC800123", "2017 Nissan Rogue SV, mistyped", "Wrong check digit"),
    ]
]
