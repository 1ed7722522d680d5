from rest_framework.serializers import ListSerializer, Serializer


def assert_same_fields(field, value):
    if isinstance(field, ListSerializer):
        for item in value:
            assert_same_fields(field.child, item)
    elif isinstance(field, Serializer) and value is not None:
        assert set(value) == set(field.fields)
        for name, child in field.fields.items():
            assert_same_fields(child, value[name])


def assert_matches_serializer(serializer_class, body):
    """Check that `body` is valid for the serializer that declares it, with no other field."""
    serializer = serializer_class(data=body)
    assert serializer.is_valid(), serializer.errors
    assert_same_fields(serializer, body)
