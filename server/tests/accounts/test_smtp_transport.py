"""TLS and authentication, against a local SMTP server."""

import ssl

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import AnyUrl

from kinloop.adapters import email as email_adapter
from kinloop.adapters.email import Email, SmtpEmailSender
from kinloop.exceptions import ServiceUnavailableError
from tests.support.mock_site import write_self_signed_certificate
from tests.support.smtp import run_smtp_server

EMAIL = Email("alice@example.com", "Subject", "Text")


@pytest.fixture(autouse=True)
def treat_loopback_as_remote(monkeypatch):
    monkeypatch.setattr(email_adapter, "LOOPBACK_HOSTS", set())


@pytest.fixture
def certificate_path(tmp_path):
    path = tmp_path / "smtp.pem"
    write_self_signed_certificate(path, "localhost")
    return path


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    return context


@pytest.fixture
def trusted_certificate(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


@pytest.fixture
def send_email(settings):
    async def send(url_prefix, mailbox):
        smtp_url = AnyUrl(f"{url_prefix}localhost:{AnyUrl(mailbox.url).port}")
        await SmtpEmailSender(settings.model_copy(update={"smtp_url": smtp_url})).send_email(EMAIL)

    return send


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"kin@loop", b"p:ss/word"), handled=False)


@pytest.mark.usefixtures("trusted_certificate")
async def test_smtps_uses_implicit_tls(tls_context, send_email):
    async with run_smtp_server(implicit_tls_context=tls_context) as mailbox:
        await send_email("smtps://", mailbox)

    assert len(mailbox.messages) == 1


@pytest.mark.usefixtures("trusted_certificate")
async def test_credentials_are_decoded_and_sent_after_starttls(tls_context, send_email):
    async with run_smtp_server(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate_client,
    ) as mailbox:
        await send_email("smtp://kin%40loop:p%3Ass%2Fword@", mailbox)

    assert len(mailbox.messages) == 1


async def test_remote_server_without_starttls_is_refused(send_email):
    async with run_smtp_server() as mailbox:
        with pytest.raises(ServiceUnavailableError):
            await send_email("smtp://", mailbox)


async def test_untrusted_certificate_is_refused(tls_context, send_email):
    async with run_smtp_server(tls_context=tls_context) as mailbox:
        with pytest.raises(ServiceUnavailableError):
            await send_email("smtp://", mailbox)
