from councilbook.search.snippets import MAX_SNIPPET_LENGTH, build_snippet

FILLER = "Other business was discussed. " * 20


def list_highlighted_words(snippet):
    units = snippet.text.encode("utf-16-le")
    return [units[item.start * 2 : item.end * 2].decode("utf-16-le") for item in snippet.highlights]


def test_long_text_is_cut_around_the_match():
    snippet = build_snippet(f"{FILLER}The boiler failed. {FILLER}", ["boiler"])
    assert (snippet.text[0], snippet.text[-1]) == ("…", "…")
    assert list_highlighted_words(snippet) == ["boiler"]


def test_passage_with_every_word_is_preferred():
    snippet = build_snippet(f"Youth night. {FILLER}Youth camp is in June.", ["youth", "camp"])
    assert list_highlighted_words(snippet) == ["Youth", "camp"]


def test_whole_word_is_preferred_to_a_prefix():
    assert list_highlighted_words(build_snippet("Don is done", ["don"])) == ["Don"]


def test_offsets_count_utf16_code_units():
    assert list_highlighted_words(build_snippet("🎉 Thank José", ["jose"])) == ["José"]


def test_text_without_a_match_is_cut_from_its_start():
    assert build_snippet(FILLER, ["boiler"]).text.startswith("Other business")


def test_text_without_spaces_is_cut_at_the_limit():
    assert len(build_snippet("x" * 1000, ["x"]).text) == MAX_SNIPPET_LENGTH + 1
