"""Scheduled entry points. A job is idempotent, and calls a service as a route does."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger
from apscheduler.triggers.interval import IntervalTrigger

from kinloop.clock import get_current_time
from kinloop.metrics import JOB_FINISH_TIME
from kinloop.repositories.locks import try_advisory_lock
from kinloop.services.activities import ActivityService
from kinloop.services.codes import CodeService
from kinloop.services.emails import EmailService
from kinloop.services.erasure import ErasureService
from kinloop.services.media import MediaService
from kinloop.services.purchases import PurchaseService
from kinloop.services.sessions import SessionService
from kinloop.services.stories import StoryService
from kinloop.services.unit_of_work import Runtime, UnitOfWork

MISFIRE_GRACE_SECONDS = 600
# Intervals count from here, so that a job is due at the same times in every process.
INTERVAL_START_TIME = datetime(2000, 1, 1, tzinfo=UTC)

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class Job:
    name: str
    # A crontab expression in UTC, or an interval.
    schedule: str | timedelta
    run: Callable[[UnitOfWork], Awaitable[object]]


JOBS: list[Job] = [
    Job(
        "revoke_invalid_sessions",
        timedelta(seconds=30),
        lambda work: SessionService(work).revoke_invalid_sessions(),
    ),
    Job(
        "retry_unsettled_purchases",
        timedelta(minutes=1),
        lambda work: PurchaseService(work).retry_unsettled_purchases(),
    ),
    Job(
        "retry_pending_emails",
        timedelta(minutes=1),
        lambda work: EmailService(work).retry_pending_emails(),
    ),
    Job("poll_refunds", "35 * * * *", lambda work: PurchaseService(work).poll_refunds()),
    Job("erase_due_accounts", "10 * * * *", lambda work: ErasureService(work).erase_due_accounts()),
    Job("delete_expired_codes", "5 * * * *", lambda work: CodeService(work).delete_expired_codes()),
    Job(
        "delete_expired_stories",
        "0 * * * *",
        lambda work: StoryService(work).delete_expired_stories(),
    ),
    Job(
        "delete_old_activities",
        "45 3 * * *",
        lambda work: ActivityService(work).delete_old_activities(),
    ),
    Job("delete_unused_media", "20 * * * *", lambda work: MediaService(work).delete_unused_media()),
]


async def run_job(job: Job, runtime: Runtime) -> None:
    """Run `job` unless another process is running it."""
    # The lock has its own transaction, so that the job can commit in steps.
    async with runtime.open_unit_of_work() as lock_work:
        if await try_advisory_lock(lock_work.session, job.name):
            async with runtime.open_unit_of_work() as work:
                await job.run(work)
            logger.info("job_finished", job=job.name)
            JOB_FINISH_TIME.labels(job.name).set_to_current_time()


async def run_scheduled_job(job: Job, runtime: Runtime) -> None:
    """Run `job` unless another process has claimed this run."""
    redis = runtime.adapters.redis
    # Every process computes the same next time, however late its own scheduler is.
    next_time = create_trigger(job.schedule).get_next_fire_time(None, get_current_time())
    run_key = f"{job.name}:{next_time.isoformat()}"
    if redis is None or await redis.claim_key(run_key, lifetime_seconds=MISFIRE_GRACE_SECONDS):
        await run_job(job, runtime)


def create_trigger(schedule: str | timedelta) -> CronTrigger | IntervalTrigger:
    if isinstance(schedule, str):
        return CronTrigger.from_crontab(schedule, timezone=UTC)
    return IntervalTrigger(
        seconds=schedule.total_seconds(), start_date=INTERVAL_START_TIME, timezone=UTC
    )


@asynccontextmanager
async def run_scheduler(runtime: Runtime) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            run_scheduled_job,
            create_trigger(job.schedule),
            args=[job, runtime],
            name=job.name,
            misfire_grace_time=MISFIRE_GRACE_SECONDS,
        )
    scheduler.start()
    yield
    scheduler.shutdown(wait=False)
