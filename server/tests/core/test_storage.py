"""Runs each test against the development storage and against a real S3-compatible server."""

import shutil
from datetime import timedelta

import httpx
import pytest
import time_machine
from django.core.files.storage import default_storage
from django.db import transaction
from django.test import Client, RequestFactory
from django.utils import timezone

from config.settings.storage import STORAGES as PRODUCTION_STORAGES
from duly.core.models import FileDeletion
from duly.core.storage import StorageUnavailableError, build_signed_url, delete_files, save_file
from duly.core.tasks import delete_pending_files
from tests.core.files import PDF_CONTENT
from tests.fakes.s3_server import HOST, S3Server, find_free_ports


def use_s3_storage(settings, endpoint_url):
    production = PRODUCTION_STORAGES["default"]
    options = production["OPTIONS"] | {
        "endpoint_url": endpoint_url,
        "bucket_name": S3Server.bucket,
        "region_name": S3Server.region,
        "access_key": S3Server.access_key,
        "secret_key": S3Server.secret_key,
    }
    settings.STORAGES = {"default": production | {"OPTIONS": options}}


def use_unreachable_storage(settings):
    use_s3_storage(settings, f"http://{HOST}:{find_free_ports(1)[0]}")


def save_pdf():
    return save_file(PDF_CONTENT, directory="certificates", extension="pdf")


def sign_path(path, age_seconds=0):
    with time_machine.travel(timezone.now() - timedelta(seconds=age_seconds)):
        return build_signed_url(RequestFactory().get("/"), path)


@pytest.fixture(scope="module")
def s3_server(tmp_path_factory):
    if not shutil.which("weed"):
        pytest.skip("SeaweedFS (weed) is not on PATH")
    with S3Server(tmp_path_factory.mktemp("s3")) as server:
        yield server


@pytest.fixture(params=["disk", "s3"])
def fetch_url(request, settings, db):
    """Select a storage and return a function that requests one of its links."""
    if request.param == "s3":
        use_s3_storage(settings, request.getfixturevalue("s3_server").url)
        return lambda url: httpx.get(url, trust_env=False)

    def fetch_from_disk(url):
        response = Client().get(url)
        return httpx.Response(
            response.status_code, headers=response.items(), content=response.getvalue()
        )

    return fetch_from_disk


def test_signed_link_serves_the_file(fetch_url):
    response = fetch_url(sign_path(save_pdf()))

    assert response.content == PDF_CONTENT
    assert response.headers["Content-Type"] == "application/pdf"


def test_signed_link_forbids_caching(fetch_url):
    assert "no-store" in fetch_url(sign_path(save_pdf())).headers["Cache-Control"]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(240, 200), (301, 403)])
def test_signed_link_expires_after_five_minutes(fetch_url, age_seconds, expected_status):
    assert fetch_url(sign_path(save_pdf(), age_seconds)).status_code == expected_status


def test_link_with_altered_signature_is_refused(fetch_url):
    url = sign_path(save_pdf())

    assert fetch_url(url[:-8] + "0" * 8).status_code == 403


def test_link_altered_to_another_file_is_refused(fetch_url):
    path, other_path = save_pdf(), save_pdf()

    assert fetch_url(sign_path(path).replace(path, other_path)).status_code == 403


def test_unsigned_link_is_refused(fetch_url):
    assert fetch_url(sign_path(save_pdf()).partition("?")[0]).status_code == 403


def test_delete_files_removes_the_file(fetch_url, django_capture_on_commit_callbacks):
    path = save_pdf()

    with django_capture_on_commit_callbacks(execute=True):
        delete_files([path, "", None])

    assert fetch_url(sign_path(path)).status_code == 404


def test_delete_files_keeps_the_file_after_a_rollback(db):
    path = save_pdf()
    with transaction.atomic():
        delete_files([path])
        transaction.set_rollback(True)

    delete_pending_files()

    assert default_storage.exists(path)


def test_deletion_completes_after_an_outage(db, settings):
    path, working_storages = save_pdf(), settings.STORAGES
    delete_files([path])
    use_unreachable_storage(settings)
    delete_pending_files()
    settings.STORAGES = working_storages

    delete_pending_files()

    assert not default_storage.exists(path)
    assert not FileDeletion.objects.exists()


def test_save_file_reports_an_outage_as_503(settings):
    use_unreachable_storage(settings)

    with pytest.raises(StorageUnavailableError) as raised:
        save_pdf()

    assert raised.value.status_code == 503
