import pytest

from duly.formation.lookups.availability import RESERVED_CHECK_COUNT, check_name_availability
from duly.register.quota import Priority, acquire_quota, get_remaining_quota

pytestmark = pytest.mark.usefixtures("register")


def get_status(name, client_id="first", **options):
    return check_name_availability(name, client_id=client_id, **options).status


def spend_search_quota():
    for _ in range(get_remaining_quota(Priority.USER)):
        acquire_quota(Priority.USER)


def test_unused_name_is_available():
    assert get_status("Larkfield Ceramics Ltd") == "available"


def test_equivalent_name_is_taken_by_its_company():
    availability = check_name_availability("The Acme Joinery Ltd", client_id="first")
    assert (availability.status, availability.conflict.number) == ("taken", "08412207")


def test_conflict_that_the_register_query_misses_is_found_locally(register):
    register.set_response("/search/companies", {"items": []})
    assert get_status("Acme Joinery (UK) Ltd") == "taken"


def test_name_of_dissolved_company_is_available():
    assert get_status("Acme Hire Ltd") == "available"


def test_name_of_company_in_liquidation_is_taken():
    assert get_status("Leith Cargo Limited") == "taken"


@pytest.mark.parametrize("path", ["/search/companies", "/alphabetical-search/companies"])
def test_failed_register_request_is_not_checked(register, path):
    register.fail_requests(path)
    assert get_status("Larkfield Ceramics Ltd") == "not_checked"


def test_repeated_check_makes_no_register_request(register):
    get_status("Larkfield Ceramics Ltd")
    register.clear_requests()
    assert get_status("larkfield  ceramics ltd") == "available"
    assert register.get_call_count() == 0


def test_refresh_replaces_a_cached_answer(register):
    get_status("Larkfield Ceramics Ltd")
    register.add_company("17000001", "LARKFIELD CERAMICS LIMITED")
    assert get_status("Larkfield Ceramics Ltd", refresh=True) == "taken"
    assert get_status("Larkfield Ceramics Ltd") == "taken"


class TestWhenSearchQuotaIsSpent:
    @pytest.fixture(autouse=True)
    def spend_reserved_checks(self, register):
        spend_search_quota()
        for index in range(RESERVED_CHECK_COUNT):
            assert get_status(f"Larkfield {index} Ltd") == "available"

    def test_client_gets_no_more_of_the_reserved_share(self):
        assert get_status("Larkfield Ceramics Ltd") == "not_checked"

    def test_another_client_is_still_answered(self):
        assert get_status("Larkfield Ceramics Ltd", client_id="second") == "available"

    def test_check_before_payment_is_still_answered(self):
        assert get_status("Larkfield Ceramics Ltd", refresh=True) == "available"
