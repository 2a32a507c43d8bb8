from datetime import UTC, datetime

from dev.api_client import read_json


def advance_clock(time_machine, duration):
    time_machine.move_to(datetime.now(UTC) + duration)


def read_error(response):
    return response.status_code, response.json()["code"]


async def log_in(user, **fields):
    credentials = {"email": user.email, "password": user.password, **fields}
    return await user.server.client.post("/auth/login", json=credentials)


async def is_signed_in(user):
    return (await user.get("/account")).status_code == 200


async def request_deletion(user):
    read_json(await user.post("/account/delete", json={"password": user.password}))
