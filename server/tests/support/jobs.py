from kinloop.jobs import JOBS, run_job


async def run_named_job(runtime, name):
    await run_job(next(job for job in JOBS if job.name == name), runtime)
