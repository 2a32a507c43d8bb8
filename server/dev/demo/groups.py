"""The groups of the account `alex`, who is an admin of one, a member of one and owns one."""

from datetime import timedelta
from typing import Any

from sqlalchemy import func, select, update
from sqlalchemy.orm import aliased

from dev.api_client import ApiUser, LocalServer, read_json, sign_up_user
from dev.demo.transcripts import DAY, HOUR, Line, send_transcript
from dev.uploads import DEMO_MEDIA_DIRECTORY, upload_demo_file, upload_media
from kinloop.models.messages import Message, MessageKind

# Club members who joined by link and are nobody's friends.
WALKER_NAMES = [
    "Aiko Tanaka",
    "Ben Whitlock",
    "Chiara Conti",
    "Dev Malhotra",
    "Elif Aydın",
    "Felix Brandt",
    "Grace Mensah",
    "Hugo Lefèvre",
    "Isla Munro",
    "Jonas Berg",
    "Kofi Adjei",
    "Lena Ortega",
    "Oskar Nowak",
    "Rhys Morgan",
    "Sofia Petrova",
    "Theo Marsh",
    "Uma Nair",
    "Viktor Hale",
]
WALKER_RULES = (
    "1. We leave on time, and we come back together.\n"
    "2. Tell the walk leader if you turn back early.\n"
    "3. Ask before you post photos of other people."
)
WALKER_LINES = [
    Line(6 * DAY, "tomas", "Welcome, everyone! Walks are on Saturdays, whatever the weather."),
    Line(3 * DAY, "maya_l", "From last weekend", "autumn-ridge.jpg", reactions={"alex": "😍"}),
    Line(3 * DAY - 2, "maya_l", file_name="forest-stream.jpg"),
    Line(3 * DAY - 30, "alex", "And the way down", "summit-sunset.jpg"),
    Line(2 * DAY, "dara", file_name="voice-note.m4a"),
    Line(DAY + HOUR, "grace", "Lunch spot, for anyone who missed it", "dandelion-meadow.jpg"),
    Line(DAY, "tomas", fields={"kind": "location", "lat": 46.54, "lng": 11.82}),
    Line(DAY - 5, "alex", "Can Priya join us?", seen_by=["alex", "tomas", "maya_l", "ines"]),
]
RECENT_WALKER_LINES = [
    Line(17, "tomas", "The crossing today", "mountain-pan.mp4"),
    Line(13, "ines", file_name="Route notes.pdf"),
    Line(11, "viktor", "Anyone want to buy a barely used tent?"),
    Line(
        9,
        "tomas",
        "Trailhead at 7, bring layers",
        reactions=dict.fromkeys(["maya_l", "ines", "dara", "priya", "grace"], "👍"),
    ),
]
LUNCH_LINES = [
    Line(DAY + 300, "nana", "Sunday at ours?"),
    Line(DAY + 290, "alex", "We'll bring dessert", seen_by=["alex", "nana"]),
    Line(DAY + 200, "dara", "What time?"),
    Line(DAY + 195, "nana", "One o'clock. Sharp, this time"),
    Line(DAY + 190, "dara", "That was once!"),
    Line(DAY + 188, "ines", "It was twice", reactions={"nana": "😂"}),
    Line(DAY + 150, "ines", "Shall I make the fig tart again?"),
    Line(DAY + 145, "dara", "Yes"),
    Line(DAY + 144, "dara", "Make two"),
    Line(DAY + 100, "nana", "Is anyone bringing the dogs?"),
    Line(DAY + 95, "dara", "They are already waiting by the door", "dogs-at-door.jpg"),
    Line(DAY + 60, "ines", "I'll need about twenty figs"),
    Line(DAY + 31, "nana", "I think we can manage that"),
    Line(DAY + 30, "nana", file_name="fig-bowl.jpg"),
]
DRUM_LINES = [
    Line(3 * DAY + 90, "kenji", "The hall is ours from 7 on Thursday"),
    Line(3 * DAY + 80, "priya", "All set up", "drum-corner.jpg", reactions={"alex": "🔥"}),
    Line(3 * DAY + 70, "kenji", "What are we playing?", seen_by=["alex"]),
]


