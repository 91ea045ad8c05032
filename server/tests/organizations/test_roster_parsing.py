import base64

import pytest

from councilbook.core.tables import TableUpload
from councilbook.organizations.names import format_name
from councilbook.organizations.roster_parsing import parse_roster

HEADER = "Name\tGender\tAge\tBirth Date\tPhone Number\tEmail"
JOSE = "Núñez, José Luis\tM\t41\t3 Feb 1985\t(801) 555-0101\tjose@example.org"
MARY = "O'Brien, Mary\tF\t38\t9 Jun 1988\t(801) 555-0102\t"
CLERK_LIST = f"{HEADER}\n{JOSE}\n{MARY}\nCount: 2\n"
EXPECTED_PEOPLE = [("José Luis Núñez", "jose@example.org"), ("Mary O'Brien", None)]


def list_people(roster):
    return [(person.display_name, person.email) for person in roster.people]


def list_problems(roster):
    return [(problem.line_number, problem.cause, problem.value) for problem in roster.problems]


def parse_text(text):
    return parse_roster(TableUpload(text=text))


def quote_cells(text):
    return "\n".join(",".join(f'"{cell}"' for cell in line.split("\t")) for line in text.splitlines())


EQUIVALENT_LISTS = {
    "tabs": CLERK_LIST,
    "semicolons": CLERK_LIST.replace("\t", ";"),
    "quoted_commas": quote_cells(CLERK_LIST),
    "unquoted_commas": CLERK_LIST.replace("\t", ","),
    "unquoted_commas_without_trailing_cell": CLERK_LIST.replace("\t\n", "\n").replace("\t", ","),
    "comma_header_above_tabs": CLERK_LIST.replace(HEADER, HEADER.replace("\t", ", ")),
    "upper_case": CLERK_LIST.upper(),
    "lower_case": CLERK_LIST.lower(),
    "decomposed_accents": CLERK_LIST.replace("é", "e\N{COMBINING ACUTE ACCENT}"),
    "crlf": CLERK_LIST.replace("\n", "\r\n"),
    "empty_rows": CLERK_LIST.replace("\n", "\n\n\t\t\t\t\t\n"),
    "title_rows": f"Cedar Ridge Ward\nMember List\t10 Jan 2027\n{CLERK_LIST}",
    "repeated_pages": f"Member List\n{HEADER}\n{JOSE}\nMember List\n{HEADER}\n{MARY}\nCount: 2",
    "repeated_row": f"{HEADER}\n{JOSE}\n{JOSE}\n{MARY}",
    "no_header": f"{JOSE}\n{MARY}",
    "title_without_header": f"Member List\n{JOSE}\n{MARY}\nCount: 2",
    "separate_name_columns": "E-mail,First Name,Last Name\njose@example.org,José Luis,Núñez\n,Mary,O'Brien",
    "typed_last_name_first": "Núñez, José Luis, jose@example.org\nO'Brien, Mary",
    "typed_first_name_first": "José Luis Núñez, jose@example.org\nMary O'Brien",
    "mail_program": "José Luis Núñez <jose@example.org>\nMary O'Brien",
}


@pytest.mark.parametrize("name", EQUIVALENT_LISTS)
def test_equivalent_lists_give_the_same_people(name):
    roster = parse_text(EQUIVALENT_LISTS[name])
    assert (list_people(roster), list_problems(roster)) == (EXPECTED_PEOPLE, [])


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_file_encodings_give_the_same_people(encoding):
    upload = TableUpload(file_base64=base64.b64encode(CLERK_LIST.encode(encoding)))
    assert list_people(parse_roster(upload)) == EXPECTED_PEOPLE


@pytest.mark.parametrize(
    ("row", "cause", "value"),
    [
        ("Lund, Erik\tM\t52\t\t\terik@example", "invalidEmail", "erik@example"),
        ("\tM\t52\t\t\terik@example.org", "missingName", "M"),
        ("(801) 555-0103\tM\t52\t\t\t", "invalidName", "(801) 555-0103"),
        ("Lund, Erik\tM\t52\t\t\terik@example.org\tElder", "extraColumns", "Elder"),
    ],
)
def test_problem_names_the_line_and_cause(row, cause, value):
    roster = parse_text(f"{HEADER}\n{JOSE}\n\n{row}\n{MARY}")
    assert (list_people(roster), list_problems(roster)) == (EXPECTED_PEOPLE, [(4, cause, value)])


def test_list_without_a_name_column_adds_nobody():
    assert list_people(parse_text("Gender\tAge\nM\t41")) == []


def test_two_name_columns_without_a_header_are_not_guessed():
    assert list_problems(parse_text("Mary\tO'Brien")) == [(1, "missingHeader", "Mary | O'Brien")]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("MCDONALD, ANNE-MARIE", "Anne-Marie McDonald"),
        ("van der Berg, LaVell", "LaVell van der Berg"),
        ("Smith, John, Jr.", "John Smith Jr."),
        ("SMITH III, JOHN", "John Smith III"),
        ("Ii, Kenji", "Kenji Ii"),
        ("SMITH, John", "John Smith"),
    ],
)
def test_name_formatting(text, expected):
    assert format_name(text) == expected
