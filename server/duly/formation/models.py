import uuid

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from duly.formation.choices import (
    ActorRole,
    DeclaredControl,
    IdStatus,
    NameStatus,
    OrderState,
    Package,
    PersonRole,
    ServiceAddressSource,
)


class FormationOrder(models.Model):
    """An application to form a company. A draft may hold incomplete or invalid answers."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # Null once the account is deleted and the order is kept for legal retention.
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="orders"
    )
    package = models.CharField(max_length=8, choices=Package)
    state = models.CharField(max_length=17, choices=OrderState, default=OrderState.DRAFT)
    # Incremented by each transition or replaced personal code, to detect an agent's stale action.
    version = models.PositiveIntegerField(default=0)

    proposed_name = models.TextField(blank=True)
    name_status = models.CharField(
        max_length=11, choices=NameStatus, default=NameStatus.NOT_CHECKED
    )
    office = models.JSONField(default=dict)
    jurisdiction = models.CharField(max_length=20, blank=True)
    registered_email = models.TextField(blank=True)
    nominal_pence = models.PositiveIntegerField(null=True, default=100)
    sic_codes = ArrayField(models.CharField(max_length=5), default=list)

    # The terms of the package, fixed when payment starts.
    fee_pence = models.PositiveIntegerField()
    service_pence = models.PositiveIntegerField()
    vat_pence = models.PositiveIntegerField()
    amount_pence = models.PositiveIntegerField()
    package_service_address = models.JSONField(default=dict)
    payment_id = models.TextField(blank=True)

    company_number = models.CharField(max_length=8, blank=True)
    incorporated_on = models.DateField(null=True)
    certificate_path = models.TextField(blank=True)

    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(auto_now=True)
    state_changed_at = models.DateTimeField(default=timezone.now)
    # Null for an order that was never paid, which agents never see.
    paid_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["company_number"],
                condition=~Q(company_number=""),
                name="unique_order_company_number",
            )
        ]
        indexes = [
            models.Index(fields=["user", "-created_at"], name="order_by_user"),
            models.Index(fields=["state", "package", "state_changed_at"], name="order_queue"),
        ]

    def __str__(self) -> str:
        return str(self.id)


class OrderPerson(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    order = models.ForeignKey(FormationOrder, models.CASCADE, related_name="people")
    # The `psc` role and `control_nature` are derived from shares and `declared_control`.
    roles = ArrayField(models.CharField(max_length=11, choices=PersonRole), default=list)
    forenames = models.TextField(blank=True)
    surname = models.TextField(blank=True)
    former_names = models.TextField(blank=True)
    dob = models.DateField(null=True)
    nationality = models.TextField(blank=True)
    country_of_residence = models.TextField(blank=True)
    home_address = models.JSONField(default=dict)
    service_address_source = models.CharField(
        max_length=17,
        choices=ServiceAddressSource,
        default=ServiceAddressSource.REGISTERED_OFFICE,
    )
    # Used only when `service_address_source` is `other`.
    service_address = models.JSONField(default=dict)
    shares_held = models.PositiveIntegerField(default=0)
    declared_control = ArrayField(models.TextField(choices=DeclaredControl), default=list)
    control_nature = ArrayField(models.TextField(), default=list)

    id_status = models.CharField(max_length=8, choices=IdStatus, default=IdStatus.PENDING)
    id_failure_reason = models.TextField(blank=True)
    id_doc_path = models.TextField(blank=True)
    selfie_path = models.TextField(blank=True)
    encrypted_personal_code = models.TextField(blank=True)

    # Incremented by each edit and decision, so that an agent's stale decision is detected.
    version = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["created_at", "id"]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def full_name(self) -> str:
        return f"{self.forenames} {self.surname}".strip()

    @property
    def is_director(self) -> bool:
        return PersonRole.DIRECTOR in self.roles

    @property
    def is_shareholder(self) -> bool:
        return PersonRole.SHAREHOLDER in self.roles

    @property
    def is_psc(self) -> bool:
        return PersonRole.PSC in self.roles


class OrderTransition(models.Model):
    """One state change: who, when and why. The timeline is these rows."""

    order = models.ForeignKey(FormationOrder, models.CASCADE, related_name="transitions")
    from_state = models.CharField(max_length=17, choices=OrderState)
    to_state = models.CharField(max_length=17, choices=OrderState)
    actor = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    actor_role = models.CharField(max_length=7, choices=ActorRole)
    reason = models.TextField(blank=True)
    occurred_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return f"{self.from_state} -> {self.to_state}"


class StatementConfirmation(models.Model):
    """A legal statement, in the wording that the founder confirmed."""

    order = models.ForeignKey(FormationOrder, models.CASCADE, related_name="confirmations")
    key = models.TextField()
    text = models.TextField()
    confirmed_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    confirmed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["order", "key"], name="unique_confirmation")]

    def __str__(self) -> str:
        return self.key


class IdentityDecision(models.Model):
    """An agent's decision with its evidence, which outlives later edits of the person."""

    order = models.ForeignKey(FormationOrder, models.CASCADE, related_name="identity_decisions")
    person_id = models.UUIDField()
    full_name = models.TextField()
    dob = models.DateField(null=True)
    id_doc_path = models.TextField(blank=True)
    selfie_path = models.TextField(blank=True)
    id_status = models.CharField(max_length=8, choices=IdStatus)
    reason = models.TextField(blank=True)
    agent = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    decided_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.person_id}: {self.id_status}"


class PhotoAccess(models.Model):
    """One issue of links to a person's identity photos to an agent."""

    order = models.ForeignKey(FormationOrder, models.CASCADE, related_name="photo_accesses")
    person_id = models.UUIDField()
    # Not a foreign key: the log still identifies an agent whose account is deleted.
    agent_id = models.UUIDField()
    accessed_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.agent_id}: {self.person_id}"
