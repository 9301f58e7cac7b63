import pytest

from true_crime_story.publishing.yaml_editing import set_top_level_value


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        pytest.param("a: 1", "a: 1\nb: new\n", id="absent"),
        pytest.param("b:\na: 01\n", "b: new\na: 01\n", id="empty"),
        pytest.param("b: [1,\n  2]\na: 1\n", "b: new\na: 1\n", id="flow-sequence"),
        pytest.param("b: |\n  old\na: 1\n", "b: new\na: 1\n", id="block-scalar"),
        pytest.param("b:\n  c:\n  - 1\n\n# Note\na: 1\n", "b: new\n\n# Note\na: 1\n", id="comment"),
        pytest.param("---\n  a: 1\n...\n", "---\n  a: 1\n  b: new\n...\n", id="indented"),
    ],
)
def test_value_is_set_and_other_lines_stay(text, expected_text):
    assert set_top_level_value(text, "b", "new") == expected_text
