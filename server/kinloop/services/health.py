from kinloop.repositories.health import ping_database
from kinloop.services.unit_of_work import Service


class HealthService(Service):
    async def check_readiness(self) -> None:
        """Raise unless PostgreSQL answers. A process can serve without Redis."""
        await ping_database(self.session)
