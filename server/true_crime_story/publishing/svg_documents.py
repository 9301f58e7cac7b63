"""Finds the stroked shapes of an uploaded SVG file, and refuses what strokes cannot reproduce."""

import io
import math
from collections.abc import Iterator
from dataclasses import dataclass
from xml.etree import ElementTree

import svgelements

from true_crime_story.publishing import limits

SVG_NAMESPACE = "{http://www.w3.org/2000/svg}"
XLINK_HREF = "{http://www.w3.org/1999/xlink}href"
DEFINITION_TAGS = {"defs", "style", "clipPath", "symbol", "marker", "mask"}
BASIC_SHAPE_TAGS = {"line", "polyline", "polygon", "rect", "circle", "ellipse"}
UNSUPPORTED_PROPERTIES = {
    "mask": "A mask is not supported.",
    "filter": "A filter is not supported.",
    "marker-start": "An arrowhead or marker is not supported. Draw it as strokes.",
    "marker-mid": "An arrowhead or marker is not supported. Draw it as strokes.",
    "marker-end": "An arrowhead or marker is not supported. Draw it as strokes.",
    "stroke-dasharray": "A dashed stroke is not supported. Draw each dash as its own stroke.",
}
PAGE_COVERAGE_TOLERANCE = 0.01


class InvalidSvgError(Exception):
    def __init__(self, message: str, line: int | None = None) -> None:
        super().__init__(message)
        self.line = line


@dataclass(frozen=True)
class StrokedShape:
    shape: svgelements.Shape
    opacity: float


@dataclass(frozen=True)
class SvgDocument:
    width: float
    height: float
    shapes: list[StrokedShape]


def parse_svg_document(content: bytes) -> SvgDocument:
    root = _parse_xml(content)
    _check_limits(root)
    _move_definitions_first(root)
    svg = svgelements.SVG.parse(
        io.BytesIO(ElementTree.tostring(root)), reify=False, on_error="raise"
    )
    if not 1 / limits.MAX_ASPECT_RATIO <= svg.width / svg.height <= limits.MAX_ASPECT_RATIO:
        raise InvalidSvgError(
            f"One side of the page is more than {limits.MAX_ASPECT_RATIO} times the other."
        )
    return SvgDocument(svg.width, svg.height, list(_find_stroked_shapes(svg, svg, 1)))


def _get_tag(element: ElementTree.Element) -> str:
    return element.tag.removeprefix(SVG_NAMESPACE)


def _parse_xml(content: bytes) -> ElementTree.Element:
    try:
        # Expat loads no external entity and bounds entity expansion. defusedxml would refuse the
        # internal entities that Illustrator declares.
        root = ElementTree.fromstring(content)
    except ElementTree.ParseError as error:
        raise InvalidSvgError(f"Invalid XML: {error}.", error.position[0]) from error
    except (ValueError, LookupError) as error:
        raise InvalidSvgError("The encoding is not supported. Save the file as UTF-8.") from error
    if _get_tag(root) != "svg":
        raise InvalidSvgError("The file is not an SVG image.")
    if "viewBox" not in root.attrib and not {"width", "height"} <= root.attrib.keys():
        raise InvalidSvgError("The page has no size. Give it a viewBox, or a width and height.")
    return root


def _walk_elements(root: ElementTree.Element) -> Iterator[ElementTree.Element]:
    """Yield the target of a `use` at each reference. Circular references never end."""
    elements_by_reference = {f"#{element.get('id')}": element for element in root.iter()}
    pending_elements = [root]
    while pending_elements:
        element = pending_elements.pop()
        yield element
        pending_elements.extend(element)
        reference = element.get("href", element.get(XLINK_HREF, ""))
        if _get_tag(element) == "use" and reference in elements_by_reference:
            pending_elements.append(elements_by_reference[reference])


