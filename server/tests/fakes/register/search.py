import re
import unicodedata

from .messages import Response, build_json_response
from .records import omit_none

SEARCH_DEPTH = 1000
CLOSED_STATUSES = {"dissolved", "converted-closed", "removed", "closed"}
LEGAL_ENDING = re.compile(r" (LIMITED|LTD|PLC|LLP|CYFYNGEDIG|CYF)$")
IGNORED_SUFFIXES = re.compile(r"( (AND CO|AND COMPANY|CO|COMPANY|UK|GB|COM))+$")


def split_words(text):
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return re.findall(r"[A-Z0-9]+", ascii_text.upper().replace("&", " AND "))


def build_name_key(name):
    """Approximate the register's "same as" key, independently of the server's own rule."""
    text = IGNORED_SUFFIXES.sub("", LEGAL_ENDING.sub("", " ".join(split_words(name))))
    return text.removeprefix("THE ").removesuffix("S").replace(" ", "")


def matches_query(company, query):
    words = [*split_words(company.name), company.number]
    terms = split_words(query)
    return bool(terms) and all(any(word.startswith(term) for word in words) for term in terms)


def build_search_item(company):
    profile = company.profile
    address = dict(profile.get("registered_office_address", {}))
    snippet = ", ".join(address.values())
    if match := re.fullmatch(r"(\d+) (.+)", address.get("address_line_1", "")):
        address["premises"], address["address_line_1"] = match.groups()
    return omit_none(
        {
            "kind": "searchresults#company",
            "title": company.name,
            "company_number": company.number,
            "company_type": profile["type"],
            "company_status": profile.get("company_status"),
            "date_of_creation": profile.get("date_of_creation"),
            "date_of_cessation": profile.get("date_of_cessation"),
            "address": address,
            "address_snippet": snippet or None,
            "links": profile["links"],
        }
    )


def search_companies(store, query):
    text = query.get("q", "")
    restrictions = query.get("restrictions", "").split()
    start_index = int(query.get("start_index", 0))
    page_size = min(int(query.get("items_per_page", 20)), 100)
    if start_index + page_size > SEARCH_DEPTH:
        return Response(416)
    companies = store.list_companies()
    if "legally-equivalent-company-name" in restrictions:
        key = build_name_key(text)
        matches = [company for company in companies if build_name_key(company.name) == key]
    else:
        matches = [company for company in companies if matches_query(company, text)]
    if "active-companies" in restrictions:
        matches = [
            company
            for company in matches
            if company.profile.get("company_status") not in CLOSED_STATUSES
        ]
    page = matches[start_index : start_index + page_size]
    return build_json_response(
        {
            "kind": "search#companies",
            "items": [build_search_item(company) for company in page],
            "items_per_page": page_size,
            "start_index": start_index,
            "total_results": len(matches),
        }
    )


def search_alphabetically(store, query):
    """Return the names on either side of the query's position in the alphabetical index."""
    key = build_name_key(query.get("q", ""))
    size = min(int(query.get("size", 20)), 100)
    items = sorted(
        (
            omit_none(
                {
                    "kind": "searchresults#alphabetical-search",
                    "company_name": company.name,
                    "company_number": company.number,
                    "company_status": company.profile.get("company_status"),
                    "company_type": company.profile["type"],
                    "ordered_alpha_key_with_id": f"{build_name_key(company.name)}:{company.number}",
                }
            )
            for company in store.list_companies()
        ),
        key=lambda item: build_name_key(item["company_name"]),
    )
    preceding_count = sum(build_name_key(item["company_name"]) < key for item in items)
    top_index = min(preceding_count, len(items) - 1)
    start_index = max(0, top_index - size // 2)
    return build_json_response(
        {
            "kind": "search#alphabetical-search",
            "top_hit": items[top_index],
            "items": items[start_index : start_index + size],
        }
    )
