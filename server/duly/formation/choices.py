from django.db import models


class Package(models.TextChoices):
    STANDARD = "standard"
    PRO = "pro"


class OrderState(models.TextChoices):
    DRAFT = "draft"
    PAID = "paid"
    IDENTITY_REVIEW = "identity_review"
    CHANGES_REQUESTED = "changes_requested"
    AWAITING_REGISTER = "awaiting_register"
    INCORPORATED = "incorporated"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


FINAL_STATES = (OrderState.INCORPORATED, OrderState.REJECTED, OrderState.CANCELLED)


class ActorRole(models.TextChoices):
    FOUNDER = "founder"
    AGENT = "agent"
    SYSTEM = "system"


class NameStatus(models.TextChoices):
    AVAILABLE = "available"
    TAKEN = "taken"
    NOT_CHECKED = "not_checked"


class PersonRole(models.TextChoices):
    DIRECTOR = "director", "Director"
    SHAREHOLDER = "shareholder", "Shareholder"
    PSC = "psc", "Person with significant control"


class IdStatus(models.TextChoices):
    PENDING = "pending"
    VERIFIED = "verified"
    FAILED = "failed"


class PhotoKind(models.TextChoices):
    ID_DOCUMENT = "id_document"
    SELFIE = "selfie"


class ServiceAddressSource(models.TextChoices):
    REGISTERED_OFFICE = "registered_office"
    HOME = "home"
    PACKAGE = "package"
    OTHER = "other"


class DeclaredControl(models.TextChoices):
    """Kinds of control that do not follow from shares, by the register's keys."""

    APPOINTS_DIRECTORS = (
        "right-to-appoint-and-remove-directors",
        "Can appoint or remove most of the directors",
    )
    SIGNIFICANT_INFLUENCE = (
        "significant-influence-or-control",
        "Has significant influence or control",
    )
    INFLUENCE_THROUGH_TRUST = (
        "significant-influence-or-control-as-trust",
        "Has significant influence or control through a trust",
    )
    INFLUENCE_THROUGH_FIRM = (
        "significant-influence-or-control-as-firm",
        "Has significant influence or control through a firm",
    )


class Step(models.TextChoices):
    NAME = "name"
    OFFICE = "office"
    DIRECTORS = "directors"
    SHAREHOLDERS = "shareholders"
    CONTROL = "control"
    SIC = "sic"
    IDENTITY = "identity"
    REVIEW = "review"
    PAYMENT = "payment"
