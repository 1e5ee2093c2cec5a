from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from lotlantern.database import Base


class CacheEntry(Base):
    __tablename__ = "cache_entries"

    # A JSON array of the resource's name and its arguments.
    key: Mapped[str] = mapped_column(primary_key=True)
    payload: Mapped[bytes]
    fetched_at: Mapped[datetime]
    used_at: Mapped[datetime]
