"""Great-circle distances and bounding boxes, as SQL expressions."""

import math

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, bindparam, func

EARTH_RADIUS_MILES = 3958.8
MILES_PER_DEGREE = math.radians(EARTH_RADIUS_MILES)

Degrees = SQLColumnExpression[float]
# Latitude and longitude.
Point = tuple[Degrees, Degrees]

# The shopper's location, from the statement parameters `lat` and `lng`.
ORIGIN = (bindparam("lat", type_=Double), bindparam("lng", type_=Double))


def build_origin_parameters(lat: float | None, lng: float | None) -> dict[str, float | None]:
    """Round the coordinates, because PostgreSQL raises an underflow error on tiny numbers."""
    return {"lat": lat and round(lat, 6), "lng": lng and round(lng, 6)}


def build_distance(origin: Point, target: Point) -> ColumnElement[float]:
    """Return the haversine distance in miles."""
    (origin_lat, origin_lng), (target_lat, target_lng) = origin, target
    haversine = build_haversine(target_lat - origin_lat) + (
        build_cosine(origin_lat)
        * build_cosine(target_lat)
        * build_haversine(target_lng - origin_lng)
    )
    return func.asin(func.sqrt(func.least(haversine, 1.0)), type_=Double) * (2 * EARTH_RADIUS_MILES)


def build_cosine(angle: Degrees) -> ColumnElement[float]:
    return func.cos(func.radians(angle), type_=Double)


def build_haversine(angle: Degrees) -> ColumnElement[float]:
    return (1.0 - build_cosine(angle)) * 0.5


def is_within_radius(
    origin: Point, target: Point, radius_miles: SQLColumnExpression[float]
) -> ColumnElement[bool]:
    """Test a bounding box, which an index can serve, then the exact distance.

    The box does not wrap at the 180th meridian, which no two US towns straddle within 250 miles.
    """
    (origin_lat, origin_lng), (target_lat, target_lng) = origin, target
    lat_margin = radius_miles * (1 / MILES_PER_DEGREE)
    poleward_lat = func.least(func.abs(origin_lat, type_=Double) + lat_margin, 89.9, type_=Double)
    lng_margin = lat_margin / build_cosine(poleward_lat)
    return and_(
        target_lng.between(origin_lng - lng_margin, origin_lng + lng_margin),
        target_lat.between(origin_lat - lat_margin, origin_lat + lat_margin),
        build_distance(origin, target) <= radius_miles,
    )
