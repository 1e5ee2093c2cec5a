"""Fictional dealers in large US metro areas."""

import re
from typing import NamedTuple


class SampleDealer(NamedTuple):
    postal_code: str
    name: str

    @property
    def slug(self) -> str:
        return re.sub(r"[^a-z0-9]+", "-", self.name.lower())


# The metro with the deepest stock and the edge cases.
SHOWCASE_METRO = "Austin"

_DEALERS_BY_METRO = {
    "Austin": {
        "78745": "Barton Creek Motors",
        "78746": "Hill Country Auto",
        "78702": "Lady Bird Car Company",
        "78758": "Bluebonnet Pre-Owned",
        "78610": "Onion Creek Autos",
        "78664": "Brushy Bend Motorcars",
        "78666": "Spring Lake Cars and Trucks of San Marcos",
    },
    "Atlanta": {"30318": "Dogwood Lane Motors", "30060": "Kennesaw Gap Auto"},
    "Baltimore": {"21224": "Harbor Light Autos", "21228": "Patapsco Bend Motors"},
    "Boston": {"02134": "Charles Bend Motors", "02169": "Granite Wharf Auto"},
    "Charlotte": {"28205": "Crown Oak Motors", "28105": "Piedmont Trail Auto"},
    "Chicago": {"60618": "Lakefront Loop Motors", "60540": "Prairie Path Auto"},
    "Cincinnati": {"45209": "Seven Hills Car Company", "41042": "River Bluff Motors"},
    "Cleveland": {"44111": "Erie Shore Motors", "44124": "Crooked River Auto"},
    "Columbus": {"43214": "Scioto Bend Motors", "43068": "Buckeye Grove Auto"},
    "Dallas": {"75220": "Trinity Fork Motors", "76011": "Pecan Row Auto"},
    "Denver": {"80210": "Front Range Lantern Motors", "80012": "High Line Car Company"},
    "Detroit": {"48207": "Belle Strait Motors", "48073": "Mile Road Auto"},
    "Houston": {"77007": "Bayou Bend Motorcars", "77479": "Cane Field Auto"},
    "Indianapolis": {"46220": "Canal Walk Motors", "46142": "Sycamore Circle Auto"},
    "Kansas City": {"64111": "Fountain Row Motors", "66212": "Tallgrass Car Company"},
    "Las Vegas": {"89104": "Red Mesa Motors", "89014": "Sagebrush Flats Auto"},
    "Los Angeles": {"90026": "Arroyo Vista Motors", "90807": "Jacaranda Car Company"},
    "Miami": {"33137": "Mangrove Bay Motors", "33020": "Coral Key Auto"},
    "Minneapolis": {"55408": "Loon Lake Motors", "55113": "North Birch Auto"},
    "Nashville": {"37211": "Cumberland Bend Motors", "37064": "Harpeth Ridge Auto"},
    "New York": {"11101": "Five Bridges Motors", "07306": "Palisade Point Auto"},
    "Orlando": {"32803": "Citrus Grove Motors", "34741": "Cypress Knee Auto"},
    "Philadelphia": {"19148": "Cobblestone Row Motors", "08002": "Cooper Creek Auto"},
    "Phoenix": {"85014": "Saguaro Flats Motors", "85210": "Palo Verde Car Company"},
    "Pittsburgh": {"15224": "Incline Street Motors", "15146": "Laurel Ridge Auto"},
    "Portland": {"97214": "Rose Bridge Motors", "97005": "Douglas Fir Auto"},
    "Sacramento": {"95816": "Delta Breeze Motors", "95661": "Gold Trail Auto"},
    "Salt Lake City": {"84115": "Wasatch Bench Motors", "84070": "Cottonwood Gate Auto"},
    "San Antonio": {"78216": "Mission Reach Motors", "78238": "Mesquite Trail Auto"},
    "San Diego": {"92111": "Torrey Bluff Motors", "91910": "Kelp Cove Auto"},
    "San Francisco": {"94103": "Fog Line Motors", "94538": "Redwood Slough Auto"},
    "Seattle": {"98107": "Salmon Locks Motors", "98005": "Cedar Sound Auto"},
    "St. Louis": {"63110": "Confluence Point Motors", "63122": "Meramec Bluff Auto"},
    "Tampa": {"33612": "Pelican Pier Motors", "33713": "Sawgrass Bay Auto"},
    "Washington": {"20002": "Rock Creek Bend Motors", "22204": "Four Mile Car Company"},
}

METROS = {
    metro: [SampleDealer(*item) for item in dealers.items()]
    for metro, dealers in _DEALERS_BY_METRO.items()
}
DEALERS = [dealer for dealers in METROS.values() for dealer in dealers]
