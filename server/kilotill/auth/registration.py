from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.schemas import BusinessRegistration
from kilotill.auth.service import create_auth_user
from kilotill.businesses.models import Business
from kilotill.members.models import Member, MemberRole, MemberStatus
from kilotill.stores.errors import DuplicateStoreNameError
from kilotill.stores.service import create_store


async def register_business(db: AsyncSession, *, body: BusinessRegistration) -> Member:
    """Create the business with its stores and return its first owner."""
    user = await create_auth_user(db, email=body.email, password=body.password)
    owner = Member(
        auth_user_id=user.id,
        name=body.owner_name,
        role=MemberRole.OWNER,
        status=MemberStatus.ACTIVE,
        can_sell=True,
        business=Business(
            name=body.business_name,
            currency=body.currency,
            default_tax_rate=body.default_tax_rate,
            time_zone=body.time_zone,
        ),
    )
    db.add(owner)
    await db.flush()

    for index, name in enumerate(body.store_names):
        try:
            await create_store(db, business_id=owner.business_id, name=name)
        except DuplicateStoreNameError as error:
            raise DuplicateStoreNameError(field=f"storeNames.{index}", name=name) from error
    return owner
