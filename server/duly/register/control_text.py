"""Wording for how a person controls a company, and for statements filed in place of a name."""

import re

from duly.register.formatting import humanize_key

# A nature of control is one right, an optional share and an optional capacity.
RIGHTS = {
    "ownership-of-shares": "Owns {share} of the shares",
    "voting-rights": "Holds {share} of the votes",
    "right-to-share-surplus-assets": "Is entitled to {share} of the surplus assets",
    "right-to-appoint-and-remove-directors": "Can appoint and remove directors",
    "right-to-appoint-and-remove-members": "Can appoint and remove members",
    "right-to-appoint-and-remove-person": "Can appoint and remove managers",
    "significant-influence-or-control": "Has significant influence or control",
    "registered-owner-as-nominee": "Has land held for them by this entity as nominee",
}
SHARES = {
    "25-to-50-percent": "over 25% and up to 50%",
    "50-to-75-percent": "over 50% and under 75%",
    "75-to-100-percent": "75% or more",
    "more-than-25-percent": "over 25%",
}
CAPACITY = re.compile(r"-as-(?:control-over-)?(trust|firm)")

STATEMENTS = {
    # The misspelling is the register's.
    "no-individual-or-entity-with-signficant-control": (
        "The company says that nobody has significant control"
    ),
    "psc-exists-but-not-identified": "Someone has significant control but has not been identified",
    "psc-details-not-confirmed": "Someone has significant control, but is not yet confirmed",
    "steps-to-find-psc-not-yet-completed": "The company is still finding out who controls it",
    "psc-contacted-but-no-response": "A person who may control it has not answered the company",
    "psc-has-failed-to-confirm-changed-details": (
        "A person who controls it has not confirmed a change to their details"
    ),
    "restrictions-notice-issued-to-psc": "The company has frozen the rights of an owner",
    "awaiting-confirmation-from-psc": "The company is waiting for an owner’s confirmation",
    "all-beneficial-owners-identified": "The entity says it has named all its beneficial owners",
    "no-beneficial-owner-identified": "The entity has named no beneficial owner",
}


def describe_nature_of_control(key: str) -> str:
    template = next((text for right, text in RIGHTS.items() if right in key), None)
    if template is None:
        return humanize_key(key)
    share = next((text for band, text in SHARES.items() if band in key), "part")
    capacity = CAPACITY.search(key)
    return template.format(share=share) + (f", through a {capacity[1]}" if capacity else "")


def describe_control_statement(key: str) -> str:
    return STATEMENTS.get(key.removesuffix("-partnership")) or humanize_key(key)
