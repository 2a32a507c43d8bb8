from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from dev.api_client import ApiUser, LocalServer
from dev.link_previews import SAMPLE_PAGE_URL
from dev.posts import create_comment, create_post, like_post
from dev.uploads import upload_demo_file
from kinloop.clock import get_current_time
from kinloop.models.posts import Comment, Post

COMMENT_INTERVAL = timedelta(minutes=14)


@dataclass(frozen=True)
class DemoPost:
    author: str
    age_hours: int
    text: str = ""
    photos: tuple[str, ...] = ()
    link_url: str | None = None
    likers: tuple[str, ...] = ()
    comments: tuple[tuple[str, str], ...] = ()


DEMO_POSTS = [
    DemoPost(
        "maya_l",
        2,
        "Three days, two blisters, zero regrets. Already planning the next one.",
        photos=("mountain-trail.jpg", "forest-stream.jpg", "autumn-ridge.jpg"),
        likers=("alex", "dara", "ines", "kenji", "priya", "tomas"),
        comments=(
            ("dara", "That first one belongs on a wall."),
            ("kenji", "How was the pass? I heard there was still snow."),
            ("maya_l", "Knee deep for the last hour. Bring gaiters!"),
            ("alex", "Count me in for the next one 🥾"),
            ("ines", "Same. I'll bring the snacks."),
            ("tomas", "Only two blisters? You're getting good at this."),
        ),
    ),
    DemoPost("ines", 5, link_url=SAMPLE_PAGE_URL, likers=("nana", "maya_l", "tomas")),
    DemoPost(
        "alex",
        9,
        "Found this meadow ten minutes from my door. Ten years I've lived here.",
        photos=("dandelion-meadow.jpg",),
        likers=("maya_l", "nana", "priya", "dara"),
        comments=(("nana", "Your grandfather used to take us there."),),
    ),
    DemoPost(
        "maya_l",
        26,
        "Last light on the way down.",
        photos=("summit-sunset.jpg",),
        likers=("kenji", "priya"),
    ),
    DemoPost(
        "tomas",
        31,
        "The studio is finally ready. Paint on one side, noise on the other.",
        photos=("paint-brushes.jpg", "drum-corner.jpg"),
        likers=("alex", "ines"),
        comments=(("priya", "Do the neighbours know yet?"),),
    ),
    DemoPost(
        "priya",
        55,
        "A year ago I could not run to the end of my street. This morning I finished my first "
        "half marathon, slowly and grinning the whole way.\n\nThank you to everyone who came out "
        "at six in the rain, who held my coat, and who pretended that the hill at the end was "
        "flat. It was not flat.\n\nIf you have been thinking of starting: the club meets by the "
        "boathouse on Saturdays, and nobody gets left behind. I know, because I was last for "
        "four months.",
        likers=("alex", "maya_l", "tomas"),
    ),
    DemoPost(
        "dara",
        100,
        "A week of dog-sitting, in four pictures.",
        photos=("dogs-at-door.jpg", "forest-stream.jpg", "dandelion-meadow.jpg", "fig-bowl.jpg"),
        likers=("maya_l",),
    ),
]


async def create_posts(server: LocalServer, users: dict[str, ApiUser]) -> None:
    for demo_post in DEMO_POSTS:
        author = users[demo_post.author]
        media_ids = [await upload_demo_file(author, name) for name in demo_post.photos]
        post = await create_post(
            author, demo_post.text, mediaIds=media_ids, linkUrl=demo_post.link_url
        )
        age = timedelta(hours=demo_post.age_hours)
        await set_age(server, Post, post["id"], age)
        for handle in demo_post.likers:
            await like_post(users[handle], post)
        for position, (handle, text) in enumerate(demo_post.comments, start=1):
            comment = await create_comment(users[handle], post, text)
            await set_age(server, Comment, comment["id"], age - position * COMMENT_INTERVAL)


async def set_age(
    server: LocalServer, model: type[Post | Comment], row_id: str, age: timedelta
) -> None:
    statement = update(model).where(model.id == UUID(row_id))
    async with server.app.state.runtime.open_unit_of_work() as work:
        await work.session.execute(statement.values(created_at=get_current_time() - age))
