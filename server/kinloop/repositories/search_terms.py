"""Turns message text into a PostgreSQL tsvector, and a search into a tsquery.

PostgreSQL's own parser drops symbols, depends on the database's locale, and cannot split scripts
that are written without spaces. Here a term is a word, a symbol, or two adjacent characters of
such a script.
"""

import unicodedata

import regex

MAX_TERM_LENGTH = 100

UNSPACED = r"[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{Hangul}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]"
# `a-z` is first only for speed: the script properties are slow to test.
WORD_CHARACTER = rf"[a-z[[\p{{L}}\p{{N}}\p{{M}}]--{UNSPACED}]]"
# The lookahead captures the next character without consuming it, so that the pairs overlap.
TERM_PATTERN = regex.compile(
    rf"({WORD_CHARACTER}{{1,{MAX_TERM_LENGTH}}}|{UNSPACED}(?=({UNSPACED})?)|\S)", regex.VERSION1
)
# Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, emoji presentation selectors.
IGNORED_MARK_PATTERN = regex.compile("[\u0300-\u036f\u05b0-\u05bc\u064b-\u065f\ufe0e\ufe0f]")
# Characters that Unicode does not decompose, with what people type in their place.
REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"}
    | dict.fromkeys("‘’", "'")
    | dict.fromkeys("“”„", '"')
)


def build_search_vector(text: str | None) -> str | None:
    if not text:
        return None
    terms = _list_quoted_terms(_fold_text(text))
    return " ".join([f"{term}:{position}" for position, term in enumerate(terms, start=1)])


def build_search_query(text: str) -> str:
    """Require each space-separated part of `text`. A part's last term matches as a prefix."""
    phrases = [" <-> ".join(_list_quoted_terms(part)) for part in _fold_text(text).split()]
    return " & ".join(f"({phrase}:*)" for phrase in phrases)


def _fold_text(text: str) -> str:
    if text.isascii():
        return text.lower()
    letters = IGNORED_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text).casefold())
    return unicodedata.normalize("NFC", letters).translate(REPLACEMENTS)


def _list_quoted_terms(text: str) -> list[str]:
    terms = [term + next_character for term, next_character in TERM_PATTERN.findall(text)]
    return [f"'\\{term}'" if term in "'\\" else f"'{term}'" for term in terms]
