"""The direct conversations of the account `alex`."""

from dev.api_client import ApiUser
from dev.chat_client import open_direct_conversation
from dev.demo.transcripts import DAY, HOUR, Line, send_transcript

TRAILS = ["Eagle Ridge", "Larch Valley", "Mirror Lake", "Three Sisters", "Fox Hollow", "Old Mill"]
WEEKLY_EXCHANGE = [
    ("maya_l", "How about {trail} this weekend?"),
    ("alex", "How long is it?"),
    ("maya_l", "About {distance} km, and the climb is all in the first hour"),
    ("alex", "I'm in"),
    ("alex", "I'll drive if you bring the coffee ☕"),
    ("maya_l", "Deal. Pick me up at 7?"),
    ("alex", "See you then"),
]
HISTORY_WEEK_COUNT = 18


def list_weekly_lines() -> list[Line]:
    """Return several pages of history."""
    return [
        Line(
            age_minutes=week * 7 * DAY - 3 * index,
            sender=sender,
            body=text.format(trail=TRAILS[week % len(TRAILS)], distance=8 + week % 9),
        )
        for week in range(HISTORY_WEEK_COUNT, 0, -1)
        for index, (sender, text) in enumerate(WEEKLY_EXCHANGE)
    ]


def list_transcripts(sticker_ids: dict[str, str]) -> dict[str, list[Line]]:
    def build_sticker_fields(label: str) -> dict[str, str]:
        return {"kind": "sticker", "stickerId": sticker_ids[label]}

    viewpoint = {"kind": "location", "lat": 46.5197, "lng": 11.7676}
    return {
        "maya_l": [
            *list_weekly_lines(),
            Line(DAY + 40, "maya_l", "Going for sunrise tomorrow. Wish me luck"),
            Line(DAY + 35, "alex", "Take the warm gloves this time!", reactions={"maya_l": "😂"}),
            Line(29, "maya_l", "Made it to the top!"),
            Line(
                28, "maya_l", "Worth the 5 am start", "mountain-trail.jpg", reactions={"alex": "😍"}
            ),
            Line(21, "alex", "That view! Which trail is it?", reply_to="Worth the 5 am start"),
            Line(
                20,
                "alex",
                fields=build_sticker_fields("Lion: Proud of you"),
                seen_by=["alex", "maya_l"],
            ),
            Line(10, "maya_l", file_name="voice-note.m4a"),
            Line(2, "maya_l", "Come with me next Saturday?"),
        ],
        "dara": [
            Line(2 * HOUR, "dara", "Are we still on for the market?"),
            Line(2 * HOUR - 4, "alex", "Of course. 11 by the flower stall?"),
            Line(90, "dara", "Perfect", reply_to="Of course. 11 by the flower stall?"),
            Line(89, "dara", fields=build_sticker_fields("Partying face")),
            Line(86, "alex", "See you there!", seen_by=["alex", "dara"]),
        ],
        "ines": [
            Line(DAY + 2 * HOUR, "ines", "The studio is finally set up", "paint-brushes.jpg"),
            Line(DAY + HOUR, "alex", "When can I come and see it?", seen_by=["ines"]),
            Line(DAY, "ines", file_name="voice-note.m4a", seen_by=["alex"]),
        ],
        "kenji": [
            Line(
                2 * DAY + 20, "alex", "Did you hear they added a second night?", seen_by=["kenji"]
            ),
            Line(2 * DAY + 5, "kenji", "Yes! Seating plan: https://example.org/concerts/seating"),
            Line(2 * DAY, "kenji", "Balcony or standing?", seen_by=["alex"]),
        ],
        "nana": [
            Line(
                5 * DAY + 30,
                "nana",
                "The figs are ready, love",
                "fig-bowl.jpg",
                reactions={"alex": "❤️"},
            ),
            Line(5 * DAY, "alex", "Save me a bowl!", seen_by=["alex"]),
        ],
        "priya": [
            Line(8 * DAY + 15, "priya", "Here's the route we talked about", "Route notes.pdf"),
            Line(8 * DAY + 6, "alex", "Thanks! Where did you park?", seen_by=["priya"]),
            Line(8 * DAY, "priya", fields=viewpoint, seen_by=["alex"]),
        ],
    }


async def create_chats(users: dict[str, ApiUser], sticker_ids: dict[str, str]) -> None:
    for handle, lines in list_transcripts(sticker_ids).items():
        conversation_id = await open_direct_conversation(users["alex"], users[handle])
        await send_transcript(users, conversation_id, lines)
