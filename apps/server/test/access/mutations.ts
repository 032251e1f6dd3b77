import fc from 'fast-check';

const BOUNDARY_VALUES = [
  ...[undefined, null, true, false, [], {}, [null], [[]], { constructor: 1 }, { length: 1e9 }],
  ...[0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e21, 1e308, 5e-324, 90, -180],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '😀',
    "'; --",
    '%',
    '\\',
    '${path}',
    'constructor',
    'x'.repeat(5001),
  ],
  ...['1000-01-01', '2999-12-31', '0000-01-01', '2026-02-30', '24:00', 'Infinity'],
  ...['1000-01-01T00:00:00+15:59', '2999-12-31T23:59:59.999999999-15:59'],
];

/** Every value in `value`, with the keys that lead to it. */
function listNodes(value, path = []) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [{ path, value }, ...children.flatMap(([key, child]) => listNodes(child, [...path, key]))];
}

function replaceNode(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceNode(copy[key], remainingPath, replacement);
  return copy;
}

/**
 * Mutations that replace one or two nested values of an object shaped like `example`, at
 * `minDepth` or deeper, with a boundary value, any JSON, or another value of `example`.
 */
export function buildMutationsArbitrary(example, minDepth) {
  const nodes = listNodes(example).filter(({ path }) => path.length >= minDepth);
  const replacement = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
    { weight: 1, arbitrary: fc.constantFrom(...nodes.map(({ value }) => value)) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }) },
  );
  const mutation = fc.record({
    path: fc.constantFrom(...nodes.map(({ path }) => path)),
    replacement,
  });
  return fc.array(mutation, { minLength: 1, maxLength: 2 });
}

export function applyMutations(value, mutations) {
  return mutations.reduce(
    (result, { path, replacement }) => replaceNode(result, path, replacement),
    value,
  );
}
