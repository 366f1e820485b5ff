// Reduces MathJax's SVG tree to absolute path data. react-native-svg creates a native view per element, and it does
// not position or clip the nested <svg> elements of stretched delimiters and arrows as a browser does.

const UNBOUNDED_AXIS = { scale: 1, offset: 0, min: -Infinity, max: Infinity };

/** A coordinate space has a scale, an offset and a clip interval per axis. */
export const ROOT_SPACE = { x: UNBOUNDED_AXIS, y: UNBOUNDED_AXIS };

export function parseNumbers(text) {
  return (String(text).match(/-?\d*\.?\d+/g) ?? []).map(Number);
}

function readAttributes(element, names) {
  return names.map((name) => parseFloat(element.attributes[name] ?? 0));
}

function transformAxis(axis, { scale = 1, offset = 0 }) {
  return { ...axis, scale: axis.scale * scale, offset: axis.offset + axis.scale * offset };
}

// MathJax clips only straight bars, for which clamping each point is equivalent to clipping.
function projectCoordinate({ scale, offset, min, max }, coordinate) {
  return Math.round(Math.min(max, Math.max(min, offset + scale * coordinate)));
}

function clipAxis(axis, start, length) {
  const edges = [projectCoordinate(axis, start), projectCoordinate(axis, start + length)];
  return { ...axis, min: Math.min(...edges), max: Math.max(...edges) };
}

/** Returns the coordinate space inside `element`. */
export function enterElement(parentSpace, element) {
  let { x, y } = parentSpace;
  for (const [, operation, argumentText] of (element.attributes.transform ?? '').matchAll(/(\w+)\(([^)]*)\)/g)) {
    const [first, second] = parseNumbers(argumentText);
    x = transformAxis(x, operation === 'scale' ? { scale: first } : { offset: first });
    y = transformAxis(y, operation === 'scale' ? { scale: second ?? first } : { offset: second });
  }
  if (element.kind === 'svg') {
    const [left, top, width, height] = readAttributes(element, ['x', 'y', 'width', 'height']);
    const [viewLeft = 0, viewTop = 0] = parseNumbers(element.attributes.viewBox);
    x = transformAxis(clipAxis(x, left, width), { offset: left - viewLeft });
    y = transformAxis(clipAxis(y, top, height), { offset: top - viewTop });
  }
  return { x, y };
}

// MathJax's fonts use absolute commands only. Every command except V starts with an x coordinate.
function projectPath(space, pathData) {
  return pathData.replace(/([A-Z])([^A-Z]*)/g, (_match, command, argumentText) => {
    const coordinates = parseNumbers(argumentText).map((coordinate, index) =>
      projectCoordinate(command === 'V' || index % 2 === 1 ? space.y : space.x, coordinate),
    );
    return command + coordinates.join(' ').replaceAll(' -', '-');
  });
}

function getPathData(element) {
  if (element.kind === 'rect') {
    const [x, y, width, height] = readAttributes(element, ['x', 'y', 'width', 'height']);
    return `M${x} ${y}V${y + height}H${x + width}V${y}Z`;
  }
  if (element.kind === 'line') {
    const [x1, y1, x2, y2] = readAttributes(element, ['x1', 'y1', 'x2', 'y2']);
    return `M${x1} ${y1}L${x2} ${y2}`;
  }
  return element.attributes.d ?? '';
}

function collectShapes(shapes, elements, parentSpace) {
  elements.forEach((element, elementIndex) => {
    const space = enterElement(parentSpace, element);
    if (element.kind !== 'text') {
      const isStroked =
        element.kind === 'line' || element.attributes.fill === 'none' || 'data-frame' in element.attributes;
      shapes[isStroked ? 'strokePath' : 'fillPath'] += projectPath(space, getPathData(element));
      collectShapes(shapes, element.children, space);
      return;
    }
    // MathJax emits one <text> per character that its fonts lack. Devanagari is shaped correctly only as a run.
    if (elements[elementIndex - 1]?.kind !== 'text') {
      const [x, y] = [projectCoordinate(space.x, 0), projectCoordinate(space.y, 0)];
      const [fontSize] = readAttributes(element, ['font-size']);
      shapes.textRuns.push({ text: '', x, y, fontSize: Math.round(fontSize * space.x.scale) });
    }
    shapes.textRuns.at(-1).text += element.children[0].value;
  });
}

/** Returns `{ fillPath, strokePath, textRuns }` for sibling `elements`, in root coordinates. */
export function flattenElements(elements, space) {
  const shapes = { fillPath: '', strokePath: '', textRuns: [] };
  collectShapes(shapes, elements, space);
  return shapes;
}
