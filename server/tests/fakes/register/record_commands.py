"""Commands that change the register's records."""

from uuid import uuid4

from .companies import build_company
from .history import describe_appointment, describe_resignation, sort_filings
from .records import build_filing, build_officer, get_appointment_id, get_today, omit_none


class RecordCommands:
    """With `publish`, a change is also announced on a stream."""

    def list_companies(self):
        return [
            {
                "number": company.number,
                "name": company.name,
                "status": company.profile.get("company_status"),
            }
            for company in self.service.store.list_companies()
        ]

    def get_company(self, number):
        """Return the company's `profile`, `officers`, `filings` and other lists, as served."""
        return vars(self.service.store.get_mutable_company(number).copy())

    def add_company(
        self,
        number,
        name,
        incorporated_on="2020-03-02",
        address="1 Station Road, Reading, RG1 1LG",
        sic_codes="70229",
        **facts,
    ):
        """Add or replace a company; `facts` are the keyword arguments of `build_company`."""
        company = build_company(number, name, incorporated_on, address, sic_codes, **facts)
        self.service.store.save_company(company)

    def update_profile(self, number, publish=True, **fields):
        """Set profile members by their wire names; None removes one."""
        company = self.service.store.get_mutable_company(number)
        company.profile = omit_none(company.profile | fields)
        if publish:
            self.publish_company_event(number)

    def set_status(self, number, status, detail=None, publish=True):
        self.update_profile(number, publish, company_status=status, company_status_detail=detail)

    def replace_section(self, number, section, items):
        """Replace one of the lists that `get_company` returns with wire-format `items`."""
        setattr(self.service.store.get_mutable_company(number), section, list(items))

    def add_officer(
        self,
        number,
        name="HOLT, Maya",
        role="director",
        appointed_on=None,
        with_filing=False,
        publish=True,
    ):
        """Appoint an officer and return the appointment ID."""
        appointment_id = uuid4().hex
        officer = build_officer(number, appointment_id, name, role, appointed_on or get_today())
        self.service.store.get_mutable_company(number).officers.append(officer)
        if with_filing:
            self.add_filing(number, publish=publish, **describe_appointment(officer))
        elif publish:
            self.publish_company_event(number)
        return appointment_id

    def resign_officer(self, number, name=None, resigned_on=None, with_filing=False, publish=True):
        """Resign the serving officer `name` (default: the first); return the appointment ID."""
        officers = self.service.store.get_mutable_company(number).officers
        for index, officer in enumerate(officers):
            if "resigned_on" not in officer and name in (None, officer["name"]):
                officers[index] = {**officer, "resigned_on": str(resigned_on or get_today())}
                if with_filing:
                    self.add_filing(
                        number, publish=publish, **describe_resignation(officers[index])
                    )
                elif publish:
                    self.publish_company_event(number)
                return get_appointment_id(officer)
        raise LookupError(f"company {number} has no serving officer with name={name!r}")

    def add_filing(
        self,
        number,
        description="confirmation-statement-with-no-updates",
        category="confirmation-statement",
        form="CS01",
        date=None,
        values=None,
        pages=3,
        transaction_id=None,
        document_id=None,
        has_document=True,
        publish=True,
    ):
        """Add a filing, or replace the one with `transaction_id`; return the transaction ID."""
        transaction_id = transaction_id or uuid4().hex
        date = str(date or get_today())
        filing = build_filing(
            number,
            transaction_id,
            date=date,
            form=form,
            category=category,
            description=description,
            values={"made_up_date": date} if values is None else values,
            pages=pages,
            document_id=(document_id or f"{number}{transaction_id}") if has_document else None,
        )
        self.remove_filing(number, transaction_id)
        company = self.service.store.get_mutable_company(number)
        company.filings = sort_filings([filing, *company.filings])
        if publish:
            self.service.streams["filings"].publish_event(
                "filing-history", filing["links"]["self"], filing
            )
        return transaction_id

    def remove_filing(self, number, transaction_id):
        company = self.service.store.get_mutable_company(number)
        company.filings = [
            filing for filing in company.filings if filing["transaction_id"] != transaction_id
        ]

    def publish_company_event(self, number):
        """Announce any `number` on /companies without changing it; return the timepoint."""
        company = self.service.store.find_company(number)
        profile = company.profile if company else {"company_number": number}
        stream = self.service.streams["companies"]
        return stream.publish_event("company-profile", f"/company/{number}", profile)

    def publish_filing_event(self, number, transaction_id=None):
        """Announce a filing on /filings without adding it; return the timepoint."""
        transaction_id = transaction_id or uuid4().hex
        uri = f"/company/{number}/filing-history/{transaction_id}"
        data = {
            "transaction_id": transaction_id,
            "date": str(get_today()),
            "type": "CS01",
            "category": "confirmation-statement",
            "description": "confirmation-statement-with-no-updates",
            "links": {"self": uri},
        }
        return self.service.streams["filings"].publish_event("filing-history", uri, data)
