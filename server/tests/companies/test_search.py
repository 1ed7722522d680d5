import time

import pytest
import time_machine

SEARCH_PATH = "/search/companies"


def build_results(count, total_count):
    items = [
        {"title": f"OAK {index} LTD", "company_number": f"{index:08}", "address": {}}
        for index in range(count)
    ]
    return {"items": items, "total_results": total_count}


def test_search_by_name_lists_numbers_and_statuses_when_signed_out(get_json):
    body = get_json("/companies", q="acme")

    assert len(body["items"]) == 20
    assert all(len(item["number"]) == 8 and item["status"]["label"] for item in body["items"])


def test_result_row_is_ready_for_display(get_json):
    assert get_json("/companies", q="acme joinery")["items"][0] == {
        "number": "08412207",
        "name": "ACME JOINERY LIMITED",
        "status": {"key": "active", "label": "Active", "tone": "success"},
        "incorporated_on": "2013-02-21",
        "town": "Leeds",
    }


def test_two_pages_cost_one_register_request(get_json, register):
    first = get_json("/companies", q="acme")
    second = get_json("/companies", q="ACME", page=first["next_page"])

    numbers = {item["number"] for item in first["items"] + second["items"]}
    assert len(numbers) == first["total_count"]
    assert (second["next_page"], second["is_truncated"]) == (None, False)
    assert register.get_call_count() == 1


def test_results_are_cached_for_five_minutes(get_json, register):
    get_json("/companies", q="acme")

    with time_machine.travel(time.time() + 301):
        get_json("/companies", q="acme")

    assert register.get_call_count() == 2


@pytest.mark.parametrize(
    ("query", "number"),
    [
        ("123", "00000123"),
        ("431207", "00431207"),
        ("sc 204170", "SC204170"),
        ("IP20417R", "IP20417R"),
        ("R0000731", "R0000731"),
        (" 0841 2207 ", "08412207"),
    ],
)
def test_search_by_short_number_looks_up_the_profile(get_json, register, query, number):
    body = get_json("/companies", q=query)

    assert [item["number"] for item in body["items"]] == [number]
    assert [request["path"] for request in register.get_requests()] == [f"/company/{number}"]


def test_number_without_a_company_falls_back_to_a_name_search(get_json, register):
    get_json("/companies", q="118 118")

    assert [request["path"] for request in register.get_requests()] == [
        "/company/00118118",
        SEARCH_PATH,
    ]


@pytest.mark.parametrize(
    "query", ["BAKERIES", "Reed & Marsh", "A+B", "24/7 Glass", "No #1", "100% Oak", "Café’s"]
)
def test_register_receives_the_exact_text(get_json, register, query):
    get_json("/companies", q=query)

    assert [request["query"].get("q") for request in register.get_requests()] == [query]


def test_404_means_no_matches(get_json, register):
    register.fail_requests(SEARCH_PATH, status=404)

    body = get_json("/companies", q="zzzz")

    assert (body["items"], body["total_count"], body["next_page"]) == ([], 0, None)


def test_list_ends_truncated_at_the_thousandth_result(get_json, register):
    register.set_response(SEARCH_PATH, build_results(100, total_count=5000))

    body = get_json("/companies", q="oak", page=50)

    assert (len(body["items"]), body["next_page"], body["is_truncated"]) == (20, None, True)


def test_416_ends_the_list_without_a_retry(get_json, register):
    register.fail_requests(SEARCH_PATH, status=416)

    body = get_json("/companies", q="oak", page=46)

    assert (body["items"], body["next_page"], body["is_truncated"]) == ([], None, True)
    assert register.get_call_count() == 1


@pytest.mark.parametrize(
    ("query", "message"),
    [
        ({}, "Enter at least 2 characters."),
        ({"q": " a "}, "Enter at least 2 characters."),
        ({"q": "a" * 161}, "A search can be at most 160 characters."),
        ({"q": "oak", "page": 51}, "Only the first 1,000 matches are available."),
    ],
)
def test_search_outside_its_limits_is_refused(get_json, register, query, message):
    assert get_json("/companies", status=400, **query)["message"] == message
    assert register.get_call_count() == 0


def test_search_of_160_characters_is_accepted(get_json):
    assert get_json("/companies", q="a" * 160)["items"] == []
