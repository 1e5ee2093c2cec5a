from lotlantern.vehicle import Vehicle


def list_source_makes(vehicle: Vehicle) -> tuple[str, ...]:
    return (vehicle.make.upper(),)
