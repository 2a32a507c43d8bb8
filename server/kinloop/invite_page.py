"""The web page behind an invite link. Other apps link https addresses, but not the app's scheme."""

from html import escape
from string import Template

from fastapi.responses import HTMLResponse

from kinloop.config import Settings
from kinloop.schemas.groups import PublicInvite

APP_SCHEME = "kinloop"
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    # The address holds the token.
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}
PAGE_TEMPLATE = Template("""<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>$title · Kinloop</title>
<meta property="og:site_name" content="Kinloop">
<meta property="og:title" content="$title">
<meta property="og:description" content="$description">
$image_metadata
<style>
body { display: grid; place-items: center; min-height: 90vh; margin: 0;
  font: 16px/1.4 system-ui, sans-serif; text-align: center; }
main { box-sizing: border-box; width: 100%; max-width: 360px; padding: 24px; }
img { width: 112px; height: 112px; border-radius: 38%; object-fit: cover; }
h1 { margin: 16px 0 4px; font-size: 24px; overflow-wrap: anywhere; }
p { margin: 0; opacity: 0.7; }
a { display: block; margin: 32px 0 16px; padding: 14px; border-radius: 12px;
  background: #0066cc; color: #fff; font-weight: 600; text-decoration: none; }
</style>
</head>
<body>
<main>
$image
<h1 dir="auto">$title</h1>
<p>$description</p>
$action
</main>
</body>
</html>
""")


def render_invite_page(invite: PublicInvite, token: str, settings: Settings) -> HTMLResponse:
    photo_url = escape(settings.build_public_url(invite.photo_url)) if invite.photo_url else None
    member_noun = "member" if invite.member_count == 1 else "members"
    content = PAGE_TEMPLATE.substitute(
        title=escape(invite.name),
        description=f"Kinloop group · {invite.member_count} {member_noun}",
        image_metadata=f'<meta property="og:image" content="{photo_url}">' if photo_url else "",
        image=f'<img src="{photo_url}" alt="">' if photo_url else "",
        action=(
            f'<a href="{APP_SCHEME}://join/{escape(token)}">Open in Kinloop</a>'
            "<p>No Kinloop on this phone yet? Install it, then open this link again.</p>"
        ),
    )
    return HTMLResponse(content, headers=PAGE_HEADERS)


def render_invalid_invite_page() -> HTMLResponse:
    content = PAGE_TEMPLATE.substitute(
        title="This link no longer works",
        description="Ask a group admin for a new invite link.",
        image_metadata="",
        image="",
        action="",
    )
    return HTMLResponse(content, status_code=404, headers=PAGE_HEADERS)
