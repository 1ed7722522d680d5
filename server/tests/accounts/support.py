from rest_framework.test import APIClient

EMAIL = "sam@example.com"


def post_code_request(email=EMAIL, **request_headers):
    return APIClient().post("/auth/request-code", {"email": email}, **request_headers)


def post_verification(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def get_wrong_code(code):
    return str((int(code) + 1) % 1_000_000).zfill(6)
