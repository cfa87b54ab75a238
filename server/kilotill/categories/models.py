from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from kilotill.core.models import BusinessRecord


class Category(BusinessRecord):
    __tablename__ = "categories"
    __table_args__ = (Index("uq_categories_name", "business_id", text("lower(name)"), unique=True),)

    name: Mapped[str]
    sort_order: Mapped[int]