def _check_limits(root: ElementTree.Element) -> None:
    """Measure the XML, since parsing the geometry of an oversized drawing takes minutes."""
    stroke_count = geometry_size = 0
    for element_count, element in enumerate(_walk_elements(root), 1):
        geometry = element.get("d", element.get("points", ""))
        stroke_count += geometry.lower().count("m") + (_get_tag(element) in BASIC_SHAPE_TAGS)
        geometry_size += len(geometry)
        for count, limit, unit in (
            (stroke_count, limits.MAX_STROKE_COUNT, "strokes"),
            (element_count, limits.MAX_SVG_ELEMENT_COUNT, "elements"),
            (geometry_size, limits.MAX_SVG_FILE_SIZE, "bytes of path data"),
        ):
            if count > limit:
                raise InvalidSvgError(f"The illustration exceeds the limit of {limit} {unit}.")


def _move_definitions_first(root: ElementTree.Element) -> None:
    """svgelements applies a style only to later elements, and draws a symbol outside `defs`."""
    definitions = ElementTree.Element("defs")
    for parent in list(root.iter()):
        definitions.extend([child for child in parent if _get_tag(child) in DEFINITION_TAGS])
        parent[:] = [child for child in parent if _get_tag(child) not in DEFINITION_TAGS]
    root.insert(0, definitions)


def _find_stroked_shapes(
    svg: svgelements.SVG, element: svgelements.SVGElement, parent_opacity: float
) -> Iterator[StrokedShape]:
    own_attributes = element.values.get("attributes", {})
    opacity = parent_opacity * float(own_attributes.get("opacity", 1))
    if isinstance(element, svgelements.Group | svgelements.Use):
        _check_clip_path(svg, element)
        for child in element:
            yield from _find_stroked_shapes(svg, child, opacity)
    elif opacity <= 0 or element.values.get("visibility") in ("hidden", "collapse"):
        return
    elif isinstance(element, svgelements.Text):
        raise InvalidSvgError("Text is not supported. Draw the letters as strokes.")
    elif isinstance(element, svgelements.Image):
        raise InvalidSvgError("An embedded picture is not supported. Remove it or hide its layer.")
    elif isinstance(element, svgelements.Shape) and _is_stroked(svg, element):
        _check_clip_path(svg, element)
        for name, message in UNSUPPORTED_PROPERTIES.items():
            if element.values.get(name, "none") not in ("none", "0"):
                raise InvalidSvgError(message)
        yield StrokedShape(element, opacity * element.stroke.opacity)


def _is_stroked(svg: svgelements.SVG, shape: svgelements.Shape) -> bool:
    if shape.values["stroke"].startswith("url("):
        raise InvalidSvgError("A gradient or pattern is not supported. Use a plain stroke color.")
    if shape.stroke.alpha and shape.stroke_width > 0:
        return True
    is_background = isinstance(shape, svgelements.Rect) and _covers_page(svg, shape)
    if shape.fill.alpha and not is_background:
        raise InvalidSvgError(
            "A shape has a fill and no stroke. Only strokes can be traced: "
            "export without converting strokes to outlines."
        )
    return False


def _check_clip_path(svg: svgelements.SVG, element: svgelements.SVGElement) -> None:
    """Allow only a clip to the page, which Figma adds to every frame."""
    clip_path = svg.get_element_by_url(element.values.get("clip-path", ""))
    if clip_path is not None and not any(
        isinstance(shape, svgelements.Rect) and _covers_page(svg, shape) for shape in clip_path
    ):
        raise InvalidSvgError("A clipping path is not supported. Cut the strokes instead.")


def _covers_page(svg: svgelements.SVG, rectangle: svgelements.Rect) -> bool:
    left, top, right, bottom = rectangle.bbox()
    largest_gap = max(left, top, svg.width - right, svg.height - bottom)
    return bool(largest_gap <= PAGE_COVERAGE_TOLERANCE * math.hypot(svg.width, svg.height))
