import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return escapeHtml(value ?? '');
}

/** A template tag that escapes every value except its own results. It joins arrays and omits null. */
export function html(strings, ...values) {
  return new Markup(
    strings.map((string, index) => string + serializeValue(values[index])).join(''),
  );
}

/** Exempts `source` from escaping. It must contain no user input. */
export function trustMarkup(source) {
  return new Markup(source);
}
