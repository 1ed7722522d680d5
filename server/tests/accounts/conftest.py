import re

import pytest

from tests.accounts.support import EMAIL, post_code_request


@pytest.fixture
def request_code(db, mailoutbox):
    """Return a function that requests a code and reads it from the email."""

    def request_and_read_code(email=EMAIL):
        response = post_code_request(email)
        assert response.status_code == 200, response.json()
        return re.search(r"\d{6}", mailoutbox[-1].body)[0]

    return request_and_read_code
