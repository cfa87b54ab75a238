from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.shop import DaySimulation, DemoShop, TradingDay


async def set_up_staff(db: AsyncSession, shop: DemoShop) -> DaySimulation:
    async def simulate_day(day: TradingDay) -> None:
        pass

    return simulate_day
