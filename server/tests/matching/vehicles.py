from lotlantern.vehicle import Vehicle


def build_vehicle(make, model, **hints):
    return Vehicle(year=2019, make=make, model=model, **hints)


def list_matches(match, vehicle, models):
    """Return the `models`, all of the vehicle's make, that the function `match` selects."""
    return {name.model for name in match(vehicle, [(vehicle.make.upper(), m) for m in models])}
