import csv
from pathlib import Path


def read_cases(file_name):
    lines = (Path(__file__).parent / "data" / file_name).read_text(encoding="utf-8").splitlines()
    rows = (line for line in lines if not line.startswith("#"))
    return list(csv.DictReader(rows, delimiter="\t", quoting=csv.QUOTE_NONE))
