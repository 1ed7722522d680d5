"""Companies of the catalogue that raise a risk indicator."""

from .companies import build_company, describe_officer
from .history import describe_filing
from .records import build_case, build_individual_controller, get_past_date


def build_insolvent_companies():
    return [
        build_company(
            "04471930",
            "ACME COATINGS LTD",
            "2002-06-28",
            "Unit 9, Leamore Park, Walsall, WS2 7PH",
            "25610",
            status="administration",
            officers=[
                describe_officer("LOMAX, Gareth"),
                describe_officer("MARSH, Helen", resigned_on=get_past_date(1)),
            ],
            charges=[("Midland Invoice Finance Limited", "2019-04-02")],
            cases=[
                build_case("in-administration", {"administration-started-on": get_past_date(48)})
            ],
        ),
        build_company(
            "02210458",
            "ACME LOGISTICS PLC",
            "1988-01-14",
            "Trinity Terminal, Felixstowe, IP11 3SY",
            "49410 52103",
            status="liquidation",
            type="plc",
            accounts_type="full",
            charges=[
                ("Orwell Commercial Bank PLC", "2008-09-30", None, "part-satisfied"),
                ("Harwich Fleet Leasing Limited", "2017-02-13"),
            ],
            cases=[
                build_case(
                    "compulsory-liquidation",
                    {"petitioned-on": get_past_date(300), "wound-up-on": get_past_date(210)},
                    practitioners=["Martin Keane"],
                ),
                build_case(
                    "in-administration",
                    {
                        "administration-started-on": get_past_date(900),
                        "administration-ended-on": get_past_date(320),
                    },
                ),
            ],
        ),
        build_company(
            "SC512044",
            "LEITH CARGO LTD",
            "2015-08-04",
            "18 Commercial Quay, Edinburgh, EH6 6LX",
            "52241",
            status="liquidation",
            cases=[
                build_case("creditors-voluntary-liquidation", {"wound-up-on": get_past_date(6)})
            ],
        ),
        build_company(
            "03590264",
            "HARTWELL CONSULTING LIMITED",
            "1998-07-01",
            "4 Minster Close, Winchester, SO23 9LS",
            "70229",
            status="liquidation",
            cases=[
                build_case(
                    "members-voluntary-liquidation",
                    {"wound-up-on": get_past_date(90), "declaration-solvent-on": get_past_date(92)},
                )
            ],
        ),
        build_company(
            "05873310",
            "SEVERN QUAY HOTELS LIMITED",
            "2006-07-12",
            "The Esplanade, Weston-super-Mare, BS23 1AT",
            "55100",
            status="receivership",
            charges=[("Mendip Property Lending Limited", "2016-03-21")],
            cases=[build_case("receiver-manager", {"instrumented-on": get_past_date(130)})],
        ),
        build_company(
            "07066129",
            "COPPER KETTLE RESTAURANTS LTD",
            "2009-11-04",
            "31 Bridge Street, Chester, CH1 1NG",
            "56101",
            status="voluntary-arrangement",
            cases=[
                build_case(
                    "corporate-voluntary-arrangement",
                    {"voluntary-arrangement-started-on": get_past_date(240)},
                )
            ],
        ),
        build_company(
            "08851746",
            "FENLAND MODULAR HOMES LTD",
            "2014-01-20",
            "Drove Road, Wisbech, PE13 2RJ",
            "41202",
            status="insolvency-proceedings",
            cases=[build_case("moratorium", {"moratorium-started-on": get_past_date(12)})],
        ),
        build_company(
            "02984471",
            "TYNE FABRICATIONS LIMITED",
            "1994-10-28",
            "Slipway Road, Gateshead, NE10 0ES",
            "25110",
            cases=[
                build_case(
                    "corporate-voluntary-arrangement",
                    {
                        "voluntary-arrangement-started-on": "2011-02-07",
                        "voluntary-arrangement-ended-on": "2015-03-02",
                    },
                )
            ],
        ),
    ]


def build_closed_companies():
    return [
        build_company(
            "NI620913",
            "ACME HIRE LTD",
            "2013-10-09",
            "55 Boucher Place, Belfast, BT12 6HT",
            "77320",
            status="dissolved",
            date_of_cessation=get_past_date(420),
            officers=[describe_officer("BRENNAN, Niamh"), describe_officer("NAIR, Priya")],
        ),
        build_company(
            "06611852",
            "LANTERN BOOKS LIMITED",
            "2008-06-05",
            "9 Castle Street, Hay-on-Wye, HR3 5DF",
            "47610",
            status="dissolved",
            date_of_cessation="2019-04-16",
        ),
        build_company(
            "OE014388",
            "MARINA VISTA HOLDINGS LIMITED",
            "2023-01-09",
            "2 Esplanade Chambers, St Helier, JE2 3QA",
            "",
            status="removed",
            type="registered-overseas-entity",
            date_of_cessation=get_past_date(150),
            officers=[],
        ),
    ]


def build_irregular_companies():
    return [
        build_company(
            "11245809",
            "ACME TRAVEL LTD",
            "2018-03-09",
            "120 High Road, Ilford, IG1 1BY",
            "79110",
            company_status_detail="active-proposal-to-strike-off",
            accounts_overdue=True,
            statement_overdue=True,
            extra_filings=[
                describe_filing(get_past_date(19), "GAZ1", "gazette", "gazette-notice-compulsory")
            ],
        ),
        build_company(
            "12408833",
            "ACME IMPORTS LTD",
            "2020-01-16",
            "12408833 - COMPANIES HOUSE DEFAULT ADDRESS, Cardiff, CF14 8LH",
            "46900",
            officers=[describe_officer("SELWYN, Victor", resigned_on=get_past_date(140))],
            statement_overdue=True,
        ),
        build_company(
            "11698054",
            "PINNACLE CLAIMS LTD",
            "2018-11-26",
            "77 Park Row, Leicester, LE1 6RD",
            "66210",
            registered_office_is_in_dispute=True,
        ),
        build_company(
            "13052219",
            "SWIFT PARCELS (MIDLANDS) LTD",
            "2020-11-30",
            "Unit 12, Ring Road, Stoke-on-Trent, ST1 5NP",
            "53202",
            undeliverable_registered_office_address=True,
        ),
        build_company(
            "09677402",
            "ACME SECURITY LIMITED",
            "2015-07-08",
            "5 Colmore Gate, Birmingham, B3 2QD",
            "80100",
            officers=[
                describe_officer("IQBAL, Farid"),
                describe_officer("JARVIS, Laura", resigned_on=get_past_date(30)),
                describe_officer("MENSAH, Samuel", resigned_on=get_past_date(95)),
                describe_officer("BAXTER, Tessa", resigned_on=get_past_date(200)),
            ],
        ),
        build_company(
            "OE021765",
            "ORLOVA ESTATES LIMITED",
            "2023-01-24",
            "14 Harbour Front, Limassol, 3036",
            "",
            status="registered",
            type="registered-overseas-entity",
            officers=[describe_officer("DRAVEN, Stefan", "managing-officer")],
            controllers=[
                build_individual_controller(
                    "Mr Stefan Draven",
                    kind="individual-beneficial-owner",
                    is_sanctioned=True,
                    natures_of_control=[
                        "ownership-of-shares-more-than-25-percent-registered-overseas-entity"
                    ],
                )
            ],
        ),
    ]


def build_troubled_companies():
    return [*build_insolvent_companies(), *build_closed_companies(), *build_irregular_companies()]
