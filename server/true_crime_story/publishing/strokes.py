"""Converts an SVG file to the stroke data that the app traces."""

import itertools
import math
from dataclasses import dataclass, replace

import svgelements

from true_crime_story.media.schemas import StrokeData, StrokePath
from true_crime_story.publishing.problems import InvalidCaseError, Problem
from true_crime_story.publishing.svg_documents import (
    InvalidSvgError,
    StrokedShape,
    SvgDocument,
    parse_svg_document,
)

# Every page is scaled to one width, so that the coordinate precision suits any source unit.
PAGE_WIDTH = 1600
MAX_COORDINATE = 100 * PAGE_WIDTH
# The app animates each path separately, so the path count bounds its work per frame.
MAX_PATH_COUNT = 48
MIN_VISIBLE_LUMINANCE = 0.2
CURVE_SAMPLE_COUNT = 16
COMMANDS_BY_POINT_COUNT = {1: "l", 2: "q", 3: "c"}

Point = tuple[float, float]


@dataclass(frozen=True)
class Style:
    color: str
    stroke_width: float
    opacity: float


@dataclass(frozen=True)
class Stroke:
    """One subpath. A segment lists its control points and end point."""

    start: Point
    segments: list[list[Point]]


StyledStrokes = tuple[Style, list[Stroke]]


def extract_stroke_data(path: str, content: bytes) -> StrokeData:
    try:
        return _convert_document(parse_svg_document(content))
    except InvalidSvgError as error:
        raise InvalidCaseError(Problem(path, error.line, str(error))) from error
    # svgelements has no error type of its own: a malformed value surfaces as any of these.
    except (ValueError, TypeError, LookupError, AttributeError, ArithmeticError) as error:
        message = "A path, length, color or transform is malformed. Export the file again."
        raise InvalidCaseError(Problem(path, None, message)) from error


def _convert_document(document: SvgDocument) -> StrokeData:
    scale = PAGE_WIDTH / document.width
    groups = [_convert_shape(shape, scale) for shape in document.shapes]
    groups = [(style, strokes) for style, strokes in groups if strokes]
    _check_strokes(groups)
    if len(groups) > MAX_PATH_COUNT:
        groups = _merge_groups(groups)
    paths = [
        StrokePath(
            d=_serialize_strokes(strokes),
            color=style.color,
            stroke_width=style.stroke_width,
            opacity=style.opacity,
            length=max(1, math.ceil(max(map(_measure_stroke, strokes)))),
        )
        for style, strokes in groups
    ]
    return StrokeData(width=PAGE_WIDTH, height=round(document.height * scale), paths=paths)


def _check_strokes(groups: list[StyledStrokes]) -> None:
    if not groups:
        raise InvalidSvgError("The illustration has no strokes.")
    if all(svgelements.Color(style.color).luminance < MIN_VISIBLE_LUMINANCE for style, _ in groups):
        raise InvalidSvgError("The strokes are too dark for the dark page. Use #E8E0D0.")


def _convert_shape(stroked_shape: StrokedShape, scale: float) -> StyledStrokes:
    shape = stroked_shape.shape
    matrix = shape.transform * svgelements.Matrix.scale(scale)
    style = Style(
        color=shape.stroke.hexrgb.upper(),
        stroke_width=round(shape.stroke_width * math.sqrt(abs(matrix.determinant)), 2),
        opacity=round(min(stroked_shape.opacity, 1), 2),
    )

    def transform_point(point: svgelements.Point) -> Point:
        x, y = matrix.point_in_matrix_space(point)
        if max(abs(x), abs(y)) > MAX_COORDINATE:
            raise InvalidSvgError("A stroke lies far outside the page.")
        return round(x, 1), round(y, 1)

    strokes: list[Stroke] = []
    for segment in shape.segments(transformed=False):
        if isinstance(segment, svgelements.Move):
            strokes.append(Stroke(transform_point(segment.end), []))
            continue
        curves = segment.as_cubic_curves() if isinstance(segment, svgelements.Arc) else [segment]
        for curve in curves:
            # Indexed, because a segment restarts its own iterator when it is unpacked.
            points = [curve[index] for index in range(1, len(curve))]
            strokes[-1].segments.append([transform_point(point) for point in points])
    return style, [stroke for stroke in strokes if stroke.segments]


def _merge_groups(groups: list[StyledStrokes]) -> list[StyledStrokes]:
    """Split the drawing order into phases, and join the strokes of one style within each."""
    if len({style for style, _ in groups}) > MAX_PATH_COUNT:
        groups = [(_quantize_style(style), strokes) for style, strokes in groups]
    phase_count = MAX_PATH_COUNT // len({style for style, _ in groups})
    if phase_count == 0:
        raise InvalidSvgError(
            f"The strokes use more than {MAX_PATH_COUNT} combinations of color, width and opacity."
        )
    merged_strokes: dict[tuple[int, Style], list[Stroke]] = {}
    for index, (style, strokes) in enumerate(groups):
        phase_index = index * phase_count // len(groups)
        merged_strokes.setdefault((phase_index, style), []).extend(strokes)
    return [(style, strokes) for (_, style), strokes in merged_strokes.items()]


def _quantize_style(style: Style) -> Style:
    """Round the width to a power of the square root of 2, and the opacity up to a quarter."""
    exponent = round(2 * math.log2(max(style.stroke_width, 0.25))) / 2
    return replace(
        style, stroke_width=round(2**exponent, 2), opacity=math.ceil(style.opacity * 4) / 4
    )


def _serialize_strokes(strokes: list[Stroke]) -> str:
    """Write relative commands, which are about half the size of absolute ones."""
    commands = []
    position = (0.0, 0.0)
    for stroke in strokes:
        commands.append("m" + _format_offsets([stroke.start], position))
        position = stroke.start
        for points in stroke.segments:
            commands.append(
                COMMANDS_BY_POINT_COUNT[len(points)] + _format_offsets(points, position)
            )
            position = points[-1]
    return "".join(commands).replace(" -", "-")


def _format_offsets(points: list[Point], origin: Point) -> str:
    offsets = (offset for x, y in points for offset in (x - origin[0], y - origin[1]))
    return " ".join(f"{offset:z.1f}".removesuffix(".0") for offset in offsets)


def _measure_stroke(stroke: Stroke) -> float:
    samples = [stroke.start]
    for points in stroke.segments:
        control_points = [samples[-1], *points]
        sample_count = 1 if len(points) == 1 else CURVE_SAMPLE_COUNT
        samples.extend(
            _evaluate_bezier(control_points, (index + 1) / sample_count)
            for index in range(sample_count)
        )
    return sum(itertools.starmap(math.dist, itertools.pairwise(samples)))


def _evaluate_bezier(points: list[Point], ratio: float) -> Point:
    while len(points) > 1:
        points = [
            (x1 + (x2 - x1) * ratio, y1 + (y2 - y1) * ratio)
            for (x1, y1), (x2, y2) in itertools.pairwise(points)
        ]
    return points[0]
