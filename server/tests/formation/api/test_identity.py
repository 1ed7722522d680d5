"""The photos and personal codes that a founder gives."""

import uuid

import pytest

from duly.formation.encryption import decrypt_text
from tests.core.files import create_upload
from tests.formation.api.client import get_first_person


def test_retaken_photo_replaces_the_stored_one(founder, draft, list_stored_paths):
    previous_path = get_first_person(draft).selfie_path

    founder.upload_photo(kind="selfie")

    person = get_first_person(draft)
    assert person.selfie_path != previous_path
    assert list_stored_paths() == {person.id_doc_path, person.selfie_path}


def test_unreadable_photo_keeps_the_previous_one(founder, draft):
    previous_path = get_first_person(draft).selfie_path

    response = founder.upload_photo(file=create_upload(b"not an image"))

    assert response.json()["code"] == "invalid_image"
    assert get_first_person(draft).selfie_path == previous_path


def test_photo_for_a_missing_person_is_not_kept(founder, list_stored_paths):
    previous_paths = list_stored_paths()

    assert founder.upload_photo(uuid.uuid4()).status_code == 404
    assert list_stored_paths() == previous_paths


def test_removing_a_person_deletes_their_photos(founder, list_stored_paths):
    founder.remove_person()

    assert list_stored_paths() == set()


def test_personal_code_is_stored_encrypted_and_never_returned(founder, draft):
    response = founder.add_personal_code(code=" a1b-2h3d 4e5f ")

    stored_value = get_first_person(draft).encrypted_personal_code
    assert decrypt_text(stored_value) == "A1B2H3D4E5F"
    assert "A1B2H3D4E5F" not in stored_value + response.content.decode()


def test_malformed_personal_code_is_explained(founder):
    errors = founder.add_personal_code(code="A1B-2H3D").json()["field_errors"]

    assert "11 letters and numbers" in errors["personal_code"]


def test_missing_personal_code_warns_until_it_is_added(founder):
    assert founder.get_order()["warnings"][0]["title"] == "Personal code needed before filing"

    assert founder.add_personal_code().json()["warnings"] == []


def test_personal_code_is_erased_in_a_final_state(founder, draft):
    founder.add_personal_code()

    founder.cancel()

    assert get_first_person(draft).encrypted_personal_code == ""


@pytest.mark.django_db(transaction=True)
def test_photo_survives_an_error_after_its_commit(founder, draft, monkeypatch, list_stored_paths):
    def fail_to_publish():
        raise RuntimeError("channel layer failed")

    monkeypatch.setattr("duly.core.events.get_channel_layer", fail_to_publish)

    with pytest.raises(RuntimeError):
        founder.upload_photo(kind="selfie")

    assert get_first_person(draft).selfie_path in list_stored_paths()
