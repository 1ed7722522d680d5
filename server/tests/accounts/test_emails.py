import pytest
from aiosmtpd.controller import Controller

from dev.mail_sink import SignInCodeHandler
from tests.accounts.support import EMAIL, post_code_request, post_verification
from tests.processes import find_free_port

pytestmark = pytest.mark.django_db

SMTP_BACKEND = "django.core.mail.backends.smtp.EmailBackend"


class RefusingHandler:
    def __init__(self, reply):
        self.reply = reply

    async def handle_RCPT(self, *arguments):  # noqa: N802
        return self.reply


def configure_smtp(settings):
    settings.EMAIL_BACKEND = SMTP_BACKEND
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", find_free_port()
    settings.EMAIL_HOST_USER = None
    settings.EMAIL_USE_TLS = settings.EMAIL_USE_SSL = False


@pytest.fixture
def start_smtp_server(settings, request):
    def start_server(handler):
        configure_smtp(settings)
        controller = Controller(handler, hostname="127.0.0.1", port=settings.EMAIL_PORT)
        controller.start()
        request.addfinalizer(controller.stop)

    return start_server


def test_email_has_code_in_subject_text_and_html(request_code, mailoutbox):
    code = request_code()

    [message] = mailoutbox
    [(html, media_type)] = message.alternatives
    assert (message.to, message.subject) == ([EMAIL], f"{code} is your Duly sign-in code")
    assert "within 10 minutes" in message.body
    assert media_type == "text/html"
    assert f">{code}<" in html


def test_code_sent_over_smtp_is_listed_by_mail_sink_and_signs_in(start_smtp_server, client):
    start_smtp_server(SignInCodeHandler())
    post_code_request()
    post_code_request("alex@example.com")

    [message] = client.get("/dev/mail.json", {"to": EMAIL}).json()["messages"]

    assert message["code"] in client.get("/dev/mail").content.decode()
    assert post_verification(message["code"]).status_code == 200


def test_user_is_told_when_mail_server_is_down(settings):
    configure_smtp(settings)

    response = post_code_request()

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


def test_failed_sends_keep_previous_code_and_do_not_count_against_address(request_code, settings):
    code = request_code()
    configure_smtp(settings)

    assert [post_code_request().status_code for _ in range(6)] == [503] * 6
    assert post_verification(code).status_code == 200


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("550 No such mailbox", "email_refused"), ("451 Try later", "email_unavailable")],
)
def test_only_permanent_refusal_blames_address(start_smtp_server, reply, expected_error):
    start_smtp_server(RefusingHandler(reply))

    assert post_code_request().json()["code"] == expected_error