async def create_groups(users: dict[str, ApiUser]) -> None:
    server = users["alex"].server
    await create_walking_club(users, await create_walkers(server, users["alex"].password))
    await create_lunch_group(users)
    await create_drum_group(users)
    await backdate_system_messages(server)


async def create_walkers(server: LocalServer, password: str) -> dict[str, ApiUser]:
    names_by_handle = {name.split()[0].lower(): name for name in WALKER_NAMES}
    return {
        handle: await sign_up_user(
            server,
            handle=handle,
            display_name=name,
            email=f"{handle}@example.com",
            password=password,
        )
        for handle, name in names_by_handle.items()
    }


async def create_group(owner: ApiUser, members: list[ApiUser], name: str, photo: str) -> str:
    request = {
        "type": "group",
        "name": name,
        "memberIds": [member.id for member in members],
        "photoMediaId": await upload_demo_file(owner, photo),
    }
    return str(read_json(await owner.post("/conversations", json=request))["id"])


async def update_settings(user: ApiUser, group_id: str, **settings: Any) -> None:
    read_json(await user.patch(f"/conversations/{group_id}/settings", json=settings))


async def create_walking_club(users: dict[str, ApiUser], walkers: dict[str, ApiUser]) -> None:
    alex, tomas = users["alex"], users["tomas"]
    founders = [users[handle] for handle in ["alex", "maya_l", "ines", "dara"]]
    group_id = await create_group(tomas, founders, "Ridge Walkers", "mountain-trail.jpg")
    group_url = f"/conversations/{group_id}"
    read_json(await tomas.patch(group_url, json={"rules": WALKER_RULES}))
    for admin in [alex, users["maya_l"]]:
        read_json(await tomas.patch(f"{group_url}/members/{admin.id}", json={"role": "admin"}))
    for founder in founders:
        await update_settings(founder, group_id, hasSeenRules=True)

    token = read_json(await tomas.post(f"{group_url}/invite-link"))["url"].rpartition("/")[2]
    for walker in walkers.values():
        read_json(await walker.post(f"/invites/{token}/join"))
    await send_transcript(users | walkers, group_id, WALKER_LINES)

    read_json(await tomas.post(f"{group_url}/members", json={"userIds": [users["priya"].id]}))
    await send_transcript(users | walkers, group_id, RECENT_WALKER_LINES)
    read_json(await alex.put(f"/blocks/{walkers['viktor'].id}"))


async def create_lunch_group(users: dict[str, ApiUser]) -> None:
    members = [users[handle] for handle in ["alex", "dara", "ines"]]
    group_id = await create_group(users["nana"], members, "Sunday Lunch", "fig-bowl.jpg")
    await send_transcript(users, group_id, LUNCH_LINES)
    await update_settings(users["alex"], group_id, mute="always")


async def create_drum_group(users: dict[str, ApiUser]) -> None:
    alex = users["alex"]
    members = [users[handle] for handle in ["kenji", "priya", "tomas"]]
    group_id = await create_group(alex, members, "Drum Circle", "drum-corner.jpg")
    document = (DEMO_MEDIA_DIRECTORY / "Route notes.pdf").read_bytes()
    setlist = await upload_media(
        alex, "file", document, mime="application/pdf", fileName="Setlist.pdf"
    )
    setlist_line = Line(3 * DAY, "alex", fields={"kind": "file", "mediaId": setlist["id"]})
    await send_transcript(users, group_id, [*DRUM_LINES, setlist_line])


async def backdate_system_messages(server: LocalServer) -> None:
    """Move each system message to just before the next written one."""
    later = aliased(Message)
    next_time = select(func.min(later.created_at)).where(
        later.conversation_id == Message.conversation_id,
        later.sequence_number > Message.sequence_number,
    )
    statement = (
        update(Message)
        .where(Message.kind == MessageKind.SYSTEM)
        .values(created_at=next_time.scalar_subquery() - timedelta(minutes=1))
    )
    async with server.app.state.runtime.open_unit_of_work() as work:
        await work.session.execute(statement)
