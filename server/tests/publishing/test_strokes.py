import pytest

from tests.support.case_files import build_svg
from true_crime_story.publishing.problems import InvalidCaseError
from true_crime_story.publishing.strokes import MAX_PATH_COUNT, extract_stroke_data

LINE = '<path d="M100 100 L400 100" stroke-width="4"/>'

INKSCAPE_SVG = """<?xml version="1.0" encoding="UTF-8" standalone="no"?>
<svg width="160mm" height="40mm" viewBox="0 0 160 40" xmlns="http://www.w3.org/2000/svg"
     xmlns:sodipodi="http://sodipodi.sourceforge.net/DTD/sodipodi-0.dtd">
  <sodipodi:namedview pagecolor="#ffffff"/>
  <g style="display:none"><image href="sketch.png" width="10" height="10"/></g>
  <g transform="translate(5,10)">
    <path style="fill:none;stroke:#e8e0d0;stroke-width:0.4;stroke-dasharray:none" d="m 5,0 h 30"/>
  </g>
</svg>"""

ILLUSTRATOR_SVG = """<?xml version="1.0" encoding="iso-8859-1"?>
<!DOCTYPE svg PUBLIC "-//W3C//DTD SVG 1.1//EN" "svg11.dtd" [
  <!ENTITY ns_svg "http://www.w3.org/2000/svg">
]>
<svg xmlns="&ns_svg;" x="0px" y="0px" viewBox="0 0 800 200" xml:space="preserve">
  <style type="text/css">.st0{fill:none;stroke:#E8E0D0;stroke-width:2;}</style>
  <switch><g><line class="st0" x1="50" y1="50" x2="200" y2="50"/></g></switch>
</svg>"""

FIGMA_SVG = """<svg width="1600" height="400" viewBox="0 0 1600 400" fill="none"
     xmlns="http://www.w3.org/2000/svg">
  <g clip-path="url(#clip0)">
    <rect width="1600" height="400" fill="#121212"/>
    <path d="M100 100H400" stroke="#E8E0D0" stroke-width="4"/>
  </g>
  <defs><clipPath id="clip0"><rect width="1600" height="400" fill="white"/></clipPath></defs>
</svg>"""


def extract_strokes(svg):
    return extract_stroke_data("illustrations/a.svg", svg.encode())


def test_path_keeps_its_geometry_and_style():
    [path] = extract_strokes(build_svg(LINE)).paths

    assert (path.d, path.color, path.stroke_width) == ("m100 100l300 0", "#E8E0D0", 4)


@pytest.mark.parametrize(
    "svg",
    [
        pytest.param(INKSCAPE_SVG, id="inkscape"),
        pytest.param(ILLUSTRATOR_SVG, id="illustrator"),
        pytest.param(FIGMA_SVG, id="figma"),
        pytest.param(build_svg(f'<symbol id="a">{LINE}</symbol><use href="#a"/>'), id="symbol"),
        pytest.param(build_svg(f'{LINE}<g visibility="hidden">{LINE}</g>'), id="hidden-layer"),
        pytest.param(build_svg(f"<script>alert(1)</script>{LINE}"), id="script"),
    ],
)
def test_export_of_a_drawing_program_equals_the_clean_file(svg):
    assert extract_strokes(svg) == extract_strokes(build_svg(LINE))


def test_length_is_that_of_the_longest_subpath():
    [path] = extract_strokes(build_svg('<path d="M0 0 h10 M0 0 l30 40 M0 0 v20"/>')).paths

    assert path.length == 50


def test_length_of_a_circle_is_its_circumference():
    [path] = extract_strokes(build_svg('<circle cx="200" cy="200" r="100"/>')).paths

    assert path.length == pytest.approx(628, abs=1)


def test_opacities_of_nested_groups_multiply():
    body = '<g opacity="0.5"><g opacity="0.8"><path stroke-opacity="0.5" d="M0 0h9"/></g></g>'

    [path] = extract_strokes(build_svg(body)).paths

    assert path.opacity == 0.2


def test_many_shapes_merge_into_few_paths_without_losing_a_stroke():
    body = "".join(f'<path d="M{x} 0v9" stroke-width="{1 + x / 100}"/>' for x in range(300))

    paths = extract_strokes(build_svg(body)).paths

    assert len(paths) <= MAX_PATH_COUNT
    assert sum(path.d.count("m") for path in paths) == 300


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        ("", "has no strokes"),
        ('<path d="M0 0h9v9z" fill="red" stroke="none"/>', "has a fill and no stroke"),
        ('<path d="M0 0h9" stroke="black"/>', "too dark"),
        ('<path d="M0 0h9" stroke-dasharray="2 2"/>', "dashed stroke"),
        ('<path d="M0 0h9" stroke="url(#g)"/>', "gradient"),
        ('<path d="M0 0 L9"/>', "malformed"),
        ('<path d="M0 0 L1e999 9"/>', "outside the page"),
        (f"{LINE}<text>Label</text>", "Text is not supported"),
        (f'{LINE}<image href="photo.png" width="9" height="9"/>', "embedded picture"),
        (f'<clipPath id="c"><circle r="9"/></clipPath><g clip-path="url(#c)">{LINE}</g>', "clip"),
        ('<g id="a"><use href="#a"/></g>', "limit of 25000 elements"),
        ("\n<path>", r"a\.svg:2: Invalid XML"),
    ],
)
def test_unsupported_drawing_is_refused_with_its_cause(body, expected_message):
    with pytest.raises(InvalidCaseError, match=expected_message):
        extract_strokes(build_svg(body))


def test_drawing_past_the_stroke_limit_is_refused(monkeypatch):
    monkeypatch.setattr("true_crime_story.publishing.limits.MAX_STROKE_COUNT", 2)

    with pytest.raises(InvalidCaseError, match="exceeds the limit of 2 strokes"):
        extract_strokes(build_svg(LINE * 3))
