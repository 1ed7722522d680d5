"""Companies of the catalogue with nothing, or little, to report."""

from .companies import build_company, describe_officer
from .records import get_past_date

# Number | name | incorporation date | registered office | SIC codes | type | status
TABLE = """
13980021|TERN BAKERY LTD|2022-03-15|27 Wapping Road, Bristol, BS1 4RH|10710 47240|ltd|active
06120954|MOORLAND OPTICS LTD|2007-02-20|5 Duchy Square, Tavistock, PL19 0AE|47782|ltd|active
11532760|ACME PRINT & SIGN LTD|2018-08-22|8 Weavers Way, Norwich, NR3 1JU|18129|ltd|active
09934102|ACME FOODS LTD|2016-01-04|Unit 2, Humber Park, Hull, HU3 4AE|10890|ltd|active
05288173|ACME ROOFING LIMITED|2004-11-16|41 Slate Street, Sheffield, S2 3GR|43910|ltd|active
SC388412|ACME RENEWABLES LTD|2010-11-08|12 Regent Quay, Aberdeen, AB11 5AH|35110|ltd|active
12094476|ACME DIGITAL LTD|2019-07-09|3 Tariff Mews, Manchester, M1 2FF|62012 62020|ltd|active
03866021|ACME PRECISION TOOLS LIMITED|1999-10-26|Anvil Works, Coventry, CV6 5NX|25730|ltd|active
10781150|ACME LANDSCAPES LTD|2017-05-19|The Old Dairy, Guildford, GU4 7RT|81300|ltd|active
08007634|ACME CARE SERVICES LIMITED|2012-03-27|62 Ninian Way, Cardiff, CF11 6JE|88100|ltd|active
14220987|ACME CYCLES LTD|2022-07-07|19 Mill Road, Cambridge, CB1 2AB|47640|ltd|active
NI655208|ACME DAIRIES LIMITED|2018-08-30|7 Bann Road, Ballymena, BT42 1BW|10511|ltd|active
06954411|ACME SCAFFOLDING LTD|2009-07-07|Yard 4, Dock Road, Liverpool, L20 8DF|43991|ltd|active
09415826|ACME LETTINGS LIMITED|2015-02-02|88 Western Place, Brighton, BN1 2LB|68209|ltd|active
11870342|ACME COFFEE ROASTERS LTD|2019-03-08|2 Fossgate Yard, York, YO1 9TA|10832|ltd|active
07340018|REED & MARSH LIMITED|2010-08-09|6 Priory Walk, Lincoln, LN2 1HH|69201|ltd|active
10455267|24/7 GLASS LTD|2016-11-01|90 Canal Street, Nottingham, NG1 7EH|43342|ltd|active
12733590|100% OAK LTD|2020-07-10|Sawmill Lane, Ludlow, SY8 2PN|31090|ltd|active
05512876|NORTHERN BAKERIES LIMITED|2005-07-19|1 Oven Row, Bolton, BL1 2AX|10710|ltd|active
00431207|PENNINE WOOLLENS LIMITED|1947-03-14|Brook Mill, Halifax, HX3 6SN|13200|ltd|active
SC204170|CAIRN DISTILLERS LIMITED|2000-02-21|Glen Road, Elgin, IV30 8SL|11010|ltd|active
R0000731|LAGAN LINEN COMPANY LIMITED|1904-05-02|4 Bleach Green, Lisburn, BT28 1TS|13921|ltd|active
04019873|KESTREL AVIONICS PLC|2000-06-22|Hangar 6, Farnborough, GU14 6XA|30300|plc|active
08563310|SOLENT SAILMAKERS LIMITED|2013-06-10|3 Ferry Hard, Gosport, PO12 1EP|13922|ltd|active
SC601877|ORKNEY TIDAL LTD|2018-07-05|1 Pier Road, Kirkwall, KW15 1LE|35110|ltd|active
BR019442|NORDLYS SHIPPING AS|2017-04-03|2 Quayside, Newcastle, NE1 3DX||uk-establishment|open
BR008127|VELA TEXTILES SPA|2005-01-17|11 Lace Market, Derby, DE1 3AE||uk-establishment|closed
FC027731|HUDSON FREIGHT INC.|2007-08-14|40 Water Street, New York, 10004||oversea-company|converted-closed
"""  # noqa: E501


def build_table_company(row):
    *facts, company_type, status = row.split("|")
    return build_company(*facts, type=company_type, status=status)


def build_ordinary_companies():
    return [
        build_company(
            "OC401877",
            "ACME STUDIO LLP",
            "2015-09-07",
            "22 Charlotte Mews, London, W1T 4EJ",
            "",
            type="llp",
            officers=[
                describe_officer("OKAFOR, Grace", "llp-designated-member"),
                describe_officer("NAIR, Priya", "llp-designated-member", "2020-01-06"),
            ],
        ),
        *(build_table_company(row) for row in TABLE.strip().splitlines()),
        build_company(
            "16904417",
            "ACME ROBOTICS LTD",
            get_past_date(75),
            "Innovation Centre, Oxford, OX4 4GP",
            "28990",
        ),
        build_company(
            "16950001",
            "WRENFIELD STUDIO LTD",
            get_past_date(0),
            "2 Kiln Yard, Stoke-on-Trent, ST1 4AB",
            "74100",
        ),
        build_company(
            "09102284",
            "ACME VENTURES LTD",
            "2014-06-25",
            "7 Bell Yard, Bath, BA1 5BW",
            "99999",
            accounts_type="dormant",
        ),
        build_company(
            "10967713",
            "BRIGHTWATER ENERGY LTD",
            "2017-09-18",
            "15 Harbour Parade, Swansea, SA1 1RR",
            "35140",
            previous_company_names=[
                {
                    "name": "QUICKSAVE UTILITIES LTD",
                    "effective_from": "2017-09-18",
                    "ceased_on": get_past_date(60),
                }
            ],
        ),
    ]
