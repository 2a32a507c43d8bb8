from datetime import timedelta

import pytest
from sqlalchemy import select

from kinloop.models.emails import PendingEmail
from tests.support.accounts import advance_clock, log_in, request_deletion
from tests.support.jobs import run_named_job


@pytest.fixture
def run_retry(runtime, mailbox, time_machine):
    """Make the SMTP server accept email again, and run the job after `delay`."""

    async def run(delay=timedelta(minutes=6)):
        mailbox.recipient_reply = mailbox.data_reply = "250 OK"
        advance_clock(time_machine, delay)
        await run_named_job(runtime, "retry_pending_emails")

    return run


@pytest.mark.parametrize("reply_name", ["recipient_reply", "data_reply"])
async def test_email_is_sent_once_after_temporary_failure(alice, mailbox, run_retry, reply_name):
    setattr(mailbox, reply_name, "451 Try again later")
    await request_deletion(alice)

    await run_retry()
    await run_retry()

    assert [message["To"] for message in mailbox.messages] == [alice.email]


async def test_email_to_refused_address_is_not_retried(alice, mailbox, run_retry):
    mailbox.recipient_reply = "550 No such user"
    await request_deletion(alice)

    await run_retry()

    assert mailbox.messages == []


async def test_restoring_account_discards_pending_email(alice, mailbox, run_retry):
    mailbox.data_reply = "451 Try again later"
    await request_deletion(alice)
    await log_in(alice)

    await run_retry()

    assert mailbox.messages == []


async def test_pending_email_is_discarded_after_three_days(alice, mailbox, database, run_retry):
    mailbox.data_reply = "451 Try again later"
    await request_deletion(alice)

    await run_retry(timedelta(days=3, minutes=1))

    assert (mailbox.messages, await database.scalar(select(PendingEmail))) == ([], None)
