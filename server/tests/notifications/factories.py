import factory
from knox.models import AuthToken

from duly.notifications.models import Device, Platform
from tests.accounts.factories import UserFactory


class DeviceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Device

    user = factory.SubFactory(UserFactory)
    auth_token = factory.LazyAttribute(lambda device: AuthToken.objects.create(device.user)[0])
    platform = Platform.IOS
    push_token = factory.Sequence(lambda index: f"{index:064x}")
