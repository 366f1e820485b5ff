const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class HtmlFragment {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value instanceof HtmlFragment
    ? value.source
    : String(value ?? '').replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

/** A template tag that escapes every value except the fragments that it returned itself. */
export function html(literals, ...values) {
  return new HtmlFragment(literals.map((literal, index) => literal + renderValue(values[index])).join(''));
}
