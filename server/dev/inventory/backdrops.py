"""The scenes behind the cars, as SVG in the photos' pixel coordinates."""

PHOTO_SIZE = (1200, 720)


def build_studio(wall: tuple[str, str], floor: tuple[str, str], horizon: int) -> str:
    return f"""
    <linearGradient id="wall" x2="0" y2="1">
      <stop stop-color="{wall[0]}"/><stop offset="1" stop-color="{wall[1]}"/>
    </linearGradient>
    <linearGradient id="floor" x2="0" y2="1">
      <stop stop-color="{floor[0]}"/><stop offset="1" stop-color="{floor[1]}"/>
    </linearGradient>
    <rect width="1200" height="{horizon}" fill="url(#wall)"/>
    <rect y="{horizon}" width="1200" height="{720 - horizon}" fill="url(#floor)"/>"""


def build_lot() -> str:
    trees = "".join(
        f'<circle cx="{x}" cy="{430 - x * 7 % 45}" r="{52 + x * 3 % 30}" fill="{color}"/>'
        for color, first_x in (("#8fb79a", 0), ("#6c9e7c", 47))
        for x in range(first_x, 1280, 83)
    )
    parking_lines = "".join(
        f'<path d="M{x} 500 L{600 + (x - 600) * 1.7} 720" stroke="#e8ecf2" stroke-width="5"/>'
        for x in range(-30, 1300, 252)
    )
    return f"""
    {build_studio(("#8ec2f0", "#e9f4fc"), ("#8b94a3", "#6d7686"), 480)}
    <g fill="#fff" opacity=".8">
      <rect x="120" y="110" width="230" height="40" rx="20"/><circle cx="220" cy="112" r="36"/>
      <rect x="850" y="150" width="190" height="34" rx="17"/><circle cx="960" cy="152" r="30"/>
    </g>
    <svg width="1200" height="470">{trees}</svg>
    <rect y="466" width="1200" height="18" fill="#c9cfd8"/>
    <g opacity=".55">{parking_lines}</g>"""


BACKDROPS = {
    "studio": build_studio(("#eef2f8", "#d3dbe7"), ("#b9c3d3", "#ccd4e0"), 470),
    "lot": build_lot(),
    "showroom": build_studio(("#f6f0e6", "#e2d8c8"), ("#c4b9a8", "#d8cfc1"), 540),
    "dusk": build_studio(("#4f6291", "#e9b98c"), ("#596176", "#414859"), 540),
}
